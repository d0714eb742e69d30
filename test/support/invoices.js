import { one, sql } from '../../dev/lib/database.js';
import { issueInvoice } from './fixtures.js';

export const invoiceNow = ({ id }) => one('select * from invoices where id = $1', [id]);

export const statusOf = async (invoice) => (await invoiceNow(invoice)).status;

export const voidInvoice = ({ id }) => sql(`select private.void_invoice($1, 'Mistake')`, [id]);

/** The refund of a 65.10 invoice that was settled by `pay(invoice)`, then voided. */
export const owedRefund = async (client, pay) => {
  const invoice = await issueInvoice(client);
  await pay(invoice);
  await voidInvoice(invoice);
  return one('select * from refunds where invoice_id = $1', [invoice.id]);
};

/** Invoices of 10.85 labelled `Service 1` onwards, all due on the same day. */
export const issueMany = (client, count) =>
  sql(
    `select count(private.issue_invoice($1, 'other',
       jsonb_build_array(jsonb_build_object('label', 'Service ' || n, 'qty', 1, 'unitCents', 1000)),
       private.today() + 30))
     from generate_series(1, $2::int) n`,
    [client.id, count],
  );

/** Invoices of 65.10, oldest first. */
export const issueInvoices = async (client, count) => {
  const invoices = [];
  while (invoices.length < count) invoices.push(await issueInvoice(client));
  return invoices;
};

export const replaceInvoice = ({ id }, unitCents, sameTerms = false) =>
  one(`select * from private.replace_invoice($1, $2, private.today() + 30, null, 'Changed', $3)`, [
    id,
    JSON.stringify([{ label: 'Service', qty: 1, unitCents }]),
    sameTerms,
  ]);

export const balancesOf = (invoices) =>
  Promise.all(invoices.map(async (invoice) => (await invoiceNow(invoice)).balance_cents));

export const refundsOwed = () =>
  sql('select amount_cents, cause from refunds where refunded_at is null order by position');
