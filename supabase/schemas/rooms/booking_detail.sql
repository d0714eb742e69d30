create function public.booking_detail(p_booking_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_booking public.bookings := private.require_booking(p_booking_id);
  v_staff boolean := private.is_staff();
  v_own boolean := v_booking.user_id is not distinct from private.uid();
  v_room public.rooms;
begin
  select * into v_room from public.rooms where id = v_booking.room_id;

  return private.booking_with_event(v_booking) || jsonb_build_object(
    'room', private.room_json(v_room),
    'price', private.booking_price(v_booking),
    'cancelled_at', v_booking.cancelled_at,
    'credit_note_number', (select number from public.credit_notes where invoice_id = v_booking.invoice_id),
    'is_own', v_own,
    'client', case when not v_own then private.client_summary(v_booking.user_id) end,
    'can_cancel', v_own and private.can_cancel(v_booking),
    'can_cancel_as_staff', v_staff and v_booking.status = 'confirmed',
    'can_change', private.can_cancel(v_booking)
      or v_staff and v_booking.status = 'confirmed' and v_booking.user_id is not null and not private.is_over(v_booking),
    'series_size', (select count(*) from public.bookings where series_id = v_booking.series_id),
    'can_book_again', v_own and v_room.active,
    'again_on', (
      select private.first_free_dates(v_room.id, private.weekly_dates(v_booking.date), v_booking.slot, 1)));
end $$;

-- Every date that was booked together, cancelled and past ones included.
create function public.booking_series(p_series_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_client uuid := (private.require_booking((
    select id from public.bookings where series_id = p_series_id limit 1))).user_id;
  v_own boolean := v_client is not distinct from private.uid();
begin
  return jsonb_build_object(
    'is_own', v_own,
    'client', case when not v_own then private.client_summary(v_client) end,
    'items', array(
      select private.booking_with_event(b) from public.bookings b
      where series_id = p_series_id order by date, halves, id));
end $$;

grant execute on function public.booking_detail, public.booking_series to authenticated;
