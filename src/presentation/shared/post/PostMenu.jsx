import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Stack from '../../../components/layout/Stack';
import HandOverButton from './HandOverButton';
import PostRow from './PostRow';
import { usePostDesk } from './usePostDesk';

const PostMenu = ({ file }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const desk = usePostDesk(file);
  const isRunning = Boolean(file.activated_on) && file.status !== 'ended';
  if (file.mail_count === 0 && !isRunning) return null;

  return (
    <Stack gap="sm">
      <Menu title={t('post.title')}>
        {file.mail_count === 0 && (
          <MenuRow
            icon="mail-outline"
            tone="neutral"
            label={t('post.none')}
            detail={t('post.noneHint')}
          />
        )}
        {file.mail.map((item) => (
          <PostRow key={item.id} item={item} desk={desk} />
        ))}
        {file.mail_count > file.mail.length && (
          <Button
            variant="link"
            label={t('post.all', { total: file.mail_count })}
            onPress={() => navigation.navigate('DomiciliationMail', { fileId: file.id })}
          />
        )}
      </Menu>
      {desk && (
        <>
          <ErrorNotice error={desk.mark.error} />
          <HandOverButton company={file} />
          {desk.sheet}
        </>
      )}
    </Stack>
  );
};

export default PostMenu;
