import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { setClock, sql } from '../../dev/lib/database.js';
import { payInvoice, recordPayment, startPaying } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { previewPrice } from '../../src/utils/invoicePreview.js';
import { bookRoom, countRows, issueInvoice } from '../support/fixtures.js';
import { invoiceNow, owedRefund, refundsOwed } from '../support/invoices.js';
import { accept, apply } from '../support/popup.js';
import { race } from '../support/race.js';

let client;
let staff;

beforeEach(async () => {
  await setClock('2027-03-10T06:00:00Z');
  [client, staff] = await Promise.all([createPerson(), createStaff()]);
});

const line = (unitCents, qty = 1) => ({ label: 'Service', qty, unitCents });
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const issue = (body) =>
  staff.invokeOnce('invoices', {
    action: 'issue',
    userId: client.id,
    lines: [line(6000)],
    dueDate: '2027-04-09',
    ...body,
  });
const cancel = ({ id }, reason = 'Erreur de saisie') =>
  staff.invoke('invoices', { action: 'void', invoiceId: id, reason });
const tenAtOnce = async (name, args) => {
  const calls = Array.from({ length: 10 }, () => [
    staff,
    name,
    { ...args, p_method: 'cash', p_request_id: randomUUID() },
  ]);
  return (await race(calls)).flatMap(({ code }) => code ?? []);
};

describe('issuing', () => {
  test.each([
    ['three lines of 1.00', [line(100), line(100), line(100)], 26],
    ['one line of 13.00', [line(1300)], 111],
  ])('VAT on %s is rounded half-up, once', async (_title, lines, vat) => {
    expect((await invoiceNow(await issue({ lines }))).vat_cents).toBe(vat);
    expect(previewPrice(lines, 850).vat_cents).toBe(vat);
  });

  test('the app’s preview equals the SQL for any lines and rate', async () => {
    const anyLine = fc.tuple(fc.nat(50_000), fc.integer({ min: 1, max: 200 }));
    const anyRate = fc.oneof(fc.constant(850), fc.nat(3000));
    await fc.assert(
      fc.asyncProperty(
        fc.array(anyLine, { minLength: 1, maxLength: 10 }),
        anyRate,
        fc.nat(),
        async (figures, rate, pick) => {
          const discount = pick % (figures[0][0] + 1);
          const lines = [...figures.map((pair) => line(...pair)), line(-discount)];
          await sql('update centre set vat_rate_bp = $1', [rate]);
          const invoice = await issueInvoice(client, { lines });
          expect(previewPrice(lines, rate)).toEqual({
            ht_cents: invoice.total_ht_cents,
            vat_rate_bp: invoice.vat_rate_bp,
            vat_cents: invoice.vat_cents,
            ttc_cents: invoice.total_ttc_cents,
          });
        },
      ),
      { seed: 974, numRuns: 300 },
    );
  });

  test('a discount is a negative line, and may leave nothing to pay', async () => {
    expect(await invoiceNow(await issue({ lines: [line(6000), line(-600)] }))).toMatchObject({
      total_ht_cents: 5400,
      vat_cents: 459,
      balance_cents: 5859,
    });
    expect(await issue({ lines: [line(6000), line(-3000, 2)] })).toMatchObject({
      status: 'paid',
      total_ttc_cents: 0,
      balance_cents: 0,
    });
    await refused(issue({ lines: [line(6000), line(-6001)] }), 'invalid_input');
  });

  test('the total confirmed is the total issued, or nothing is', async () => {
    await sql('update centre set vat_rate_bp = 2000');
    await expect(issue({ expectedTtcCents: 6510 })).rejects.toMatchObject({
      code: 'total_changed',
      details: { ttc_cents: 7200 },
    });
    expect((await issue({ expectedTtcCents: 7200 })).number).toBe('F-2027-00001');
  });

  test('the same request twice issues one invoice', async () => {
    const requestId = randomUUID();
    const [first, second] = await Promise.all([issue({ requestId }), issue({ requestId })]);
    expect(first).toMatchObject({ number: 'F-2027-00001', due_date: '2027-04-09' });
    expect([second, await countRows('invoices')]).toEqual([first, 1]);
  });

  test('bad input is refused and uses up no number', async () => {
    for (const [body, code] of [
      [{ lines: [] }, 'line_count'],
      [{ lines: Array(101).fill(line(1)) }, 'line_count'],
      [{ lines: [line(-1)] }, 'invalid_input'],
      [{ lines: [line(10.5)] }, 'invalid_input'],
      [{ lines: [line(100, 0)] }, 'invalid_input'],
      [{ lines: [{ ...line(100), label: ' ' }] }, 'text_required'],
      [{ lines: [line(100_000_000, 99_999)] }, 'amount_too_large'],
      [{ dueDate: '2027-03-09' }, 'due_date_invalid'],
      [{ dueDate: null }, 'due_date_invalid'],
      [{ userId: randomUUID() }, 'not_found'],
    ]) {
      await refused(issue(body), code);
    }
    expect((await issue({ dueDate: '2027-03-10' })).number).toBe('F-2027-00001');
  });
});

