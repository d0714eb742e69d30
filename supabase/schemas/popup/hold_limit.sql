-- When each client held a spot of an event, kept for a day. Offers are not counted. It has no
-- foreign key, whose check would wait for a profile under the event's lock.
create table private.hold_spans (
  user_id uuid not null,
  event_id uuid not null,
  started_at timestamptz not null,
  ended_at timestamptz not null
);
create index on private.hold_spans (user_id, event_id);
create index on private.hold_spans (ended_at);
alter table private.hold_spans enable row level security;

-- However a hold ends early, the client gets the rest of its time back.
create function private.record_hold_span() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if old.held_until > private.now() then
    update private.hold_spans set ended_at = private.now()
    where user_id = old.held_by and event_id = old.event_id and ended_at > private.now();
  end if;
  if new.held_by is not null and new.held_until > private.now()
    and not private.is_waiting(new.event_id, new.held_by)
  then
    insert into private.hold_spans values (new.held_by, new.event_id, private.now(), new.held_until);
  end if;
  return null;
end $$;

create trigger record_hold_span after update of held_by, held_until on public.spots
for each row when (old.held_by is not null or new.held_by is not null)
execute function private.record_hold_span();

-- 15 minutes, or what is left of the 60 that a client may hold in an event in any 24 hours.
create function private.next_hold_length(p_user_id uuid, p_event_id uuid) returns interval
language plpgsql set search_path = '' as $$
declare
  v_since timestamptz := private.now() - interval '24 hours';
  v_left interval;
begin
  select interval '60 minutes'
    - coalesce(sum(least(ended_at, private.now()) - greatest(started_at, v_since)), '0') into v_left
  from private.hold_spans
  where user_id = p_user_id and event_id = p_event_id and ended_at > v_since and started_at < private.now();
  if v_left < interval '1 minute' then
    perform private.refuse('hold_limit', 'A client may hold spots for 60 minutes in 24 hours', '{"max": 60}', 429);
  end if;
  return least(v_left, interval '15 minutes');
end $$;
