-- Bookings that are not over and still stand where private.is_closed holds, once for each cause.
-- closure_id is null when the cause is a closed weekday.
create view private.bookings_hit (booking_id, closure_id) as
with standing as not materialized (
  select id, room_id, date from public.bookings
  where status = 'confirmed' and date >= (select private.today())
    -- Always true, but it tells the planner how few rows are left.
    and date < (select upper(private.booking_window()))
    and (date > (select private.today()) or private.slot_end(date, slot) > private.now())
)
select b.id, c.id from standing b join public.closures c
  on b.date between c.start_date and c.end_date and (c.room_id is null or c.room_id = b.room_id)
where c.end_date >= (select private.today())
union all
select b.id, null from standing b, public.centre
where date_part('isodow', b.date)::int <> all (open_weekdays);

-- Waits for the bookings under way and holds back new ones, so that each is either refused or
-- among the bookings hit. Null means every room.
create function private.lock_rooms(p_room_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.rooms where p_room_id is null or id = p_room_id order by id for no key update;
  if not found and p_room_id is not null then perform private.refuse_not_found(); end if;
end $$;

create function public.staff_closures() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_today date := private.today();
begin
  perform private.require_staff();
  return (
    with hits as (select * from private.bookings_hit)
    select jsonb_build_object(
      'today', v_today,
      'open_weekdays', (select open_weekdays from public.centre),
      'bookings_hit', (select count(distinct booking_id) from hits),
      'rooms', array(
        select jsonb_build_object('id', id, 'name', name) from public.rooms
        order by not active, capacity, name, id),
      'items', array(
        select to_jsonb(c) || jsonb_build_object(
          'room_name', r.name, 'has_begun', c.start_date <= v_today,
          'bookings_hit', (select count(*) from hits where closure_id = c.id))
        from public.closures c left join public.rooms r on r.id = c.room_id
        where c.end_date >= v_today order by c.start_date, c.end_date, c.id)));
end $$;

-- Closes one room, or all of them. The bookings it hits stand until staff cancel them.
create function public.add_closure(
  p_start_date date, p_end_date date, p_reason text, p_request_id uuid, p_room_id uuid default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_today date := private.today();
  v_first jsonb;
  v_id uuid;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'add_closure');
  if v_first is not null then return v_first; end if;
  if (p_start_date between v_today and p_end_date and p_end_date <= v_today + interval '2 years') is not true then
    perform private.refuse('closure_dates', 'A closure lies within the next two years', p_status => 400);
  end if;
  perform private.lock_rooms(p_room_id);
  if (select count(*) from public.closures where end_date >= v_today) >= 200 then
    perform private.refuse('too_many_closures', 'The limit is 200 closures to come', '{"max": 200}');
  end if;

  insert into public.closures (room_id, start_date, end_date, reason)
  values (p_room_id, p_start_date, p_end_date, private.required_text(p_reason, 'reason', 500))
  returning id into v_id;
  return private.remember(p_request_id, jsonb_build_object(
    'id', v_id, 'bookings_hit', (select count(*) from private.bookings_hit where closure_id = v_id)));
end $$;

create function public.delete_closure(p_closure_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  delete from public.closures where id = p_closure_id;
  return '{}';
end $$;

create function public.set_open_weekdays(p_weekdays int[]) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  if (cardinality(p_weekdays) between 1 and 7 and p_weekdays <@ '{1,2,3,4,5,6,7}') is not true then
    perform private.refuse_invalid('weekdays');
  end if;
  perform private.lock_rooms(null);
  update public.centre set open_weekdays = array(select distinct unnest(p_weekdays) order by 1) where id = 1;
  return jsonb_build_object('bookings_hit', (select count(*) from private.bookings_hit where closure_id is null));
end $$;

-- The first hundred bookings hit by one closure, or by any closed day. Cancelling them brings the next.
create function public.staff_bookings_hit(p_closure_id uuid default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_ids uuid[];
begin
  perform private.require_staff();
  v_ids := array(
    select distinct booking_id from private.bookings_hit where p_closure_id is null or closure_id = p_closure_id);
  return jsonb_build_object(
    'total', cardinality(v_ids),
    'reason', (select reason from public.closures where id = p_closure_id),
    'items', array(
      select e.entry from private.agenda_entries e
      where e.id = any (v_ids) order by e.date, lower(e.halves), e.id limit 100));
end $$;

-- Of the bookings that staff ticked, cancels those still hit: a day reopened meanwhile keeps its own.
create function public.cancel_bookings_hit(p_booking_ids uuid[], p_reason text, p_request_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_ids uuid[];
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'cancel_bookings_hit');
  if v_first is not null then return v_first; end if;
  if (cardinality(p_booking_ids) between 1 and 100) is not true then
    perform private.refuse_invalid('booking_ids');
  end if;
  v_ids := array(select distinct booking_id from private.bookings_hit where booking_id = any (p_booking_ids));
  perform private.cancel_bookings(v_ids, private.required_text(p_reason, 'reason', 500));
  return private.remember(p_request_id, jsonb_build_object('cancelled', cardinality(v_ids)));
end $$;

grant execute on function
  public.staff_closures, public.add_closure, public.delete_closure, public.set_open_weekdays,
  public.staff_bookings_hit, public.cancel_bookings_hit
to authenticated;
