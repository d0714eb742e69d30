import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import FormSheet from '../../../components/modals/FormSheet';
import { recordRefund, refundToCard } from '../../../lib/staffPayments';
import { toDay } from '../../../utils/time';
import SettlementFields, { useSettlementForm } from './SettlementFields';

const ToTheCard = ({ refund, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="arrow-undo"
      tone="primary"
      title={t('invoices.refunds.confirm.title', { amount: refund.amount_cents })}
      text={t('invoices.refunds.confirm.text', { name: refund.buyer_name })}
      confirmLabel={t('invoices.refunds.confirm.action')}
      writeKey={`card-refund:${refund.id}`}
      perform={() => refundToCard(refund.id)}
      done={({ reference }) => [
        t('invoices.refunds.sent', { count: 1 }),
        t('invoices.detail.reference', { reference }),
      ]}
      onClose={onClose}
    />
  );
};

const ByHand = ({ refund, onClose }) => {
  const { t } = useTranslation();
  const form = useSettlementForm(refund.id);
  return (
    <FormSheet
      title={t('invoices.settle.refund.title')}
      subtitle={`${refund.invoice_number} · ${refund.buyer_name}`}
      form={form}
      perform={(settlement, write) => recordRefund(refund.id, settlement, write)}
      submitLabel={t('invoices.settle.confirm', { amount: refund.amount_cents })}
      done={t('invoices.settle.refund.done', { count: 1 })}
      onClose={onClose}
    >
      <SettlementFields
        form={form}
        kind="refund"
        earliest={toDay(refund.created_at)}
        offersCard={refund.paid_by === 'card'}
      />
      <Notice tone="warning" text={t('invoices.settle.final')} />
    </FormSheet>
  );
};

export const refundLabel = (refund, t) =>
  t(refund.by_processor ? 'invoices.refunds.refund' : 'invoices.refunds.mark');

/** Makes one refund that is owed, in the way that it must be made. */
const RefundModal = (props) =>
  props.refund.by_processor ? <ToTheCard {...props} /> : <ByHand {...props} />;

export default RefundModal;
