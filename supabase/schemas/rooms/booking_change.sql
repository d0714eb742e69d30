-- A client changes a booking while they could cancel it, and staff until it is over.
create function private.require_changeable(b public.bookings) returns void
language plpgsql set search_path = '' as $$
begin
  if b.status = 'cancelled' then
    perform private.refuse('booking_cancelled', 'A cancelled booking cannot be changed');
  elsif not private.is_staff() then
    perform private.require_cancellable(b);
  elsif private.is_over(b) then
    perform private.refuse('slot_over', 'This slot is over');
  end if;
end $$;

-- The booking's own room even if it is hidden, or another that is on sale.
create function private.room_to_move_to(b public.bookings, p_room_id uuid) returns public.rooms
language plpgsql set search_path = '' as $$
begin
  if p_room_id = b.room_id then return (select r from public.rooms r where id = p_room_id); end if;
  return private.require_active_room(p_room_id);
end $$;

-- The booking rule applies to the time that a booking gains. What it already holds stays its own,
-- even today, on a closed day or in a hidden room.
create function private.require_gain_bookable(p_old public.bookings, p_new public.bookings) returns void
language plpgsql set search_path = '' as $$
declare
  v_half public.slot;
begin
  if p_new.date is distinct from p_old.date or p_new.slot is null then
    perform private.require_slot_in_window(p_new.date, p_new.slot);
  end if;
  if private.is_over(p_new) then perform private.refuse('slot_over', 'This slot is over'); end if;
  foreach v_half in array '{AM,PM}'::public.slot[] loop
    continue when not private.slot_halves(p_new.slot) @> private.slot_halves(v_half);
    continue when (p_old.room_id, p_old.date) = (p_new.room_id, p_new.date)
      and p_old.halves @> private.slot_halves(v_half);
    perform private.require_active_room(p_new.room_id), private.require_free(p_new.room_id, p_new.date, v_half);
  end loop;
end $$;

-- Replaces the invoice of a booking that becomes p_new, and gives the new one's id.
create function private.rebill(p_old public.bookings, p_new public.bookings) returns uuid
language plpgsql set search_path = '' as $$
declare
  v_was_paid boolean := (select status = 'paid' from public.invoices where id = p_old.invoice_id);
  v_invoice public.invoices;
begin
  perform private.limit_dates_per_day(p_old.user_id, 1);
  v_invoice := private.replace_invoice(
    p_old.invoice_id, private.booking_lines(p_new), p_new.date, p_new.date, 'Réservation modifiée',
    p_same_terms => private.booking_price(p_new) = private.booking_price(p_old));
  if v_was_paid and v_invoice.status <> 'paid' then perform private.require_unpaid_allowance(p_old.user_id, 0); end if;
  return v_invoice.id;
end $$;

-- Changes a booking's room, date, slot or options in one step, so a refusal leaves it as it was.
-- p_revision is that of the booking that the person was looking at.
create function public.move_booking(
  p_booking_id uuid, p_room_id uuid, p_date date, p_slot public.slot, p_request_id uuid,
  p_price_cents int default null, p_vat_rate_bp int default null, p_options jsonb default null,
  p_revision int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_old public.bookings := private.require_booking(p_booking_id);
  v_first jsonb := private.replay(p_request_id, 'move_booking');
  v public.bookings;
  v_rebilled boolean;
begin
  if v_first is not null then return v_first; end if;
  -- The room that it leaves needs no lock, so two bookings that swap rooms never wait for each other.
  perform private.lock_client_and_room(v_old.user_id, p_room_id);
  perform private.lock_bookings(array[p_booking_id]);
  v_old := private.require_booking(p_booking_id);
  perform private.require_changeable(v_old);
  if p_revision <> v_old.revision then
    perform private.refuse('booking_changed', 'Someone else has just changed this booking');
  end if;

  v := private.as_ordered(v_old, private.room_to_move_to(v_old, p_room_id), p_slot, p_options);
  v.date := p_date;
  perform private.require_gain_bookable(v_old, v);
  perform private.require_price_seen(v, p_price_cents, p_vat_rate_bp);
  if v = v_old then return private.remember(p_request_id, public.booking_detail(v.id)); end if;

  if (v.room_id, v.date, v.slot) <> (v_old.room_id, v_old.date, v_old.slot) then
    v.cancel_ended_at := case when not private.can_cancel(v_old) then private.cancel_until(v_old) end;
    perform private.end_watches(v.user_id, v.room_id, array[v.date], v.slot);
  end if;
  if (v.room_id, v.date) <> (v_old.room_id, v_old.date) then v.honoured_despite := '{}'; end if;

  v_rebilled := private.booking_lines(v) <> private.booking_lines(v_old) or v.room_id <> v_old.room_id;
  if v_rebilled then
    perform private.withdraw_reminder(v);
    v.invoice_id := private.rebill(v_old, v);
    v.reminded := private.is_reminder_time(v);
  end if;

  update public.bookings set
    room_id = v.room_id, date = v.date, slot = v.slot, price_cents = v.price_cents, invoice_id = v.invoice_id,
    extras = v.extras, people = v.people, note = v.note, revision = revision + 1,
    cancel_ended_at = v.cancel_ended_at, reminded = v.reminded, honoured_despite = v.honoured_despite
  where id = p_booking_id returning * into v;
  if v_rebilled then
    perform private.mail_bookings('booking_changed', array[v],
      jsonb_build_object('before', private.booking_json(v_old), 'by_staff', v.user_id <> private.uid()));
  end if;
  return private.remember(p_request_id, public.booking_detail(v.id));
end $$;

-- The calendar of p_room_id, or of the booking's own room, as if the booking were not in it.
create function public.booking_availability(p_booking_id uuid, p_room_id uuid default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_booking public.bookings := private.require_booking(p_booking_id);
begin
  perform private.require_changeable(v_booking);
  return private.room_calendar(
    private.room_to_move_to(v_booking, coalesce(p_room_id, v_booking.room_id)),
    -- Staff can change a booking of today, which the window leaves out.
    array(select v_booking.date union select unnest(private.bookable_dates()) order by 1), v_booking
  ) || jsonb_build_object(
    'booking', private.booking_json(v_booking) || jsonb_build_object('price', private.booking_price(v_booking)),
    'rooms', array(
      select private.room_json(priced) from public.rooms r, private.room_for(r, v_booking) priced
      where r.active or r.id = v_booking.room_id order by r.id <> v_booking.room_id, r.capacity, r.name, r.id));
end $$;

grant execute on function public.move_booking, public.booking_availability to authenticated;
