create table public.rooms (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 1 and 120),
  description text check (char_length(description) <= 500),
  capacity int not null check (capacity between 1 and 1000),
  -- Codes such as `projector`, which the app translates, and anything else as staff typed it.
  equipment text[] not null default '{}' check (cardinality(equipment) <= 20),
  -- A full URL, or a key in the room-photos bucket.
  photo_url text,
  price_half_day_cents int not null check (price_half_day_cents >= 0),
  price_day_cents int not null check (price_day_cents >= 0),
  active boolean not null default true
);

alter table public.rooms enable row level security;
grant select on public.rooms to authenticated;
create policy "Clients read active rooms, staff all" on public.rooms for select to authenticated
using (active and (select private.uid()) is not null or (select private.is_staff()));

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

create function private.room_json(r public.rooms) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', r.id, 'name', r.name, 'description', r.description, 'capacity', r.capacity,
    'equipment', r.equipment, 'photo_url', r.photo_url, 'active', r.active,
    'half_day_price', private.price(r.price_half_day_cents),
    'day_price', private.price(r.price_day_cents))
$$;

-- Every room, for staff to choose from.
create function private.room_names() returns jsonb[]
language sql stable set search_path = '' as $$
  select array(
    select jsonb_build_object('id', id, 'name', name) from public.rooms order by not active, capacity, name, id)
$$;
