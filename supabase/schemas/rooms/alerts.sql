-- Home's alerts about rooms.
create function private.room_alerts(p_user_id uuid) returns jsonb[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select summary || jsonb_build_object(
      'kind', 'slot_freed', 'params', jsonb_build_object('roomId', room_id, 'date', date, 'slot', slot))
    from private.live_watches where user_id = p_user_id and is_free order by date, slot limit 3);
end $$;
