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
  perform private.serve_due_lists();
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
        || jsonb_build_object(
          'pending_applications', private.pending_applications(e.id),
          'waiting', (select count(*) from private.waiting_list where event_id = e.id))),
      jsonb_agg(jsonb_build_array(e.start_date, e.id)))
    from unnest(v_events) e);
end $$;

-- Who or what is on each spot. Like the spots, it is left out while their version stays the same.
create function private.occupants_json(p_event_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_build_object(
      'applications_by_spot', (
        select coalesce(jsonb_object_agg(spot_id, jsonb_build_object(
          'id', id, 'brand_name', brand_name, 'standing', status, 'price_cents', pinned_spot -> 'price_cents')), '{}')
        from public.applications
        where event_id = p_event_id and status in ('pending', 'accepted') and spot_id is not null),
      'holds_by_spot', coalesce(
        jsonb_object_agg(id, jsonb_build_object(
          'client', private.client_summary(held_by), 'held_until', held_until,
          'is_offer', private.is_waiting(event_id, held_by)))
        filter (where held_by is not null and held_until > private.now()), '{}'),
      'block_notes', coalesce(jsonb_object_agg(id, block_note) filter (where block_note is not null), '{}'))
    from public.spots where event_id = p_event_id);
end $$;

create function private.staff_map_json(p_event_id uuid, p_staff_id uuid, p_known_version text)
returns jsonb language plpgsql stable set search_path = '' as $$
declare
  v_map jsonb := private.map_json(p_event_id, p_staff_id, p_known_version);
begin
  return v_map || case when v_map -> 'spots' = 'null' then '{}' else private.occupants_json(p_event_id) end;
end $$;

create function public.staff_event(p_event_id uuid, p_known_version text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
begin
  perform private.serve_due_lists(array[p_event_id]);
  return private.staff_map_json(p_event_id, v_staff, p_known_version) || (
    select jsonb_build_object(
      'pending_applications', private.pending_applications(id),
      'waiting', (select count(*) from private.waiting_list where event_id = e.id),
      'notes', private.notes_json(id),
      'can_delete', not private.has_participants(id),
      'can_change', cancelled_at is null and end_date + private.days_to_change_event() >= private.today(),
      'refunds_owed', case when cancelled_at is not null then (
        select jsonb_build_object('invoice_ids', jsonb_agg(i.id), 'total_cents', sum(i.refund_owed_cents))
        from public.applications a join public.invoices i on i.id = a.invoice_id
        where a.event_id = e.id and i.refund_owed_cents > 0 having count(*) > 0) end)
    from public.popup_events e where id = p_event_id);
end $$;

grant execute on function public.staff_events, public.staff_event to authenticated;
