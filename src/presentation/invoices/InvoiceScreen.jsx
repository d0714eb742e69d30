import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../components/feedback/toast';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import { useInvoice } from '../../lib/invoices';
import { useCardPayment } from '../../lib/payments';
import BankDetails from './components/BankDetails';
import BilledTo from './components/BilledTo';
import CardPaymentBar from './components/CardPaymentBar';
import InvoiceLinks from './components/InvoiceLinks';
import InvoicePaper from './components/InvoicePaper';
import MoneyTrail from './components/MoneyTrail';
import PaymentSheet from './components/PaymentSheet';
import RecordPaymentBar from './components/RecordPaymentBar';
import RecordPaymentSheet from './components/RecordPaymentSheet';
import StaffActions from './components/StaffActions';
import VoidButton from './components/VoidButton';

const InvoiceScreen = ({ route }) => {
  const { t } = useTranslation();
  const [isRecording, setRecording] = useState(false);
  const query = useInvoice(route.params.invoiceId);
  const payment = useCardPayment(query);
  const invoice = query.data;
  const byCard = invoice?.pay_by === 'card';
  const atDesk =
    invoice?.balance_cents > 0 && !byCard && (invoice.can_record_payment || !invoice.is_mine);
  const record = () => setRecording(true);

  useEffect(() => {
    if (payment.receipt) showSuccess(t('invoices.pay.succeeded'));
  }, [payment.receipt, t]);

  return (
    <Screen
      title={t('invoices.detail.title')}
      subtitle={invoice?.number}
      footer={
        byCard ? (
          <CardPaymentBar payment={payment} invoices={[invoice]} />
        ) : (
          atDesk && <RecordPaymentBar invoice={invoice} onPress={record} />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <ScrollBody query={query} tabIndex={0}>
            <InvoicePaper invoice={invoice} />
            {Boolean(invoice.pay_by) && <BankDetails invoices={[invoice]} byCard={byCard} />}
            <MoneyTrail invoice={invoice} />
            <InvoiceLinks invoice={invoice} />
            <BilledTo invoice={invoice} />
            <StaffActions invoice={invoice} onRecord={!atDesk && record} />
            <VoidButton invoice={invoice} />
          </ScrollBody>
        )}
      </QueryView>
      {Boolean(payment.sheetUrl) && <PaymentSheet payment={payment} subtitle={invoice.number} />}
      {isRecording && <RecordPaymentSheet invoice={invoice} onClose={() => setRecording(false)} />}
    </Screen>
  );
};

export default InvoiceScreen;
