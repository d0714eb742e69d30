create type public.payment_method as enum ('card', 'transfer', 'cheque', 'cash');

-- Every sum received, also one that settled nothing.
create table public.payments (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references public.invoices,
  amount_cents int not null check (amount_cents > 0),
  method public.payment_method not null,
  reference text check (method <> 'card' or reference is not null),
  paid_at timestamptz not null,
  -- Not a foreign key: the trail outlives the staff account.
  recorded_by uuid default private.uid(),
  created_at timestamptz not null default private.now()
);
create index on public.payments (invoice_id);
create index on public.payments (paid_at);
create unique index one_payment_per_charge on public.payments (reference) where method = 'card';

create trigger keep_as_recorded before update or delete on public.payments
for each row execute function private.refuse_rewrite();

create type public.refund_cause as enum ('void', 'already_paid', 'wrong_amount');

-- A payment goes back whole and once. The refund is owed while refunded_at is null.
create table public.refunds (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references public.invoices,
  payment_id uuid not null unique references public.payments,
  amount_cents int not null check (amount_cents > 0),
  cause public.refund_cause not null,
  created_at timestamptz not null default private.now(),
  -- Set while the processor is being asked.
  claimed_until timestamptz,
  refunded_at timestamptz,
  method public.payment_method check ((method is null) = (refunded_at is null)),
  reference text,
  recorded_by uuid,
  position bigint generated always as identity
);
create index on public.refunds (invoice_id);
create index on public.refunds (position) include (amount_cents) where refunded_at is null;
create index on public.refunds (refunded_at, position) where refunded_at is not null;

create trigger keep_as_recorded before delete or update of invoice_id, payment_id, amount_cents, cause
on public.refunds for each row execute function private.refuse_rewrite();
create trigger keep_once_made before update on public.refunds
for each row when (old.refunded_at is not null) execute function private.refuse_rewrite();

alter table public.payments enable row level security;
alter table public.refunds enable row level security;
grant select on public.payments, public.refunds to authenticated;
create policy "Readers of the invoice read" on public.payments for select to authenticated
using (exists (select from public.invoices i where i.id = invoice_id));
create policy "Readers of the invoice read" on public.refunds for select to authenticated
using (exists (select from public.invoices i where i.id = invoice_id));

create function private.refund_void_invoice() returns trigger
language plpgsql set search_path = '' as $$
begin
  insert into public.refunds (invoice_id, payment_id, amount_cents, cause)
  select invoice_id, id, amount_cents, 'void' from public.payments where invoice_id = new.id
  on conflict (payment_id) do nothing;
  return null;
end $$;

create trigger refund_when_void after update of status on public.invoices
for each row when (new.status = 'void') execute function private.refund_void_invoice();

-- The client's profile comes first, as in every write: triggers that follow an invoice's status
-- go on to lock other things of theirs.
create function private.lock_invoice(p_invoice_id uuid) returns public.invoices
language plpgsql set search_path = '' as $$
declare
  v_invoice public.invoices;
begin
  perform from public.profiles
  where id = (select user_id from public.invoices where id = p_invoice_id) for no key update;
  select * into v_invoice from public.invoices where id = p_invoice_id for no key update;
  if not found then perform private.refuse_not_found(); end if;
  return v_invoice;
end $$;

create function private.require_owed(i public.invoices) returns void
language plpgsql set search_path = '' as $$
begin
  if i.status = 'paid' then perform private.refuse('invoice_already_paid', 'This invoice is already paid'); end if;
  if i.status = 'void' then perform private.refuse('invoice_is_void', 'This invoice is void'); end if;
end $$;

-- The one way money comes in, on a locked invoice: it settles the invoice or is owed back.
create function private.receive_payment(
  i public.invoices, p_amount_cents int, p_method public.payment_method, p_reference text,
  p_paid_at timestamptz
) returns void language plpgsql set search_path = '' as $$
declare
  v_payment_id uuid;
  v_cause public.refund_cause := case
    when i.status = 'void' then 'void'
    when i.status = 'paid' then 'already_paid'
    when p_amount_cents <> i.total_ttc_cents then 'wrong_amount' end;
begin
  insert into public.payments (invoice_id, amount_cents, method, reference, paid_at)
  values (i.id, p_amount_cents, p_method, p_reference, p_paid_at) returning id into v_payment_id;

  if v_cause is null then
    update public.invoices set status = 'paid', paid_at = p_paid_at, payment_ref = p_reference
    where id = i.id;
  else
    insert into public.refunds (invoice_id, payment_id, amount_cents, cause)
    values (i.id, v_payment_id, p_amount_cents, v_cause);
  end if;
end $$;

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

create function public.record_payment(
  p_invoice_id uuid, p_method public.payment_method, p_request_id uuid,
  p_reference text default null, p_day date default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_invoice public.invoices;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'record_payment');
  if v_first is not null then return v_first; end if;
  if private.has_processor() then
    perform private.refuse('processor_only', 'Only the card processor can settle this');
  end if;
  if coalesce(p_method, 'card') = 'card' then perform private.refuse_invalid('method'); end if;

  v_invoice := private.lock_invoice(p_invoice_id);
  perform private.require_owed(v_invoice);
  perform private.receive_payment(
    v_invoice, v_invoice.total_ttc_cents, p_method, private.optional_text(p_reference, 'reference', 120),
    private.settlement_instant(p_day, v_invoice.issued_on));
  return private.remember(
    p_request_id, (select private.invoice_summary(i) from public.invoices i where id = p_invoice_id));
end $$;

grant execute on function public.record_payment to authenticated;
