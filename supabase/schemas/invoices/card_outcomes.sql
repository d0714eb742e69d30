-- Gives the shares as they stand once locked, since a replacement may have moved one meanwhile.
create function private.lock_attempt(p_attempt_id uuid) returns private.share[]
language plpgsql set search_path = '' as $$
declare
  v_ids uuid[] := array(select invoice_id from private.attempt_shares where attempt_id = p_attempt_id);
begin
  if v_ids = '{}' then perform private.refuse_not_found(); end if;
  perform private.lock_invoices(v_ids);
  return array(
    select (s.invoice_id, s.amount_cents)::private.share
    from private.attempt_shares s join public.invoices i on i.id = s.invoice_id
    where s.attempt_id = p_attempt_id order by i.position);
end $$;

-- News of an attempt that is already closed changes nothing, so it never disturbs a later one.
create function private.close_attempt(p_attempt_id uuid, p_failure_message text default null) returns void
language plpgsql set search_path = '' as $$
begin
  update private.payment_attempts
  set closed_at = private.now(), failure_message = left(p_failure_message, 300)
  where id = p_attempt_id and closed_at is null;
  if found then
    update public.invoices set status = 'unpaid'
    where status = 'processing'
      and id = any (array(select invoice_id from private.attempt_shares where attempt_id = p_attempt_id));
  end if;
end $$;

-- For an attempt that the processor says has failed or was not paid.
create function public.close_payment_attempt(p_attempt_id uuid, p_failure_message text default null)
returns void language sql security definer set search_path = '' as $$
  select private.lock_attempt(p_attempt_id);
  select private.close_attempt(p_attempt_id, p_failure_message);
$$;

-- The processor's success notice. Its money counts however late it comes, and once however often.
create function public.confirm_card_payment(p_attempt_id uuid, p_amount_cents int, p_reference text)
returns void language plpgsql security definer set search_path = '' as $$
declare
  v_reference text := private.required_text(p_reference, 'reference', 120);
  v_shares private.share[] := private.lock_attempt(p_attempt_id);
  v_as_asked boolean := p_amount_cents = (select sum(cents) from unnest(v_shares));
  v_known public.payments;
begin
  select * into v_known from public.payments where method = 'card' and reference = v_reference;
  if found then
    if (v_known.attempt_id, v_known.amount_cents) = (p_attempt_id, p_amount_cents) then return; end if;
    -- Release 1.0.0 noted a charge's invoice, but not its attempt.
    if v_known.attempt_id is null and (v_shares[1]).invoice_id = (
      select coalesce(replaced_by, id) from public.invoices where id = v_known.invoice_id) then return; end if;
    perform private.refuse('reference_reused', 'Another charge already has this reference',
      jsonb_build_object('reference', v_reference));
  end if;

  if not v_as_asked then v_shares := array[((v_shares[1]).invoice_id, p_amount_cents)::private.share]; end if;
  perform private.receive_payment(v_shares, 'card', v_reference, private.now(), p_attempt_id, v_as_asked);
  perform private.close_attempt(p_attempt_id);
end $$;

-- A client may have been charged for a notice that was refused, so the centre hears of it, once.
create function public.report_reused_reference(p_attempt_id uuid, p_amount_cents int, p_reference text)
returns void language plpgsql security definer set search_path = '' as $$
begin
  update private.payment_attempts set reported_at = private.now() where id = p_attempt_id and reported_at is null;
  if not found then return; end if;
  perform private.mail_centre('reference_reused', jsonb_build_object(
    'invoice', private.invoice_summary(i), 'buyer_name', private.buyer_name(i),
    'amount_cents', p_amount_cents, 'reference', p_reference))
  from public.invoices i
  where id = (select invoice_id from private.attempt_shares where attempt_id = p_attempt_id limit 1);
end $$;

-- Attempts left for 30 minutes, or whose invoices were all settled or voided under them. The order
-- is random so that a few that cannot be released never hold up the rest.
create function public.abandoned_payment_attempts() returns jsonb
language sql security definer set search_path = '' as $$
  select coalesce(jsonb_agg(id), '[]') from (
    select a.id from private.payment_attempts a
    where a.closed_at is null and (a.created_at <= private.now() - interval '30 minutes' or (
      select not bool_or(i.status = 'processing')
      from private.attempt_shares s join public.invoices i on i.id = s.invoice_id where s.attempt_id = a.id))
    order by random() limit 20) batch
$$;
