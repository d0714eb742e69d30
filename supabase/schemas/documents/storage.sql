-- Keys in `files` are <client id>/<folder>/<uuid>.<ext>. What staff send a client goes in that
-- client's folders, so a client never reads outside their own.
create view private.file_folders (folder, client_adds, staff_add) as values
  ('documents', true, false),
  ('attachments', true, true),
  ('signatures', false, false),
  ('contracts', false, true),
  ('invoices', false, false),
  ('domiciliation', false, false);

create function private.may_upload(p_key text) returns boolean
language plpgsql stable security definer set search_path = '' as $$
declare
  v_owner text := split_part(p_key, '/', 1);
begin
  return p_key ~ '^[0-9a-f-]{36}/[a-z]+/[0-9a-f-]{36}\.(pdf|jpe?g|png)$'
    and exists (
      select from private.file_folders
      where folder = split_part(p_key, '/', 2)
        and (client_adds and v_owner = private.uid()::text or staff_add and private.is_staff()))
    -- 100 uploads an hour for each client. Storage stamps its rows with the real clock, and '0'
    -- follows '/', so the range is the client's whole folder.
    and 100 > (
      select count(*) from storage.objects
      where bucket_id = 'files' and created_at > now() - interval '1 hour'
        and name collate "C" between v_owner || '/' and v_owner || '0');
end $$;
grant execute on function private.may_upload to authenticated;

create policy "Add to an open folder" on storage.objects for insert to authenticated
with check (bucket_id = 'files' and private.may_upload(name));

create policy "Clients read their folders" on storage.objects for select to authenticated
using (bucket_id = 'files' and split_part(name, '/', 1) = (select private.uid())::text);

-- Files that a client made reach staff only through the policies of the topic they were sent to.
create policy "Staff read what the centre made" on storage.objects for select to authenticated
using (
  (select private.is_staff()) and (
    bucket_id = 'room-photos'
    or bucket_id = 'files' and (
      split_part(name, '/', 2) in ('contracts', 'invoices', 'domiciliation')
      or owner_id = (select private.uid())::text)));

create policy "Staff add room photos" on storage.objects for insert to authenticated
with check (bucket_id = 'room-photos' and (select private.is_staff()));

-- Proves that a submitted key is a real upload in the given client's folder.
create function private.require_upload(
  p_key text, p_owner_id uuid, p_folder text, out mime text, out size_bytes int
) language plpgsql set search_path = '' as $$
begin
  select metadata ->> 'mimetype', (metadata ->> 'size')::int into mime, size_bytes
  from storage.objects
  where bucket_id = 'files' and name = p_key
    and starts_with(name, p_owner_id || '/' || p_folder || '/');
  if not found then
    perform private.refuse('file_missing', 'This file was not uploaded', p_status => 404);
  end if;
  if size_bytes = 0 then
    perform private.refuse('file_empty', 'This file is empty', p_status => 400);
  end if;
end $$;
