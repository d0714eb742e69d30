import { object } from 'yup';

import { MAX_LENGTH } from '../../constants/limits';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import { requiredText } from '../../utils/rules';
import Notice from '../feedback/Notice';
import ReasonField from '../inputs/ReasonField';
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
      <ReasonField form={form} />
    </FormSheet>
  );
};

export default ReasonSheet;
