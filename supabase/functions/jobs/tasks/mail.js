import { asService } from '../../_shared/database.js';
import { sendDueMail } from '../mail/sendDueMail.js';

export default {
  remindOverdueInvoices: () => asService('remind_overdue_invoices'),
  forgetOldMail: () => asService('forget_old_mail'),
  sendDueMail,
};
