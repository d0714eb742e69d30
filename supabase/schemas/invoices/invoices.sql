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
  paid_at timestamptz,
  payment_ref text,
  pdf_key text,
  created_at timestamptz not null default private.now(),
  -- Order of issue across years, for paging.
  position bigint generated always as identity unique
);
create index on public.invoices (user_id, position);
create index invoices_owed on public.invoices (user_id, due_date) include (total_ttc_cents)
where status in ('unpaid', 'processing');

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
  number, kind, lines, total_ht_cents, vat_rate_bp, vat_cents, total_ttc_cents, issued_on, seller, buyer
on public.invoices for each row execute function private.refuse_rewrite();
create trigger keep_as_issued before delete or update of invoice_id, number, issued_on, reason
on public.credit_notes for each row execute function private.refuse_rewrite();

-- A sequence would leave gaps on rollback; a locked row does not.
create table private.counters (
  series text not null,
  year int not null,
  last_number int not null,
  last_date date not null,
  primary key (series, year)
);
alter table private.counters enable row level security;

-- Holds the counter until commit, so take every other lock first. The date never runs backwards,
-- even for a transaction that began just before midnight.
create function private.next_number(p_series text, out number text, out issued_on date)
language plpgsql set search_path = '' as $$
begin
  insert into private.counters as c
  values (p_series, extract(year from private.today()), 1, private.today())
  on conflict (series, year) do update
    set last_number = c.last_number + 1, last_date = greatest(c.last_date, excluded.last_date)
  returning format('%s-%s-%s', c.series, c.year, to_char(c.last_number, 'FM9999900000')), c.last_date
  into number, issued_on;
end $$;

-- Half-up, in integers.
create function private.vat_cents(p_ht_cents bigint, p_rate_bp int) returns bigint
language sql immutable as $$ select (p_ht_cents * p_rate_bp + 5000) / 10000 $$;

-- A price as screens show it, at today's rate.
create function private.price(p_ht_cents bigint) returns jsonb
language plpgsql stable strict set search_path = '' as $$
declare
  v_rate int := (select vat_rate_bp from public.centre);
  v_vat bigint := private.vat_cents(p_ht_cents, v_rate);
begin
  return jsonb_build_object(
    'ht_cents', p_ht_cents, 'vat_rate_bp', v_rate, 'vat_cents', v_vat, 'ttc_cents', p_ht_cents + v_vat);
end $$;

create function private.checked_lines(p_lines jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_line jsonb;
  v_lines jsonb := '[]';
begin
  if jsonb_typeof(p_lines) is distinct from 'array' then perform private.refuse_invalid('lines'); end if;
  if jsonb_array_length(p_lines) not between 1 and 100 then
    perform private.refuse('line_count', 'An invoice has 1 to 100 lines', '{"max": 100}', 400);
  end if;
  for v_line in select jsonb_array_elements(p_lines) loop
    if coalesce(v_line ->> 'qty', '') !~ '^[1-9][0-9]{0,4}$' then
      perform private.refuse_invalid('qty');
    end if;
    if coalesce(v_line ->> 'unitCents', '') !~ '^[0-9]{1,9}$' then
      perform private.refuse_invalid('unitCents');
    end if;
    v_lines := v_lines || jsonb_build_object(
      'label', private.required_text(v_line ->> 'label', 'label', 300),
      'qty', (v_line ->> 'qty')::int,
      'unitCents', (v_line ->> 'unitCents')::int);
  end loop;
  return v_lines;
end $$;

-- The one way an invoice comes to exist. p_buyer replaces fields of the profile's billing details.
create function private.issue_invoice(
  p_user_id uuid, p_kind public.invoice_kind, p_lines jsonb, p_due_date date,
  p_service_date date default null, p_buyer jsonb default '{}'
) returns public.invoices language plpgsql set search_path = '' as $$
declare
  v_lines jsonb := private.checked_lines(p_lines);
  v_client public.profiles := private.lock_profile(p_user_id);
  v_centre public.centre;
  v_ht bigint;
  v_vat bigint;
  v_invoice public.invoices;
begin
  select sum((line ->> 'qty')::bigint * (line ->> 'unitCents')::bigint) into v_ht
  from jsonb_array_elements(v_lines) line;
  if v_ht > 100000000 then
    perform private.refuse('amount_too_large', 'An invoice is limited to 1,000,000 euros',
      '{"max_cents": 100000000}', 400);
  end if;
  select * into v_centre from public.centre;
  v_vat := private.vat_cents(v_ht, v_centre.vat_rate_bp);

  insert into public.invoices (
    number, issued_on, user_id, kind, lines, total_ht_cents, vat_rate_bp, vat_cents, total_ttc_cents,
    status, paid_at, service_date, due_date, seller, buyer)
  select
    n.number, n.issued_on, p_user_id, p_kind, v_lines, v_ht, v_centre.vat_rate_bp, v_vat, v_ht + v_vat,
    -- Nothing can be paid on a free service, so it starts settled.
    case when v_ht = 0 then 'paid' else 'unpaid' end::public.invoice_status,
    case when v_ht = 0 then private.now() end,
    coalesce(p_service_date, n.issued_on), p_due_date,
    jsonb_build_object(
      'name', v_centre.name, 'legal_name', v_centre.legal_name, 'legal_form', v_centre.legal_form,
      'capital_cents', v_centre.capital_cents, 'siret', v_centre.siret, 'rcs_city', v_centre.rcs_city,
      'vat_number', v_centre.vat_number, 'address', v_centre.address, 'email', v_centre.email,
      'phone', v_centre.phone, 'payment_terms', v_centre.payment_terms, 'mediator', v_centre.mediator)
    -- With a processor, only its notice settles an invoice, so none invites a transfer.
    || case when private.has_processor() then '{"by_card": true}'
      else jsonb_build_object('iban', v_centre.iban, 'bic', v_centre.bic) end,
    jsonb_build_object(
      'name', v_client.full_name, 'email', v_client.email, 'company_name', v_client.company_name,
      'address', v_client.billing_address, 'siren', v_client.siren) || p_buyer
  from private.next_number('F') n
  returning * into v_invoice;
  return v_invoice;
end $$;

-- Voids and credits at once; a second call does nothing. To void several, lock them all first.
create function private.void_invoice(p_invoice_id uuid, p_reason text) returns void
language plpgsql set search_path = '' as $$
begin
  update public.invoices set status = 'void' where id = p_invoice_id and status <> 'void';
  if found then
    insert into public.credit_notes (invoice_id, number, issued_on, reason)
    select p_invoice_id, n.number, n.issued_on, p_reason from private.next_number('A') n;
  end if;
end $$;

-- How an invoice appears in a list or beside what it bills.
create function private.invoice_summary(i public.invoices) returns jsonb
language sql stable as $$
  select case when i.id is not null then jsonb_build_object(
    'id', i.id, 'number', i.number, 'kind', i.kind, 'label', i.lines -> 0 ->> 'label',
    'status', i.status, 'total_ttc_cents', i.total_ttc_cents, 'issued_on', i.issued_on,
    'due_date', i.due_date, 'paid_at', i.paid_at,
    'overdue', i.status in ('unpaid', 'processing') and i.due_date < private.today()) end
$$;
