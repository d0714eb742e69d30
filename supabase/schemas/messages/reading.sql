create function public.my_threads(p_after jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_at timestamptz := coalesce(p_after ->> 0, 'infinity');
  v_id uuid := p_after ->> 1;
begin
  return jsonb_build_object('unread_messages', private.unread_messages(v_user)) || (
    select private.page(
      jsonb_agg(private.thread_summary(t)), jsonb_agg(jsonb_build_array(t.last_message_at, t.id)))
    from unnest(array(
      select t from public.threads t
      where user_id = v_user and (last_message_at, id) < (v_at, v_id)
      order by last_message_at desc, id desc limit private.page_limit())) t);
end $$;

-- Open threads run longest waiting first; the others run latest first.
create function public.staff_inbox(p_status public.thread_status default 'open', p_after jsonb default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_at timestamptz := p_after ->> 0;
  v_id uuid := p_after ->> 1;
  v_rows public.threads[];
begin
  perform private.require_staff();
  if p_status = 'open' then
    v_rows := array(
      select t from public.threads t
      where status = 'open' and (waiting_since, id) > (coalesce(v_at, '-infinity'), v_id)
      order by waiting_since, id limit private.page_limit());
  else
    v_rows := array(
      select t from public.threads t
      where status = p_status and (last_message_at, id) < (coalesce(v_at, 'infinity'), v_id)
      order by last_message_at desc, id desc limit private.page_limit());
  end if;
  return jsonb_build_object('now', private.now()) || (
    select private.page(
      jsonb_agg(private.thread_summary(t) || jsonb_build_object('client', private.client_summary(t.user_id))),
      jsonb_agg(jsonb_build_array(
        case when t.status = 'open' then t.waiting_since else t.last_message_at end, t.id)))
    from unnest(v_rows) t);
end $$;

-- A thread and its messages, latest first. When its client loads the latest page, they have read it,
-- unless they will say so with mark_thread_read once this reply has reached them.
create function public.read_thread(p_thread_id uuid, p_after jsonb default null, p_mark_read boolean default true)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_before bigint := p_after ->> 0;
  v_thread public.threads;
begin
  -- Cleared before the messages are read, so that no reply is counted as read without being shown.
  if p_mark_read and v_before is null then
    update public.threads set unread_for_user = 0 where id = p_thread_id and user_id = v_user and unread_for_user > 0;
  end if;
  v_thread := private.require_thread(p_thread_id, v_user);

  return jsonb_build_object(
    'thread', to_jsonb(v_thread) || jsonb_build_object(
      'client', private.client_summary(v_thread.user_id),
      'is_mine', v_thread.user_id = v_user,
      'can_reply', v_thread.status <> 'closed',
      'can_set_status', private.is_staff()),
    'unread_messages', private.unread_messages(v_user)
  ) || (
    select private.page(jsonb_agg(message order by position desc), jsonb_agg(array[position] order by position desc))
    from (
      select m.position,
        private.message_json(m, (select full_name from public.profiles where id = m.author_id)) as message
      from public.messages m
      where thread_id = p_thread_id and position < coalesce(v_before, 9223372036854775807)
      order by position desc limit private.page_limit()) latest);
end $$;

-- The client has seen the messages up to p_position. Later replies stay unread.
create function public.mark_thread_read(p_thread_id uuid, p_position bigint) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_unread int;
begin
  if p_position is null then perform private.refuse_invalid('position'); end if;
  perform from public.threads where id = p_thread_id and user_id = v_user for no key update;
  if not found then perform private.refuse_not_found(); end if;
  update public.threads set unread_for_user = least(unread_for_user, (
    select count(*) from public.messages where thread_id = p_thread_id and position > p_position and from_staff))
  where id = p_thread_id returning unread_for_user into v_unread;
  return jsonb_build_object(
    'thread', jsonb_build_object('id', p_thread_id, 'unread_for_user', v_unread),
    'unread_messages', private.unread_messages(v_user));
end $$;

grant execute on function public.my_threads, public.staff_inbox, public.read_thread, public.mark_thread_read
to authenticated;
