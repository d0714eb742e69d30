import { serveActions } from '../_shared/http.js';
import { exportMonth } from './export/exportMonth.js';
import { pdf, pdfForMail } from './pdf.js';
import { printed } from './printed.js';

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
  export: exportMonth,
  pdf,
  'pdf-for-mail': pdfForMail,
  printed,
});
