import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { deleteDocument } from '../../../lib/documents';

const DeleteDocumentDialog = ({ item, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('documents.confirmDelete.title')}
      text={t('documents.confirmDelete.text', { name: item.name })}
      confirmLabel={t('common.delete')}
      writeKey={`delete-document:${item.id}`}
      perform={(write) => deleteDocument(item.id, write)}
      done={t('documents.deleted')}
      onClose={onClose}
    />
  );
};

export default DeleteDocumentDialog;
