import fc from 'fast-check';
import { composeIBAN } from 'ibantools';
import { stdnum } from 'stdnum';

import { one } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { issueInvoice } from '../support/fixtures.js';
import { race } from '../support/race.js';

const SETTINGS = {
  name: 'Le Barachois',
  legal_name: 'Barachois Affaires',
  legal_form: 'SAS',
  capital_cents: 5_000_000_000,
  siret: '73282932000074',
  rcs_city: 'Saint-Denis',
  vat_number: 'FR44732829320',
  address: '12 rue de Paris\n97400 Saint-Denis',
  email: 'accueil@example.test',
  phone: '+262262123456',
  iban: 'FR1420041010050500013M02606',
  bic: 'PSSTFRPPXXX',
  vat_rate_bp: 210,
  payment_days: 0,
  vat_basis: 'debits',
  early_payment_terms: 'Escompte de 1 %.',
  late_penalty_terms: 'Trois fois le taux légal.',
  recovery_fee_terms: 'Indemnité de 40 €.',
  payment_terms: 'À réception.',
  mediator: 'Médiation Océan Indien',
  terms_url: 'https://example.test/cgv',
  privacy_url: 'https://example.test/vie-privee',
  max_unpaid_bookings: 5,
  domiciliation_monthly_cents: 3900,
  domiciliation_yearly_cents: 39000,
  approval_number: '974-2026-014',
  account_clients: '411CLI',
  account_room: '7061',
  account_stall: '7062',
  account_domiciliation: '7063',
  account_other: '7088',
  account_vat_pending: '44574',
  account_vat_collected: '44571',
  account_transfer: '512',
  account_card: '5115',
  account_cheque: '5112',
  account_cash: '531',
};

const update = (staff, changes) => staff.rpc('update_centre', { p_changes: changes });
const stored = () => one('select * from centre');

test('staff set every column of the centre, and clear the optional ones', async () => {
  const staff = await createStaff();
  await update(staff, SETTINGS);
  expect(await stored()).toEqual({ id: 1, open_weekdays: [1, 2, 3, 4, 5, 6, 7], ...SETTINGS });

  await update(staff, { siret: `\u202D732829320\u200B00074\u202C`, vat_rate_bp: '\u202D210' });
  await update(staff, { mediator: ' ', domiciliation_yearly_cents: null });
  expect(await stored()).toMatchObject({
    ...SETTINGS,
    mediator: null,
    domiciliation_yearly_cents: null,
  });
});

test('the server refuses what the forms would', async () => {
  const staff = await createStaff();
  await update(staff, SETTINGS);
  for (const [field, value] of [
    ['legal_name', ' '],
    ['address', 'a'.repeat(301)],
    ['siret', '73282932000079'],
    ['siret', '732829320'],
    ['email', 'accueil'],
    ['phone', '0262'],
    ['iban', 'FR1420041010050500013M02607'],
    ['bic', 'PSST'],
    ['terms_url', 'http://example.test/cgv'],
    ['vat_rate_bp', 8.5],
    ['vat_rate_bp', null],
    ['payment_days', 61],
    ['max_unpaid_bookings', 0],
    ['domiciliation_monthly_cents', -1],
    ['vat_basis', 'never'],
    ['late_penalty_terms', ''],
    ['account_room', '=706'],
    ['open_weekdays', [1]],
    ['id', 2],
  ]) {
    await expect(update(staff, { name: 'Changed', [field]: value })).rejects.toMatchObject({
      details: { field },
    });
  }
  await expect(update(staff, { vat_number: 'FR15901234567' })).rejects.toMatchObject({
    code: 'vat_number_mismatch',
  });
  expect(await stored()).toMatchObject(SETTINGS);
});

test('the server’s check digits agree with the app’s libraries', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.stringMatching(/^[0-9]{9}$/),
      fc.stringMatching(/^[A-Z]{4}[0-9]{14}$/),
      async (siren, bban) => {
        expect(
          await one('select private.has_luhn_key($1) as siren, private.has_iban_key($2) as iban', [
            siren,
            composeIBAN({ countryCode: 'GB', bban }),
          ]),
        ).toEqual({ siren: stdnum.FR.siren.validate(siren).isValid, iban: true });
      },
    ),
    { seed: 974, numRuns: 200 },
  );
});

test('new settings reach new invoices only', async () => {
  const [staff, client] = [await createStaff(), await createPerson()];
  await update(staff, { legal_name: 'Before' });
  const first = await issueInvoice(client);
  await update(staff, { legal_name: 'After', vat_rate_bp: 2000 });

  expect(await one('select * from invoices')).toEqual(first);
  expect(await issueInvoice(client)).toMatchObject({
    vat_cents: 1200,
    seller: { legal_name: 'After' },
  });
});

test('two forms saved at once both count', async () => {
  await race([
    [await createStaff(), 'update_centre', { p_changes: { name: 'Le Barachois' } }],
    [await createStaff(), 'update_centre', { p_changes: { payment_days: 15 } }],
  ]);
  expect(await stored()).toMatchObject({ name: 'Le Barachois', payment_days: 15 });
});

test('a form saves only what was changed in it, and is refused where a colleague changed the same', async () => {
  const staff = await createStaff();
  const opened = await stored();
  const save = (changes) =>
    staff.rpc('update_centre', {
      p_changes: { vat_rate_bp: 850, payment_days: 30, ...changes },
      p_was: opened,
    });
  await update(staff, { vat_rate_bp: 210 });

  expect(await save({ payment_days: 15 })).toMatchObject({ vat_rate_bp: 210, payment_days: 15 });
  await expect(save({ vat_rate_bp: 2000 })).rejects.toMatchObject({
    code: 'edit_clash',
    details: { fields: ['vat_rate_bp'] },
  });
  expect(await stored()).toMatchObject({ vat_rate_bp: 210, payment_days: 15 });
});
