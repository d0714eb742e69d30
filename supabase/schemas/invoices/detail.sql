-- The booking, application or domiciliation file that an invoice bills.
create function private.invoice_subject_id(i public.invoices) returns uuid
language plpgsql stable set search_path = '' as $$
begin
  case i.kind
    when 'room' then return (select id from public.bookings where invoice_id = i.id);
    when 'stall' then return (select id from public.applications where invoice_id = i.id);
    when 'domiciliation' then return (select file_id from private.domiciliation_periods where invoice_id = i.id);
    else return null;
  end case;
end $$;

create function public.invoice_detail(p_invoice_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_staff boolean := private.is_staff();
  v_by_card boolean := private.has_processor();
  v_invoice public.invoices;
  v_attempt private.payment_attempts;
  v_mine boolean;
  v_owed boolean;
begin
  select * into v_invoice from public.invoices where id = p_invoice_id and (user_id = v_user or v_staff);
  if not found then perform private.refuse_not_found(); end if;
  v_mine := v_invoice.user_id is not distinct from v_user;
  v_owed := v_invoice.status in ('unpaid', 'processing');
  select * into v_attempt from private.payment_attempts
  where invoice_id = p_invoice_id order by number desc limit 1;

  return private.invoice_summary(v_invoice) || jsonb_build_object(
    'lines', v_invoice.lines,
    'price', jsonb_build_object(
      'ht_cents', v_invoice.total_ht_cents, 'vat_rate_bp', v_invoice.vat_rate_bp,
      'vat_cents', v_invoice.vat_cents, 'ttc_cents', v_invoice.total_ttc_cents),
    'buyer', v_invoice.buyer,
    'service_date', v_invoice.service_date,
    'payment_ref', v_invoice.payment_ref,
    'subject_id', private.invoice_subject_id(v_invoice),
    'credit_note', (
      select jsonb_build_object('number', number, 'issued_on', issued_on, 'reason', reason)
      from public.credit_notes where invoice_id = p_invoice_id),
    'payments', array(
      select jsonb_build_object(
        'id', id, 'amount_cents', amount_cents, 'method', method, 'reference', reference, 'paid_at', paid_at)
      from public.payments where invoice_id = p_invoice_id order by created_at),
    'refunds', array(
      select private.refund_json(r) from public.refunds r where invoice_id = p_invoice_id order by created_at),
    'attempt_number', coalesce(v_attempt.number, 0),
    'failure_message', case when v_owed then v_attempt.failure_message end,
    'is_mine', v_mine,
    'client', case when not v_mine then private.client_summary(v_invoice.user_id) end,
    'pay_by', case when v_mine and v_owed then case when v_by_card then 'card' else 'transfer' end end,
    'can_record_payment', v_staff and v_owed and not v_by_card,
    'can_void', v_staff and v_invoice.status <> 'void' and private.is_voided_directly(v_invoice));
end $$;

grant execute on function public.invoice_detail to authenticated;
