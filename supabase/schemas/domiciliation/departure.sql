-- Before an account is deleted: unsigned dossiers go, and signed ones end and stay, with any period
-- that has begun invoiced. It lists those that ended.
create function private.end_domiciliations(p_user_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_file public.domiciliation_files;
  v_ended jsonb := '[]';
begin
  delete from public.domiciliation_files
  where user_id = p_user_id and private.domiciliation_allows(status, 'delete');
  for v_file in
    select * from public.domiciliation_files
    where user_id = p_user_id and private.domiciliation_allows(status, 'end')
    order by id for no key update
  loop
    perform private.bill_domiciliation(v_file);
    perform private.close_domiciliation(v_file, null);
    v_ended := v_ended || jsonb_build_object('legal_name', v_file.legal_name);
  end loop;
  return v_ended;
end $$;
