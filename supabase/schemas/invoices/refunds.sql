-- The processor never held a transfer, a cheque or cash, so staff always give those back by hand.
create function private.goes_through_processor(r public.refunds) returns boolean
language sql stable as $$
  select method = 'card' and private.has_processor() from public.payments where id = r.payment_id
$$;

-- Who an invoice is made out to.
create function private.buyer_name(i public.invoices) returns text
language sql immutable as $$ select coalesce(i.buyer ->> 'company_name', i.buyer ->> 'name') $$;

create function private.refund_json(r public.refunds) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', r.id, 'amount_cents', r.amount_cents, 'cause', r.cause, 'created_at', r.created_at,
    'refunded_at', r.refunded_at, 'method', r.method, 'reference', r.reference)
$$;

-- Those owed run oldest first, and those made latest first.
create function public.staff_refunds(p_filter text default 'owed', p_after jsonb default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_at timestamptz := coalesce(p_after ->> 0, 'infinity');
  v_position bigint := coalesce(p_after ->> 1, '0');
  v_rows public.refunds[];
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
  end if;
  return (
    select private.page(
      jsonb_agg(private.refund_json(r) || (
        select jsonb_build_object(
          'invoice_id', i.id, 'invoice_number', i.number, 'buyer_name', private.buyer_name(i),
          'paid_by', p.method, 'by_processor', private.goes_through_processor(r))
        from public.invoices i, public.payments p where i.id = r.invoice_id and p.id = r.payment_id)),
      jsonb_agg(jsonb_build_array(r.refunded_at, r.position)))
    from unnest(v_rows) r);
end $$;

create function private.lock_refund(p_refund_id uuid) returns public.refunds
language plpgsql set search_path = '' as $$
declare
  v_refund public.refunds;
begin
  select * into v_refund from public.refunds where id = p_refund_id for no key update;
  if not found then perform private.refuse_not_found(); end if;
  return v_refund;
end $$;

-- Gives one member of staff a minute to ask the processor. A refund already made comes back as it is.
create function public.claim_refund(p_refund_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_refund public.refunds := private.lock_refund(p_refund_id);
begin
  if v_refund.refunded_at is not null then return private.refund_json(v_refund); end if;
  if not private.goes_through_processor(v_refund) then
    perform private.refuse('refund_by_hand', 'This payment cannot go back to a card');
  end if;
  if v_refund.claimed_until > private.now() then
    perform private.refuse('refund_in_progress', 'This refund is being made');
  end if;
  update public.refunds set claimed_until = private.now() + interval '1 minute', recorded_by = v_staff
  where id = p_refund_id;
  return private.refund_json(v_refund) || jsonb_build_object(
    'payment_reference', (select reference from public.payments where id = v_refund.payment_id));
end $$;

create function public.unclaim_refund(p_refund_id uuid) returns void
language sql security definer set search_path = '' as $$
  update public.refunds set claimed_until = null where id = p_refund_id and refunded_at is null
$$;

create function public.confirm_card_refund(p_refund_id uuid, p_reference text) returns jsonb
language sql security definer set search_path = '' as $$
  update public.refunds set
    refunded_at = private.now(), method = 'card', claimed_until = null,
    reference = private.required_text(p_reference, 'reference', 120)
  where id = p_refund_id and refunded_at is null;
  select private.refund_json(r) from public.refunds r where id = p_refund_id;
$$;

create function public.record_refund(
  p_refund_id uuid, p_method public.payment_method, p_request_id uuid,
  p_reference text default null, p_day date default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_first jsonb := private.replay(p_request_id, 'record_refund');
  v_refund public.refunds;
begin
  if v_first is not null then return v_first; end if;
  if coalesce(p_method, 'card') = 'card' then perform private.refuse_invalid('method'); end if;
  v_refund := private.lock_refund(p_refund_id);
  if v_refund.refunded_at is not null then
    perform private.refuse('already_refunded', 'This refund has already been made');
  end if;
  if private.goes_through_processor(v_refund) then
    perform private.refuse('processor_only', 'Only the card processor can settle this');
  end if;

  update public.refunds set
    refunded_at = private.settlement_instant(p_day, private.reunion_date(created_at)), method = p_method,
    reference = private.optional_text(p_reference, 'reference', 120), recorded_by = v_staff
  where id = p_refund_id returning * into v_refund;
  return private.remember(p_request_id, private.refund_json(v_refund));
end $$;

grant execute on function public.staff_refunds, public.claim_refund, public.record_refund to authenticated;
