create function private.has_luhn_key(p_digits text) returns boolean
language sql immutable strict set search_path = '' as $$
  select sum(case when place % 2 = 0 then digit::int * 2 % 10 + digit::int / 5 else digit::int end) % 10 = 0
  from string_to_table(reverse(p_digits), null) with ordinality d (digit, place)
$$;

-- A SIREN or a SIRET with its check digits. La Poste's SIRETs have a key of their own.
create function private.is_registration(p_digits text) returns boolean
language sql immutable strict set search_path = '' as $$
  select case when p_digits ~ '^([0-9]{9}|[0-9]{14})$' then
    private.has_luhn_key(left(p_digits, 9)) and (private.has_luhn_key(p_digits)
      or p_digits like '356000000%' and (select sum(d::int) % 5 = 0 from string_to_table(p_digits, null) d))
  else false end
$$;
