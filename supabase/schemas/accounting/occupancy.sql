create index bookings_by_weekday on public.bookings (room_id, (date_part('isodow', date)::int), date) include (slot)
where status = 'confirmed';

-- For each room, its open half-days and those of them that were booked, from Monday to Sunday. A
-- room counts from the month of its first booking, so that a new one is not judged on a past that
-- it never had.
create function private.occupancy(p_from date, p_until date) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_open_weekdays int[] := (select open_weekdays from public.centre);
begin
  return to_jsonb(array(
    with periods as materialized (
      select r.id, r.name, r.active, greatest(p_from, (
        select date_trunc('month', least(min(first.date), p_until)::timestamp)::date
        from generate_series(1, 7) weekday, lateral (
          select date from public.bookings
          where room_id = r.id and date_part('isodow', date)::int = weekday and status = 'confirmed'
          order by date limit 1) first
        having count(*) > 0)) as since
      from public.rooms r
    ), closed_days as (
      select r.id, day, bool_or(c.slot <> 'PM') as morning, bool_or(c.slot <> 'AM') as afternoon
      from public.closures c
      cross join generate_series(greatest(p_from - c.start_date, 0), least(c.end_date, p_until) - c.start_date) n
      cross join lateral (select c.start_date + n) closed (day)
      join periods r on (c.room_id is null or c.room_id = r.id) and day >= r.since
      where c.end_date >= p_from group by r.id, day
    ), closed as (
      select id, date_part('isodow', day)::int as weekday, sum(morning::int + afternoon::int) as halves,
        sum((
          select sum((morning and slot <> 'PM')::int + (afternoon and slot <> 'AM')::int) from public.bookings
          where room_id = d.id and date_part('isodow', date)::int = date_part('isodow', day)::int and date = day
            and status = 'confirmed')) as booked
      from closed_days d group by 1, 2
    ), weekdays as (
      select r.id, r.name, r.active, w.weekday,
        is_open * (2 * ((p_until - r.since + 7 - (w.weekday - date_part('isodow', r.since)::int + 7) % 7) / 7)
          - coalesce(c.halves, 0)) as open,
        is_open * ((
          select count(*) + count(*) filter (where slot = 'DAY') from public.bookings
          where room_id = r.id and date_part('isodow', date)::int = w.weekday and date between r.since and p_until
            and status = 'confirmed') - coalesce(c.booked, 0)) as booked
      from periods r
      cross join (select n, (n = any (v_open_weekdays))::int from generate_series(1, 7) n) w (weekday, is_open)
      left join closed c on c.id = r.id and c.weekday = w.weekday
      offset 0)
    select jsonb_build_object(
      'id', id, 'name', name, 'open', array_agg(open order by weekday), 'booked', array_agg(booked order by weekday))
    from weekdays group by id, name, active having active or sum(booked) > 0 order by name, id));
end $$;
