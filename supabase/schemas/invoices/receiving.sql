-- The part of a payment that is meant for one invoice.
create type private.share as (invoice_id uuid, cents int);

-- A payment with what it did on arrival: the shares that it settled, and the rest, to be refunded.
create function private.receipt(p public.payments) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return private.payment_json(p) || (
    select jsonb_build_object(
      'refund_cents', sum(a.cash_cents - a.amount_cents),
      'invoices', jsonb_agg(jsonb_build_object(
        'id', i.id, 'number', i.number, 'label', i.lines -> 0 ->> 'label', 'total_ttc_cents', i.total_ttc_cents,
        'share_cents', a.amount_cents, 'balance_cents', i.balance_cents) order by a.position))
    from private.allocations a join public.invoices i on i.id = a.invoice_id
    where a.payment_id = p.id and a.kind = 'payment');
end $$;

-- The one way money comes in, on locked invoices. Each share settles what it can of its invoice,
-- and the rest is owed back. Without p_settles, all of it is.
create function private.receive_payment(
  p_shares private.share[], p_method public.payment_method, p_reference text, p_paid_at timestamptz,
  p_attempt_id uuid default null, p_settles boolean default true
) returns jsonb language plpgsql set search_path = '' as $$
declare
  v_payment public.payments;
  v_receipt jsonb;
begin
  insert into public.payments (invoice_id, amount_cents, method, reference, paid_at, attempt_id)
  select (p_shares[1]).invoice_id, sum(cents), p_method, p_reference, p_paid_at, p_attempt_id from unnest(p_shares)
  returning * into v_payment;

  with split as (
    select i.id, i.status, s.cents, case when p_settles then least(s.cents, i.balance_cents) else 0 end as kept
    from unnest(p_shares) s join public.invoices i on i.id = s.invoice_id order by i.position
  ), allocated as (
    insert into private.allocations (payment_id, invoice_id, kind, amount_cents, cash_cents, day)
    select v_payment.id, id, 'payment', kept, cents, private.reunion_date(p_paid_at) from split
  )
  insert into public.refunds (invoice_id, payment_id, amount_cents, cause)
  select id, v_payment.id, cents - kept, case
    when status = 'void' then 'void' when status = 'paid' then 'already_paid'
    when p_settles then 'overpaid' else 'wrong_amount' end::public.refund_cause
  from split where cents > kept;
  perform private.settle_invoices(array(select invoice_id from unnest(p_shares)));

  v_receipt := private.receipt(v_payment);
  perform private.mail_client(user_id, 'invoice_paid', v_receipt) from public.invoices where id = v_payment.invoice_id;
  return v_receipt;
end $$;
