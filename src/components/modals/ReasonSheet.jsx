import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { MAX_LENGTH } from '../../constants/limits';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import { requiredText } from '../../utils/rules';
import Notice from '../feedback/Notice';
import TextField from '../inputs/TextField';
import FormSheet from './FormSheet';

const schema = object({ reason: requiredText(MAX_LENGTH.reason) });

/** Asks staff why they reject, cancel or void something, then calls `perform(reason, write)`. */
const ReasonSheet = ({
  consequence,
  confirmLabel,
  draftKey,
  initialReason = '',
  perform,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { reason: initialReason }, draftKey);

  return (
    <FormSheet
      form={form}
      perform={({ reason }, write) => perform(reason, write)}
      label={[confirmLabel, sheet.subtitle].filter(Boolean).join(' · ')}
      variant="destructive"
      submitLabel={confirmLabel}
      {...sheet}
    >
      {children}
      <Notice tone="warning" text={consequence} />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('common.reasonHint')}
        counter={MAX_LENGTH.reason}
        multiline
      />
    </FormSheet>
  );
};

export default ReasonSheet;
