-- What helps people find their way. Each takes a place of the grid that has no spot.
create table private.landmarks (
  event_id uuid not null references public.popup_events on delete cascade,
  "row" int not null,
  col int not null,
  kind text not null,
  primary key (event_id, "row", col)
);
alter table private.landmarks enable row level security;

create function private.landmarks_json(p_event_id uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_agg(landmark), '[]') from (
      select "row", col, kind from private.landmarks where event_id = p_event_id order by "row", col) landmark);
end $$;

-- Puts a landmark at a place, or with no p_kind removes the one that is there.
create function public.set_landmark(p_event_id uuid, p_row int, p_col int, p_kind text default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform private.require_place(p_row, p_col);
  if p_kind not in ('entrance', 'stage', 'toilets', 'power') then perform private.refuse_invalid('kind'); end if;
  perform private.lock_event(p_event_id);
  delete from private.landmarks where event_id = p_event_id and ("row", col) = (p_row, p_col);
  if p_kind is null then return '{}'; end if;

  if exists (select from public.spots where event_id = p_event_id and ("row", col) = (p_row, p_col)) then
    perform private.refuse('map_changed', 'The map has changed meanwhile');
  end if;
  if (select count(*) from private.landmarks where event_id = p_event_id) >= 60 then
    perform private.refuse('too_many_landmarks', 'A map is limited to 60 landmarks', '{"max": 60}', 400);
  end if;
  insert into private.landmarks values (p_event_id, p_row, p_col, p_kind);
  return '{}';
end $$;

grant execute on function public.set_landmark to authenticated;
