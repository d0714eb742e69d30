-- Invoices every period that has begun. The due date counts from the invoice, so a job that ran
-- late never makes a client late.
create function private.bill_domiciliation(f public.domiciliation_files) returns void
language plpgsql set search_path = '' as $$
declare
  v_anchor date := coalesce(f.renews_from, f.activated_on, f.next_renewal);
  v_start date := f.next_renewal;
  v_next date;
  v_invoice public.invoices;
begin
  while v_start <= least(private.today(), f.ends_on) loop
    v_next := private.renewal_after(v_anchor, f.plan, v_start);
    v_invoice := private.issue_invoice(f.user_id, 'domiciliation',
      jsonb_build_array(jsonb_build_object(
        'label', format('Domiciliation %s, du %s au %s',
          f.legal_name, to_char(v_start, 'DD/MM/YYYY'), to_char(v_next - 1, 'DD/MM/YYYY')),
        'qty', 1, 'unitCents', coalesce(f.price_cents, private.require_plan_price(f.plan)))),
      p_due_date => private.today() + 7, p_service_date => v_start,
      p_buyer => jsonb_build_object(
        'company_name', f.legal_name, 'siren', left(f.registration_no, 9),
        'address', (select address from public.centre)));
    insert into private.domiciliation_periods values (f.id, v_start, v_invoice.id);
    update public.domiciliation_files set activated_on = coalesce(activated_on, v_anchor), next_renewal = v_next
    where id = f.id;
    v_start := v_next;
  end loop;
end $$;

create function public.activate_domiciliation(p_file_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files;
begin
  perform private.require_staff();
  perform private.lock_companies();
  v_file := private.lock_domiciliation(p_file_id);
  if not private.domiciliation_allows(v_file.status, 'serve') then
    perform private.require_domiciliation_allows(v_file, 'activate');
    perform private.require_seller_identity();
    perform private.require_only_contract(v_file);
    update public.domiciliation_files
    set status = 'active', activated_on = private.today(), next_renewal = private.today()
    where id = p_file_id returning * into v_file;
    perform private.grant_role(v_file.user_id, 'domiciled');
    perform private.mail_domiciliation_decision(p_file_id);
    perform private.bill_domiciliation(v_file);
  end if;
  return public.domiciliation_file(p_file_id);
end $$;

-- Suspends or restores a file to match its invoices. They are read only once the file is locked,
-- whatever its status: of two payments, or a payment and the job, the second then sees the first.
create function private.review_domiciliation_arrears(p_file_id uuid) returns void
language plpgsql set search_path = '' as $$
declare
  v_file public.domiciliation_files;
  v_late jsonb;
begin
  select * into v_file from public.domiciliation_files where id = p_file_id for no key update;
  v_late := private.late_domiciliation_invoices(p_file_id) -> 0;
  if v_file.status = 'active' and v_late is not null then
    update public.domiciliation_files set status = 'suspended' where id = p_file_id;
    perform private.mail_client(v_file.user_id, 'file_suspended',
      private.dossier_heading(v_file) || jsonb_build_object('invoice', v_late));
  elsif v_file.status = 'suspended' and v_late is null then
    update public.domiciliation_files set status = 'active' where id = p_file_id;
  end if;
end $$;

-- This locks the file after its invoice, against the usual order. It cannot deadlock, because
-- nothing that holds a file ever waits for an invoice that is still owed.
create function private.restore_domiciliation() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.review_domiciliation_arrears(file_id)
  from private.domiciliation_periods where invoice_id = new.id;
  return null;
end $$;

create trigger restore_domiciliation after update of status on public.invoices for each row
when (new.kind = 'domiciliation' and old.status in ('unpaid', 'processing') and new.status in ('paid', 'void'))
execute function private.restore_domiciliation();

grant execute on function public.activate_domiciliation to authenticated;

create index domiciliation_invoices_owed on public.invoices (due_date)
where kind = 'domiciliation' and status in ('unpaid', 'processing');

-- Files with a renewal, an end or a suspension due. Notice always ends on the eve of a renewal.
create function public.due_domiciliations() returns jsonb
language sql security definer set search_path = '' as $$
  select to_jsonb(array(
    select id from public.domiciliation_files
    where status in ('active', 'suspended') and next_renewal <= private.today()
    union
    select f.id from public.invoices i
    join private.domiciliation_periods p on p.invoice_id = i.id
    join public.domiciliation_files f on f.id = p.file_id
    where private.suspends_domiciliation(i) and f.status = 'active'
    limit 200))
$$;

-- One file a transaction: holding the invoice counter while waiting for the next client's profile
-- would deadlock with that client's booking.
create function public.advance_domiciliation(p_file_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files := private.lock_domiciliation(p_file_id);
begin
  if not private.domiciliation_allows(v_file.status, 'serve') then return; end if;
  -- An account removed from Supabase's dashboard leaves nobody to bill.
  if v_file.user_id is not null then perform private.bill_domiciliation(v_file); end if;
  if v_file.user_id is null or v_file.ends_on < private.today() then
    perform private.close_domiciliation(v_file, null);
  else
    perform private.review_domiciliation_arrears(p_file_id);
  end if;
end $$;
