import { LOGINS } from '../../../dev/demo/logins.js';
import { one, sql } from '../../../dev/lib/database.js';
import { startProcessor, TEST_CARDS } from '../../../dev/processor/index.js';
import { answering, button, field } from '../../support/browser.js';

const forClient = (path, who) => async () =>
  `${path}?userId=${(await one('select id from profiles where email = $1', [LOGINS[who].email])).id}`;

const firstWhere = (condition) => async () =>
  `/invoices/${(await one(`select id from invoices where ${condition} order by position`)).id}`;

// The demo's earlier months repeat some labels, for clients without a login.
const invoiceFor = (label) =>
  firstWhere(
    `lines -> 0 ->> 'label' ^@ '${label}' and user_id in (select id from profiles where login_id is not null)`,
  );

const overdue = invoiceFor('Petit-déjeuner');

const tapping = (key) => (page, t) => button(page, t(key)).first().click();
const onTab = (key) => (page, t) => page.getByRole('tab', { name: t(key), exact: true }).click();

let processor;
const byCard = {
  before: async () => {
    processor = await startProcessor();
  },
  after: async () => {
    await processor.stop();
    await sql(`
      delete from private.payment_attempts a where not exists (select from payments where attempt_id = a.id);
      update invoices set status = 'unpaid' where status = 'processing'`);
  },
};

const openSheet = async (page) => {
  await page.getByRole('button', { name: /^Pay(er)? / }).click();
  const sheet = page.frameLocator('iframe');
  await sheet.locator('form').waitFor();
  return sheet;
};

const payingWith = (card, outcomeOf) => async (page) => {
  const sheet = await openSheet(page);
  await sheet.locator(`[data-card="${card}"]`).click();
  await sheet.locator('[name=pay]').click();
  await outcomeOf(page, sheet).waitFor();
};

// The demo must stay unpaid for the next picture, so the receipt is made up.
const showReceipt = async (page, t) => {
  const invoices = await sql(
    `select id, number, lines -> 0 ->> 'label' as label, balance_cents as share_cents from invoices
     where balance_cents > 0 order by position limit 3`,
  );
  const cents = invoices.reduce((sum, invoice) => sum + invoice.share_cents, 6510);
  const payment = { invoices, amount_cents: cents, refund_cents: 6510, reference: 'CB-7F3A91C2D4' };
  await answering('my_payment_attempt', () => ({ live: false, payment }))(page);
  await page.getByRole('button', { name: /^Pay(er)? / }).click();
  await button(page, t('invoices.together.leave')).waitFor();
};

const fillInvoice = async (page, t) => {
  await field(page, t('invoices.new.label')).fill('Impressions couleur A4');
  await field(page, t('invoices.new.quantity')).fill('3400');
  await field(page, t('invoices.new.unitPrice')).fill('0,35');
};

const client = (name, path, more) => ({ name: `invoices-${name}`, as: 'client', path, ...more });
const staff = (name, path, more) => client(`staff-${name}`, path, { as: 'staff', ...more });

export default [
  client('list', '/invoices', { states: true }),
  client('all', '/invoices', { act: onTab('invoices.filters.all') }),
  client('empty', '/invoices', { as: 'newcomer' }),
  client('long', '/invoices', { as: 'longName' }),
  client('detail', overdue, { ...byCard, states: true }),
  client('detail-long', invoiceFor('Privatisation'), { as: 'longName' }),
  client('transfer', overdue, {
    act: (page, t) => page.getByText(t('invoices.bank.hint_one')).scrollIntoViewIfNeeded(),
  }),
  client('paid', invoiceFor('Badge')),
  client('void', invoiceFor('Place de parking')),
  client('part-paid', invoiceFor('Kakémonos')),
  client('free', invoiceFor('Atelier découverte')),
  client('together', '/pay', { ...byCard, states: true }),
  client('together-transfer', '/pay', { act: tapping('invoices.together.how') }),
  client('together-empty', '/pay', { as: 'newcomer' }),
  client('together-receipt', '/pay', { ...byCard, act: showReceipt }),
  client('sheet', overdue, { ...byCard, act: openSheet }),
  client('timeout', overdue, {
    ...byCard,
    act: payingWith(TEST_CARDS.timeout, (_page, sheet) => sheet.getByRole('status')),
  }),
  client('declined', overdue, {
    ...byCard,
    act: payingWith(TEST_CARDS.decline, (page) => page.getByRole('alert')),
  }),

  staff('list', '/staff/invoices', { states: true }),
  staff('overdue', '/staff/invoices?filter=overdue'),
  staff('empty', forClient('/staff/invoices', 'newcomer')),
  staff('detail', invoiceFor('Permanence')),
  staff('settle', overdue, { act: tapping('invoices.settle.payment.title') }),
  staff('settle-several', overdue, {
    act: async (page, t) => {
      await button(page, t('invoices.settle.payment.title')).click();
      await page.getByRole('button', { name: /\(\d+\)$/ }).click();
      await page.getByRole('checkbox').first().click();
      await field(page, t('invoices.settle.amount')).fill('250');
    },
  }),
  staff('part-paid', invoiceFor('Kakémonos')),
  staff('reverse', invoiceFor('Kakémonos'), { act: tapping('invoices.reverse.open') }),
  staff('reversed', invoiceFor('Numérisation')),
  staff('refunded', invoiceFor('Reliure')),
  staff('replaced', firstWhere('replaced_by is not null and paid_at is not null')),
  staff('carried', firstWhere('carried_cents > 0')),
  staff('email', overdue, { act: tapping('invoices.email.invoice') }),
  staff('reminders', '/staff/reminders', { states: true }),
  staff('reminders-all', '/staff/reminders', { act: tapping('invoices.reminders.all') }),
  staff('void', overdue, { act: tapping('invoices.void.title') }),
  staff('new', '/staff/invoices/new', { states: true }),
  staff('new-long', forClient('/staff/invoices/new', 'longName'), {
    act: async (page, t) => {
      await fillInvoice(page, t);
      await button(page, t('invoices.new.addDiscount')).click();
      await button(page, t('invoices.new.review')).click();
    },
  }),
  staff('new-review', forClient('/staff/invoices/new', 'client'), {
    act: async (page, t) => {
      await fillInvoice(page, t);
      await button(page, t('invoices.new.review')).click();
    },
  }),
  staff('refunds', '/staff/refunds', { states: true }),
  staff('refunds-made', '/staff/refunds', { act: onTab('invoices.refunds.made.tab') }),
  staff('refunds-together', '/staff/refunds', {
    ...byCard,
    act: tapping('invoices.refunds.together.title'),
  }),
  staff('refunds-by-hand', '/staff/refunds', { act: tapping('invoices.refunds.together.title') }),
  staff('refunds-card', '/staff/refunds', { ...byCard, act: tapping('invoices.refunds.refund') }),
];
