-- What has been logged today, latest first, and how many companies are still to be told.
create function public.todays_post(p_after jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_midnight timestamptz := private.reunion_instant(private.today(), '00:00');
  v_at timestamptz := coalesce(p_after ->> 0, 'infinity');
  v_id uuid := p_after ->> 1;
begin
  return jsonb_build_object(
    'count', (select count(*) from public.mail_notices where received_at >= v_midnight),
    'companies_to_tell', (
      select count(distinct m.file_id) from public.mail_notices m
      where m.announce_at is not null and m.collected_at is null and private.has_email(m.file_id))
  ) || (
    select private.page(
      jsonb_agg(private.post_json(m) || jsonb_build_object('has_email', private.has_email((m).file_id))),
      jsonb_agg(jsonb_build_array((m).received_at, (m).id)))
    from (
      select m from public.mail_notices m where received_at >= v_midnight and (received_at, id) < (v_at, v_id)
      order by received_at desc, id desc limit private.page_limit()) listed);
end $$;

create function private.has_email(p_file_id uuid) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (
    select from public.domiciliation_files f join public.profiles p on p.id = f.user_id
    where f.id = p_file_id and p.email is not null);
end $$;

-- The running contracts that a search finds.
create function public.post_addressees(p_search text, p_after jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return (
    select private.page(
      jsonb_agg(private.domiciliation_summary(file) || jsonb_build_object('waiting_ids', private.waiting_post((file).id))),
      jsonb_agg(jsonb_build_array(rank, (file).id)))
    from private.matching_domiciliations(private.search_patterns(p_search), 'running', p_after));
end $$;

create function private.post_letter(f public.domiciliation_files, p_items public.mail_notices[]) returns jsonb
language sql stable set search_path = '' as $$
  select private.dossier_heading(f) || jsonb_build_object('items', jsonb_agg(
    jsonb_build_object('kind', kind, 'sender', sender, 'note', note) order by received_at, id))
  from unnest(p_items)
$$;

-- One e-mail to each company for all that it has not heard of. What is being changed at this
-- moment waits for the next run.
create function private.announce_post() returns bigint
language sql set search_path = '' as $$
  -- Two runs at once would each take a part of a company's post.
  select pg_advisory_xact_lock(hashtextextended('post', 0));
  with announced as (
    update public.mail_notices m set announce_at = null
    where id = any (array(
      select n.id from public.mail_notices n
      join public.domiciliation_files f on f.id = n.file_id join public.profiles p on p.id = f.user_id
      where n.announce_at is not null
      for key share of p skip locked for no key update of n skip locked))
    returning m
  ), batches as (
    select (m).file_id, array_agg(m) as items from announced where (m).collected_at is null group by 1)
  select count(*) from batches join public.domiciliation_files f on f.id = file_id,
    private.mail_client(f.user_id, 'post_received', private.post_letter(f, items))
  where private.has_email(file_id)
$$;

create function public.finish_post_batch() returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return jsonb_build_object('companies', private.announce_post());
end $$;

grant execute on function public.todays_post, public.post_addressees, public.finish_post_batch to authenticated;

-- A batch that nobody finishes ends by itself once logging pauses, or two hours after it began.
create function public.announce_due_post() returns bigint
language sql security definer set search_path = '' as $$
  select case when least(max(announce_at), min(received_at) + interval '2 hours') <= private.now()
    then private.announce_post() else 0 end
  from public.mail_notices where announce_at is not null
$$;
