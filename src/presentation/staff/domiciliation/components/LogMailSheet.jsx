import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import TextField from '../../../../components/inputs/TextField';
import Stack from '../../../../components/layout/Stack';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { logMail, useShowFile } from '../../../../lib/domiciliation';
import { optionalText, requiredText } from '../../../../utils/rules';
import Suggestions from '../../../shared/domiciliation/Suggestions';

const USUAL_SENDERS = ['tax', 'social', 'registry', 'bank'];

const schema = object({
  sender: requiredText(MAX_LENGTH.name),
  note: optionalText(MAX_LENGTH.description),
});

const LogMailSheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  const showFile = useShowFile();
  const form = useSchemaForm(schema, { sender: '', note: '' }, `domiciliation-mail:${file.id}`);

  return (
    <FormSheet
      title={t('domiciliation.logging.title')}
      subtitle={file.legal_name}
      onClose={onClose}
      form={form}
      perform={(notice, write) => logMail(file.id, notice, write)}
      submitLabel={t('domiciliation.logging.confirm')}
      done={t('domiciliation.logging.done')}
      onDone={showFile}
    >
      <Stack gap="sm">
        <TextField form={form} name="sender" label={t('domiciliation.logging.sender')} />
        <Suggestions
          form={form}
          name="sender"
          options={USUAL_SENDERS.map((sender) => t(`domiciliation.logging.senders.${sender}`))}
        />
      </Stack>
      <TextField
        form={form}
        name="note"
        label={t('domiciliation.logging.note')}
        placeholder={t('domiciliation.logging.noteExample')}
        optional
        multiline
      />
    </FormSheet>
  );
};

export default LogMailSheet;
