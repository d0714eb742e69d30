create type public.application_status as enum ('pending', 'accepted', 'rejected', 'withdrawn');

create table public.applications (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references public.popup_events,
  spot_id uuid references public.spots on delete set null,
  user_id uuid not null references public.profiles on delete cascade,
  brand_name text not null,
  category text not null,
  description text not null default '',
  document_ids uuid[] not null default '{}',
  status public.application_status not null default 'pending',
  staff_reason text,
  invoice_id uuid unique references public.invoices,
  created_at timestamptz not null default private.now(),
  -- The documents and the spot as submitted. Once the spot is free again, staff may change or remove it.
  pinned_documents jsonb not null default '[]',
  pinned_spot jsonb not null default '{}',
  -- Order of arrival, for paging.
  position bigint generated always as identity,
  -- Ended because its whole market was cancelled.
  called_off boolean not null default false,
  -- After a postponement, an accepted exhibitor may leave with a full credit until then.
  free_exit_until timestamptz,
  arrived_at timestamptz,
  -- The kind of each change that the client was told of, and how many of them they have read.
  news text[] not null default '{}',
  news_read int not null default 0
);
create unique index one_active_application_per_event on public.applications (user_id, event_id)
where status in ('pending', 'accepted');
create unique index one_active_application_per_spot on public.applications (spot_id)
where status in ('pending', 'accepted');
create index on public.applications (user_id, position);
create index on public.applications (status, position);
create index on public.applications (position) where status in ('rejected', 'withdrawn');
create index on public.applications (event_id, status);
create index on public.applications (spot_id);
create index applications_with_news on public.applications (user_id) where cardinality(news) > news_read;

alter table public.applications enable row level security;
grant select on public.applications to authenticated;
create policy "Owner and staff read" on public.applications for select to authenticated
using (user_id = (select private.uid()) or (select private.is_staff()));

-- An allocation that staff took back is stored as rejected, and keeps its voided invoice.
create function private.application_standing(a public.applications, e public.popup_events) returns text
language sql stable as $$
  select case
    when a.status = 'rejected' and (a.invoice_id is not null or a.called_off) then 'cancelled'
    when a.status = 'pending' and e.end_date < private.today() then 'lapsed'
    else a.status::text end
$$;

create function private.has_free_exit(a public.applications) returns boolean
language sql stable as $$
  select (a.status = 'accepted' and private.now() < a.free_exit_until) is true
$$;

create function private.application_json(a public.applications) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_build_object(
      'id', a.id, 'status', a.status, 'standing', private.application_standing(a, e),
      'brand_name', a.brand_name, 'category', a.category, 'description', a.description,
      'staff_reason', a.staff_reason, 'created_at', a.created_at,
      'can_withdraw', a.status = 'pending' or private.has_free_exit(a),
      'free_exit_until', case when private.has_free_exit(a) then a.free_exit_until end,
      'has_news', cardinality(a.news) > a.news_read,
      'spot', a.pinned_spot || jsonb_build_object('id', a.spot_id, 'ttc_cents', coalesce(
        to_jsonb(i.total_ttc_cents), private.price((a.pinned_spot ->> 'price_cents')::int) -> 'ttc_cents')),
      'event', private.event_heading(e),
      'invoice', private.invoice_summary(i))
    from public.popup_events e left join public.invoices i on i.id = a.invoice_id
    where e.id = a.event_id);
end $$;

create function public.my_applications(p_after jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_position bigint := p_after ->> 0;
begin
  return (
    select private.page(jsonb_agg(private.application_json(a)), jsonb_agg(jsonb_build_array(a.position)))
    from unnest(array(
      select a from public.applications a
      where user_id = v_user and (v_position is null or position < v_position)
      order by position desc limit private.page_limit())) a);
end $$;

grant execute on function public.my_applications to authenticated;

create function private.keep_document_of_application() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  v_use jsonb;
begin
  -- The join to profiles lets documents go with an account that is being deleted.
  select jsonb_build_object('brand_name', a.brand_name, 'event_title', e.title) into v_use
  from public.applications a
  join public.popup_events e on e.id = a.event_id
  join public.profiles p on p.id = a.user_id
  where a.user_id = old.user_id and a.status = 'pending' and old.id = any (a.document_ids)
  order by a.position limit 1;
  if found then perform private.refuse('used_in_application', 'Used in an application', v_use); end if;
  return old;
end $$;

create trigger keep_while_application_pending before delete on public.documents
for each row execute function private.keep_document_of_application();
