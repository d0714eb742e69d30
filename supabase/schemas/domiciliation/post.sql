create function public.log_mail_notice(p_file_id uuid, p_sender text, p_request_id uuid, p_note text default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files;
  v_notice public.mail_notices;
begin
  perform private.require_staff();
  if private.replay(p_request_id, 'log_mail_notice') is null then
    v_file := private.lock_domiciliation(p_file_id);
    perform private.require_domiciliation_allows(v_file, 'serve');
    insert into public.mail_notices (file_id, sender, note)
    values (p_file_id, private.required_text(p_sender, 'sender', 120), private.optional_text(p_note, 'note', 500))
    returning * into v_notice;
    perform private.mail_client(v_file.user_id, 'post_received',
      jsonb_build_object('legal_name', v_file.legal_name, 'sender', v_notice.sender, 'note', v_notice.note));
    perform private.remember(p_request_id, '{}');
  end if;
  return public.domiciliation_file(p_file_id);
end $$;

-- With p_collected false, it undoes a slip of the finger.
create function public.mark_mail_collected(p_notice_id uuid, p_collected boolean default true)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_file_id uuid;
begin
  perform private.require_staff();
  update public.mail_notices
  set collected_at = case when p_collected then coalesce(collected_at, private.now()) end
  where id = p_notice_id returning file_id into v_file_id;
  return public.domiciliation_file(v_file_id);
end $$;

create function public.domiciliation_mail(p_file_id uuid, p_after jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files := private.readable_domiciliation(p_file_id);
  v_at timestamptz := coalesce(p_after ->> 0, 'infinity');
  v_id uuid := p_after ->> 1;
begin
  return jsonb_build_object('legal_name', v_file.legal_name, 'can_hand_over', private.is_staff()) || (
    select private.page(jsonb_agg(m), jsonb_agg(jsonb_build_array(m.received_at, m.id)))
    from (
      select * from public.mail_notices where file_id = p_file_id and (received_at, id) < (v_at, v_id)
      order by received_at desc, id desc limit private.page_limit()) m);
end $$;

grant execute on function public.log_mail_notice, public.mark_mail_collected, public.domiciliation_mail
to authenticated;
