import { one } from '../../dev/lib/database.js';
import { createStaff } from '../../dev/lib/people.js';
import { button, field, openApp, text } from '../support/browser.js';
import { submitThroughFaults } from './support/faults.js';
import { fillIn, LEGAL_IDENTITY } from './support/forms.js';
import { expect, test } from './support/test.js';

// Each form, with mistakes that each get a message, then what is right.
const FORMS = [
  [
    'Legal identity',
    { SIRET: '732 829 320', 'VAT number': 'FR15901234567' },
    { ...LEGAL_IDENTITY, 'Share capital': '2 500 000', 'VAT number': 'fr 44 732829320' },
  ],
  [
    'Contact',
    { 'E-mail': 'accueil', Phone: '0262' },
    { 'E-mail': 'Accueil@Example.test', Phone: '0262 12 34 56' },
  ],
  [
    'Legal links',
    { 'Terms of sale': 'http://example.test' },
    { 'Terms of sale': 'example.test/cgv' },
  ],
  [
    'Bank details',
    { IBAN: 'FR76 3000 6000 0112 3456 7890 180', BIC: 'AGRI' },
    { IBAN: 'fr76 3000 6000 0112 3456 7890 189', BIC: 'agrirerx' },
  ],
  [
    'Billing terms',
    { 'VAT rate': '85', 'Time to pay': '61' },
    { 'VAT rate': '2,1', 'Time to pay': '0' },
  ],
  ['Invoice mentions', { 'Recovery fee': ' ' }, { 'Recovery fee': 'Indemnité de 40 €.' }],
  ['Account numbers', { 'Sales: rooms': '70' }, { 'Sales: rooms': '706 110' }],
  [
    'Domiciliation',
    { 'Monthly plan': '0' },
    { 'Monthly plan': '39', 'Approval number': '974-2026-014' },
  ],
];

const openForm = (page, name) => page.getByRole('button', { name }).click();

test('each settings form names its mistakes and stores clean values', async ({ page }) => {
  await openApp(page, await createStaff(), '/staff/settings');
  const save = async () => {
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  for (const [name, wrong, right] of FORMS) {
    await openForm(page, name);
    await fillIn(page, { ...right, ...wrong });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveCount(Object.keys(wrong).length);
    await fillIn(page, right);
    if (name === 'Billing terms') await page.getByRole('radio', { name: 'On debits' }).click();
    await save();
  }
  const stored = await one('select * from centre');
  expect(stored).toMatchObject({
    siret: '73282932000074',
    capital_cents: 250_000_000,
    vat_number: 'FR44732829320',
    rcs_city: null,
    email: 'accueil@example.test',
    phone: '+262262123456',
    terms_url: 'https://example.test/cgv',
    iban: 'FR7630006000011234567890189',
    bic: 'AGRIRERX',
    vat_rate_bp: 210,
    payment_days: 0,
    vat_basis: 'debits',
    recovery_fee_terms: 'Indemnité de 40 €.',
    account_room: '706110',
    domiciliation_monthly_cents: 3900,
    domiciliation_yearly_cents: null,
    approval_number: '974-2026-014',
  });

  // What a form shows must read back as the same value.
  await expect(text(page, '€39.00/month')).toBeVisible();
  for (const [name] of FORMS) {
    await openForm(page, name);
    await save();
  }
  expect(await one('select * from centre')).toEqual(stored);
});

test('faults while saving the settings keep the form', async ({ page }) => {
  await openApp(page, await createStaff(), '/staff/settings');
  await openForm(page, 'Legal identity');
  await fillIn(page, LEGAL_IDENTITY);
  await submitThroughFaults(page, {
    request: 'update_centre',
    submit: button(page, 'Save'),
    kept: () => expect(field(page, 'SIRET')).toHaveValue(LEGAL_IDENTITY.SIRET),
  });
  await expect(text(page, 'SIRET 732 829 320 00074')).toBeVisible();
});
