import { sql } from '../../dev/lib/database.js';

/** Each query gives the rows that break its rule. */
export const LEDGER_RULES = {
  'a payment, less its reversal, equals its allocations plus its refunds': `
    select id from payments p where reverses is null
      and amount_cents + coalesce((select amount_cents from payments where reverses = p.id), 0)
        <> (select coalesce(sum(amount_cents), 0) from private.allocations where payment_id = p.id)
          + (select coalesce(sum(amount_cents), 0) from refunds where payment_id = p.id)`,
  'no invoice holds less than nothing of a payment': `
    select invoice_id from private.allocations group by invoice_id, payment_id having sum(amount_cents) < 0`,
  'a balance follows the ledger, from zero to the total, and a void invoice holds nothing': `
    select number from invoices i,
      lateral (select coalesce(sum(amount_cents), 0) as held from private.allocations where invoice_id = i.id) a
    where paid_cents <> held or balance_cents not between 0 and total_ttc_cents
      or case when status = 'void' then held <> 0
        else balance_cents <> total_ttc_cents - held or (status = 'paid') <> (balance_cents = 0) end`,
  'an invoice shows its refunds and those of the invoices that it replaced': `
    select number from invoices i where (refund_owed_cents, refunded_cents) <> (
      select coalesce(sum(amount_cents) filter (where refunded_at is null), 0)::int,
        coalesce(sum(amount_cents) filter (where refunded_at is not null), 0)::int
      from refunds r join invoices o on o.id = r.invoice_id where coalesce(o.replaced_by, o.id) = i.id)`,
  'an owed invoice is processing exactly while it has its one live attempt': `
    select number from invoices i, lateral (select count(*) from private.live_shares where invoice_id = i.id) live
    where count > 1 or status = 'unpaid' and count = 1 or status = 'processing' and count = 0`,
  'the cash in the books is what came in less what went back': `
    select 1 where (select coalesce(sum(cash_cents), 0) from private.money_movements)
      <> (select coalesce(sum(amount_cents), 0) from payments)
        - (select coalesce(sum(amount_cents), 0) from refunds where refunded_at is not null)`,
};

export const brokenLedgerRules = async () => {
  const broken = [];
  for (const [rule, query] of Object.entries(LEDGER_RULES)) {
    if ((await sql(query)).length > 0) broken.push(rule);
  }
  return broken;
};
