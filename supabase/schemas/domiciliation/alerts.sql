-- Home's alerts about domiciled companies.
create function private.domiciliation_alerts(p_user_id uuid) returns jsonb[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    (select jsonb_build_object(
      'kind', 'contract', 'id', id, 'params', jsonb_build_object('fileId', id), 'company', legal_name)
    from public.domiciliation_files where user_id = p_user_id and status = 'approved' limit 3)
    union all
    (select jsonb_build_object(
      'kind', 'post', 'id', f.id, 'params', jsonb_build_object('fileId', f.id),
      'company', f.legal_name, 'count', count(*))
    from public.domiciliation_files f join public.mail_notices n on n.file_id = f.id
    where f.user_id = p_user_id and n.collected_at is null
    group by f.id limit 3));
end $$;
