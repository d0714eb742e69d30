-- p_phone is in its international form, which the app makes from what was typed.
create function public.update_profile(p_full_name text, p_phone text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_name text := private.required_text(p_full_name, 'full_name', 120);
  v_phone text := private.optional_text(p_phone, 'phone', 16);
begin
  if v_phone !~ '^\+[0-9]{6,15}$' then perform private.refuse_invalid('phone'); end if;
  update public.profiles set full_name = v_name, phone = v_phone where id = v_user;
  return public.my_profile();
end $$;

create function public.set_language(p_language text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  if coalesce(p_language, '') not in ('fr', 'en') then perform private.refuse_invalid('language'); end if;
  update public.profiles set language = p_language where id = v_user;
  return public.my_profile();
end $$;

grant execute on function public.update_profile, public.set_language to authenticated;

-- All that the sign-up screen may know of the centre. It asks through the account function.
create function public.legal_links() returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_build_object('terms_url', terms_url, 'privacy_url', privacy_url) from public.centre
$$;
