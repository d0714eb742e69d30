-- Uploads that were submitted or sent to the centre: staff may read them, and they are kept.
create table private.shared_files (key text primary key);

-- Uploads that may have lost their last use.
create table private.discarded_files (key text primary key);

alter table private.shared_files enable row level security;
alter table private.discarded_files enable row level security;

create function private.share_with_staff(p_key text) returns void
language sql strict set search_path = '' as $$
  insert into private.shared_files values (p_key) on conflict do nothing
$$;

create function private.discard_file(p_key text) returns void
language sql strict set search_path = '' as $$
  insert into private.discarded_files values (p_key) on conflict do nothing
$$;

create function private.is_shared_with_staff(p_key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from private.shared_files where key = p_key)
$$;
grant execute on function private.is_shared_with_staff to authenticated;

create policy "Staff read what was sent to them" on storage.objects for select to authenticated
using (bucket_id = 'files' and (select private.is_staff()) and private.is_shared_with_staff(name));

create view private.files_in_use (key) as
select key from private.shared_files union all select file_key from public.documents;

-- Keys for the jobs function to remove, since SQL may not delete from Storage. An upload that was
-- never used goes after 30 days.
create function public.unused_files() returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.discarded_files
  select name from storage.objects o
  where bucket_id = 'files'
    and created_at < private.now() - interval '30 days'
    and split_part(name, '/', 2) in (select folder from private.file_folders where client_adds or staff_add)
    and not exists (select from private.files_in_use u where u.key = o.name)
  on conflict do nothing;

  delete from private.discarded_files d
  where exists (select from private.files_in_use u where u.key = d.key)
    or not exists (select from storage.objects where bucket_id = 'files' and name = key);
  return (select coalesce(jsonb_agg(key), '[]') from (select key from private.discarded_files limit 1000) batch);
end $$;
