import { Buffer } from 'node:buffer';

import { service } from '../../_shared/database.js';
import { readFile } from '../../_shared/files.js';
import { jobsHeaders } from '../../_shared/secrets.js';

const RENDER_TIMEOUT_MS = 8000;

/**
 * A letter's `pdf` as attachments: none if it fails, since the e-mail matters more. It is rendered
 * by a request of its own, which has its own allowance of CPU.
 */
export const attachPdf = async (pdf) => {
  try {
    const { data, error } = await service.functions.invoke('invoices', {
      body: { ...pdf, action: 'pdf-for-mail' },
      headers: jobsHeaders(),
      timeout: RENDER_TIMEOUT_MS,
    });
    if (error) throw error;
    return [{ filename: `${data.number}.pdf`, content: Buffer.from(await readFile(data.key)) }];
  } catch (error) {
    console.error(`The PDF of invoice ${pdf.invoiceId} was not attached`, error.message);
    return [];
  }
};
