create view private.late_clients as
select user_id, count(*), sum(balance_cents) as cents, min(due_date) as due_date
from public.invoices
where status in ('unpaid', 'processing') and due_date < private.today() and user_id is not null
group by user_id;

create function private.last_reminded_at(p_user_id uuid) returns timestamptz
language plpgsql stable set search_path = '' as $$
begin
  return (
    select max((select reminded_at from private.reminded_invoices where invoice_id = i.id))
    from public.invoices i where user_id = p_user_id and status in ('unpaid', 'processing'));
end $$;

-- Who is late, from the longest, and how much that makes in all.
create function public.late_clients(p_after jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return (
    with late as materialized (select * from private.late_clients)
    select jsonb_build_object(
      'owed', (select jsonb_build_object('clients', count(*), 'count', sum(count), 'cents', sum(cents)) from late))
      || private.page(
        jsonb_agg(private.client_summary(user_id) || jsonb_build_object(
          'count', count, 'cents', cents, 'due_date', due_date, 'reminded_at', private.last_reminded_at(user_id))),
        jsonb_agg(jsonb_build_array(due_date, user_id)))
    from (
      select * from late
      where p_after is null or (due_date, user_id) > ((p_after ->> 0)::date, (p_after ->> 1)::uuid)
      order by due_date, user_id limit private.page_limit()) page);
end $$;

create function private.not_reminded_today(p_user_ids uuid[]) returns uuid[]
language sql stable as $$
  select array(
    select id from unnest(p_user_ids) id
    where private.reunion_date(private.last_reminded_at(id)) is distinct from private.today())
$$;

-- Staff remind one client or, without p_user_id, all who have not been reminded today.
create function public.remind_clients(p_request_id uuid, p_user_id uuid default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_ids uuid[];
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'remind_clients');
  if v_first is not null then return v_first; end if;

  v_ids := private.lock_clients_to_remind(case when p_user_id is not null then array[p_user_id]
    else private.not_reminded_today(array(select user_id from private.late_clients)) end);
  -- Asked again under the locks, which a colleague doing the same may have held.
  if p_user_id is null then v_ids := private.not_reminded_today(v_ids); end if;
  perform private.limit_per_hour('remind_clients', 300);
  return private.remember(p_request_id, jsonb_build_object('count', private.remind(v_ids)));
end $$;

grant execute on function public.late_clients, public.remind_clients to authenticated;
