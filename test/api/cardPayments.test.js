import fc from 'fast-check';

import { one, setClock, sql } from '../../dev/lib/database.js';
import { enterCard, payByCard, payInvoice, startPaying } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { startProcessor, TEST_CARDS } from '../../dev/processor/index.js';
import { sendNotice } from '../../dev/processor/notices.js';
import { bookRoom, countRows, issueInvoice } from '../support/fixtures.js';
import { invoiceNow, owedRefund, refundsOwed, statusOf, voidInvoice } from '../support/invoices.js';
import { race } from '../support/race.js';

let processor;
let client;
let invoice;

beforeEach(async () => {
  await setClock('2027-03-10T06:00:00Z');
  processor = await startProcessor();
  client = await createPerson();
  invoice = await issueInvoice(client);
});
afterEach(() => processor.stop());

const success = ({ attemptId }, fields) => ({
  outcome: 'succeeded',
  attemptId,
  amountCents: 6510,
  currency: 'EUR',
  reference: 'CB-1',
  ...fields,
});
const failure = ({ attemptId }) => ({ outcome: 'failed', attemptId, message: 'Declined' });
const release = ({ attemptId }) => client.invoke('payments', { action: 'release', attemptId });
const detail = () => client.rpc('invoice_detail', { p_invoice_id: invoice.id });
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

// The fake answers 404 on a path that it does not know.
const breakProcessor = () => sql(`update private.payment_processor set url = url || '/down'`);
const mendProcessor = () =>
  sql(`update private.payment_processor set url = replace(url, '/down', '')`);

describe('paying', () => {
  test('starting sets processing, and the notice sets paid with its reference', async () => {
    const session = await startPaying(client, invoice);
    expect(await statusOf(invoice)).toBe('processing');
    await enterCard(session);

    const [{ reference, amountCents }] = processor.books().charges;
    expect(amountCents).toBe(6510);
    expect(await detail()).toMatchObject({
      status: 'paid',
      payment_ref: reference,
      pay_by: null,
      payments: [{ method: 'card', amount_cents: 6510, reference }],
    });
  });

  test('a decline returns it to unpaid with the processor’s message, until the next try', async () => {
    await enterCard(await startPaying(client, invoice, 'fr'), TEST_CARDS.decline);
    expect(await detail()).toMatchObject({
      status: 'unpaid',
      failure_message: expect.stringContaining('provision insuffisante'),
    });
    await startPaying(client, invoice);
    expect(await detail()).toMatchObject({ status: 'processing', failure_message: null });
  });

  test('a paid, void or someone else’s invoice is refused', async () => {
    await refused(startPaying(await createPerson(), invoice), 'not_found');
    await payByCard(client, invoice);
    await refused(startPaying(client, invoice), 'invoice_already_paid');
    await voidInvoice(invoice);
    await refused(startPaying(client, invoice), 'invoice_is_void');
  });

  test('two phones paying at once are charged once', async () => {
    const ROUNDS = 6;
    for (let round = 0; round < ROUNDS; round += 1) {
      const fresh = await issueInvoice(client);
      const starts = await Promise.allSettled([1, 2].map(() => startPaying(client, fresh)));
      await Promise.all(starts.map(({ value }) => value && enterCard(value)));
      expect(await statusOf(fresh)).toBe('paid');
    }
    expect(processor.books().charges).toHaveLength(ROUNDS);
    expect(await refundsOwed()).toEqual([]);
  });

  test('twenty starts at the same moment open one attempt', async () => {
    const outcomes = await race(
      Array(20).fill([client, 'begin_payment', { p_invoice_id: invoice.id }]),
    );
    expect(outcomes.filter(({ result }) => result.id)).toHaveLength(1);
  });

  test('staff cannot settle it by hand, and no API role can switch the processor off', async () => {
    await refused(payInvoice(await createStaff(), invoice), 'processor_only');
    expect(
      await sql(`select role from unnest('{anon,authenticated,service_role}'::text[]) role
        where has_table_privilege(role, 'private.payment_processor', 'insert, update, delete, truncate')`),
    ).toEqual([]);
  });
});

