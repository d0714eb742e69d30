-- Invoices, and credit notes on their own date. Each side is added up apart, in its index's order.
create view private.daily_sales (day, activity, invoices, credit_notes, ht_cents) as
select issued_on, kind, count(*), 0::bigint as credit_notes, sum(total_ht_cents)
from public.invoices group by issued_on, kind
union all
select c.issued_on, i.kind, 0::bigint as invoices, count(*), -sum(i.total_ht_cents) as ht_cents
from public.credit_notes c join public.invoices i on i.id = c.invoice_id and i.status = 'void'
group by c.issued_on, i.kind;

create index invoices_by_day on public.invoices (issued_on, kind) include (total_ht_cents);
create index void_invoices on public.invoices (id) include (kind, total_ht_cents) where status = 'void';
create index on public.credit_notes (issued_on);

create function private.month_days(p_month date) returns daterange
language plpgsql stable set search_path = '' as $$
declare
  v_first date := date_trunc('month', p_month::timestamp);
begin
  if isfinite(p_month) is not true then perform private.refuse_invalid('month'); end if;
  return daterange(v_first, (v_first + interval '1 month')::date);
end $$;

-- Invoices, credit notes, payments and refunds by their Réunion date. It is one value, because a
-- reply made of rows stops at 1,000.
create function private.month_journal(p_days daterange) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    with entries (rank, type, day, invoice_id, number, sign, cash_cents, method, note) as (
      select 1, 'invoice'::text, issued_on, id, number, 1, null::int, null::public.payment_method, null::text
      from public.invoices
      union all
      select 3, 'credit_note'::text, issued_on, invoice_id, number, -1, null::int, null::public.payment_method, reason
      from public.credit_notes
      union all
      -- A reversal is a negative payment.
      select case kind when 'refund' then 4 else 2 end, case kind when 'refund' then kind else 'payment' end,
        day, invoice_id, reference, null, cash_cents, method, note
      from private.money_movements where cash_cents <> 0)
    select coalesce(jsonb_agg(jsonb_strip_nulls(jsonb_build_object(
      'type', e.type, 'day', e.day, 'number', e.number, 'invoice_id', i.id, 'invoice_number', i.number,
      'buyer_name', i.buyer_name, 'siren', i.siren, 'client_account', i.client_account,
      'activity', i.activity, 'label', coalesce(e.note, i.label),
      'ht_cents', e.sign * i.total_ht_cents, 'vat_rate_bp', abs(e.sign) * i.vat_rate_bp,
      'vat_cents', e.sign * i.vat_cents, 'ttc_cents', e.sign * i.total_ttc_cents, 'on_debits', i.on_debits,
      'due_date', case when e.type = 'invoice' then i.due_date end,
      'cash_cents', e.cash_cents, 'method', e.method))
      order by e.day, e.rank, e.number, e.cash_cents < 0, i.position), '[]')
    from entries e, private.booked_invoice(e.invoice_id) i
    where e.day >= lower(p_days) and e.day < upper(p_days));
end $$;

create function public.billing_journal(p_month date) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return private.month_journal(private.month_days(p_month));
end $$;

grant execute on function public.billing_journal to authenticated;
