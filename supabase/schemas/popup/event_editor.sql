create function private.has_participants(p_event_id uuid) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (select from public.applications where event_id = p_event_id)
    or exists (select from private.waiting_list where event_id = p_event_id);
end $$;

create function private.require_event_dates(e public.popup_events, p_have_moved boolean) returns void
language plpgsql set search_path = '' as $$
begin
  if (e.start_date between '2000-01-01' and e.end_date and e.end_date < '2200-01-01') is not true then
    perform private.refuse_invalid('dates');
  end if;
  if (private.reunion_date(e.apply_deadline) between '2000-01-01' and e.end_date) is not true then
    perform private.refuse_invalid('apply_deadline');
  end if;
  if p_have_moved and e.end_date < private.today() then
    perform private.refuse('event_in_past', 'These dates have passed', p_status => 400);
  end if;
end $$;

-- No hold outlasts a deadline brought forward, and one put back lets offers go out again.
create function private.follow_deadline(e public.popup_events) returns void
language plpgsql set search_path = '' as $$
begin
  update public.spots set held_until = e.apply_deadline where event_id = e.id and held_until > e.apply_deadline;
  perform private.serve_waiting_list(e.id);
end $$;

-- Adds an event, a draft until staff open it, or with p_event_id edits one. A null for the hours,
-- the rules or the documents leaves them as they are.
create function public.save_event(
  p_title text, p_description text, p_start_date date, p_end_date date, p_apply_deadline timestamptz,
  p_request_id uuid, p_event_id uuid default null, p_hours text default null, p_rules text default null,
  p_required_documents public.document_type[] default null, p_was jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_stored public.popup_events;
  v_event public.popup_events;
  v_have_moved boolean;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'save_event');
  if v_first is not null then return v_first; end if;
  if p_event_id is not null then perform private.lock_event(p_event_id); end if;
  select * into v_stored from public.popup_events where id = p_event_id;

  v_event := private.merge_edit(v_stored, jsonb_build_object(
    'title', private.required_text(p_title, 'title', 120),
    'description', coalesce(private.optional_text(p_description, 'description', 2000), ''),
    'hours', coalesce(private.optional_text(coalesce(p_hours, v_stored.hours), 'hours', 120), ''),
    'rules', coalesce(private.optional_text(coalesce(p_rules, v_stored.rules), 'rules', 2000), ''),
    'required_documents', array(
      select distinct type from unnest(coalesce(p_required_documents, v_stored.required_documents)) type
      where type is not null order by type),
    'start_date', p_start_date, 'end_date', p_end_date, 'apply_deadline', p_apply_deadline),
    case when p_event_id is not null then p_was end);
  v_have_moved := (v_event.start_date, v_event.end_date) is distinct from (v_stored.start_date, v_stored.end_date);
  perform private.require_event_dates(v_event, v_have_moved);
  if v_have_moved and private.has_participants(p_event_id) then
    perform private.refuse('event_dates_fixed', 'Postpone the event to change its dates');
  end if;

  insert into public.popup_events (
    id, title, description, hours, rules, required_documents, start_date, end_date, apply_deadline, status)
  values (
    coalesce(p_event_id, gen_random_uuid()), v_event.title, v_event.description, v_event.hours, v_event.rules,
    v_event.required_documents, v_event.start_date, v_event.end_date, v_event.apply_deadline, 'closed')
  on conflict (id) do update set
    title = excluded.title, description = excluded.description, hours = excluded.hours, rules = excluded.rules,
    required_documents = excluded.required_documents, start_date = excluded.start_date,
    end_date = excluded.end_date, apply_deadline = excluded.apply_deadline
  returning * into v_event;
  perform private.follow_deadline(v_event);
  return private.remember(p_request_id, private.event_json(v_event));
end $$;

-- Closing ends the holds, which could lead nowhere, and leaves the applications to be decided.
-- Those who wait keep their place in case it opens again.
create function public.set_event_status(p_event_id uuid, p_status public.event_status) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_event public.popup_events;
begin
  perform private.require_staff();
  if p_status is null then perform private.refuse_invalid('status'); end if;
  v_event := private.lock_event(p_event_id);
  if p_status = 'open' then
    if v_event.cancelled_at is not null then perform private.require_going_ahead(v_event); end if;
    perform private.require_seller_identity();
    if not exists (select from public.spots where event_id = p_event_id) then
      perform private.refuse('map_empty', 'The map has no spots');
    end if;
    if v_event.apply_deadline < private.now() then
      perform private.refuse('deadline_passed', 'The application deadline has passed');
    end if;
  else
    perform private.drop_lapsed_offers(p_event_id);
    perform private.tell_hold_ended(v_event, user_id, 'closed') from private.offers where event_id = p_event_id;
    perform private.set_spot_status(id, 'available') from public.spots
    where event_id = p_event_id and held_by is not null;
  end if;
  update public.popup_events set status = p_status, was_opened = was_opened or 'open' in (status, p_status)
  where id = p_event_id returning * into v_event;
  perform private.serve_waiting_list(p_event_id);
  return private.event_json(v_event);
end $$;

create function public.delete_event(p_event_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform from public.popup_events where id = p_event_id for update;
  if private.has_participants(p_event_id) then
    perform private.refuse('event_has_applications', 'An event with applications cannot be deleted');
  end if;
  perform private.clear_map(p_event_id);
  delete from public.popup_events where id = p_event_id;
  return '{}';
end $$;

grant execute on function public.save_event, public.set_event_status, public.delete_event to authenticated;
