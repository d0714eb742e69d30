create function private.require_owed(i public.invoices) returns void
language plpgsql set search_path = '' as $$
begin
  if i.status = 'paid' then
    perform private.refuse('invoice_already_paid', 'This invoice is already paid', jsonb_build_object('number', i.number));
  elsif i.status = 'void' then
    perform private.refuse('invoice_is_void', 'This invoice is void', jsonb_build_object('number', i.number));
  end if;
end $$;

-- Opens one attempt for what is left to pay on one invoice or several, or names the live attempts
-- that the processor must give up first.
create function public.begin_payment(p_invoice_id uuid default null, p_invoice_ids uuid[] default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_ids uuid[] := coalesce(p_invoice_ids, array[p_invoice_id]);
  v_live_ids uuid[];
  v_attempt_id uuid;
  v_attempt jsonb;
begin
  perform private.lock_invoices_to_pay(v_ids, private.require_user());
  perform private.require_owed(i) from public.invoices i where id = any (v_ids) and balance_cents = 0;
  if not private.has_processor() then
    perform private.refuse('no_processor', 'Card payment is not set up');
  end if;

  v_live_ids := array(select distinct attempt_id from private.live_shares where invoice_id = any (v_ids));
  if v_live_ids <> '{}' then return jsonb_build_object('live_attempt_ids', v_live_ids); end if;

  perform private.limit_per_hour('begin_payment', 120);
  insert into private.payment_attempts default values returning id into v_attempt_id;
  with asked as (
    update public.invoices i set status = 'processing' where id = any (v_ids)
    returning id, number, position, balance_cents,
      (select count(*) + 1 from private.attempt_shares where invoice_id = i.id) as attempt_number
  ), shared as (
    insert into private.attempt_shares (attempt_id, invoice_id, amount_cents, number)
    select v_attempt_id, id, balance_cents, attempt_number from asked)
  select jsonb_build_object(
    'id', v_attempt_id, 'number', max(attempt_number),
    'amount_cents', private.checked_payment_cents(sum(balance_cents)),
    'invoice_number', min(number), 'invoice_numbers', jsonb_agg(number order by position))
  into v_attempt from asked;
  return v_attempt;
end $$;

-- How an attempt stands, for the sheet that waits on it.
create function public.my_payment_attempt(p_attempt_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_attempt private.payment_attempts;
begin
  select * into v_attempt from private.payment_attempts
  where id = p_attempt_id and v_user = (
    select user_id from public.invoices
    where id = (select invoice_id from private.attempt_shares where attempt_id = p_attempt_id limit 1));
  if not found then perform private.refuse_not_found(); end if;
  return jsonb_build_object(
    'live', v_attempt.closed_at is null,
    'failure_message', v_attempt.failure_message,
    'payment', (
      select private.receipt(p) from public.payments p where attempt_id = p_attempt_id order by created_at limit 1));
end $$;

grant execute on function public.begin_payment, public.my_payment_attempt to authenticated;
