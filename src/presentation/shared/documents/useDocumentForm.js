import { mixed, object, string } from 'yup';

import { MAX_LENGTH } from '../../../constants/limits';
import { useEditForm } from '../../../lib/core/useEditForm';
import { message, requiredText } from '../../../utils/rules';
import { typeName } from './documentLooks';

const ALWAYS_EXPIRE = ['id_card', 'liability_insurance'];

const isLapsing = ({ expiry }) => expiry === 'expired' || expiry === 'soon';

export const needsExpiry = (item, file, type) =>
  Boolean(file) && isLapsing(item) && ALWAYS_EXPIRE.includes(type);

const schemaFor = (item) =>
  object({
    file: item.id ? mixed().nullable() : mixed().required(message('documents.form.fileRequired')),
    type: string().required(message('documents.form.typeRequired')),
    name: requiredText(MAX_LENGTH.name),
    expiresOn: string()
      .nullable()
      .when(['file', 'type'], {
        is: (file, type) => needsExpiry(item, file, type),
        then: (rule) => rule.required(message('documents.form.expiryRequired')),
      }),
  });

// `fileName` is the name that came with a file, as opposed to one that the person chose.
const valuesOf = ({ type = '', name = '', expires_on: expiresOn = null }) => ({
  file: null,
  fileName: /\.(pdf|jpe?g|png)$/i.test(name) ? name : '',
  type,
  name,
  expiresOn,
});

/** The form of `item`, and what picking or removing a file does to its other fields. */
export const useDocumentForm = (item) => {
  const form = useEditForm(
    schemaFor(item),
    item.id && item,
    (stored) => valuesOf(stored ?? item),
    `document:${item.id ?? item.type ?? ''}`,
    { describe: { type: typeName } },
  );
  const stored = valuesOf(item);

  const nameAfter = (fileName) => {
    const [name, earlier] = form.getValues(['name', 'fileName']);
    if (name && name !== earlier) return;
    form.setValue('fileName', fileName);
    form.setValue('name', fileName, { shouldValidate: Boolean(fileName) });
  };
  const onPick = (file) => {
    nameAfter(file.name);
    if (isLapsing(item) && form.getValues('expiresOn') === stored.expiresOn) {
      form.setValue('expiresOn', null);
    }
  };
  const onRemove = () => {
    nameAfter(stored.fileName);
    if (!form.getValues('expiresOn')) {
      form.setValue('expiresOn', stored.expiresOn, { shouldValidate: true });
    }
  };
  return { form, onPick, onRemove };
};
