-- A try is written as a failure before its password is checked, so tries sent together cannot
-- outrun the count. Addresses without an account are counted too, and lock like any other.
create table public.login_attempts (
  id bigint generated always as identity primary key,
  email text not null,
  at timestamptz not null default private.now(),
  success boolean not null default false,
  in_flight boolean not null default false,
  seen_by_hook boolean not null default false
);
create index on public.login_attempts (email, id);
create index on public.login_attempts (at);
alter table public.login_attempts enable row level security;

-- Five failures in a row within 15 minutes lock an address for 15 minutes from the fifth. Refused
-- tries are not written, so they never extend the lock.
create function private.login_standing(
  p_email text, p_count_in_flight boolean, out tries_left int, out locked_seconds int
) language sql stable set search_path = '' as $$
  with latest as (
    select * from public.login_attempts
    where email = p_email
      -- A try still in flight after a minute was abandoned, and stays a failure.
      and (p_count_in_flight or not in_flight or at < private.now() - interval '1 minute')
    order by id desc limit 5
  ), failures as (
    select at, at + interval '15 minutes' as counts_until from latest
    where id > all (select id from latest where success)
  )
  select
    5 - count(*) filter (where counts_until > private.now()),
    case when count(*) = 5 and min(counts_until) > max(at)
      then greatest(ceil(extract(epoch from max(counts_until) - private.now())), 0) else 0 end
  from failures
$$;

-- Gives the try's id, and how the address will stand if the password turns out wrong.
create function public.begin_login_attempt(p_email text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_email text := lower(private.required_text(p_email, 'email', 254));
  v_seconds int;
  v_id bigint;
begin
  perform pg_advisory_xact_lock(hashtextextended('login:' || v_email, 0));
  select locked_seconds into v_seconds from private.login_standing(v_email, true);
  if v_seconds > 0 then
    perform private.refuse('account_locked',
      format('Too many failed sign-ins. Try again in %s min', ceil(v_seconds / 60.0)),
      jsonb_build_object('locked_seconds', v_seconds), 429);
  end if;

  insert into public.login_attempts (email, in_flight) values (v_email, true) returning id into v_id;
  return jsonb_build_object(
    'id', v_id, 'email', v_email, 'if_wrong', private.login_standing(v_email, true));
end $$;

-- p_outcome is 'right', 'wrong', or 'unchecked' when Auth gave no verdict on the password.
create function public.end_login_attempt(p_id bigint, p_outcome text) returns void
language sql security definer set search_path = '' as $$
  delete from public.login_attempts where id = p_id and p_outcome = 'unchecked';
  update public.login_attempts set in_flight = false, success = (p_outcome = 'right') where id = p_id;
$$;

create function public.forget_old_login_attempts() returns void
language sql security definer set search_path = '' as $$
  delete from public.login_attempts where at < private.now() - interval '30 days'
$$;

-- Anyone with the public key can call Auth directly, so the lock also guards sessions themselves.
-- Tries in flight are left out here: the fifth may be the one that is opening this session.
create function private.refuse_locked_session() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if exists (
    select from auth.users u, private.login_standing(lower(u.email), false) s
    where u.id = new.user_id and s.locked_seconds > 0
  ) then
    raise exception 'Too many failed sign-ins';
  end if;
  return new;
end $$;

create trigger refuse_while_locked before insert on auth.sessions
for each row execute function private.refuse_locked_session();

create function private.lift_login_lock() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.login_attempts (email, success) values (lower(new.email), true);
  return new;
end $$;

-- A right code proves that the person holds the mailbox. Auth records it just before it opens the
-- session: by emptying the reset token, or by confirming a new account's address.
create trigger lift_lock_on_right_code after update on auth.users
for each row when (new.email is not null and (
  old.recovery_token <> '' and coalesce(new.recovery_token, '') = ''
  or old.email_confirmed_at is null and new.email_confirmed_at is not null))
execute function private.lift_login_lock();
