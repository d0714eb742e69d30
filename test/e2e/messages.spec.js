import { sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { samplePdf, samplePicture } from '../../dev/lib/samples.js';
import { openThread, sendMessage, setThreadStatus } from '../../dev/lib/threads.js';
import {
  answering,
  button,
  card,
  chooseFile,
  field,
  openApp,
  radio,
  tab,
  text,
} from '../support/browser.js';
import { chooseClient } from '../support/clients.js';
import { countRows } from '../support/fixtures.js';
import { submitThroughFaults } from './support/faults.js';
import { fillIn } from './support/forms.js';
import { expect, test } from './support/test.js';

test('acceptance 9: a staff reply answers the thread and raises the client’s badge by 1', async ({
  page,
  secondPhone: desk,
}) => {
  const client = await createPerson();
  await openThread(client);
  await openApp(page, client, '/messages');
  await expect(card(page, 'Parking')).toContainText('Open');
  await expect(tab(page, 'Messages')).toHaveAccessibleName('Messages');

  await openApp(desk, await createStaff(), '/staff/inbox');
  await card(desk, 'Parking').click();
  await field(desk, 'Your message').fill('Space 12 is yours.');
  await button(desk, 'Send').click();
  await expect(text(desk, 'Answered')).toBeVisible();

  await page.reload();
  await expect(tab(page, 'Messages')).toHaveAccessibleName('Messages, 1 unread');
  await expect(card(page, 'Parking')).toContainText('Answered');
  await card(page, 'Parking').click();
  await expect(text(page, 'Space 12 is yours.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Messages')).toHaveAccessibleName('Messages');
});

test('a complaint with a photo and PDFs is sent once through faults, and staff open them', async ({
  page,
  secondPhone: desk,
}) => {
  await openApp(page, await createPerson(), '/messages/new');
  await radio(page, 'Complaint').click();
  await fillIn(page, {
    Subject: 'Air-conditioner',
    'Your message': 'It drips on the <b>desk</b>.',
  });
  for (const file of [
    { name: 'Clim cassée.jpg', mimeType: 'image/jpeg', buffer: samplePicture() },
    { name: 'Devis.pdf', buffer: await samplePdf() },
    { name: 'Notice.pdf', buffer: await samplePdf() },
  ]) {
    await chooseFile(page, file);
    await text(page, file.name).waitFor();
  }
  await expect(button(page, 'Files')).toHaveCount(0);
  await submitThroughFaults(page, {
    request: 'open_thread',
    submit: button(page, 'Send'),
    kept: () => expect(text(page, 'Devis.pdf')).toBeVisible(),
  });
  await expect(text(page.getByRole('log'), 'It drips on the <b>desk</b>.')).toBeVisible();
  expect([await countRows('threads'), await countRows('storage.objects')]).toEqual([1, 3]);

  await openApp(desk, await createStaff(), '/staff/inbox');
  await expect(card(desk, 'Air-conditioner')).toContainText('Complaint');
  await card(desk, 'Air-conditioner').click();
  const thumbnail = button(desk, 'Open Clim cassée.jpg').locator('img');
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await button(desk, 'Open Devis.pdf').click();
  await expect(desk.frameLocator('iframe').locator('canvas')).toHaveCount(1);
});

test('an unsent reply survives a restart and faults, and is sent once', async ({ page }) => {
  const client = await createPerson();
  await openApp(page, client, `/messages/${(await openThread(client)).id}`);
  await field(page, 'Your message').fill('Any news?');
  await page.reload();
  await submitThroughFaults(page, {
    request: 'send_message',
    submit: button(page, 'Send'),
    kept: () => expect(field(page, 'Your message')).toHaveValue('Any news?'),
  });

  await expect(field(page, 'Your message')).toHaveValue('');
  await expect(text(page, 'Any news?')).toHaveCount(1);
  expect(await countRows('messages')).toBe(2);
  await page.reload();
  await expect(field(page, 'Your message')).toHaveValue('');
});

test('a reply to a thread closed meanwhile moves to a new one', async ({ page }) => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const thread = await openThread(client);
  await openApp(page, client, `/messages/${thread.id}`);
  await field(page, 'Your message').fill('One more thing');
  await page.route('**/send_message', (route) =>
    setThreadStatus(staff, thread, 'closed').then(() => route.continue()),
  );
  await button(page, 'Send').click();

  await expect(text(page, 'This conversation is closed')).toBeVisible();
  await button(page, 'New conversation').click();
  await expect(field(page, 'Subject')).toHaveValue('Parking');
  await expect(field(page, 'Your message')).toHaveValue('One more thing');
});

test('staff close a thread through faults', async ({ page }) => {
  const { id } = await openThread(await createPerson());
  await openApp(page, await createStaff(), `/messages/${id}`);
  await button(page, 'Manage conversation').click();
  await submitThroughFaults(page, {
    request: 'set_thread_status',
    submit: card(page, 'Close the conversation'),
  });
  await expect(text(page, 'This conversation is closed')).toBeVisible();
  expect(await sql('select status from threads')).toEqual([{ status: 'closed' }]);
});

test('staff cannot close a thread over a message that came while the sheet was open', async ({
  page,
}) => {
  const client = await createPerson();
  const thread = await openThread(client);
  await openApp(page, await createStaff(), `/messages/${thread.id}`);
  await button(page, 'Manage conversation').click();
  await sendMessage(client, thread, 'Wait, there is more');
  await card(page, 'Close the conversation').click();
  await button(page, 'Read the new message').click();
  await expect(text(page, 'Wait, there is more')).toBeVisible();

  await button(page, 'Manage conversation').click();
  await card(page, 'Close the conversation').click();
  await expect(text(page, 'This conversation is closed')).toBeVisible();
});

test('staff write first through faults, and it stays unread until it has reached the client', async ({
  page,
  secondPhone: desk,
}) => {
  const subject =
    'Works in the car park from Monday to Wednesday, and where to leave your van meanwhile';
  const client = await createPerson();
  await openApp(desk, await createStaff(), '/staff/inbox');
  await button(desk, 'Write to a client').click();
  await chooseClient(desk, 'Camille');
  await fillIn(desk, { Subject: subject, 'Your message': 'Use the back gate.' });
  await submitThroughFaults(desk, { request: 'open_thread_with', submit: button(desk, 'Send') });
  await button(desk, 'Show the whole subject').click();
  await expect(text(desk, subject)).toHaveCount(2);

  const readings = /\/read_(thread|ahead)$/;
  await page.route(readings, (route) => route.fetch().then(() => route.abort()));
  await openApp(page, client, '/messages');
  await card(page, subject).click();
  await button(page, 'Try again').waitFor();
  expect(await sql('select unread_for_user from threads')).toEqual([{ unread_for_user: 1 }]);

  await page.unroute(readings);
  await button(page, 'Try again').click();
  await expect.poll(() => countRows('threads where unread_for_user = 0')).toBe(1);
});

test('a thread of a type and a status that the app has never seen is shown plainly', async ({
  page,
}) => {
  const client = await createPerson();
  await openThread(client);
  const unknown = { type: 'quote_request', status: 'on_hold' };
  await answering('my_threads', (list) => ({ ...list, items: [{ ...list.items[0], ...unknown }] }))(
    page,
  );
  await answering('read_thread', (read) => ({ ...read, thread: { ...read.thread, ...unknown } }))(
    page,
  );
  await openApp(page, client, '/messages');
  await card(page, 'Parking, Quote request, On hold').click();
  await expect(text(page, 'Quote request')).toBeVisible();
});
