-- What every e-mail about a dossier names, and links to.
create function private.dossier_heading(f public.domiciliation_files) returns jsonb
language sql stable as $$ select jsonb_build_object('id', f.id, 'legal_name', f.legal_name) $$;

-- A dossier that ends before its activation never domiciled anyone.
create function private.mail_domiciliation_decision(p_file_id uuid) returns void
language sql set search_path = '' as $$
  select private.mail_client(user_id, 'file_decided', private.dossier_heading(f) || jsonb_build_object(
    'status', case when status = 'ended' and activated_on is null then 'cancelled' else status::text end,
    'reason', staff_reason))
  from public.domiciliation_files f where id = p_file_id
$$;

create function private.mail_domiciliation_step(p_file_id uuid, p_step text) returns void
language sql set search_path = '' as $$
  select private.mail_centre('file_received', private.dossier_heading(f) || jsonb_build_object(
    'step', p_step, 'client_name', p.full_name))
  from public.domiciliation_files f join public.profiles p on p.id = f.user_id where f.id = p_file_id
$$;
