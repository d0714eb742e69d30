-- For an account being deleted. Gives the applications that it ended, which are not credited.
create function private.release_stalls(p_user_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_event_id uuid;
  v_event public.popup_events;
  v_application public.applications;
  v_ended jsonb := '[]';
begin
  perform private.lock_profile(p_user_id);
  for v_event_id in
    select event_id from public.spots where held_by = p_user_id
    union
    select event_id from private.waiting_list where user_id = p_user_id
    union
    select event_id from public.applications where user_id = p_user_id and status in ('pending', 'accepted')
    order by 1
  loop
    v_event := private.lock_event(v_event_id);
    perform private.step_aside(v_event_id, p_user_id);
    select * into v_application from public.applications
    where user_id = p_user_id and event_id = v_event_id
      and (status = 'pending' or status = 'accepted' and v_event.end_date >= private.today());
    if found then
      perform private.end_application(v_application.id, 'withdrawn');
      v_ended := v_ended || jsonb_build_object(
        'event_title', v_event.title, 'start_date', v_event.start_date,
        'spot_label', v_application.pinned_spot -> 'label', 'status', v_application.status);
    end if;
    perform private.serve_waiting_list(v_event_id);
  end loop;
  return v_ended;
end $$;
