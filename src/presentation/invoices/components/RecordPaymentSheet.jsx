import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array } from 'yup';

import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Notice from '../../../components/feedback/Notice';
import TextField from '../../../components/inputs/TextField';
import FormSheet from '../../../components/modals/FormSheet';
import { MAX_AMOUNT_CENTS } from '../../../constants/limits';
import { sumOf, usePayableInvoices } from '../../../lib/invoices';
import { recordPayment } from '../../../lib/staffPayments';
import { formatMoneyInput } from '../../../utils/format';
import { amountRule, REQUIRED } from '../../../utils/rules';
import SettlementFields, { useSettlementForm } from '../../shared/invoices/SettlementFields';
import OtherInvoices from './OtherInvoices';

const rules = {
  cents: amountRule({ minCents: 1, maxCents: 2 * MAX_AMOUNT_CENTS }).required(REQUIRED),
  otherIds: array(),
};

const balanceOf = (invoices) => sumOf(invoices, 'balance_cents');

const Outcome = ({ leftCents, count }) => {
  const { t } = useTranslation();
  const amount = Math.abs(leftCents);
  if (leftCents === 0) return null;
  return leftCents > 0 ? (
    <Notice text={t('invoices.settle.less', { amount, count })} />
  ) : (
    <Notice tone="warning" text={t('invoices.settle.more', { amount })} />
  );
};

/** One transfer, cheque or cash payment, for this invoice and any others of its client. */
const RecordPaymentSheet = ({ invoice, onClose }) => {
  const { t } = useTranslation();
  const clientId = invoice.client_id;
  const form = useSettlementForm(invoice.id, rules, {
    cents: formatMoneyInput(invoice.balance_cents || null),
    otherIds: [],
  });
  const [typed, otherIds] = useWatch({ control: form.control, name: ['cents', 'otherIds'] });
  const payable = usePayableInvoices({ clientId }, { enabled: Boolean(clientId) });
  const others =
    payable.data?.items.filter((other) => other.takes_transfer && other.id !== invoice.id) ?? [];
  const withOthers = (ids) => [invoice, ...others.filter(({ id }) => ids.includes(id))];
  const chosen = withOthers(otherIds);
  const cents = rules.cents.isValidSync(typed) ? rules.cents.cast(typed) : null;

  // The amount follows the ticks, unless staff have typed another.
  const choose = (ids) => {
    form.setValue('otherIds', ids);
    if ((cents ?? 0) === balanceOf(chosen)) {
      form.setValue('cents', formatMoneyInput(balanceOf(withOthers(ids)) || null));
    }
  };

  return (
    <FormSheet
      title={t('invoices.settle.payment.title')}
      subtitle={
        chosen.length > 1 ? t('invoices.owed.count', { count: chosen.length }) : invoice.number
      }
      form={form}
      perform={(values, write) => recordPayment(chosen, values, write)}
      submitLabel={cents ? t('invoices.settle.confirm', { amount: cents }) : undefined}
      done={t('invoices.settle.payment.done')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="cents"
        kind="amount"
        label={t('invoices.settle.amount')}
        selectTextOnFocus
      />
      {cents !== null && <Outcome leftCents={balanceOf(chosen) - cents} count={chosen.length} />}
      <ErrorNotice error={!payable.data && payable.error} />
      {others.length > 0 && (
        <OtherInvoices invoices={others} chosenIds={otherIds} onChange={choose} />
      )}
      <SettlementFields form={form} kind="payment" />
    </FormSheet>
  );
};

export default RecordPaymentSheet;
