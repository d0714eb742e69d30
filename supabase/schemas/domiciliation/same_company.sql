-- Whatever starts a contract takes this before any profile, so that no company gets two. A unique
-- index cannot do it: a centre may already hold two contracts for one company.
create function private.lock_companies() returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock(hashtextextended('companies', 0))
$$;

-- The other open dossiers for the company of an open dossier, running ones first.
create function private.same_company_json(f public.domiciliation_files) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    select jsonb_build_object(
      'id', id, 'legal_name', legal_name, 'status', status, 'client', private.client_summary(user_id),
      'is_running', private.domiciliation_allows(status, 'serve'))
    from public.domiciliation_files
    where left(registration_no, 9) = left(f.registration_no, 9) and id is distinct from f.id
      and status not in ('draft', 'rejected', 'ended') and f.status not in ('rejected', 'ended')
      and coalesce(ends_on >= private.today(), true)
    order by status desc, created_at limit 5));
end $$;

-- Call it under lock_companies.
create function private.require_only_contract(f public.domiciliation_files) returns void
language plpgsql set search_path = '' as $$
declare
  v_other jsonb := private.same_company_json(f) -> 0;
begin
  if v_other -> 'is_running' = 'true' then
    perform private.refuse('company_already_domiciled', 'This company already has a running contract',
      jsonb_build_object('id', v_other -> 'id', 'legal_name', v_other -> 'legal_name'));
  end if;
end $$;
