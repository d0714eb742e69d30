create table private.stored_files (
  key text not null,
  bucket text not null,
  client_id uuid,
  size_bytes bigint not null,
  created_at timestamptz not null,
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

-- A photo given as its public address counted as used. It is named by its key like the others.
update public.rooms r set photo_url = o.name
from storage.objects o
where o.bucket_id = 'room-photos' and strpos(r.photo_url, '/room-photos/' || o.name) > 0;

insert into private.file_uses
select distinct key, table_name, id::text, table_name <> 'documents'
from (
  select file_key, 'documents', id from public.documents
  union all select jsonb_array_elements(pinned_documents) ->> 'file_key', 'applications', id from public.applications
  union all select unnest(attachment_keys), 'messages', id from public.messages
  union all select pdf_key, 'invoices', id from public.invoices
  union all select pdf_key, 'credit_notes', id from public.credit_notes
  union all select photo_url, 'rooms', id from public.rooms
  union all select jsonb_array_elements(documents) ->> 'file_key', 'domiciliation_files', id
  from public.domiciliation_files
  union all select
    unnest(array[contract_pdf_key, signature_key, signed_copy_key, case when user_id is not null then certificate_key end]),
    'domiciliation_files', id
  from public.domiciliation_files
) uses (key, table_name, id)
where key is not null;

-- What was once shared or discarded and has no use left goes at the next run of the jobs, as does
-- what a deleted account left. Any other unused upload keeps the rest of its 30 days.
insert into private.stored_files
select o.name, o.bucket_id, client_id, coalesce((o.metadata ->> 'size')::bigint, 0), o.created_at, state,
  case state when 'released' then private.now() when 'uploaded' then o.created_at + interval '30 days' end
from storage.objects o,
  lateral (
    select substring(o.name from '^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/')::uuid as client_id) folder,
  lateral (
    select case
      when exists (select from private.file_uses where key = o.name) then 'used'
      when exists (select from private.shared_files where key = o.name)
        or exists (select from private.discarded_files where key = o.name)
        or client_id is not null and not exists (select from public.profiles where id = client_id) then 'released'
      else 'uploaded' end as state) standing
where o.bucket_id in ('files', 'room-photos');
