-- One of a client's contact or billing details, tidied, or a refusal that names it. A phone number
-- is in its international form, which the app makes from what was typed.
create function private.checked_detail(p_field text, p_value text) returns text
language plpgsql set search_path = '' as $$
declare
  v_text text := case p_field
    when 'full_name' then private.required_text(p_value, p_field, 120)
    when 'email' then lower(private.optional_text(private.without_invisibles(p_value), p_field, 254))
    when 'phone' then private.optional_text(private.without_invisibles(p_value), p_field, 16)
    when 'company_name' then private.optional_text(p_value, p_field, 120)
    when 'billing_address' then private.optional_text(p_value, p_field, 300)
    when 'siren' then nullif(regexp_replace(private.plain_letters(p_value), '[\s.]', '', 'g'), '')
    when 'language' then coalesce(p_value, '') end;
  v_is_valid boolean := case p_field
    when 'email' then v_text ~ '^[^@\s,;<>]+@[^@\s,;<>]+\.[^@\s,;<>]+$'
    when 'phone' then v_text ~ '^\+[0-9]{6,15}$'
    when 'siren' then length(v_text) = 9 and private.is_registration(v_text)
    when 'language' then v_text in ('fr', 'en')
    else p_field in ('full_name', 'company_name', 'billing_address') end;
begin
  if not v_is_valid then perform private.refuse_invalid(p_field); end if;
  return v_text;
end $$;

-- A profile with the details sent merged in, as in merge_edit. Nothing is stored.
create function private.with_details(p public.profiles, p_sent jsonb, p_was jsonb default null)
returns public.profiles language plpgsql set search_path = '' as $$
begin
  if jsonb_typeof(p_sent) is distinct from 'object' then perform private.refuse_invalid('details'); end if;
  p := private.merge_edit(
    p, (select jsonb_object_agg(key, private.checked_detail(key, value)) from jsonb_each_text(p_sent)), p_was);
  if p_sent ?| '{company_name,billing_address}' then perform private.require_billing_address(p); end if;
  return p;
end $$;

create function private.require_billing_address(p public.profiles) returns void
language plpgsql set search_path = '' as $$
begin
  if p.company_name is not null and p.billing_address is null then
    perform private.refuse('address_required', 'A company needs a billing address', p_status => 400);
  end if;
end $$;

create function private.store_details(p public.profiles) returns jsonb
language plpgsql set search_path = '' as $$
begin
  update public.profiles set (full_name, email, phone, company_name, billing_address, siren, language)
    = (p.full_name, p.email, p.phone, p.company_name, p.billing_address, p.siren, p.language)
  where id = p.id;
  return private.profile_json(p);
end $$;

create function private.edit_own_details(p_sent jsonb, p_was jsonb default null) returns jsonb
language plpgsql set search_path = '' as $$
begin
  return private.store_details(private.with_details(private.lock_profile(private.require_user()), p_sent, p_was));
end $$;

create function public.update_profile(p_full_name text, p_phone text default null, p_was jsonb default null)
returns jsonb language sql security definer set search_path = '' as $$
  select private.edit_own_details(jsonb_build_object('full_name', p_full_name, 'phone', p_phone), p_was)
$$;

create function public.update_billing(
  p_company_name text, p_billing_address text, p_siren text, p_was jsonb default null
) returns jsonb language sql security definer set search_path = '' as $$
  select private.edit_own_details(jsonb_build_object(
    'company_name', p_company_name, 'billing_address', p_billing_address, 'siren', p_siren), p_was)
$$;

create function public.set_language(p_language text) returns jsonb
language sql security definer set search_path = '' as $$
  select private.edit_own_details(jsonb_build_object('language', p_language))
$$;

grant execute on function public.update_profile, public.update_billing, public.set_language to authenticated;

-- All that the sign-up screen may know of the centre. It asks through the account function.
create function public.legal_links() returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_build_object('terms_url', terms_url, 'privacy_url', privacy_url) from public.centre
$$;
