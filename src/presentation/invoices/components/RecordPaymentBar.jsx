import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Notice from '../../../components/feedback/Notice';
import BottomBar from '../../../components/layout/BottomBar';

const RecordPaymentBar = ({ invoice, onPress }) => {
  const { t } = useTranslation();
  return (
    <BottomBar>
      {invoice.can_record_payment ? (
        <Button
          icon="checkmark-circle"
          label={t('invoices.settle.payment.title')}
          onPress={onPress}
        />
      ) : (
        <Notice tone="neutral" icon="card" text={t('invoices.settle.cardsOnly')} />
      )}
    </BottomBar>
  );
};

export default RecordPaymentBar;
