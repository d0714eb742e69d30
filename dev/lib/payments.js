import { TEST_CARDS } from '../processor/cards.js';

/** Staff record a transfer that settles an invoice, which they can while no processor is set. */
export const payInvoice = (staff, invoice) =>
  staff.rpcOnce('record_payment', {
    p_invoice_id: invoice.id,
    p_method: 'transfer',
    p_reference: `VIR-${invoice.id.slice(0, 8).toUpperCase()}`,
  });

export const startPaying = (client, invoice, language = 'en') =>
  client.invoke('payments', { action: 'start', invoiceId: invoice.id, language });

/** Submits the fake processor's sheet and gives the page that it answers with. */
export const enterCard = async ({ sheetUrl }, number = TEST_CARDS.success) => {
  const body = `number=${encodeURIComponent(number)}`;
  return (await fetch(sheetUrl, { method: 'POST', body })).text();
};

export const payByCard = async (client, invoice) => enterCard(await startPaying(client, invoice));
