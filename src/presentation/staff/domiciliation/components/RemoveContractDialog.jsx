import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { removePaperContract } from '../../../../lib/staffDomiciliation';

const RemoveContractDialog = ({ file, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('domiciliation.removal.title')}
      text={t('domiciliation.removal.text', { name: file.legal_name })}
      confirmLabel={t('common.delete')}
      writeKey={`paper-contract-removal:${file.id}`}
      perform={(write) => removePaperContract(file.id, write)}
      done={t('domiciliation.removal.done')}
      onDone={() => navigation.goBack()}
      onClose={onClose}
    />
  );
};

export default RemoveContractDialog;
