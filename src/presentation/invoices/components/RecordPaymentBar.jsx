import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import BottomBar from '../../../components/layout/BottomBar';
import { recordPayment } from '../../../lib/staffInvoices';
import SettlementSheet from '../../shared/invoices/SettlementSheet';

// The sheet outlives the bar, so that it can say why when a colleague was quicker.
const RecordPaymentBar = ({ invoice }) => {
  const { t } = useTranslation();
  const [recording, setRecording] = useState(false);
  return (
    <>
      {invoice.can_record_payment && (
        <BottomBar>
          <Button
            icon="checkmark-circle"
            label={t('invoices.settle.payment.title')}
            onPress={() => setRecording(true)}
          />
        </BottomBar>
      )}
      {recording && (
        <SettlementSheet
          kind="payment"
          id={invoice.id}
          invoiceNumber={invoice.number}
          amount={invoice.total_ttc_cents}
          earliest={invoice.issued_on}
          perform={recordPayment}
          onClose={() => setRecording(false)}
        />
      )}
    </>
  );
};

export default RecordPaymentBar;
