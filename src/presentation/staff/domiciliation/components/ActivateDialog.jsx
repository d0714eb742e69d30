import { useTranslation } from 'react-i18next';

import PriceRows from '../../../../components/cards/PriceRows';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { activateFile } from '../../../../lib/staffDomiciliation';

const ActivateDialog = ({ file, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="flash-outline"
      tone="lagoon"
      title={t('domiciliation.activate.title')}
      text={t('domiciliation.activate.text')}
      confirmLabel={t('domiciliation.activate.confirm')}
      perform={(write) => activateFile(file.id, write)}
      done={t('domiciliation.activate.done')}
      onClose={onClose}
    >
      <PriceRows price={file.price} />
    </ConfirmDialog>
  );
};

export default ActivateDialog;
