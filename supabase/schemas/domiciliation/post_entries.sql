-- What staff say of an item of post, tidied, by column.
create function private.checked_post(p_kind text, p_sender text, p_note text, p_photo_key text) returns jsonb
language plpgsql set search_path = '' as $$
begin
  if coalesce(p_kind, '') not in ('letter', 'registered', 'parcel') then perform private.refuse_invalid('kind'); end if;
  return jsonb_build_object(
    'kind', p_kind, 'sender', private.optional_text(p_sender, 'sender', 120),
    'note', private.optional_text(p_note, 'note', 500), 'photo_key', p_photo_key);
end $$;

-- With p_in_batch, its e-mail waits for the rest of the morning's post.
create function public.log_mail_notice(
  p_file_id uuid, p_sender text default null, p_request_id uuid default null, p_note text default null,
  p_kind text default 'letter', p_photo_key text default null, p_in_batch boolean default false
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files;
begin
  perform private.require_staff();
  if private.replay(p_request_id, 'log_mail_notice') is null then
    v_file := private.lock_running_domiciliation(p_file_id);
    if p_photo_key is not null then perform private.require_upload(p_photo_key, v_file.user_id, 'attachments'); end if;
    insert into public.mail_notices (file_id, kind, sender, note, photo_key, announce_at)
    select p_file_id, kind, sender, note, photo_key,
      private.now() + case when p_in_batch then interval '15 minutes' else '0' end
    from jsonb_populate_record(null::public.mail_notices, private.checked_post(p_kind, p_sender, p_note, p_photo_key));
    perform private.remember(p_request_id, '{}');
  end if;
  return public.domiciliation_file(p_file_id);
end $$;

create function private.lock_post(p_notice_id uuid) returns public.mail_notices
language plpgsql set search_path = '' as $$
declare
  m public.mail_notices;
begin
  perform private.lock_domiciliation(file_id) from public.mail_notices where id = p_notice_id;
  select * into m from public.mail_notices where id = p_notice_id for update;
  if not found then perform private.refuse_not_found(); end if;
  return m;
end $$;

create function public.correct_post(
  p_notice_id uuid, p_kind text, p_sender text default null, p_note text default null,
  p_photo_key text default null, p_was jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  m public.mail_notices;
begin
  perform private.require_staff();
  m := private.merge_edit(
    private.lock_post(p_notice_id), private.checked_post(p_kind, p_sender, p_note, p_photo_key), p_was);
  perform private.require_upload(m.photo_key, user_id, 'attachments')
  from public.domiciliation_files where id = m.file_id and m.photo_key is not null;
  update public.mail_notices set kind = m.kind, sender = m.sender, note = m.note, photo_key = m.photo_key
  where id = m.id;
  return public.domiciliation_file(m.file_id);
end $$;

-- A client who was told to come for it learns that there is no need.
create function public.remove_post(p_notice_id uuid, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_file_id uuid := private.replay(p_request_id, 'remove_post') ->> 'file_id';
  m public.mail_notices;
begin
  if v_file_id is not null then return public.domiciliation_file(v_file_id); end if;
  m := private.lock_post(p_notice_id);
  delete from public.mail_notices where id = m.id;
  perform private.mail_client(user_id, 'post_withdrawn', private.post_letter(f, array[m]))
  from public.domiciliation_files f where id = m.file_id and m.announce_at is null and m.collected_at is null;
  perform private.remember(p_request_id, jsonb_build_object('file_id', m.file_id));
  return public.domiciliation_file(m.file_id);
end $$;

grant execute on function public.log_mail_notice, public.correct_post, public.remove_post to authenticated;
