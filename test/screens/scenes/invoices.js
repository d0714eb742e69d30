import { LOGINS } from '../../../dev/demo/logins.js';
import { one, sql } from '../../../dev/lib/database.js';
import { startProcessor, TEST_CARDS } from '../../../dev/processor/index.js';
import { button, field } from '../../support/browser.js';

const invoiceFor = (label) => async () =>
  `/invoices/${(await one(`select id from invoices where lines -> 0 ->> 'label' ^@ $1`, [label])).id}`;

const forClient = (path, who) => async () =>
  `${path}?userId=${(await one('select id from profiles where email = $1', [LOGINS[who].email])).id}`;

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
      delete from private.payment_attempts;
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
    act: (page, t) => page.getByText(t('invoices.bank.hint')).scrollIntoViewIfNeeded(),
  }),
  client('paid', invoiceFor('Badge')),
  client('void', invoiceFor('Place de parking')),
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
  staff('export', '/staff/invoices', { act: tapping('invoices.export.title') }),
  staff('detail', invoiceFor('Permanence')),
  staff('settle', overdue, { act: tapping('invoices.settle.payment.title') }),
  staff('void', overdue, { act: tapping('invoices.void.title') }),
  staff('new', '/staff/invoices/new', { states: true }),
  staff('new-long', forClient('/staff/invoices/new', 'longName'), {
    act: async (page, t) => {
      await fillInvoice(page, t);
      await button(page, t('invoices.new.addLine')).click();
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
  staff('refunds-card', '/staff/refunds', { ...byCard, act: tapping('invoices.refunds.refund') }),
];
