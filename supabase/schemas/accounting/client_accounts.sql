-- A client's account in the books. It outlives the profile, or deleting one would move a payment
-- away from the account that its invoice was exported to.
create table private.former_client_accounts (
  invoice_id uuid primary key references public.invoices,
  account text not null
);
alter table private.former_client_accounts enable row level security;

create function private.account_code(p_user_id uuid) returns text
language sql immutable as $$ select 'C' || upper(right(p_user_id::text, 11)) $$;

create function private.keep_client_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.former_client_accounts values (old.id, private.account_code(old.user_id));
  return null;
end $$;

create trigger keep_client_account after update of user_id on public.invoices for each row
when (old.user_id is not null and new.user_id is null) execute function private.keep_client_account();

-- What the books need to know of an invoice. Clients who left under 1.0.0 share one account.
create view private.booked_invoices as
select i.id, i.number, i.position, i.issued_on, i.due_date, i.kind as activity, i.lines -> 0 ->> 'label' as label,
  i.total_ht_cents, i.vat_rate_bp, i.vat_cents, i.total_ttc_cents,
  i.seller @> '{"vat_basis": "debits"}' as on_debits,
  private.buyer_name(i) as buyer_name, i.buyer ->> 'siren' as siren,
  coalesce(
    private.account_code(i.user_id),
    (select account from private.former_client_accounts where invoice_id = i.id), 'CANCIENS') as client_account
from public.invoices i;

-- The offset keeps this a look-up by key. As a join, stale statistics can make a month quadratic.
create function private.booked_invoice(p_id uuid) returns setof private.booked_invoices
language sql stable as $$ select * from private.booked_invoices where id = p_id offset 0 $$;
