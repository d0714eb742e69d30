create function private.require_room_for_company(p_user_id uuid, p_file_id uuid, p_registration_no text)
returns void language plpgsql set search_path = '' as $$
declare
  v_others text[] := array(
    select left(registration_no, 9) from public.domiciliation_files
    where user_id = p_user_id and status <> 'ended' and id is distinct from p_file_id);
begin
  if left(p_registration_no, 9) = any (v_others) then
    perform private.refuse('company_already_filed', 'You already have a file for this company');
  end if;
  if cardinality(v_others) >= 50 then
    perform private.refuse('too_many_domiciliations', 'The limit is 50 companies', '{"max": 50}');
  end if;
end $$;

-- A SIREN or a SIRET as its digits, or null when blank.
create function private.optional_registration(p_typed text) returns text
language plpgsql set search_path = '' as $$
declare
  v_number text := regexp_replace(
    private.plain_letters(private.optional_text(p_typed, 'registration_no', 30)), '[\s.-]', '', 'g');
begin
  if not private.is_registration(v_number) then perform private.refuse_invalid('registration_no'); end if;
  return v_number;
end $$;

-- Starts a draft, or with p_file_id corrects one.
create function public.save_domiciliation_company(
  p_legal_name text, p_legal_form text, p_registration_no text, p_manager_name text,
  p_request_id uuid, p_file_id uuid default null, p_was jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_id uuid := private.replay(p_request_id, 'save_domiciliation_company') ->> 'id';
  f public.domiciliation_files;
begin
  if v_id is not null then return public.domiciliation_file(v_id); end if;
  perform private.lock_profile(v_user);
  f.id := gen_random_uuid();
  if p_file_id is not null then f := private.lock_own_domiciliation(p_file_id, v_user, 'edit'); end if;
  f := private.merge_edit(f, jsonb_build_object(
    'legal_name', private.required_text(p_legal_name, 'legal_name', 120),
    'legal_form', private.required_text(p_legal_form, 'legal_form', 120),
    'registration_no', private.required_text(private.optional_registration(p_registration_no), 'registration_no', 14),
    'manager_name', private.required_text(p_manager_name, 'manager_name', 120)
  ), case when p_file_id is not null then p_was end);
  perform private.require_room_for_company(v_user, p_file_id, f.registration_no);

  insert into public.domiciliation_files (id, user_id, legal_name, legal_form, registration_no, manager_name)
  values (f.id, v_user, f.legal_name, f.legal_form, f.registration_no, f.manager_name)
  on conflict (id) do update set
    legal_name = excluded.legal_name, legal_form = excluded.legal_form,
    registration_no = excluded.registration_no, manager_name = excluded.manager_name;
  perform private.remember(p_request_id, jsonb_build_object('id', f.id));
  return public.domiciliation_file(f.id);
end $$;

create function private.require_plan_price(p_plan public.domiciliation_plan) returns int
language plpgsql set search_path = '' as $$
declare
  v_cents int := private.plan_price_cents(p_plan);
begin
  if p_plan is null then perform private.refuse_invalid('plan'); end if;
  if v_cents is null then perform private.refuse('plan_unavailable', 'This plan is not on sale'); end if;
  return v_cents;
end $$;

create function public.save_domiciliation_plan(p_file_id uuid, p_plan public.domiciliation_plan)
returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_own_domiciliation(p_file_id, private.require_user(), 'edit');
  perform private.require_plan_price(p_plan);
  update public.domiciliation_files set plan = p_plan, steps_done = greatest(steps_done, 2)
  where id = p_file_id;
  return public.domiciliation_file(p_file_id);
end $$;

-- A draft may be incomplete, and only ever holds documents that are the client's own.
create function public.save_domiciliation_documents(p_file_id uuid, p_document_ids uuid[])
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  perform private.lock_own_domiciliation(p_file_id, v_user, 'edit');
  if cardinality(p_document_ids) > 10 then
    perform private.refuse('too_many_attached', 'The limit is 10 documents', '{"max": 10}', 400);
  end if;
  update public.domiciliation_files set steps_done = 3, document_ids = array(
    select d.id from public.documents d where d.user_id = v_user and d.id = any (p_document_ids))
  where id = p_file_id;
  return public.domiciliation_file(p_file_id);
end $$;

-- p_price_cents is the price before VAT that the client saw; the file keeps it for good.
create function public.submit_domiciliation(p_file_id uuid, p_request_id uuid, p_price_cents int default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_file public.domiciliation_files;
  v_blocker jsonb;
begin
  if private.replay(p_request_id, 'submit_domiciliation') is not null then
    return public.domiciliation_file(p_file_id);
  end if;
  v_file := private.lock_own_domiciliation(p_file_id, v_user, 'edit');
  perform private.limit_per_hour('submit_domiciliation', 60);

  -- Pinning locks the documents, so those that are checked are those that are kept.
  v_file.document_ids := array(select id from public.documents where id = any (v_file.document_ids));
  v_file.documents := private.pin_documents(v_user, v_file.document_ids);
  v_blocker := private.domiciliation_blockers(v_file) -> 0;
  if v_blocker is not null then
    perform private.refuse(v_blocker ->> 'code',
      'A document blocks submission: ' || coalesce(v_blocker ->> 'name', v_blocker ->> 'type'),
      v_blocker - 'code', 400);
  end if;
  v_file.price_cents := private.require_plan_price(v_file.plan);
  if p_price_cents <> v_file.price_cents then
    perform private.refuse('plan_price_changed', 'The price has changed', private.price(v_file.price_cents));
  end if;

  update public.domiciliation_files set
    status = 'submitted', submitted_at = private.now(), staff_reason = null, steps_done = 3,
    document_ids = v_file.document_ids, documents = v_file.documents, price_cents = v_file.price_cents,
    id_expires_on = private.id_expiry(v_file.documents)
  where id = p_file_id;
  perform private.mail_domiciliation_step(p_file_id,
    case when v_file.status = 'rejected' then 'resubmitted' else 'submitted' end);
  perform private.remember(p_request_id, '{}');
  return public.domiciliation_file(p_file_id);
end $$;

-- Until it is signed, a file binds nobody.
create function public.delete_domiciliation(p_file_id uuid, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_first jsonb := private.replay(p_request_id, 'delete_domiciliation');
begin
  if v_first is not null then return v_first; end if;
  perform private.lock_own_domiciliation(p_file_id, v_user, 'delete');
  delete from public.domiciliation_files where id = p_file_id;
  return private.remember(p_request_id, '{}');
end $$;

grant execute on function
  public.save_domiciliation_company, public.save_domiciliation_plan, public.save_domiciliation_documents,
  public.submit_domiciliation, public.delete_domiciliation
to authenticated;

-- Joining the profile lets the documents go when their whole account does.
create function private.keep_domiciliation_document() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  v_company text;
begin
  select f.legal_name into v_company
  from public.domiciliation_files f join public.profiles p on p.id = f.user_id
  where f.user_id = old.user_id and old.id = any (f.document_ids)
    and f.status in ('submitted', 'approved', 'signed');
  if found then
    perform private.refuse('document_in_domiciliation', 'Used in a domiciliation file',
      jsonb_build_object('legal_name', v_company));
  end if;
  return old;
end $$;

create trigger keep_for_domiciliation before delete on public.documents
for each row execute function private.keep_domiciliation_document();
