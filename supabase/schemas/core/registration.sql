create function private.has_luhn_key(p_digits text) returns boolean
language plpgsql immutable strict set search_path = '' as $$
begin
  return (
    select sum(case when place % 2 = 0 then digit::int * 2 % 10 + digit::int / 5 else digit::int end) % 10 = 0
    from string_to_table(reverse(p_digits), null) with ordinality d (digit, place));
end $$;

-- A SIREN or a SIRET with its check digits. La Poste's SIRETs have a key of their own.
create function private.is_registration(p_digits text) returns boolean
language plpgsql immutable strict set search_path = '' as $$
begin
  if p_digits !~ '^([0-9]{9}|[0-9]{14})$' then return false; end if;
  if not private.has_luhn_key(left(p_digits, 9)) then return false; end if;
  if length(p_digits) = 9 or private.has_luhn_key(p_digits) then return true; end if;
  return p_digits like '356000000%' and (select sum(d::int) % 5 = 0 from string_to_table(p_digits, null) d);
end $$;
