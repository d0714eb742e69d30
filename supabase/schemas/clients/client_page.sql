-- A client's summary, with their details, what they owe and the latest of each thing they did.
create function public.staff_client(p_user_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_recent constant int := 5;
  v_today date := private.today();
  v_profile public.profiles;
begin
  perform private.require_staff();
  select * into v_profile from public.profiles where id = p_user_id;
  if not found then perform private.refuse_not_found(); end if;

  return private.profile_json(v_profile) || jsonb_build_object(
    'owed', (
      select jsonb_build_object(
        'count', count(*), 'cents', coalesce(sum(balance_cents), 0),
        'overdue_cents', coalesce(sum(balance_cents) filter (where due_date < v_today), 0))
      from public.invoices where user_id = p_user_id and status in ('unpaid', 'processing')),
    'invoices', array(
      select private.invoice_summary(i) from public.invoices i
      where user_id = p_user_id order by position desc limit v_recent),
    -- The three nearest on each side of today: a weekly series would hide all the rest.
    'bookings', array(
      select private.booking_json(b) from (
        (select b from public.bookings b where user_id = p_user_id and date >= v_today order by date limit 3)
        union all
        (select b from public.bookings b where user_id = p_user_id and date < v_today order by date desc limit 3)
      ) nearest order by (b).date desc, (b).halves desc),
    'applications', array(
      select private.application_json(a) from public.applications a
      where user_id = p_user_id order by position desc limit v_recent),
    -- A draft is the client's alone.
    'files', array(
      select private.domiciliation_summary(f) from public.domiciliation_files f
      where user_id = p_user_id and status <> 'draft' order by status_at desc limit v_recent),
    'threads', array(
      select to_jsonb(t) from public.threads t
      where user_id = p_user_id order by last_message_at desc limit v_recent));
end $$;

grant execute on function public.staff_client to authenticated;
