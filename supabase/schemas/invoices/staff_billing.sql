create function public.issue_invoice(
  p_user_id uuid, p_lines jsonb, p_due_date date, p_request_id uuid, p_service_date date default null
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
  return private.remember(p_request_id, private.invoice_summary(v_invoice));
end $$;

-- A room's or a stall's invoice goes only with what it is for.
create function private.is_voided_directly(i public.invoices) returns boolean
language sql immutable as $$ select i.kind in ('domiciliation', 'other') $$;

create function public.void_invoice(p_invoice_id uuid, p_reason text) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  if not private.is_voided_directly(private.lock_invoice(p_invoice_id)) then
    perform private.refuse('void_by_cancelling', 'Cancel the booking or the stall instead');
  end if;
  perform private.void_invoice(p_invoice_id, private.required_text(p_reason, 'reason', 500));
  return (select private.invoice_summary(i) from public.invoices i where id = p_invoice_id);
end $$;

-- A month's invoices, credit notes, payments and refunds by their Réunion date. It is one value,
-- because a reply made of rows stops at 1,000.
create function public.billing_journal(p_month date) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_from date := date_trunc('month', p_month::timestamp);
  v_until date := v_from + interval '1 month';
  v_from_at timestamptz := private.reunion_instant(v_from, '00:00');
  v_until_at timestamptz := private.reunion_instant(v_until, '00:00');
begin
  perform private.require_staff();
  if p_month is null then perform private.refuse_invalid('month'); end if;
  return (
    with entries (rank, type, day, invoice_id, number, sign, cash_cents, method, note) as (
      select 1, 'invoice', issued_on, id, number, 1, null::int, null::public.payment_method, null::text
      from public.invoices where issued_on >= v_from and issued_on < v_until
      union all
      select 2, 'payment', private.reunion_date(paid_at), invoice_id, reference, null, amount_cents, method, null
      from public.payments where paid_at >= v_from_at and paid_at < v_until_at
      union all
      select 3, 'credit_note', issued_on, invoice_id, number, -1, null, null, reason
      from public.credit_notes where issued_on >= v_from and issued_on < v_until
      union all
      select 4, 'refund', private.reunion_date(refunded_at), invoice_id, reference, null, -amount_cents, method, null
      from public.refunds where refunded_at >= v_from_at and refunded_at < v_until_at)
    select coalesce(jsonb_agg(jsonb_strip_nulls(jsonb_build_object(
      'type', e.type, 'day', e.day, 'number', e.number, 'invoice_number', i.number,
      'buyer_name', private.buyer_name(i), 'siren', i.buyer ->> 'siren',
      'label', coalesce(e.note, i.lines -> 0 ->> 'label'),
      'ht_cents', e.sign * i.total_ht_cents, 'vat_rate_bp', abs(e.sign) * i.vat_rate_bp,
      'vat_cents', e.sign * i.vat_cents, 'ttc_cents', e.sign * i.total_ttc_cents,
      'due_date', case when e.type = 'invoice' then i.due_date end,
      'cash_cents', e.cash_cents, 'method', e.method)) order by e.day, e.rank, e.number), '[]')
    from entries e join public.invoices i on i.id = e.invoice_id);
end $$;
create index on public.invoices (issued_on);
create index on public.credit_notes (issued_on);

grant execute on function public.issue_invoice, public.void_invoice, public.billing_journal to authenticated;
