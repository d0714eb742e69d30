import { one, setClock, sql } from '../../dev/lib/database.js';
import { enterCard, payByCard, startPaying } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { startProcessor, TEST_CARDS } from '../../dev/processor/index.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { issueInvoices, refundsOwed, statusOf, voidInvoice } from '../support/invoices.js';
import { brokenLedgerRules } from '../support/ledger.js';
import { race } from '../support/race.js';

let processor;
let client;
let staff;
let invoices;

beforeEach(async () => {
  await setClock('2027-03-10T06:00:00Z');
  processor = await startProcessor();
  [client, staff] = await Promise.all([createPerson(), createStaff()]);
  invoices = await issueInvoices(client, 10);
});
afterEach(async () => {
  await processor.stop();
  expect(await brokenLedgerRules()).toEqual([]);
});

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const statuses = () => Promise.all(invoices.map(statusOf));
const payBack = ({ id }) => staff.invoke('cancellations', { action: 'refund', refundId: id });
const owedIds = async (args) => (await staff.rpc('owed_refunds', args)).items.map(({ id }) => id);

test('ten invoices of 65.10 are one charge of 651.00, and cancelling one refunds 65.10 of it, once', async () => {
  await payByCard(client, [...invoices, invoices[0]]);
  const { charges } = processor.books();
  expect(charges).toMatchObject([{ amountCents: 65100, invoiceNumber: 'F-2027-00001' }]);
  const [{ reference }] = charges;
  for (const { id } of invoices) {
    expect(await client.rpc('invoice_detail', { p_invoice_id: id })).toMatchObject({
      status: 'paid',
      payment_ref: reference,
      payments: [{ amount_cents: 65100, share_cents: 6510, reference }],
    });
  }
  expect(await countRows(`private.outbox where kind = 'invoice_paid'`)).toBe(1);

  await voidInvoice(invoices[3]);
  const refund = await one('select id from refunds');
  await payBack(refund);
  await payBack(refund);
  expect(processor.books().refunds).toMatchObject([
    { amountCents: 6510, paymentReference: reference },
  ]);
});

test('one cancelled while the sheet is open becomes a refund, and the others are paid', async () => {
  const session = await startPaying(client, invoices);
  await voidInvoice(invoices[0]);
  await runJobs();
  await enterCard(session);
  expect(await statuses()).toEqual(['void', ...Array(9).fill('paid')]);
  expect(await refundsOwed()).toEqual([{ amount_cents: 6510, cause: 'void' }]);
  expect(await client.rpc('my_payment_attempt', { p_attempt_id: session.attemptId })).toMatchObject(
    {
      live: false,
      payment: { amount_cents: 65100, refund_cents: 6510 },
    },
  );
});

test('a decline returns them all to unpaid', async () => {
  await enterCard(await startPaying(client, invoices), TEST_CARDS.decline);
  expect(await statuses()).toEqual(Array(10).fill('unpaid'));
});

test('a new sheet cancels every earlier one that shares an invoice with it', async () => {
  const [a, b, c] = invoices;
  const earlier = [
    await client.invoke('payments', { action: 'start', invoiceId: a.id }),
    await startPaying(client, [b, c]),
  ];
  await payByCard(client, [a, b]);
  for (const session of earlier) await enterCard(session);
  expect(processor.books().charges).toMatchObject([{ amountCents: 13020 }]);
  expect(await statusOf(c)).toBe('unpaid');
});

test('sheets opened at once in opposite orders give one attempt and no deadlock', async () => {
  const ids = invoices.map(({ id }) => id);
  const outcomes = await race(
    [ids, ids.toReversed(), ids, ids.toReversed()].map((list) => [
      client,
      'begin_payment',
      { p_invoice_ids: list },
    ]),
  );
  expect(outcomes.filter(({ result }) => result.id)).toHaveLength(1);
});

test('nothing starts with an invoice that is paid or another’s, or with none', async () => {
  await payByCard(client, invoices[9]);
  await refused(startPaying(client, invoices), 'invoice_already_paid');
  await refused(startPaying(client, [invoices[0], await issueInvoice(staff)]), 'not_found');
  await refused(startPaying(client, []), 'invoice_count');
  await refused(client.invoke('payments', { action: 'start', invoiceIds: 'all' }), 'invalid_input');
  expect(await countRows(`invoices where status = 'processing'`)).toBe(0);
});

test('an adapter that refunds whole charges is never asked for part of one', async () => {
  await sql('update private.payment_processor set partial_refunds = false');
  await payByCard(client, invoices.slice(1));
  await payByCard(client, invoices[0]);
  for (const invoice of invoices.slice(0, 2)) await voidInvoice(invoice);
  const [whole, part] = (await staff.rpc('staff_refunds')).items;

  expect([whole.by_processor, part.by_processor]).toEqual([true, false]);
  await refused(payBack(part), 'refund_by_hand');
  await staff.rpcOnce('record_refund', { p_refund_id: part.id, p_method: 'card' });
  await payBack(whole);
  expect([processor.books().refunds.length, await refundsOwed()]).toEqual([1, []]);
});

describe('refunds made together', () => {
  beforeEach(async () => {
    await payByCard(client, invoices);
    for (const invoice of invoices) await voidInvoice(invoice);
  });
  const refundMany = (refundIds) =>
    staff.invoke('cancellations', { action: 'refund-many', refundIds });

  test('go to the card once each, and one that fails stops no other', async () => {
    const ids = await owedIds();
    await staff.rpc('claim_refund', { p_refund_id: ids[0] });
    expect(await refundMany(ids)).toMatchObject({
      count: 9,
      failures: [{ code: 'refund_in_progress' }],
    });

    await setClock('2027-03-10T06:01:00Z');
    expect(await refundMany(ids)).toEqual({ count: 10, failures: [] });
    expect(processor.books().refunds).toHaveLength(10);
    await refused(refundMany([...ids, ids[0]]), 'invalid_input');
  });

  test('are marked by hand all or none, for the invoices asked', async () => {
    await sql('update private.payment_processor set partial_refunds = false');
    const mark = (ids) =>
      staff.rpcOnce('record_refunds', { p_refund_ids: ids, p_method: 'transfer' });
    const all = await owedIds();
    const two = await owedIds({ p_invoice_ids: [invoices[4].id, invoices[5].id] });

    expect(await mark(two)).toEqual({ count: 2 });
    await refused(mark(all), 'already_refunded');
    expect((await staff.rpc('staff_refunds')).owed).toEqual({ count: 8, cents: 52080 });
  });
});
