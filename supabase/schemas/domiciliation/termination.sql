-- Sets or withdraws the termination of a locked, running contract, and says whether that is news.
create function private.set_termination(f public.domiciliation_files, p_is_given boolean) returns boolean
language plpgsql set search_path = '' as $$
begin
  if p_is_given = (f.ends_on is not null) then return false; end if;
  if f.ends_on < private.today() then
    perform private.refuse('domiciliation_status', 'This file is ended', '{"status": "ended"}');
  end if;
  update public.domiciliation_files set ends_on = case when p_is_given then private.notice_ends_on(f) end
  where id = f.id returning * into f;
  perform private.mail_client(f.user_id, 'file_termination',
    private.dossier_heading(f) || jsonb_build_object('ends_on', f.ends_on));
  return true;
end $$;

create function public.give_domiciliation_notice(p_file_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if private.set_termination(private.lock_own_domiciliation(p_file_id, private.require_user(), 'serve'), true) then
    perform private.limit_per_hour('give_domiciliation_notice', 60);
    perform private.mail_domiciliation_step(p_file_id, 'notice');
  end if;
  return public.domiciliation_file(p_file_id);
end $$;

create function public.withdraw_domiciliation_notice(p_file_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if private.set_termination(private.lock_own_domiciliation(p_file_id, private.require_user(), 'serve'), false) then
    perform private.mail_domiciliation_step(p_file_id, 'withdrawn');
  end if;
  return public.domiciliation_file(p_file_id);
end $$;

-- Staff do the same for a client who wrote or came to the desk.
create function public.record_termination(p_file_id uuid, p_is_given boolean default true) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  if p_is_given is null then perform private.refuse_invalid('is_given'); end if;
  perform private.set_termination(private.lock_running_domiciliation(p_file_id), p_is_given);
  return public.domiciliation_file(p_file_id);
end $$;

create function private.review_domiciled_role(p_user_id uuid) returns void
language sql set search_path = '' as $$
  update public.profiles set roles = coalesce(nullif(array_remove(roles, 'domiciled'), '{}'), '{visitor}')
  where id = p_user_id and not exists (
    select from public.domiciliation_files
    where user_id = p_user_id and private.domiciliation_allows(status, 'serve'))
$$;

create function private.close_domiciliation(f public.domiciliation_files, p_reason text) returns void
language plpgsql set search_path = '' as $$
begin
  update public.domiciliation_files set
    status = 'ended', ends_on = least(ends_on, private.today()), next_renewal = null, staff_reason = p_reason
  where id = f.id;
  perform private.review_domiciled_role(f.user_id);
  perform private.mail_domiciliation_decision(f.id);
end $$;

-- Staff end a contract today. Periods that have begun stay due.
create function public.end_domiciliation(p_file_id uuid, p_reason text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files;
begin
  perform private.require_staff();
  v_file := private.lock_domiciliation(p_file_id);
  if v_file.status <> 'ended' then
    perform private.require_domiciliation_allows(v_file, 'end');
    perform private.bill_domiciliation(v_file);
    perform private.close_domiciliation(v_file, private.required_text(p_reason, 'reason', 500));
  end if;
  return public.domiciliation_file(p_file_id);
end $$;

grant execute on function
  public.give_domiciliation_notice, public.withdraw_domiciliation_notice, public.record_termination,
  public.end_domiciliation
to authenticated;
