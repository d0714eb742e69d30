create index reversals on private.allocations (invoice_id) where kind = 'reversal';

create function private.invoice_alert(p_kind text, i public.invoices) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'kind', p_kind, 'id', i.id, 'params', jsonb_build_object('invoiceId', i.id),
    'amount', i.balance_cents, 'day', i.due_date)
$$;

-- Home's alerts about money: the invoice that has been late the longest, and one that the client believes is paid.
create function private.invoice_alerts(p_user_id uuid) returns jsonb[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    (select private.invoice_alert('overdue', i) from public.invoices i
    where user_id = p_user_id and status in ('unpaid', 'processing') and due_date < private.today()
    order by due_date limit 1)
    union all
    (select private.invoice_alert('payment_reversed', i) from public.invoices i
    where user_id = p_user_id and status = 'unpaid' and due_date >= private.today()
      and exists (select from private.allocations where invoice_id = i.id and kind = 'reversal')
    order by due_date limit 1));
end $$;
