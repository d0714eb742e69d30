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
