import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../components/feedback/toast';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { useAction } from '../../../lib/core/useAction';
import { deleteFile } from '../../../lib/domiciliation';

const DeleteFileDialog = ({ file, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useAction(() => deleteFile(file.id), {
    onSuccess: () => {
      showSuccess(t('domiciliation.deletion.done'));
      onClose();
      navigation.popTo('Domiciliations');
    },
  });
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('domiciliation.deletion.title')}
      text={t('domiciliation.deletion.text', { name: file.legal_name })}
      confirmLabel={t('common.delete')}
      action={remove}
      onClose={onClose}
    />
  );
};

export default DeleteFileDialog;
