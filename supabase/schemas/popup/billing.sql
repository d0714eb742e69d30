create function private.stall_lines(a public.applications, e public.popup_events) returns jsonb
language sql stable as $$
  select jsonb_build_array(jsonb_build_object(
    'label', format('Emplacement %s, %s, %s', a.pinned_spot ->> 'label', e.title,
      format(case when e.start_date = e.end_date then 'le %s' else 'du %s au %s' end,
        to_char(e.start_date, 'DD/MM/YYYY'), to_char(e.end_date, 'DD/MM/YYYY'))),
    'qty', 1, 'unitCents', a.pinned_spot -> 'price_cents'))
$$;

-- An event already under way must not make the invoice late on the day it is issued.
create function private.stall_due_date(e public.popup_events) returns date
language sql stable as $$ select greatest(private.today(), least(private.today() + 7, e.start_date)) $$;

-- An invoice names the spot and the dates, so a change to either replaces it. As for a room, its
-- terms stay while its price does.
create function private.reinvoice_stall(a public.applications, e public.popup_events, p_reason text)
returns public.applications language plpgsql set search_path = '' as $$
declare
  v_invoice public.invoices;
begin
  if a.invoice_id is null then return a; end if;
  v_invoice := private.replace_invoice(
    a.invoice_id, private.stall_lines(a, e), private.stall_due_date(e), e.start_date, p_reason,
    p_same_terms => (a.pinned_spot ->> 'price_cents')::int
      = (select total_ht_cents from public.invoices where id = a.invoice_id));
  update public.applications set invoice_id = v_invoice.id where id = a.id returning * into a;
  return a;
end $$;
