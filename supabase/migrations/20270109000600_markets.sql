-- A closed event that never had an application counts as a draft.
alter table public.popup_events add column was_opened boolean not null default false;
update public.popup_events e set was_opened = true
where status = 'open' or exists (select from public.applications where event_id = e.id);

-- A hold ends at the deadline.
update public.spots s set held_until = e.apply_deadline
from public.popup_events e where e.id = s.event_id and s.held_until > e.apply_deadline;

-- Deleting a user from Supabase's dashboard left their spot taken.
update public.spots s set status = 'available', held_until = null
from public.popup_events e
where e.id = s.event_id and e.end_date >= private.today() and s.status <> 'available' and s.held_by is null
  and not exists (select from public.applications where spot_id = s.id and status in ('pending', 'accepted'));
