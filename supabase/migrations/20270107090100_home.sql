-- What needs the client now, most pressing first. `params` open the screen that settles it.
create function private.alerts(p_user_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    (select jsonb_build_object(
      'kind', 'hold', 'id', s.id, 'params', jsonb_build_object('eventId', e.id, 'spotId', s.id),
      'spot', s.label, 'event', e.title, 'until', s.held_until)
    from public.spots s join public.popup_events e on e.id = s.event_id
    where s.held_by = p_user_id and s.held_until > private.now()
    order by s.held_until limit 3)
    union all
    (select jsonb_build_object(
      'kind', 'overdue', 'id', id, 'params', jsonb_build_object('invoiceId', id),
      'amount', total_ttc_cents, 'day', due_date)
    from public.invoices
    where user_id = p_user_id and status in ('unpaid', 'processing') and due_date < private.today()
    order by due_date limit 1)
    union all
    (select jsonb_build_object(
      'kind', 'contract', 'id', id, 'params', jsonb_build_object('fileId', id), 'company', legal_name)
    from public.domiciliation_files where user_id = p_user_id and status = 'approved' limit 3)
    union all
    (select jsonb_build_object(
      'kind', 'post', 'id', f.id, 'params', jsonb_build_object('fileId', f.id),
      'company', f.legal_name, 'count', count(*))
    from public.domiciliation_files f join public.mail_notices n on n.file_id = f.id
    where f.user_id = p_user_id and n.collected_at is null
    group by f.id limit 3)));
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
    'profile', public.my_profile(),
    'centre', (
      select to_jsonb(c) || jsonb_build_object('has_seller_identity', private.has_seller_identity())
      from public.centre c),
    'unpaid_invoices', (
      select count(*) from public.invoices where user_id = v_user and status in ('unpaid', 'processing')),
    'unread_messages', private.unread_messages(v_user),
    'alerts', private.alerts(v_user),
    'next_booking', (
      select private.booking_json(b) from public.bookings b
      where user_id = v_user and date >= private.today() and status = 'confirmed'
        and private.slot_end(date, slot) > private.now()
      order by date, lower(halves) limit 1),
    'featured_room', (
      select jsonb_build_object('id', id, 'photo_url', photo_url,
        'from_cents', (select min(price_half_day_cents) from public.rooms where active))
      from public.rooms where active order by photo_url is null, price_half_day_cents, id limit 1));
end $$;

grant execute on function public.home to authenticated;
