import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FileField from '../../../components/files/FileField';
import ChoiceField from '../../../components/inputs/ChoiceField';
import DateField from '../../../components/inputs/DateField';
import TextField from '../../../components/inputs/TextField';
import FormSheet from '../../../components/modals/FormSheet';
import { DOCUMENT_TYPES, saveDocument } from '../../../lib/documents';
import { typeName } from './documentLooks';
import { needsExpiry, useDocumentForm } from './useDocumentForm';

/** Edits `item`, or adds a document when it has no id; `{ type }` then preselects the type. */
const DocumentSheet = ({ item, onSaved, onClose }) => {
  const { t } = useTranslation();
  const { id } = item;
  const { form, ...onFile } = useDocumentForm(item);
  const [file, type] = useWatch({ control: form.control, name: ['file', 'type'] });
  const types = new Set([...DOCUMENT_TYPES, item.type ?? 'other']);

  return (
    <FormSheet
      title={t(id ? 'documents.form.editTitle' : 'documents.add')}
      onClose={onClose}
      form={form}
      perform={(values, write) => saveDocument({ id, ...values }, write)}
      done={t(id ? 'documents.updated' : 'documents.added')}
      onDone={onSaved}
    >
      {(save) => (
        <>
          <FileField
            form={form}
            name="file"
            label={t(id ? 'documents.form.replace' : 'documents.form.file')}
            uploading={save.busy}
            {...(id && { optional: true, hint: t('documents.form.replaceHint') })}
            {...onFile}
          />
          <ChoiceField
            form={form}
            name="type"
            label={t('documents.form.type')}
            options={[...types].map((value) => ({ value, label: typeName(value) }))}
          />
          <TextField form={form} name="name" label={t('documents.form.name')} />
          <DateField
            form={form}
            name="expiresOn"
            label={t('documents.form.expiresOn')}
            hint={
              file && item.expires_on && t('documents.form.newExpiry', { day: item.expires_on })
            }
            optional={!needsExpiry(item, file, type)}
          />
        </>
      )}
    </FormSheet>
  );
};

export default DocumentSheet;
