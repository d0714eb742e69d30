-- The app translates p_code and fills its message from p_details.
create function private.refuse(
  p_code text, p_message text, p_details jsonb default '{}', p_status int default 409
) returns void language plpgsql set search_path = '' as $$
begin
  raise exception using
    message = p_message, errcode = 'PT' || p_status, hint = p_code, detail = p_details::text;
end $$;

-- Also the answer for another person's row, so that its existence stays unknown.
create function private.refuse_not_found() returns void
language sql set search_path = '' as $$
  select private.refuse('not_found', 'Not found', p_status => 404)
$$;

create function private.refuse_invalid(p_field text) returns void
language sql set search_path = '' as $$
  select private.refuse(
    'invalid_input', 'Invalid ' || p_field, jsonb_build_object('field', p_field), 400)
$$;
