create function private.plan_months(p_plan public.domiciliation_plan) returns int
language sql immutable as $$ select case p_plan when 'monthly' then 1 else 12 end $$;

-- Null while the centre does not sell the plan.
create function private.plan_price_cents(p_plan public.domiciliation_plan) returns int
language plpgsql stable set search_path = '' as $$
begin
  return (
    select case p_plan when 'monthly' then domiciliation_monthly_cents else domiciliation_yearly_cents end
    from public.centre);
end $$;

-- The plans on sale. A saving is before VAT, against paying month by month.
create function private.domiciliation_plans() returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(jsonb_agg(jsonb_build_object(
      'plan', plan, 'price', private.price(cents),
      'saving_cents', greatest(0, private.plan_months(plan) * private.plan_price_cents('monthly') - cents)
    ) order by plan), '[]')
    from unnest(enum_range(null::public.domiciliation_plan)) plan, private.plan_price_cents(plan) cents
    where cents is not null);
end $$;

-- The first renewal after a day. Each one counts from the activation day, never from the renewal
-- before it, so the 31st comes back after a shorter month.
create function private.renewal_after(p_activated_on date, p_plan public.domiciliation_plan, p_day date)
returns date language plpgsql immutable set search_path = '' as $$
declare
  v_months int := private.plan_months(p_plan);
  v_elapsed int := 12 * (extract(year from p_day) - extract(year from p_activated_on))
    + extract(month from p_day) - extract(month from p_activated_on);
  v_whole int := v_elapsed - v_elapsed % v_months;
  v_renewal date := p_activated_on + make_interval(months => v_whole);
begin
  if v_renewal > p_day then return v_renewal; end if;
  return p_activated_on + make_interval(months => v_whole + v_months);
end $$;

-- The last day of service after a termination today: the end of a period, three months in at least.
create function private.notice_ends_on(f public.domiciliation_files) returns date
language sql stable as $$
  select private.renewal_after(coalesce(f.renews_from, f.activated_on), f.plan,
    greatest(private.today(), f.next_renewal - 1, (f.activated_on + interval '3 months')::date - 1)) - 1
$$;

-- How late an invoice may be without suspending its contract.
create function private.grace_days() returns int language sql immutable as $$ select 15 $$;

create function private.suspends_domiciliation(i public.invoices) returns boolean
language sql stable as $$
  select i.kind = 'domiciliation' and i.status in ('unpaid', 'processing')
    and i.due_date < private.today() - private.grace_days()
$$;

create function private.late_domiciliation_invoices(p_file_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(jsonb_agg(private.invoice_summary(i) order by p.starts_on), '[]')
    from private.domiciliation_periods p join public.invoices i on i.id = p.invoice_id
    where p.file_id = p_file_id and private.suspends_domiciliation(i));
end $$;

-- Judged from the dates, so that a late job never lets the centre certify what is no longer true.
create function private.is_certifiable(f public.domiciliation_files) returns boolean
language sql stable as $$
  select f.status = 'active' and f.user_id is not null and coalesce(f.ends_on >= private.today(), true)
    and private.late_domiciliation_invoices(f.id) = '[]'
$$;

create function private.domiciliation_document_types() returns public.document_type[]
language sql immutable as $$ select '{registration_extract,id_card}'::public.document_type[] $$;

create function private.domiciliation_document_fault(d public.documents) returns text
language sql stable as $$
  select case
    when private.document_json(d) ->> 'expiry' = 'expired' then 'expired'
    when d.type = 'registration_extract'
      and private.reunion_date(d.uploaded_at) + interval '3 months' < private.today() then 'too_old' end
$$;

-- What stands between a file and its submission, as [{ code, type, name }].
create function private.domiciliation_blockers(f public.domiciliation_files) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    with attached as (
      select private.domiciliation_document_fault(d) as fault, d.type, d.name
      from public.documents d where d.user_id = f.user_id and d.id = any (f.document_ids)
    )
    select coalesce(jsonb_agg(jsonb_build_object(
      'code', 'domiciliation_document_' || fault, 'type', type, 'name', name) order by type, name), '[]')
    from (
      select * from attached where fault is not null
      union all
      select 'missing', wanted, null from unnest(private.domiciliation_document_types()) wanted
      where wanted not in (select type from attached)) blockers);
end $$;

-- Worded here, so that the text kept as evidence is the very one that the client ticked.
create function private.consent_texts(f public.domiciliation_files) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'fr', format('J’ai lu et j’accepte ce contrat. Je le signe électroniquement pour %s, '
      'que j’ai le pouvoir d’engager.', f.legal_name),
    'en', format('I have read and accept this contract. I sign it electronically for %s, '
      'which I have the authority to bind.', f.legal_name))
$$;
