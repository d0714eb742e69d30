create function private.dossier_alert(p_kind text, f public.domiciliation_files) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'kind', p_kind, 'id', f.id, 'params', jsonb_build_object('fileId', f.id), 'company', f.legal_name)
$$;

-- Home's alerts about domiciled companies. A client may give up on a rejected dossier, so that one
-- goes after 30 days.
create function private.domiciliation_alerts(p_user_id uuid) returns jsonb[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    (select private.dossier_alert('contract', f) from public.domiciliation_files f
    where user_id = p_user_id and status = 'approved' limit 3)
    union all
    (select private.dossier_alert('dossier_rejected', f) from public.domiciliation_files f
    where user_id = p_user_id and status = 'rejected' and status_at > private.now() - interval '30 days' limit 3)
    union all
    (select private.dossier_alert('id_expired', f) from public.domiciliation_files f
    where user_id = p_user_id and private.is_id_expired(f) limit 3)
    union all
    (select private.dossier_alert('post', f) || jsonb_build_object('count', count(*))
    from public.domiciliation_files f join public.mail_notices n on n.file_id = f.id
    where f.user_id = p_user_id and n.collected_at is null
    group by f.id limit 3));
end $$;
