import { setUpCentre } from '../../dev/demo/centre.js';
import { one, setClock, sql } from '../../dev/lib/database.js';
import { enterCard, payInvoice, recordPayment, startPaying } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import { brokenLedgerRules } from '../support/ledger.js';
import { CENTRE, delivered, subjectsFor } from '../support/mail.js';
import {
  accept,
  alertKinds,
  applicationFor,
  apply,
  createEvent,
  createExhibitor,
  eventEdit,
  joinList,
  postponement,
  withdraw,
} from '../support/popup.js';
import { race } from '../support/race.js';

// A full market of three: one has paid, one has not, one is pending, and a fourth client waits.
let event, staff, paid, unpaid, pending, waiting;

const pageOf = (person) =>
  person.rpc('my_application', { p_application_id: person.application.id });
const markRead = (person, { id, news_count: count }) =>
  person.rpc('mark_application_read', { p_application_id: id, p_count: count });

beforeEach(async () => {
  await startOnMonday();
  await setUpCentre();
  event = await createEvent({ rows: 1, cols: 3 });
  [staff, pending, waiting] = await Promise.all([createStaff(), createPerson(), createPerson()]);
  paid = await createExhibitor(staff, event.spots.A1);
  unpaid = await createExhibitor(staff, event.spots.A2);
  pending.application = await apply(pending, event.spots.A3);
  await payInvoice(staff, paid.application.invoice);
  await joinList(waiting, event);
  await markRead(paid, await pageOf(paid));
  await sql('delete from private.outbox');
});

const postpone = (args) => staff.rpc('reschedule_event', postponement(event, args));
const cancellation = () => ({ p_event_id: event.id, p_reason: 'Cyclone alert' });
const everyone = () => [paid, unpaid, pending, waiting].map(({ email }) => email).sort();
const books = () =>
  one(`select (select sum(amount_cents) from payments) as received,
    (select sum(paid_cents) from invoices where status <> 'void') as settling,
    (select coalesce(sum(amount_cents), 0) from refunds) as refunds`);

test('postponing replaces each invoice with its payment, and tells everyone once', async () => {
  await sql('update centre set vat_rate_bp = 2000');
  await postpone();
  await postpone();

  const [settled, owed] = [(await pageOf(paid)).invoice, (await pageOf(unpaid)).invoice];
  expect(settled).toMatchObject({
    label: 'Emplacement A1, Makers’ market, du 05/05/2040 au 06/05/2040',
    status: 'paid',
    total_ttc_cents: 4883,
    carried_cents: 4883,
  });
  expect(owed).toMatchObject({ status: 'unpaid', balance_cents: 4883 });
  expect([await countRows('invoices'), await countRows('credit_notes')]).toEqual([4, 2]);
  expect(await books()).toEqual({ received: 4883, settling: 4883, refunds: 0 });
  expect(await alertKinds(paid)).toEqual(['stall_postponed']);

  const mails = await delivered();
  expect(mails.map(({ to }) => to).sort()).toEqual(everyone());
  for (const { text } of mails) expect(text).toMatch(/5 May 2040.*4 April 2040.*Cyclone alert/s);
  const { text, attachments } = mails.find(({ to }) => to === paid.email);
  expect(text).toMatch(/full credit before Monday,? 12 March 2040 at 10:00/);
  expect(attachments).toMatchObject([{ filename: `${settled.number}.pdf` }]);
});

test('an exhibitor may withdraw with a full credit for 7 days, or until the market starts', async () => {
  await expect(withdraw(paid, paid.application)).rejects.toMatchObject({
    code: 'application_changed',
  });
  await postpone();
  await sql('delete from private.outbox');
  await setClock('2040-03-12T09:59:59+04:00');
  await withdraw(paid, paid.application);
  expect(await withdraw(paid, paid.application)).toMatchObject({
    standing: 'withdrawn',
    invoice: { status: 'void', refund_owed_cents: 4883 },
  });
  const mails = await delivered();
  expect([paid.email, CENTRE, waiting.email].map((to) => subjectsFor(mails, to))).toEqual([
    ['You have withdrawn: Makers’ market'],
    ['Désistement : Atelier Vacoa, Makers’ market'],
    ['A spot is free for you: Makers’ market'],
  ]);

  await setClock('2040-03-12T10:00:00+04:00');
  await expect(withdraw(unpaid, unpaid.application)).rejects.toMatchObject({
    code: 'application_changed',
  });
  await postpone({ p_start_date: '2040-03-14' });
  expect((await pageOf(unpaid)).can_withdraw).toBe(true);
  await setClock('2040-03-14T00:00:00+04:00');
  expect((await pageOf(unpaid)).can_withdraw).toBe(false);
});

test('someone accepted just after the postponement may still leave with a full credit', async () => {
  await postpone();
  await accept(staff, pending.application);
  expect(await withdraw(pending, pending.application)).toMatchObject({
    standing: 'withdrawn',
    invoice: { status: 'void' },
  });
});

test('a cheque that bounces after two postponements is owed again, and the e-mail says why', async () => {
  await recordPayment(staff, unpaid.application.invoice, 1000);
  const { payment } = await recordPayment(staff, unpaid.application.invoice, 2000);
  await postpone();
  await postpone({ p_end_date: '2040-05-07' });
  await sql('delete from private.outbox');
  await staff.rpc('reverse_payment', { p_payment_id: payment.id, p_reason: 'Chèque impayé' });

  const [{ text }] = await delivered();
  expect(text).toMatch(/carried over has since been cancelled.*Left to pay: €38\.83/s);
  await staff.rpc('cancel_event', cancellation());
  expect((await pageOf(unpaid)).invoice).toMatchObject({ status: 'void', refund_owed_cents: 1000 });
  expect(await brokenLedgerRules()).toEqual([]);
});

