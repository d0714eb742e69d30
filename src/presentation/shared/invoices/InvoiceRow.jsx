import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuRow from '../../../components/cards/MenuRow';
import InvoicePill from './InvoicePill';
import { invoiceTone, sumsInWords } from './standing';

/** Links what was billed to its invoice. */
const InvoiceRow = ({ invoice }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="receipt-outline"
      tone={invoiceTone(invoice)}
      label={invoice.number}
      detail={sumsInWords(invoice, t) || t('common.price.ttc', { amount: invoice.total_ttc_cents })}
      pill={<InvoicePill invoice={invoice} />}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
};

export default InvoiceRow;
