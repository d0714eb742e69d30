import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Stack from '../../../components/layout/Stack';
import { toggleCollected, useFileAction } from '../../../lib/domiciliation';
import MailRow from './MailRow';

const MailMenu = ({ file }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handOver = useFileAction(toggleCollected);
  const isRunning = Boolean(file.activated_on) && file.status !== 'ended';
  if (file.mail_count === 0 && !isRunning) return null;

  return (
    <Stack gap="sm">
      <Menu title={t('domiciliation.mail.title')}>
        {file.mail_count === 0 && (
          <MenuRow
            icon="mail-outline"
            tone="neutral"
            label={t('domiciliation.mail.none')}
            detail={t('domiciliation.mail.noneHint')}
          />
        )}
        {file.mail.map((notice) => (
          <MailRow key={notice.id} notice={notice} handOver={file.can_hand_over && handOver} />
        ))}
        {file.mail_count > file.mail.length && (
          <Button
            variant="link"
            label={t('domiciliation.mail.all', { total: file.mail_count })}
            onPress={() => navigation.navigate('DomiciliationMail', { fileId: file.id })}
          />
        )}
      </Menu>
      <ErrorNotice error={handOver.error} />
    </Stack>
  );
};

export default MailMenu;
