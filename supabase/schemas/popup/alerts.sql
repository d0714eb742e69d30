-- Home's alerts about stalls.
create function private.popup_alerts(p_user_id uuid) returns jsonb[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    (select jsonb_build_object(
      'kind', 'hold', 'id', s.id, 'params', jsonb_build_object('eventId', e.id, 'spotId', s.id),
      'spot', s.label, 'event', e.title, 'until', s.held_until)
    from public.spots s join public.popup_events e on e.id = s.event_id
    where s.held_by = p_user_id and s.held_until > private.now()
    order by s.held_until limit 3));
end $$;
