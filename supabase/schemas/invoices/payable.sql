-- What one payment can settle, oldest first: among p_invoice_ids, or else among all of a client's
-- invoices. Staff name the client.
create function public.payable_invoices(p_user_id uuid default null, p_invoice_ids uuid[] default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := coalesce(p_user_id, private.require_user());
  v_cards_only boolean := private.takes_cards_only();
  v_rows public.invoices[];
begin
  if p_user_id is not null then perform private.require_staff(); end if;
  -- Sorting the few that are owed beats walking all of the client's invoices in order.
  with owed as materialized (
    select i, position from public.invoices i
    where user_id = v_user and status in ('unpaid', 'processing') and (p_invoice_ids is null or id = any (p_invoice_ids)))
  select array(select i from owed order by position limit private.max_invoices_paid() + 1) into v_rows;

  return (
    select jsonb_build_object(
      'by_card', private.has_processor(),
      'has_more', cardinality(v_rows) > private.max_invoices_paid(),
      'live_attempt_id', min(case when status = 'processing' then
        (select attempt_id::text from private.live_shares where invoice_id = i.id) end),
      'items', coalesce(jsonb_agg(private.invoice_summary(i)
        || jsonb_build_object('takes_transfer', not v_cards_only or private.invited_transfer(i))), '[]'))
    from unnest(v_rows[:private.max_invoices_paid()]) i);
end $$;

grant execute on function public.payable_invoices to authenticated;
