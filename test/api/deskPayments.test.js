import { randomUUID } from 'node:crypto';

import { insert, one, setClock, sql } from '../../dev/lib/database.js';
import { payByCard, payInvoice, recordPayment } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import {
  balancesOf,
  invoiceNow,
  issueInvoices,
  refundsOwed,
  replaceInvoice,
  voidInvoice,
} from '../support/invoices.js';
import { brokenLedgerRules } from '../support/ledger.js';
import { race } from '../support/race.js';

const IBAN = 'FR7630006000011234567890189';

let client;
let staff;
let older;
let newer;

beforeEach(async () => {
  await setClock('2027-03-10T06:00:00Z');
  await sql('update centre set iban = $1', [IBAN]);
  [client, staff] = await Promise.all([createPerson(), createStaff()]);
  [older, newer] = await issueInvoices(client, 2);
});
afterEach(async () => expect(await brokenLedgerRules()).toEqual([]));

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const reversal = ({ id }) => ({ p_payment_id: id, p_reason: 'Chèque impayé' });
const reverse = (payment) => staff.rpc('reverse_payment', reversal(payment));
const detail = ({ id }) => staff.rpc('invoice_detail', { p_invoice_id: id });
const cashIn = async (month) =>
  (await staff.rpc('billing_journal', { p_month: `${month}-01` }))
    .filter((entry) => entry.cash_cents)
    .map((entry) => [entry.day, entry.cash_cents]);

describe('recording', () => {
  test('100.00 against two of 65.10 pays the older and leaves 30.20', async () => {
    const { payment } = await recordPayment(staff, [newer, older, newer], 10000);
    expect(payment.invoices).toMatchObject([
      { id: older.id, share_cents: 6510 },
      { id: newer.id, share_cents: 3490 },
    ]);
    expect(await invoiceNow(older)).toMatchObject({ status: 'paid', balance_cents: 0 });
    expect(await invoiceNow(newer)).toMatchObject({ status: 'unpaid', balance_cents: 3020 });
    expect((await client.rpc('my_invoices')).owed).toMatchObject({ count: 1, cents: 3020 });
  });

  test('more than is due, or money for a cancelled or paid invoice, is owed back', async () => {
    await recordPayment(staff, older, 7000);
    await recordPayment(staff, older, 6510);
    await voidInvoice(newer);
    await recordPayment(staff, [newer, await issueInvoice(client)], 13020);
    expect(await refundsOwed()).toEqual([
      { amount_cents: 490, cause: 'overpaid' },
      { amount_cents: 6510, cause: 'already_paid' },
      { amount_cents: 6510, cause: 'void' },
    ]);
  });

  test('its date may precede the invoice’s', async () => {
    await recordPayment(staff, older, 6510, { p_day: '2027-02-20' });
    expect(await cashIn('2027-02')).toEqual([['2027-02-20', 6510]]);
  });

  test('the same request twice is one payment', async () => {
    const args = { p_request_id: randomUUID() };
    const [first, second] = await Promise.all(
      [1, 2].map(() => recordPayment(staff, older, 1000, args)),
    );
    expect([second, await balancesOf([older])]).toEqual([first, [5510]]);
  });

  test('bad input records nothing', async () => {
    const stranger = await issueInvoice(await createPerson());
    const tooMany = Array.from({ length: 201 }, () => ({ id: randomUUID() }));
    for (const [invoices, cents, code] of [
      [older, 0, 'invalid_input'],
      [older, -100, 'invalid_input'],
      [older, null, 'invalid_input'],
      [older, 200_000_001, 'payment_too_large'],
      [[], 100, 'invoice_count'],
      [tooMany, 100, 'invoice_count'],
      [[older, { id: randomUUID() }], 100, 'not_found'],
      [[older, stranger], 100, 'mixed_clients'],
    ]) {
      await refused(recordPayment(staff, invoices, cents), code);
    }
    expect(await countRows('payments')).toBe(0);
  });
});

