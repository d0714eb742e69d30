create type public.invoice_status as enum ('unpaid', 'processing', 'paid', 'void');
create type public.invoice_kind as enum ('room', 'stall', 'domiciliation', 'other');

create table public.invoices (
  id uuid primary key default gen_random_uuid(),
  number text not null unique,
  -- The law keeps an invoice after its client has gone.
  user_id uuid references public.profiles on delete set null,
  kind public.invoice_kind not null,
  -- [{ label, qty, unitCents }]
  lines jsonb not null,
  total_ht_cents int not null check (total_ht_cents >= 0),
  vat_rate_bp int not null,
  vat_cents int not null,
  total_ttc_cents int not null check (total_ttc_cents = total_ht_cents + vat_cents),
  status public.invoice_status not null default 'unpaid',
  issued_on date not null,
  service_date date not null,
  due_date date not null,
  seller jsonb not null,
  buyer jsonb not null,
  -- { id, number, issued_on } of the invoice that this one replaces, and the money it brought.
  replaces jsonb,
  carried_cents int not null default 0,
  -- The latest invoice in this one's line of replacements.
  replaced_by uuid references public.invoices,
  -- private.settle_invoices keeps these six, and the status, in step with the ledger.
  paid_cents int not null default 0 check (paid_cents between 0 and total_ttc_cents),
  refund_owed_cents int not null default 0,
  refunded_cents int not null default 0,
  paid_at timestamptz,
  payment_ref text,
  related_numbers text not null default '',
  balance_cents int not null generated always as (
    case when status in ('paid', 'void') then 0 else total_ttc_cents - paid_cents end) stored,
  pdf_key text,
  created_at timestamptz not null default private.now(),
  -- Order of issue across years, for paging.
  position bigint generated always as identity unique
);
create index on public.invoices (user_id, position);
create index invoices_owed on public.invoices (user_id, due_date) include (balance_cents)
where status in ('unpaid', 'processing');
create index on public.invoices (replaced_by) where replaced_by is not null;

create table public.credit_notes (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null unique references public.invoices,
  number text not null unique,
  issued_on date not null,
  reason text not null,
  pdf_key text,
  created_at timestamptz not null default private.now()
);

alter table public.invoices enable row level security;
alter table public.credit_notes enable row level security;
grant select on public.invoices, public.credit_notes to authenticated;
create policy "Owner and staff read" on public.invoices for select to authenticated
using (user_id = (select private.uid()) or (select private.is_staff()));
create policy "Readers of the invoice read" on public.credit_notes for select to authenticated
using (exists (select from public.invoices i where i.id = invoice_id));

create function private.refuse_rewrite() returns trigger
language plpgsql set search_path = '' as $$
begin
  raise exception 'Accounting records in % never change', tg_table_name;
end $$;

create trigger keep_as_issued
before delete or update of
  number, kind, lines, total_ht_cents, vat_rate_bp, vat_cents, total_ttc_cents, issued_on, seller, buyer,
  replaces, carried_cents
on public.invoices for each row execute function private.refuse_rewrite();
create trigger keep_as_issued before delete or update of invoice_id, number, issued_on, reason
on public.credit_notes for each row execute function private.refuse_rewrite();

-- Who an invoice is made out to.
create function private.buyer_name(i public.invoices) returns text
language sql immutable as $$ select coalesce(i.buyer ->> 'company_name', i.buyer ->> 'name') $$;

-- How an invoice appears in a list or beside what it bills.
create function private.invoice_summary(i public.invoices) returns jsonb
language sql stable as $$
  select case when i.id is not null then jsonb_build_object(
    'id', i.id, 'number', i.number, 'kind', i.kind, 'label', i.lines -> 0 ->> 'label',
    'status', i.status, 'total_ttc_cents', i.total_ttc_cents, 'issued_on', i.issued_on,
    'due_date', i.due_date, 'paid_at', i.paid_at,
    'overdue', i.status in ('unpaid', 'processing') and i.due_date < private.today(),
    'balance_cents', i.balance_cents, 'paid_cents', i.paid_cents, 'carried_cents', i.carried_cents,
    'refund_owed_cents', i.refund_owed_cents, 'refunded_cents', i.refunded_cents,
    'replaced_by', i.replaced_by) end
$$;