describe('notices', () => {
  test('the same success three times, two at once, then a stale failure: one payment', async () => {
    const session = await startPaying(client, invoice);
    const atOnce = await Promise.all([1, 2].map(() => sendNotice(success(session))));
    const paid = await invoiceNow(invoice);

    await setClock('2027-03-12T06:00:00Z');
    const later = [await sendNotice(success(session)), await sendNotice(failure(session))];
    expect([...atOnce, ...later]).toEqual([200, 200, 200, 200]);
    expect(paid).toMatchObject({ status: 'paid', paid_at: new Date('2027-03-10T06:00:00Z') });
    expect(await invoiceNow(invoice)).toEqual(paid);
    expect([await countRows('payments'), await countRows('refunds')]).toEqual([1, 0]);
  });

  test('a bad signature or a malformed notice changes nothing', async () => {
    const session = await startPaying(client, invoice);
    expect(await sendNotice(success(session), 'another-secret')).toBe(401);
    for (const fields of [
      { currency: 'USD' },
      { amountCents: 65.1 },
      { amountCents: -6510 },
      { reference: ' ' },
      { attemptId: 'none' },
      { outcome: 'maybe' },
    ]) {
      expect(await sendNotice(success(session, fields))).toBe(400);
    }
    expect([await statusOf(invoice), await countRows('payments')]).toEqual(['processing', 0]);
  });

  test('the wrong amount pays nothing, and is owed back', async () => {
    await sendNotice(success(await startPaying(client, invoice), { amountCents: 6509 }));
    expect(await invoiceNow(invoice)).toMatchObject({ status: 'unpaid', paid_at: null });
    expect(await refundsOwed()).toEqual([{ amount_cents: 6509, cause: 'wrong_amount' }]);
  });

  test('an earlier attempt’s failure leaves the live one alone', async () => {
    const first = await startPaying(client, invoice);
    await startPaying(client, invoice);
    await sendNotice(failure(first));
    expect(await detail()).toMatchObject({ status: 'processing', failure_message: null });
  });

  test('success after the booking was cancelled leaves it cancelled, with 65.10 to refund', async () => {
    const booking = await bookRoom(client);
    const session = await startPaying(client, booking.invoice);
    await client.invoke('cancellations', { action: 'cancel-booking', bookingId: booking.id });
    await enterCard(session);

    expect(await sql('select status from bookings')).toEqual([{ status: 'cancelled' }]);
    expect([await statusOf(booking.invoice), await countRows('credit_notes')]).toEqual(['void', 1]);
    expect(await refundsOwed()).toEqual([{ amount_cents: 6510, cause: 'void' }]);
  });

  test('a second charge for a paid invoice is owed back', async () => {
    const session = await startPaying(client, invoice);
    await sendNotice(success(session));
    await sendNotice(success(session, { reference: 'CB-2' }));
    expect(await invoiceNow(invoice)).toMatchObject({ status: 'paid', payment_ref: 'CB-1' });
    expect(await refundsOwed()).toEqual([{ amount_cents: 6510, cause: 'already_paid' }]);
  });

  test('whatever arrives at once, the centre keeps the total of a paid invoice and nothing else', async () => {
    const CHARGES = { first: 6510, second: 6510, short: 100 };
    const happen = (event, fresh, { id }) => {
      if (event === 'void') return voidInvoice(fresh);
      if (event === 'failure') return sql(`select close_payment_attempt($1, 'No')`, [id]);
      return sql('select confirm_card_payment($1, $2, $3)', [id, CHARGES[event], event + id]);
    };
    const anyEvents = fc.array(fc.constantFrom('void', 'failure', ...Object.keys(CHARGES)), {
      minLength: 2,
      maxLength: 8,
    });

    await fc.assert(
      fc.asyncProperty(anyEvents, async (events) => {
        const fresh = await issueInvoice(client);
        const attempt = await client.rpc('begin_payment', { p_invoice_id: fresh.id });
        await Promise.all(events.map((event) => happen(event, fresh, attempt)));

        const books = await one(
          `select count(*) as received, coalesce(sum(p.amount_cents) filter (where r.id is null), 0) as kept
           from payments p left join refunds r on r.payment_id = p.id where p.invoice_id = $1`,
          [fresh.id],
        );
        const charges = new Set(events.filter((event) => event in CHARGES));
        const settled = charges.has('first') || charges.has('second') ? 'paid' : 'unpaid';
        const status = events.includes('void') ? 'void' : settled;
        expect(await statusOf(fresh)).toBe(status);
        expect(books).toEqual({ received: charges.size, kept: status === 'paid' ? 6510 : 0 });
      }),
      { seed: 974, numRuns: 60, endOnFailure: true },
    );
  });
});

