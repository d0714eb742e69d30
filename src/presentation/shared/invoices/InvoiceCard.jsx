import { useNavigation } from '@react-navigation/native';

import Card from '../../../components/cards/Card';
import Divider from '../../../components/layout/Divider';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';
import InvoicePill, { invoiceTone } from './InvoicePill';
import InvoiceTiming from './InvoiceTiming';
import InvoiceTotal from './InvoiceTotal';
import { INVOICE_KINDS } from './invoiceKinds';

const InvoiceCard = ({ invoice, title }) => {
  const navigation = useNavigation();
  return (
    <Card
      stripe={invoiceTone(invoice)}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    >
      <Row>
        <IconBadge {...INVOICE_KINDS[invoice.kind].look} />
        <Stack gap="xxs" fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <InvoiceTiming invoice={invoice} variant="caption" />
        </Stack>
      </Row>
      <Divider />
      <Row gap="sm">
        <Row wrap fill gap="sm">
          <InvoicePill invoice={invoice} />
          <Text variant="caption" color="hint">
            {invoice.number}
          </Text>
        </Row>
        <InvoiceTotal invoice={invoice} variant="cardTitle" />
      </Row>
    </Card>
  );
};

export default InvoiceCard;
