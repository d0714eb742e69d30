-- After a cyclone, staff may only get to a market once its dates have passed.
create function private.days_to_change_event() returns int language sql immutable as $$ select 7 $$;

create function private.people_in(p_event_id uuid) returns uuid[]
language sql stable set search_path = '' as $$
  select array(
    select user_id from public.applications a where event_id = p_event_id and private.reads_notes(a)
    union select user_id from private.waiting_list where event_id = p_event_id)
$$;

-- Locks everyone in a market, then the event. If someone came in between the two, it lets go of
-- all and starts again, since a profile is never waited for under the event's lock.
create function private.lock_market(p_event_id uuid) returns public.popup_events
language plpgsql set search_path = '' as $$
declare
  v_people uuid[];
  v_event public.popup_events;
begin
  loop
    begin
      v_people := private.people_in(p_event_id);
      perform private.lock_profiles(v_people);
      v_event := private.lock_event(p_event_id);
      if private.people_in(p_event_id) <@ v_people then return v_event; end if;
      raise sqlstate 'VR001';
    exception when sqlstate 'VR001' then null;
    end;
  end loop;
end $$;

-- The active applications in order of arrival, with their invoices locked.
create function private.lock_exhibitors(p_event_id uuid) returns public.applications[]
language plpgsql set search_path = '' as $$
declare
  v_applications public.applications[] := array(
    select a from public.applications a
    where event_id = p_event_id and status in ('pending', 'accepted') order by position);
begin
  perform private.lock_invoices(array(select invoice_id from unnest(v_applications)));
  return v_applications;
end $$;

-- The only way to change the dates of an event that people are in. The same dates again tell nobody.
create function public.reschedule_event(
  p_event_id uuid, p_start_date date, p_end_date date, p_apply_deadline timestamptz, p_reason text,
  p_request_id uuid
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_reason text;
  v_old public.popup_events;
  v_event public.popup_events;
  v_have_moved boolean;
  v_change jsonb;
  v_application public.applications;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'reschedule_event');
  if v_first is not null then return v_first; end if;
  v_reason := private.required_text(p_reason, 'reason', 500);
  v_old := private.lock_market(p_event_id);
  perform private.require_going_ahead(v_old, private.days_to_change_event());

  v_event := v_old;
  select p_start_date, p_end_date, p_apply_deadline into v_event.start_date, v_event.end_date, v_event.apply_deadline;
  v_have_moved := (p_start_date, p_end_date) <> (v_old.start_date, v_old.end_date);
  perform private.require_event_dates(v_event, v_have_moved);
  if p_start_date < private.today() and p_start_date <> v_old.start_date then
    perform private.refuse('event_in_past', 'These dates have passed', p_status => 400);
  end if;
  update public.popup_events set start_date = p_start_date, end_date = p_end_date, apply_deadline = p_apply_deadline
  where id = p_event_id;

  if v_have_moved then
    v_change := jsonb_build_object(
      'reason', v_reason, 'event', private.event_heading(v_event),
      'was', jsonb_build_object('start_date', v_old.start_date, 'end_date', v_old.end_date));
    insert into private.event_notes (event_id, kind, body, was)
    values (p_event_id, 'postponed', v_reason, v_change -> 'was');
    -- Those still pending applied for the old dates too, and may be accepted before they read of the new.
    update public.applications set arrived_at = null, free_exit_until = least(
      private.now() + interval '7 days', private.reunion_instant(p_start_date, '00:00'))
    where event_id = p_event_id and status in ('pending', 'accepted');
    -- An account deleted once the old dates had passed left its spot allocated.
    perform private.set_spot_status(id, 'available') from public.spots
    where event_id = p_event_id and status = 'allocated' and not private.is_applied_for(id);

    foreach v_application in array private.lock_exhibitors(p_event_id) loop
      v_application := private.reinvoice_stall(v_application, v_event, 'Marché reporté : ' || v_reason);
      perform private.tell_exhibitor(v_application, 'postponed', 'event_postponed', v_change || jsonb_build_object(
        'free_exit_until', case when private.has_free_exit(v_application) then v_application.free_exit_until end));
    end loop;
    perform private.mail_client(user_id, 'event_postponed', v_change)
    from private.waiting_list where event_id = p_event_id;
  end if;
  perform private.follow_deadline(v_event);
  return private.remember(p_request_id, private.event_json(v_event));
end $$;

-- Ends every application and wait, credits every invoice and queues the refunds. It is final, and
-- changes nothing when repeated.
create function public.cancel_event(p_event_id uuid, p_reason text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_reason text;
  v_event public.popup_events;
  v_change jsonb;
  v_application public.applications;
begin
  perform private.require_staff();
  v_reason := private.required_text(p_reason, 'reason', 500);
  v_event := private.lock_market(p_event_id);
  if v_event.cancelled_at is not null then return private.event_json(v_event); end if;
  perform private.require_going_ahead(v_event, private.days_to_change_event());

  update public.popup_events set status = 'closed', cancelled_at = private.now()
  where id = p_event_id returning * into v_event;
  insert into private.event_notes (event_id, kind, body) values (p_event_id, 'cancelled', v_reason);
  v_change := jsonb_build_object('reason', v_reason, 'event', private.event_heading(v_event));
  perform private.step_aside(event_id, user_id), private.mail_client(user_id, 'event_cancelled', v_change)
  from private.waiting_list where event_id = p_event_id;
  perform private.set_spot_status(id, 'available') from public.spots
  where event_id = p_event_id and held_by is not null;

  foreach v_application in array private.lock_exhibitors(p_event_id) loop
    update public.applications set called_off = true where id = v_application.id;
    v_application := private.end_application(v_application.id, 'rejected', v_reason);
    if v_application.invoice_id is not null then
      perform private.void_invoice(v_application.invoice_id, 'Marché annulé : ' || v_reason);
    end if;
    perform private.tell_exhibitor(v_application, 'called_off', 'event_cancelled', v_change);
  end loop;
  return private.event_json(v_event);
end $$;

grant execute on function public.reschedule_event, public.cancel_event to authenticated;
