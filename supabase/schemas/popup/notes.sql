-- What the centre has told an event's exhibitors: a `note`, or why it was `postponed` or `cancelled`.
create table private.event_notes (
  id bigint generated always as identity primary key,
  event_id uuid not null references public.popup_events on delete cascade,
  kind text not null default 'note',
  body text not null,
  -- The dates before a postponement.
  was jsonb,
  created_at timestamptz not null default private.now()
);
create index on private.event_notes (event_id, id);
alter table private.event_notes enable row level security;

create function private.notes_json(p_event_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    select to_jsonb(n) - 'event_id' from private.event_notes n where event_id = p_event_id order by id desc));
end $$;

-- To everyone whose application is pending or accepted. Those who apply later read it on their page.
create function public.write_to_exhibitors(p_event_id uuid, p_body text, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v_body text;
  v_told bigint;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'write_to_exhibitors');
  if v_first is not null then return v_first; end if;
  v_body := private.required_text(p_body, 'body', 2000);
  perform private.lock_market(p_event_id);
  if (select count(*) from private.event_notes where event_id = p_event_id and kind = 'note') >= 50 then
    perform private.refuse('too_many_notes', 'An event is limited to 50 notes', '{"max": 50}');
  end if;

  insert into private.event_notes (event_id, body) values (p_event_id, v_body);
  select count(private.tell_exhibitor(a, 'note', 'event_note', jsonb_build_object('body', v_body))) into v_told
  from public.applications a where event_id = p_event_id and private.reads_notes(a);
  return private.remember(p_request_id, jsonb_build_object('told', v_told));
end $$;

-- Once a market is cancelled, staff can still write to those who were in it.
create function private.reads_notes(a public.applications) returns boolean
language sql immutable as $$ select a.status in ('pending', 'accepted') or a.called_off $$;

grant execute on function public.write_to_exhibitors to authenticated;
