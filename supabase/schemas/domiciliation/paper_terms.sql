-- Only YYYY-MM-DD, since Postgres would read 03/02/2027 as 2 March.
create function private.optional_day(p_value text, p_field text) returns date
language plpgsql set search_path = '' as $$
begin
  if p_value !~ '^([0-9]{4}-[0-9]{2}-[0-9]{2})?$' then raise invalid_datetime_format; end if;
  return nullif(p_value, '')::date;
exception when data_exception then
  perform private.refuse_invalid(p_field);
end $$;

-- The company and the terms of a contract signed on paper, each checked by itself, by column.
create function private.paper_terms(p_typed jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_plan text := private.required_text(p_typed ->> 'plan', 'plan', 20);
begin
  if v_plan not in ('monthly', 'yearly') then perform private.refuse_invalid('plan'); end if;
  if p_typed ->> 'price_cents' !~ '^([0-9]{1,8}|100000000)$' then perform private.refuse_invalid('price_cents'); end if;
  return jsonb_build_object(
    'legal_name', private.required_text(p_typed ->> 'legal_name', 'company_name', 120),
    'legal_form', private.optional_text(p_typed ->> 'legal_form', 'legal_form', 120),
    'registration_no',
      private.required_text(private.optional_registration(p_typed ->> 'registration_no'), 'registration_no', 14),
    'manager_name', private.required_text(p_typed ->> 'manager_name', 'manager_name', 120),
    'plan', v_plan,
    'price_cents', (p_typed ->> 'price_cents')::int,
    'activated_on',
      private.optional_day(private.required_text(p_typed ->> 'activated_on', 'activated_on', 30), 'activated_on'),
    'next_renewal', private.optional_day(p_typed ->> 'next_renewal', 'next_renewal'));
end $$;

-- Makes such terms a running contract. With no price it takes today's, and with no next renewal
-- the first that is not past. Nothing before that renewal is ever invoiced.
create function private.scheduled_contract(f public.domiciliation_files) returns public.domiciliation_files
language plpgsql set search_path = '' as $$
declare
  v_today date := private.today();
begin
  if f.activated_on < '1950-01-01' then perform private.refuse_invalid('activated_on'); end if;
  if f.activated_on > v_today then
    perform private.refuse('contract_not_begun', 'This contract has not begun', '{"field": "activated_on"}', 400);
  end if;
  if f.next_renewal < v_today then
    perform private.refuse('renewal_past', 'The next renewal is past',
      jsonb_build_object('field', 'next_renewal', 'day', f.next_renewal), 400);
  end if;
  if f.next_renewal > v_today + interval '3 years' then
    perform private.refuse('renewal_too_far', 'The next renewal is over 3 years away',
      jsonb_build_object('field', 'next_renewal', 'day', f.next_renewal), 400);
  end if;
  f.price_cents := coalesce(f.price_cents, private.plan_price_cents(f.plan));
  perform private.required_text(f.price_cents::text, 'price_cents', 9);
  f.next_renewal := coalesce(f.next_renewal, private.renewal_after(f.activated_on, f.plan, v_today - 1));
  f.renews_from := nullif(f.next_renewal, private.renewal_after(f.activated_on, f.plan, f.next_renewal - 1));
  return f;
end $$;

-- Stores such contracts for clients who are locked, under lock_companies. It tells nobody.
create function private.add_paper_contracts(p_contracts public.domiciliation_files[]) returns void
language plpgsql set search_path = '' as $$
begin
  insert into public.domiciliation_files (
    id, user_id, legal_name, legal_form, registration_no, manager_name, plan, price_cents,
    activated_on, next_renewal, renews_from, status, steps_done, entered_at)
  select id, user_id, legal_name, legal_form, registration_no, manager_name, plan, price_cents,
    activated_on, next_renewal, renews_from, 'active', 3, private.now()
  from unnest(p_contracts);
  perform private.grant_role(id, 'domiciled') from public.profiles
  where id = any (array(select user_id from unnest(p_contracts))) and not 'domiciled' = any (roles) order by id;
end $$;
