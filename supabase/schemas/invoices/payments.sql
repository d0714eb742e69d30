create type public.payment_method as enum ('card', 'transfer', 'cheque', 'cash');

-- Every sum received, also one that settled nothing. A reversal is a second, negative row.
create table public.payments (
  id uuid primary key default gen_random_uuid(),
  -- The first invoice that it was made for, which says whose it is. The ledger says where it went.
  invoice_id uuid not null references public.invoices,
  amount_cents int not null,
  method public.payment_method not null,
  reference text check (method <> 'card' or reference is not null),
  paid_at timestamptz not null,
  attempt_id uuid references private.payment_attempts,
  reverses uuid references public.payments,
  reason text,
  -- Not a foreign key: the trail outlives the staff account.
  recorded_by uuid default private.uid(),
  created_at timestamptz not null default private.now(),
  constraint negative_when_reversing check (case when reverses is null then amount_cents > 0 else amount_cents < 0 end)
);
create index on public.payments (invoice_id);
create index on public.payments (attempt_id) where attempt_id is not null;
create unique index one_reversal on public.payments (reverses) where reverses is not null;
create unique index one_payment_per_charge on public.payments (reference) where method = 'card';

create trigger keep_as_recorded before update or delete on public.payments
for each row execute function private.refuse_rewrite();

alter table public.payments enable row level security;
grant select on public.payments to authenticated;
create policy "Readers of the invoice read" on public.payments for select to authenticated
using (exists (select from public.invoices i where i.id = invoice_id));

create function private.max_invoices_paid() returns int language sql immutable as $$ select 200 $$;

create function private.checked_payment_cents(p_cents bigint) returns int
language plpgsql set search_path = '' as $$
begin
  if (p_cents > 0) is not true then perform private.refuse_invalid('amount_cents'); end if;
  if p_cents > 200000000 then
    perform private.refuse('payment_too_large', 'A payment is limited to 2,000,000 euros',
      '{"max_cents": 200000000}', 400);
  end if;
  return p_cents;
end $$;

create function private.payment_json(p public.payments) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', p.id, 'amount_cents', p.amount_cents, 'method', p.method, 'reference', p.reference,
    'paid_at', p.paid_at)
$$;

-- When money moved, from the day that staff give: now for today, else noon.
create function private.settlement_instant(p_day date, p_earliest date) returns timestamptz
language plpgsql set search_path = '' as $$
begin
  if p_day not between p_earliest and private.today() then
    perform private.refuse('settlement_date', 'The date is out of range',
      jsonb_build_object('earliest', p_earliest), 400);
  end if;
  return case when p_day < private.today() then private.reunion_instant(p_day, '12:00') else private.now() end;
end $$;
