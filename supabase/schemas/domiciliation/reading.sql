-- How a file appears in a list. A renewal that notice has called off is not announced.
create function private.domiciliation_summary(f public.domiciliation_files) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'id', f.id, 'user_id', f.user_id, 'legal_name', f.legal_name, 'legal_form', f.legal_form,
    'registration_no', f.registration_no, 'manager_name', f.manager_name, 'plan', f.plan,
    'status', f.status, 'status_at', f.status_at, 'steps_done', f.steps_done, 'ends_on', f.ends_on,
    'next_renewal', case when f.ends_on is null or f.next_renewal <= f.ends_on then f.next_renewal end,
    'is_resubmission', f.status = 'submitted' and f.rejection is not null,
    'is_id_expired', private.is_id_expired(f),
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

-- A few invoices and items of post, those that wait for the client first. Post collected today
-- keeps its place, so that the list never moves under a finger.
create function private.domiciliation_activity_json(f public.domiciliation_files) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_midnight timestamptz := private.reunion_instant(private.today(), '00:00');
begin
  return jsonb_build_object(
    'late_invoices', private.late_domiciliation_invoices(f.id),
    'invoice_count', (select count(*) from private.domiciliation_periods where file_id = f.id),
    'invoices', to_jsonb(array(
      select private.invoice_summary(i)
      from private.domiciliation_periods p join public.invoices i on i.id = p.invoice_id
      where p.file_id = f.id order by i.status in ('paid', 'void'), p.starts_on desc limit 4)),
    'mail_count', (select count(*) from public.mail_notices where file_id = f.id),
    'waiting_ids', private.waiting_post(f.id),
    'mail', to_jsonb(array(
      select m from public.mail_notices m where m.file_id = f.id
      order by coalesce(m.collected_at < v_midnight, false), m.received_at desc, m.id desc limit 4)));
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
  v_is_leaving boolean := v_served and coalesce(f.ends_on >= private.today(), false);
  v_is_on_paper boolean := f.entered_at is not null;
  -- A dossier that is still to be submitted, or submitted again, gets today's price.
  v_cents int := coalesce(
    case when not private.domiciliation_allows(f.status, 'edit') then f.price_cents end,
    private.plan_price_cents(f.plan));
begin
  return private.domiciliation_summary(f) || private.domiciliation_activity_json(f) || jsonb_build_object(
    'client', private.client_summary(f.user_id),
    'documents', f.documents,
    'price_cents', v_cents,
    'price', private.price(v_cents),
    'staff_reason', f.staff_reason,
    'contract_pdf_key', f.contract_pdf_key,
    'contract_sha256', f.contract_sha256,
    'signed_at', f.signed_at,
    'signer_name', f.signer_name,
    'activated_on', f.activated_on,
    'is_on_paper', v_is_on_paper,
    'id_expires_on', f.id_expires_on,
    'resubmission', case when v_staff then private.resubmission_json(f) end,
    'same_company', case when v_staff then private.same_company_json(f) else '[]' end,
    'draft', case when v_can_edit then private.domiciliation_draft_json(f) end,
    'consent_texts', case when v_can_sign then private.consent_texts(f) end,
    'notice_ends_on', case when v_served then private.notice_ends_on(f) end,
    'can_edit', v_can_edit,
    'can_delete', v_mine and private.domiciliation_allows(f.status, 'delete'),
    'can_sign', v_can_sign,
    'can_give_notice', v_mine and v_served and f.ends_on is null,
    'can_withdraw_notice', v_mine and v_is_leaving,
    'can_send_id', v_mine and private.wants_id(f),
    'can_certify', private.is_certifiable(f),
    'can_decide', v_staff and private.domiciliation_allows(f.status, 'decide'),
    'can_activate', v_staff and private.domiciliation_allows(f.status, 'activate'),
    'can_log_mail', v_staff and v_served,
    'can_hand_over', v_staff,
    'can_record_id', v_staff and v_served,
    'can_record_termination', v_staff and v_served and (f.ends_on is null or v_is_leaving),
    'can_attach_copy', v_staff and v_is_on_paper and f.user_id is not null,
    'can_correct', v_staff and private.is_correctable(f),
    'can_remove', v_staff and private.is_removable(f),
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
      where user_id = v_user order by status = 'ended', created_at desc, id)));
end $$;

grant execute on function public.domiciliation_file, public.my_domiciliations to authenticated;
