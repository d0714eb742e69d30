-- A standing booking as staff see it in a list: who booked, and whether it is paid.
create view private.agenda_entries as
select b.id, b.room_id, b.date, b.halves, jsonb_build_object(
  'id', b.id, 'date', b.date, 'slot', b.slot, 'room_name', r.name,
  'client', (
    select jsonb_build_object('full_name', full_name, 'company_name', company_name)
    from public.profiles where id = b.user_id),
  'invoice', (select private.invoice_summary(i) from public.invoices i where i.id = b.invoice_id)) as entry
from public.bookings b join public.rooms r on r.id = b.room_id
where b.status = 'confirmed';

-- How many half-days are booked and free on each day of a week.
create function private.week_load(p_monday date) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    with booked as (
      select date, room_id, sum(upper(halves) - lower(halves)) as halves from public.bookings
      where status = 'confirmed' and date between p_monday and p_monday + 6 group by date, room_id
    ), days as (
      select p_monday + n as date, coalesce(sum(b.halves), 0) as booked,
        coalesce(sum(2 - coalesce(b.halves, 0))
          filter (where r.active and b.halves is distinct from 2 and not private.is_closed(r.id, p_monday + n)), 0) as free
      from generate_series(0, 6) n cross join public.rooms r
      left join booked b on b.date = p_monday + n and b.room_id = r.id
      group by n
    )
    select coalesce(jsonb_object_agg(date, jsonb_build_object('booked', booked, 'free', free)), '{}') from days);
end $$;

-- One day of every room, and the load of its week. A retired room shows only while it has a booking.
create function public.staff_agenda(p_date date) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_in_window boolean := private.booking_window() @> p_date;
begin
  perform private.require_staff();
  if (p_date between '2000-01-01' and '2200-01-01') is not true then perform private.refuse_invalid('date'); end if;
  return jsonb_build_object(
    'date', p_date,
    'in_window', v_in_window,
    'week', private.week_load(p_date - extract(isodow from p_date)::int + 1),
    'rooms', array(
      with booked as (
        select room_id, jsonb_agg(entry order by halves) as entries, range_agg(halves) as halves
        from private.agenda_entries where date = p_date group by room_id
      )
      select private.room_json(r) - '{description,equipment}'::text[] || jsonb_build_object(
        'closed', closed,
        'closure_reason', (
          select min(reason) from public.closures c
          where closed and p_date between c.start_date and c.end_date and coalesce(c.room_id, r.id) = r.id),
        'bookings', coalesce(b.entries, '[]'),
        'free_slots', array(
          select slot from unnest('{AM,PM,DAY}'::public.slot[]) slot
          where v_in_window and r.active and not closed and (b.halves && private.slot_halves(slot)) is not true))
      from public.rooms r left join booked b on b.room_id = r.id, private.is_closed(r.id, p_date) closed
      where r.active or b.room_id is not null
      order by r.capacity, r.name, r.id));
end $$;

create function public.book_for_client(
  p_user_id uuid, p_room_id uuid, p_date date, p_slot public.slot, p_request_id uuid,
  p_price_cents int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'book_for_client');
  if v_first is not null then return v_first; end if;
  return private.remember(
    p_request_id, private.book(p_user_id, p_room_id, array[p_date], p_slot, p_price_cents) -> 0);
end $$;

grant execute on function public.staff_agenda, public.book_for_client to authenticated;
