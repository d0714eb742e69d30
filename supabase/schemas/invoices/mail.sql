-- Sends the client an invoice or, once it is void, its credit note.
create function private.mail_invoice(i public.invoices) returns void
language plpgsql set search_path = '' as $$
begin
  if i.status = 'void' then
    perform private.mail_client(i.user_id, 'invoice_voided',
      jsonb_build_object('invoice', private.invoice_summary(i), 'reason', reason))
    from public.credit_notes where invoice_id = i.id;
  else
    perform private.mail_client(i.user_id, 'invoice_issued',
      jsonb_build_object('invoice', private.invoice_summary(i), 'iban', i.seller -> 'iban'));
  end if;
end $$;

create function private.mail_issued_invoice() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.mail_invoice(new);
  return null;
end $$;

-- The mail about a booking or a stall already names its invoice.
create trigger mail_when_issued after insert on public.invoices
for each row when (new.kind not in ('room', 'stall')) execute function private.mail_issued_invoice();

-- Refunds made within one run of the mail job share an e-mail.
create function private.mail_refund(r public.refunds) returns void
language plpgsql set search_path = '' as $$
declare
  v_user_id uuid := (select user_id from public.invoices where id = r.invoice_id);
  v_refunds jsonb := jsonb_build_array(private.refund_item(r));
begin
  update private.outbox set data = jsonb_build_object('refunds', (data -> 'refunds') || v_refunds)
  where id = (
    select id from private.outbox
    where user_id = v_user_id and kind = 'refund_made' and attempts = 0 and abandoned_at is null
    limit 1 for update skip locked);
  if not found then
    perform private.mail_client(v_user_id, 'refund_made', jsonb_build_object('refunds', v_refunds));
  end if;
end $$;

create function public.email_invoice(p_invoice_id uuid, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_invoice public.invoices;
  v_email text;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'email_invoice');
  if v_first is not null then return v_first; end if;
  v_invoice := private.lock_invoice(p_invoice_id);
  select email into v_email from public.profiles where id = v_invoice.user_id;
  if v_email is null then perform private.refuse('invoice_no_email', 'This client has no e-mail address'); end if;

  perform private.limit_per_hour('email_invoice', 300);
  perform private.mail_invoice(v_invoice);
  return private.remember(p_request_id, jsonb_build_object('email', v_email));
end $$;

grant execute on function public.email_invoice to authenticated;
