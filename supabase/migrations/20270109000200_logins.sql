-- Until now every profile was a login, under the same id.
alter table public.profiles
  drop constraint profiles_id_fkey,
  add column login_id uuid unique references auth.users on delete cascade,
  -- It comes back under the new search rule: a stored column does not follow its function.
  drop column search_text;

update public.profiles set login_id = id where login_id is null;

-- An e-mail to the centre goes with the account that it is about. Those already queued hold only a name.
alter table private.outbox add column about_id uuid references public.profiles on delete cascade;
update private.outbox o set about_id = named.id
from (select full_name, min(id::text)::uuid as id from public.profiles group by 1 having count(*) = 1) named
where o.user_id is null and named.full_name = coalesce(o.data ->> 'client_name', o.data ->> 'author_name');

-- Nobody knows how many people have signed up at an address that is still unverified.
create table private.doubtful_passwords (login_id uuid primary key references auth.users on delete cascade);
insert into private.doubtful_passwords select id from auth.users where email_confirmed_at is null;

-- Written by hand for its grant, since only a real Supabase has Auth's role.
create function private.count_password_try(event jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_email text := (select lower(email) from auth.users where id = (event ->> 'user_id')::uuid);
begin
  perform pg_advisory_xact_lock(hashtextextended('login:' || v_email, 0));
  -- The account function has already written its own try.
  update public.login_attempts set seen_by_hook = true
  where id = (
    select min(id) from public.login_attempts
    where email = v_email and in_flight and not seen_by_hook and at >= private.now() - interval '1 minute');

  if not found and v_email is not null then
    if (private.login_standing(v_email, true)).locked_seconds > 0 then
      return '{"decision": "reject", "message": "Too many failed sign-ins", "should_logout_user": false}';
    end if;
    insert into public.login_attempts (email, success) values (v_email, (event ->> 'valid')::boolean);
  end if;
  return '{"decision": "continue"}';
end $$;

do $$
begin
  if exists (select from pg_roles where rolname = 'supabase_auth_admin') then
    grant usage on schema private to supabase_auth_admin;
    grant execute on function private.count_password_try to supabase_auth_admin;
  end if;
end $$;
