import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { showSuccess } from '../../../components/feedback/toast';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import IconText from '../../../components/text/IconText';
import { deleteAccount } from '../../../lib/account';
import { lossesOf } from './lossesOf';

const DeleteAccountDialog = ({ preview, onClose }) => {
  const { t } = useTranslation();
  const losses = lossesOf(preview);
  // Success replaces the app with the sign-in screen, which would drop the dialog's own toast.
  const remove = async () => {
    await deleteAccount();
    showSuccess(t('account.deletion.done'));
  };

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('account.deletion.confirm.title')}
      text={t('account.deletion.confirm.text')}
      confirmLabel={t('account.deletion.confirm.action')}
      cancelLabel={t('account.deletion.confirm.keep')}
      perform={remove}
      onClose={onClose}
    >
      {losses.length > 0 && (
        <Notice tone="warning" title={t('account.deletion.confirm.losses')}>
          {losses.map(({ kind, count, icon }) => (
            <IconText key={kind} icon={icon} color="text">
              {t(`account.deletion.${kind}.label`, { count })}
            </IconText>
          ))}
        </Notice>
      )}
    </ConfirmDialog>
  );
};

export default DeleteAccountDialog;
