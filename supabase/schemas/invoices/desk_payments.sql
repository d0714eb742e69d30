-- Spreads a sum over invoices, oldest first. What is left over goes with a cancelled one, for
-- which it was probably meant, or else with the newest.
create function private.shares_of(p_cents int, p_invoice_ids uuid[]) returns private.share[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select (id, cents)::private.share from (
      select id, position,
        least(balance_cents, greatest(p_cents - (sum(balance_cents) over (order by position) - balance_cents), 0))
        + case when row_number() over (order by status = 'void' desc, position desc) = 1
          then greatest(p_cents - sum(balance_cents) over (), 0) else 0 end as cents
      from public.invoices where id = any (p_invoice_ids)) spread
    where cents > 0 order by position);
end $$;

-- p_expected_balance_cents is what staff saw left to pay: if a colleague has just recorded the
-- same money, they are asked again. The reply is the oldest invoice, with the receipt as `payment`.
create function public.record_payment(
  p_invoice_ids uuid[], p_amount_cents int, p_method public.payment_method, p_request_id uuid,
  p_reference text default null, p_day date default null, p_expected_balance_cents bigint default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_ids uuid[];
  v_invoices record;
  v_receipt jsonb;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'record_payment');
  if v_first is not null then return v_first; end if;
  if coalesce(p_method, 'card') = 'card' then perform private.refuse_invalid('method'); end if;

  perform private.lock_invoices_to_pay(p_invoice_ids);
  -- Money that comes late for a replaced invoice goes to the new one.
  v_ids := array(select coalesce(replaced_by, id) from public.invoices where id = any (p_invoice_ids));
  select sum(balance_cents) as balance_cents, min(issued_on) as issued_on,
    bool_and(private.invited_transfer(i)) as invited_transfer
  into v_invoices from public.invoices i where id = any (v_ids);
  if not v_invoices.invited_transfer and private.takes_cards_only() then
    perform private.refuse('processor_only', 'Only the card processor can settle this');
  end if;
  if v_invoices.balance_cents <> p_expected_balance_cents then
    perform private.refuse('balance_changed', 'What is left to pay has changed',
      jsonb_build_object('balance_cents', v_invoices.balance_cents));
  end if;

  v_receipt := private.receive_payment(
    private.shares_of(private.checked_payment_cents(p_amount_cents), v_ids), p_method,
    private.optional_text(p_reference, 'reference', 120),
    private.settlement_instant(p_day, v_invoices.issued_on - 365));
  return private.remember(p_request_id, (
    select private.invoice_summary(i) || jsonb_build_object('payment', v_receipt)
    from public.invoices i where id = (v_receipt #>> '{invoices,0,id}')::uuid));
end $$;

-- Null when a payment can be reversed, else the code of the refusal.
create function private.reversal_obstacle(p public.payments) returns text
language plpgsql stable set search_path = '' as $$
begin
  return case
    when p.method = 'card' then 'card_not_reversible'
    when exists (select from public.payments where reverses = p.id) then 'already_reversed'
    when exists (select from public.refunds where payment_id = p.id and refunded_at is not null)
      then 'payment_refunded' end;
end $$;

-- Takes back a payment recorded by mistake or a cheque that bounced, wherever its money has gone.
-- A second call changes nothing.
create function public.reverse_payment(p_payment_id uuid, p_reason text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_payment public.payments;
  v_reason text;
  v_client_id uuid;
  v_obstacle text;
  v_ids uuid[];
begin
  perform private.require_staff();
  v_reason := private.required_text(p_reason, 'reason', 500);
  select * into v_payment from public.payments where id = p_payment_id and reverses is null;
  if not found then perform private.refuse_not_found(); end if;
  perform private.lock_invoices(array(select invoice_id from private.allocations where payment_id = p_payment_id));

  v_obstacle := private.reversal_obstacle(v_payment);
  if v_obstacle = 'already_reversed' then return private.payment_json(v_payment); end if;
  if v_obstacle is not null then perform private.refuse(v_obstacle, 'This payment cannot be reversed'); end if;

  insert into public.payments (invoice_id, amount_cents, method, reference, paid_at, reverses, reason)
  values (v_payment.invoice_id, -v_payment.amount_cents, v_payment.method, v_payment.reference, private.now(),
    p_payment_id, v_reason);
  with no_longer_owed as (
    delete from public.refunds where payment_id = p_payment_id returning invoice_id, amount_cents
  ), unwound as (
    insert into private.allocations (payment_id, invoice_id, kind, amount_cents, cash_cents)
    select p_payment_id, invoice_id, 'reversal', -sum(held), -sum(held + owed)
    from (
      select invoice_id, cents as held, 0 as owed from private.held_money where payment_id = p_payment_id
      union all
      select invoice_id, 0, amount_cents from no_longer_owed) money
    group by invoice_id returning invoice_id)
  select array_agg(invoice_id) into v_ids from unwound;
  perform private.settle_invoices(v_ids);

  select user_id into v_client_id from public.invoices where id = v_payment.invoice_id;
  perform private.mail_client(v_client_id, 'payment_reversed', private.payment_json(v_payment) || jsonb_build_object(
    'reason', v_reason,
    'invoices', array(
      select private.invoice_summary(i) from public.invoices i
      where id = any (v_ids) and balance_cents > 0 order by position)));
  return private.payment_json(v_payment);
end $$;

grant execute on function public.record_payment, public.reverse_payment to authenticated;
