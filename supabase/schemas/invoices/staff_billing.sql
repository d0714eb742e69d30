-- p_expected_ttc_cents is the total that staff confirmed.
create function public.issue_invoice(
  p_user_id uuid, p_lines jsonb, p_due_date date, p_request_id uuid, p_service_date date default null,
  p_expected_ttc_cents int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_invoice public.invoices;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'issue_invoice');
  if v_first is not null then return v_first; end if;
  if (p_due_date between private.today() and '2200-01-01') is not true then
    perform private.refuse('due_date_invalid', 'The due date is today or later', p_status => 400);
  end if;
  if p_service_date not between '2000-01-01' and '2200-01-01' then
    perform private.refuse_invalid('service_date');
  end if;
  v_invoice := private.issue_invoice(p_user_id, 'other', p_lines, p_due_date, p_service_date);
  if v_invoice.total_ttc_cents <> p_expected_ttc_cents then
    perform private.refuse('total_changed', 'The total has changed', private.price(v_invoice.total_ht_cents));
  end if;
  return private.remember(p_request_id, private.invoice_summary(v_invoice));
end $$;

-- A room's or a stall's invoice goes only with what it is for. A deleted account leaves no
-- application, and no booking to come, that staff could cancel.
create function private.is_voided_directly(i public.invoices) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return i.kind in ('domiciliation', 'other') or i.user_id is null
    and not exists (select from public.bookings where invoice_id = i.id and status = 'confirmed');
end $$;

create function public.void_invoice(p_invoice_id uuid, p_reason text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_invoice public.invoices;
  v_reason text;
begin
  perform private.require_staff();
  v_invoice := private.lock_invoice(p_invoice_id);
  if not private.is_voided_directly(v_invoice) then
    perform private.refuse('void_by_cancelling', 'Cancel the booking or the stall instead');
  end if;
  v_reason := private.required_text(p_reason, 'reason', 500);
  if v_invoice.status <> 'void' then
    perform private.void_invoice(p_invoice_id, v_reason);
    select * into v_invoice from public.invoices where id = p_invoice_id;
    perform private.mail_invoice(v_invoice);
  end if;
  return private.invoice_summary(v_invoice);
end $$;

grant execute on function public.issue_invoice, public.void_invoice to authenticated;