describe('voiding', () => {
  test('needs a reason, and gives one credit note however often it is asked', async () => {
    const invoice = await issue();
    await refused(cancel(invoice, ''), 'text_required');
    await Promise.all([cancel(invoice), cancel(invoice)]);
    expect(await sql('select number, reason from credit_notes')).toEqual([
      { number: 'A-2027-00001', reason: 'Erreur de saisie' },
    ]);
    expect(await countRows('refunds')).toBe(0);
  });

  test('a room invoice goes only with its booking', async () => {
    await refused(cancel((await bookRoom(client)).invoice), 'void_by_cancelling');
  });

  test('what a deleted account released can be credited, having nothing left to cancel', async () => {
    const used = await bookRoom(client, { date: '2027-03-11' });
    const released = [await bookRoom(client), await accept(staff, await apply(client))];
    await payInvoice(staff, released[1].invoice);
    await setClock('2027-03-12T06:00:00Z');
    await sql('delete from auth.users where id = $1', [client.id]);

    await refused(cancel(used.invoice), 'void_by_cancelling');
    for (const { invoice } of released) {
      expect((await staff.rpc('invoice_detail', { p_invoice_id: invoice.id })).can_void).toBe(true);
      expect((await cancel(invoice)).status).toBe('void');
    }
    expect(await refundsOwed()).toEqual([{ amount_cents: 4883, cause: 'void' }]);
  });
});

describe('with no processor set', () => {
  test('the client is sent to a transfer, which staff record on the day it came', async () => {
    const invoice = await issue();
    await refused(startPaying(client, invoice), 'no_processor');
    expect(await client.rpc('invoice_detail', { p_invoice_id: invoice.id })).toMatchObject({
      pay_by: 'transfer',
      can_record_payment: false,
      can_void: false,
    });

    await setClock('2027-03-15T06:00:00Z');
    const record = (args) => recordPayment(staff, invoice, 6510, { p_method: 'cheque', ...args });
    await refused(record({ p_day: '2026-03-09' }), 'settlement_date');
    await refused(record({ p_day: '2027-03-16' }), 'settlement_date');
    await refused(record({ p_method: 'card', p_reference: 'CB-1' }), 'invalid_input');
    await record({ p_day: '2027-03-12', p_reference: ' 4471 ' });
    expect(await invoiceNow(invoice)).toMatchObject({
      status: 'paid',
      payment_ref: '4471',
      paid_at: new Date('2027-03-12T08:00:00Z'),
    });
  });

  test('ten staff recording at once record one payment', async () => {
    const args = {
      p_invoice_ids: [(await issue()).id],
      p_amount_cents: 6510,
      p_expected_balance_cents: 6510,
    };
    expect(await tenAtOnce('record_payment', args)).toEqual(Array(9).fill('balance_changed'));
    expect(await countRows('payments')).toBe(1);
  });

  test('a refund is marked as made once, and moves out of the queue', async () => {
    const { id } = await owedRefund(client, (invoice) => payInvoice(staff, invoice));
    const listed = async (filter) => (await staff.rpc('staff_refunds', { p_filter: filter })).items;
    expect(await listed('owed')).toMatchObject([{ id, amount_cents: 6510, by_processor: false }]);

    expect(await tenAtOnce('record_refund', { p_refund_id: id })).toEqual(
      Array(9).fill('already_refunded'),
    );
    expect(await listed('owed')).toEqual([]);
    expect(await listed('made')).toMatchObject([{ id, method: 'cash' }]);
  });
});

test('payments, refunds and the ledger cannot be rewritten, even by the database’s owner', async () => {
  const { id } = await owedRefund(client, (invoice) => payInvoice(staff, invoice));
  await staff.rpcOnce('record_refund', { p_refund_id: id, p_method: 'transfer' });
  for (const statement of [
    'update payments set amount_cents = 1',
    'delete from payments',
    'update refunds set refunded_at = null, method = null',
    'delete from refunds',
    'update private.allocations set amount_cents = 1',
    'delete from private.allocations',
  ]) {
    await expect(sql(statement)).rejects.toThrow('never change');
  }
});
