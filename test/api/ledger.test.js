import fc from 'fast-check';

import { one, setClock, sql } from '../../dev/lib/database.js';
import { enterCard, payInvoice, recordPayment, startPaying } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { issueInvoice } from '../support/fixtures.js';
import { invoiceNow, refundsOwed, replaceInvoice, voidInvoice } from '../support/invoices.js';
import { brokenLedgerRules } from '../support/ledger.js';

const [MORNING, DAY] = [6000, 10000];

let client;
let staff;
let invoice;

beforeEach(async () => {
  await setClock('2027-03-10T06:00:00Z');
  [client, staff] = await Promise.all([createPerson(), createStaff()]);
  invoice = await issueInvoice(client);
});
afterEach(async () => expect(await brokenLedgerRules()).toEqual([]));

const journal = () => staff.rpc('billing_journal', { p_month: '2027-03-01' });
const cashOf = (entries) => entries.flatMap((entry) => entry.cash_cents ?? []);

describe('replacing an invoice', () => {
  test('at the same price credits it and leaves nothing to pay, with no cash moved', async () => {
    await recordPayment(staff, invoice, 6510, { p_reference: 'VIR-1' });
    await setClock('2027-03-12T06:00:00Z');
    const next = await replaceInvoice(invoice, MORNING);

    expect(next).toMatchObject({
      number: 'F-2027-00002',
      status: 'paid',
      carried_cents: 6510,
      payment_ref: 'VIR-1',
      paid_at: new Date('2027-03-10T06:00:00Z'),
      replaces: { id: invoice.id, number: 'F-2027-00001', issued_on: '2027-03-10' },
    });
    expect(await client.rpc('invoice_detail', { p_invoice_id: invoice.id })).toMatchObject({
      status: 'void',
      replaced_by: next.id,
      credit_note: { number: 'A-2027-00001', reason: 'Changed' },
      refunds: [],
    });
    expect(cashOf(await journal())).toEqual([6510]);
  });

  test('leaves 43.40 to pay on a dearer one, and 43.40 to refund on a cheaper one', async () => {
    await payInvoice(staff, invoice);
    const day = await replaceInvoice(invoice, DAY);
    expect(day).toMatchObject({ status: 'unpaid', carried_cents: 6510, balance_cents: 4340 });

    const { payment: second } = await payInvoice(staff, day);
    const morning = await replaceInvoice(day, MORNING);
    expect(morning).toMatchObject({ status: 'paid', refund_owed_cents: 4340 });
    expect(await sql('select payment_id, amount_cents, cause from refunds')).toEqual([
      { payment_id: second.id, amount_cents: 4340, cause: 'replaced' },
    ]);
    expect(await replaceInvoice(morning, MORNING)).toMatchObject({ refund_owed_cents: 4340 });
  });

  test('takes today’s buyer and VAT rate, unless asked to keep them', async () => {
    await sql(`update centre set vat_rate_bp = 2000; update profiles set full_name = 'New Name'`);
    const same = await replaceInvoice(invoice, MORNING, true);
    expect(same).toMatchObject({ total_ttc_cents: 6510, buyer: invoice.buyer });
    expect(await replaceInvoice(same, MORNING)).toMatchObject({
      total_ttc_cents: 7200,
      buyer: { name: 'New Name' },
    });
    await expect(replaceInvoice(same, DAY)).rejects.toMatchObject({ hint: 'invoice_is_void' });
  });

  test('sends a late transfer for the first invoice to the latest', async () => {
    const latest = await replaceInvoice(await replaceInvoice(invoice, MORNING), DAY);
    await recordPayment(staff, invoice, 6510);
    expect(await invoiceNow(latest)).toMatchObject({ balance_cents: 4340 });
    expect(await refundsOwed()).toEqual([]);
  });

  test('under an open card sheet lets that sheet pay the new one', () =>
    withProcessor(async () => {
      const session = await startPaying(client, invoice);
      const next = await replaceInvoice(invoice, 5000);
      expect(next.status).toBe('processing');
      await enterCard(session);
      expect(await invoiceNow(next)).toMatchObject({ status: 'paid', paid_cents: 5425 });
      expect(await refundsOwed()).toEqual([{ amount_cents: 1085, cause: 'overpaid' }]);
    }));
});

test('after any run of payments, changes, reversals and refunds, the books balance', async () => {
  const nth = (rows, pick) => rows[pick % rows.length];
  const STEPS = {
    pay: (line, n) => recordPayment(staff, nth(line, n), n),
    replace: async (line, n) => line.push(await replaceInvoice(line.at(-1), n)),
    void: (line) => voidInvoice(line.at(-1)),
    reverse: async (_line, n) => {
      const paid = await sql(
        'select id from payments where reverses is null order by ctid desc limit 3',
      );
      await staff.rpc('reverse_payment', {
        p_payment_id: nth(paid, n)?.id ?? null,
        p_reason: 'No',
      });
    },
    refund: async () => {
      const owed = await one(
        'select id from refunds where refunded_at is null order by position desc',
      );
      await staff.rpcOnce('record_refund', { p_refund_id: owed?.id ?? null, p_method: 'cash' });
    },
  };
  const anyStep = fc.tuple(
    fc.constantFrom('pay', 'pay', 'replace', ...Object.keys(STEPS)),
    fc.integer({ min: 1, max: 9000 }),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 4, maxLength: 8 }), async (steps) => {
      const line = [await issueInvoice(client)];
      for (const [name, n] of steps) {
        await STEPS[name](line, n).catch((error) =>
          expect(['not_found', 'invoice_is_void', 'payment_refunded']).toContain(
            error.hint ?? error.code,
          ),
        );
      }
      expect(await brokenLedgerRules()).toEqual([]);
    }),
    { seed: 974, numRuns: 30, endOnFailure: true },
  );

  const sum = (amounts) => amounts.reduce((total, cents) => total + cents, 0);
  const entries = await journal();
  const { net } = await one('select sum(balance_cents - refund_owed_cents) as net from invoices');
  expect(sum(entries.map((entry) => entry.ttc_cents ?? 0)) - sum(cashOf(entries))).toBe(net);
});
