-- Where each file in Storage stands. Hosted projects may not index Storage's own table, so this
-- copy is what housekeeping and the upload limits read.
create table private.stored_files (
  key text not null,
  bucket text not null,
  client_id uuid,
  size_bytes bigint not null,
  created_at timestamptz not null,
  -- Uploaded until something uses it, released when the last use ends, then condemned: handed to
  -- the jobs function, after which nothing can use it.
  state text not null check (state in ('uploaded', 'used', 'released', 'condemned')),
  remove_at timestamptz,
  primary key (key, bucket)
);
create index on private.stored_files (client_id);
create index on private.stored_files (remove_at) where remove_at is not null;

create table private.file_uses (
  key text not null,
  table_name text not null,
  row_id text not null,
  is_shared boolean not null
);
create index on private.file_uses (key);
create index on private.file_uses (row_id);

alter table private.stored_files enable row level security;
alter table private.file_uses enable row level security;

create function private.client_of_key(p_key text) returns uuid
language sql immutable as $$
  select case when p_key ~ '^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/' then left(p_key, 36) end::uuid
$$;

-- An upload has 30 days to be used. One that arrives for a deleted account never will be, unless
-- it is a paper of the centre's own.
create function private.note_stored_file() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  v_client uuid := private.client_of_key(new.name);
  v_is_used boolean := exists (select from private.file_uses where key = new.name);
  v_wait interval := case
    when v_client is null or exists (select from public.profiles where id = v_client)
      or private.is_centre_paper(new.name) then '30 days'
    else '0' end;
begin
  insert into private.stored_files as f (key, bucket, client_id, size_bytes, created_at, state, remove_at)
  values (
    new.name, new.bucket_id, v_client, coalesce((new.metadata ->> 'size')::bigint, 0), new.created_at,
    case when v_is_used then 'used' else 'uploaded' end,
    -- Storage stamps its rows with the real clock.
    case when not v_is_used then private.now() + (new.created_at - now()) + v_wait end)
  on conflict (key, bucket) do update set
    size_bytes = excluded.size_bytes, created_at = excluded.created_at,
    remove_at = case when f.state = 'uploaded' then excluded.remove_at else f.remove_at end;
  return null;
end $$;

create function private.forget_stored_file() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.stored_files where key = old.name and bucket = old.bucket_id;
  return null;
end $$;

create trigger note_stored_file after insert or update of metadata, created_at on storage.objects
for each row when (new.bucket_id in ('files', 'room-photos')) execute function private.note_stored_file();
create trigger forget_stored_file after delete on storage.objects
for each row execute function private.forget_stored_file();

create function private.refuse_missing_file() returns void
language sql set search_path = '' as $$
  select private.refuse('file_missing', 'This file was not uploaded', p_status => 404)
$$;

-- Proves that a file is stored, and keeps housekeeping away from it until the transaction ends.
create function private.lock_stored_file(p_bucket text, p_key text) returns void
language plpgsql set search_path = '' as $$
begin
  perform from private.stored_files where key = p_key and bucket = p_bucket and state <> 'condemned' for update;
  if not found then perform private.refuse_missing_file(); end if;
end $$;

create function private.release_uploads() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update private.stored_files set state = 'released', remove_at = private.now()
  where client_id = old.id and state = 'uploaded';
  return null;
end $$;

create trigger release_uploads after delete on public.profiles
for each row execute function private.release_uploads();

-- SQL may not delete from Storage, so these give the keys that an Edge Function must remove. A key
-- comes again until it has gone.
create function private.condemn_files(p_bucket text, p_client_id uuid default null) returns jsonb
language sql set search_path = '' as $$
  with condemned as (
    update private.stored_files set state = 'condemned'
    where bucket = p_bucket and key = any (array(
      select key from private.stored_files
      where remove_at <= private.now() and bucket = p_bucket and (p_client_id is null or client_id = p_client_id)
      order by remove_at limit 1000 for update skip locked))
    returning key)
  select coalesce(jsonb_agg(key), '[]') from condemned
$$;

create function public.unused_files() returns jsonb
language sql security definer set search_path = '' as $$ select private.condemn_files('files') $$;

create function public.unused_room_photos() returns jsonb
language sql security definer set search_path = '' as $$ select private.condemn_files('room-photos') $$;
