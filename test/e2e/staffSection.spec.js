import { createPerson, createStaff } from '../../dev/lib/people.js';
import { openThread } from '../../dev/lib/threads.js';
import { button, card, openApp, tab, text } from '../support/browser.js';
import { issueInvoice } from '../support/fixtures.js';
import { apply } from '../support/popup.js';
import { expect, test } from './support/test.js';

const expectNoFault = async (page) => {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(card(page, /^(Try again|Go back)$/)).toBeHidden();
};

test('every tab and every place under More opens on an empty centre', async ({ page }) => {
  await openApp(page, await createStaff());
  await card(page, /^Staff,/).click();
  await expect(text(page, '4 steps before your first booking.')).toBeVisible();

  for (const name of ['Agenda', 'Inbox', 'Billing', 'More']) {
    await tab(page, name).click();
    await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
    await expectNoFault(page);
  }
  const places = await page.getByRole('button').all();
  expect(places.length).toBeGreaterThan(7);
  for (const place of places) {
    await place.click();
    await expect(button(page, 'Back')).toBeVisible();
    await expectNoFault(page);
    await button(page, 'Back').click();
  }
});

test('the tile and the tabs say what waits, and the app reopens where staff left it', async ({
  page,
}) => {
  const client = await createPerson();
  for (const subject of ['Parking', 'Badge', 'Noise']) await openThread(client, { subject });
  await apply(client);
  await issueInvoice(client, { dueInDays: -3 });

  await openApp(page, await createStaff());
  await button(page, 'Staff, 4 waiting').click();
  await expect(tab(page, 'Today, 1 to review')).toBeVisible();
  await expect(tab(page, 'Billing, 1 to settle')).toBeVisible();
  await tab(page, 'Inbox, 3 to answer').click();
  await expect(card(page, 'Noise')).toBeVisible();

  await page.goto('/');
  await expect(card(page, 'Noise')).toBeVisible();

  await tab(page, 'Today').click();
  await button(page, 'My client space').click();
  await expect(card(page, /^Rooms,/)).toBeVisible();
  await page.goto('/');
  await expect(card(page, /^Rooms,/)).toBeVisible();
});

test('on a wide window the side bar stays beside every staff screen, and lists use the width', async ({
  page,
}) => {
  const client = await createPerson();
  for (const subject of ['Parking', 'Badge']) await openThread(client, { subject });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, await createStaff(), '/staff/clients');

  await tab(page, 'Inbox').click();
  const [first, second] = [
    await card(page, 'Parking').boundingBox(),
    await card(page, 'Badge').boundingBox(),
  ];
  expect(first.y).toBe(second.y);
  await card(page, 'Parking').click();
  await expect(button(page, 'Back')).toBeVisible();
  await tab(page, 'More').click();
  await expect(card(page, 'Centre settings')).toBeVisible();

  await button(page, 'My client space').click();
  expect((await page.getByRole('tablist').boundingBox()).width).toBe(480);
});

test('a client who follows a link to Staff home is told that it is for staff', async ({ page }) => {
  await openApp(page, await createPerson(), '/staff');
  await expect(text(page, 'Only the centre’s staff can do this.')).toBeVisible();
});
