create type public.slot as enum ('AM', 'PM', 'DAY');
create type public.booking_status as enum ('confirmed', 'cancelled');

-- The morning is [0,1) and the afternoon [1,2), so two slots conflict when their ranges overlap.
create function private.slot_halves(p_slot public.slot) returns int4range
language sql immutable as $$
  select int4range(
    case when p_slot = 'PM' then 1 else 0 end, case when p_slot = 'AM' then 1 else 2 end)
$$;

create function private.slot_start(p_date date, p_slot public.slot) returns timestamptz
language sql immutable as $$
  select private.reunion_instant(p_date, case when p_slot = 'PM' then time '13:30' else time '08:00' end)
$$;

create function private.slot_end(p_date date, p_slot public.slot) returns timestamptz
language sql immutable as $$
  select private.reunion_instant(p_date, case when p_slot = 'AM' then time '12:30' else time '18:00' end)
$$;

create function private.cancel_deadline(p_date date, p_slot public.slot) returns timestamptz
language sql stable as $$ select private.slot_start(p_date, p_slot) - interval '48 hours' $$;

create function private.is_cancellable(p_date date, p_slot public.slot) returns boolean
language sql stable as $$ select private.now() <= private.cancel_deadline(p_date, p_slot) $$;

create function private.booking_window() returns daterange
language sql stable as $$ select daterange(private.today() + 1, private.today() + 90, '[]') $$;

create table public.bookings (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null references public.rooms,
  user_id uuid references public.profiles on delete set null,
  date date not null,
  slot public.slot not null,
  status public.booking_status not null default 'confirmed',
  price_cents int not null,
  invoice_id uuid not null unique references public.invoices,
  created_at timestamptz not null default private.now(),
  cancelled_at timestamptz,
  cancel_reason text,
  halves int4range not null generated always as (private.slot_halves(slot)) stored,
  constraint no_overlap exclude using gist (room_id with =, date with =, halves with &&)
    where (status = 'confirmed')
);
create index on public.bookings (user_id, date, lower(halves), id);
create index on public.bookings (date, room_id) where status = 'confirmed';

alter table public.bookings enable row level security;
grant select on public.bookings to authenticated;
create policy "Owner and staff read" on public.bookings for select to authenticated
using (user_id = (select private.uid()) or (select private.is_staff()));

create function private.is_taken(p_room_id uuid, p_date date, p_slot public.slot) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (
    select from public.bookings
    where room_id = p_room_id and date = p_date and status = 'confirmed'
      and halves && private.slot_halves(p_slot));
end $$;

create function private.booking_json(b public.bookings) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_build_object(
      'id', b.id, 'date', b.date, 'slot', b.slot, 'status', b.status, 'price_cents', b.price_cents,
      'starts_at', private.slot_start(b.date, b.slot), 'ends_at', private.slot_end(b.date, b.slot),
      'cancel_until', private.cancel_deadline(b.date, b.slot),
      'can_cancel', b.status = 'confirmed' and private.is_cancellable(b.date, b.slot),
      'is_over', private.slot_end(b.date, b.slot) <= private.now(),
      'cancel_reason', b.cancel_reason,
      'room', jsonb_build_object('id', r.id, 'name', r.name, 'photo_url', r.photo_url),
      'invoice', private.invoice_summary(i))
    from public.rooms r, public.invoices i
    where r.id = b.room_id and i.id = b.invoice_id);
end $$;
