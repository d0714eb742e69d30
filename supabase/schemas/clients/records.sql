-- Whoever gives an address to a client takes this first, before any profile, so that a record is
-- never added beside a sign-up being verified. One lock serves all: an import has 2,000 addresses.
create function private.lock_addresses() returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock(hashtextextended('addresses', 0))
$$;

-- A new client's details, tidied, or a refusal that names the one at fault.
create function private.checked_details(p public.profiles) returns public.profiles
language plpgsql set search_path = '' as $$
begin
  p := jsonb_populate_record(p, (
    select jsonb_object_agg(key, private.checked_detail(key, value)) from jsonb_each_text(to_jsonb(p))
    where key in ('full_name', 'email', 'phone', 'company_name', 'billing_address', 'siren', 'language')));
  perform private.require_billing_address(p);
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
    jsonb_populate_record(null::public.profiles, '{"language": "fr"}' || jsonb_strip_nulls(p_details)));
begin
  perform private.lock_addresses();
  perform private.require_free_address(p.email);
  insert into public.profiles (full_name, email, phone, company_name, billing_address, siren, language)
  values (p.full_name, p.email, p.phone, p.company_name, p.billing_address, p.siren, p.language)
  returning * into p;
  return p;
end $$;

create function public.add_client(p_details jsonb, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'add_client');
  if v_first is not null then return v_first; end if;
  if jsonb_typeof(p_details) is distinct from 'object' then perform private.refuse_invalid('details'); end if;
  return private.remember(p_request_id, private.client_json(private.add_client(p_details)));
end $$;

-- Staff correct any of the details that add_client takes. A client with a login is told, and their
-- address and language are theirs alone.
create function public.update_client(p_user_id uuid, p_details jsonb, p_was jsonb default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_old public.profiles;
  v_new public.profiles;
begin
  perform private.lock_addresses();
  v_old := private.lock_profile(p_user_id);
  v_new := private.with_details(v_old, p_details, p_was);

  if v_old.login_id is not null and (v_new.email, v_new.language) is distinct from (v_old.email, v_old.language) then
    perform private.refuse('client_has_login', 'This client has a login');
  end if;
  if v_new.email is distinct from v_old.email then
    perform private.require_free_address(v_new.email);
    -- What still waits must not go to the wrong address, nor invite anyone to sign up with it.
    perform private.withdraw_mail(p_user_id, 'client_invited');
    delete from private.outbox where user_id = p_user_id and sent_at is null and v_new.email is null;
    update private.outbox set recipient = v_new.email where user_id = p_user_id and sent_at is null;
  end if;

  if v_old.login_id is not null and p_user_id <> v_staff and v_new is distinct from v_old then
    perform private.mail_client(p_user_id, 'details_corrected', jsonb_build_object('changes', (
      select jsonb_object_agg(key, value) from jsonb_each(to_jsonb(v_new)) where value <> to_jsonb(v_old) -> key)));
  end if;
  return private.store_details(v_new);
end $$;

grant execute on function public.add_client, public.update_client to authenticated;
