import { letter } from '../common/letter.js';
import { creditLine, invoiceItem } from '../invoices/parts.js';

export default {
  application_received: (data, t) => letter(t, 'applicationReceived', data),
  application_decided: ({ status, invoice, ...data }, t) =>
    letter(t, `application.${status}`, data, {
      items: status === 'accepted' && [invoiceItem(invoice, t)],
      quote: data.reason,
      note: status === 'cancelled' && creditLine(invoice, t),
    }),
};
