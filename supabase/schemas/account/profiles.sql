create table public.profiles (
  id uuid primary key default gen_random_uuid(),
  -- Null for a client whom staff added, until they claim the record. Equal to id for other sign-ups.
  login_id uuid unique references auth.users on delete cascade,
  email text,
  email_verified boolean not null default false,
  full_name text not null check (char_length(full_name) between 1 and 120),
  phone text check (phone ~ '^\+[0-9]{6,15}$'),
  company_name text check (char_length(company_name) <= 120),
  billing_address text check (char_length(billing_address) <= 300),
  siren text check (siren ~ '^[0-9]{9}$'),
  language text not null default 'fr' check (language in ('fr', 'en')),
  roles text[] not null default '{visitor}'
    check (roles <@ '{visitor,tenant,exhibitor,domiciled}'),
  is_staff boolean not null default false,
  created_at timestamptz not null default private.now(),
  constraint staff_have_a_login check (login_id is not null or not is_staff)
);
create index on public.profiles (email);
create unique index one_record_per_address on public.profiles (email) where login_id is null;

-- A verified account, or a record that staff added. An unverified sign-up is only a name that
-- someone typed.
create function private.is_client(p public.profiles) returns boolean
language sql immutable as $$ select p.email_verified or p.login_id is null $$;

-- The caller's profile, whose id is not always their login's.
-- A token outlives its sign-in by up to an hour, so auth.uid() alone would still admit a deleted
-- account or a phone signed out by a password change.
create function private.uid() returns uuid
language plpgsql stable security definer set search_path = '' as $$
declare
  v_login uuid := auth.uid();
  v_session uuid := auth.jwt() ->> 'session_id';
begin
  return (
    select p.id from public.profiles p
    where p.login_id = v_login
      and (v_session is null or exists (select from auth.sessions s where s.id = v_session)));
end $$;

create function private.is_staff() returns boolean
language plpgsql stable security definer set search_path = '' as $$
declare
  v_user uuid := private.uid();
begin
  return exists (select from public.profiles where id = v_user and is_staff);
end $$;

grant execute on function private.uid, private.is_staff to authenticated;

create function private.require_user() returns uuid
language plpgsql set search_path = '' as $$
declare
  v_user uuid := private.uid();
begin
  if v_user is null then
    perform private.refuse('session_ended', 'Sign in again', p_status => 401);
  end if;
  return v_user;
end $$;

create function private.require_staff() returns uuid
language plpgsql set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  if not private.is_staff() then
    perform private.refuse('staff_only', 'Only staff can do this', p_status => 403);
  end if;
  return v_user;
end $$;

-- The first lock of any write that counts or bills what a client holds.
create function private.lock_profile(p_user_id uuid) returns public.profiles
language plpgsql set search_path = '' as $$
declare
  v_profile public.profiles;
begin
  select * into v_profile from public.profiles where id = p_user_id for no key update;
  if not found then perform private.refuse_not_found(); end if;
  return v_profile;
end $$;

create function private.grant_role(p_user_id uuid, p_role text) returns void
language sql set search_path = '' as $$
  update public.profiles set roles = array_remove(roles, 'visitor') || p_role
  where id = p_user_id and not p_role = any (roles)
$$;

-- How a client appears on staff screens.
create function private.client_json(p public.profiles) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', p.id, 'full_name', p.full_name, 'company_name', p.company_name, 'email', p.email, 'phone', p.phone,
    'has_login', p.login_id is not null)
$$;

create function private.client_summary(p_user_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (select private.client_json(p) from public.profiles p where id = p_user_id);
end $$;

alter table public.profiles enable row level security;
grant select on public.profiles to authenticated;
create policy "Owner and staff read" on public.profiles for select to authenticated
using (id = (select private.uid()) or (select private.is_staff()));

create function public.my_profile() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  return (select to_jsonb(p) - 'search_text' from public.profiles p where id = v_user);
end $$;

create function public.update_billing(p_company_name text, p_billing_address text, p_siren text)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_company text := private.optional_text(p_company_name, 'company_name', 120);
  v_address text := private.optional_text(p_billing_address, 'billing_address', 300);
  v_siren text := nullif(regexp_replace(p_siren, '[\s.]', '', 'g'), '');
begin
  if v_company is not null and v_address is null then
    perform private.refuse('address_required', 'A company needs a billing address', p_status => 400);
  end if;
  if length(v_siren) <> 9 or not private.is_registration(v_siren) then
    perform private.refuse_invalid('siren');
  end if;
  update public.profiles
  set company_name = v_company, billing_address = v_address, siren = v_siren
  where id = v_user;
  return public.my_profile();
end $$;

grant execute on function public.my_profile, public.update_billing to authenticated;
