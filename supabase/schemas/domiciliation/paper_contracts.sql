-- Staff enter a contract signed on paper, for a client with or without a login. p_contract holds
-- legal_name, registration_no, manager_name, plan and activated_on, and any of legal_form,
-- price_cents and next_renewal.
create function public.add_paper_contract(
  p_user_id uuid, p_contract jsonb, p_request_id uuid, p_copy_key text default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_id uuid := private.replay(p_request_id, 'add_paper_contract') ->> 'id';
  f public.domiciliation_files;
begin
  if v_id is not null then return public.domiciliation_file(v_id); end if;
  perform private.require_seller_identity();
  f := private.scheduled_contract(jsonb_populate_record(f, private.paper_terms(p_contract)
    || jsonb_build_object('id', gen_random_uuid(), 'user_id', p_user_id, 'status', 'active')));
  perform private.lock_companies();
  if not private.is_client(private.lock_profile(p_user_id)) then perform private.refuse_not_found(); end if;
  perform private.require_only_contract(f);
  perform private.add_paper_contracts(array[f]);
  if p_copy_key is not null then perform public.attach_paper_copy(f.id, p_copy_key); end if;
  perform private.bill_domiciliation(f);
  perform private.remember(p_request_id, jsonb_build_object('id', f.id));
  return public.domiciliation_file(f.id);
end $$;

create function private.refuse_fixed_contract() returns void
language sql set search_path = '' as $$
  select private.refuse('contract_fixed', 'This contract can no longer be changed this way')
$$;

create function public.attach_paper_copy(p_file_id uuid, p_key text, p_was jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  f public.domiciliation_files := private.lock_domiciliation(p_file_id);
begin
  if f.entered_at is null then perform private.refuse_fixed_contract(); end if;
  perform private.merge_edit(f, jsonb_build_object('contract_pdf_key', p_key), p_was);
  perform private.require_upload(p_key, f.user_id, 'contracts');
  update public.domiciliation_files set contract_pdf_key = p_key where id = p_file_id;
  return public.domiciliation_file(p_file_id);
end $$;

-- A last day follows from the terms, so they are not corrected under it.
create function private.is_correctable(f public.domiciliation_files) returns boolean
language sql immutable as $$
  select f.entered_at is not null and private.domiciliation_allows(f.status, 'serve') and f.ends_on is null
$$;

-- Mends a slip in what was imported or entered. Invoices already issued stay as they are.
create function public.correct_paper_contract(p_file_id uuid, p_contract jsonb, p_was jsonb default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_stored public.domiciliation_files;
  f public.domiciliation_files;
begin
  perform private.require_staff();
  perform private.lock_companies();
  v_stored := private.lock_domiciliation(p_file_id);
  if not private.is_correctable(v_stored) then perform private.refuse_fixed_contract(); end if;
  f := private.scheduled_contract(private.merge_edit(v_stored, private.paper_terms(p_contract), p_was));
  -- Renewals counted from a 31st must go on doing so when the next one is a 28th.
  if (f.plan, f.activated_on, f.next_renewal) = (v_stored.plan, v_stored.activated_on, v_stored.next_renewal) then
    f.renews_from := v_stored.renews_from;
  end if;
  if f.next_renewal < v_stored.next_renewal
    and exists (select from private.domiciliation_periods where file_id = f.id) then
    perform private.refuse('renewal_invoiced', 'That period is already invoiced',
      jsonb_build_object('day', v_stored.next_renewal));
  end if;
  perform private.require_only_contract(f);

  update public.domiciliation_files set
    legal_name = f.legal_name, legal_form = f.legal_form, registration_no = f.registration_no,
    manager_name = f.manager_name, plan = f.plan, price_cents = f.price_cents,
    activated_on = f.activated_on, next_renewal = f.next_renewal, renews_from = f.renews_from
  where id = p_file_id;
  return public.domiciliation_file(p_file_id);
end $$;

create function private.is_removable(f public.domiciliation_files) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  if not private.is_correctable(f) then return false; end if;
  return not exists (select from private.domiciliation_periods where file_id = f.id)
    and not exists (select from public.mail_notices where file_id = f.id);
end $$;

-- Takes back a contract entered by mistake. Ending it would report a departure that never was.
create function public.remove_paper_contract(p_file_id uuid, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_first jsonb := private.replay(p_request_id, 'remove_paper_contract');
  f public.domiciliation_files;
begin
  if v_first is not null then return v_first; end if;
  f := private.lock_domiciliation(p_file_id);
  if not private.is_removable(f) then perform private.refuse_fixed_contract(); end if;
  delete from public.domiciliation_files where id = p_file_id;
  perform private.review_domiciled_role(f.user_id);
  return private.remember(p_request_id, '{}');
end $$;

grant execute on function
  public.add_paper_contract, public.attach_paper_copy, public.correct_paper_contract, public.remove_paper_contract
to authenticated;
