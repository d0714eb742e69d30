create function private.mail_issued_invoice() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.mail_client(new.user_id, 'invoice_issued',
    jsonb_build_object('invoice', private.invoice_summary(new)));
  return null;
end $$;

-- The mail about a booking or a stall already names its invoice.
create trigger mail_when_issued after insert on public.invoices
for each row when (new.kind not in ('room', 'stall')) execute function private.mail_issued_invoice();

create function private.mail_settled_invoice() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- A reminder that still waits for the mail server has become untrue.
  delete from private.outbox
  where user_id = new.user_id and kind = 'invoice_overdue' and sent_at is null
    and data -> 'invoice' ->> 'id' = new.id::text;
  if new.status = 'paid' then
    perform private.mail_client(new.user_id, 'invoice_paid',
      jsonb_build_object('invoice', private.invoice_summary(new), 'payment_ref', new.payment_ref));
  end if;
  return null;
end $$;

create trigger mail_when_settled after update of status on public.invoices
for each row when (new.status in ('paid', 'void') and old.status <> new.status)
execute function private.mail_settled_invoice();

create table private.reminded_invoices (invoice_id uuid primary key references public.invoices);
alter table private.reminded_invoices enable row level security;

-- One reminder for each overdue invoice. One that is being paid waits for the outcome.
create function public.remind_overdue_invoices() returns bigint
language sql security definer set search_path = '' as $$
  with reminded as (
    insert into private.reminded_invoices
    select id from public.invoices i
    where status = 'unpaid' and due_date < private.today()
      and not exists (select from private.reminded_invoices where invoice_id = i.id)
    order by id
    on conflict do nothing returning invoice_id)
  select count(private.mail_client(i.user_id, 'invoice_overdue',
    jsonb_build_object('invoice', private.invoice_summary(i))))
  from reminded join public.invoices i on i.id = invoice_id
$$;
