import { useTranslation } from 'react-i18next';

import PriceRows from '../../../../components/cards/PriceRows';
import { showSuccess } from '../../../../components/feedback/toast';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { activateFile, useFileAction } from '../../../../lib/domiciliation';

const ActivateDialog = ({ file, onClose }) => {
  const { t } = useTranslation();
  const activate = useFileAction(
    () => activateFile(file.id),
    () => {
      showSuccess(t('domiciliation.activate.done'));
      onClose();
    },
  );
  return (
    <ConfirmDialog
      icon="flash-outline"
      tone="lagoon"
      title={t('domiciliation.activate.title')}
      text={t('domiciliation.activate.text')}
      confirmLabel={t('domiciliation.activate.confirm')}
      action={activate}
      onClose={onClose}
    >
      <PriceRows price={file.price} />
    </ConfirmDialog>
  );
};

export default ActivateDialog;
