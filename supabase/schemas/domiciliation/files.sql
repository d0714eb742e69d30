create type public.domiciliation_plan as enum ('monthly', 'yearly');
create type public.domiciliation_status as enum (
  'draft', 'submitted', 'approved', 'rejected', 'signed', 'active', 'suspended', 'ended');

create table public.domiciliation_files (
  id uuid primary key default gen_random_uuid(),
  -- The law keeps a signed file after its client has gone.
  user_id uuid references public.profiles on delete set null,
  legal_name text not null check (char_length(legal_name) between 1 and 120),
  -- Only a contract signed on paper can lack it.
  legal_form text check (char_length(legal_form) between 1 and 120),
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
  -- The submission that staff last rejected, with their reason.
  rejection jsonb,
  -- Set when staff imported or entered a contract signed on paper. Its copy, which can also be a
  -- picture, then goes in contract_pdf_key.
  entered_at timestamptz,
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
  -- The day that renewals count from, when it is not activated_on.
  renews_from date,
  -- The last day of service, once notice is given or the file has ended.
  ends_on date,
  -- The last day of the manager's ID, and the one after which a new ID was last asked for.
  id_expires_on date,
  id_requested_for date,
  created_at timestamptz not null default private.now()
);
create index on public.domiciliation_files (user_id);
create index on public.domiciliation_files (status, next_renewal);
create index domiciliation_sirens on public.domiciliation_files (left(registration_no, 9));

-- One invoice for each period, however often the job runs.
create table private.domiciliation_periods (
  file_id uuid not null references public.domiciliation_files,
  starts_on date not null,
  invoice_id uuid not null unique references public.invoices,
  primary key (file_id, starts_on)
);

alter table public.domiciliation_files enable row level security;
alter table private.domiciliation_periods enable row level security;
grant select on public.domiciliation_files to authenticated;
create policy "Owner reads, and staff once it is submitted" on public.domiciliation_files
for select to authenticated
using (user_id = (select private.uid()) or status <> 'draft' and (select private.is_staff()));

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

create function private.lock_running_domiciliation(p_file_id uuid) returns public.domiciliation_files
language plpgsql set search_path = '' as $$
declare
  v_file public.domiciliation_files := private.lock_domiciliation(p_file_id);
begin
  perform private.require_domiciliation_allows(v_file, 'serve');
  return v_file;
end $$;
