import { letter } from '../common/letter.js';
import { invoiceItem } from '../invoices/parts.js';

export default {
  file_received: (data, t) => letter(t, `fileReceived.${data.step}`, data),
  file_decided: (data, t) => letter(t, `file.${data.status}`, data, { quote: data.reason }),
  file_suspended: (data, t) =>
    letter(t, 'file.suspended', data, { items: [invoiceItem(data.invoice, t)] }),
  post_received: (data, t) => letter(t, 'post', data, { quote: data.note }),
};
