-- A client's summary, with their details, what they owe and the latest of each thing they did.
create function public.staff_client(p_user_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_recent constant int := 5;
  v_profile public.profiles;
begin
  perform private.require_staff();
  select * into v_profile from public.profiles where id = p_user_id;
  if not found then perform private.refuse_not_found(); end if;

  return to_jsonb(v_profile) - 'search_text' || jsonb_build_object(
    'owed', (
      select jsonb_build_object(
        'count', count(*), 'cents', coalesce(sum(total_ttc_cents), 0),
        'overdue_cents', coalesce(sum(total_ttc_cents) filter (where due_date < (select private.today())), 0))
      from public.invoices where user_id = p_user_id and status in ('unpaid', 'processing')),
    'invoices', array(
      select private.invoice_summary(i) from public.invoices i
      where user_id = p_user_id order by position desc limit v_recent));
end $$;

grant execute on function public.staff_client to authenticated;
