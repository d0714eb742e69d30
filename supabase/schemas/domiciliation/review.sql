-- The facts of a submission that a client can change before sending it again.
create function private.submitted_facts(f public.domiciliation_files) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'legal_name', f.legal_name, 'legal_form', f.legal_form, 'registration_no', f.registration_no,
    'manager_name', f.manager_name, 'plan', f.plan, 'price_cents', f.price_cents)
$$;

create function public.reject_domiciliation(p_file_id uuid, p_reason text, p_request_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_reason text;
begin
  perform private.require_staff();
  if private.replay(p_request_id, 'reject_domiciliation') is null then
    perform private.require_domiciliation_allows(private.lock_domiciliation(p_file_id), 'decide');
    v_reason := private.required_text(p_reason, 'reason', 500);
    update public.domiciliation_files f set
      status = 'rejected', staff_reason = v_reason, contract_pdf_key = null, contract_sha256 = null,
      rejection = jsonb_build_object(
        'reason', v_reason, 'at', private.now(), 'facts', private.submitted_facts(f), 'documents', documents)
    where id = p_file_id;
    perform private.mail_domiciliation_decision(p_file_id);
    perform private.remember(p_request_id, '{}');
  end if;
  return public.domiciliation_file(p_file_id);
end $$;

grant execute on function public.reject_domiciliation to authenticated;

-- Why a dossier under review was rejected before, and what has changed since.
create function private.resubmission_json(f public.domiciliation_files) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_before jsonb := f.rejection -> 'documents';
begin
  if f.rejection is null or not private.domiciliation_allows(f.status, 'decide') then return null; end if;
  return jsonb_build_object(
    'reason', f.rejection -> 'reason',
    'rejected_at', f.rejection -> 'at',
    'changes', array(
      select jsonb_build_object('field', key, 'from', f.rejection -> 'facts' -> key, 'to', value)
      from jsonb_each(private.submitted_facts(f)) where value <> f.rejection -> 'facts' -> key),
    'added_documents', array(
      select d ->> 'name' from jsonb_array_elements(f.documents) d
      where not v_before @> jsonb_build_array(
        jsonb_build_object('file_key', d -> 'file_key', 'type', d -> 'type', 'expires_on', d -> 'expires_on'))),
    'removed_documents', array(
      select d ->> 'name' from jsonb_array_elements(v_before) d
      where not f.documents @> jsonb_build_array(jsonb_build_object('id', d -> 'id'))));
end $$;
