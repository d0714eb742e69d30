create type public.document_type as enum (
  'registration_extract', 'id_card', 'proof_of_address', 'liability_insurance', 'other');

create table public.documents (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  type public.document_type not null,
  name text not null check (char_length(name) between 1 and 120),
  file_key text not null,
  mime text not null,
  size_bytes int not null,
  expires_on date,
  uploaded_at timestamptz not null default private.now()
);
create index on public.documents (user_id);

alter table public.documents enable row level security;
grant select on public.documents to authenticated;
create policy "Owner reads" on public.documents for select to authenticated
using (user_id = (select private.uid()));

-- A document is valid through its expiry day.
create function private.document_json(d public.documents) returns jsonb
language sql stable as $$
  select to_jsonb(d) - 'user_id' || jsonb_build_object('expiry', case
    when d.expires_on < private.today() then 'expired'
    when d.expires_on <= private.today() + 30 then 'soon'
    when d.expires_on is not null then 'valid' end)
$$;

create function public.my_documents() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  return jsonb_build_object('items', (
    select coalesce(jsonb_agg(private.document_json(d) order by uploaded_at desc, id), '[]')
    from public.documents d where user_id = v_user));
end $$;

-- Adds a document, or with p_document_id edits one; p_file_key then replaces its file.
create function public.save_document(
  p_type public.document_type, p_name text, p_request_id uuid,
  p_file_key text default null, p_expires_on date default null, p_document_id uuid default null,
  p_was jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_first jsonb := private.replay(p_request_id, 'save_document');
  v_stored public.documents;
  v_document public.documents;
begin
  if v_first is not null then return v_first; end if;
  if p_type is null then perform private.refuse_invalid('type'); end if;
  if p_expires_on not between '1900-01-01' and '2200-01-01' then
    perform private.refuse_invalid('expires_on');
  end if;
  perform private.lock_profile(v_user);

  if p_document_id is not null then
    select * into v_stored from public.documents
    where id = p_document_id and user_id = v_user for update;
    if not found then perform private.refuse_not_found(); end if;
  elsif (select count(*) from public.documents where user_id = v_user) >= 100 then
    perform private.refuse('too_many_documents', 'The limit is 100 documents', '{"max": 100}');
  end if;

  v_stored.id := coalesce(p_document_id, gen_random_uuid());
  v_document := private.merge_edit(v_stored,
    jsonb_build_object('type', p_type, 'name', private.required_text(p_name, 'name', 120), 'expires_on', p_expires_on)
      || jsonb_strip_nulls(jsonb_build_object('file_key', p_file_key)),
    case when p_document_id is not null then p_was end);
  if p_document_id is null or v_document.file_key <> v_stored.file_key then
    select mime, size_bytes, private.now() into v_document.mime, v_document.size_bytes, v_document.uploaded_at
    from private.require_upload(p_file_key, v_user, 'documents');
  end if;

  insert into public.documents (id, user_id, type, name, expires_on, file_key, mime, size_bytes, uploaded_at)
  values (
    v_stored.id, v_user, v_document.type, v_document.name, v_document.expires_on,
    v_document.file_key, v_document.mime, v_document.size_bytes, v_document.uploaded_at)
  on conflict (id) do update set
    type = excluded.type, name = excluded.name, expires_on = excluded.expires_on,
    file_key = excluded.file_key, mime = excluded.mime, size_bytes = excluded.size_bytes,
    uploaded_at = excluded.uploaded_at
  returning * into v_document;
  return private.remember(p_request_id, private.document_json(v_document));
end $$;

-- Applications and domiciliation files each refuse, by trigger, the deletion of one they use.
create function public.delete_document(p_document_id uuid, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_first jsonb := private.replay(p_request_id, 'delete_document');
begin
  if v_first is not null then return v_first; end if;
  perform private.lock_profile(v_user);
  delete from public.documents where id = p_document_id and user_id = v_user;
  if not found then perform private.refuse_not_found(); end if;
  return private.remember(p_request_id, '{}');
end $$;

grant execute on function public.my_documents, public.save_document, public.delete_document
to authenticated;

-- A submission stores this copy of its documents, so later changes never alter what staff review.
create function private.pin_documents(p_user_id uuid, p_document_ids uuid[]) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_documents public.documents[];
begin
  if cardinality(p_document_ids) > 10 then
    perform private.refuse('too_many_attached', 'The limit is 10 documents', '{"max": 10}', 400);
  end if;
  v_documents := array(
    select d from public.documents d where user_id = p_user_id and id = any (p_document_ids)
    order by type, id for share);
  if cardinality(v_documents) <> (select count(*) from (select distinct unnest(p_document_ids)) ids) then
    perform private.refuse('document_missing', 'A document does not exist', p_status => 404);
  end if;
  return (select coalesce(jsonb_agg(private.document_json(d)), '[]') from unnest(v_documents) d);
end $$;
