-- Home's alerts about stalls. Not stable, since the client's turn on a waiting list may have come.
create function private.popup_alerts(p_user_id uuid) returns jsonb[]
language plpgsql set search_path = '' as $$
begin
  perform private.serve_due_lists(array_agg(event_id)) from private.waiting_list
  where user_id = p_user_id having count(*) > 0;
  return array(
    (select jsonb_build_object(
      'id', s.id, 'params', jsonb_build_object('eventId', e.id, 'spotId', s.id), 'spot', s.label, 'event', e.title)
      || case when private.is_waiting(e.id, p_user_id)
        then jsonb_build_object('kind', 'stall_offered', 'at', s.held_until)
        else jsonb_build_object('kind', 'hold', 'until', s.held_until) end
    from public.spots s join public.popup_events e on e.id = s.event_id
    where s.held_by = p_user_id and s.held_until > private.now()
    order by s.held_until limit 3)
    union all
    -- Each kind of unread news while the application lives. After that, only what ended it.
    (select jsonb_build_object(
      'kind', 'stall_' || unread.kind, 'id', a.id, 'params', jsonb_build_object('applicationId', a.id),
      'spot', a.pinned_spot -> 'label', 'event', e.title, 'day', e.start_date)
    from public.applications a join public.popup_events e on e.id = a.event_id,
      lateral (select distinct unnest(a.news[a.news_read + 1:]) as kind) unread
    where a.user_id = p_user_id and cardinality(a.news) > a.news_read and e.end_date >= private.today()
      and case
        when unread.kind = 'note' then private.reads_notes(a)
        when unread.kind in ('rejected', 'cancelled', 'called_off') then true
        else a.status in ('pending', 'accepted') end
    order by e.start_date, a.id, unread.kind limit 5));
end $$;
