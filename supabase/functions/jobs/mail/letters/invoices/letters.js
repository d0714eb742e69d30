import { letter } from '../common/letter.js';
import { invoiceItem } from './parts.js';

const invoiceLetter =
  (key) =>
  ({ invoice, payment_ref: reference }, t) =>
    letter(t, key, invoice, {
      items: [invoiceItem(invoice, t)],
      note: reference && t('invoice.reference', { reference }),
    });

export default {
  invoice_issued: invoiceLetter('issued'),
  invoice_paid: invoiceLetter('paid'),
  invoice_overdue: invoiceLetter('overdue'),
};
