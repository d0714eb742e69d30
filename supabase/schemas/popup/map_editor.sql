create function private.is_in_use(s public.spots) returns boolean
language sql stable as $$ select private.current_spot_status(s) in ('held', 'allocated') $$;

create function private.clear_map(p_event_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.drop_lapsed_offers(p_event_id);
  if exists (select from public.spots s where event_id = p_event_id and private.is_in_use(s)) then
    perform private.refuse('map_in_use', 'Some spots are held or allocated');
  end if;
  delete from public.spots where event_id = p_event_id;
  delete from private.landmarks where event_id = p_event_id;
end $$;

create function private.require_spot_terms(p_width_m numeric, p_depth_m numeric, p_price_cents int)
returns void language plpgsql set search_path = '' as $$
begin
  if exists (
    select from unnest(array[p_width_m, p_depth_m]) side
    where (side between 0.5 and 50 and side = round(side, 2)) is not true
  ) then
    perform private.refuse_invalid('size');
  end if;
  if (p_price_cents between 0 and 100000000) is not true then perform private.refuse_invalid('price'); end if;
end $$;

create function private.require_spot_count(p_count bigint) returns void
language plpgsql set search_path = '' as $$
begin
  if p_count > 400 then
    perform private.refuse('too_many_spots', 'A map is limited to 400 spots', '{"max": 400}', 400);
  end if;
end $$;

-- Replaces the map with a grid labelled A1, A2... and an aisle after every p_aisle_every columns.
create function public.generate_spots(
  p_event_id uuid, p_rows int, p_cols int, p_width_m numeric, p_depth_m numeric, p_price_cents int,
  p_aisle_every int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  if (p_rows between 1 and 26 and p_cols between 1 and 40 and coalesce(p_aisle_every, 1) > 0) is not true then
    perform private.refuse_invalid('grid');
  end if;
  perform private.require_spot_count(p_rows * p_cols);
  perform private.require_spot_terms(p_width_m, p_depth_m, p_price_cents);
  perform private.lock_event(p_event_id);
  perform private.clear_map(p_event_id);
  insert into public.spots (event_id, label, "row", col, width_m, depth_m, price_cents)
  select p_event_id, chr(ascii('A') + r - 1) || c, r, c + coalesce((c - 1) / p_aisle_every, 0),
    p_width_m, p_depth_m, p_price_cents
  from generate_series(1, p_rows) r, generate_series(1, p_cols) c;
  perform private.serve_waiting_list(p_event_id);
  return '{}';
end $$;

-- Replaces the map with another event's, every spot free.
create function public.copy_spots(p_event_id uuid, p_from_event_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform private.lock_event(p_event_id);
  perform private.clear_map(p_event_id);
  insert into public.spots (event_id, label, "row", col, width_m, depth_m, price_cents)
  select p_event_id, label, "row", col, width_m, depth_m, price_cents
  from public.spots where event_id = p_from_event_id;
  if not found then perform private.refuse('map_empty', 'The map has no spots'); end if;
  insert into private.landmarks (event_id, "row", col, kind)
  select p_event_id, "row", col, kind from private.landmarks where event_id = p_from_event_id;
  perform private.serve_waiting_list(p_event_id);
  return '{}';
end $$;

grant execute on function public.generate_spots, public.copy_spots to authenticated;
