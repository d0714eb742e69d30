import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';

import FileField from '../../../components/files/FileField';
import ChoiceField from '../../../components/inputs/ChoiceField';
import DateField from '../../../components/inputs/DateField';
import TextField from '../../../components/inputs/TextField';
import FormSheet from '../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../constants/limits';
import { useEditForm } from '../../../lib/core/useEditForm';
import { DOCUMENT_TYPES, saveDocument } from '../../../lib/documents';
import { message, requiredText } from '../../../utils/rules';

const editSchema = object({
  file: mixed().nullable(),
  type: string().required(message('documents.form.typeRequired')),
  name: requiredText(MAX_LENGTH.name),
  expiresOn: string().nullable(),
});
const addSchema = editSchema.shape({
  file: mixed().required(message('documents.form.fileRequired')),
});

const valuesOf = ({ type = '', name = '', expires_on: expiresOn = null }) => ({
  file: null,
  type,
  name,
  expiresOn,
});

/** Edits `item`, or adds a document when it has no id; `{ type }` then preselects the type. */
const DocumentSheet = ({ item, onSaved, onClose }) => {
  const { t } = useTranslation();
  const { id, type = '' } = item;
  const form = useEditForm(
    id ? editSchema : addSchema,
    id && item,
    (stored) => valuesOf(stored ?? item),
    `document:${id ?? type}`,
  );

  const suggestName = (file) => {
    if (!form.getValues('name')) form.setValue('name', file.name, { shouldValidate: true });
  };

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
          {!id && (
            <FileField
              form={form}
              name="file"
              label={t('documents.form.file')}
              uploading={save.busy}
              onPick={suggestName}
            />
          )}
          <ChoiceField
            form={form}
            name="type"
            label={t('documents.form.type')}
            options={DOCUMENT_TYPES.map((value) => ({
              value,
              label: t(`documents.types.${value}`),
            }))}
          />
          <TextField form={form} name="name" label={t('documents.form.name')} />
          <DateField form={form} name="expiresOn" label={t('documents.form.expiresOn')} optional />
          {Boolean(id) && (
            <FileField
              form={form}
              name="file"
              label={t('documents.form.replace')}
              hint={t('documents.form.replaceHint')}
              uploading={save.busy}
              optional
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

export default DocumentSheet;
