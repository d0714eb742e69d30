-- { AM, PM, DAY }, each free, taken or closed. It says nothing of who booked.
create function private.slot_states(p_room_id uuid, p_date date) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_closed boolean := private.is_closed(p_room_id, p_date);
  v_booked int4range[] := array(
    select halves from public.bookings
    where room_id = p_room_id and date = p_date and status = 'confirmed');
begin
  return (
    select jsonb_object_agg(slot, case
      when v_closed then 'closed'
      when private.slot_halves(slot) && any (v_booked) then 'taken'
      else 'free' end)
    from unnest('{AM,PM,DAY}'::public.slot[]) slot);
end $$;

-- Without a slot, whether any part of the day is free.
create function private.is_free(p_room_id uuid, p_date date, p_slot public.slot) returns boolean
language plpgsql stable set search_path = '' as $$
declare
  v_states jsonb;
begin
  if not private.booking_window() @> p_date then return false; end if;
  v_states := private.slot_states(p_room_id, p_date);
  return 'free' in (v_states ->> coalesce(p_slot, 'AM')::text, v_states ->> coalesce(p_slot, 'PM')::text);
end $$;

-- The first p_count of p_dates, in the order given, on which the slot is free.
create function private.first_free_dates(p_room_id uuid, p_dates date[], p_slot public.slot, p_count int)
returns setof date language plpgsql stable rows 1 set search_path = '' as $$
declare
  v_first date := (select min(d) from unnest(p_dates) d);
  v_last date := (select max(d) from unnest(p_dates) d);
  -- One read rules out a busy room's dates, so that few are left to judge one by one.
  v_taken date[] := array(
    select date from public.bookings
    where room_id = p_room_id and date between v_first and v_last and status = 'confirmed'
      and p_slot is not null and halves && private.slot_halves(p_slot));
begin
  return query
    select d from unnest(p_dates) d
    where d <> all (v_taken) and private.is_free(p_room_id, d, p_slot) limit p_count;
end $$;

create function private.bookable_dates() returns date[]
language plpgsql stable set search_path = '' as $$
declare
  v_window daterange := private.booking_window();
begin
  return array(select lower(v_window) + n from generate_series(0, upper(v_window) - lower(v_window) - 1) n);
end $$;

-- The bookable dates that fall on p_date's weekday, from p_date on.
create function private.weekly_dates(p_date date) returns date[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select d from unnest(private.bookable_dates()) d
    where d >= p_date and extract(isodow from d) = extract(isodow from p_date));
end $$;

create function private.booking_window_json() returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'first', lower(private.booking_window()), 'last', upper(private.booking_window()) - 1)
$$;

-- 30 days from p_from, within the booking window. Without p_from, the window is cut into pages of
-- 30 days and this is the one that holds p_containing, or else the first.
create function public.room_availability(
  p_room_id uuid, p_from date default null, p_containing date default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_page constant int := 30;
  v_dates date[] := private.bookable_dates();
  v_from date := coalesce(
    p_from, v_dates[1 + (array_position(v_dates, p_containing) - 1) / v_page * v_page], v_dates[1]);
begin
  perform private.require_user();
  return jsonb_build_object(
    'room', private.room_json(room),
    'bookable', private.booking_window_json(),
    'days', (
      select coalesce(jsonb_agg(jsonb_build_object(
        'date', d,
        'slots', private.slot_states(p_room_id, d),
        -- Null where a booking made now could not be cancelled.
        'cancel_until', (
          select jsonb_object_agg(
            slot, case when private.is_cancellable(d, slot) then private.cancel_deadline(d, slot) end)
          from unnest('{AM,PM,DAY}'::public.slot[]) slot))), '[]')
      from (select d from unnest(v_dates) d where d >= v_from limit v_page) page))
  from private.require_active_room(p_room_id) room;
end $$;

-- The rooms that seat p_people. With a date or a slot, only those that are free then, each with the
-- `day` in question: for a slot alone, the first on which it is free.
create function public.list_rooms(
  p_date date default null, p_slot public.slot default null, p_people int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_dates date[] := case
    when p_date is not null then array[p_date]
    when p_slot is not null then private.bookable_dates() end;
begin
  perform private.require_user();
  return jsonb_build_object(
    'bookable', private.booking_window_json(),
    'items', to_jsonb(array(
      select private.room_json(r) || jsonb_build_object('day', case when d is not null then
        jsonb_build_object('date', d, 'slots', private.slot_states(r.id, d)) end)
      from public.rooms r left join private.first_free_dates(r.id, v_dates, p_slot, 1) d on true
      where r.active and r.capacity >= coalesce(p_people, 1) and (v_dates is null or d is not null)
      order by r.capacity, r.name, r.id limit 200)));
end $$;

-- For a slot that has gone: the same one in the smallest rooms that seat p_people (by default, as
-- many as this room does), then this room on the nearest days.
create function public.room_alternatives(
  p_room_id uuid, p_date date, p_slot public.slot, p_people int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_each constant int := 3;
  v_room public.rooms;
begin
  perform private.require_user();
  perform private.require_slot_in_window(p_date, p_slot);
  v_room := private.require_active_room(p_room_id);
  return jsonb_build_object(
    'rooms', to_jsonb(array(
      select private.room_json(r) from public.rooms r
      where active and id <> p_room_id and capacity >= coalesce(p_people, v_room.capacity)
        and private.is_free(id, p_date, p_slot)
      order by capacity, name, id limit v_each)),
    'dates', to_jsonb(array(
      select private.first_free_dates(p_room_id, array(
        select d from unnest(private.bookable_dates()) d where d <> p_date order by abs(d - p_date), d desc
      ), p_slot, v_each) order by 1)));
end $$;

-- Every week from p_date to the end of the window. Each date gets its own invoice, so VAT is
-- rounded for each: totals[n] is what n dates cost.
create function public.weekly_preview(p_room_id uuid, p_date date, p_slot public.slot) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_dates date[] := private.weekly_dates(p_date);
  v_room public.rooms;
  v_price jsonb;
begin
  perform private.require_user();
  perform private.require_slot_in_window(p_date, p_slot);
  v_room := private.require_active_room(p_room_id);
  v_price := private.price(private.slot_price_cents(v_room, p_slot));
  return jsonb_build_object(
    'price', v_price,
    'weeks', (
      select jsonb_agg(jsonb_build_object(
        'date', d, 'state', private.slot_states(p_room_id, d) -> p_slot::text,
        'can_cancel', private.is_cancellable(d, p_slot)) order by d)
      from unnest(v_dates) d),
    'totals', (
      select jsonb_agg(v_price || jsonb_build_object(
        'ht_cents', n * (v_price ->> 'ht_cents')::bigint,
        'vat_cents', n * (v_price ->> 'vat_cents')::bigint,
        'ttc_cents', n * (v_price ->> 'ttc_cents')::bigint) order by n)
      from generate_series(0, cardinality(v_dates)) n));
end $$;

grant execute on function
  public.room_availability, public.list_rooms, public.room_alternatives, public.weekly_preview
to authenticated;
