-- Voids and credits at once, and owes back what the invoice holds. A second call does nothing.
-- To void several, lock them all first.
create function private.void_invoice(p_invoice_id uuid, p_reason text) returns void
language plpgsql set search_path = '' as $$
declare
  v_cause public.refund_cause;
begin
  update public.invoices set status = 'void' where id = p_invoice_id and status <> 'void'
  returning case when replaced_by is null then 'void' else 'replaced' end into v_cause;
  if not found then return; end if;

  insert into public.credit_notes (invoice_id, number, issued_on, reason)
  select p_invoice_id, n.number, n.issued_on, p_reason from private.next_number('A') n;
  with released as (
    insert into private.allocations (payment_id, invoice_id, kind, amount_cents)
    select payment_id, invoice_id, 'release', -cents from private.held_money
    where invoice_id = p_invoice_id order by position
    returning *)
  insert into public.refunds (invoice_id, payment_id, amount_cents, cause)
  select invoice_id, payment_id, -amount_cents, v_cause from released;
  perform private.settle_invoices(array[p_invoice_id]);
end $$;

-- The one way to change something invoiced: credits its invoice, issues another and carries the
-- money over, earliest payment first. The difference is left to pay or owed back. With
-- p_same_terms, the buyer and the VAT rate are the old invoice's instead of today's.
create function private.replace_invoice(
  p_invoice_id uuid, p_lines jsonb, p_due_date date, p_service_date date, p_reason text,
  p_same_terms boolean default false
) returns public.invoices language plpgsql set search_path = '' as $$
declare
  v_old public.invoices := private.lock_invoice(p_invoice_id);
  v_new public.invoices;
begin
  if v_old.status = 'void' then perform private.require_owed(v_old); end if;
  v_new := private.issue_invoice(v_old.user_id, v_old.kind, p_lines, p_due_date, p_service_date,
    case when p_same_terms then v_old.buyer else '{}' end, v_old, case when p_same_terms then v_old.vat_rate_bp end);

  insert into private.allocations (payment_id, invoice_id, kind, amount_cents)
  select payment_id, side.invoice_id, 'carry', side.sign * carried.cents
  from (
    select payment_id, position,
      least(cents, v_new.carried_cents - (sum(cents) over (order by position) - cents)) as cents
    from private.held_money where invoice_id = v_old.id
  ) carried, (values (v_old.id, -1), (v_new.id, 1)) side (invoice_id, sign)
  where carried.cents > 0 order by position, side.sign;

  update public.invoices set replaced_by = v_new.id where id = v_old.id or replaced_by = v_old.id;
  update private.attempt_shares set invoice_id = v_new.id where invoice_id = v_old.id;
  perform private.void_invoice(v_old.id, p_reason);

  select * into v_new from public.invoices where id = v_new.id;
  return v_new;
end $$;
