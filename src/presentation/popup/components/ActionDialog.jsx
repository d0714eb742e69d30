import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../components/feedback/toast';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { useAction } from '../../../lib/core/useAction';

/** Confirms, then calls `perform`. The key `words` holds its title, text, confirm and done. */
const ActionDialog = ({ words, values, perform, onDone, onClose, ...props }) => {
  const { t } = useTranslation();
  const action = useAction(perform, {
    onSuccess: () => {
      showSuccess(t(`${words}.done`));
      onClose();
      onDone?.();
    },
  });
  return (
    <ConfirmDialog
      title={t(`${words}.title`, values)}
      text={t(`${words}.text`, values)}
      confirmLabel={t(`${words}.confirm`)}
      action={action}
      onClose={onClose}
      {...props}
    />
  );
};

export default ActionDialog;
