-- Trimmed text, or null when blank.
create function private.optional_text(p_value text, p_field text, p_max int) returns text
language plpgsql set search_path = '' as $$
declare
  v_text text := nullif(btrim(p_value, E' \t\r\n\u00A0\u202F'), '');
begin
  if char_length(v_text) > p_max then
    perform private.refuse('text_too_long', format('%s is limited to %s characters', p_field, p_max),
      jsonb_build_object('field', p_field, 'max', p_max), 400);
  end if;
  return v_text;
end $$;

create function private.required_text(p_value text, p_field text, p_max int) returns text
language plpgsql set search_path = '' as $$
declare
  v_text text := private.optional_text(p_value, p_field, p_max);
begin
  if v_text is null then
    perform private.refuse('text_required', p_field || ' is required',
      jsonb_build_object('field', p_field), 400);
  end if;
  return v_text;
end $$;
