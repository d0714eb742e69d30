-- p_price_cents is the price before VAT that the client saw.
create function public.submit_application(
  p_spot_id uuid, p_brand_name text, p_category text, p_description text, p_document_ids uuid[],
  p_request_id uuid, p_price_cents int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_first jsonb := private.replay(p_request_id, 'submit_application');
  v_spot public.spots;
  v_documents jsonb;
  v_application public.applications;
  v_result jsonb;
begin
  if v_first is not null then return v_first; end if;
  v_spot := private.claimable_spot(v_user, p_spot_id);
  if p_price_cents <> v_spot.price_cents then
    perform private.refuse('spot_price_changed', 'The price has changed', private.price(v_spot.price_cents));
  end if;
  perform private.limit_per_hour('submit_application', 30);
  v_documents := private.pin_documents(v_user, p_document_ids);

  perform private.release_hold(v_user, v_spot.event_id);
  perform private.set_spot_status(p_spot_id, 'held');
  insert into public.applications (
    event_id, spot_id, user_id, brand_name, category, description, document_ids, pinned_documents, pinned_spot)
  values (
    v_spot.event_id, p_spot_id, v_user,
    private.required_text(p_brand_name, 'brand_name', 120),
    private.required_text(p_category, 'category', 120),
    coalesce(private.optional_text(p_description, 'description', 500), ''),
    array(select (d ->> 'id')::uuid from jsonb_array_elements(v_documents) d), v_documents,
    jsonb_build_object(
      'label', v_spot.label, 'width_m', v_spot.width_m, 'depth_m', v_spot.depth_m,
      'price_cents', v_spot.price_cents))
  returning * into v_application;

  v_result := private.application_json(v_application);
  perform private.mail_centre('application_received', jsonb_build_object(
    'event_title', v_result #> '{event,title}', 'spot_label', v_spot.label,
    'brand_name', v_application.brand_name, 'client_name', private.client_summary(v_user) -> 'full_name'));
  return private.remember(p_request_id, v_result);
end $$;

-- Takes the client's and the event's locks, then gives the application as it stands under them.
create function private.lock_application(p_application_id uuid) returns public.applications
language plpgsql set search_path = '' as $$
declare
  v_application public.applications;
begin
  select * into v_application from public.applications where id = p_application_id;
  if not found then perform private.refuse_not_found(); end if;
  perform private.lock_profile(v_application.user_id);
  perform private.lock_event(v_application.event_id);
  return (select a from public.applications a where id = p_application_id);
end $$;

create function private.require_application_status(
  a public.applications, p_status public.application_status
) returns void language plpgsql set search_path = '' as $$
begin
  if a.status <> p_status then
    perform private.refuse('application_changed', 'This application was already decided or withdrawn');
  end if;
end $$;

create function private.end_application(
  p_application_id uuid, p_status public.application_status, p_reason text default null
) returns public.applications language plpgsql set search_path = '' as $$
declare
  v_application public.applications;
begin
  update public.applications set status = p_status, staff_reason = p_reason
  where id = p_application_id returning * into v_application;
  perform private.set_spot_status(v_application.spot_id, 'available');
  return v_application;
end $$;

create function public.withdraw_application(p_application_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_application public.applications := private.lock_application(
    (select id from public.applications where id = p_application_id and user_id = v_user));
begin
  if v_application.status <> 'withdrawn' then
    perform private.require_application_status(v_application, 'pending');
    v_application := private.end_application(p_application_id, 'withdrawn');
  end if;
  return private.application_json(v_application);
end $$;

grant execute on function public.submit_application, public.withdraw_application to authenticated;

-- For an account being deleted. A stall given up this way is not credited.
create function private.release_stalls(p_user_id uuid) returns void
language plpgsql set search_path = '' as $$
declare
  v_event_id uuid;
  v_event public.popup_events;
begin
  perform private.lock_profile(p_user_id);
  for v_event_id in
    select event_id from public.spots where held_by = p_user_id
    union
    select event_id from public.applications where user_id = p_user_id and status in ('pending', 'accepted')
    order by 1
  loop
    v_event := private.lock_event(v_event_id);
    perform private.release_hold(p_user_id, v_event_id);
    perform private.end_application(id, 'withdrawn') from public.applications
    where user_id = p_user_id and event_id = v_event_id
      and (status = 'pending' or status = 'accepted' and v_event.end_date >= private.today());
  end loop;
end $$;
