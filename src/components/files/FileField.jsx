import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Field from '../inputs/Field';
import FileSources from './FileSources';
import PickedFile from './PickedFile';

/** A form field that holds one picked file, or null. */
const FileField = ({ form, name, uploading, onPick, onRemove, pdfOnly, ...props }) => {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const keep = (file) => {
    onChange(file);
    onPick?.(file);
  };
  const drop = () => {
    onChange(null);
    onRemove?.();
  };
  return (
    <Field hint={!value && t('files.hint')} error={fieldState.error?.message} {...props}>
      <FileSources onPick={keep} pdfOnly={pdfOnly}>
        {value && <PickedFile file={value} uploading={uploading} onRemove={drop} />}
      </FileSources>
    </Field>
  );
};

export default FileField;
