-- What waits for the team. Screens show "99+", so counting stops at 100.
create function private.staff_counts() returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'threads', cardinality(array(select 1 from public.threads where status = 'open' limit 100)),
    'applications', cardinality(array(
      select 1 from public.applications where status = 'pending' limit 100)),
    'files', cardinality(array(
      select 1 from public.domiciliation_files
      where private.domiciliation_queue(status) = 'todo' limit 100)),
    'refunds', cardinality(array(select 1 from public.refunds where refunded_at is null limit 100)),
    'overdue', cardinality(array(
      select 1 from public.invoices
      where status in ('unpaid', 'processing') and due_date < private.today() limit 100)),
    'on_closed_days', (select count(distinct booking_id) from private.bookings_hit));
end $$;

create function public.staff_home() returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return jsonb_build_object(
    'today', private.today(),
    'setup', (
      select jsonb_build_object(
        'identity', private.has_seller_identity(), 'contact', email is not null,
        'bank', iban is not null, 'room', exists (select from public.rooms where active))
      from public.centre),
    'counts', private.staff_counts() || jsonb_build_object(
      'bookings', (
        select count(*) from public.bookings where date = private.today() and status = 'confirmed')),
    'e_invoice_gaps', (select private.e_invoice_gaps(private.seller_snapshot(c)) from public.centre c),
    'due_lists', private.due_lists(),
    'markets', private.markets_between(private.today(), private.today()),
    'next_bookings', to_jsonb(array(
      select private.booking_json(b) || jsonb_build_object('client', private.client_summary(b.user_id))
      from public.bookings b
      where date = private.today() and status = 'confirmed' and private.slot_end(date, slot) > private.now()
      order by lower(halves), id limit 3)));
end $$;

grant execute on function public.staff_home to authenticated;
