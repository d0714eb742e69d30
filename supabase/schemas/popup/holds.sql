create function private.set_spot_status(p_spot_id uuid, p_status public.spot_status) returns void
language sql set search_path = '' as $$
  update public.spots set status = p_status, held_by = null, held_until = null where id = p_spot_id
$$;

create function private.release_hold(p_user_id uuid, p_event_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.set_spot_status(id, 'available') from public.spots
  where held_by = p_user_id and event_id = p_event_id;
end $$;

-- The one rule for holding and for applying: takes the locks and gives the spot if the client may have it.
create function private.claimable_spot(p_user_id uuid, p_spot_id uuid) returns public.spots
language plpgsql set search_path = '' as $$
declare
  v_event public.popup_events;
  v_spot public.spots;
begin
  perform private.lock_profile(p_user_id);
  v_event := private.lock_event((select event_id from public.spots where id = p_spot_id));
  select * into v_spot from public.spots where id = p_spot_id;
  if not found then perform private.refuse_not_found(); end if;

  if v_event.status = 'closed' then
    perform private.refuse('event_closed', 'This event is closed to applications');
  elsif private.event_phase(v_event) <> 'open' then
    perform private.refuse('deadline_passed', 'The application deadline has passed');
  end if;
  if exists (
    select from public.applications
    where user_id = p_user_id and event_id = v_event.id and status in ('pending', 'accepted')
  ) then
    perform private.refuse('already_applied', 'You already have an application for this event');
  end if;
  if private.current_spot_status(v_spot) <> 'available' and v_spot.held_by is distinct from p_user_id then
    perform private.refuse('spot_taken', 'This spot was just taken');
  end if;
  return v_spot;
end $$;

-- Picking another spot moves the hold; picking the same one again does not extend it.
create function public.hold_spot(p_spot_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_spot public.spots := private.claimable_spot(v_user, p_spot_id);
begin
  if private.current_spot_status(v_spot) = 'available' then
    perform private.limit_per_hour('hold_spot', 120);
    perform private.release_hold(v_user, v_spot.event_id);
    update public.spots
    set status = 'held', held_by = v_user, held_until = private.now() + interval '15 minutes'
    where id = p_spot_id;
  end if;
  return public.event_map(v_spot.event_id);
end $$;

create function public.release_spot(p_event_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  perform private.lock_event(p_event_id);
  perform private.release_hold(v_user, p_event_id);
  return public.event_map(p_event_id);
end $$;

grant execute on function public.hold_spot, public.release_spot to authenticated;

-- Only tidies the table, so it waits for nobody: a spot in use is left for the next run.
create function public.expire_holds() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_lapsed uuid[] := array(
    select id from public.spots s
    where held_until <= private.now() and private.current_spot_status(s) = 'available'
    for no key update skip locked);
begin
  perform private.set_spot_status(id, 'available') from unnest(v_lapsed) id;
  return jsonb_build_object('expired', cardinality(v_lapsed));
end $$;
