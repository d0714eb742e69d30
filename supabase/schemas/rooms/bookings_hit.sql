-- Bookings that are not over and still stand where private.is_closed holds, once for each cause.
-- closure_id is null when the cause is a closed weekday.
create view private.closed_bookings as
with standing as not materialized (
  select id, room_id, date, halves, honoured_despite from public.bookings
  where status = 'confirmed' and date >= (select private.today())
    -- Always true, but it tells the planner how few rows are left.
    and date < (select upper(private.booking_window()))
    and (date > (select private.today()) or private.slot_end(date, slot) > private.now())
), causes as (
  select b.*, c.id as closure_id from standing b join public.closures c
    on b.date between c.start_date and c.end_date and (c.room_id is null or c.room_id = b.room_id)
      and b.halves && private.slot_halves(c.slot)
  where c.end_date >= (select private.today())
  union all
  select b.*, null::uuid as closure_id from standing b, public.centre
  where date_part('isodow', b.date)::int <> all (open_weekdays)
)
select id as booking_id, closure_id, date,
  array_position(honoured_despite, closure_id) is not null as honoured,
  honoured_despite <> '{}' as honoured_before
from causes;

-- Those that wait for staff to cancel or honour them.
create view private.bookings_hit as
select booking_id, closure_id from private.closed_bookings where not honoured;

-- The first hundred bookings in one closure, on some closed weekdays, or on any closed day. Those
-- that wait come first, and `total` counts them.
create function public.staff_bookings_hit(p_closure_id uuid default null, p_weekdays int[] default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return (
    with hits as (
      select booking_id, date, bool_and(honoured) as honoured, honoured_before from private.closed_bookings
      where (p_closure_id is null or closure_id = p_closure_id)
        and (p_weekdays is null or closure_id is null and extract(isodow from date)::int = any (p_weekdays))
      group by booking_id, date, honoured_before
    )
    select jsonb_build_object(
      'total', (select count(*) from hits where not honoured),
      'reason', (select reason from public.closures where id = p_closure_id),
      'items', array(
        select e.entry || jsonb_build_object('honoured', honoured, 'honoured_before', honoured_before)
        from (select * from hits order by honoured, date, booking_id limit 100) h
        join private.agenda_entries e on e.id = h.booking_id
        order by honoured, e.date, lower(e.halves), e.id)));
end $$;

-- These bookings stand in spite of what closes their slot today. A later closure asks again.
create function public.honour_bookings(p_booking_ids uuid[]) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_count int;
begin
  perform private.require_staff();
  if cardinality(p_booking_ids) > 100 then perform private.refuse_invalid('booking_ids'); end if;
  perform private.lock_bookings(p_booking_ids);
  update public.bookings set honoured_despite = causes
  from (
    select booking_id, array_agg(closure_id) as causes from private.closed_bookings
    where booking_id = any (p_booking_ids) group by booking_id
  ) hit where id = booking_id;
  get diagnostics v_count = row_count;
  return jsonb_build_object('honoured', v_count);
end $$;

-- Of the bookings that staff ticked, cancels those still hit: one that was moved, honoured or
-- reopened meanwhile stands. p_reason is what their clients read.
create function public.cancel_bookings_hit(
  p_booking_ids uuid[], p_reason text, p_request_id uuid, p_honoured_ids uuid[] default '{}'
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_ids uuid[];
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'cancel_bookings_hit');
  if v_first is not null then return v_first; end if;
  if (cardinality(p_booking_ids) > 0 and cardinality(p_booking_ids || p_honoured_ids) <= 100) is not true then
    perform private.refuse_invalid('booking_ids');
  end if;
  perform private.lock_bookings(p_booking_ids || p_honoured_ids);
  if p_honoured_ids <> '{}' then perform public.honour_bookings(p_honoured_ids); end if;
  v_ids := array(select distinct booking_id from private.bookings_hit where booking_id = any (p_booking_ids));
  perform private.cancel_bookings(v_ids, private.required_text(p_reason, 'reason', 500));
  return private.remember(p_request_id, jsonb_build_object('cancelled', cardinality(v_ids)));
end $$;

grant execute on function
  public.staff_bookings_hit, public.honour_bookings, public.cancel_bookings_hit
to authenticated;
