import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { writeToExhibitors } from '../../../../lib/staffMarket';
import { requiredText } from '../../../../utils/rules';

const schema = object({ body: requiredText(MAX_LENGTH.message) });

const NoteSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { body: '' }, `event-note:${event.id}`);
  return (
    <FormSheet
      title={t('popup.note.open')}
      subtitle={event.title}
      form={form}
      perform={({ body }, write) => writeToExhibitors(event.id, body, write)}
      submitLabel={t('popup.note.confirm')}
      done={({ told }) => t('popup.note.done', { count: told })}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="body"
        label={t('popup.note.body')}
        hint={t('popup.note.hint')}
        counter={MAX_LENGTH.message}
        multiline
        rows={6}
      />
    </FormSheet>
  );
};

export default NoteSheet;
