import { useTranslation } from 'react-i18next';

import Menu from '../../components/cards/Menu';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useMailNotices } from '../../lib/domiciliation';
import HandOverButton from '../shared/post/HandOverButton';
import PostRow from '../shared/post/PostRow';
import { usePostDesk } from '../shared/post/usePostDesk';

const MailScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const post = useMailNotices(route.params.fileId);
  const desk = usePostDesk(post.data);

  return (
    <Screen
      title={t('post.title')}
      subtitle={post.data?.legal_name}
      footer={
        desk &&
        Boolean(desk.mark.error || post.data.waiting_ids.length > 1) && (
          <BottomBar>
            <ErrorNotice error={desk.mark.error} />
            <HandOverButton company={post.data} />
          </BottomBar>
        )
      }
    >
      <QueryList
        query={post}
        tabIndex={0}
        renderItem={(item) => (
          <Menu>
            <PostRow item={item} desk={desk} />
          </Menu>
        )}
        empty={{
          icon: 'mail-outline',
          tone: 'lagoon',
          title: t('post.none'),
          text: t('post.noneHint'),
          action: { label: t('domiciliation.backToFile'), onPress: navigation.goBack },
        }}
      />
      {desk?.sheet}
    </Screen>
  );
};

export default MailScreen;
