-- Gives a free or blocked spot to a client, or the one that they hold, and invoices it. Staff are
-- bound neither by the deadline nor by the required documents. p_price_cents is the price they saw.
create function public.allocate_spot(
  p_spot_id uuid, p_user_id uuid, p_brand_name text, p_category text, p_request_id uuid,
  p_price_cents int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_event public.popup_events;
  v_spot public.spots;
  v_application public.applications;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'allocate_spot');
  if v_first is not null then return v_first; end if;
  perform private.lock_profile(p_user_id);
  v_event := private.lock_event((select event_id from public.spots where id = p_spot_id));
  -- Opening an event has made the same check.
  if private.event_phase(v_event) = 'draft' then perform private.require_seller_identity(); end if;
  if private.has_applied(v_event.id, p_user_id) then
    perform private.refuse('client_has_spot', 'This client already has a spot in this event');
  end if;
  v_spot := private.spot_to_give(v_event, p_spot_id);
  if private.is_in_use(v_spot) and v_spot.held_by is distinct from p_user_id then
    perform private.refuse('spot_taken', 'This spot was just taken');
  end if;
  if p_price_cents <> v_spot.price_cents then
    perform private.refuse('spot_price_changed', 'The price has changed', private.price(v_spot.price_cents));
  end if;

  v_application := private.accept(private.add_application(p_user_id, v_spot, p_brand_name, p_category, '', '[]'));
  perform private.tell_exhibitor(v_application, 'accepted', 'application_decided', '{"status": "placed"}');
  return private.remember(p_request_id, private.application_json(v_application));
end $$;

-- A spot of a locked event, as it stands once the waiting list has had its turn.
create function private.spot_to_give(e public.popup_events, p_spot_id uuid) returns public.spots
language plpgsql set search_path = '' as $$
declare
  v_spot public.spots;
begin
  perform private.require_going_ahead(e);
  perform private.serve_waiting_list(e.id);
  select * into v_spot from public.spots where id = p_spot_id and event_id = e.id;
  if not found then perform private.refuse_not_found(); end if;
  return v_spot;
end $$;

create function private.seat_exhibitor(
  a public.applications, s public.spots, e public.popup_events, p_keep_price boolean
) returns void language plpgsql set search_path = '' as $$
declare
  v_from jsonb := a.pinned_spot;
begin
  if p_keep_price then s.price_cents := v_from ->> 'price_cents'; end if;
  update public.applications set spot_id = s.id, pinned_spot = private.pin_spot(s) where id = a.id returning * into a;
  perform private.set_spot_status(
    s.id, case a.status when 'accepted' then 'allocated' else 'held' end::public.spot_status);
  perform private.tell_exhibitor(
    private.reinvoice_stall(a, e, 'Changement d’emplacement'), 'moved', 'stall_moved',
    jsonb_build_object('old_label', v_from -> 'label', 'price', private.price(s.price_cents)));
end $$;

-- Moves an exhibitor to a free or blocked spot, or swaps them with p_swap_with, the application that
-- staff saw there. Each keeps the price they agreed to, unless staff choose that of their new spot.
create function public.move_exhibitor(
  p_application_id uuid, p_spot_id uuid, p_swap_with uuid default null, p_keep_price boolean default true
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_moved public.applications;
  v_other public.applications;
  v_event public.popup_events;
  v_from public.spots;
  v_to public.spots;
begin
  perform private.require_staff();
  perform private.lock_profiles(
    array(select user_id from public.applications where id in (p_application_id, p_swap_with)));
  v_moved := private.lock_application(p_application_id);
  if v_moved.status <> 'pending' then perform private.require_application_status(v_moved, 'accepted'); end if;
  if v_moved.spot_id = p_spot_id then return private.application_json(v_moved); end if;

  select * into v_event from public.popup_events where id = v_moved.event_id;
  select * into v_from from public.spots where id = v_moved.spot_id;
  v_to := private.spot_to_give(v_event, p_spot_id);
  select * into v_other from public.applications where spot_id = p_spot_id and status in ('pending', 'accepted');
  if v_other.id is distinct from p_swap_with or v_other.id is null and private.is_in_use(v_to) then
    perform private.refuse('map_changed', 'The map has changed meanwhile');
  end if;

  perform private.lock_invoices(array[v_moved.invoice_id, v_other.invoice_id]);
  -- A spot has one active application at any moment, so the other steps off first.
  update public.applications set spot_id = null where id = v_other.id;
  perform private.seat_exhibitor(v_moved, v_to, v_event, p_keep_price is not false);
  if v_other.id is null then
    perform private.set_spot_status(v_from.id, 'available');
    perform private.serve_waiting_list(v_event.id);
  else
    perform private.seat_exhibitor(v_other, v_from, v_event, p_keep_price is not false);
  end if;
  return (select private.application_json(a) from public.applications a where id = p_application_id);
end $$;

-- Ends a client's hold, or takes them off the waiting list as if they had declined. With p_block
-- their spot is taken off sale instead of passing on, and someone who was offered it keeps their place.
create function public.release_client(p_event_id uuid, p_user_id uuid, p_block boolean default false)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_event public.popup_events;
  v_spot_id uuid;
  v_was_waiting boolean;
begin
  perform private.require_staff();
  v_event := private.lock_event(p_event_id);
  perform private.serve_waiting_list(p_event_id);
  v_spot_id := private.stake_in_event(p_event_id, p_user_id) #>> '{hold,spot_id}';
  v_was_waiting := private.is_waiting(p_event_id, p_user_id);
  if private.has_applied(p_event_id, p_user_id) then
    perform private.refuse('client_has_spot', 'This client already has a spot in this event');
  end if;
  if v_spot_id is null and (p_block or not v_was_waiting) then return '{}'; end if;

  if p_block then
    perform private.set_spot_status(v_spot_id, 'blocked');
  else
    perform private.step_aside(p_event_id, p_user_id);
  end if;
  perform private.tell_hold_ended(
    v_event, p_user_id, case when not v_was_waiting then 'released' when p_block then 'blocked' else 'removed' end);
  perform private.serve_waiting_list(p_event_id);
  return '{}';
end $$;

grant execute on function public.allocate_spot, public.move_exhibitor, public.release_client to authenticated;
