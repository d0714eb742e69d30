import { useTranslation } from 'react-i18next';

import PriceRows from '../../../components/cards/PriceRows';
import Notice from '../../../components/feedback/Notice';
import Divider from '../../../components/layout/Divider';
import Text from '../../../components/text/Text';
import InvoicePill from '../../shared/invoices/InvoicePill';
import InvoiceTiming from '../../shared/invoices/InvoiceTiming';
import InvoiceTotal from '../../shared/invoices/InvoiceTotal';
import { invoiceTone, sumsInWords } from '../../shared/invoices/standing';
import Paper, { PaperLine, PaperReference } from './Paper';

/** The invoice itself: where it stands, then its lines and totals. */
const InvoicePaper = ({ invoice }) => {
  const { t } = useTranslation();
  const { credit_note: creditNote, replaces } = invoice;
  const sums = sumsInWords(invoice, t);

  return (
    <Paper
      tone={invoiceTone(invoice)}
      head={
        <>
          <InvoicePill invoice={invoice} />
          <InvoiceTotal invoice={invoice} variant="hero" />
          {Boolean(sums) && (
            <Text variant="cardTitle" align="center">
              {sums}
            </Text>
          )}
          <InvoiceTiming invoice={invoice} variant="label" align="center" />
          {invoice.status === 'paid' && <PaperReference reference={invoice.payment_ref} />}
        </>
      }
    >
      {creditNote && (
        <Notice
          tone="neutral"
          icon="arrow-undo"
          title={t('invoices.detail.voidedOn', { day: creditNote.issued_on })}
          text={creditNote.reason}
        />
      )}
      {replaces && !creditNote && (
        <Notice tone="neutral" icon="repeat" text={t('invoices.detail.replaces', replaces)} />
      )}
      {invoice.lines.map(({ label, qty, unitCents }, index) => (
        <PaperLine
          key={index}
          label={label}
          detail={t('invoices.detail.quantity', { qty, unit: unitCents })}
          cents={qty * unitCents}
        />
      ))}
      <Divider />
      <PriceRows price={invoice.price} />
    </Paper>
  );
};

export default InvoicePaper;
