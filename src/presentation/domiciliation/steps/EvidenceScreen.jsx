import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { attachDocuments } from '../../../lib/domiciliation';
import DocumentSheet from '../../shared/documents/DocumentSheet';
import ChecklistCard from './components/ChecklistCard';
import StepForm from './components/StepForm';
import StepScreen from './components/StepScreen';
import { nextStepOf } from './steps';

const schema = object({ documentIds: array() });

// The first time, the latest good document of each required type is already ticked.
const firstSelection = (file) => {
  const { documents, required_types: types } = file.draft;
  const selection =
    nextStepOf(file).name === 'review'
      ? documents.filter((item) => item.attached)
      : types.flatMap((type) => documents.find((item) => item.type === type && !item.fault) ?? []);
  return selection.map((item) => item.id);
};

const EvidenceForm = ({ file }) => {
  const { t } = useTranslation();
  const { documents, required_types: types } = file.draft;
  const [adding, setAdding] = useState(null);
  const form = useSchemaForm(
    schema,
    { documentIds: firstSelection(file) },
    `domiciliation-documents:${file.id}`,
  );
  const {
    field: { value: selection, onChange },
  } = useController({ control: form.control, name: 'documentIds' });

  // A new document takes the place of a faulty one of its type.
  const attachAdded = (added) => {
    const isReplaced = (id) =>
      documents.some((item) => item.id === id && item.fault && item.type === added.type);
    onChange([...selection.filter((id) => !isReplaced(id)), added.id]);
  };

  return (
    <StepForm
      form={form}
      title={t('domiciliation.documents.title')}
      text={t('domiciliation.documents.text')}
      perform={({ documentIds }, write) => attachDocuments(file.id, documentIds, write)}
    >
      {types.map((type) => (
        <ChecklistCard
          key={type}
          type={type}
          required
          documents={documents.filter((item) => item.type === type)}
          selection={selection}
          onChange={onChange}
          onAdd={() => setAdding({ type })}
        />
      ))}
      <ChecklistCard
        type="other"
        documents={documents.filter((item) => !types.includes(item.type))}
        selection={selection}
        onChange={onChange}
        onAdd={() => setAdding({ type: 'proof_of_address' })}
      />
      {adding && (
        <DocumentSheet item={adding} onSaved={attachAdded} onClose={() => setAdding(null)} />
      )}
    </StepForm>
  );
};

const EvidenceScreen = () => <StepScreen>{(file) => <EvidenceForm file={file} />}</StepScreen>;

export default EvidenceScreen;
