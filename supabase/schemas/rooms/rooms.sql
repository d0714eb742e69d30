create table public.rooms (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 1 and 120),
  description text check (char_length(description) <= 500),
  capacity int not null check (capacity between 1 and 1000),
  equipment text[] not null default '{}' check (cardinality(equipment) <= 20),
  -- A full URL, or a key in the room-photos bucket.
  photo_url text,
  price_half_day_cents int not null check (price_half_day_cents >= 0),
  price_day_cents int not null check (price_day_cents >= 0),
  active boolean not null default true
);

-- Days without bookings for one room, or for all when room_id is null.
create table public.closures (
  id uuid primary key default gen_random_uuid(),
  room_id uuid references public.rooms on delete cascade,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  reason text not null check (char_length(reason) <= 500)
);
create index on public.closures (end_date);

alter table public.rooms enable row level security;
alter table public.closures enable row level security;
grant select on public.rooms, public.closures to authenticated;
create policy "Clients read active rooms, staff all" on public.rooms for select to authenticated
using (active and (select private.uid()) is not null or (select private.is_staff()));
create policy "Staff read" on public.closures for select to authenticated
using ((select private.is_staff()));

create function private.require_active_room(p_room_id uuid) returns public.rooms
language plpgsql set search_path = '' as $$
declare
  v_room public.rooms;
begin
  select * into v_room from public.rooms where id = p_room_id and active;
  if not found then
    perform private.refuse('room_unavailable', 'This room can no longer be booked', p_status => 404);
  end if;
  return v_room;
end $$;

create function private.is_closed(p_room_id uuid, p_date date) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return not exists (select from public.centre where extract(isodow from p_date) = any (open_weekdays))
    or exists (
      select from public.closures
      where p_date between start_date and end_date and (room_id is null or room_id = p_room_id));
end $$;

create function private.room_json(r public.rooms) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', r.id, 'name', r.name, 'description', r.description, 'capacity', r.capacity,
    'equipment', r.equipment, 'photo_url', r.photo_url, 'active', r.active,
    'half_day_price', private.price(r.price_half_day_cents),
    'day_price', private.price(r.price_day_cents))
$$;
