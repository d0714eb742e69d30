import { useTranslation } from 'react-i18next';

import Text from '../../../components/text/Text';

const timingOf = (invoice) => {
  if (invoice.balance_cents > 0) return [invoice.overdue ? 'overdue' : 'due', invoice.due_date];
  if (invoice.status === 'paid' && invoice.total_ttc_cents > 0) return ['paid', invoice.paid_at];
  return ['issued', invoice.issued_on];
};

/** The one date that matters for an invoice as it stands. */
const InvoiceTiming = ({ invoice, ...props }) => {
  const { t } = useTranslation();
  const [timing, day] = timingOf(invoice);
  return (
    <Text color={invoice.overdue ? 'danger' : 'secondary'} {...props}>
      {t(`invoices.timing.${timing}`, { day })}
    </Text>
  );
};

export default InvoiceTiming;
