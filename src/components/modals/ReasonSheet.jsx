import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { MAX_LENGTH } from '../../constants/limits';
import { useAction } from '../../lib/core/useAction';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import { requiredText } from '../../utils/rules';
import ActionButton from '../buttons/ActionButton';
import Notice from '../feedback/Notice';
import TextField from '../inputs/TextField';
import Sheet from './Sheet';

const schema = object({ reason: requiredText(MAX_LENGTH.reason) });

/** Asks staff why they reject, cancel or void something, then calls `perform(reason)`. */
const ReasonSheet = ({
  title,
  subtitle,
  consequence,
  confirmLabel,
  draftKey,
  initialReason = '',
  perform,
  onDone,
  onClose,
}) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { reason: initialReason }, draftKey);
  const action = useAction(({ reason }) => perform(reason), {
    onSuccess: (result) => {
      form.discardDraft();
      onClose();
      onDone(result);
    },
  });

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <ActionButton
          action={action}
          variant="destructive"
          label={confirmLabel}
          onPress={form.handleSubmit(action.run)}
        />
      }
    >
      <Notice tone="warning" text={consequence} />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('common.reasonHint')}
        counter={MAX_LENGTH.reason}
        multiline
      />
    </Sheet>
  );
};

export default ReasonSheet;
