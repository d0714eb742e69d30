create type public.event_status as enum ('open', 'closed');
create type public.spot_status as enum ('available', 'held', 'allocated', 'blocked');

create table public.popup_events (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  apply_deadline timestamptz not null,
  description text not null default '',
  status public.event_status not null default 'open',
  created_at timestamptz not null default private.now(),
  -- Tells an event that was closed from a draft.
  was_opened boolean not null default false,
  hours text not null default '',
  rules text not null default '',
  required_documents public.document_type[] not null default '{}',
  cancelled_at timestamptz
);
create index on public.popup_events (start_date, id);
create index on public.popup_events (end_date);

create table public.spots (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references public.popup_events on delete cascade,
  label text not null,
  "row" int not null,
  col int not null,
  width_m numeric not null check (width_m > 0),
  depth_m numeric not null check (depth_m > 0),
  price_cents int not null check (price_cents >= 0),
  status public.spot_status not null default 'available',
  -- Both are set for as long as a hold or an offer runs. A submitted spot stays held without them.
  held_by uuid references public.profiles on delete set null,
  held_until timestamptz,
  -- Why staff blocked it.
  block_note text,
  unique (event_id, "row", col),
  unique (event_id, label)
);
create unique index one_hold_per_event on public.spots (held_by, event_id) where held_by is not null;
create index on public.spots (held_until) where held_until is not null;

alter table public.popup_events enable row level security;
alter table public.spots enable row level security;
grant select on public.popup_events to authenticated;
-- Every column but those of the hold and the note.
grant select (id, event_id, label, "row", col, width_m, depth_m, price_cents, status)
on public.spots to authenticated;

create policy "Clients read open events, staff all" on public.popup_events for select to authenticated
using (status = 'open' and (select private.uid()) is not null or (select private.is_staff()));
create policy "Readers of the event read" on public.spots for select to authenticated
using (exists (select from public.popup_events e where e.id = event_id));

-- One lock orders every change to an event, its spots and its applications. Locks on spots would
-- deadlock when two clients each move to the other's.
create function private.lock_event(p_event_id uuid) returns public.popup_events
language plpgsql set search_path = '' as $$
declare
  v_event public.popup_events;
begin
  select * into v_event from public.popup_events where id = p_event_id for no key update;
  if not found then perform private.refuse_not_found(); end if;
  return v_event;
end $$;

-- Only an event in the `open` phase takes holds and applications.
create function private.event_phase(e public.popup_events) returns text
language sql stable as $$
  select case
    when e.cancelled_at is not null then 'cancelled'
    when e.status = 'open' and private.now() <= e.apply_deadline then 'open'
    when e.end_date < private.today() then 'over'
    when e.status = 'open' then 'deadline_passed'
    when e.was_opened then 'closed'
    else 'draft' end
$$;

-- Refuses a market that was cancelled, or that ended more than p_grace_days ago.
create function private.require_going_ahead(e public.popup_events, p_grace_days int default 0) returns void
language plpgsql set search_path = '' as $$
begin
  if e.cancelled_at is not null then
    perform private.refuse('event_cancelled', 'This event was cancelled');
  elsif e.end_date + p_grace_days < private.today() then
    perform private.refuse('event_over', 'This event is over');
  end if;
end $$;

create function private.event_json(e public.popup_events) returns jsonb
language sql stable as $$
  select to_jsonb(e) - 'created_at' || jsonb_build_object('phase', private.event_phase(e))
$$;

-- How an event appears beside something else.
create function private.event_heading(e public.popup_events) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', e.id, 'title', e.title, 'start_date', e.start_date, 'end_date', e.end_date, 'hours', e.hours,
    'phase', private.event_phase(e))
$$;

create function private.markets_between(p_start date, p_end date) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    select private.event_heading(e) from public.popup_events e
    where end_date >= p_start and start_date <= p_end and cancelled_at is null
    order by start_date, id));
end $$;
