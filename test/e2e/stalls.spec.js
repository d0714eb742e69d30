import { setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import {
  answering,
  button,
  card,
  chooseFile,
  field,
  openApp,
  radio,
  recordCalls,
  text,
} from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import {
  accept,
  alertKinds,
  apply,
  createEvent,
  hold,
  postponement,
  storedSpot,
} from '../support/popup.js';
import { submitThroughFaults } from './support/faults.js';
import { fillIn } from './support/forms.js';
import { expect, test } from './support/test.js';

const spot = (page, label, state = '') => card(page, `Spot ${label}, ${state}`);

const openMap = async (page, fields) => {
  await startOnMonday();
  const event = await createEvent(fields);
  await openApp(page, await createPerson(), `/events/${event.id}`);
  return event;
};

const applyFor = async (page, label) => {
  await spot(page, label).click();
  await page.getByRole('timer').waitFor();
  await button(page, 'Apply').click();
};

test('acceptance 6: Y sees X’s hold on B3 without a touch, and B3 free again 15 minutes on', async ({
  page,
  secondPhone,
}) => {
  const event = await openMap(page);
  await openApp(secondPhone, await createPerson(), `/events/${event.id}`);
  await expect(spot(secondPhone, 'B3')).toHaveAccessibleName(
    'Spot B3, Available, 3 × 2 m, €45.00 excl. VAT',
  );

  await spot(page, 'B3').click();
  await expect(page.getByRole('timer')).toContainText(/1[45]:\d\d/);
  await expect(spot(page, 'B3', 'Yours')).toBeVisible();
  await expect(spot(secondPhone, 'B3', 'Held')).toBeDisabled();

  await setClock('2040-03-05T10:15:00+04:00');
  await expect(spot(secondPhone, 'B3', 'Available')).toBeEnabled();
  await expect(text(page, 'Your hold on B3 has ended')).toBeVisible();
});

test('acceptance 10: a document in a pending application cannot be deleted', async ({ page }) => {
  const client = await createPerson();
  const { id } = await addDocument(client, { name: 'Insurance.pdf' });
  await apply(client, undefined, { p_document_ids: [id] });
  await openApp(page, client, '/documents');
  await button(page, 'Delete Insurance.pdf').click();
  await button(page, 'Delete').click();

  await expect(text(page, 'Used in an application')).toBeVisible();
  await expect(page.getByText('Atelier Vacoa, for “Makers’ market”')).toBeVisible();
  expect(await countRows('documents')).toBe(1);
});

test('an application outlives a restart, is sent once through faults, then withdrawn', async ({
  page,
}) => {
  const event = await createEvent();
  await openApp(page, await createPerson());
  await card(page, /^Pop-up/).click();
  await card(page, 'Makers’ market').click();
  await applyFor(page, 'B3');
  await fillIn(page, { 'Brand name': 'Zanana', Description: 'Pineapple jam.' });
  await radio(page, 'Food and drink').click();
  await button(page, 'Add a document').click();
  await chooseFile(page, { name: 'Insurance.pdf', buffer: await samplePdf() });
  await radio(page, 'Other').click();
  await submitThroughFaults(page, { request: 'save_document', submit: button(page, 'Save') });
  await expect(page.getByRole('checkbox', { name: 'Insurance.pdf' })).toBeChecked();

  await page.reload();
  await submitThroughFaults(page, {
    request: 'submit_application',
    submit: button(page, 'Submit application'),
    kept: () => expect(field(page, 'Description')).toHaveValue('Pineapple jam.'),
  });
  await expect(text(page, 'Pending')).toBeVisible();
  expect(await sql('select * from applications')).toMatchObject([
    {
      brand_name: 'Zanana',
      category: 'Food and drink',
      pinned_documents: [{ name: 'Insurance.pdf' }],
    },
  ]);

  await button(page, 'Withdraw').click();
  await submitThroughFaults(page, {
    request: 'withdraw_application',
    submit: button(page, 'Withdraw application'),
  });
  await expect(text(page, 'Withdrawn')).toBeVisible();
  expect((await storedSpot(event.spots.B3)).status).toBe('available');

  await button(page, 'See the map').click();
  await applyFor(page, 'A1');
  await expect(field(page, 'Brand name')).toHaveValue('Zanana');
});

test('a spot lost after 15 minutes refuses the form, which follows to another spot', async ({
  page,
}) => {
  const event = await openMap(page);
  await applyFor(page, 'B3');
  await fillIn(page, { 'Brand name': 'Zanana', 'Product category': 'Jams' });
  await setClock('2040-03-05T10:15:01+04:00');
  const rival = await createPerson();
  await page.route('**/submit_application', (route) =>
    hold(rival, event.spots.B3).then(() => route.continue()),
  );

  await button(page, 'Submit application').click();
  await expect(text(page, 'This spot was just taken')).toBeVisible();
  await expect(field(page, 'Brand name')).toHaveValue('Zanana');
  await button(page, 'Choose another spot').click();
  await applyFor(page, 'A1');
  await button(page, 'Submit application').click();
  await expect(page.getByText('Zanana · Jams')).toBeVisible();
});

test('a hold or release that fails says so, and one whose reply is lost shows as done', async ({
  page,
}) => {
  await openMap(page);
  const failOnce = (name, { committed }) =>
    page.route(
      `**/${name}`,
      async (route) => {
        if (committed) await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
  const fault = page.getByText('The server could not be reached');

  for (const [name, control, before, after] of [
    ['hold_spot', spot(page, 'B3'), 'Available', 'Yours'],
    ['release_spot', button(page, 'Release'), 'Yours', 'Available'],
  ]) {
    await page.context().setOffline(false);
    await failOnce(name, { committed: false });
    await control.click();
    await expect(fault).toBeVisible();
    await expect(spot(page, 'B3', before)).toBeVisible();

    await failOnce(name, { committed: true });
    await control.click();
    await expect
      .poll(() => countRows(`spots where status = 'held'`))
      .toBe(after === 'Yours' ? 1 : 0);
    await expect(page.getByRole('timer')).toHaveCount(after === 'Yours' ? 1 : 0);
    await expect(fault).toHaveCount(0);
    await page.context().setOffline(true);
    await expect(spot(page, 'B3', after)).toBeDisabled();
  }
});

test('400 spots load from one call, zoom and pan, and a change redraws one spot', async ({
  page,
}) => {
  const calls = recordCalls(page);
  const { spots } = await openMap(page, { rows: 20, cols: 20 });
  const map = page.getByRole('group', { name: 'Stall map' });
  const middle = map.getByLabel('Spot K11,');
  await expect(map.getByLabel('Spot T20,')).toContainText('€45');
  const whole = await middle.boundingBox();
  expect(new Set(calls)).toEqual(new Set(['home', 'event_map']));

  const redrawn = await map.evaluateHandle((frame) => {
    const labels = [];
    new MutationObserver((changes) => {
      for (const { target } of changes) {
        labels.push(
          (target.closest ? target : target.parentElement)
            .closest('[aria-label]')
            .ariaLabel.split(',')[0],
        );
      }
    }).observe(frame, { subtree: true, childList: true, attributes: true, characterData: true });
    return labels;
  });
  await hold(await createPerson(), spots.K11);
  await expect(middle).toBeDisabled();
  expect(new Set(await redrawn.jsonValue())).toEqual(new Set(['Spot K11']));

  await button(page, 'Zoom in').click();
  await expect
    .poll(async () => (await middle.boundingBox()).width / whole.width)
    .toBeCloseTo(1.6, 1);
  const { x } = await middle.boundingBox();
  await page.mouse.move(300, 400);
  const touched = await page.evaluate(
    () => document.elementFromPoint(300, 400).closest('[aria-label]').ariaLabel.split(',')[0],
  );
  await page.mouse.down();
  await page.mouse.move(60, 200, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await middle.boundingBox()).x).toBeLessThan(x - 150);
  expect(calls).not.toContain('hold_spot');
  // Only the plan has moved, and the spot under the finger has shown that it was pressed.
  expect(new Set([...(await redrawn.jsonValue()), touched])).toEqual(
    new Set(['Spot K11', 'Stall map', touched]),
  );

  // A press in the instant after a drag is taken for its echo.
  await page.waitForTimeout(300);
  await button(page, 'Zoom out').focus();
  await page.keyboard.press('Shift+Tab');
  await expect(spot(page, 'T20')).toBeInViewport();
  await page.keyboard.press('Enter');
  await expect(spot(page, 'T20', 'Yours')).toBeVisible();
});

test('a map of 60 opens with stalls that a thumb can hit, their prices and the event’s terms', async ({
  page,
}) => {
  const event = await createEvent({ rows: 6, cols: 10, hours: '9:00–18:00', rules: 'No gas.' });
  await sql('update spots set price_cents = 9500 where col = 1');
  await answering('event_map', (map) => ({
    ...map,
    landmarks: [{ row: 0, col: 1, kind: 'first_aid' }],
    spots: map.spots?.map((one) => (one.label === 'A3' ? { ...one, status: 'on_loan' } : one)),
  }))(page);
  await openApp(page, await createPerson(), `/events/${event.id}`);

  await expect(card(page, '9:00–18:00')).toContainText(/Apply by.*No gas\./);
  await expect(page.getByRole('list', { name: 'Legend' })).toContainText('€45€95');
  await expect(spot(page, 'A1')).toContainText('€95');
  await expect.poll(async () => (await spot(page, 'A1').boundingBox()).width).toBeGreaterThan(44);
  await expect(spot(page, 'A3', 'On loan')).toBeDisabled();
  await expect(page.getByRole('img', { name: 'First aid' })).toBeVisible();
});

test('the form stops counting down a hold that staff have ended, and the limit still lets one apply', async ({
  page,
}) => {
  const event = await openMap(page);
  await applyFor(page, 'B3');
  const { held_by: holder } = await storedSpot(event.spots.B3);
  await (await createStaff()).rpc('release_client', { p_event_id: event.id, p_user_id: holder });
  await expect(text(page, 'This spot is not held for you')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(0);

  await hold(await createPerson(), event.spots.B3);
  await expect(text(page, 'This spot was just taken')).toBeVisible();
  await sql(`update private.hold_spans set started_at = started_at - interval '1 hour'`);
  await button(page, 'Choose another spot').click();
  await spot(page, 'A1').click();
  await expect(page.getByText('You have used your 60 minutes')).toBeVisible();
  await button(page, 'Apply for A1').click();
  await expect(button(page, 'Submit application')).toBeEnabled();
});

test('a client waits, is offered a spot, meets the checklist, and leaves after a postponement', async ({
  page,
}) => {
  await startOnMonday();
  const [client, staff, event] = [
    await createPerson(),
    await createStaff(),
    await createEvent({ rows: 1, cols: 1 }),
  ];
  const first = await apply(await createPerson(), event.spots.A1);
  await sql(`update popup_events set required_documents = '{id_card,liability_insurance}'`);
  await addDocument(client, { type: 'id_card', name: 'Passport.pdf' });
  await addDocument(client, {
    type: 'liability_insurance',
    name: 'Old.pdf',
    expiresOn: '2040-04-01',
  });
  await openApp(page, client, `/events/${event.id}`);
  await button(page, 'Join the waiting list').click();
  await expect(text(page, 'You are next in line')).toBeVisible();

  await staff.rpc('reject_application', { p_application_id: first.id, p_reason: 'No' });
  await page.goto('/');
  await card(page, 'Spot A1 is free for you').click();
  await expect(text(page, 'Held for you until 6 Mar at 10:00')).toBeVisible();
  await button(page, 'Apply').click();
  await expect(card(page, 'Add your billing details')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Passport.pdf' })).toBeChecked();
  await fillIn(page, { 'Brand name': 'Zanana', 'Product category': 'Jams' });
  await button(page, 'Submit application').click();
  await expect(page.getByRole('alert').filter({ hasText: /liability insurance/i })).toBeVisible();
  await card(page, '“Old.pdf” expires on 1 Apr 2040').click();
  await chooseFile(page, { name: 'New.pdf', buffer: await samplePdf() });
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'New.pdf' })).toBeChecked();
  await button(page, 'Submit application').click();
  await expect(text(page, 'Pending')).toBeVisible();

  const [sent] = (await client.rpc('my_applications')).items;
  await payInvoice(staff, (await accept(staff, sent)).invoice);
  await page.goto('/');
  await card(page, 'Next stall · A1').click();
  await expect(page.getByLabel('Spot A1, Yours')).toBeVisible();
  await button(page, 'Ask to drop out').click();
  await expect(field(page, 'Subject')).toHaveValue('Dropping out: spot A1, 4 Apr 2040');

  await staff.rpc('reschedule_event', postponement(event, { p_apply_deadline: '2040-03-01' }));
  await page.goto('/');
  await card(page, 'Your market moves to 5 May').click();
  await expect(text(page, 'Cyclone alert')).toBeVisible();
  await expect.poll(() => alertKinds(client)).not.toContain('stall_postponed');
  await button(page, 'Withdraw').click();
  await expect(page.getByRole('dialog')).toContainText(/€48.83 will be refunded.*This is final/);
  await button(page, 'Withdraw application').click();
  await expect(text(page, 'Withdrawn')).toBeVisible();
});
