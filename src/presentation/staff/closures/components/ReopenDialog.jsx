import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../../components/feedback/toast';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { deleteClosure } from '../../../../lib/closures';
import { useAction } from '../../../../lib/core/useAction';
import { describeDates } from './closureWords';

const ReopenDialog = ({ closure, onClose }) => {
  const { t } = useTranslation();
  const reopen = useAction(() => deleteClosure(closure.id), {
    onSuccess: () => {
      showSuccess(t('centre.closures.reopened'));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      icon="lock-open-outline"
      tone="primary"
      title={t('centre.closures.confirmReopen.title')}
      text={t('centre.closures.confirmReopen.text', { dates: describeDates(t, closure) })}
      confirmLabel={t('centre.closures.reopen')}
      action={reopen}
      onClose={onClose}
    />
  );
};

export default ReopenDialog;
