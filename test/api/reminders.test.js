import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { startOnMonday } from '../support/centre.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { delivered, subjectsFor } from '../support/mail.js';

beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
});

test('an overdue invoice is reminded of once, and not if it is paid first', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const [late, settled] = [await issueInvoice(client), await issueInvoice(client)];
  await delivered();
  await setClock('2040-04-04T19:59:00Z');
  expect(await delivered()).toEqual([]);

  await setClock('2040-04-04T20:00:00Z');
  await runJobs();
  await payInvoice(staff, settled);
  expect(subjectsFor(await delivered(), client.email)).toEqual([
    `Invoice ${late.number} is overdue`,
    `Payment received: invoice ${settled.number}`,
  ]);

  await setClock('2040-04-20T06:00:00Z');
  expect(await delivered()).toEqual([]);
  expect(await countRows('private.outbox')).toBe(0);
});
