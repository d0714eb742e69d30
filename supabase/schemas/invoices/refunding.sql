-- Whatever changes a refund holds its invoice.
create function private.lock_refund(p_refund_id uuid) returns public.refunds
language plpgsql set search_path = '' as $$
declare
  v_refund public.refunds;
begin
  perform private.lock_invoices(array(select invoice_id from public.refunds where id = p_refund_id));
  select * into v_refund from public.refunds where id = p_refund_id for no key update;
  if not found then perform private.refuse_not_found(); end if;
  return v_refund;
end $$;

-- The one way a locked refund comes to be made.
create function private.mark_refunded(
  p_refund_id uuid, p_method public.payment_method, p_reference text, p_at timestamptz
) returns public.refunds language plpgsql set search_path = '' as $$
declare
  v_refund public.refunds;
begin
  update public.refunds set
    refunded_at = p_at, method = p_method, reference = p_reference, claimed_until = null,
    recorded_by = coalesce(private.uid(), recorded_by)
  where id = p_refund_id returning * into v_refund;
  perform private.settle_invoices(array[v_refund.invoice_id]);
  perform private.mail_refund(v_refund);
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
language plpgsql security definer set search_path = '' as $$
declare
  v_refund public.refunds := private.lock_refund(p_refund_id);
begin
  if v_refund.refunded_at is null then
    v_refund := private.mark_refunded(
      p_refund_id, 'card', private.required_text(p_reference, 'reference', 120), private.now());
  end if;
  return private.refund_json(v_refund);
end $$;

-- 'card' says that staff refunded a card payment in the processor's own dashboard.
create function private.refund_by_hand(p_refund_id uuid, p_method public.payment_method, p_reference text, p_day date)
returns jsonb language plpgsql set search_path = '' as $$
declare
  v_refund public.refunds := private.lock_refund(p_refund_id);
begin
  if p_method is null
    or p_method = 'card' and (select method from public.payments where id = v_refund.payment_id) <> 'card' then
    perform private.refuse_invalid('method');
  end if;
  if v_refund.refunded_at is not null then
    perform private.refuse('already_refunded', 'This refund has already been made');
  end if;
  if private.goes_through_processor(v_refund) then
    perform private.refuse('processor_only', 'Only the card processor can settle this');
  end if;
  v_refund := private.mark_refunded(p_refund_id, p_method, private.optional_text(p_reference, 'reference', 120),
    private.settlement_instant(p_day, private.reunion_date(v_refund.created_at)));
  return private.refund_json(v_refund);
end $$;

create function public.record_refund(
  p_refund_id uuid, p_method public.payment_method, p_request_id uuid,
  p_reference text default null, p_day date default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return coalesce(private.replay(p_request_id, 'record_refund'),
    private.remember(p_request_id, private.refund_by_hand(p_refund_id, p_method, p_reference, p_day)));
end $$;

-- Marks several as made in the same way, all or none.
create function public.record_refunds(
  p_refund_ids uuid[], p_method public.payment_method, p_request_id uuid,
  p_reference text default null, p_day date default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'record_refunds');
  if v_first is not null then return v_first; end if;
  if (cardinality(p_refund_ids) between 1 and private.max_refunds_together()) is not true then
    perform private.refuse_invalid('refund_ids');
  end if;
  perform private.lock_invoices(array(select invoice_id from public.refunds where id = any (p_refund_ids)));
  return private.remember(p_request_id, (
    select jsonb_build_object('count', count(private.refund_by_hand(id, p_method, p_reference, p_day)))
    from (select distinct unnest(p_refund_ids) as id) asked));
end $$;

grant execute on function public.claim_refund, public.record_refund, public.record_refunds to authenticated;
