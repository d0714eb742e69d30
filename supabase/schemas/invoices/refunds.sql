create type public.refund_cause as enum ('void', 'already_paid', 'wrong_amount', 'overpaid', 'replaced');

-- All or part of a payment going back. The refund is owed while refunded_at is null.
create table public.refunds (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references public.invoices,
  payment_id uuid not null references public.payments,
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
create index on public.refunds (payment_id);
create index on public.refunds (position) include (amount_cents) where refunded_at is null;
create index on public.refunds (refunded_at, position) where refunded_at is not null;
create index refunds_by_day on public.refunds (private.reunion_date(refunded_at)) where refunded_at is not null;

-- Only the reversal of its payment removes a refund, and only one still owed.
create trigger keep_as_recorded before update of invoice_id, payment_id, amount_cents, cause
on public.refunds for each row execute function private.refuse_rewrite();
create trigger keep_once_made before update or delete on public.refunds
for each row when (old.refunded_at is not null) execute function private.refuse_rewrite();

alter table public.refunds enable row level security;
grant select on public.refunds to authenticated;
create policy "Readers of the invoice read" on public.refunds for select to authenticated
using (exists (select from public.invoices i where i.id = invoice_id));

-- The processor never held a transfer, a cheque or cash, so staff always give those back by hand.
-- So they do part of a charge, when the adapter would refund all of it.
create function private.goes_through_processor(r public.refunds) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (
    select from public.payments p, private.payment_processor
    where p.id = r.payment_id and p.method = 'card' and (partial_refunds or p.amount_cents = r.amount_cents));
end $$;

create function private.refund_json(r public.refunds) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', r.id, 'amount_cents', r.amount_cents, 'cause', r.cause, 'created_at', r.created_at,
    'refunded_at', r.refunded_at, 'method', r.method, 'reference', r.reference)
$$;

-- A refund with whom and what it is for.
create function private.refund_item(r public.refunds) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return private.refund_json(r) || (
    select jsonb_build_object(
      'invoice_id', i.id, 'invoice_number', i.number, 'label', i.lines -> 0 ->> 'label',
      'buyer_name', private.buyer_name(i), 'paid_by', p.method, 'by_processor', private.goes_through_processor(r))
    from public.invoices i, public.payments p where i.id = r.invoice_id and p.id = r.payment_id);
end $$;

-- Those owed run oldest first, and their first page sums them all. Those made run latest first.
create function public.staff_refunds(p_filter text default 'owed', p_after jsonb default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_at timestamptz := coalesce(p_after ->> 0, 'infinity');
  v_position bigint := coalesce(p_after ->> 1, '0');
  v_rows public.refunds[];
  v_owed jsonb;
begin
  perform private.require_staff();
  if p_filter = 'made' then
    v_rows := array(
      select r from public.refunds r where refunded_at is not null and (refunded_at, position) < (v_at, v_position)
      order by refunded_at desc, position desc limit private.page_limit());
  else
    v_rows := array(
      select r from public.refunds r where refunded_at is null and position > v_position
      order by position limit private.page_limit());
    if v_position = 0 then
      select jsonb_build_object('count', count(*), 'cents', coalesce(sum(amount_cents), 0)) into v_owed
      from public.refunds where refunded_at is null;
    end if;
  end if;
  return jsonb_build_object('owed', v_owed) || (
    select private.page(jsonb_agg(private.refund_item(r)), jsonb_agg(jsonb_build_array(r.refunded_at, r.position)))
    from unnest(v_rows) r);
end $$;

create function private.max_refunds_together() returns int language sql immutable as $$ select 500 $$;

-- The refunds to make together: those of some invoices and of the ones they replaced, or the oldest.
create function public.owed_refunds(p_invoice_ids uuid[] default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_ids uuid[];
begin
  perform private.require_staff();
  v_ids := p_invoice_ids || array(select id from public.invoices where replaced_by = any (p_invoice_ids));
  return jsonb_build_object('items', array(
    select private.refund_item(r) from public.refunds r
    where refunded_at is null and (p_invoice_ids is null or invoice_id = any (v_ids))
    order by position limit private.max_refunds_together()));
end $$;

grant execute on function public.staff_refunds, public.owed_refunds to authenticated;
