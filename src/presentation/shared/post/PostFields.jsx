import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import FileField from '../../../components/files/FileField';
import TextField from '../../../components/inputs/TextField';
import Stack from '../../../components/layout/Stack';
import { MAX_LENGTH } from '../../../constants/limits';
import { optionalText } from '../../../utils/rules';
import Suggestions from '../domiciliation/Suggestions';

const USUAL_SENDERS = ['tax', 'social', 'registry', 'bank'];

export const postSchema = object({
  sender: optionalText(MAX_LENGTH.name),
  note: optionalText(MAX_LENGTH.description),
  photo: mixed().nullable(),
});

/** Children go under the photo. */
const PostFields = ({ form, uploading, children }) => {
  const { t } = useTranslation();
  return (
    <>
      <Stack gap="sm">
        <TextField form={form} name="sender" label={t('post.sender')} optional />
        <Suggestions
          form={form}
          name="sender"
          options={USUAL_SENDERS.map((sender) => t(`post.senders.${sender}`))}
        />
      </Stack>
      <FileField
        form={form}
        name="photo"
        label={t('post.photo')}
        hint=""
        uploading={uploading}
        optional
      />
      {children}
      <TextField form={form} name="note" label={t('post.note')} optional />
    </>
  );
};

export default PostFields;
