import { asService } from '../_shared/database.js';
import { storePdf } from '../_shared/files.js';
import { Refusal } from '../_shared/refusal.js';
import { requireJobsSecret } from '../_shared/secrets.js';
import { renderInvoice } from './renderInvoice.js';

/** The key of an invoice's PDF, or of its credit note's. It is rendered once, then kept. */
const storedPdf = async (source, creditNote) => {
  const record = creditNote ? source.credit_note : source.invoice;
  if (!record) throw new Refusal(404, 'not_found', 'This invoice has no credit note');
  if (record.pdf_key) return { key: record.pdf_key, number: record.number };

  const key = `${source.invoice.user_id ?? 'former-clients'}/invoices/${record.id}.pdf`;
  await storePdf(key, await renderInvoice(source.invoice, creditNote ? record : null));
  await asService('keep_invoice_pdf', { p_id: record.id, p_key: key });
  return { key, number: record.number };
};

export const pdf = async ({ invoiceId, creditNote }, { asCaller }) =>
  storedPdf(await asCaller('invoice_pdf_source', { p_invoice_id: invoiceId }), creditNote);

/** The same for the mail job, which has no person's token. */
export const pdfForMail = async ({ invoiceId, creditNote }, { request }) => {
  requireJobsSecret(request);
  return storedPdf(await asService('printable_invoice', { p_invoice_id: invoiceId }), creditNote);
};
