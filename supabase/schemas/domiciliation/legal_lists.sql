-- The lists that article R123-168 of the Commercial Code asks of a domiciliation centre:
--   movements: the arrivals and departures of the quarter that begins on `day`;
--   present: the companies domiciled on `day`;
--   uncollected: the companies with post that had waited three months on `day`.
create table private.sent_lists (
  kind text not null,
  day date not null,
  sent_at timestamptz not null default private.now(),
  primary key (kind, day)
);
alter table private.sent_lists enable row level security;

create index domiciliation_arrivals on public.domiciliation_files (activated_on) include (ends_on);
create index domiciliation_departures on public.domiciliation_files (ends_on) where activated_on is not null;
create index post_by_wait on public.mail_notices (received_at) where collected_at is null;

create function private.quarter_of(p_day date) returns date
language sql immutable as $$ select date_trunc('quarter', p_day::timestamp)::date $$;

-- A last day is only a departure once it can no longer be withdrawn.
create function private.movements(p_quarter date) returns table (file_id uuid, movement text, day date)
language sql stable as $$
  select id, 'arrival', activated_on from public.domiciliation_files
  where activated_on >= p_quarter and activated_on < (p_quarter + interval '3 months')::date
  union all
  select id, 'departure', ends_on from public.domiciliation_files
  where ends_on >= p_quarter and ends_on < (p_quarter + interval '3 months')::date
    and activated_on is not null and (status = 'ended' or ends_on < private.today())
$$;

create function private.present_on(p_day date) returns setof public.domiciliation_files
language sql stable as $$
  select * from public.domiciliation_files where activated_on <= p_day and coalesce(ends_on >= p_day, true)
$$;

create function private.uncollected_post(p_day date) returns setof public.mail_notices
language sql stable as $$
  select * from public.mail_notices
  where collected_at is null
    and received_at < private.reunion_instant((p_day - interval '3 months')::date + 1, '00:00')
$$;

-- The day that stands for a list. A list cannot speak of the future.
create function private.list_day(p_kind text, p_day date) returns date
language plpgsql set search_path = '' as $$
declare
  v_today date := private.today();
begin
  if coalesce(p_kind, '') not in ('movements', 'present', 'uncollected') then perform private.refuse_invalid('kind'); end if;
  if p_day not between '1950-01-01' and v_today then
    perform private.refuse('list_day', 'Choose a day that is not in the future', p_status => 400);
  end if;
  return case p_kind
    when 'movements' then private.quarter_of(coalesce(p_day, private.quarter_of(v_today) - 1))
    when 'present' then coalesce(p_day, date_trunc('year', v_today::timestamp)::date)
    else coalesce(p_day, v_today) end;
end $$;

-- The lists to send, as [{ kind, day }]. An empty list is never due, and a company is reported
-- once, however much more of its post grows old.
create function private.due_lists() returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_quarter date := private.list_day('movements', null);
  v_new_year date := private.list_day('present', null);
  v_today date := private.today();
begin
  return to_jsonb(array(
    select jsonb_build_object('kind', kind, 'day', day)
    from (values ('movements', v_quarter), ('present', v_new_year), ('uncollected', v_today)) l (kind, day)
    where case
      when kind = 'uncollected' then exists (
        select from private.uncollected_post(v_today) group by file_id having count(reported_at) = 0)
      when exists (select from private.sent_lists s where s.kind = l.kind and s.day = l.day) then false
      when kind = 'movements' then exists (select from private.movements(v_quarter))
      else exists (select from private.present_on(v_new_year)) end));
end $$;

-- The three lists in figures: by default last quarter's, that of 1 January, and today's.
create function public.legal_lists(p_quarter date default null, p_day date default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_quarter date := private.list_day('movements', p_quarter);
  v_day date := private.list_day('present', p_day);
  v_today date := private.today();
begin
  return jsonb_build_object(
    'today', v_today,
    'due', private.due_lists(),
    'movements', (
      select jsonb_build_object(
        'day', v_quarter, 'sent_at', (select sent_at from private.sent_lists where kind = 'movements' and day = v_quarter),
        'arrivals', count(*) filter (where movement = 'arrival'),
        'departures', count(*) filter (where movement = 'departure'))
      from private.movements(v_quarter)),
    'present', jsonb_build_object(
      'day', v_day, 'sent_at', (select sent_at from private.sent_lists where kind = 'present' and day = v_day),
      'count', (select count(*) from private.present_on(v_day))),
    'uncollected', jsonb_build_object(
      'day', v_today, 'sent_at', (select max(sent_at) from private.sent_lists where kind = 'uncollected'),
      'count', (select count(distinct file_id) from private.uncollected_post(v_today))));
end $$;

create function public.mark_list_sent(p_kind text, p_day date default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_day date := private.list_day(p_kind, p_day);
begin
  insert into private.sent_lists (kind, day) values (p_kind, v_day) on conflict do nothing;
  if p_kind = 'uncollected' then
    update public.mail_notices set reported_at = private.now()
    where id = any (array(
      select id from public.mail_notices
      where id in (select id from private.uncollected_post(v_day)) and reported_at is null
      for no key update skip locked));
  end if;
  return jsonb_build_object('due', private.due_lists());
end $$;

grant execute on function public.legal_lists, public.mark_list_sent to authenticated;