describe('an abandoned attempt', () => {
  test('is released when the sheet closes, and its sheet then takes no money', async () => {
    const session = await startPaying(client, invoice);
    await release(session);
    expect(await enterCard(session)).toContain('This payment has expired');
    expect([await statusOf(invoice), processor.books().charges]).toEqual(['unpaid', []]);
  });

  test('is released by paying again, and closing its sheet later spares the new one', async () => {
    const first = await startPaying(client, invoice);
    await enterCard(first, TEST_CARDS.timeout);
    const second = await startPaying(client, invoice);
    await release(first);
    await enterCard(second);
    expect(await statusOf(invoice)).toBe('paid');
  });

  test('is released by the job after 30 minutes, and not before', async () => {
    await enterCard(await startPaying(client, invoice), TEST_CARDS.timeout);
    await setClock('2027-03-10T06:29:59Z');
    await runJobs();
    expect(await statusOf(invoice)).toBe('processing');
    await setClock('2027-03-10T06:30:00Z');
    await Promise.all([runJobs(), runJobs()]);
    expect(await statusOf(invoice)).toBe('unpaid');
  });

  test('is cancelled by the next job once its invoice is void', async () => {
    const session = await startPaying(client, invoice);
    await voidInvoice(invoice);
    await runJobs();
    await enterCard(session);
    expect([await statusOf(invoice), processor.books().charges]).toEqual(['void', []]);
  });

  test('is not charged again when it was in fact paid', async () => {
    await enterCard(await startPaying(client, invoice), TEST_CARDS.lateNotice);
    expect(await statusOf(invoice)).toBe('processing');
    await refused(startPaying(client, invoice), 'invoice_already_paid');
    expect(processor.books().charges).toHaveLength(1);
  });

  test('stays until the processor can confirm that it was not paid', async () => {
    const session = await startPaying(client, invoice);
    await breakProcessor();
    await refused(release(session), 'processor_unavailable');
    await refused(startPaying(client, invoice), 'processor_unavailable');
    expect(await statusOf(invoice)).toBe('processing');
  });

  test.each(['javascript:alert(1)', 'file:///etc/hosts', '/pay/1', 42])(
    'is never left by a sheet at %s, which is refused',
    async (sheetUrl) => {
      await processor.stop();
      processor = await startProcessor({ sheetUrlOf: () => sheetUrl });
      await refused(startPaying(client, invoice), 'processor_bad_sheet');
      expect(await statusOf(invoice)).toBe('unpaid');
    },
  );

  test('is never left by a sheet that could not be opened', async () => {
    await breakProcessor();
    await refused(startPaying(client, invoice), 'processor_unavailable');
    expect(await statusOf(invoice)).toBe('unpaid');
  });
});

describe('refunds', () => {
  const payBack = (staff, { id }) =>
    staff.invoke('cancellations', { action: 'refund', refundId: id });
  const cardRefund = () => owedRefund(client, (owed) => payByCard(client, owed));

  test('two staff refunding at once refund once, and a retry gets the same answer', async () => {
    const refund = await cardRefund();
    const team = [await createStaff(), await createStaff()];
    await Promise.allSettled(team.map((staff) => payBack(staff, refund)));
    const again = await payBack(team[0], refund);

    const { charges, refunds } = processor.books();
    expect(refunds).toEqual([
      { amountCents: 6510, paymentReference: charges[0].reference, reference: again.reference },
    ]);
    expect(await refundsOwed()).toEqual([]);
  });

  test('a transfer taken before the processor was set is still refunded by hand', async () => {
    const staff = await createStaff();
    await processor.stop();
    const refund = await owedRefund(client, (owed) => payInvoice(staff, owed));
    processor = await startProcessor();

    await refused(payBack(staff, refund), 'refund_by_hand');
    await staff.rpcOnce('record_refund', { p_refund_id: refund.id, p_method: 'transfer' });
    expect(await refundsOwed()).toEqual([]);
  });

  test('one that the processor refuses stays owed, and staff read why', async () => {
    const refund = await owedRefund(client, async (owed) =>
      sendNotice(success(await startPaying(client, owed), { reference: 'elsewhere' })),
    );
    await expect(payBack(await createStaff(), refund)).rejects.toMatchObject({
      code: 'processor_refused',
      details: { message: 'Paiement inconnu.' },
    });
    expect(await refundsOwed()).toHaveLength(1);
  });

  test('of ten staff at the same moment, one gets to ask the processor', async () => {
    const call = [await createStaff(), 'claim_refund', { p_refund_id: (await cardRefund()).id }];
    const outcomes = await race(Array(10).fill(call));
    expect(outcomes.filter(({ code }) => code === 'refund_in_progress')).toHaveLength(9);
  });

  test('one that the processor missed stays owed, cannot be marked by hand, and can be retried', async () => {
    const [refund, staff] = [await cardRefund(), await createStaff()];
    await breakProcessor();
    await refused(payBack(staff, refund), 'processor_unavailable');
    await refused(
      staff.rpcOnce('record_refund', { p_refund_id: refund.id, p_method: 'cash' }),
      'processor_only',
    );
    expect(await refundsOwed()).toHaveLength(1);

    await mendProcessor();
    expect(await payBack(staff, refund)).toMatchObject({ method: 'card' });
  });
});
