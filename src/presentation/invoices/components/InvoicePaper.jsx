import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Frieze from '../../../components/brand/Frieze';
import Card from '../../../components/cards/Card';
import PriceRows from '../../../components/cards/PriceRows';
import Notice from '../../../components/feedback/Notice';
import Divider from '../../../components/layout/Divider';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { radius, space, tones } from '../../../constants/theme';
import { formatMoney } from '../../../utils/format';
import InvoicePill, { invoiceTone } from '../../shared/invoices/InvoicePill';
import InvoiceTiming from '../../shared/invoices/InvoiceTiming';
import InvoiceTotal from '../../shared/invoices/InvoiceTotal';

/** The invoice itself: where it stands, then its lines and totals. */
const InvoicePaper = ({ invoice }) => {
  const { t } = useTranslation();
  const { tint } = tones[invoiceTone(invoice)];
  const creditNote = invoice.credit_note;

  return (
    <Card style={styles.paper}>
      <Stack gap="xs" align="center" style={[styles.head, { backgroundColor: tint }]}>
        <InvoicePill invoice={invoice} />
        <InvoiceTotal invoice={invoice} variant="hero" />
        <InvoiceTiming invoice={invoice} variant="label" align="center" />
        {invoice.status === 'paid' && Boolean(invoice.payment_ref) && (
          <Text variant="caption" color="secondary" align="center" selectable>
            {t('invoices.detail.reference', { reference: invoice.payment_ref })}
          </Text>
        )}
      </Stack>
      <Frieze color={tint} />
      <Stack style={styles.body}>
        {creditNote && (
          <Notice
            tone="neutral"
            icon="arrow-undo"
            title={t('invoices.detail.voidedOn', { day: creditNote.issued_on })}
            text={creditNote.reason}
          />
        )}
        {invoice.lines.map(({ label, qty, unitCents }, index) => (
          <Row key={index} align="flex-start">
            <Stack gap="xxs" fill>
              <Text variant="strong">{label}</Text>
              <Text variant="caption" color="hint">
                {t('invoices.detail.quantity', { qty, unit: unitCents })}
              </Text>
            </Stack>
            <Text variant="strong">{formatMoney(qty * unitCents)}</Text>
          </Row>
        ))}
        <Divider />
        <PriceRows price={invoice.price} />
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  paper: { gap: 0, padding: 0, borderRadius: radius.tile },
  head: { padding: space.lg, paddingBottom: space.sm },
  body: { padding: space.lg },
});

export default InvoicePaper;
