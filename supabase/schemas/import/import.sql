-- Plans an import, stores it when p_is_real, and gives its report: the counts, and for each row in
-- order whether it is new, known or at fault. Rows at fault are left out, and nobody is e-mailed.
create function private.run_import(p_rows jsonb, p_is_real boolean) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_clients public.profiles[];
  v_contracts public.domiciliation_files[];
  v_rows jsonb;
begin
  if jsonb_typeof(p_rows) is distinct from 'array' then perform private.refuse_invalid('rows'); end if;
  if jsonb_array_length(p_rows) > 2000 then
    perform private.refuse('too_many_rows', 'An import takes up to 2,000 rows', '{"max": 2000}', 400);
  end if;
  if p_is_real then
    perform private.lock_addresses();
    perform private.lock_companies();
  end if;

  select coalesce(array_agg(client) filter (where adds_client), '{}'),
    coalesce(array_agg(contract) filter (where adds_contract), '{}'),
    jsonb_agg(case when fault is not null then jsonb_build_object('status', 'fault', 'fault', fault)
      else jsonb_strip_nulls(jsonb_build_object(
        'status', case when adds_client or adds_contract then 'new' else 'known' end,
        'adds_client', adds_client, 'matched_by', matched_by,
        'client', case when matched_by is not null then private.client_summary((client).id) end,
        'contract', case when adds_contract then jsonb_build_object(
          'price_cents', (contract).price_cents, 'next_renewal', (contract).next_renewal) end)) end
      order by place)
  into v_clients, v_contracts, v_rows from private.plan_import(p_rows);
  if cardinality(v_contracts) > 0 then perform private.require_seller_identity(); end if;

  if p_is_real then
    insert into public.profiles (id, full_name, email, phone, company_name, billing_address, siren, roles)
    select id, full_name, email, phone, company_name, billing_address, siren, roles from unnest(v_clients);
    perform private.add_paper_contracts(v_contracts);
  end if;
  return jsonb_build_object(
    'clients', cardinality(v_clients), 'contracts', cardinality(v_contracts), 'rows', coalesce(v_rows, '[]'));
end $$;

-- A row has full_name, and any of email, phone, company_name, billing_address, registration_no,
-- legal_form, plan, price_cents, activated_on and next_renewal.
create function public.preview_import(p_rows jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return private.run_import(p_rows, false);
end $$;

create function public.import_clients(p_rows jsonb, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_first jsonb := private.replay(p_request_id, 'import_clients');
begin
  if v_first is not null then return v_first; end if;
  return private.remember(p_request_id, private.run_import(p_rows, true));
end $$;

grant execute on function public.preview_import, public.import_clients to authenticated;
