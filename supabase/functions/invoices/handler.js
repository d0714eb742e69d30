import { serveActions } from '../_shared/http.js';
import { journalCsv } from './journalCsv.js';
import { pdf, pdfForMail } from './pdf.js';

serveActions({
  issue: ({ userId, lines, dueDate, serviceDate, expectedTtcCents, requestId }, { asCaller }) =>
    asCaller('issue_invoice', {
      p_user_id: userId,
      p_lines: lines,
      p_due_date: dueDate,
      p_service_date: serviceDate,
      p_expected_ttc_cents: expectedTtcCents,
      p_request_id: requestId,
    }),
  void: ({ invoiceId, reason }, { asCaller }) =>
    asCaller('void_invoice', { p_invoice_id: invoiceId, p_reason: reason }),
  export: async ({ month }, { asCaller }) => ({
    csv: journalCsv(await asCaller('billing_journal', { p_month: `${month}-01` })),
  }),
  pdf,
  'pdf-for-mail': pdfForMail,
});
