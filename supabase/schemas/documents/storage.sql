-- Keys in `files` are <client id>/<folder>/<uuid>.<ext>. What staff send a client goes in that
-- client's folders, so a client never reads outside their own.
create view private.file_folders as select * from (values
  ('documents', true, false, false),
  ('attachments', true, true, false),
  ('signatures', false, false, false),
  ('contracts', false, true, true),
  ('invoices', false, false, true),
  ('domiciliation', false, false, true)
) f (folder, client_adds, staff_add, is_centre_paper);

create function private.is_centre_paper(p_key text) returns boolean
language sql stable set search_path = '' as $$
  select exists (select from private.file_folders where folder = split_part(p_key, '/', 2) and is_centre_paper)
$$;

-- The code of the reason why the caller may not upload to this key, or null. Storage only ever
-- answers "refused", so the app asks here for the cause.
create function public.upload_refusal(p_key text) returns text
language plpgsql stable security definer set search_path = '' as $$
declare
  v_client uuid := private.client_of_key(p_key);
  v_is_own boolean := v_client = private.uid();
begin
  if v_client is null or p_key !~ '^[^/]+/[a-z]+/[0-9a-f-]{36}\.(pdf|jpe?g|png)$' or not exists (
    select from private.file_folders
    where folder = split_part(p_key, '/', 2) and (client_adds and v_is_own or staff_add and private.is_staff()))
  then
    return 'upload_refused';
  end if;
  -- Storage stamps its rows with the real clock. A full folder never holds up what staff send.
  return (
    select case
      when v_is_own and sum(size_bytes) filter (where state in ('uploaded', 'used')) >= 2 * 1024 ^ 3
        then 'storage_full'
      when count(*) filter (where created_at > now() - interval '1 hour') >= 100 then 'too_many_uploads' end
    from private.stored_files where client_id = v_client);
end $$;

create function private.is_released(p_key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from private.stored_files where key = p_key and state in ('released', 'condemned'))
$$;

create function private.is_shared_with_staff(p_key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select private.is_centre_paper(p_key) or exists (select from private.file_uses where key = p_key and is_shared)
$$;

grant execute on function public.upload_refusal, private.is_released, private.is_shared_with_staff
to authenticated;

create policy "Add to an open folder" on storage.objects for insert to authenticated
with check (bucket_id = 'files' and public.upload_refusal(name) is null);

-- A released file is closed at once, without waiting for housekeeping. Storage's owner is a login.
create policy "Clients read their folders, and staff what is shared or theirs" on storage.objects
for select to authenticated
using (
  bucket_id = 'files'
  and (
    split_part(name, '/', 1) = (select private.uid())::text
    or (select private.is_staff()) and (owner_id = (select auth.uid())::text or private.is_shared_with_staff(name)))
  and not private.is_released(name));

create policy "Staff add room photos" on storage.objects for insert to authenticated
with check (bucket_id = 'room-photos' and (select private.is_staff()));

create policy "Staff read room photos" on storage.objects for select to authenticated
using (bucket_id = 'room-photos' and (select private.is_staff()));

-- Proves that a submitted key is a real upload in the given client's folder.
create function private.require_upload(
  p_key text, p_owner_id uuid, p_folder text, out mime text, out size_bytes int
) language plpgsql set search_path = '' as $$
begin
  select metadata ->> 'mimetype', (metadata ->> 'size')::int into mime, size_bytes
  from storage.objects
  where bucket_id = 'files' and name = p_key
    and starts_with(name, p_owner_id || '/' || p_folder || '/');
  if not found then perform private.refuse_missing_file(); end if;
  perform private.lock_stored_file('files', p_key);
  if size_bytes = 0 then
    perform private.refuse('file_empty', 'This file is empty', p_status => 400);
  end if;
end $$;
