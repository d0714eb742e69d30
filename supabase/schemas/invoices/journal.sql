-- A month's invoices, credit notes, payments and refunds by their Réunion date. It is one value,
-- because a reply made of rows stops at 1,000.
create function public.billing_journal(p_month date) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_from date := date_trunc('month', p_month::timestamp);
  v_until date := v_from + interval '1 month';
begin
  perform private.require_staff();
  if p_month is null then perform private.refuse_invalid('month'); end if;
  return (
    with entries (rank, type, day, invoice_id, number, sign, cash_cents, method, note) as (
      select 1, 'invoice', issued_on, id, number, 1, null::int, null::public.payment_method, null::text
      from public.invoices where issued_on >= v_from and issued_on < v_until
      union all
      select 3, 'credit_note', issued_on, invoice_id, number, -1, null, null, reason
      from public.credit_notes where issued_on >= v_from and issued_on < v_until
      union all
      -- A reversal is a negative payment.
      select case kind when 'refund' then 4 else 2 end, case kind when 'refund' then kind else 'payment' end,
        day, invoice_id, reference, null, cash_cents, method, note
      from private.money_movements where cash_cents <> 0 and day >= v_from and day < v_until)
    select coalesce(jsonb_agg(jsonb_strip_nulls(jsonb_build_object(
      'type', e.type, 'day', e.day, 'number', e.number, 'invoice_number', i.number,
      'buyer_name', private.buyer_name(i), 'siren', i.buyer ->> 'siren',
      'label', coalesce(e.note, i.lines -> 0 ->> 'label'),
      'ht_cents', e.sign * i.total_ht_cents, 'vat_rate_bp', abs(e.sign) * i.vat_rate_bp,
      'vat_cents', e.sign * i.vat_cents, 'ttc_cents', e.sign * i.total_ttc_cents,
      'due_date', case when e.type = 'invoice' then i.due_date end,
      'cash_cents', e.cash_cents, 'method', e.method))
      order by e.day, e.rank, e.number, e.cash_cents < 0, i.position), '[]')
    from entries e join public.invoices i on i.id = e.invoice_id);
end $$;
create index on public.invoices (issued_on);
create index on public.credit_notes (issued_on);

grant execute on function public.billing_journal to authenticated;
