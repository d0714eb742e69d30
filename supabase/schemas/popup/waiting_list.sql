create table private.waiting_list (
  event_id uuid not null references public.popup_events on delete cascade,
  user_id uuid not null references public.profiles on delete cascade,
  joined_at timestamptz not null default private.now(),
  position bigint generated always as identity,
  primary key (event_id, user_id)
);
create index on private.waiting_list (user_id);
alter table private.waiting_list enable row level security;

-- Nobody joins the list with a hold, so a spot held by someone on it is their offer.
create view private.offers as
select w.event_id, w.user_id, s.id as spot_id, s.label, s.held_until
from private.waiting_list w join public.spots s on s.held_by = w.user_id and s.event_id = w.event_id;

create view private.still_waiting as
select event_id, user_id, position from private.waiting_list w
where not exists (select from public.spots s where s.held_by = w.user_id and s.event_id = w.event_id);

create function private.is_waiting(p_event_id uuid, p_user_id uuid) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (select from private.waiting_list where event_id = p_event_id and user_id = p_user_id);
end $$;

-- 1 for whoever gets the next spot. Null for a client who is not waiting, or who has an offer.
create function private.waiting_place(p_event_id uuid, p_user_id uuid) returns bigint
language plpgsql stable set search_path = '' as $$
begin
  return (
    select (select count(*) from private.still_waiting where event_id = p_event_id and position <= me.position)
    from private.still_waiting me where event_id = p_event_id and user_id = p_user_id);
end $$;

-- Ends a client's hold or offer and takes them off the list. The caller has locked the event.
create function private.step_aside(p_event_id uuid, p_user_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.release_hold(p_user_id, p_event_id);
  delete from private.waiting_list where event_id = p_event_id and user_id = p_user_id;
  if found then perform private.unsend_offer(p_event_id, p_user_id); end if;
end $$;

-- Joining twice keeps the first place.
create function public.join_waiting_list(p_event_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_event public.popup_events := private.enter_event(v_user, p_event_id);
begin
  if not private.is_waiting(p_event_id, v_user) then
    if private.stake_in_event(p_event_id, v_user) ->> 'hold' is not null then
      perform private.refuse('already_holding', 'You already hold a spot in this event');
    end if;
    if (private.event_summary(v_event) ->> 'free_spots')::int > 0 then
      perform private.refuse('spots_free', 'A spot is free');
    end if;
    if (select count(*) from private.waiting_list where event_id = p_event_id) >= 400 then
      perform private.refuse('waiting_list_full', 'The waiting list is limited to 400 clients', '{"max": 400}');
    end if;
    perform private.limit_per_hour('join_waiting_list', 30);
    insert into private.waiting_list (event_id, user_id) values (p_event_id, v_user);
  end if;
  return private.map_json(p_event_id, v_user);
end $$;

-- Refused once an offer has come, which the client may not have seen yet: they decline it instead.
create function public.leave_waiting_list(p_event_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  perform private.lock_event(p_event_id);
  perform private.refuse('offer_waiting', 'A spot has just been offered to you', jsonb_build_object('label', label))
  from private.offers where event_id = p_event_id and user_id = v_user and held_until > private.now();
  if private.is_waiting(p_event_id, v_user) then perform private.step_aside(p_event_id, v_user); end if;
  return public.event_map(p_event_id);
end $$;

create function public.staff_waiting_list(p_event_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_event jsonb := (select private.event_heading(e) from public.popup_events e where id = p_event_id);
begin
  perform private.require_staff();
  if v_event is null then perform private.refuse_not_found(); end if;
  perform private.serve_due_lists(array[p_event_id]);
  return jsonb_build_object('event', v_event, 'items', array(
    select private.client_json(p) || jsonb_build_object(
      'joined_at', w.joined_at,
      'place', case when o.spot_id is null then
        count(*) filter (where o.spot_id is null) over (order by w.position) end,
      'offer', case when o.spot_id is not null then
        jsonb_build_object('label', o.label, 'held_until', o.held_until) end)
    from private.waiting_list w
    left join private.offers o using (event_id, user_id)
    join public.profiles p on p.id = w.user_id
    where w.event_id = p_event_id order by w.position));
end $$;

grant execute on function public.join_waiting_list, public.leave_waiting_list, public.staff_waiting_list
to authenticated;