test('no other route changes the dates, and none leads into the past', async () => {
  await expect(
    staff.rpc('save_event', eventEdit(event, { p_end_date: '2040-04-09' })),
  ).rejects.toMatchObject({
    code: 'event_dates_fixed',
  });
  await expect(postpone({ p_start_date: '2040-03-04' })).rejects.toMatchObject({
    code: 'event_in_past',
  });
  await expect(postpone({ p_reason: ' ' })).rejects.toMatchObject({ code: 'text_required' });
  await setClock('2040-04-13T00:00:00+04:00');
  await expect(postpone()).rejects.toMatchObject({ code: 'event_over' });
  await expect(staff.rpc('cancel_event', cancellation())).rejects.toMatchObject({
    code: 'event_over',
  });
  expect(await countRows('credit_notes')).toBe(0);
});

test('cancelling ends everything, queues the refunds and tells everyone once', async () => {
  await staff.rpc('cancel_event', cancellation());
  expect((await staff.rpc('cancel_event', cancellation())).phase).toBe('cancelled');

  for (const person of [paid, unpaid, pending]) {
    expect(await pageOf(person)).toMatchObject({
      standing: 'cancelled',
      notes: [{ kind: 'cancelled', body: 'Cyclone alert' }],
    });
  }
  expect(await books()).toEqual({ received: 4883, settling: null, refunds: 4883 });
  expect(await staff.rpc('staff_event', { p_event_id: event.id })).toMatchObject({
    event: { free_spots: 3 },
    waiting: 0,
    refunds_owed: { invoice_ids: [paid.application.invoice.id], total_cents: 4883 },
  });
  expect(await alertKinds(paid)).toEqual(['stall_called_off']);
  expect((await paid.rpc('home')).next_stall).toBeNull();
  expect((await delivered()).map(({ to }) => to).sort()).toEqual(everyone());

  await expect(postpone()).rejects.toMatchObject({ code: 'event_cancelled' });
  await expect(
    staff.rpc('set_event_status', { p_event_id: event.id, p_status: 'open' }),
  ).rejects.toMatchObject({
    code: 'event_cancelled',
  });
});

test.each([
  [
    'reschedule_event',
    () => postponement(event),
    'event_postponed',
    { settling: 9766, refunds: 0 },
  ],
  ['cancel_event', cancellation, 'event_cancelled', { settling: null, refunds: 9766 }],
])('%s twice at once, while an exhibitor pays, loses no cent', async (name, args, mail, money) => {
  const outcomes = await race([
    [staff, name, args()],
    [
      staff,
      'record_payment',
      {
        p_invoice_ids: [unpaid.application.invoice.id],
        p_amount_cents: 4883,
        p_method: 'transfer',
        p_request_id: unpaid.id,
      },
    ],
    [staff, name, args()],
  ]);
  expect(outcomes.filter(({ code }) => code)).toEqual([]);
  expect(await books()).toEqual({ received: 9766, ...money });
  expect(await countRows('credit_notes')).toBe(2);
  expect(await countRows('private.outbox where kind = $1', [mail])).toBe(4);
});

test('a card entered after the postponement pays the new invoice', () =>
  withProcessor(async () => {
    const sheet = await startPaying(unpaid, unpaid.application.invoice);
    await postpone();
    await enterCard(sheet);
    expect((await pageOf(unpaid)).invoice).toMatchObject({
      status: 'paid',
      number: 'F-2040-00004',
    });
    expect(await books()).toEqual({ received: 9766, settling: 9766, refunds: 0 });
  }));

test('whoever applies or is accepted during a postponement ends with the new dates', async () => {
  const other = await createEvent();
  const [early, late] = [await apply(pending, other.spots.A1), await createPerson()];
  const outcomes = await race([
    [late, 'submit_application', applicationFor(other.spots.A2)],
    [staff, 'accept_application', { p_application_id: early.id }],
    [staff, 'reschedule_event', postponement(other)],
    [late, 'join_waiting_list', { p_event_id: event.id }],
  ]);
  expect(outcomes.filter(({ code }) => code)).toEqual([]);
  expect((await accept(staff, early)).invoice.label).toContain('du 05/05/2040 au 06/05/2040');
});

test('a note reaches each exhibitor once, alerts until it is read, and stays', async () => {
  const note = { p_event_id: event.id, p_body: 'Gate code <b>1234</b>', p_request_id: event.id };
  await staff.rpc('write_to_exhibitors', note);
  expect(await staff.rpc('write_to_exhibitors', note)).toEqual({ told: 3 });
  const mails = await delivered();
  expect(mails).toHaveLength(3);
  expect(mails[0].html).toContain('&lt;b&gt;1234');

  const seen = await pageOf(paid);
  await staff.rpcOnce('write_to_exhibitors', { p_event_id: event.id, p_body: 'Bring a hat' });
  await markRead(paid, seen);
  expect(await alertKinds(paid)).toEqual(['stall_note']);
  await markRead(paid, await pageOf(paid));
  expect(await alertKinds(paid)).toEqual([]);
  expect((await pageOf(paid)).notes.map(({ body }) => body)).toEqual(['Bring a hat', note.p_body]);
  expect(JSON.stringify(await waiting.rpc('event_map', { p_event_id: event.id }))).not.toContain(
    'Gate',
  );
});
