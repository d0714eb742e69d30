-- Without what takes no ink, such as the direction marks that a phone copies around a number. It is
-- for numbers and codes: in words, emoji and some scripts need these marks.
create function private.without_invisibles(p_text text) returns text
language sql immutable
return regexp_replace(p_text,
  '[\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164'
  '\uFE00-\uFE0F\uFEFF\uFFA0\uFFF0-\uFFF8\U0001BCA0-\U0001BCA3\U0001D173-\U0001D17A\U000E0000-\U000E0FFF]', '', 'g');

-- Without the spaces and direction marks around it.
create function private.trimmed(p_text text) returns text
language sql immutable as $$
  select btrim(p_text,
    E' \t\r\n\f\u000B\u00A0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200A\u2028\u2029\u202F'
    '\u205F\u3000\u200B\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2060\u2066\u2067\u2068\u2069\uFEFF')
$$;

-- Trimmed text, or null when nothing of it shows.
create function private.optional_text(p_value text, p_field text, p_max int) returns text
language plpgsql set search_path = '' as $$
declare
  v_text text := private.trimmed(p_value);
begin
  if private.trimmed(private.without_invisibles(v_text)) = '' then return null; end if;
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
