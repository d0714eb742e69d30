import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Notice from '../../../components/feedback/Notice';
import ChoiceField from '../../../components/inputs/ChoiceField';
import DateField from '../../../components/inputs/DateField';
import TextField from '../../../components/inputs/TextField';
import FormSheet from '../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../constants/limits';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { useViewer } from '../../../lib/home';
import { MANUAL_METHODS } from '../../../lib/staffInvoices';
import { optionalText, REQUIRED } from '../../../utils/rules';

const schema = object({
  method: string().required(REQUIRED),
  day: string().required(REQUIRED),
  reference: optionalText(MAX_LENGTH.name),
});

/** Records a `payment` or a `refund` made outside the app, with `perform(id, settlement, write)`. */
const SettlementSheet = ({ kind, id, invoiceNumber, amount, earliest, perform, onClose }) => {
  const { t } = useTranslation();
  const today = useViewer().data?.today ?? null;
  const form = useSchemaForm(
    schema,
    { method: 'transfer', day: today, reference: '' },
    `settlement:${id}`,
  );

  return (
    <FormSheet
      title={t(`invoices.settle.${kind}.title`)}
      subtitle={invoiceNumber}
      onClose={onClose}
      form={form}
      perform={(settlement, write) => perform(id, settlement, write)}
      submitLabel={t('invoices.settle.confirm', { amount })}
      done={t(`invoices.settle.${kind}.done`)}
    >
      <ChoiceField
        form={form}
        name="method"
        label={t('invoices.settle.method')}
        options={MANUAL_METHODS.map((value) => ({
          value,
          label: t(`invoices.methods.${value}`),
        }))}
      />
      <DateField
        form={form}
        name="day"
        label={t(`invoices.settle.${kind}.day`)}
        min={earliest}
        max={today}
      />
      <TextField
        form={form}
        name="reference"
        label={t('invoices.settle.reference')}
        hint={t('invoices.settle.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
      <Notice tone="warning" text={t('invoices.settle.final')} />
    </FormSheet>
  );
};

export default SettlementSheet;
