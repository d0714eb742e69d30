import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { signOut } from '../../../lib/core/session';
import { useAction } from '../../../lib/core/useAction';

const SignOutDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const leave = useAction(signOut, { refresh: false });
  return (
    <ConfirmDialog
      icon="log-out-outline"
      tone="primary"
      title={t('account.signOut.title')}
      text={t('account.signOut.text')}
      confirmLabel={t('account.signOut.confirm')}
      action={leave}
      onClose={onClose}
    />
  );
};

export default SignOutDialog;
