-- False while the account is being deleted. That deletion waits for the event's lock, so whoever
-- has the lock must not wait for the profile, as a hold's or an e-mail's foreign key would.
create function private.is_staying(p_user_id uuid) returns boolean
language plpgsql set search_path = '' as $$
begin
  perform from public.profiles where id = p_user_id for key share skip locked;
  return found;
end $$;

-- An offer that still waits for the mail server has become untrue.
create function private.unsend_offer(p_event_id uuid, p_user_id uuid) returns void
language sql set search_path = '' as $$
  select private.withdraw_mail(
    p_user_id, 'spot_offered', jsonb_build_object('event', jsonb_build_object('id', p_event_id)))
$$;

-- For a hold or a wait that the centre has ended. p_cause picks the e-mail's words.
create function private.tell_hold_ended(e public.popup_events, p_user_id uuid, p_cause text) returns void
language plpgsql set search_path = '' as $$
begin
  if private.is_staying(p_user_id) then
    perform private.unsend_offer(e.id, p_user_id);
    perform private.mail_client(
      p_user_id, 'hold_ended', jsonb_build_object('event', private.event_heading(e), 'cause', p_cause));
  end if;
end $$;

-- Comes before any change to a spot that only looks free, or its holder would stay on the list.
create function private.drop_lapsed_offers(p_event_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.step_aside(event_id, user_id) from private.offers
  where event_id = p_event_id and held_until <= private.now();
end $$;

-- Holds the free spots for the first in line, for 24 hours or until the deadline. Every write that
-- frees, adds or claims a spot calls this under the event's lock, so no job is needed.
create function private.serve_waiting_list(p_event_id uuid) returns void
language plpgsql set search_path = '' as $$
declare
  v_event public.popup_events;
  v_until timestamptz;
  v_offer record;
begin
  if not exists (select from private.waiting_list where event_id = p_event_id) then return; end if;
  perform private.drop_lapsed_offers(p_event_id);
  select * into v_event from public.popup_events e where id = p_event_id and private.makes_offers(e);
  if not found then return; end if;
  v_until := least(private.now() + interval '24 hours', v_event.apply_deadline);

  for v_offer in
    select * from (
      select id, label, price_cents, row_number() over (order by "row", col) as turn from public.spots s
      where event_id = p_event_id and private.current_spot_status(s) = 'available'
    ) free join (
      select user_id, row_number() over (order by position) as turn from private.still_waiting
      where event_id = p_event_id
    ) waiting using (turn) order by turn
  loop
    continue when not private.is_staying(v_offer.user_id);
    update public.spots set status = 'held', held_by = v_offer.user_id, held_until = v_until where id = v_offer.id;
    perform private.mail_client(v_offer.user_id, 'spot_offered', jsonb_build_object(
      'event', private.event_heading(v_event), 'spot_label', v_offer.label,
      'price', private.price(v_offer.price_cents), 'until', v_until));
  end loop;
end $$;

create function private.makes_offers(e public.popup_events) returns boolean
language sql stable as $$ select e.status = 'open' and private.now() < e.apply_deadline $$;

-- A hold or an offer also ends by itself. Readers and the job catch up with that here, in these
-- events or in all, and take a lock only where there is something to pass on.
create function private.serve_due_lists(p_event_ids uuid[] default null) returns void
language plpgsql set search_path = '' as $$
declare
  v_event_ids uuid[] := coalesce(p_event_ids, array(select distinct event_id from private.waiting_list));
  v_event_id uuid;
begin
  for v_event_id in
    select id from public.popup_events e
    where id = any (v_event_ids) and case
      when not exists (select from private.waiting_list where event_id = e.id) then false
      when (select min(held_until) from private.offers where event_id = e.id) <= private.now() then true
      else private.makes_offers(e)
        and (select count(*) from private.still_waiting where event_id = e.id) > 0
        and (private.event_summary(e) ->> 'free_spots')::int > 0 end
    order by id
  loop
    perform from public.popup_events where id = v_event_id for no key update;
    perform private.serve_waiting_list(v_event_id);
  end loop;
end $$;
