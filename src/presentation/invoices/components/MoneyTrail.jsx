import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import ReasonSheet from '../../../components/modals/ReasonSheet';
import { useViewer } from '../../../lib/home';
import { reversePayment } from '../../../lib/staffPayments';
import { wordFor } from '../../../utils/codes';
import { formatDate, formatMoney } from '../../../utils/format';
import RefundModal, { refundLabel } from '../../shared/invoices/RefundModal';
import { methodIcon, methodName } from '../../shared/invoices/methods';
import TrailRow from './TrailRow';

const PaymentRow = ({ payment, onReverse }) => {
  const { t } = useTranslation();
  const { method, reversal } = payment;
  return (
    <TrailRow
      icon={methodIcon(method)}
      tone={reversal ? 'neutral' : 'success'}
      label={methodName(method)}
      lines={[
        formatDate(payment.paid_at),
        payment.reference,
        payment.share_cents < payment.amount_cents && t('invoices.detail.share', payment),
        payment.is_carried && t('invoices.detail.carried'),
        reversal && t('invoices.reverse.on', reversal),
      ]}
      cents={payment.share_cents}
      isStruck={Boolean(reversal)}
      action={
        payment.can_reverse && {
          variant: 'neutral',
          label: t('invoices.reverse.open'),
          onPress: onReverse,
        }
      }
    />
  );
};

const RefundRow = ({ refund, onRefund }) => {
  const { t } = useTranslation();
  return refund.refunded_at ? (
    <TrailRow
      icon="arrow-undo"
      label={wordFor('invoices.refunds.by', refund.method)}
      lines={[formatDate(refund.refunded_at), refund.reference]}
      cents={-refund.amount_cents}
    />
  ) : (
    <TrailRow
      icon="hourglass"
      tone="warning"
      label={t('invoices.detail.refundDue', { amount: refund.amount_cents })}
      lines={[wordFor('invoices.refunds.causes', refund.cause)]}
      action={
        onRefund && { variant: 'secondary', label: refundLabel(refund, t), onPress: onRefund }
      }
    />
  );
};

/** Every sum received for the invoice, and every sum given or owed back. */
const MoneyTrail = ({ invoice: { payments, refunds } }) => {
  const { t } = useTranslation();
  const isStaff = useViewer().data?.profile.is_staff;
  const [reversing, setReversing] = useState(null);
  const [refunding, setRefunding] = useState(null);

  return (
    <>
      {payments.length + refunds.length > 0 && (
        <Menu title={t('invoices.detail.payments')}>
          {payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              onReverse={() => setReversing(payment)}
            />
          ))}
          {refunds.map((refund) => (
            <RefundRow
              key={refund.id}
              refund={refund}
              onRefund={isStaff && (() => setRefunding(refund))}
            />
          ))}
        </Menu>
      )}
      {reversing && (
        <ReasonSheet
          title={t('invoices.reverse.title')}
          subtitle={`${methodName(reversing.method)} · ${formatMoney(reversing.amount_cents)}`}
          consequence={t('invoices.reverse.consequence', reversing)}
          confirmLabel={t('invoices.reverse.confirm')}
          draftKey={`reverse-payment:${reversing.id}`}
          perform={(reason) => reversePayment(reversing.id, reason)}
          done={t('invoices.reverse.done')}
          onClose={() => setReversing(null)}
        />
      )}
      {refunding && <RefundModal refund={refunding} onClose={() => setRefunding(null)} />}
    </>
  );
};

export default MoneyTrail;
