import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/buttons/ActionButton';
import Notice from '../../../components/feedback/Notice';
import { showSuccess } from '../../../components/feedback/toast';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import BottomBar from '../../../components/layout/BottomBar';
import { useCardPayment } from '../../../lib/payments';
import PaymentSheet from './PaymentSheet';

const CardPaymentBar = ({ invoice }) => {
  const { t } = useTranslation();
  const { start, sheetUrl, closeSheet, succeeded } = useCardPayment(invoice);
  const failure = invoice.failure_message;

  useAnnouncement(failure);
  useEffect(() => {
    if (succeeded) showSuccess(t('invoices.pay.succeeded'));
  }, [succeeded, t]);

  return (
    invoice.pay_by === 'card' && (
      <BottomBar>
        {!start.error && failure !== null && (
          <Notice role="alert" tone="danger" title={t('invoices.pay.failed')} text={failure} />
        )}
        {!start.error && invoice.status === 'processing' && (
          <Notice icon="time" text={t('invoices.pay.waiting')} />
        )}
        <ActionButton
          action={start}
          icon="card"
          label={t('invoices.pay.button', { amount: invoice.total_ttc_cents })}
        />
        {Boolean(sheetUrl) && (
          <PaymentSheet invoice={invoice} url={sheetUrl} onClose={closeSheet} />
        )}
      </BottomBar>
    )
  );
};

export default CardPaymentBar;
