import { sql } from '../../dev/lib/database.js';
import { createStaff, PASSWORD } from '../../dev/lib/people.js';
import { codeSentBy } from '../support/authCodes.js';
import { button, card, field, openApp, radio, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { fillIn, LEGAL_IDENTITY, NEW_ROOM } from './support/forms.js';
import { expect, test } from './support/test.js';

test('staff set up an empty centre, and a new client signs up and books Tuesday morning', async ({
  page,
  secondPhone: desk,
}) => {
  await startOnMonday();
  await openApp(desk, await createStaff());
  await card(desk, /^Staff/).click();
  for (const [step, values] of Object.entries({
    'Legal identity': LEGAL_IDENTITY,
    'Contact details': { 'E-mail': 'accueil@example.test', Phone: '0262 12 34 56' },
    'Bank details': { IBAN: 'FR76 3000 6000 0112 3456 7890 189' },
    'First room': NEW_ROOM,
  })) {
    await card(desk, step).click();
    await fillIn(desk, values);
    await button(desk, 'Save').click();
    await expect(button(desk, 'Save')).toHaveCount(0);
  }
  await expect(card(desk, 'No bookings today')).toBeVisible();
  await expect(text(desk, 'Open your centre')).toHaveCount(0);

  const email = 'zoe@example.test';
  await openApp(page);
  await button(page, 'Create an account').click();
  await fillIn(page, { 'Full name': 'Zoé Técher', 'E-mail': email, Password: PASSWORD });
  await field(page, 'Code').fill(
    await codeSentBy(email, () => button(page, 'Create my account').click()),
  );
  await button(page, 'Verify').click();
  await card(page, /^Rooms/).click();
  await card(page, 'Salle Cilaos').click();
  await radio(page, 'Tuesday 13 March').click();
  await radio(page, /^Morning/).click();
  await button(page, 'Confirm').click();

  await card(page, 'F-2040-00001').click();
  await button(page, 'Add to calendar').waitFor();
  await card(page, 'F-2040-00001').click();
  await expect(text(page, 'FR76 3000 6000 0112 3456 7890 189')).toBeVisible();
  expect(await sql('select * from invoices')).toMatchObject([
    { total_ttc_cents: 3798, seller: { siret: '73282932000074' }, buyer: { name: 'Zoé Técher' } },
  ]);
});
