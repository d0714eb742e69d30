-- Turns [{ key, name }] into what a message keeps. Each key is an upload in the client's folder.
create function private.checked_attachments(p_attachments jsonb, p_client_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_given jsonb;
  v_key text;
  v_upload record;
  v_attachments jsonb := '[]';
begin
  if jsonb_typeof(p_attachments) <> 'array' then perform private.refuse_invalid('attachments'); end if;
  if jsonb_array_length(p_attachments) > 3 then
    perform private.refuse('too_many_attachments', 'A message takes 3 attachments at most', '{"max": 3}', 400);
  end if;
  for v_given in select jsonb_array_elements(p_attachments) loop
    v_key := v_given ->> 'key';
    v_upload := private.require_upload(v_key, p_client_id, 'attachments');
    continue when v_attachments @> jsonb_build_array(jsonb_build_object('key', v_key));
    v_attachments := v_attachments || jsonb_build_object(
      'key', v_key, 'name', private.required_text(v_given ->> 'name', 'name', 120),
      'mime', v_upload.mime, 'size_bytes', v_upload.size_bytes);
  end loop;
  return v_attachments;
end $$;

-- The one way a message comes to exist. The thread's owner always writes as its client, even when
-- they are staff.
create function private.post_message(
  p_thread public.threads, p_author_id uuid, p_body text, p_attachments jsonb
) returns jsonb language plpgsql set search_path = '' as $$
declare
  v_body text := private.required_text(p_body, 'body', 2000);
  v_attachments jsonb := private.checked_attachments(p_attachments, p_thread.user_id);
  v_from_staff boolean := p_author_id <> p_thread.user_id;
  v_message public.messages;
begin
  update public.threads set
    status = case when v_from_staff then 'answered' else 'open' end::public.thread_status,
    unread_for_user = unread_for_user + v_from_staff::int,
    waiting_since = case when v_from_staff or status = 'open' then waiting_since else private.now() end,
    -- A transaction that waited for the lock began before the one it waited for had finished.
    last_message_at = greatest(last_message_at, private.now())
  where id = p_thread.id and status <> 'closed'
  returning * into p_thread;
  if not found then perform private.refuse('thread_closed', 'This thread is closed'); end if;

  insert into public.messages (thread_id, author_id, from_staff, body, attachment_keys, attachments, sent_at)
  values (
    p_thread.id, p_author_id, v_from_staff, v_body,
    array(select jsonb_array_elements(v_attachments) ->> 'key'), v_attachments, p_thread.last_message_at)
  returning * into v_message;
  return private.message_json(v_message, (select full_name from public.profiles where id = p_author_id));
end $$;

create function private.message_mail(t public.threads, p_message jsonb) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'thread_id', t.id, 'type', t.type, 'subject', t.subject, 'author_name', p_message -> 'author_name',
    'body', p_message -> 'body', 'attachment_count', jsonb_array_length(p_message -> 'attachments'))
$$;

-- For a client without a login the e-mail is the message, so what it cannot carry is refused.
create function private.mail_staff_message(
  p_client public.profiles, p_kind text, p_thread public.threads, p_message jsonb
) returns void language plpgsql set search_path = '' as $$
declare
  v_by_mail boolean := p_client.login_id is null;
begin
  if v_by_mail and p_client.email is null then
    perform private.refuse('client_unreachable', 'This client has neither a login nor an e-mail address');
  elsif v_by_mail and p_message -> 'attachments' <> '[]' then
    perform private.refuse('attachments_need_login', 'A client without a login cannot open attachments');
  end if;
  perform private.mail_client(
    p_client.id, p_kind, private.message_mail(p_thread, p_message) || jsonb_build_object('by_mail', v_by_mail));
end $$;

create function public.open_thread(
  p_type public.thread_type, p_subject text, p_body text, p_request_id uuid, p_attachments jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_first jsonb := private.replay(p_request_id, 'open_thread');
  v_thread public.threads;
  v_message jsonb;
begin
  if v_first is not null then return v_first; end if;
  if p_type is null then perform private.refuse_invalid('type'); end if;
  perform private.limit_per_hour('open_thread', 30);
  perform private.lock_profile(v_user);

  insert into public.threads (user_id, type, subject)
  values (v_user, p_type, private.required_text(p_subject, 'subject', 120))
  returning * into v_thread;
  v_message := private.post_message(v_thread, v_user, p_body, p_attachments);
  perform private.mail_centre('thread_opened', private.message_mail(v_thread, v_message));
  return private.remember(p_request_id, private.thread_summary(v_thread));
end $$;

-- Staff write first. Nobody is waiting for them, so the thread starts as answered.
create function public.open_thread_with(
  p_user_id uuid, p_subject text, p_body text, p_request_id uuid, p_attachments jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_first jsonb := private.replay(p_request_id, 'open_thread_with');
  v_client public.profiles;
  v_thread public.threads;
begin
  if v_first is not null then return v_first; end if;
  if p_user_id = v_staff then perform private.refuse('thread_with_self', 'Choose someone other than yourself'); end if;
  perform private.limit_per_hour('send_message', 300);
  v_client := private.lock_profile(p_user_id);
  if not private.is_client(v_client) then perform private.refuse_not_found(); end if;

  insert into public.threads (user_id, type, subject, status)
  values (p_user_id, 'message', private.required_text(p_subject, 'subject', 120), 'answered')
  returning * into v_thread;
  perform private.mail_staff_message(
    v_client, 'staff_message', v_thread, private.post_message(v_thread, v_staff, p_body, p_attachments));
  return private.remember(p_request_id, (select private.thread_summary(t) from public.threads t where id = v_thread.id));
end $$;

create function public.send_message(
  p_thread_id uuid, p_body text, p_request_id uuid, p_attachments jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_first jsonb := private.replay(p_request_id, 'send_message');
  v_client public.profiles;
  v_thread public.threads;
  v_message jsonb;
begin
  if v_first is not null then return v_first; end if;
  v_thread := private.require_thread(p_thread_id, v_user);
  perform private.limit_per_hour('send_message', 300);
  v_client := private.lock_profile(v_thread.user_id);
  select * into v_thread from public.threads where id = p_thread_id for no key update;

  v_message := private.post_message(v_thread, v_user, p_body, p_attachments);
  if (v_message ->> 'from_staff')::boolean then
    perform private.mail_staff_message(v_client, 'staff_reply', v_thread, v_message);
  elsif v_thread.status = 'answered' then
    perform private.mail_centre('client_reply', private.message_mail(v_thread, v_message));
  end if;
  return private.remember(p_request_id, v_message);
end $$;

-- p_seen_position is the last message that staff had before them. A thread does not leave the queue
-- over a later one from its client.
create function public.set_thread_status(
  p_thread_id uuid, p_status public.thread_status, p_request_id uuid, p_seen_position bigint default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_thread public.threads;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'set_thread_status');
  if v_first is not null then return v_first; end if;
  if p_status is null then perform private.refuse_invalid('status'); end if;

  update public.threads set status = p_status where id = p_thread_id returning * into v_thread;
  if not found then perform private.refuse_not_found(); end if;
  if p_status <> 'open' and exists (
    select from public.messages where thread_id = p_thread_id and position > p_seen_position and not from_staff
  ) then
    perform private.refuse('thread_has_news', 'The client has just written again');
  end if;
  return private.remember(p_request_id, jsonb_build_object('id', v_thread.id, 'status', v_thread.status));
end $$;

grant execute on function public.open_thread, public.open_thread_with, public.send_message, public.set_thread_status
to authenticated;
