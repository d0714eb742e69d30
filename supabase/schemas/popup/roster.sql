-- Each day of a market starts with nobody ticked. Once it is over, any day's arrival shows.
create function private.has_arrived(a public.applications, p_end_date date) returns boolean
language sql stable as $$
  select a.arrived_at is not null
    and (private.reunion_date(a.arrived_at) = private.today() or p_end_date < private.today())
$$;

-- Everyone with a spot, in reading order and in one piece, so that it can be read whole offline.
create function public.event_roster(p_event_id uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  v_event public.popup_events;
begin
  perform private.require_staff();
  select * into v_event from public.popup_events where id = p_event_id;
  if not found then perform private.refuse_not_found(); end if;
  return json_build_object(
    'event', private.event_heading(v_event),
    'waiting', (select count(*) from private.waiting_list where event_id = p_event_id),
    'items', (
      select coalesce(json_agg(entry), '[]') from (
        select a.id, a.spot_id, s.label, a.brand_name, a.category, a.status,
          private.has_arrived(a, v_event.end_date) as has_arrived, p.full_name, p.phone, p.email,
          i.number as invoice_number, i.total_ttc_cents, i.paid_cents, i.balance_cents
        from public.applications a
        join public.spots s on s.id = a.spot_id and s.event_id = a.event_id
        join public.profiles p on p.id = a.user_id
        left join public.invoices i on i.id = a.invoice_id
        where a.event_id = p_event_id and a.status in ('pending', 'accepted')
        order by s."row", s.col) entry));
end $$;

create function public.set_arrived(p_application_id uuid, p_arrived boolean default true) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_application public.applications;
begin
  perform private.require_staff();
  update public.applications set arrived_at = case when p_arrived then private.now() end
  where id = p_application_id returning * into v_application;
  if not found then perform private.refuse_not_found(); end if;
  perform private.require_application_status(v_application, 'accepted');
  return jsonb_build_object('id', p_application_id, 'has_arrived', v_application.arrived_at is not null);
end $$;

grant execute on function public.event_roster, public.set_arrived to authenticated;
