-- Before an account is deleted: unsigned files go, and signed ones end and stay.
create function private.end_domiciliations(p_user_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.lock_profile(p_user_id);
  delete from public.domiciliation_files
  where user_id = p_user_id and private.domiciliation_allows(status, 'delete');
  perform private.close_domiciliation(f, null) from public.domiciliation_files f
  where user_id = p_user_id and private.domiciliation_allows(status, 'end');
end $$;
