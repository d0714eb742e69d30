import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import Divider from '../../../components/layout/Divider';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';
import InvoicePill from './InvoicePill';
import InvoiceTiming from './InvoiceTiming';
import InvoiceTotal from './InvoiceTotal';
import { kindOf } from './invoiceKinds';
import { invoiceTone, sumsInWords } from './standing';

/** With `withBuyer`, it is headed by whom it is made out to. */
const InvoiceCard = ({ invoice, withBuyer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sums = sumsInWords(invoice, t);
  return (
    <Card
      stripe={invoiceTone(invoice)}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    >
      <Row>
        <IconBadge {...kindOf(invoice).look} />
        <Stack gap="xxs" fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {withBuyer ? invoice.buyer_name : invoice.label}
          </Text>
          {withBuyer && (
            <Text variant="caption" numberOfLines={2}>
              {invoice.label}
            </Text>
          )}
          <InvoiceTiming invoice={invoice} variant="caption" />
          {Boolean(sums) && <Text variant="label">{sums}</Text>}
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
