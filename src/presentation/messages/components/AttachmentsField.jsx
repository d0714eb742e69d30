import { useTranslation } from 'react-i18next';

import FileSources from '../../../components/files/FileSources';
import PickedFile from '../../../components/files/PickedFile';
import Field from '../../../components/inputs/Field';
import { MAX_ATTACHMENTS } from '../../../constants/limits';
import { useAttachments } from './useAttachments';

const AttachmentsField = ({ form, uploading }) => {
  const { t } = useTranslation();
  const { files, isFull, add, remove } = useAttachments(form);
  return (
    <Field
      label={t('messages.new.attachments')}
      optional
      aside={files.length > 0 ? `${files.length} / ${MAX_ATTACHMENTS}` : undefined}
      hint={isFull ? t('errors.too_many_attachments', { max: MAX_ATTACHMENTS }) : t('files.hint')}
    >
      {files.map((file) => (
        <PickedFile key={file.id} file={file} uploading={uploading} onRemove={() => remove(file)} />
      ))}
      {!isFull && <FileSources onPick={add} />}
    </Field>
  );
};

export default AttachmentsField;
