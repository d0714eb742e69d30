import { fecText } from './fecText.js';
import { journalCsv } from './journalCsv.js';
import { vatCsv } from './vatCsv.js';

/**
 * A month's three tables, and the list of its PDFs. The app fetches those one by one and makes the
 * ZIP, since no function has the CPU time to render a month.
 */
export const exportMonth = async ({ month }, { asCaller }) => {
  const { journal, ...books } = await asCaller('export_month', { p_month: `${month}-01` });
  const sales = journal.filter((entry) => 'ttc_cents' in entry);
  return {
    csv: journalCsv(journal),
    lineCount: journal.length,
    entries: fecText({ ...books, sales }),
    vat: vatCsv({ ...books, sales }),
    pdfs: sales.map((sale) => ({
      number: sale.number,
      invoiceId: sale.invoice_id,
      creditNote: sale.type === 'credit_note',
    })),
  };
};
