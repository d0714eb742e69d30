-- Revenue before VAT by month and activity, net of credit notes.
create function private.revenue_by_month(p_months date[]) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    with sold as (
      select date_trunc('month', day::timestamp)::date as month, activity, sum(ht_cents) as cents
      from private.daily_sales where day >= p_months[1] group by 1, 2)
    select jsonb_build_object('month', month, 'ht_cents', jsonb_object_agg(activity, coalesce(cents, 0)))
    from unnest(p_months) month cross join unnest(enum_range(null::public.invoice_kind)) activity
    left join sold using (month, activity) group by month order by month));
end $$;

-- Arrivals and departures as the legal lists count them, and the companies left at each month's end.
create function private.domiciled_by_month(p_months date[]) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_before int := (select count(*) from private.present_on(p_months[1]) where activated_on < p_months[1]);
begin
  return to_jsonb(array(
    with moved as (
      select date_trunc('month', m.day::timestamp)::date as month, m.movement
      from generate_series(1, cardinality(p_months), 3) n, private.movements(p_months[n]) m
    ), counted as (
      select month, count(*) filter (where movement = 'arrival') as arrivals,
        count(*) filter (where movement = 'departure') as departures
      from unnest(p_months) month left join moved using (month) group by month)
    select to_jsonb(c) || jsonb_build_object('companies', v_before + sum(arrivals - departures) over (order by month))
    from counted c order by month));
end $$;

-- What is left to pay, VAT included, by days past the due date. The first band is not late.
create function private.owed_by_age() returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_today date := private.today();
begin
  return to_jsonb(array(
    select jsonb_build_object(
      'from_days', from_days, 'to_days', to_days, 'count', coalesce(sum(count), 0), 'cents', coalesce(sum(cents), 0))
    from (values (null, 0), (1, 30), (31, 60), (61, 90), (91, null)) band (from_days, to_days)
    left join (
      select due_date, count(*), sum(balance_cents) as cents from public.invoices
      where status in ('unpaid', 'processing') group by due_date
    ) owed on (v_today - due_date between from_days and to_days) is not false
    group by from_days, to_days order by to_days));
end $$;

-- The Figures screen: this month and the eleven before it.
create function public.staff_figures() returns jsonb
language plpgsql security definer set search_path = '' set jit = off set max_parallel_workers_per_gather = 0 as $$
declare
  v_staff uuid := private.require_staff();
  v_today date := private.today();
  v_months date[] := array(
    select (date_trunc('month', v_today::timestamp) + n * interval '1 month')::date from generate_series(-11, 0) n);
begin
  return jsonb_build_object(
    'today', v_today,
    'revenue', private.revenue_by_month(v_months),
    'occupancy', jsonb_build_object(
      'year', private.occupancy(v_months[1], v_today), 'month', private.occupancy(v_today - 29, v_today)),
    'markets', private.market_results(v_months[1]),
    'domiciled', private.domiciled_by_month(v_months),
    'owed', private.owed_by_age(),
    'refunds_owed_cents', (select coalesce(sum(amount_cents), 0) from public.refunds where refunded_at is null));
end $$;

grant execute on function public.staff_figures to authenticated;
