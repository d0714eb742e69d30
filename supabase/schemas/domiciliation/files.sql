create type public.domiciliation_plan as enum ('monthly', 'yearly');
create type public.domiciliation_status as enum (
  'draft', 'submitted', 'approved', 'rejected', 'signed', 'active', 'suspended', 'ended');

create table public.domiciliation_files (
  id uuid primary key default gen_random_uuid(),
  -- The law keeps a signed file after its client has gone.
  user_id uuid references public.profiles on delete set null,
  legal_name text not null check (char_length(legal_name) between 1 and 120),
  legal_form text not null check (char_length(legal_form) between 1 and 120),
  registration_no text not null,
  manager_name text not null check (char_length(manager_name) between 1 and 120),
  plan public.domiciliation_plan not null default 'monthly',
  document_ids uuid[] not null default '{}',
  -- How many of company, plan and documents are saved: a draft reopens at the next one.
  steps_done int not null default 1,
  status public.domiciliation_status not null default 'draft',
  status_at timestamptz not null default private.now(),
  staff_reason text,
  -- The documents and the price before VAT, as they were at submission.
  documents jsonb not null default '[]',
  price_cents int,
  submitted_at timestamptz,
  contract_pdf_key text,
  contract_sha256 text,
  signature_key text,
  signed_at timestamptz,
  signer_name text,
  signer_email text,
  consent_text text,
  signed_copy_key text,
  certificate_key text,
  activated_on date,
  next_renewal date,
  -- The last day of service, once notice is given or the file has ended.
  ends_on date,
  created_at timestamptz not null default private.now()
);
create index on public.domiciliation_files (user_id);
create index on public.domiciliation_files (status, next_renewal);

-- One invoice for each period, however often the job runs.
create table private.domiciliation_periods (
  file_id uuid not null references public.domiciliation_files,
  starts_on date not null,
  invoice_id uuid not null unique references public.invoices,
  primary key (file_id, starts_on)
);

create table public.mail_notices (
  id uuid primary key default gen_random_uuid(),
  file_id uuid not null references public.domiciliation_files on delete cascade,
  received_at timestamptz not null default private.now(),
  sender text not null check (char_length(sender) between 1 and 120),
  note text check (char_length(note) <= 500),
  collected_at timestamptz
);
create index on public.mail_notices (file_id, received_at, id);
create index mail_notices_waiting on public.mail_notices (file_id) where collected_at is null;

alter table public.domiciliation_files enable row level security;
alter table private.domiciliation_periods enable row level security;
alter table public.mail_notices enable row level security;
grant select on public.domiciliation_files, public.mail_notices to authenticated;
create policy "Owner reads, and staff once it is submitted" on public.domiciliation_files
for select to authenticated
using (user_id = (select private.uid()) or status <> 'draft' and (select private.is_staff()));
create policy "Readers of the file read" on public.mail_notices for select to authenticated
using (exists (select from public.domiciliation_files f where f.id = file_id));

create function private.stamp_domiciliation_status() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.status_at := private.now();
  return new;
end $$;

create trigger stamp_status before update of status on public.domiciliation_files
for each row when (old.status <> new.status) execute function private.stamp_domiciliation_status();

-- The life of a file: the statuses in which each thing may be done to it.
create function private.domiciliation_allows(p_status public.domiciliation_status, p_action text)
returns boolean language sql immutable as $$
  select case p_action
    when 'edit' then p_status in ('draft', 'rejected')
    when 'delete' then p_status in ('draft', 'submitted', 'approved', 'rejected')
    when 'decide' then p_status in ('submitted', 'approved')
    when 'sign' then p_status = 'approved'
    when 'activate' then p_status = 'signed'
    when 'serve' then p_status in ('active', 'suspended')
    when 'end' then p_status in ('signed', 'active', 'suspended') end
$$;

create function private.require_domiciliation_allows(f public.domiciliation_files, p_action text)
returns void language plpgsql set search_path = '' as $$
begin
  if not private.domiciliation_allows(f.status, p_action) then
    perform private.refuse('domiciliation_status', format('This file is %s', f.status),
      jsonb_build_object('status', f.status));
  end if;
end $$;

create function private.lock_own_domiciliation(p_file_id uuid, p_user_id uuid, p_action text)
returns public.domiciliation_files language plpgsql set search_path = '' as $$
declare
  v_file public.domiciliation_files;
begin
  perform private.lock_profile(p_user_id);
  select * into v_file from public.domiciliation_files
  where id = p_file_id and user_id = p_user_id for no key update;
  if not found then perform private.refuse_not_found(); end if;
  perform private.require_domiciliation_allows(v_file, p_action);
  return v_file;
end $$;

-- For staff and the server. The client's profile comes first, since the file may be billed next.
create function private.lock_domiciliation(p_file_id uuid) returns public.domiciliation_files
language plpgsql set search_path = '' as $$
declare
  v_file public.domiciliation_files;
begin
  perform private.lock_profile(user_id) from public.domiciliation_files
  where id = p_file_id and user_id is not null;
  select * into v_file from public.domiciliation_files
  where id = p_file_id and status <> 'draft' for no key update;
  if not found then perform private.refuse_not_found(); end if;
  return v_file;
end $$;

create function private.mail_domiciliation_decision(p_file_id uuid) returns void
language sql set search_path = '' as $$
  select private.mail_client(user_id, 'file_decided',
    jsonb_build_object('status', status, 'legal_name', legal_name, 'reason', staff_reason))
  from public.domiciliation_files where id = p_file_id
$$;

create function private.mail_domiciliation_step(f public.domiciliation_files, p_step text)
returns void language sql set search_path = '' as $$
  select private.mail_centre('file_received',
    jsonb_build_object('step', p_step, 'legal_name', f.legal_name, 'client_name', full_name))
  from public.profiles where id = f.user_id
$$;
