import { letter } from '../common/letter.js';
import { aboutInvoice, creditLine, invoiceItem, transferLine } from './parts.js';

const about = (invoices) =>
  new Set(invoices.map(({ id }) => id)).size === 1
    ? aboutInvoice(invoices[0])
    : { link: 'invoices' };

const counted = (invoices) => ({ number: invoices[0]?.number, count: invoices.length });

const referenceLine = (reference, t) => reference && t('invoice.reference', { reference });

const shareItem = (invoice, t) => ({
  title: t('paid.share', invoice),
  lines: [invoice.label, t(invoice.balance_cents > 0 ? 'paid.left' : 'paid.settled', invoice)],
});

const refundItem = (refund, t) => ({
  title: t(`refundMade.by.${refund.method}`, refund),
  lines: [t('refundMade.for', refund), referenceLine(refund.reference, t)].filter(Boolean),
});

const refundedInvoice = ({ invoice_id: id, cause }) => ({
  id,
  status: ['void', 'replaced'].includes(cause) && 'void',
});

const sentences = (...lines) => lines.filter(Boolean).join(' ');

export default {
  invoice_issued: ({ invoice, iban }, t) =>
    letter(t, 'issued', invoice, {
      items: [invoiceItem(invoice, t)],
      note: invoice.status !== 'paid' && transferLine(iban, t),
      ...aboutInvoice(invoice),
    }),

  invoice_voided: ({ invoice, reason }, t) =>
    letter(t, 'invoiceVoided', invoice, {
      items: [{ title: t('invoice.title', invoice), lines: [invoice.label] }],
      quote: reason,
      note: invoice.replaced_by ? t('invoiceVoided.replaced') : creditLine(invoice, t),
      ...aboutInvoice(invoice),
    }),

  invoice_paid: ({ invoices, refund_cents: cents, ...payment }, t) =>
    letter(
      t,
      'paid',
      { ...payment, ...counted(invoices) },
      {
        items: invoices.filter((each) => each.share_cents > 0).map((each) => shareItem(each, t)),
        note: sentences(
          cents > 0 && t('paid.notDue', { cents }),
          referenceLine(payment.reference, t),
        ),
        ...about(invoices),
      },
    ),

  payment_reversed: ({ invoices, reason, ...payment }, t) =>
    letter(t, 'paymentReversed', payment, {
      items: invoices.map((invoice) => invoiceItem(invoice, t)),
      quote: reason,
      ...about(invoices),
    }),

  refund_made: ({ refunds }, t) =>
    letter(
      t,
      'refundMade',
      { cents: refunds.reduce((sum, each) => sum + each.amount_cents, 0) },
      {
        items: refunds.map((refund) => refundItem(refund, t)),
        ...about(refunds.map(refundedInvoice)),
      },
    ),

  invoice_overdue: ({ invoices, cents, iban, suspension_day: day }, t) =>
    letter(
      t,
      'overdue',
      { cents, ...counted(invoices) },
      {
        items: invoices.map((invoice) => invoiceItem(invoice, t)),
        note: sentences(day && t('overdue.suspension', { day }), transferLine(iban, t)),
        ...about(invoices),
      },
    ),

  reference_reused: (data, t) =>
    letter(t, 'referenceReused', data, { link: aboutInvoice(data.invoice).link }),
};
