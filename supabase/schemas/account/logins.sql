-- Gives a login the record that the centre keeps at its address, in place of the empty profile of
-- its sign-up. The record keeps its id, which names its Storage folder.
create function private.claim_record(p_login_id uuid, p_email text) returns void
language plpgsql set search_path = '' as $$
declare
  v_record uuid;
begin
  perform private.lock_addresses();
  select id into v_record from public.profiles where email = p_email and login_id is null for update;
  if not found then return; end if;
  delete from public.profiles where login_id = p_login_id;
  update public.profiles set login_id = p_login_id where id = v_record;
end $$;

create function private.mirror_auth_user() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  v_email text := lower(new.email);
  v_is_verified boolean := new.email_confirmed_at is not null;
  v_name text := private.optional_text(left(new.raw_user_meta_data ->> 'full_name', 120), 'full_name', 120);
begin
  -- Only the verification of a sign-up claims: not a change of address, nor a login already used.
  if v_is_verified and old.email_confirmed_at is null and old.last_sign_in_at is null
    and (tg_op = 'INSERT' or old.email = new.email) then
    perform private.claim_record(new.id, v_email);
  end if;

  update public.profiles set email = v_email, email_verified = v_is_verified where login_id = new.id;
  if not found then
    insert into public.profiles (id, login_id, email, email_verified, full_name, language)
    values (
      new.id, new.id, v_email, v_is_verified, coalesce(v_name, left(split_part(new.email, '@', 1), 120)),
      case when new.raw_user_meta_data ->> 'language' = 'en' then 'en' else 'fr' end);
  end if;
  return new;
end $$;

create trigger mirror_to_profile after insert or update of email, email_confirmed_at on auth.users
for each row when (new.email is not null) execute function private.mirror_auth_user();
