import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import ChoiceField from '../../../components/inputs/ChoiceField';
import DateField from '../../../components/inputs/DateField';
import TextField from '../../../components/inputs/TextField';
import { MAX_LENGTH } from '../../../constants/limits';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { useViewer } from '../../../lib/home';
import { optionalText, REQUIRED } from '../../../utils/rules';
import ExportedMonthNotice from '../accounting/ExportedMonthNotice';
import { methodName } from './methods';

const BY_HAND = ['transfer', 'cheque', 'cash'];

const settlementSchema = object({
  method: string().required(REQUIRED),
  day: string().required(REQUIRED),
  reference: optionalText(MAX_LENGTH.name),
});

/** The form of money that moved outside the app. `rules` and `values` add fields to it. */
export const useSettlementForm = (id, rules = {}, values) =>
  useSchemaForm(
    settlementSchema.shape(rules),
    { method: 'transfer', day: useViewer().data?.today ?? null, reference: '', ...values },
    `settlement:${id}`,
  );

/** How and when a `payment` or a `refund` was made. */
const SettlementFields = ({ form, kind, earliest, offersCard }) => {
  const { t } = useTranslation();
  const day = useWatch({ control: form.control, name: 'day' });
  const methods = offersCard ? [...BY_HAND, 'card'] : BY_HAND;

  return (
    <>
      <ChoiceField
        form={form}
        name="method"
        label={t('invoices.settle.method')}
        hint={offersCard && t('invoices.settle.cardHint')}
        options={methods.map((value) => ({ value, label: methodName(value) }))}
      />
      <DateField
        form={form}
        name="day"
        label={t(`invoices.settle.${kind}.day`)}
        min={earliest}
        max={useViewer().data?.today}
      />
      <ExportedMonthNotice day={day} />
      <TextField
        form={form}
        name="reference"
        label={t('invoices.settle.reference')}
        hint={t('invoices.settle.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
    </>
  );
};

export default SettlementFields;
