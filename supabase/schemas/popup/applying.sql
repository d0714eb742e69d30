create function private.pin_spot(s public.spots) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'label', s.label, 'width_m', s.width_m, 'depth_m', s.depth_m, 'price_cents', s.price_cents)
$$;

-- The one way an application comes to exist. It ends the client's hold and their wait.
create function private.add_application(
  p_user_id uuid, s public.spots, p_brand_name text, p_category text, p_description text, p_documents jsonb
) returns public.applications language plpgsql set search_path = '' as $$
declare
  v_application public.applications;
begin
  perform private.step_aside(s.event_id, p_user_id);
  perform private.set_spot_status(s.id, 'held');
  insert into public.applications (
    event_id, spot_id, user_id, brand_name, category, description, document_ids, pinned_documents, pinned_spot)
  values (
    s.event_id, s.id, p_user_id,
    private.required_text(p_brand_name, 'brand_name', 120),
    private.required_text(p_category, 'category', 120),
    coalesce(private.optional_text(p_description, 'description', 500), ''),
    array(select (d ->> 'id')::uuid from jsonb_array_elements(p_documents) d), p_documents, private.pin_spot(s))
  returning * into v_application;
  perform private.serve_waiting_list(s.event_id);
  return v_application;
end $$;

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
  perform private.require_documents(v_spot.event_id, v_documents);
  v_application := private.add_application(v_user, v_spot, p_brand_name, p_category, p_description, v_documents);

  v_result := private.application_json(v_application);
  perform private.mail_centre('application_received', jsonb_build_object(
    'application_id', v_application.id, 'event_title', v_result #> '{event,title}', 'spot_label', v_spot.label,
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
  perform private.serve_waiting_list(v_application.event_id);
  return v_application;
end $$;

-- Of a pending application, or of a stall whose market was postponed, which is then credited whole.
create function public.withdraw_application(p_application_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_application public.applications := private.lock_application(
    (select id from public.applications where id = p_application_id and user_id = v_user));
begin
  if private.has_free_exit(v_application) then
    v_application := private.end_application(p_application_id, 'withdrawn');
    perform private.void_invoice(v_application.invoice_id, 'Désistement après le report du marché');
    perform private.mail_client(v_user, 'stall_withdrawn', private.application_letter(v_application));
    perform private.mail_centre('exhibitor_withdrew', private.application_letter(v_application));
  elsif v_application.status <> 'withdrawn' then
    perform private.require_application_status(v_application, 'pending');
    v_application := private.end_application(p_application_id, 'withdrawn');
  end if;
  return private.application_json(v_application);
end $$;

grant execute on function public.submit_application, public.withdraw_application to authenticated;
