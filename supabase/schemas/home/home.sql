-- What needs the client now, most pressing first. `params` open the screen that settles it.
create function private.alerts(p_user_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
begin
  return to_jsonb(
    private.popup_alerts(p_user_id)
    || private.room_alerts(p_user_id)
    || private.invoice_alerts(p_user_id)
    || private.domiciliation_alerts(p_user_id));
end $$;

-- All that Home, the tab badges and the rest of the app need to know of the person and the centre.
create function public.home() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  return jsonb_build_object(
    'now', private.now(),
    'today', private.today(),
    -- An older app shows its update screen. Raise it when a reply loses a field or changes one.
    'minimum_app_version', '2.0.0',
    'profile', public.my_profile(),
    'centre', (
      select to_jsonb(c) || jsonb_build_object('has_seller_identity', private.has_seller_identity())
      from public.centre c),
    'unpaid_invoices', (
      select count(*) from public.invoices where user_id = v_user and status in ('unpaid', 'processing')),
    'unread_messages', private.unread_messages(v_user),
    'staff_counts', case when private.is_staff() then private.staff_counts() end,
    'alerts', private.alerts(v_user),
    'next_booking', (
      select private.booking_json(b) from public.bookings b
      where user_id = v_user and date >= private.today() and status = 'confirmed'
        and private.slot_end(date, slot) > private.now()
      order by date, lower(halves) limit 1),
    'next_stall', private.next_stall(v_user),
    'featured_room', (
      select jsonb_build_object('id', id, 'photo_url', photo_url,
        'from_cents', (select min(price_half_day_cents) from public.rooms where active))
      from public.rooms where active order by photo_url is null, price_half_day_cents, id limit 1));
end $$;

grant execute on function public.home to authenticated;
