import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { signOut } from '../../../lib/core/session';

const SignOutDialog = ({ onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="log-out-outline"
      tone="primary"
      title={t('account.signOut.title')}
      text={t('account.signOut.text')}
      confirmLabel={t('account.signOut.confirm')}
      perform={signOut}
      refresh={false}
      worksOffline
      onClose={onClose}
    />
  );
};

export default SignOutDialog;
