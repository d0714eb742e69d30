-- An application goes with its client's account, but its invoice still counts for its market.
create table private.former_stall_invoices (
  event_id uuid not null references public.popup_events on delete cascade,
  invoice_id uuid not null references public.invoices,
  primary key (event_id, invoice_id)
);
alter table private.former_stall_invoices enable row level security;

create function private.keep_stall_invoice() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.former_stall_invoices values (old.event_id, old.invoice_id);
  return null;
end $$;

create trigger keep_stall_invoice after delete on public.applications for each row
when (old.invoice_id is not null) execute function private.keep_stall_invoice();

create index invoiced_applications on public.applications (event_id) include (invoice_id) where invoice_id is not null;

-- The fill and the takings before VAT of the latest 60 markets, those to come included.
create function private.market_results(p_from date) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    select jsonb_build_object(
      'id', e.id, 'title', e.title, 'start_date', e.start_date, 'spots', fill.spots, 'sold', fill.sold,
      'ht_cents', (
        select coalesce(sum(total_ht_cents), 0) from public.invoices
        where status <> 'void' and id = any (array(
          select invoice_id from public.applications where event_id = e.id and invoice_id is not null
          union all
          select invoice_id from private.former_stall_invoices where event_id = e.id))))
    from (
      select id, title, start_date from public.popup_events e
      where start_date >= p_from and private.event_phase(e) not in ('draft', 'cancelled')
      order by start_date desc, id desc limit 60
    ) e, lateral (
      select count(*) as spots, count(*) filter (where status = 'allocated') as sold
      from public.spots where event_id = e.id and status <> 'blocked') fill
    where fill.spots > 0 order by e.start_date desc, e.id desc));
end $$;
