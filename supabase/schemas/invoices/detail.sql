-- The booking, application or dossier that an invoice bills, or billed until it was replaced.
create function private.invoice_subject_id(i public.invoices) returns uuid
language plpgsql stable set search_path = '' as $$
declare
  v_id uuid := coalesce(i.replaced_by, i.id);
begin
  case i.kind
    when 'room' then return (select id from public.bookings where invoice_id = v_id);
    when 'stall' then return (select id from public.applications where invoice_id = v_id);
    when 'domiciliation' then return (select file_id from private.domiciliation_periods where invoice_id = v_id);
    else return null;
  end case;
end $$;

-- Each payment that has reached an invoice, with the share of it that did.
create function private.payments_of(p_invoice_id uuid, p_for_staff boolean) returns jsonb[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select private.payment_json(p) || jsonb_build_object(
      'share_cents', s.cents, 'is_carried', s.is_carried,
      'reversal', (
        select jsonb_build_object('at', paid_at, 'reason', reason) from public.payments where reverses = p.id),
      'can_reverse', p_for_staff and private.reversal_obstacle(p) is null)
    from (
      select payment_id, min(position) as position, sum(greatest(amount_cents, cash_cents)) as cents,
        bool_and(kind = 'carry') as is_carried
      from private.allocations where invoice_id = p_invoice_id and greatest(amount_cents, cash_cents) > 0
      group by payment_id
    ) s join public.payments p on p.id = s.payment_id
    order by s.position);
end $$;

create function public.invoice_detail(p_invoice_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_staff boolean := private.is_staff();
  v_invoice public.invoices;
  v_attempt record;
  v_mine boolean;
  v_owed boolean;
  v_at_desk boolean;
begin
  select * into v_invoice from public.invoices where id = p_invoice_id and (user_id = v_user or v_staff);
  if not found then perform private.refuse_not_found(); end if;
  v_mine := v_invoice.user_id is not distinct from v_user;
  v_owed := v_invoice.balance_cents > 0;
  v_at_desk := private.invited_transfer(v_invoice) or not private.takes_cards_only();
  select a.id, a.closed_at, a.failure_message, s.number into v_attempt
  from private.attempt_shares s join private.payment_attempts a on a.id = s.attempt_id
  where s.invoice_id = p_invoice_id order by s.number desc limit 1;

  return private.invoice_summary(v_invoice) || jsonb_build_object(
    'lines', v_invoice.lines,
    'price', jsonb_build_object(
      'ht_cents', v_invoice.total_ht_cents, 'vat_rate_bp', v_invoice.vat_rate_bp,
      'vat_cents', v_invoice.vat_cents, 'ttc_cents', v_invoice.total_ttc_cents),
    'buyer', v_invoice.buyer,
    'service_date', v_invoice.service_date,
    'payment_ref', v_invoice.payment_ref,
    'subject_id', private.invoice_subject_id(v_invoice),
    'replaces', v_invoice.replaces,
    'replacement_number', (select number from public.invoices where id = v_invoice.replaced_by),
    'credit_note', (
      select jsonb_build_object('number', number, 'issued_on', issued_on, 'reason', reason)
      from public.credit_notes where invoice_id = p_invoice_id),
    'payments', private.payments_of(p_invoice_id, v_staff),
    'refunds', array(
      select private.refund_item(r) from public.refunds r
      where invoice_id = any (p_invoice_id || array(select id from public.invoices where replaced_by = p_invoice_id))
      order by position),
    'attempt_number', coalesce(v_attempt.number, 0),
    'live_attempt_id', case when v_mine and v_attempt.closed_at is null then v_attempt.id end,
    'failure_message', case when v_owed then v_attempt.failure_message end,
    'is_mine', v_mine,
    'client_id', v_invoice.user_id,
    'client', case when not v_mine then private.client_summary(v_invoice.user_id) end,
    'pay_by', case when v_mine and v_owed then case when private.has_processor() then 'card' else 'transfer' end end,
    'takes_transfer', v_at_desk,
    'can_record_payment', v_staff and v_at_desk and v_invoice.total_ttc_cents > 0 and v_invoice.replaced_by is null,
    'email_to', (select email from public.profiles where id = v_invoice.user_id and v_staff),
    'can_void', v_staff and v_invoice.status <> 'void' and private.is_voided_directly(v_invoice));
end $$;

grant execute on function public.invoice_detail to authenticated;
