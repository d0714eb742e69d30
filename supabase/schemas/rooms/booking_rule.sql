create function private.slot_price_cents(r public.rooms, p_slot public.slot) returns int
language sql immutable as $$
  select case when p_slot = 'DAY' then r.price_day_cents else r.price_half_day_cents end
$$;

create function private.booking_label(p_room_name text, p_date date, p_slot public.slot) returns text
language sql stable as $$
  select format('Location %s, le %s, %s', p_room_name, to_char(p_date, 'DD/MM/YYYY'),
    case p_slot when 'AM' then 'matin' when 'PM' then 'après-midi' else 'journée' end)
$$;

create function private.require_slot_in_window(p_date date, p_slot public.slot) returns void
language plpgsql set search_path = '' as $$
begin
  if p_slot is null then perform private.refuse_invalid('slot'); end if;
  if p_date is null or not private.booking_window() @> p_date then
    perform private.refuse('date_out_of_window',
      'Bookings are open from tomorrow up to 90 days ahead', jsonb_build_object('date', p_date), 400);
  end if;
end $$;

create function private.require_bookable(p_room_id uuid, p_date date, p_slot public.slot)
returns void language plpgsql set search_path = '' as $$
declare
  v_details jsonb := jsonb_build_object('date', p_date);
begin
  perform private.require_slot_in_window(p_date, p_slot);
  if private.is_closed(p_room_id, p_date) then
    perform private.refuse('room_closed', 'The room is closed on this date', v_details);
  end if;
  if private.is_taken(p_room_id, p_date, p_slot) then
    perform private.refuse('slot_taken', 'This slot was just taken', v_details);
  end if;
end $$;

create function private.require_unpaid_allowance(p_user_id uuid, p_more int) returns void
language plpgsql set search_path = '' as $$
declare
  v_max int := (select max_unpaid_bookings from public.centre);
begin
  if v_max < p_more + (
    select count(*) from public.bookings b join public.invoices i on i.id = b.invoice_id
    where b.user_id = p_user_id and b.date >= private.today() and b.status = 'confirmed'
      and i.status in ('unpaid', 'processing')
  ) then
    perform private.refuse('too_many_unpaid_bookings', 'Too many unpaid upcoming bookings',
      jsonb_build_object('max', v_max));
  end if;
end $$;

-- The one booking rule, for a date or a series, by a client or by staff: all dates or none.
-- p_price_cents is the price before VAT that the person saw.
create function private.book(
  p_user_id uuid, p_room_id uuid, p_dates date[], p_slot public.slot, p_price_cents int
) returns jsonb language plpgsql set search_path = '' as $$
declare
  v_dates date[];
  v_date date;
  v_room public.rooms;
  v_price int;
  v_invoice public.invoices;
  v_booking public.bookings;
  v_bookings jsonb := '[]';
begin
  if coalesce(cardinality(p_dates), 0) not between 1 and 90 then
    perform private.refuse_invalid('dates');
  end if;
  v_dates := array(select distinct unnest(p_dates) order by 1);

  perform private.lock_profile(p_user_id);
  -- One lock orders this room's bookings, closures and price changes. The exclusion constraint
  -- alone would be right too, but rivals deadlock on it.
  perform from public.rooms where id = p_room_id for no key update;
  v_room := private.require_active_room(p_room_id);

  perform private.require_bookable(p_room_id, d, p_slot) from unnest(v_dates) d;
  v_price := private.slot_price_cents(v_room, p_slot);
  if p_price_cents <> v_price then
    perform private.refuse('price_changed', 'The price has changed', private.price(v_price));
  end if;
  perform private.require_unpaid_allowance(p_user_id, cardinality(v_dates));
  perform private.grant_role(p_user_id, 'tenant');

  foreach v_date in array v_dates loop
    v_invoice := private.issue_invoice(p_user_id, 'room', jsonb_build_array(jsonb_build_object(
      'label', private.booking_label(v_room.name, v_date, p_slot), 'qty', 1, 'unitCents', v_price)),
      p_due_date => v_date, p_service_date => v_date);
    insert into public.bookings (room_id, user_id, date, slot, price_cents, invoice_id)
    values (p_room_id, p_user_id, v_date, p_slot, v_price, v_invoice.id)
    returning * into v_booking;
    v_bookings := v_bookings || private.booking_json(v_booking);
  end loop;

  perform private.mail_client(p_user_id, 'booking_confirmed', jsonb_build_object('bookings', v_bookings));
  return v_bookings;
end $$;

create function public.book_room_dates(
  p_room_id uuid, p_dates date[], p_slot public.slot, p_request_id uuid, p_price_cents int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_first jsonb := private.replay(p_request_id, 'book_room');
begin
  if v_first is not null then return v_first; end if;
  return private.remember(p_request_id, private.book(v_user, p_room_id, p_dates, p_slot, p_price_cents));
end $$;

create function public.book_room(
  p_room_id uuid, p_date date, p_slot public.slot, p_request_id uuid, p_price_cents int default null
) returns jsonb language sql set search_path = '' as $$
  select public.book_room_dates(p_room_id, array[p_date], p_slot, p_request_id, p_price_cents) -> 0
$$;

grant execute on function public.book_room, public.book_room_dates to authenticated;
