create type public.booking_status as enum ('confirmed', 'cancelled');

create table public.bookings (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null references public.rooms,
  user_id uuid references public.profiles on delete set null,
  date date not null,
  slot public.slot not null,
  status public.booking_status not null default 'confirmed',
  -- The room alone, before VAT.
  price_cents int not null,
  invoice_id uuid not null unique references public.invoices,
  created_at timestamptz not null default private.now(),
  cancelled_at timestamptz,
  cancel_reason text,
  halves int4range not null generated always as (private.slot_halves(slot)) stored,
  -- Shared by the dates that were booked together.
  series_id uuid,
  -- [{ id, name, price_cents, per_person }], as they were sold.
  extras jsonb not null default '[]',
  people int check (people > 0),
  note text check (char_length(note) <= 500),
  -- Counts its changes.
  revision int not null default 0,
  -- The deadline that had already passed when staff moved it.
  cancel_ended_at timestamptz,
  reminded boolean not null default false,
  -- The closures in spite of which staff keep it. A null among them stands for its closed weekday.
  honoured_despite uuid[] not null default '{}',
  constraint no_overlap exclude using gist (room_id with =, date with =, halves with &&)
    where (status = 'confirmed')
);
create index on public.bookings (user_id, date, lower(halves), id);
create index on public.bookings (date, room_id) where status = 'confirmed';
create index on public.bookings (room_id, date);
create index on public.bookings (series_id, date) where series_id is not null;

alter table public.bookings enable row level security;
grant select on public.bookings to authenticated;
create policy "Owner and staff read" on public.bookings for select to authenticated
using (user_id = (select private.uid()) or (select private.is_staff()));

-- The caller's own booking, or anyone's for staff.
create function private.require_booking(p_booking_id uuid) returns public.bookings
language plpgsql set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_booking public.bookings;
begin
  select * into v_booking from public.bookings
  where id = p_booking_id and (user_id = v_user or private.is_staff());
  if not found then perform private.refuse_not_found(); end if;
  return v_booking;
end $$;

-- Their clients, the bookings, then their invoices: all before a credit note takes the counter.
create function private.lock_bookings(p_booking_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.lock_profiles(array(select user_id from public.bookings where id = any (p_booking_ids)));
  perform from public.bookings where id = any (p_booking_ids) order by id for no key update;
  perform private.lock_invoices(array(select invoice_id from public.bookings where id = any (p_booking_ids)));
end $$;

create function private.is_taken(p_room_id uuid, p_date date, p_slot public.slot) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (
    select from public.bookings
    where room_id = p_room_id and date = p_date and status = 'confirmed'
      and halves && private.slot_halves(p_slot));
end $$;

create function private.cancel_until(b public.bookings) returns timestamptz
language sql stable as $$ select coalesce(b.cancel_ended_at, private.cancel_deadline(b.date, b.slot)) $$;

-- Whether its client may cancel it, and so change it.
create function private.can_cancel(b public.bookings) returns boolean
language sql stable as $$ select b.status = 'confirmed' and private.now() <= private.cancel_until(b) $$;

create function private.is_over(b public.bookings) returns boolean
language sql stable as $$ select private.slot_end(b.date, b.slot) <= private.now() $$;

create function private.booking_json(b public.bookings) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select private.slot_json(b.date, b.slot) || jsonb_build_object(
      'id', b.id, 'status', b.status, 'price_cents', b.price_cents, 'series_id', b.series_id,
      'extras', b.extras, 'people', b.people, 'note', b.note, 'revision', b.revision,
      'cancel_until', private.cancel_until(b), 'can_cancel', private.can_cancel(b),
      'is_over', private.is_over(b), 'cancel_reason', b.cancel_reason,
      'room', jsonb_build_object('id', r.id, 'name', r.name, 'photo_url', r.photo_url),
      'invoice', private.invoice_summary(i))
    from public.rooms r, public.invoices i
    where r.id = b.room_id and i.id = b.invoice_id);
end $$;

-- The booking as a calendar holds it, whether the app or an e-mail puts it there. A calendar
-- replaces the event that has the same uid and a lower sequence.
create function private.calendar_event(b public.bookings) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_build_object(
      'uid', b.id || '@varangue', 'sequence', b.revision + (b.status = 'cancelled')::int,
      'status', upper(b.status::text), 'title', r.name,
      'location', regexp_replace(concat_ws(', ', c.name, c.address), '\s*[\r\n]+', ', ', 'g'),
      'start', (extract(epoch from private.slot_start(b.date, b.slot)) * 1000)::bigint,
      'end', (extract(epoch from private.slot_end(b.date, b.slot)) * 1000)::bigint)
    from public.rooms r, public.centre c where r.id = b.room_id);
end $$;

create function private.booking_with_event(b public.bookings) returns jsonb
language sql stable as $$
  select private.booking_json(b) || jsonb_build_object('event', private.calendar_event(b))
$$;
