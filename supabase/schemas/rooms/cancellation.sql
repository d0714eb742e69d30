-- Cancels those of the bookings that still stand, and credits their invoices.
create function private.cancel_bookings(p_booking_ids uuid[], p_reason text) returns void
language plpgsql set search_path = '' as $$
declare
  v_booking public.bookings;
begin
  -- Every row is locked before the first credit note takes the counter.
  perform from public.bookings where id = any (p_booking_ids) order by id for no key update;
  perform from public.invoices
  where id in (select invoice_id from public.bookings where id = any (p_booking_ids))
  order by id for no key update;

  for v_booking in
    update public.bookings
    set status = 'cancelled', cancelled_at = private.now(), cancel_reason = p_reason
    where id = any (p_booking_ids) and status = 'confirmed' returning *
  loop
    perform private.void_invoice(v_booking.invoice_id, coalesce(p_reason, 'Réservation annulée par le client'));
    perform private.mail_client(v_booking.user_id, 'booking_cancelled',
      jsonb_build_object('booking', private.booking_json(v_booking)));
  end loop;
end $$;

-- With a reason, staff cancel any booking at any time. Without one, it is the client's own
-- cancellation under the 48-hour rule.
create function public.cancel_booking(p_booking_id uuid, p_reason text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_staff boolean := private.is_staff();
  v_reason text;
  v_booking public.bookings;
begin
  select * into v_booking from public.bookings
  where id = p_booking_id and (user_id = v_user or v_staff);
  if not found then perform private.refuse_not_found(); end if;

  if v_staff and (p_reason is not null or v_booking.user_id is distinct from v_user) then
    v_reason := private.required_text(p_reason, 'reason', 500);
  elsif v_booking.status = 'confirmed' and not private.is_cancellable(v_booking.date, v_booking.slot) then
    perform private.refuse('cancel_too_late', 'Cancelling ends 48 hours before the slot starts');
  end if;

  perform private.cancel_bookings(array[p_booking_id], v_reason);
  return (select private.booking_json(b) from public.bookings b where id = p_booking_id);
end $$;

grant execute on function public.cancel_booking to authenticated;
