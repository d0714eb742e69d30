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

create function private.login_lock(p_login_id uuid) returns bigint
language sql immutable as $$ select hashtextextended('account:' || p_login_id::text, 0) $$;

-- A person's calls share a lock that their deletion takes whole, so a call either ends before the
-- deletion begins or finds the account gone.
create function private.require_user() returns uuid
language plpgsql set search_path = '' as $$
declare
  v_login uuid := auth.uid();
  v_user uuid;
begin
  perform pg_advisory_xact_lock_shared(private.login_lock(v_login));
  v_user := private.uid();
  if v_user is null then
    perform private.refuse('session_ended', 'Sign in again', jsonb_build_object(
      'is_deleted', not exists (select from public.profiles where login_id = v_login)), 401);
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

-- In id order, so that two writes never each wait for a client that the other holds.
create function private.lock_profiles(p_user_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.profiles where id = any (p_user_ids) order by id for no key update;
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

create function private.profile_json(p public.profiles) returns jsonb
language sql stable as $$
  select to_jsonb(p) - '{search_text,login_id}'::text[] || jsonb_build_object('has_login', p.login_id is not null)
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
  return (select private.profile_json(p) from public.profiles p where id = v_user);
end $$;

grant execute on function public.my_profile to authenticated;
