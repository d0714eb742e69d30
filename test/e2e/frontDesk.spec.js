import { readFileSync } from 'node:fs';

import { setUpCentre } from '../../dev/demo/centre.js';
import { insert, one, setClock, sql } from '../../dev/lib/database.js';
import {
  addPaperContract,
  logMail,
  sampleImportRows,
  sampleSiren,
} from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { samplePdf, samplePicture } from '../../dev/lib/samples.js';
import { button, card, chooseFile, field, openApp, radio, tab, text } from '../support/browser.js';
import { chooseClient } from '../support/clients.js';
import { countRows } from '../support/fixtures.js';
import { pdfPages } from '../support/pdf.js';
import { CENTRE_LIST, csvFile, csvOf } from '../support/spreadsheets.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { fillIn } from './support/forms.js';
import { expect, test } from './support/test.js';

const openCentre = async () => {
  await setUpCentre();
  await setClock('2027-01-09T06:00:00Z');
  return createStaff();
};

const downloaded = async (page, control) => {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFileSync(await download.path());
};

test('a centre’s list is matched, previewed, imported once and its clients invited', async ({
  page,
}) => {
  const list = csvFile(csvOf(CENTRE_LIST).replace('Tarif HT', 'Ce qu’ils paient'));
  await openApp(page, await openCentre(), '/staff/import');
  expect(String(await downloaded(page, card(page, 'Get the template')))).toContain(
    'Full name;E-mail;Phone',
  );

  await chooseFile(page, list, 'Choose a file');
  await button(page, 'See the preview').click();
  await expect(text(page, '4 contracts have no price, and will take today’s.')).toBeVisible();
  await button(page, 'Columns').click();
  await card(page, 'Ce qu’ils paient').click();
  await radio(page, 'Price excl. VAT').click();
  await button(page, 'See the preview').click();
  await expect(text(page, 'Line 9')).toBeVisible();
  await expect(page.getByText('The spreadsheet has rounded this number')).toBeVisible();
  await tab(page, 'New (4)').click();
  await expect(text(page, 'Yearly · €1,234.50 excl. VAT')).toBeVisible();
  expect(await countRows('domiciliation_files')).toBe(0);

  await submitThroughFaults(page, {
    request: 'import_clients',
    submit: button(page, 'Import 3 clients and 4 contracts'),
  });
  await expect(text(page, 'Line 9 was left out.')).toBeVisible();
  expect(
    (
      await sql(`select full_name, email, phone, price_cents, next_renewal
                 from domiciliation_files join profiles p on p.id = user_id order by next_renewal`)
    ).map(Object.values),
  ).toEqual([
    ['Anaïs Rivière', 'anais@example.test', '+262692102030', 3900, '2027-01-15'],
    ['Anaïs Rivière', 'anais@example.test', '+262692102030', 3500, '2027-01-31'],
    ['Jérôme Boyer', null, '+262262212223', 3900, '2027-02-01'],
    ['Loïc Técher', 'loic@example.test', '+262692405060', 123450, '2027-02-03'],
  ]);
  expect(await countRows('private.outbox')).toBe(0);

  await button(page, 'Invite them').click();
  await confirmThroughFaults(page, 'invite_clients', 'Send the invitation');
  expect(await countRows('private.outbox')).toBe(2);

  await button(page, 'Import another file').click();
  await chooseFile(page, list, 'Choose a file');
  await button(page, 'See the preview').click();
  await expect(tab(page, 'Known (4)')).toBeVisible();
  await expect(card(page, /^Import \d/)).toHaveCount(0);
});

test('a client with no login gets a contract by hand, with its copy, and a slip is corrected', async ({
  page,
}) => {
  const staff = await openCentre();
  await insert('profiles', { full_name: 'Jérôme Boyer' });
  await openApp(page, staff, '/staff/domiciliation');
  await button(page, 'Enter one contract').click();
  await chooseClient(page, 'Jérôme Boyer');
  await fillIn(page, {
    'Legal name': 'Bichique Conseil',
    'SIREN or SIRET': '944 444 447',
    'Price excl. VAT': '350',
    'Start date': '2024-10-31',
  });
  await chooseFile(page, { name: 'Contrat.pdf', buffer: await samplePdf() });
  await text(page, 'Contrat.pdf').waitFor();
  await submitThroughFaults(page, {
    request: 'add_paper_contract',
    submit: button(page, 'Save the contract'),
  });
  await expect(text(page, 'Renews on 31 Jan 2027')).toBeVisible();
  await expect(card(page, 'Copy of the paper original')).toBeVisible();

  await button(page, 'Correct the contract').click();
  await field(page, 'Price excl. VAT').fill('35');
  await button(page, 'Save the contract').click();
  await expect(page.getByText('€35.00 excl. VAT')).toBeVisible();
  expect(await sql('select manager_name, price_cents from domiciliation_files')).toEqual([
    { manager_name: 'Jérôme Boyer', price_cents: 3500 },
  ]);
});

