-- In this file, `b` is the booking being changed, or a row of nulls for a new one.

-- A booking keeps the rate at which it was sold while it keeps its room and its length.
create function private.room_for(r public.rooms, b public.bookings) returns public.rooms
language plpgsql immutable set search_path = '' as $$
begin
  if r.id = b.room_id then
    if b.slot = 'DAY' then r.price_day_cents := b.price_cents; else r.price_half_day_cents := b.price_cents; end if;
    r.capacity := greatest(r.capacity, b.people);
  end if;
  return r;
end $$;

-- The extras on offer in a room. Those that the booking has stay as they were sold, and in its own
-- room they stay even if staff have withdrawn them.
create function private.extras_for(p_room_id uuid, b public.bookings) returns jsonb[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select extra
    from (select id, name, price_cents, per_person from public.extras where p_room_id = any (room_ids)) offered
    full join jsonb_array_elements(b.extras) sold on (sold ->> 'id')::uuid = offered.id,
      coalesce(sold, to_jsonb(offered)) extra
    where offered.id is not null or b.room_id = p_room_id
    order by extra ->> 'name', extra ->> 'id');
end $$;

create function private.slot_price_cents(r public.rooms, p_slot public.slot) returns int
language sql immutable as $$
  select case when p_slot = 'DAY' then r.price_day_cents else r.price_half_day_cents end
$$;

-- The booking as it would be in this room and slot. p_options may hold `extra_ids`, `people` and
-- `note`; what it leaves out stays as it is.
create function private.as_ordered(b public.bookings, r public.rooms, p_slot public.slot, p_options jsonb)
returns public.bookings language plpgsql set search_path = '' as $$
declare
  v_options jsonb := jsonb_build_object(
    'extra_ids', coalesce(jsonb_path_query_array(b.extras, '$[*].id'), '[]'), 'people', b.people, 'note', b.note
  ) || coalesce(p_options, '{}');
  v_ids jsonb := v_options -> 'extra_ids';
begin
  if jsonb_typeof(v_ids) is distinct from 'array' then perform private.refuse_invalid('options'); end if;
  if v_options ->> 'people' !~ '^[1-9][0-9]{0,8}$' then perform private.refuse_invalid('people'); end if;
  r := private.room_for(r, b);

  b.extras := to_jsonb(array(select e from unnest(private.extras_for(r.id, b)) e where v_ids ? (e ->> 'id')));
  if not jsonb_path_query_array(b.extras, '$[*].id') @> v_ids then
    perform private.refuse('extra_unavailable', 'An extra is not offered in this room');
  end if;
  b.people := v_options ->> 'people';
  if b.people > r.capacity then
    perform private.refuse('too_many_people', 'The room does not seat that many',
      jsonb_build_object('max', r.capacity), 400);
  elsif b.people is null and b.extras @> '[{"per_person": true}]' then
    perform private.refuse('people_required', 'An extra priced per person needs a head count', p_status => 400);
  end if;

  b.note := private.optional_text(v_options ->> 'note', 'note', 500);
  b.room_id := r.id;
  b.slot := p_slot;
  b.price_cents := private.slot_price_cents(r, p_slot);
  return b;
end $$;

create function private.booking_label(p_room_name text, p_date date, p_slot public.slot) returns text
language sql stable as $$
  select format('Location %s, le %s, %s', p_room_name, to_char(p_date, 'DD/MM/YYYY'),
    case p_slot when 'AM' then 'matin' when 'PM' then 'après-midi' else 'journée' end)
$$;

-- The lines of a booking's invoice: the room, then each extra.
create function private.booking_lines(b public.bookings) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    select jsonb_build_object('label', private.booking_label(name, b.date, b.slot), 'qty', 1, 'unitCents', b.price_cents)
    from public.rooms where id = b.room_id
    union all
    select jsonb_build_object(
      'label', name, 'qty', case when per_person then b.people else 1 end, 'unitCents', price_cents)
    from jsonb_to_recordset(b.extras) as extra (name text, price_cents int, per_person boolean)));
end $$;

-- What a booking costs with its extras. While that is what it was invoiced, it keeps its VAT rate too.
create function private.booking_price(b public.bookings) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_ht bigint := (
    select sum(qty * "unitCents")
    from jsonb_to_recordset(private.booking_lines(b)) as line (qty bigint, "unitCents" bigint));
begin
  return coalesce((
    select jsonb_build_object(
      'ht_cents', v_ht, 'vat_rate_bp', vat_rate_bp, 'vat_cents', vat_cents, 'ttc_cents', total_ttc_cents)
    from public.invoices where id = b.invoice_id and total_ht_cents = v_ht), private.price(v_ht));
end $$;

-- p_price_cents is the price of one date with its extras, before VAT, as the person saw it.
create function private.require_price_seen(b public.bookings, p_price_cents int, p_vat_rate_bp int)
returns void language plpgsql set search_path = '' as $$
declare
  v_price jsonb := private.booking_price(b);
begin
  if p_price_cents <> (v_price ->> 'ht_cents')::bigint or p_vat_rate_bp <> (v_price ->> 'vat_rate_bp')::int then
    perform private.refuse('price_changed', 'The price has changed', v_price);
  end if;
end $$;
