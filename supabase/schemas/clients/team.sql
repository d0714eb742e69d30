-- Refuses to let the last staff account go; does nothing for a client. Call it after
-- lock_profile. Departures queue on one lock, so the second of two sees the first.
create function private.require_other_staff(p_user_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  if not exists (select from public.profiles where id = p_user_id and is_staff) then return; end if;
  perform pg_advisory_xact_lock(hashtextextended('staff', 0));
  if not exists (select from public.profiles where id <> p_user_id and is_staff) then
    perform private.refuse('last_staff', 'The centre needs at least one staff account');
  end if;
end $$;

create index on public.profiles (id) where is_staff;

create function public.set_staff(p_user_id uuid, p_is_staff boolean) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_profile public.profiles;
begin
  perform private.require_staff();
  if p_is_staff is null then perform private.refuse_invalid('is_staff'); end if;
  v_profile := private.lock_profile(p_user_id);
  if p_is_staff and v_profile.login_id is null then
    perform private.refuse('client_has_no_login', 'A client without a login cannot be staff');
  elsif p_is_staff and not v_profile.email_verified then
    perform private.refuse_not_found();
  end if;
  if not p_is_staff then perform private.require_other_staff(p_user_id); end if;
  update public.profiles set is_staff = p_is_staff where id = p_user_id;
  return jsonb_build_object('is_staff', p_is_staff);
end $$;

grant execute on function public.set_staff to authenticated;
