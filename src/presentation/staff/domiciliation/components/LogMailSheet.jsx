import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import ActionButton from '../../../../components/buttons/ActionButton';
import { showSuccess } from '../../../../components/feedback/toast';
import TextField from '../../../../components/inputs/TextField';
import Stack from '../../../../components/layout/Stack';
import Sheet from '../../../../components/modals/Sheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { logMail, useFileAction } from '../../../../lib/domiciliation';
import { optionalText, requiredText } from '../../../../utils/rules';
import Suggestions from '../../../domiciliation/components/Suggestions';

const USUAL_SENDERS = ['tax', 'social', 'registry', 'bank'];

const schema = object({
  sender: requiredText(MAX_LENGTH.name),
  note: optionalText(MAX_LENGTH.description),
});

const LogMailSheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { sender: '', note: '' }, `domiciliation-mail:${file.id}`);
  const log = useFileAction(
    (notice) => logMail(file.id, notice),
    () => {
      form.discardDraft();
      showSuccess(t('domiciliation.logging.done'));
      onClose();
    },
  );

  return (
    <Sheet
      title={t('domiciliation.logging.title')}
      subtitle={file.legal_name}
      onClose={onClose}
      footer={
        <ActionButton
          action={log}
          label={t('domiciliation.logging.confirm')}
          onPress={form.handleSubmit(log.run)}
        />
      }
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
    </Sheet>
  );
};

export default LogMailSheet;
