-- The last day on which one of these pinned IDs is valid. Null when one of them has no date.
create function private.id_expiry(p_documents jsonb) returns date
language sql stable set search_path = '' as $$
  select nullif(max(coalesce(d ->> 'expires_on', 'infinity')::date), 'infinity')
  from jsonb_array_elements(p_documents) d where d ->> 'type' = 'id_card'
$$;

create function private.is_id_expired(f public.domiciliation_files) returns boolean
language sql stable as $$
  select private.domiciliation_allows(f.status, 'serve') and coalesce(f.id_expires_on < private.today(), false)
$$;

-- A contract signed on paper starts with no ID in its dossier.
create function private.wants_id(f public.domiciliation_files) returns boolean
language sql stable as $$
  select private.is_id_expired(f)
    or private.domiciliation_allows(f.status, 'serve') and not f.documents @> '[{"type": "id_card"}]'
$$;

-- The new ID joins the dossier's evidence, where the old one stays.
create function public.send_domiciliation_id(p_file_id uuid, p_document_id uuid, p_request_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_pinned jsonb;
begin
  if private.replay(p_request_id, 'send_domiciliation_id') is null then
    if not private.wants_id(private.lock_own_domiciliation(p_file_id, v_user, 'serve')) then
      perform private.refuse('id_not_needed', 'The centre already holds a valid ID');
    end if;
    v_pinned := private.pin_documents(v_user, array[p_document_id]);
    if v_pinned -> 0 ->> 'type' <> 'id_card' then
      perform private.refuse('domiciliation_document_missing', 'This is not an ID', '{"type": "id_card"}', 400);
    end if;
    if private.id_expiry(v_pinned) < private.today() then
      perform private.refuse('domiciliation_document_expired', 'This ID has expired',
        jsonb_build_object('name', v_pinned -> 0 -> 'name'), 400);
    end if;
    update public.domiciliation_files
    set documents = v_pinned || documents, id_expires_on = private.id_expiry(v_pinned) where id = p_file_id;
    perform private.mail_domiciliation_step(p_file_id, 'id');
    perform private.remember(p_request_id, '{}');
  end if;
  return public.domiciliation_file(p_file_id);
end $$;

-- For an ID that staff have seen at the desk and keep on paper.
create function public.record_id_expiry(p_file_id uuid, p_expires_on date, p_was jsonb default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files;
begin
  perform private.require_staff();
  if p_expires_on is null or p_expires_on not between '1900-01-01' and '2200-01-01' then
    perform private.refuse_invalid('expires_on');
  end if;
  v_file := private.merge_edit(
    private.lock_running_domiciliation(p_file_id), jsonb_build_object('id_expires_on', p_expires_on), p_was);
  update public.domiciliation_files set id_expires_on = v_file.id_expires_on where id = p_file_id;
  return public.domiciliation_file(p_file_id);
end $$;

grant execute on function public.send_domiciliation_id, public.record_id_expiry to authenticated;

create index domiciliation_ids_to_request on public.domiciliation_files (id_expires_on)
where status in ('active', 'suspended') and id_requested_for is distinct from id_expires_on;

-- One e-mail for each ID that has expired. It waits for no lock, and leaves those for the next run.
create function public.request_new_ids() returns bigint
language sql security definer set search_path = '' as $$
  with requested as (
    update public.domiciliation_files f set id_requested_for = id_expires_on
    where id = any (array(
      select d.id from public.domiciliation_files d join public.profiles p on p.id = d.user_id
      where status in ('active', 'suspended') and id_requested_for is distinct from id_expires_on
        and id_expires_on < private.today()
      limit 500 for key share of p skip locked for no key update of d skip locked))
    returning user_id, private.dossier_heading(f) || jsonb_build_object('expired_on', id_expires_on) as data)
  select count(*) from requested, private.mail_client(user_id, 'id_requested', data)
$$;
