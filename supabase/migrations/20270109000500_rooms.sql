-- Standard equipment becomes codes, whichever language it was ticked or typed in.
update public.rooms r set equipment = array(
  select coalesce(code, item)
  from unnest(r.equipment) with ordinality e (item, place)
  left join (values
    ('wifi', '{wifi}'::text[]),
    ('air_conditioning', '{climatisation,clim,airconditioning}'),
    ('screen', '{ecran,screen}'),
    ('projector', '{videoprojecteur,projecteur,projector}'),
    ('video_calls', '{visioconference,visio,videocalls}'),
    ('whiteboard', '{tableaublanc,whiteboard}'),
    ('sound_system', '{sonorisation,sono,soundsystem}'),
    ('coffee', '{cafe,coffee}'),
    ('step_free', '{accespmr,stepfreeaccess}')
  ) standard (code, spellings)
    on regexp_replace(lower(extensions.unaccent('extensions.unaccent'::regdictionary, item)), '[\s-]', '', 'g')
      = any (spellings)
  group by 1 order by min(place))
where equipment <> '{}';

-- The dates of a series were inserted by one transaction, so they share its instant.
alter table public.bookings add column series_id uuid;
with series as materialized (
  select gen_random_uuid() as id, array_agg(id) as booking_ids from public.bookings
  where user_id is not null group by user_id, room_id, slot, created_at having count(*) between 2 and 90)
update public.bookings b set series_id = series.id
from series, unnest(booking_ids) booking_id where b.id = booking_id;
