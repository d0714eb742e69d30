create function private.is_applied_for(p_spot_id uuid) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.applications where spot_id = p_spot_id and status in ('pending', 'accepted'))
$$;

create function private.has_applied(p_event_id uuid, p_user_id uuid) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (
    select from public.applications
    where user_id = p_user_id and event_id = p_event_id and status in ('pending', 'accepted'));
end $$;

-- A lapsed hold is free whether or not the job has cleared it. A submitted spot never lapses.
create function private.current_spot_status(s public.spots) returns public.spot_status
language sql stable as $$
  select case
    when s.status = 'held' and s.held_until is not null and s.held_until <= private.now()
      and not private.is_applied_for(s.id) then 'available'
    else s.status end
$$;

-- In reading order, and with nothing about who holds what. Plain json is far quicker to build than
-- jsonb, which counts with 400 spots.
create function private.spots_json(p_event_id uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  v_rate int := (select vat_rate_bp from public.centre);
begin
  return (
    select coalesce(json_agg(spot), '[]') from (
      select id, label, "row", col, width_m, depth_m, price_cents,
        price_cents + private.vat_cents(price_cents, v_rate) as ttc_cents,
        private.current_spot_status(s) as status
      from public.spots s where event_id = p_event_id order by "row", col) spot);
end $$;

-- Changes whenever spots_json would: xmin names the transaction that last wrote a row.
create function private.spots_version(p_event_id uuid) returns text
language plpgsql stable set search_path = '' as $$
begin
  return (
    select md5(concat(
      (select vat_rate_bp from public.centre),
      string_agg(':' || xmin::text || private.current_spot_status(s), '' order by "row", col)))
    from public.spots s where event_id = p_event_id);
end $$;

-- How an event appears in a list. The lowest price is that of the spots still free.
create function private.event_summary(e public.popup_events) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return private.event_json(e) || (
    select jsonb_build_object(
      'total_spots', count(*),
      'free_spots', count(*) filter (where is_free),
      'allocated_spots', count(*) filter (where s.status = 'allocated'),
      'blocked_spots', count(*) filter (where s.status = 'blocked'),
      'lowest_price', private.price(min(price_cents) filter (where is_free)))
    from public.spots s, lateral (select private.current_spot_status(s) = 'available' as is_free) state
    where event_id = e.id);
end $$;

-- What a client has in an event: a running hold, a place in line, an active application or nothing.
create function private.stake_in_event(p_event_id uuid, p_user_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'hold', (
      select jsonb_build_object(
        'spot_id', id, 'label', label, 'held_until', held_until,
        'is_offer', private.is_waiting(p_event_id, p_user_id))
      from public.spots
      where held_by = p_user_id and event_id = p_event_id and held_until > private.now()),
    'waiting_place', private.waiting_place(p_event_id, p_user_id),
    'application', (
      select private.application_json(a) from public.applications a
      where user_id = p_user_id and event_id = p_event_id and status in ('pending', 'accepted')));
end $$;

create function public.open_events(p_after jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_date date := p_after ->> 0;
  v_id uuid := p_after ->> 1;
begin
  perform private.serve_due_lists();
  return jsonb_build_object('now', private.now()) || (
    select private.page(
      jsonb_agg(private.event_summary(e) || private.stake_in_event(e.id, v_user)),
      jsonb_agg(jsonb_build_array(e.start_date, e.id)))
    from unnest(array(
      select e from public.popup_events e
      where status = 'open' and end_date >= private.today()
        and (v_date is null or (start_date, id) > (v_date, v_id))
      order by start_date, id limit private.page_limit())) e);
end $$;

-- The app asks every 2 seconds, so `spots` is null when it already has this version of them.
-- Stable, so that the version and the spots come from one snapshot.
create function private.map_json(p_event_id uuid, p_user_id uuid, p_known_version text default null)
returns json language plpgsql stable set search_path = '' as $$
declare
  v_event jsonb := (select private.event_summary(e) from public.popup_events e where id = p_event_id);
  v_stake jsonb := private.stake_in_event(p_event_id, p_user_id);
  v_version text := private.spots_version(p_event_id);
begin
  if v_event is null then perform private.refuse_not_found(); end if;
  return json_build_object(
    'now', private.now(),
    'event', v_event,
    'hold', v_stake -> 'hold',
    'waiting_place', v_stake -> 'waiting_place',
    'application', v_stake -> 'application',
    'version', v_version,
    'spots', case when p_known_version is distinct from v_version then private.spots_json(p_event_id) end,
    'landmarks', private.landmarks_json(p_event_id),
    'last_details', (
      select jsonb_build_object(
        'brand_name', brand_name, 'category', category, 'description', description,
        'document_ids', document_ids)
      from public.applications where user_id = p_user_id order by position desc limit 1));
end $$;

create function public.event_map(p_event_id uuid, p_known_version text default null) returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  perform private.serve_due_lists(array[p_event_id]);
  return private.map_json(p_event_id, v_user, p_known_version);
end $$;

grant execute on function public.open_events, public.event_map to authenticated;
