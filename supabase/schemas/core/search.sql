-- Lower case without accents, for searching.
create function private.fold(p_text text) returns text
language sql immutable set search_path = '' as $$
  select lower(extensions.unaccent('extensions.unaccent'::regdictionary, p_text))
$$;

-- The LIKE pattern that finds p_text anywhere, its own % and _ taken literally.
create function private.containing(p_text text) returns text
language sql immutable as $$ select '%' || regexp_replace(p_text, '[\\%_]', '\\\&', 'g') || '%' $$;
