-- When each month was last exported, and how many lines its journal had then.
create table private.exported_months (
  month date primary key,
  exported_at timestamptz not null,
  line_count int not null
);
alter table private.exported_months enable row level security;

-- The VAT in the first p_paid_cents of an invoice. Shares taken as differences of this add up to
-- the invoice's own VAT, whatever the instalments.
create function private.vat_within(p_paid_cents bigint, p_vat_cents bigint, p_ttc_cents bigint) returns bigint
language sql immutable as $$
  select coalesce((2 * p_paid_cents * p_vat_cents + p_ttc_cents) / nullif(2 * p_ttc_cents, 0), 0)
$$;

create function private.month_movements(p_days daterange) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    select jsonb_build_object(
      'type', m.kind, 'id', coalesce(m.refund_id, m.payment_id), 'day', m.day, 'method', m.method,
      'reference', m.reference, 'cash_cents', m.cash_cents, 'allocated_cents', m.allocated_cents,
      'invoice_number', i.number, 'buyer_name', i.buyer_name, 'client_account', i.client_account,
      'on_debits', i.on_debits, 'vat_rate_bp', i.vat_rate_bp,
      'vat_cents', private.vat_within(earlier.cents + m.allocated_cents, i.vat_cents, i.total_ttc_cents)
        - private.vat_within(earlier.cents, i.vat_cents, i.total_ttc_cents))
    from private.money_movements m, private.booked_invoice(m.invoice_id) i, lateral (
      select coalesce(sum(amount_cents), 0) as cents from private.allocations
      where invoice_id = m.invoice_id and position < m.position) earlier
    where m.day >= lower(p_days) and m.day < upper(p_days)
    order by m.day, m.position, i.position, m.refund_id));
end $$;

-- A month in a few sums. The journal only ever gains lines, so their count tells if it has changed.
create function public.month_summary(p_month date) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_days daterange := private.month_days(p_month);
begin
  return (
    select jsonb_build_object(
      'month', lower(v_days), 'invoices', sold.invoices, 'credit_notes', sold.credit_notes,
      'ht_cents', sold.cents, 'cash_cents', cashed.cents, 'line_count', sold.count + cashed.count,
      'exported_at', e.exported_at, 'has_changed', coalesce(e.line_count <> sold.count + cashed.count, false))
    from (
      select coalesce(sum(invoices), 0) as invoices, coalesce(sum(credit_notes), 0) as credit_notes,
        coalesce(sum(invoices + credit_notes), 0) as count, coalesce(sum(ht_cents), 0) as cents
      from private.daily_sales where day >= lower(v_days) and day < upper(v_days)
    ) sold cross join (
      select count(*), coalesce(sum(cash_cents), 0) as cents
      from private.money_movements where cash_cents <> 0 and day >= lower(v_days) and day < upper(v_days)
    ) cashed left join private.exported_months e on e.month = lower(v_days));
end $$;

-- All that the invoices function needs to write a month's tables, within its CPU time.
create function public.export_month(p_month date) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if (public.month_summary(p_month) ->> 'line_count')::int > 8000 then
    perform private.refuse('month_too_large', 'A month is exported up to 8,000 lines', '{"max": 8000}', 400);
  end if;
  -- One statement, so that the journal and the movements see the same moment.
  return (
    select jsonb_build_object(
      'centre', c, 'journal', private.month_journal(days), 'movements', private.month_movements(days))
    from public.centre c, private.month_days(p_month) days);
end $$;

-- The app calls this once it has made the ZIP, with the number of lines in that ZIP's journal.
create function public.mark_month_exported(p_month date, p_line_count int) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  if (p_line_count >= 0) is not true then perform private.refuse_invalid('line_count'); end if;
  insert into private.exported_months values (lower(private.month_days(p_month)), private.now(), p_line_count)
  on conflict (month) do update set exported_at = excluded.exported_at, line_count = excluded.line_count;
  return public.exported_months();
end $$;

-- When each month was last exported, by `YYYY-MM`.
create function public.exported_months() returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return (
    select coalesce(jsonb_object_agg(to_char(month, 'YYYY-MM'), exported_at), '{}') from private.exported_months);
end $$;

grant execute on function
  public.month_summary, public.export_month, public.mark_month_exported, public.exported_months
to authenticated;
