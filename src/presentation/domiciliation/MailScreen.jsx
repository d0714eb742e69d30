import { useTranslation } from 'react-i18next';

import Menu from '../../components/cards/Menu';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { toggleCollected, useFileAction, useMailNotices } from '../../lib/domiciliation';
import MailRow from '../shared/domiciliation/MailRow';

const MailScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const mail = useMailNotices(route.params.fileId);
  const handOver = useFileAction(toggleCollected);

  return (
    <Screen
      title={t('domiciliation.mail.title')}
      subtitle={mail.data?.legal_name}
      toolbar={handOver.error && <ErrorNotice error={handOver.error} />}
    >
      <QueryList
        query={mail}
        tabIndex={0}
        renderItem={(notice) => (
          <Menu>
            <MailRow notice={notice} handOver={mail.data.can_hand_over && handOver} />
          </Menu>
        )}
        empty={{
          icon: 'mail-outline',
          tone: 'lagoon',
          title: t('domiciliation.mail.none'),
          text: t('domiciliation.mail.noneHint'),
          action: { label: t('domiciliation.mail.backToFile'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
};

export default MailScreen;
