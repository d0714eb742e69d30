-- Days without bookings for one room, or for all when room_id is null. `reason` is for staff alone.
create table public.closures (
  id uuid primary key default gen_random_uuid(),
  room_id uuid references public.rooms on delete cascade,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  reason text not null check (char_length(reason) <= 500),
  slot public.slot not null default 'DAY'
);
create index on public.closures (end_date);

alter table public.closures enable row level security;
grant select on public.closures to authenticated;
create policy "Staff read" on public.closures for select to authenticated
using ((select private.is_staff()));

create function private.closures_on(p_room_id uuid, p_date date) returns setof public.closures
language sql stable as $$
  select * from public.closures
  where p_date between start_date and end_date and (room_id is null or room_id = p_room_id)
$$;

-- What a closure or a weekday closes on p_dates, which run in order. A null room_id means every room.
create function private.closed_times(p_dates date[]) returns table (room_id uuid, date date, halves int4range)
language sql stable as $$
  select c.room_id, d, private.slot_halves(c.slot)
  from unnest(p_dates) d join public.closures c on d between c.start_date and c.end_date
  where c.end_date >= p_dates[1]
  union all
  select null, d, private.slot_halves('DAY') from unnest(p_dates) d
  where date_part('isodow', d)::int <> all ((select open_weekdays from public.centre)::int[])
$$;

create function private.closed_halves(p_room_id uuid, p_date date) returns int4multirange
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(range_agg(halves), '{}') from private.closed_times(array[p_date])
    where room_id is null or room_id = p_room_id);
end $$;

-- Whether any part of the slot is closed.
create function private.is_closed(p_room_id uuid, p_date date, p_slot public.slot default 'DAY')
returns boolean language sql stable as $$
  select private.closed_halves(p_room_id, p_date) && private.slot_halves(p_slot)
$$;
