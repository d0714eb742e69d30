import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/buttons/ActionButton';
import Notice from '../../../components/feedback/Notice';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import BottomBar from '../../../components/layout/BottomBar';
import { idsOf, sumOf } from '../../../lib/invoices';

/** `payment` comes from `useCardPayment`. */
const CardPaymentBar = ({ payment: { start, failure, isWaiting }, invoices }) => {
  const { t } = useTranslation();
  useAnnouncement(failure);

  return (
    <BottomBar>
      {failure !== null && (
        <Notice role="alert" tone="danger" title={t('invoices.pay.failed')} text={failure} />
      )}
      {isWaiting && <Notice icon="time" text={t('invoices.pay.waiting')} />}
      <ActionButton
        action={start}
        icon="card"
        label={t('invoices.pay.button', { amount: sumOf(invoices, 'balance_cents') })}
        disabled={invoices.length === 0}
        onPress={() => start.run(idsOf(invoices))}
      />
    </BottomBar>
  );
};

export default CardPaymentBar;
