create type public.slot as enum ('AM', 'PM', 'DAY');

-- The morning is [0,1) and the afternoon [1,2), so two slots conflict when their ranges overlap.
create function private.slot_halves(p_slot public.slot) returns int4range
language sql immutable as $$
  select int4range(
    case when p_slot = 'PM' then 1 else 0 end, case when p_slot = 'AM' then 1 else 2 end)
$$;

create function private.slot_start(p_date date, p_slot public.slot) returns timestamptz
language sql immutable as $$
  select private.reunion_instant(p_date, case when p_slot = 'PM' then time '13:30' else time '08:00' end)
$$;

create function private.slot_end(p_date date, p_slot public.slot) returns timestamptz
language sql immutable as $$
  select private.reunion_instant(p_date, case when p_slot = 'AM' then time '12:30' else time '18:00' end)
$$;

create function private.slot_json(p_date date, p_slot public.slot) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'date', p_date, 'slot', p_slot,
    'starts_at', private.slot_start(p_date, p_slot), 'ends_at', private.slot_end(p_date, p_slot))
$$;

create function private.cancel_hours() returns int language sql immutable as $$ select 48 $$;

create function private.cancel_deadline(p_date date, p_slot public.slot) returns timestamptz
language sql stable as $$
  select private.slot_start(p_date, p_slot) - make_interval(hours => private.cancel_hours())
$$;

create function private.is_cancellable(p_date date, p_slot public.slot) returns boolean
language sql stable as $$ select private.now() <= private.cancel_deadline(p_date, p_slot) $$;

create function private.booking_window() returns daterange
language sql stable as $$ select daterange(private.today() + 1, private.today() + 90, '[]') $$;

create function private.booking_window_json() returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'first', lower(private.booking_window()), 'last', upper(private.booking_window()) - 1)
$$;

create function private.bookable_dates() returns date[]
language plpgsql stable set search_path = '' as $$
declare
  v_window daterange := private.booking_window();
begin
  return array(select lower(v_window) + n from generate_series(0, upper(v_window) - lower(v_window) - 1) n);
end $$;

create function private.require_slot_in_window(p_date date, p_slot public.slot) returns void
language plpgsql set search_path = '' as $$
begin
  if p_slot is null then perform private.refuse_invalid('slot'); end if;
  if p_date is null or not private.booking_window() @> p_date then
    perform private.refuse('date_out_of_window',
      'Bookings are open from tomorrow up to 90 days ahead', jsonb_build_object('date', p_date), 400);
  end if;
end $$;
