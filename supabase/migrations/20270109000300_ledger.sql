-- Moves 1.0.0's payments, refunds and card attempts onto the ledger.
create type private.allocation_kind as enum ('payment', 'carry', 'release', 'reversal');

create table private.allocations (
  position bigint generated always as identity primary key,
  payment_id uuid not null references public.payments,
  invoice_id uuid not null references public.invoices,
  kind private.allocation_kind not null,
  amount_cents int not null,
  cash_cents int not null default 0,
  day date not null default private.today()
);

-- A payment settled its whole invoice or nothing. One that is refunded because its invoice is void
-- had settled it only if the invoice still names it.
insert into private.allocations (payment_id, invoice_id, kind, amount_cents, cash_cents, day)
select p.id, p.invoice_id, 'payment',
  case when r.id is null or r.cause = 'void' and p.amount_cents = i.total_ttc_cents
    and (p.paid_at, p.reference) is not distinct from (i.paid_at, i.payment_ref) then p.amount_cents else 0 end,
  p.amount_cents, private.reunion_date(p.paid_at)
from public.payments p
join public.invoices i on i.id = p.invoice_id
left join public.refunds r on r.payment_id = p.id
order by p.created_at;

insert into private.allocations (payment_id, invoice_id, kind, amount_cents, day)
select a.payment_id, a.invoice_id, 'release', -a.amount_cents, private.reunion_date(r.created_at)
from private.allocations a join public.refunds r on r.payment_id = a.payment_id
where a.amount_cents > 0 order by r.position;

-- The search text is built again afterwards, by the rule that every list shares.
alter table public.invoices
  drop search_text,
  add paid_cents int not null default 0,
  add refund_owed_cents int not null default 0,
  add refunded_cents int not null default 0,
  add related_numbers text not null default '';

update public.invoices i set
  paid_cents = money.kept, refund_owed_cents = money.owed, refunded_cents = money.refunded,
  related_numbers = coalesce(money.all_references, '')
from (
  select p.invoice_id, string_agg(distinct p.reference, ' ') as all_references,
    coalesce(sum(p.amount_cents) filter (where r.id is null), 0) as kept,
    coalesce(sum(r.amount_cents) filter (where r.refunded_at is null), 0) as owed,
    coalesce(sum(r.amount_cents) filter (where r.refunded_at is not null), 0) as refunded
  from public.payments p left join public.refunds r on r.payment_id = p.id group by p.invoice_id
) money
where i.id = money.invoice_id;

update public.invoices i set related_numbers = rtrim(c.number || ' ' || related_numbers)
from public.credit_notes c where c.invoice_id = i.id;

create table private.attempt_shares (
  attempt_id uuid not null references private.payment_attempts on delete cascade,
  invoice_id uuid not null references public.invoices,
  amount_cents int not null,
  number int not null,
  primary key (attempt_id, invoice_id),
  unique (invoice_id, number)
);

insert into private.attempt_shares (attempt_id, invoice_id, amount_cents, number)
select a.id, a.invoice_id, i.total_ttc_cents, a.number
from private.payment_attempts a join public.invoices i on i.id = a.invoice_id;

-- 1.0.0's manual promised adapters that a charge is refunded whole.
alter table private.payment_processor add partial_refunds boolean not null default true;
update private.payment_processor set partial_refunds = false where id = 1;

-- A receipt that waits in the outbox takes the shape of a payment.
update private.outbox set data = jsonb_build_object(
  'amount_cents', data #> '{invoice,total_ttc_cents}', 'paid_at', data #> '{invoice,paid_at}',
  'reference', data -> 'payment_ref', 'refund_cents', 0,
  'invoices', jsonb_build_array((data -> 'invoice') || jsonb_build_object(
    'share_cents', data #> '{invoice,total_ttc_cents}', 'balance_cents', 0)))
where kind = 'invoice_paid';

-- And a reminder that of a list.
update private.outbox set data = jsonb_build_object(
  'cents', data #> '{invoice,total_ttc_cents}', 'invoices', jsonb_build_array(data -> 'invoice'))
where kind = 'invoice_overdue';

-- 1.0.0 reminded once, the day after the due date. That stands for every reminder due until today.
alter table private.reminded_invoices
  add reminded_at timestamptz not null default private.now(),
  add covered_until date not null default private.today();
update private.reminded_invoices r set
  reminded_at = private.reunion_instant(i.due_date + 1, '00:00'), covered_until = greatest(covered_until, i.due_date + 1)
from public.invoices i where i.id = r.invoice_id;
