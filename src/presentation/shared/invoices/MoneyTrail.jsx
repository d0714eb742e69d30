import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Text from '../../../components/text/Text';
import { formatDate, formatMoney } from '../../../utils/format';

export const METHOD_ICONS = {
  card: 'card',
  transfer: 'swap-horizontal',
  cheque: 'create',
  cash: 'cash',
};

const describe = (at, reference) => [formatDate(at), reference].filter(Boolean).join('\n');

const amount = (cents) => <Text variant="strong">{formatMoney(cents)}</Text>;

/** Every sum received for the invoice, and every sum given or owed back. */
const MoneyTrail = ({ invoice: { payments, refunds } }) => {
  const { t } = useTranslation();
  return (
    payments.length > 0 && (
      <Menu title={t('invoices.detail.payments')}>
        {payments.map((payment) => (
          <MenuRow
            key={payment.id}
            icon={METHOD_ICONS[payment.method]}
            tone="success"
            label={t(`invoices.methods.${payment.method}`)}
            detail={describe(payment.paid_at, payment.reference)}
            trailing={amount(payment.amount_cents)}
          />
        ))}
        {refunds.map((refund) =>
          refund.refunded_at ? (
            <MenuRow
              key={refund.id}
              icon="arrow-undo"
              label={t('invoices.detail.refunded')}
              detail={describe(refund.refunded_at, refund.reference)}
              trailing={amount(-refund.amount_cents)}
            />
          ) : (
            <MenuRow
              key={refund.id}
              icon="hourglass"
              tone="warning"
              label={t('invoices.detail.refundDue', { amount: refund.amount_cents })}
              detail={t(`invoices.refunds.causes.${refund.cause}`)}
            />
          ),
        )}
      </Menu>
    )
  );
};

export default MoneyTrail;