test('30 letters each take a search and 2 taps on one screen, and a company gets one e-mail', async ({
  page,
}) => {
  test.slow();
  const staff = await openCentre();
  await staff.rpcOnce('import_clients', { p_rows: sampleImportRows(10, 10) });
  await openApp(page, staff, '/staff/post');
  const search = field(page, 'Who is it for?');
  await search.focus();
  for (let letter = 0; letter < 30; letter += 1) {
    const serial = 10 + (letter % 10);
    await page.keyboard.insertText(sampleSiren(serial));
    await card(page, `Société ${serial} Gérant`).click();
    await button(page, 'Letter').click();
    await expect(search).toHaveValue('');
    await expect(search).toBeFocused();
  }
  await expect(page).toHaveURL('/staff/post');
  await expect(text(page, '30 items today')).toBeVisible();

  await button(page, 'E-mail 10 companies').click();
  await expect(button(page, 'E-mail 10 companies')).toHaveCount(0);
  expect(
    await sql(`select jsonb_array_length(data -> 'items') as items from private.outbox`),
  ).toEqual(Array(10).fill({ items: 3 }));

  await search.fill(sampleSiren(10));
  await button(page, 'Hand over all (3)').click();
  await button(page, 'Hand over').click();
  await expect(text(page, '3 items handed over')).toBeVisible();
  await expect(button(page, 'Hand over all (3)')).toHaveCount(0);
});

test('two taps on Mark collected mark one letter, and the rest is corrected, removed or handed over', async ({
  page,
}) => {
  const staff = await openCentre();
  const file = await addPaperContract(staff, await createPerson());
  for (const [minute, sender] of ['Bank', 'CGSS', 'Registry', 'Tax office'].entries()) {
    await setClock(`2027-01-09T06:0${minute}:00Z`);
    await logMail(staff, file, sender);
  }
  const collected = async () =>
    (await sql('select sender from mail_notices where collected_at is not null order by 1')).map(
      ({ sender }) => sender,
    );
  await openApp(page, staff, `/staff/domiciliation/${file.id}`);

  const { x, y, width, height } = await button(page, 'Mark collected: Tax office').boundingBox();
  for (let tap = 0; tap < 2; tap += 1) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await expect(text(page, 'Collected 9 Jan')).toBeVisible();
  }

  await button(page, 'Correct: CGSS').click();
  await radio(page, 'Parcel').click();
  await chooseFile(page, { name: 'Box.jpg', mimeType: 'image/jpeg', buffer: samplePicture() });
  await text(page, 'Box.jpg').waitFor();
  await confirmThroughFaults(page, 'correct_post', 'Save');
  await expect(button(page, 'See the photo: CGSS')).toBeVisible();
  expect(await collected()).toEqual(['Tax office']);

  await button(page, 'Correct: Bank').click();
  await button(page, 'Remove this entry').click();
  await confirmThroughFaults(page, 'remove_post', 'Remove');
  await button(page, 'Hand over all (2)').click();
  await confirmThroughFaults(page, 'hand_over_post', 'Hand over');
  expect(await collected()).toEqual(['CGSS', 'Registry', 'Tax office']);
  expect(await one(`select kind from mail_notices where sender = 'CGSS'`)).toEqual({
    kind: 'parcel',
  });
});

test('Today leads to a list that is due, until it is saved and marked as sent', async ({
  page,
}) => {
  const staff = await openCentre();
  await addPaperContract(staff, await createPerson(), { activated_on: '2026-11-15' });
  await openApp(page, staff, '/staff');
  await card(page, 'Arrivals and departures').click();

  const list = page.getByRole('group', { name: 'Arrivals and departures' });
  expect(pdfPages(await downloaded(page, button(list, 'PDF')))[0]).toContain('Entrée 15/11/2026');
  expect(String(await downloaded(page, button(list, 'CSV')))).toContain('Bichique Conseil;SARL');
  await button(list, 'Mark as sent').click();
  await confirmThroughFaults(page, 'mark_list_sent', 'It has been sent');
  await expect(text(list, 'Sent 9 Jan 2027')).toBeVisible();
  await button(list, 'Previous quarter').click();
  await expect(text(list, '0 arrivals · 0 departures')).toBeVisible();

  await button(page, 'Back').click();
  await expect(card(page, 'Companies present')).toBeVisible();
  await expect(card(page, 'Arrivals and departures')).toHaveCount(0);
});
