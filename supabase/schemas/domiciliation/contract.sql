-- The domiciliation function asks this, as its caller, before it opens an uploaded contract.
create function public.check_contract_upload(p_file_id uuid, p_key text) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return to_jsonb(private.require_upload(p_key, (private.readable_domiciliation(p_file_id)).user_id, 'contracts'));
end $$;

-- For the server alone, which has read and hashed the contract. Approving again replaces the
-- contract until it is signed.
create function public.approve_domiciliation(p_file_id uuid, p_key text, p_sha256 text, p_was jsonb default null)
returns void language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files := private.lock_domiciliation(p_file_id);
begin
  if v_file.contract_pdf_key = p_key then return; end if;
  perform private.require_domiciliation_allows(v_file, 'decide');
  perform private.merge_edit(v_file, jsonb_build_object('contract_pdf_key', p_key), p_was);
  update public.domiciliation_files set status = 'approved', contract_pdf_key = p_key, contract_sha256 = p_sha256
  where id = p_file_id;
  perform private.mail_domiciliation_decision(p_file_id);
end $$;

-- p_contract_sha256 names the contract that the client read, and p_consent_language the consent
-- that they ticked. Only the domiciliation function stores signatures, once it has seen ink.
create function public.sign_domiciliation(
  p_file_id uuid, p_contract_sha256 text, p_consent_language text, p_signature_key text, p_request_id uuid
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_file public.domiciliation_files;
  v_consent text;
begin
  if private.replay(p_request_id, 'sign_domiciliation') is not null then
    return public.domiciliation_file(p_file_id);
  end if;
  v_file := private.lock_own_domiciliation(p_file_id, v_user, 'sign');
  if p_contract_sha256 is distinct from v_file.contract_sha256 then
    perform private.refuse('contract_replaced', 'The centre has replaced the contract');
  end if;
  v_consent := private.consent_texts(v_file) ->> p_consent_language;
  if v_consent is null then
    perform private.refuse('consent_required', 'Signing needs the consent', p_status => 400);
  end if;
  perform private.require_upload(p_signature_key, v_user, 'signatures');

  update public.domiciliation_files f set
    status = 'signed', signed_at = private.now(), signature_key = p_signature_key,
    signer_name = p.full_name, signer_email = p.email, consent_text = v_consent
  from public.profiles p where f.id = p_file_id and p.id = v_user;
  perform private.mail_domiciliation_step(p_file_id, 'signed');
  perform private.remember(p_request_id, '{}');
  return public.domiciliation_file(p_file_id);
end $$;

create function public.domiciliation_pdf_source(p_file_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files := private.readable_domiciliation(p_file_id);
begin
  return jsonb_build_object(
    'file', v_file, 'centre', (select c from public.centre c), 'today', private.today(),
    'can_certify', private.is_certifiable(v_file));
end $$;

grant execute on function
  public.check_contract_upload, public.sign_domiciliation, public.domiciliation_pdf_source
to authenticated;

create function public.keep_signed_copy(p_file_id uuid, p_key text) returns void
language sql security definer set search_path = '' as $$
  update public.domiciliation_files set signed_copy_key = p_key where id = p_file_id
$$;

-- A file keeps only its latest certificate.
create function public.keep_certificate(p_file_id uuid, p_key text) returns void
language sql security definer set search_path = '' as $$
  update public.domiciliation_files set certificate_key = p_key where id = p_file_id;
$$;
