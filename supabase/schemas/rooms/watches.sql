-- A client who wants to be told if a taken slot frees up. It holds nothing for them.
create table private.slot_watches (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  room_id uuid not null references public.rooms on delete cascade,
  date date not null,
  slot public.slot not null,
  -- Whether they have been told since it was last taken.
  told boolean not null default false,
  unique (user_id, date, room_id, slot)
);
alter table private.slot_watches enable row level security;

create view private.live_watches as
select w.*,
  -- Most watched slots are still taken, which the first test settles cheaply.
  case when private.is_taken(w.room_id, w.date, w.slot) then false
    else r.active and not private.is_closed(w.room_id, w.date, w.slot) end as is_free,
  private.slot_json(w.date, w.slot) || jsonb_build_object(
    'id', w.id, 'room', jsonb_build_object('id', r.id, 'name', r.name)) as summary
from private.slot_watches w join public.rooms r on r.id = w.room_id
where w.date >= (select lower(private.booking_window()));

create function public.watch_slot(p_room_id uuid, p_date date, p_slot public.slot) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_max constant int := 30;
  v_user uuid := private.require_user();
begin
  perform private.require_slot_in_window(p_date, p_slot);
  perform private.lock_client_and_room(v_user, p_room_id);
  perform private.require_active_room(p_room_id);
  insert into private.slot_watches (user_id, room_id, date, slot, told)
  values (v_user, p_room_id, p_date, p_slot, private.is_free(p_room_id, p_date, p_slot))
  on conflict do nothing;
  if (select count(*) from private.live_watches where user_id = v_user) > v_max then
    perform private.refuse('too_many_watches', 'Too many slots watched', jsonb_build_object('max', v_max));
  end if;
  return '{}';
end $$;

create function public.unwatch_slot(p_room_id uuid, p_date date, p_slot public.slot) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  delete from private.slot_watches where (user_id, room_id, date, slot) = (v_user, p_room_id, p_date, p_slot);
  return '{}';
end $$;

grant execute on function public.watch_slot, public.unwatch_slot to authenticated;

create function private.end_watches(p_user_id uuid, p_room_id uuid, p_dates date[], p_slot public.slot)
returns void language plpgsql set search_path = '' as $$
declare
  v_id uuid;
begin
  for v_id in
    delete from private.slot_watches
    where user_id = p_user_id and room_id = p_room_id and date = any (p_dates)
      and private.slot_halves(slot) && private.slot_halves(p_slot)
    returning id
  loop
    perform private.withdraw_mail(p_user_id, 'slot_freed', jsonb_build_object('id', v_id));
  end loop;
end $$;

-- Judged from the calendar as it stands, so it does not matter what freed the slot: a cancellation,
-- a move, a deleted account or a closure removed. Gives how many clients it told.
create function public.tell_slot_watchers() returns bigint
language plpgsql security definer set search_path = '' as $$
declare
  v_watch private.live_watches;
  v_count bigint := 0;
begin
  delete from private.slot_watches where id in (
    select id from private.slot_watches
    where date < (select lower(private.booking_window())) for update skip locked);

  for v_watch in
    select live.* from private.live_watches live
    join private.slot_watches w using (id) join public.profiles p on p.id = w.user_id
    where w.told <> live.is_free
    for key share of p skip locked for no key update of w skip locked
  loop
    update private.slot_watches set told = v_watch.is_free where id = v_watch.id;
    if v_watch.is_free then
      perform private.mail_client(v_watch.user_id, 'slot_freed', v_watch.summary);
      v_count := v_count + 1;
    else
      perform private.withdraw_mail(v_watch.user_id, 'slot_freed', jsonb_build_object('id', v_watch.id));
    end if;
  end loop;
  return v_count;
end $$;
