import { isDeepStrictEqual } from 'node:util';

import { one, sql } from '../../../../dev/lib/database.js';
import { balances, exportedMonth, total } from '../../../support/books.js';

export const writes = {
  'change when VAT falls due': (world) =>
    world.call(world.pick(world.staff), 'update_centre', {
      p_changes: { vat_basis: world.pick(['receipts', 'receipts', 'debits']) },
    }),
  'mark this month as exported': async (world) =>
    world.call(
      world.pick(world.staff),
      'mark_month_exported',
      await one('select private.today() as p_month, 0 as p_line_count'),
    ),
};

const exportAll = async ({ staff }) => {
  const months = await sql(`
    select distinct to_char(day, 'YYYY-MM') as month
    from (select issued_on from invoices union select issued_on from credit_notes
      union select day from private.money_movements) days (day)`);
  return Promise.all(
    months.map(async ({ month }) => ({ month, ...(await exportedMonth(staff[0], month)) })),
  );
};

const months = (world) => (world.exportedMonths ??= exportAll(world));
const all = async (world, table) => (await months(world)).flatMap((month) => month[table]);

const differences = (found, expected) =>
  isDeepStrictEqual(found, expected) ? [] : [{ found, expected }];

const byAccount = async (query) =>
  Object.fromEntries(
    (await sql(query))
      .map(({ account, cents }) => [account, Number(cents)])
      .filter(([, cents]) => cents),
  );

export const invariants = {
  'every accounting entry balances': async (world) =>
    Object.entries(balances(await all(world, 'entries'), 'EcritureNum')),

  'a client’s account is what they owe less what they are owed': async (world) =>
    differences(
      balances(await all(world, 'entries'), 'CompAuxNum'),
      await byAccount(`
        select client_account as account, sum(cents) as cents
        from (select id, balance_cents from invoices
          union all select invoice_id, -amount_cents from refunds where refunded_at is null) debts (id, cents)
        join private.booked_invoices using (id) group by 1`),
    ),

  'the VAT that waits is that of what is left to pay': async (world) => {
    const { cents } = await one(`
      select coalesce(sum(round(vat_cents::numeric * paid_cents / total_ttc_cents) - vat_cents), 0)::int as cents
      from invoices where balance_cents > 0 and seller ->> 'vat_basis' = 'receipts'`);
    return differences(balances(await all(world, 'entries'))[445740] ?? 0, cents);
  },

  'the three tables of a month agree on its cash and its VAT': async (world) =>
    (await months(world)).flatMap(({ journal, entries, vat }) => {
      const moved = (pattern, from, to) => {
        const lines = entries.filter(({ CompteNum }) => pattern.test(CompteNum));
        return total(lines, from) - total(lines, to);
      };
      const cash = total(journal, 'Encaissé');
      const due = vat.filter(({ Rubrique }) => Rubrique.includes('exigible'));
      return differences(
        [
          moved(/^5/, 'Debit', 'Credit'),
          total(vat.slice(-1), 'Total TTC'),
          moved(/^445710/, 'Credit', 'Debit'),
        ],
        [cash, cash, total(due, 'TVA')],
      );
    }),

  'the figures agree with the export': async (world) => {
    const figures = await world.staff[0].rpc('staff_figures');
    const centre = await one('select * from centre');
    const exported = await months(world);
    const owed = figures.owed.reduce((sum, { cents }) => sum + cents, -figures.refunds_owed_cents);
    return [
      ...differences(owed, balances(await all(world, 'entries'))[411000] ?? 0),
      ...figures.revenue.flatMap(({ month, ht_cents: revenue }) => {
        const books = balances(
          exported.find((books) => month.startsWith(books.month))?.entries ?? [],
        );
        return Object.entries(revenue)
          .filter(([activity, cents]) => cents + (books[centre[`account_${activity}`]] ?? 0) !== 0)
          .map((fault) => [month, ...fault]);
      }),
    ];
  },
};
