import { useTranslation } from 'react-i18next';

import PriceRows from '../../../../components/cards/PriceRows';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { activateFile, useShowFile } from '../../../../lib/domiciliation';

const ActivateDialog = ({ file, onClose }) => {
  const { t } = useTranslation();
  const showFile = useShowFile();
  return (
    <ConfirmDialog
      icon="flash-outline"
      tone="lagoon"
      title={t('domiciliation.activate.title')}
      text={t('domiciliation.activate.text')}
      confirmLabel={t('domiciliation.activate.confirm')}
      perform={() => activateFile(file.id)}
      done={t('domiciliation.activate.done')}
      onDone={showFile}
      onClose={onClose}
    >
      <PriceRows price={file.price} />
    </ConfirmDialog>
  );
};

export default ActivateDialog;
