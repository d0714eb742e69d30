-- What staff may change, and within what bounds. Opening weekdays have a function of their own.
create view private.centre_texts (field, required, max_length, pattern) as
select * from (values
  ('name', true, 120, null),
  ('legal_name', true, 120, null),
  ('legal_form', true, 120, null),
  ('siret', true, 14, '^[0-9]{14}$'),
  ('address', true, 300, null),
  ('rcs_city', false, 120, null),
  ('vat_number', false, 13, '^FR[0-9A-Z]{2}[0-9]{9}$'),
  ('email', false, 254, '^[^@\s]+@[^@\s]+\.[^@\s]+$'),
  ('phone', false, 16, '^\+[0-9]{6,15}$'),
  ('iban', false, 34, '^[A-Z]{2}[0-9]{2}[0-9A-Z]{11,30}$'),
  ('bic', false, 11, '^[A-Z]{6}[0-9A-Z]{2}([0-9A-Z]{3})?$'),
  ('vat_basis', true, 8, '^(receipts|debits)$'),
  ('early_payment_terms', true, 500, null),
  ('late_penalty_terms', true, 500, null),
  ('recovery_fee_terms', true, 500, null),
  ('payment_terms', false, 500, null),
  ('mediator', false, 500, null),
  ('approval_number', false, 120, null),
  ('terms_url', false, 500, '^https://[^\s/]+\.\S+$'),
  ('privacy_url', false, 500, '^https://[^\s/]+\.\S+$')) texts
union all
select 'account_' || name, true, 12, '^[1-7][0-9]{2}[0-9A-Z]*$'
from unnest(array[
  'clients', 'room', 'stall', 'domiciliation', 'other', 'vat_pending', 'vat_collected',
  'transfer', 'card', 'cheque', 'cash']) name;

create view private.centre_numbers (field, required, least_value, greatest_value) as values
  ('capital_cents', false, 0, 100000000000),
  ('vat_rate_bp', true, 0, 3000),
  ('payment_days', true, 0, 60),
  ('max_unpaid_bookings', true, 1, 1000),
  ('domiciliation_monthly_cents', false, 1, 100000000),
  ('domiciliation_yearly_cents', false, 1, 100000000);

create function private.checked_setting(p_field text, p_value text) returns text
language plpgsql set search_path = '' as $$
declare
  v_text private.centre_texts;
  v_number private.centre_numbers;
begin
  select * into v_text from private.centre_texts where field = p_field;
  if found then
    if v_text.pattern is not null then p_value := private.without_invisibles(p_value); end if;
    p_value := case when v_text.required
      then private.required_text(p_value, p_field, v_text.max_length)
      else private.optional_text(p_value, p_field, v_text.max_length) end;
    if p_value !~ v_text.pattern then perform private.refuse_invalid(p_field); end if;
    return p_value;
  end if;

  p_value := private.without_invisibles(p_value);
  select * into v_number from private.centre_numbers where field = p_field;
  if not found or p_value is null and v_number.required or p_value !~ '^[0-9]{1,18}$' then
    perform private.refuse_invalid(p_field);
  elsif p_value::bigint not between v_number.least_value and v_number.greatest_value then
    perform private.refuse_invalid(p_field);
  end if;
  return p_value;
end $$;

-- ISO 13616: with its first four characters moved last and A read as 10, an IBAN is 1 modulo 97.
create function private.has_iban_key(p_iban text) returns boolean
language sql immutable strict set search_path = '' as $$
  select string_agg(case when ascii(sign) > 64 then (ascii(sign) - 55)::text else sign end, '' order by place)
    ::numeric % 97 = 1
  from string_to_table(substr(p_iban, 5) || left(p_iban, 4), null) with ordinality s (sign, place)
$$;

-- p_changes holds one form's columns, and p_was the settings that it opened on.
create function public.update_centre(p_changes jsonb, p_was jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v public.centre;
begin
  perform private.require_staff();
  if jsonb_typeof(p_changes) is distinct from 'object' then perform private.refuse_invalid('changes'); end if;
  select * into v from public.centre for no key update;
  v := private.merge_edit(v, (
    select jsonb_object_agg(key, private.checked_setting(key, value)) from jsonb_each_text(p_changes)), p_was);

  if not private.is_registration(v.siret) then
    perform private.refuse_invalid('siret');
  end if;
  if not private.has_iban_key(v.iban) then perform private.refuse_invalid('iban'); end if;
  if right(v.vat_number, 9) <> left(v.siret, 9) then
    perform private.refuse('vat_number_mismatch', 'The VAT number is another company''s', p_status => 400);
  end if;

  execute format('update public.centre set (%1$s) = (select %1$s from (select ($1).*) v) where id = 1', (
    select string_agg(field, ', ')
    from (select field from private.centre_texts union all select field from private.centre_numbers) settings))
  using v;
  return to_jsonb(v);
end $$;

grant execute on function public.update_centre to authenticated;
