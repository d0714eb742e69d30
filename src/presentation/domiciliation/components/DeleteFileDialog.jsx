import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { deleteFile } from '../../../lib/domiciliation';

const DeleteFileDialog = ({ file, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('domiciliation.deletion.title')}
      text={t('domiciliation.deletion.text', { name: file.legal_name })}
      confirmLabel={t('common.delete')}
      writeKey={`domiciliation-delete:${file.id}`}
      perform={(write) => deleteFile(file.id, write)}
      done={t('domiciliation.deletion.done')}
      onDone={() => navigation.popTo('Domiciliations')}
      onClose={onClose}
    />
  );
};

export default DeleteFileDialog;
