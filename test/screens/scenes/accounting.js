import { sql } from '../../../dev/lib/database.js';
import { answering, button, radio } from '../../support/browser.js';

const staff = (name, path, more) => ({ name: `accounting-${name}`, as: 'staff', path, ...more });
const figures = (name, more) => staff(name, '/staff/figures', more);
const exporting = (name, more) => staff(name, '/staff/export', more);

const scrollTo = (page, title) =>
  page
    .getByRole('heading', { name: title, exact: true })
    .evaluate((heading) => heading.scrollIntoView());

const emptied = (figure) =>
  JSON.parse(JSON.stringify(figure), (_, value) => (typeof value === 'number' ? 0 : value));

export default [
  figures('figures', { states: true }),
  figures('figures-month', {
    act: async (page, t) => {
      await button(page, t('accounting.previousMonth')).click({ clickCount: 3 });
      await scrollTo(page, t('accounting.revenue.title'));
    },
  }),
  figures('figures-markets', { act: (page, t) => scrollTo(page, t('accounting.debts.title')) }),
  figures('figures-rooms', {
    act: async (page, t) => {
      await radio(page, 'Salle Mafate').click();
      await scrollTo(page, t('accounting.occupancy.title'));
    },
  }),
  figures('figures-empty', {
    before: answering('staff_figures', (reply) => ({ ...emptied(reply), markets: [] })),
  }),

  exporting('export', { states: true }),
  exporting('export-empty', { before: answering('month_summary', emptied) }),
  exporting('export-running', {
    isBusy: true,
    before: async (page) => {
      await answering('month_summary', (reply) => ({
        ...reply,
        exported_at: new Date(),
        has_changed: true,
      }))(page);
      let calls = 0;
      await page.route(
        '**/functions/v1/invoices',
        (route) => (calls += 1) < 12 && route.fallback(),
      );
    },
    act: async (page, t) => {
      await button(page, t('accounting.export.action')).click();
      await page.locator('[aria-valuenow="10"]').waitFor();
    },
    after: () => sql('delete from private.exported_months'),
  }),

  staff('e-invoice-gaps', '/staff', {
    before: answering('staff_home', (reply) => ({
      ...reply,
      e_invoice_gaps: ['vat_number', 'recovery_fee_terms'],
    })),
  }),
];
