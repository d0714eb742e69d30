-- Whoever gives an address to a client takes this first, before any profile, so that a record is
-- never added beside a sign-up being verified. One lock serves all: an import has 2,000 addresses.
create function private.lock_addresses() returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock(hashtextextended('addresses', 0))
$$;

-- A client's contact and billing details, tidied, or a refusal that names the field at fault.
-- The phone number is in its international form, which the app makes from what was typed.
create function private.checked_details(p public.profiles) returns public.profiles
language plpgsql set search_path = '' as $$
begin
  p.full_name := private.required_text(p.full_name, 'full_name', 120);
  p.email := lower(private.optional_text(p.email, 'email', 254));
  p.phone := private.optional_text(p.phone, 'phone', 16);
  p.company_name := private.optional_text(p.company_name, 'company_name', 120);
  p.billing_address := private.optional_text(p.billing_address, 'billing_address', 300);
  p.siren := nullif(regexp_replace(private.plain_letters(p.siren), '[\s.]', '', 'g'), '');

  -- A login's address is Auth's to judge.
  if p.login_id is null and p.email !~ '^[^@\s,;<>]+@[^@\s,;<>]+\.[^@\s,;<>]+$' then
    perform private.refuse_invalid('email');
  end if;
  if p.phone !~ '^\+[0-9]{6,15}$' then perform private.refuse_invalid('phone'); end if;
  if p.company_name is not null and p.billing_address is null then
    perform private.refuse('address_required', 'A company needs a billing address', p_status => 400);
  end if;
  if length(p.siren) <> 9 or not private.is_registration(p.siren) then
    perform private.refuse_invalid('siren');
  end if;
  if coalesce(p.language, '') not in ('fr', 'en') then perform private.refuse_invalid('language'); end if;
  return p;
end $$;

-- Call it under lock_addresses.
create function private.require_free_address(p_email text) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.refuse('email_in_use', 'Another client has this address', jsonb_build_object(
    'field', 'email', 'name', full_name, 'client', private.client_json(p)))
  from public.profiles p where email = p_email and private.is_client(p);
end $$;

-- Adds a client without a login. p_details holds full_name, and any of email, phone, company_name,
-- billing_address, siren and language.
create function private.add_client(p_details jsonb) returns public.profiles
language plpgsql set search_path = '' as $$
declare
  p public.profiles := private.checked_details(
    jsonb_populate_record(null::public.profiles, '{"language": "fr"}' || jsonb_strip_nulls(p_details) - 'login_id'));
begin
  perform private.lock_addresses();
  perform private.require_free_address(p.email);
  insert into public.profiles (full_name, email, phone, company_name, billing_address, siren, language)
  values (p.full_name, p.email, p.phone, p.company_name, p.billing_address, p.siren, p.language)
  returning * into p;
  return p;
end $$;
