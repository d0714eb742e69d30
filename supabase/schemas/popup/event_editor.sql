create function private.pending_applications(p_event_id uuid) returns bigint
language sql stable set search_path = '' as $$
  select count(*) from public.applications where event_id = p_event_id and status = 'pending'
$$;

-- `upcoming` runs soonest first and includes events under way; `past` and `all` run latest first.
create function public.staff_events(p_period text default 'upcoming', p_after jsonb default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_date date := p_after ->> 0;
  v_id uuid := p_after ->> 1;
  v_events public.popup_events[];
begin
  perform private.require_staff();
  if p_period = 'upcoming' then
    v_events := array(
      select e from public.popup_events e
      where end_date >= private.today() and (v_date is null or (start_date, id) > (v_date, v_id))
      order by start_date, id limit private.page_limit());
  else
    v_events := array(
      select e from public.popup_events e
      where (p_period = 'all' or end_date < private.today())
        and (v_date is null or (start_date, id) < (v_date, v_id))
      order by start_date desc, id desc limit private.page_limit());
  end if;
  return (
    select private.page(
      jsonb_agg(private.event_summary(e)
        || jsonb_build_object('pending_applications', private.pending_applications(e.id))),
      jsonb_agg(jsonb_build_array(e.start_date, e.id)))
    from unnest(v_events) e);
end $$;

create function public.staff_event(p_event_id uuid, p_known_version text default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return public.event_map(p_event_id, p_known_version)::jsonb || jsonb_build_object(
    'pending_applications', private.pending_applications(p_event_id),
    'can_delete', not exists (select from public.applications where event_id = p_event_id),
    'applications_by_spot', (
      select coalesce(jsonb_object_agg(spot_id, jsonb_build_object(
        'id', id, 'brand_name', brand_name, 'standing', status)), '{}')
      from public.applications
      where event_id = p_event_id and status in ('pending', 'accepted') and spot_id is not null));
end $$;

-- Adds an event, closed until staff open it, or with p_event_id edits one.
create function public.save_event(
  p_title text, p_description text, p_start_date date, p_end_date date, p_apply_deadline timestamptz,
  p_request_id uuid, p_event_id uuid default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_event public.popup_events;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'save_event');
  if v_first is not null then return v_first; end if;
  if (p_start_date between '2000-01-01' and p_end_date and p_end_date < '2200-01-01') is not true then
    perform private.refuse_invalid('dates');
  end if;
  if (private.reunion_date(p_apply_deadline) between '2000-01-01' and p_end_date) is not true then
    perform private.refuse_invalid('apply_deadline');
  end if;
  if p_event_id is not null then
    perform private.lock_event(p_event_id);
  elsif p_end_date < private.today() then
    perform private.refuse('event_in_past', 'These dates have passed', p_status => 400);
  end if;

  insert into public.popup_events (id, title, description, start_date, end_date, apply_deadline, status)
  values (
    coalesce(p_event_id, gen_random_uuid()), private.required_text(p_title, 'title', 120),
    coalesce(private.optional_text(p_description, 'description', 2000), ''),
    p_start_date, p_end_date, p_apply_deadline, 'closed')
  on conflict (id) do update set
    title = excluded.title, description = excluded.description, start_date = excluded.start_date,
    end_date = excluded.end_date, apply_deadline = excluded.apply_deadline
  returning * into v_event;
  return private.remember(p_request_id, private.event_json(v_event));
end $$;

-- Closing ends the holds, which could lead nowhere, and leaves the applications to be decided.
create function public.set_event_status(p_event_id uuid, p_status public.event_status) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_event public.popup_events;
begin
  perform private.require_staff();
  if p_status is null then perform private.refuse_invalid('status'); end if;
  v_event := private.lock_event(p_event_id);
  if p_status = 'open' then
    perform private.require_seller_identity();
    if not exists (select from public.spots where event_id = p_event_id) then
      perform private.refuse('map_empty', 'The map has no spots');
    end if;
    if v_event.apply_deadline < private.now() then
      perform private.refuse('deadline_passed', 'The application deadline has passed');
    end if;
  else
    perform private.set_spot_status(id, 'available') from public.spots
    where event_id = p_event_id and held_by is not null;
  end if;
  update public.popup_events set status = p_status where id = p_event_id returning * into v_event;
  return private.event_json(v_event);
end $$;

create function public.delete_event(p_event_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform from public.popup_events where id = p_event_id for update;
  if exists (select from public.applications where event_id = p_event_id) then
    perform private.refuse('event_has_applications', 'An event with applications cannot be deleted');
  end if;
  perform private.clear_map(p_event_id);
  delete from public.popup_events where id = p_event_id;
  return '{}';
end $$;

grant execute on function
  public.staff_events, public.staff_event, public.save_event, public.set_event_status, public.delete_event
to authenticated;
