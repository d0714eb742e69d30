import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { inviteClients } from '../../../lib/staffImport';

/** Invites one client without a login to sign up, or with no `userId` all those who never were. */
const InviteDialog = ({ userId, ...dialog }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="paper-plane-outline"
      tone="primary"
      text={t('import.invitations.text')}
      confirmLabel={t('import.invitations.confirm')}
      writeKey={`invitation:${userId ?? 'all'}`}
      perform={(write) => inviteClients(userId, write)}
      done={({ count }) => t('import.invitations.done', { count })}
      {...dialog}
    />
  );
};

export default InviteDialog;
