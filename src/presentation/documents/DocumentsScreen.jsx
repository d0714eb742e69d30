import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/buttons/IconButton';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useDocuments } from '../../lib/documents';
import DocumentSheet from '../shared/documents/DocumentSheet';
import DeleteDocumentDialog from './components/DeleteDocumentDialog';
import DocumentCard from './components/DocumentCard';

const DocumentsScreen = () => {
  const { t } = useTranslation();
  const documents = useDocuments();
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const edited = documents.data?.items.find(({ id }) => id === editing?.id) ?? editing;
  const add = { icon: 'add', label: t('documents.add'), onPress: () => setEditing({}) };

  return (
    <Screen title={t('documents.title')} action={<IconButton variant="primary" {...add} />}>
      <QueryList
        query={documents}
        renderItem={(item) => (
          <DocumentCard
            item={item}
            onEdit={() => setEditing(item)}
            onDelete={() => setDeleting(item)}
          />
        )}
        empty={{
          icon: 'folder-open-outline',
          title: t('documents.empty.title'),
          text: t('documents.empty.text'),
          action: add,
        }}
      />
      {editing && <DocumentSheet item={edited} onClose={() => setEditing(null)} />}
      {deleting && <DeleteDocumentDialog item={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
};

export default DocumentsScreen;
