-- Locks invoices and those that have replaced them. Their clients come first, as in every write:
-- triggers that follow an invoice's status go on to lock other things of theirs.
create function private.lock_invoices(p_invoice_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.lock_profiles(array(select user_id from public.invoices where id = any (p_invoice_ids)));
  perform from public.invoices
  where id = any (p_invoice_ids || array(select replaced_by from public.invoices where id = any (p_invoice_ids)))
  order by id for no key update;
end $$;

create function private.lock_invoice(p_invoice_id uuid) returns public.invoices
language plpgsql set search_path = '' as $$
declare
  v_invoice public.invoices;
begin
  perform private.lock_invoices(array[p_invoice_id]);
  select * into v_invoice from public.invoices where id = p_invoice_id;
  if not found then perform private.refuse_not_found(); end if;
  return v_invoice;
end $$;

-- Locks the invoices of one payment. They all belong to one client, who is p_owner_id if given.
create function private.lock_invoices_to_pay(p_invoice_ids uuid[], p_owner_id uuid default null) returns void
language plpgsql set search_path = '' as $$
declare
  v_asked int := (select count(*) from (select distinct unnest(p_invoice_ids)) asked);
  v_found int;
  v_clients int;
begin
  if v_asked not between 1 and private.max_invoices_paid() then
    perform private.refuse('invoice_count', format('A payment covers 1 to %s invoices', private.max_invoices_paid()),
      jsonb_build_object('max', private.max_invoices_paid()), 400);
  end if;
  select count(*), count(distinct coalesce(user_id, id)) into v_found, v_clients
  from public.invoices where id = any (p_invoice_ids) and (p_owner_id is null or user_id = p_owner_id);
  if v_found < v_asked then perform private.refuse_not_found(); end if;
  if v_clients > 1 then
    perform private.refuse('mixed_clients', 'A payment comes from one client', p_status => 400);
  end if;
  perform private.lock_invoices(p_invoice_ids);
end $$;
