import { TEST_CARDS } from '../processor/cards.js';
import { one } from './database.js';

// Wherever there is `invoices`, one invoice alone will do.
const idsOf = (invoices) => [invoices].flat().map(({ id }) => id);

/** Staff record a transfer, which they can while no processor is set. */
export const recordPayment = (staff, invoices, cents, args) =>
  staff.rpcOnce('record_payment', {
    p_invoice_ids: idsOf(invoices),
    p_amount_cents: cents,
    p_method: 'transfer',
    ...args,
  });

/** Staff record a transfer of what is left to pay. */
export const payInvoice = async (staff, { id }) => {
  const { cents } = await one('select balance_cents as cents from invoices where id = $1', [id]);
  return recordPayment(staff, { id }, cents, {
    p_reference: `VIR-${id.slice(0, 8).toUpperCase()}`,
  });
};

export const startPaying = (client, invoices, language = 'en') =>
  client.invoke('payments', { action: 'start', invoiceIds: idsOf(invoices), language });

/** Submits the fake processor's sheet and gives the page that it answers with. */
export const enterCard = async ({ sheetUrl }, number = TEST_CARDS.success) => {
  const body = `number=${encodeURIComponent(number)}`;
  return (await fetch(sheetUrl, { method: 'POST', body })).text();
};

export const payByCard = async (client, invoices) => enterCard(await startPaying(client, invoices));
