-- All that an invoice's PDF and its credit note's are drawn from. Only the server may call it.
create function public.printable_invoice(p_invoice_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_source jsonb;
begin
  select jsonb_build_object(
    'invoice', to_jsonb(i) || jsonb_build_object('is_electronic', private.e_invoice_gaps(i.seller) = '{}'),
    'credit_note', c) into v_source
  from public.invoices i left join public.credit_notes c on c.invoice_id = i.id
  where i.id = p_invoice_id;
  if not found then perform private.refuse_not_found(); end if;
  return v_source;
end $$;

create function public.invoice_pdf_source(p_invoice_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  return public.printable_invoice((
    select id from public.invoices where id = p_invoice_id and (user_id = v_user or private.is_staff())));
end $$;
grant execute on function public.invoice_pdf_source to authenticated;

-- p_id is an invoice's or a credit note's.
create function public.keep_invoice_pdf(p_id uuid, p_key text) returns void
language sql security definer set search_path = '' as $$
  update public.invoices set pdf_key = p_key where id = p_id;
  update public.credit_notes set pdf_key = p_key where id = p_id;
$$;
