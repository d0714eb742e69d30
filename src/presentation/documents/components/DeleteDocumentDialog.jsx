import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../components/feedback/toast';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { useAction } from '../../../lib/core/useAction';
import { deleteDocument } from '../../../lib/documents';

const DeleteDocumentDialog = ({ item, onClose }) => {
  const { t } = useTranslation();
  const remove = useAction(() => deleteDocument(item.id), {
    onSuccess: () => {
      showSuccess(t('documents.deleted'));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('documents.confirmDelete.title')}
      text={t('documents.confirmDelete.text', { name: item.name })}
      confirmLabel={t('common.delete')}
      action={remove}
      onClose={onClose}
    />
  );
};

export default DeleteDocumentDialog;
