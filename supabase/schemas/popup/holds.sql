create function private.set_spot_status(p_spot_id uuid, p_status public.spot_status) returns void
language sql set search_path = '' as $$
  update public.spots set status = p_status, held_by = null, held_until = null, block_note = null
  where id = p_spot_id
$$;

create function private.release_hold(p_user_id uuid, p_event_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.set_spot_status(id, 'available') from public.spots
  where held_by = p_user_id and event_id = p_event_id;
end $$;

-- The one rule for holding, applying and joining the waiting list: takes the locks, gives the list
-- its turn, and returns the event if the client may still ask for a spot in it.
create function private.enter_event(p_user_id uuid, p_event_id uuid) returns public.popup_events
language plpgsql set search_path = '' as $$
declare
  v_event public.popup_events;
begin
  perform private.lock_profile(p_user_id);
  v_event := private.lock_event(p_event_id);
  if v_event.status = 'closed' then
    perform private.refuse('event_closed', 'This event is closed to applications');
  elsif private.event_phase(v_event) <> 'open' then
    perform private.refuse('deadline_passed', 'The application deadline has passed');
  end if;
  if private.has_applied(p_event_id, p_user_id) then
    perform private.refuse('already_applied', 'You already have an application for this event');
  end if;
  perform private.serve_waiting_list(p_event_id);
  return v_event;
end $$;

-- Gives the spot if the client may have it. While anyone waits, no spot is left over for others.
create function private.claimable_spot(p_user_id uuid, p_spot_id uuid) returns public.spots
language plpgsql set search_path = '' as $$
declare
  v_spot public.spots;
begin
  perform private.enter_event(p_user_id, (select event_id from public.spots where id = p_spot_id));
  select * into v_spot from public.spots where id = p_spot_id;
  if not found then perform private.refuse_not_found(); end if;
  if (case when private.current_spot_status(v_spot) = 'available'
    then exists (select from private.still_waiting where event_id = v_spot.event_id)
    else v_spot.held_by is distinct from p_user_id end)
  then
    perform private.refuse('spot_taken', 'This spot was just taken');
  end if;
  return v_spot;
end $$;

-- Picking another spot moves the hold; picking the same one again does not extend it. An offer
-- moves too, and keeps its end.
create function public.hold_spot(p_spot_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_spot public.spots := private.claimable_spot(v_user, p_spot_id);
  v_until timestamptz;
begin
  if private.current_spot_status(v_spot) = 'available' then
    perform private.limit_per_hour('hold_spot', 120);
    select held_until into v_until from private.offers where event_id = v_spot.event_id and user_id = v_user;
    if not found then
      select least(private.now() + private.next_hold_length(v_user, id), apply_deadline) into v_until
      from public.popup_events where id = v_spot.event_id;
    end if;
    perform private.release_hold(v_user, v_spot.event_id);
    update public.spots set status = 'held', held_by = v_user, held_until = v_until where id = p_spot_id;
  end if;
  return private.map_json(v_spot.event_id, v_user);
end $$;

-- Gives up a hold, or declines an offer.
create function public.release_spot(p_event_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  perform private.lock_event(p_event_id);
  if exists (select from public.spots where held_by = v_user and event_id = p_event_id) then
    perform private.step_aside(p_event_id, v_user);
  end if;
  return public.event_map(p_event_id);
end $$;

grant execute on function public.hold_spot, public.release_spot to authenticated;

-- Serves the waiting lists that nobody is looking at. The rest only tidies the tables, so it waits
-- for nobody: a spot in use is left for the next run.
create function public.expire_holds() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_lapsed uuid[];
begin
  perform private.serve_due_lists();
  v_lapsed := array(
    select id from public.spots s
    where held_until <= private.now() and private.current_spot_status(s) = 'available'
      and not private.is_waiting(event_id, held_by)
    for no key update skip locked);
  perform private.set_spot_status(id, 'available') from unnest(v_lapsed) id;
  delete from private.hold_spans where ended_at < private.now() - interval '24 hours';
  delete from private.waiting_list w using public.popup_events e
  where e.id = w.event_id and e.end_date + private.days_to_change_event() < private.today();
  return jsonb_build_object('expired', cardinality(v_lapsed));
end $$;
