-- Auth keeps the password of an address's first sign-up, which anyone could have made. Once a second
-- code has been asked for, whoever gives it may be someone else, so verifying erases that password.
-- The app then sets the one that this person chose.
create table private.doubtful_passwords (login_id uuid primary key references auth.users on delete cascade);
alter table private.doubtful_passwords enable row level security;

create function private.guard_first_password() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.email_confirmed_at is not null then
    delete from private.doubtful_passwords where login_id = new.id;
    if found then new.encrypted_password := ''; end if;
  elsif new.recovery_token <> ''
    or old.confirmation_token <> '' and new.confirmation_token not in ('', old.confirmation_token) then
    insert into private.doubtful_passwords values (new.id) on conflict do nothing;
  end if;
  return new;
end $$;

create trigger guard_first_password before update on auth.users
for each row when (old.email_confirmed_at is null) execute function private.guard_first_password();

-- Auth sends no second code within a minute of the first, so the app also calls this before it gives
-- one: a sign-up that it did not make is in doubt. Anyone may cause that, as by asking for a new code.
create function public.doubt_password(p_email text, p_launch_id text default null) returns void
language sql security definer set search_path = '' as $$
  insert into private.doubtful_passwords
  select id from auth.users
  where email = lower(p_email) and email_confirmed_at is null
    and (raw_user_meta_data ->> 'launch_id' = p_launch_id) is not true
  on conflict do nothing
$$;