describe('reversing', () => {
  test('makes both invoices unpaid, by a negative entry dated today, once', async () => {
    const { payment } = await recordPayment(staff, [older, newer], 10000, { p_reference: '4471' });
    const march = await cashIn('2027-03');
    await setClock('2027-04-02T06:00:00Z');
    await refused(
      staff.rpc('reverse_payment', { ...reversal(payment), p_reason: ' ' }),
      'text_required',
    );
    const outcomes = await race(Array(5).fill([staff, 'reverse_payment', reversal(payment)]));

    expect(outcomes.filter(({ code }) => code)).toEqual([]);
    for (const invoice of [older, newer]) {
      expect(await detail(invoice)).toMatchObject({
        status: 'unpaid',
        balance_cents: 6510,
        paid_at: null,
        payment_ref: null,
        payments: [{ reversal: { reason: 'Chèque impayé' }, can_reverse: false }],
      });
    }
    expect(await cashIn('2027-03')).toEqual(march);
    expect(await cashIn('2027-04')).toEqual([
      ['2027-04-02', -6510],
      ['2027-04-02', -3490],
    ]);
  });

  test('unwinds what was carried, cancels the refund owed and spares other payments', async () => {
    await recordPayment(staff, older, 1000);
    const { payment } = await payInvoice(staff, older);
    const cheaper = await replaceInvoice(older, 4000);
    expect(await refundsOwed()).toHaveLength(1);

    await reverse(payment);
    expect(await invoiceNow(cheaper)).toMatchObject({ balance_cents: 3340, refund_owed_cents: 0 });
    expect(await refundsOwed()).toEqual([]);
  });

  test('is refused for a card, and once part of the payment has been refunded', async () => {
    const { payment } = await recordPayment(staff, older, 7000);
    const refund = await one('select id from refunds');
    await staff.rpcOnce('record_refund', { p_refund_id: refund.id, p_method: 'cash' });
    await refused(reverse(payment), 'payment_refunded');

    await withProcessor(() => payByCard(client, newer));
    await refused(reverse((await detail(newer)).payments[0]), 'card_not_reversible');
  });

  test('racing its own refund, one of the two happens', async () => {
    const { payment } = await recordPayment(staff, older, 7000);
    const { id } = await one('select id from refunds');
    const outcomes = await race([
      [staff, 'reverse_payment', reversal(payment)],
      [staff, 'record_refund', { p_refund_id: id, p_method: 'cash', p_request_id: randomUUID() }],
    ]);
    expect(outcomes.flatMap(({ code }) => code ?? [])).toEqual([
      expect.stringMatching(/^(not_found|payment_refunded)$/),
    ]);
  });
});

describe('with cards on', () => {
  test('staff record a payment only on an invoice that invited a transfer, or its replacement', () =>
    withProcessor(async () => {
      const byCard = await issueInvoice(client);
      expect(byCard.seller).not.toHaveProperty('iban');
      expect(await detail(byCard)).toMatchObject({ can_record_payment: false });
      await refused(recordPayment(staff, [older, byCard], 100), 'processor_only');

      expect(await detail(older)).toMatchObject({ can_record_payment: true });
      expect(await payInvoice(staff, older)).toMatchObject({ status: 'paid' });
      expect(await payInvoice(staff, await replaceInvoice(newer, 100))).toMatchObject({
        status: 'paid',
      });
    }));

  test('the invoices of a client without a login invite a transfer', () =>
    withProcessor(async () => {
      const invoice = await issueInvoice(await insert('profiles', { full_name: 'Caller' }));
      expect([invoice.seller.iban, invoice.seller.by_card]).toEqual([IBAN, undefined]);
      expect(await payInvoice(staff, invoice)).toMatchObject({ status: 'paid' });
    }));

  test('desk_payments allows both, and puts the IBAN back on new invoices', () =>
    withProcessor(async () => {
      const before = await issueInvoice(client);
      await sql('update private.payment_processor set desk_payments = true');
      expect((await issueInvoice(client)).seller).toMatchObject({ iban: IBAN, by_card: true });
      await recordPayment(staff, before, 1000);
      await payByCard(client, before);
      expect((await detail(before)).payments).toMatchObject([
        { method: 'transfer', share_cents: 1000 },
        { method: 'card', share_cents: 5510 },
      ]);
    }));
});
