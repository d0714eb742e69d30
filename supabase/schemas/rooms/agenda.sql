-- A standing booking as staff see it in a list: who booked, what to prepare and whether it is paid.
create view private.agenda_entries as
select b.id, b.room_id, b.date, b.halves, jsonb_build_object(
  'id', b.id, 'date', b.date, 'slot', b.slot, 'room_name', r.name,
  'extras', b.extras, 'people', b.people, 'note', b.note,
  'client', (
    select jsonb_build_object('full_name', full_name, 'company_name', company_name)
    from public.profiles where id = b.user_id),
  'invoice', (select private.invoice_summary(i) from public.invoices i where i.id = b.invoice_id)) as entry,
  (b.extras <> '[]' or b.note is not null) and not private.is_over(b) as needs_preparing
from public.bookings b join public.rooms r on r.id = b.room_id
where b.status = 'confirmed';

create function private.count_halves(p_halves int4multirange) returns int
language plpgsql immutable as $$ begin return coalesce(upper(p_halves) - lower(p_halves), 0); end $$;

-- How many half-days are booked and free on each day of a week.
create function private.week_load(p_monday date) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    with booked as (
      select date, room_id, range_agg(halves) as halves, sum(upper(halves) - lower(halves)) as count
      from public.bookings
      where status = 'confirmed' and date between p_monday and p_monday + 6 group by date, room_id
    ), days as (
      select p_monday + n as date, coalesce(sum(b.count), 0) as booked,
        coalesce(sum(2 - private.count_halves(coalesce(b.halves, '{}') + private.closed_halves(r.id, p_monday + n)))
          filter (where r.active and b.count is distinct from 2), 0) as free
      from generate_series(0, 6) n cross join public.rooms r
      left join booked b on b.date = p_monday + n and b.room_id = r.id
      group by n
    )
    select coalesce(jsonb_object_agg(date, jsonb_build_object('booked', booked, 'free', free)), '{}') from days);
end $$;

-- One room's day. `free_slots` can be booked. `idle_slots` are empty and not over, so staff can block
-- them, today too. A block, which is a closure of one room on one day, has the `line` that bills it.
create function private.agenda_day(r public.rooms, p_date date, p_entries jsonb, p_taken int4multirange)
returns jsonb language plpgsql stable set search_path = '' as $$
declare
  v_closed int4multirange := private.closed_halves(r.id, p_date);
  v_closures jsonb[] := '{}';
  v_idle public.slot[] := '{}';
  v_slot public.slot;
begin
  if not isempty(v_closed) then
    v_closures := array(
      select jsonb_build_object('id', id, 'slot', slot, 'reason', reason,
        'line', case when room_id is not null and start_date = end_date then jsonb_build_object(
          'label', private.booking_label(r.name, p_date, slot), 'unitCents', private.slot_price_cents(r, slot)) end)
      from private.closures_on(r.id, p_date) order by room_id is null, end_date - start_date, id);
  end if;
  foreach v_slot in array '{AM,PM,DAY}'::public.slot[] loop
    if r.active and private.slot_state(v_slot, v_closed, p_taken) = 'free'
      and private.slot_end(p_date, v_slot) > private.now()
    then v_idle := v_idle || v_slot; end if;
  end loop;

  return jsonb_build_object(
    'date', p_date, 'bookings', coalesce(p_entries, '[]'), 'slots', private.day_states(v_closed, p_taken),
    'closed', v_closed @> private.slot_halves('DAY'), 'closure_reason', v_closures[1] -> 'reason',
    'closures', v_closures, 'idle_slots', v_idle,
    'free_slots', case when private.booking_window() @> p_date then v_idle else '{}' end);
end $$;

-- One day of every room, the load of its week, and what to prepare today and tomorrow. With
-- p_whole_week, each room has its seven `days` instead. A hidden room shows only while it has a booking.
create function public.staff_agenda(p_date date, p_whole_week boolean default false) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_today date := private.today();
  v_monday date;
  v_dates date[] := array[p_date];
begin
  perform private.require_staff();
  if (p_date between '2000-01-01' and '2200-01-01') is not true then perform private.refuse_invalid('date'); end if;
  v_monday := p_date - extract(isodow from p_date)::int + 1;
  if p_whole_week then v_dates := array(select v_monday + generate_series(0, 6)); end if;

  return jsonb_build_object(
    'date', p_date,
    'in_window', private.booking_window() @> p_date,
    'week', private.week_load(v_monday),
    'to_prepare', array(
      select entry from private.agenda_entries
      where date between v_today and v_today + 1 and needs_preparing order by date, lower(halves), id),
    'rooms', array(
      with booked as materialized (
        select room_id, date, jsonb_agg(entry order by halves) as entries, range_agg(halves) as halves
        from private.agenda_entries where date = any (v_dates) group by room_id, date
      ), schedules as (
        select r.id, array_agg(private.agenda_day(r, d, b.entries, b.halves) order by d) as days
        from public.rooms r cross join unnest(v_dates) d left join booked b on (b.room_id, b.date) = (r.id, d)
        group by r.id having r.active or count(b.room_id) > 0
      )
      select private.room_json(r) - '{description,equipment}'::text[]
        || case when p_whole_week then jsonb_build_object('days', days) else days[1] end
      from schedules join public.rooms r using (id) order by r.capacity, r.name, r.id));
end $$;

grant execute on function public.staff_agenda to authenticated;
