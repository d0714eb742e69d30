-- How a file appears in a list. A renewal that notice has called off is not announced.
create function private.domiciliation_summary(f public.domiciliation_files) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'id', f.id, 'legal_name', f.legal_name, 'legal_form', f.legal_form,
    'registration_no', f.registration_no, 'manager_name', f.manager_name, 'plan', f.plan,
    'status', f.status, 'status_at', f.status_at, 'steps_done', f.steps_done, 'ends_on', f.ends_on,
    'next_renewal', case when f.ends_on is null or f.next_renewal <= f.ends_on then f.next_renewal end,
    'waiting_mail', (select count(*) from public.mail_notices where file_id = f.id and collected_at is null));
end $$;

-- What the steps need: the plans, the client's documents, and what still blocks submission.
create function private.domiciliation_draft_json(f public.domiciliation_files) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'plans', private.domiciliation_plans(),
    'required_types', private.domiciliation_document_types(),
    'blockers', private.domiciliation_blockers(f),
    'documents', (
      select coalesce(jsonb_agg(private.document_json(d) || jsonb_build_object(
        'attached', d.id = any (f.document_ids), 'fault', private.domiciliation_document_fault(d)
      ) order by d.uploaded_at desc, d.id), '[]')
      from public.documents d where d.user_id = f.user_id));
end $$;

-- A few invoices and mail notices, those that wait for the client first.
create function private.domiciliation_activity_json(f public.domiciliation_files) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'late_invoices', private.late_domiciliation_invoices(f.id),
    'invoice_count', (select count(*) from private.domiciliation_periods where file_id = f.id),
    'invoices', to_jsonb(array(
      select private.invoice_summary(i)
      from private.domiciliation_periods p join public.invoices i on i.id = p.invoice_id
      where p.file_id = f.id order by i.status in ('paid', 'void'), p.starts_on desc limit 4)),
    'mail_count', (select count(*) from public.mail_notices where file_id = f.id),
    'mail', to_jsonb(array(
      select m from public.mail_notices m where m.file_id = f.id
      order by m.collected_at desc nulls first, m.received_at desc, m.id limit 3)));
end $$;

create function private.readable_domiciliation(p_file_id uuid) returns public.domiciliation_files
language plpgsql set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_file public.domiciliation_files;
begin
  select * into v_file from public.domiciliation_files
  where id = p_file_id and (user_id = v_user or status <> 'draft' and private.is_staff());
  if not found then perform private.refuse_not_found(); end if;
  return v_file;
end $$;

-- A file's screen, for its client or for staff. Every write on a file answers with it too.
create function public.domiciliation_file(p_file_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  f public.domiciliation_files := private.readable_domiciliation(p_file_id);
  v_mine boolean := f.user_id is not distinct from private.uid();
  v_staff boolean := private.is_staff();
  v_served boolean := private.domiciliation_allows(f.status, 'serve');
  v_can_edit boolean := v_mine and private.domiciliation_allows(f.status, 'edit');
  v_can_sign boolean := v_mine and private.domiciliation_allows(f.status, 'sign');
begin
  return private.domiciliation_summary(f) || private.domiciliation_activity_json(f) || jsonb_build_object(
    'client', private.client_summary(f.user_id),
    'documents', f.documents,
    'price', private.price(coalesce(f.price_cents, private.plan_price_cents(f.plan))),
    'staff_reason', f.staff_reason,
    'contract_pdf_key', f.contract_pdf_key,
    'contract_sha256', f.contract_sha256,
    'signed_at', f.signed_at,
    'signer_name', f.signer_name,
    'activated_on', f.activated_on,
    'draft', case when v_can_edit then private.domiciliation_draft_json(f) end,
    'consent_texts', case when v_can_sign then private.consent_texts(f) end,
    'notice_ends_on', case when v_served then private.notice_ends_on(f) end,
    'can_edit', v_can_edit,
    'can_delete', v_mine and private.domiciliation_allows(f.status, 'delete'),
    'can_sign', v_can_sign,
    'can_give_notice', v_mine and v_served and f.ends_on is null,
    'can_withdraw_notice', v_mine and v_served and coalesce(f.ends_on >= private.today(), false),
    'can_certify', private.is_certifiable(f),
    'can_decide', v_staff and private.domiciliation_allows(f.status, 'decide'),
    'can_activate', v_staff and private.domiciliation_allows(f.status, 'activate'),
    'can_log_mail', v_staff and v_served,
    'can_hand_over', v_staff,
    'can_end', v_staff and private.domiciliation_allows(f.status, 'end'));
end $$;

create function public.my_domiciliations() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  return jsonb_build_object(
    'plans', private.domiciliation_plans(),
    'items', to_jsonb(array(
      select private.domiciliation_summary(f) from public.domiciliation_files f
      where user_id = v_user order by status = 'ended', created_at desc, id limit 100)));
end $$;

create function private.domiciliation_queue(p_status public.domiciliation_status) returns text
language sql immutable as $$
  select case
    when p_status in ('submitted', 'signed') then 'todo'
    when p_status = 'approved' then 'signing'
    when p_status in ('active', 'suspended') then 'running'
    when p_status in ('rejected', 'ended') then 'closed' end
$$;

-- Waiting files run oldest first, closed ones latest first, and running ones by name after the
-- suspended.
create function private.domiciliation_rank(
  p_status public.domiciliation_status, p_status_at timestamptz, p_legal_name text
) returns text language plpgsql immutable set search_path = '' as $$
declare
  v_millis bigint := extract(epoch from p_status_at) * 1000;
begin
  return case private.domiciliation_queue(p_status)
    when 'running' then (p_status = 'active')::int || private.fold(p_legal_name)
    when 'closed' then (2e15 - v_millis)::text
    else (1e15 + v_millis)::text end;
end $$;

create index domiciliation_queues on public.domiciliation_files (
  private.domiciliation_queue(status), private.domiciliation_rank(status, status_at, legal_name), id);
create index domiciliation_search on public.domiciliation_files
using gin (private.fold(legal_name || ' ' || manager_name || ' ' || registration_no) extensions.gin_trgm_ops);

create function public.staff_domiciliations(
  p_queue text default 'todo', p_search text default null, p_after jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_search text := private.fold(private.optional_text(p_search, 'search', 120));
  -- A number is typed in groups but stored whole.
  v_words text := case when v_search ~ '^[0-9 ]+$' then replace(v_search, ' ', '') else v_search end;
  v_pattern text := private.containing(v_words);
  v_rank text := coalesce(p_after ->> 0, '');
  v_id uuid := p_after ->> 1;
begin
  return jsonb_build_object('is_on_sale', private.domiciliation_plans() <> '[]') || (
    select private.page(
      jsonb_agg(private.domiciliation_summary(f) || jsonb_build_object(
        'can_log_mail', private.domiciliation_allows((f).status, 'serve'))),
      jsonb_agg(jsonb_build_array(rank, (f).id)))
    from (
      select f, private.domiciliation_rank(status, status_at, legal_name) as rank
      from public.domiciliation_files f
      where private.domiciliation_queue(status) = p_queue
        and (private.domiciliation_rank(status, status_at, legal_name), id) > (v_rank, v_id)
        and (v_pattern is null
          or private.fold(legal_name || ' ' || manager_name || ' ' || registration_no) like v_pattern)
      order by rank, id limit private.page_limit()) queue);
end $$;

grant execute on function public.domiciliation_file, public.my_domiciliations, public.staff_domiciliations
to authenticated;
