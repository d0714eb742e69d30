import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { startOnMonday } from '../support/centre.js';
import { pdfPages } from '../support/pdf.js';
import { apply, createEvent, createExhibitor, fillMarket } from '../support/popup.js';

let staff;
beforeEach(async () => {
  await startOnMonday();
  await setUpCentre();
  staff = await createStaff();
});

const rosterOf = async ({ id }) => (await staff.rpc('event_roster', { p_event_id: id })).items;
const exported = ({ id }, format) =>
  staff.invoke('markets', { action: `roster-${format}`, eventId: id });

test('the roster runs by spot, says who has paid, and starts each day with nobody arrived', async () => {
  const event = await createEvent();
  const { application } = await createExhibitor(staff, event.spots.C1, { p_brand_name: '=1+1' });
  await payInvoice(staff, (await createExhibitor(staff, event.spots.A2)).application.invoice);
  const pending = await apply(await createPerson(), event.spots.B1);
  const arrive = ({ id }, arrived) =>
    staff.rpc('set_arrived', { p_application_id: id, p_arrived: arrived });
  const hasArrived = async () => (await rosterOf(event)).at(-1).has_arrived;

  await setClock('2040-04-04T08:00:00+04:00');
  expect((await staff.rpc('staff_home')).markets).toMatchObject([{ id: event.id }]);
  await arrive(application, true);
  await expect(arrive(pending, true)).rejects.toMatchObject({ code: 'application_changed' });
  expect(await rosterOf(event)).toMatchObject([
    { label: 'A2', balance_cents: 0, has_arrived: false },
    { label: 'B1', status: 'pending', balance_cents: null },
    { label: 'C1', balance_cents: 4883, has_arrived: true },
  ]);
  expect((await exported(event, 'csv')).csv.split('\r\n').at(-1)).toMatch(
    /^C1;"'=1\+1";Crafts;Camille Hoarau;;.+;Acceptée;F-2040-00001;48,83;48,83;Oui$/,
  );

  await setClock('2040-04-05T08:00:00+04:00');
  expect(await hasArrived()).toBe(false);
  await arrive(application, true);
  await setClock('2040-04-09T08:00:00+04:00');
  expect(await hasArrived()).toBe(true);
  await arrive(application, false);
  expect(await hasArrived()).toBe(false);
});

test('a market of 400 has one unpaged roster, and a PDF with every spot and brand', async () => {
  const event = await createEvent({ rows: 10, cols: 40 });
  await fillMarket(event);
  const labels = Object.keys(event.spots).sort();
  expect((await rosterOf(event)).map(({ label }) => label).sort()).toEqual(labels);

  const pages = await pdfPages(Buffer.from((await exported(event, 'pdf')).pdf, 'base64'));
  const [plan, roster] = pages.join(' ').split('Exposants :');
  expect(plan.match(/\b[A-J]\d\d?\b/g).sort()).toEqual(labels);
  expect(roster.match(/(?<=Marque )[A-J]\d+/g).sort()).toEqual(labels);
});
