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

-- The storage keys of a client's signed files. The folder still names the client once the
-- account is gone, so this answers the same before and after deletion.
create function private.domiciliation_evidence(p_user_id uuid) returns setof text
language sql stable set search_path = '' as $$
  select distinct key
  from public.domiciliation_files f, unnest(
    array[f.contract_pdf_key, f.signature_key, f.signed_copy_key]
    || array(select jsonb_array_elements(f.documents) ->> 'file_key')) key
  where (f.user_id = p_user_id or split_part(f.contract_pdf_key, '/', 1) = p_user_id::text)
    and not private.domiciliation_allows(f.status, 'delete') and key is not null
$$;

create index domiciliation_folders on public.domiciliation_files (split_part(contract_pdf_key, '/', 1));
