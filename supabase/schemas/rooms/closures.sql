-- Waits for the bookings under way and holds back new ones, so that each is either refused or
-- among the bookings hit. Null means every room.
create function private.lock_rooms(p_room_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.rooms where p_room_id is null or id = p_room_id order by id for no key update;
  if not found and p_room_id is not null then perform private.refuse_not_found(); end if;
end $$;

-- The reasons of the other closures that would keep some of this one's time closed without it.
create function private.overlapping_reasons(c public.closures, p_today date) returns text[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select distinct other.reason from public.closures other
    where other.id <> c.id and other.end_date >= greatest(c.start_date, p_today) and other.start_date <= c.end_date
      and (other.room_id = c.room_id) is not false and private.slot_halves(other.slot) && private.slot_halves(c.slot)
    order by 1 limit 3);
end $$;

create function public.staff_closures() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_today date := private.today();
begin
  perform private.require_staff();
  return (
    with hits as (select * from private.closed_bookings)
    select jsonb_build_object(
      'today', v_today,
      'open_weekdays', (select open_weekdays from public.centre),
      'bookings_hit', (select count(distinct booking_id) from hits where not honoured),
      'rooms', private.room_names(),
      'items', array(
        select to_jsonb(c) || jsonb_build_object(
          'room_name', r.name, 'has_begun', c.start_date <= v_today,
          'overlaps', private.overlapping_reasons(c, v_today),
          'markets', case when c.room_id is null then private.markets_between(c.start_date, c.end_date) else '[]' end,
          'bookings_hit', (select count(*) from hits where closure_id = c.id and not honoured),
          'bookings_honoured', (select count(*) from hits where closure_id = c.id and honoured))
        from public.closures c left join public.rooms r on r.id = c.room_id
        where c.end_date >= v_today order by c.start_date, c.end_date, c.id)));
end $$;

-- The bookings that a closure hits stand until staff cancel them.
create function private.close(
  p_room_id uuid, p_start_date date, p_end_date date, p_slot public.slot, p_reason text
) returns uuid language plpgsql set search_path = '' as $$
declare
  v_today date := private.today();
  v_id uuid;
begin
  if (p_start_date between v_today and p_end_date and p_end_date <= v_today + interval '2 years') is not true then
    perform private.refuse('closure_dates', 'A closure lies within the next two years', p_status => 400);
  end if;
  if p_slot is null then perform private.refuse_invalid('slot'); end if;
  perform private.lock_rooms(p_room_id);
  if (select count(*) from public.closures where end_date >= v_today) >= 200 then
    perform private.refuse('too_many_closures', 'The limit is 200 closures to come', '{"max": 200}');
  end if;

  insert into public.closures (room_id, start_date, end_date, slot, reason)
  values (p_room_id, p_start_date, p_end_date, p_slot, private.required_text(p_reason, 'reason', 500))
  returning id into v_id;
  return v_id;
end $$;

-- Closes one room, or all of them, for whole days or for one half of each.
create function public.add_closure(
  p_start_date date, p_end_date date, p_reason text, p_request_id uuid, p_room_id uuid default null,
  p_slot public.slot default 'DAY'
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_id uuid;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'add_closure');
  if v_first is not null then return v_first; end if;
  v_id := private.close(p_room_id, p_start_date, p_end_date, p_slot, p_reason);
  return private.remember(p_request_id, jsonb_build_object(
    'id', v_id, 'bookings_hit', (select count(*) from private.bookings_hit where closure_id = v_id)));
end $$;

-- Closes every room on each of p_days, [{ date, reason }], unless a closure already does.
create function public.close_days(p_days jsonb, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_ids uuid[];
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'close_days');
  if v_first is not null then return v_first; end if;
  if jsonb_typeof(p_days) is distinct from 'array' then perform private.refuse_invalid('days'); end if;
  if jsonb_array_length(p_days) not between 1 and 30 then perform private.refuse_invalid('days'); end if;

  perform private.lock_rooms(null);
  v_ids := array(
    select private.close(null, date, date, 'DAY', min(reason))
    from jsonb_to_recordset(p_days) as day (date date, reason text)
    where not exists (select from private.closures_on(null, date) where slot = 'DAY') group by date);
  return private.remember(p_request_id, jsonb_build_object(
    'closed', cardinality(v_ids),
    'bookings_hit', (select count(*) from private.bookings_hit where closure_id = any (v_ids))));
end $$;

-- The days that have passed stay closed, or Figures would count them as open and empty.
create function public.delete_closure(p_closure_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  delete from public.closures where id = p_closure_id and start_date >= private.today();
  update public.closures set end_date = least(end_date, private.today() - 1) where id = p_closure_id;
  return '{}';
end $$;

-- With p_seen, the weekdays that the person started from, only those that they changed are applied.
create function public.set_open_weekdays(p_weekdays int[], p_seen int[] default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_open int[];
  v_closed int[];
begin
  perform private.require_staff();
  if (p_weekdays <@ '{1,2,3,4,5,6,7}') is not true then perform private.refuse_invalid('weekdays'); end if;
  perform private.lock_rooms(null);
  update public.centre set open_weekdays = array(
    select day from generate_series(1, 7) day
    where day = any (case when (day = any (p_weekdays)) = (day = any (p_seen)) then open_weekdays else p_weekdays end))
  where id = 1 returning open_weekdays into v_open;
  if v_open = '{}' then perform private.refuse_invalid('weekdays'); end if;

  v_closed := array(
    select day from generate_series(1, 7) day where day <> all (p_weekdays) and (day = any (p_seen)) is not false);
  return jsonb_build_object('open_weekdays', v_open, 'closed_weekdays', v_closed, 'bookings_hit', (
    select count(*) from private.closed_bookings
    where closure_id is null and not honoured and extract(isodow from date)::int = any (v_closed)));
end $$;

grant execute on function
  public.staff_closures, public.add_closure, public.close_days, public.delete_closure, public.set_open_weekdays
to authenticated;
