import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { refundToCard } from '../../../../lib/staffInvoices';

const CardRefundDialog = ({ refund, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="arrow-undo"
      tone="primary"
      title={t('invoices.refunds.confirm.title', { amount: refund.amount_cents })}
      text={t('invoices.refunds.confirm.text', { name: refund.buyer_name })}
      confirmLabel={t('invoices.refunds.confirm.action')}
      perform={() => refundToCard(refund.id)}
      done={({ reference }) => [
        t('invoices.refunds.sent'),
        t('invoices.detail.reference', { reference }),
      ]}
      onClose={onClose}
    />
  );
};

export default CardRefundDialog;
