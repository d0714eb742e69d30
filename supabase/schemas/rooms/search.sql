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

-- The rooms that seat p_people and have all of p_equipment. With a date or a slot, only those that
-- are free then, each with the `day` in question: for a slot alone, the first on which it is free.
create function public.list_rooms(
  p_date date default null, p_slot public.slot default null, p_people int default null,
  p_equipment text[] default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_dates date[] := case
    when p_date is not null then array[p_date]
    when p_slot is not null then private.bookable_dates() end;
begin
  perform private.require_user();
  return jsonb_build_object(
    'bookable', private.booking_window_json(),
    'equipment', array(
      select item from public.rooms, unnest(equipment) item where active group by item order by count(*) desc, item),
    'items', to_jsonb(array(
      select private.room_json(r) || jsonb_build_object('day', case when d is not null then
        jsonb_build_object('date', d, 'slots', private.slot_states(r.id, d)) end)
      from public.rooms r left join private.first_free_dates(r.id, v_dates, p_slot, 1) d on true
      where r.active and r.capacity >= coalesce(p_people, 1) and r.equipment @> coalesce(p_equipment, '{}')
        and (v_dates is null or d is not null)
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

grant execute on function public.list_rooms, public.room_alternatives to authenticated;
