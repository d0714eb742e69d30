import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../../components/feedback/toast';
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
      onDone={({ reference }) =>
        showSuccess(t('invoices.refunds.sent'), t('invoices.detail.reference', { reference }))
      }
      onClose={onClose}
    />
  );
};

export default CardRefundDialog;
