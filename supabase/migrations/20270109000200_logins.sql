-- Until now every profile was a login, under the same id.
alter table public.profiles
  drop constraint profiles_id_fkey,
  add column login_id uuid unique references auth.users on delete cascade,
  -- It comes back under the new search rule: a stored column does not follow its function.
  drop column search_text;

update public.profiles set login_id = id where login_id is null;
