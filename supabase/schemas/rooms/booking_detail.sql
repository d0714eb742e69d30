create function public.booking_detail(p_booking_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_staff boolean := private.is_staff();
  v_booking public.bookings;
  v_room public.rooms;
  v_summary jsonb;
  v_own boolean;
begin
  select * into v_booking from public.bookings where id = p_booking_id and (user_id = v_user or v_staff);
  if not found then perform private.refuse_not_found(); end if;
  select * into v_room from public.rooms where id = v_booking.room_id;
  v_summary := private.booking_json(v_booking);
  v_own := v_booking.user_id is not distinct from v_user;

  return v_summary || jsonb_build_object(
    'room', private.room_json(v_room),
    -- As invoiced, whatever the room's price and the VAT rate have become.
    'price', (
      select jsonb_build_object(
        'ht_cents', total_ht_cents, 'vat_rate_bp', vat_rate_bp, 'vat_cents', vat_cents,
        'ttc_cents', total_ttc_cents)
      from public.invoices where id = v_booking.invoice_id),
    'cancelled_at', v_booking.cancelled_at,
    'credit_note_number', (select number from public.credit_notes where invoice_id = v_booking.invoice_id),
    'is_own', v_own,
    'client', case when not v_own then private.client_summary(v_booking.user_id) end,
    'can_cancel', v_own and (v_summary -> 'can_cancel')::boolean,
    'can_cancel_as_staff', v_staff and v_booking.status = 'confirmed',
    'can_book_again', v_own and v_room.active,
    'again_on', (
      select private.first_free_dates(v_room.id, private.weekly_dates(v_booking.date), v_booking.slot, 1)));
end $$;

grant execute on function public.booking_detail to authenticated;
