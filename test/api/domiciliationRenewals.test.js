import fc from 'fast-check';
import moment from 'moment';

import { setUpCentre } from '../../dev/demo/centre.js';
import { one, setClock, sql } from '../../dev/lib/database.js';
import { activateFile, createFile } from '../../dev/lib/domiciliation.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { voidInvoice } from '../support/invoices.js';

const on = (day) => setClock(`${day}T00:00:00+04:00`);

const runJobsOn = async (day) => {
  await on(day);
  await Promise.all([runJobs(), runJobs()]);
};

const invoices = () => sql('select * from invoices order by position');
const periods = async () => (await invoices()).map((invoice) => invoice.service_date);
const stored = () => one('select status, next_renewal, ends_on from domiciliation_files');

let client;
let staff;
beforeEach(async () => {
  await setUpCentre();
  await on('2041-01-31');
  [client, staff] = [await createPerson(), await createStaff()];
});

test('activating twice invoices once, to the file’s company', async () => {
  const file = await createFile('signed', { client, staff }, { plan: 'yearly' });
  await Promise.all([activateFile(staff, file), activateFile(await createStaff(), file)]);

  expect(await invoices()).toMatchObject([
    {
      total_ttc_cents: 42315,
      due_date: '2041-02-07',
      buyer: { company_name: 'Vanille Bourbon', siren: '732829320' },
    },
  ]);
  expect(await stored()).toMatchObject({ status: 'active', next_renewal: '2042-01-31' });
  expect((await client.rpc('my_profile')).roles).toEqual(['domiciled']);
});

test.each([
  ['runs twice at once', ['2041-02-27', '2041-02-28', '2041-03-30', '2041-03-31', '2041-04-30']],
  ['misses weeks', ['2041-05-20']],
])('a plan from 31 January renews at each month’s end when the job %s', async (_case, days) => {
  await createFile('active', { client, staff });
  for (const day of days) await runJobsOn(day);

  expect(await periods()).toEqual(['2041-01-31', '2041-02-28', '2041-03-31', '2041-04-30']);
  expect((await stored()).next_renewal).toBe('2041-05-31');
});

test('a renewal is the activation day plus whole periods, as a date library counts them', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(47),
      fc.nat(3),
      fc.nat(1500),
      fc.constantFrom(['monthly', 1], ['yearly', 12]),
      async (month, daysToMonthEnd, daysSince, [plan, months]) => {
        const start = moment
          .utc('2040-01-01')
          .add(month, 'months')
          .endOf('month')
          .subtract(daysToMonthEnd, 'days');
        const day = start.clone().add(daysSince, 'days');
        const renewal = Array.from({ length: 52 }, (_, count) =>
          start.clone().add(count * months, 'months'),
        ).find((date) => date.isAfter(day));
        const [from, after, expected] = [start, day, renewal].map((date) =>
          date.format('YYYY-MM-DD'),
        );

        expect(
          await one('select private.renewal_after($1, $2, $3) as day', [from, plan, after]),
        ).toEqual({
          day: expected,
        });
      },
    ),
    { seed: 974, numRuns: 300 },
  ));

test('15 days past due is active and 16 suspended, until every late invoice is settled', async () => {
  await createFile('active', { client, staff });
  await runJobsOn('2041-02-22');
  expect((await stored()).status).toBe('active');
  await runJobsOn('2041-02-23');
  expect((await stored()).status).toBe('suspended');

  await runJobsOn('2041-02-28');
  await runJobsOn('2041-03-31');
  const [first, second] = await invoices();
  await payInvoice(staff, first);
  expect((await stored()).status).toBe('suspended');
  await voidInvoice(second);
  expect((await stored()).status).toBe('active');
});

test('notice ends the contract with a period, three months in at the earliest', async () => {
  const target = { p_file_id: (await createFile('active', { client, staff })).id };
  expect((await client.rpc('give_domiciliation_notice', target)).ends_on).toBe('2041-04-29');
  await client.rpc('withdraw_domiciliation_notice', target);
  await on('2041-04-30');
  expect((await client.rpc('give_domiciliation_notice', target)).ends_on).toBe('2041-05-30');

  await payInvoice(staff, (await invoices())[0]);
  await runJobsOn('2041-05-30');
  expect((await stored()).status).toBe('active');
  await runJobsOn('2041-08-01');
  expect(await stored()).toEqual({ status: 'ended', ends_on: '2041-05-30', next_renewal: null });
  expect(await periods()).toHaveLength(4);
  expect((await client.rpc('my_profile')).roles).toEqual(['visitor']);
});
