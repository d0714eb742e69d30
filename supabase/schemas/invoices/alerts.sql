-- Home's alerts about money.
create function private.invoice_alerts(p_user_id uuid) returns jsonb[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    (select jsonb_build_object(
      'kind', 'overdue', 'id', id, 'params', jsonb_build_object('invoiceId', id),
      'amount', balance_cents, 'day', due_date)
    from public.invoices
    where user_id = p_user_id and status in ('unpaid', 'processing') and due_date < private.today()
    order by due_date limit 1));
end $$;
