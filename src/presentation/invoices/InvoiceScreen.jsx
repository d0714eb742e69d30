import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import { useInvoice } from '../../lib/invoices';
import MoneyTrail from '../shared/invoices/MoneyTrail';
import BankDetails from './components/BankDetails';
import BilledTo from './components/BilledTo';
import CardPaymentBar from './components/CardPaymentBar';
import InvoiceLinks from './components/InvoiceLinks';
import InvoicePaper from './components/InvoicePaper';
import RecordPaymentBar from './components/RecordPaymentBar';
import VoidButton from './components/VoidButton';

const InvoiceScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useInvoice(route.params.invoiceId);
  const invoice = query.data;

  return (
    <Screen
      key={route.params.invoiceId}
      title={t('invoices.detail.title')}
      subtitle={invoice?.number}
      footer={
        invoice && (
          <>
            <CardPaymentBar invoice={invoice} />
            <RecordPaymentBar invoice={invoice} />
          </>
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <ScrollBody query={query} tabIndex={0}>
            <InvoicePaper invoice={invoice} />
            {invoice.pay_by === 'transfer' && <BankDetails invoice={invoice} />}
            <MoneyTrail invoice={invoice} />
            <InvoiceLinks invoice={invoice} />
            <BilledTo invoice={invoice} />
            <VoidButton invoice={invoice} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export default InvoiceScreen;
