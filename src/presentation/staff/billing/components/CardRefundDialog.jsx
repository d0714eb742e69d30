import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../../components/feedback/toast';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { refundToCard } from '../../../../lib/billing';
import { useAction } from '../../../../lib/core/useAction';

const CardRefundDialog = ({ refund, onClose }) => {
  const { t } = useTranslation();
  const action = useAction(() => refundToCard(refund.id), {
    onSuccess: ({ reference }) => {
      onClose();
      showSuccess(t('invoices.refunds.sent'), t('invoices.detail.reference', { reference }));
    },
  });
  return (
    <ConfirmDialog
      icon="arrow-undo"
      tone="primary"
      title={t('invoices.refunds.confirm.title', { amount: refund.amount_cents })}
      text={t('invoices.refunds.confirm.text', { name: refund.buyer_name })}
      confirmLabel={t('invoices.refunds.confirm.action')}
      action={action}
      onClose={onClose}
    />
  );
};

export default CardRefundDialog;
