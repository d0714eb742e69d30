import { setUpCentre } from '../../dev/demo/centre.js';
import { insert, setClock, sql } from '../../dev/lib/database.js';
import { createFile } from '../../dev/lib/domiciliation.js';
import { payInvoice, recordPayment } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { startOnMonday } from '../support/centre.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { issueInvoices } from '../support/invoices.js';
import { delivered, subjectsFor } from '../support/mail.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let client;
let staff;

beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
  [client, staff] = [await createPerson(), await createStaff()];
});

const forgetMail = () => sql('delete from private.outbox');

/** The days after `dueDate` on which two jobs at once queue a reminder, once for each e-mail. */
const reminderDays = async (dueDate) => {
  const days = [];
  for (let day = 0; day <= 20; day += 1) {
    await setClock(Date.parse(dueDate) + day * DAY_MS);
    const runs = await Promise.all(
      [1, 2].map(() => sql('select remind_overdue_invoices() as sent')),
    );
    days.push(...runs.flatMap(([{ sent }]) => Array(sent).fill(day)));
  }
  return days;
};

test('a reminder goes at midnight after the due date, without what was paid before it left', async () => {
  const [late, settled] = await issueInvoices(client, 2);
  await forgetMail();
  await setClock('2040-04-04T19:59:00Z');
  expect(await delivered()).toEqual([]);

  await setClock('2040-04-04T20:00:00Z');
  await runJobs();
  await payInvoice(staff, settled);
  expect(subjectsFor(await delivered(), client.email)).toEqual([
    `Invoice ${late.number} is overdue`,
    `Payment received: invoice ${settled.number}`,
  ]);

  await payInvoice(staff, late);
  await delivered();
  await setClock('2040-04-20T06:00:00Z');
  expect(await delivered()).toEqual([]);
  expect(await countRows('private.outbox')).toBe(0);
});

test('one e-mail lists all that is late, with what is left to pay and the IBAN', async () => {
  const [first, second] = await issueInvoices(client, 2);
  const notYetDue = await issueInvoice(client, { dueInDays: 60 });
  await recordPayment(staff, first, 1000);
  await forgetMail();
  await setClock('2040-04-05T06:00:00Z');

  const [mail, ...others] = await delivered();
  expect([mail.subject, others]).toEqual(['2 invoices are overdue', []]);
  for (const words of [
    first.number,
    second.number,
    '€120.20',
    'Left to pay: €55.10',
    'IBAN FR76',
  ]) {
    expect(mail.text).toContain(words);
  }
  expect(mail.text).not.toContain(notYetDue.number);
});

test('reminders go 1 and 8 days after the due date, once each', async () => {
  const [{ due_date: dueDate }] = await issueInvoices(client, 3);
  expect(await reminderDays(dueDate)).toEqual([1, 8]);
});

test('a job that missed both days sends one', async () => {
  await issueInvoice(client, { dueInDays: 0 });
  expect(await reminderDays('2040-03-20')).toEqual([0]);
});

test('a third goes 3 days before a suspension, and names its day', async () => {
  await createFile('active', { client, staff });
  expect(await reminderDays('2040-03-12')).toEqual([1, 8, 13]);

  await sql(`delete from private.outbox where kind <> 'invoice_overdue'`);
  await setClock('2040-03-25T06:00:00Z');
  expect((await delivered())[0].text).toContain('suspended on 28 March 2040');
});

test('staff remind one client or all, and see when each was last reminded', async () => {
  const other = await createPerson();
  const noEmail = await insert('profiles', { full_name: 'Caller' });
  for (const [dueInDays, person] of [client, other, noEmail, client].entries()) {
    await issueInvoice(person, { dueInDays });
  }
  await forgetMail();
  await setClock('2040-03-10T06:00:00Z');
  const remind = async (args) => (await staff.rpcOnce('remind_clients', args)).count;

  expect(await remind({ p_user_id: client.id })).toBe(1);
  const { items, owed } = await staff.rpc('late_clients');
  expect(items).toMatchObject([
    { id: client.id, count: 2, cents: 13020, due_date: '2040-03-05' },
    { id: other.id, reminded_at: null },
    { id: noEmail.id, email: null },
  ]);
  expect(new Date(items[0].reminded_at)).toEqual(new Date('2040-03-10T06:00:00Z'));
  expect(owed).toEqual({ clients: 3, count: 4, cents: 26040 });

  expect([await remind(), await remind()]).toEqual([1, 0]);
  expect((await delivered()).map(({ to }) => to)).toEqual([client.email, other.email]);
});
