create function private.clear_map(p_event_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  if exists (
    select from public.spots s where event_id = p_event_id and private.current_spot_status(s) <> 'available'
  ) then
    perform private.refuse('map_in_use', 'Some spots are held or allocated');
  end if;
  delete from public.spots where event_id = p_event_id;
end $$;

create function private.require_free_spot(s public.spots) returns void
language plpgsql set search_path = '' as $$
begin
  if private.current_spot_status(s) <> 'available' then
    perform private.refuse('spot_in_use', 'A held or allocated spot cannot be changed or removed');
  end if;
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
  return '{}';
end $$;

-- Adds the spot at a place of the grid, or changes the one that is there.
create function public.save_spot(
  p_event_id uuid, p_row int, p_col int, p_label text, p_width_m numeric, p_depth_m numeric, p_price_cents int
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_label text;
begin
  perform private.require_staff();
  v_label := upper(private.required_text(p_label, 'label', 6));
  if (p_row between 0 and 99 and p_col between 0 and 99) is not true then
    perform private.refuse_invalid('place');
  end if;
  perform private.require_spot_terms(p_width_m, p_depth_m, p_price_cents);
  perform private.lock_event(p_event_id);
  perform private.require_free_spot(s) from public.spots s
  where event_id = p_event_id and ("row", col) = (p_row, p_col);
  if exists (
    select from public.spots where event_id = p_event_id and label = v_label and ("row", col) <> (p_row, p_col)
  ) then
    perform private.refuse('spot_label_taken', 'Another spot has this label', jsonb_build_object('label', v_label));
  end if;

  insert into public.spots (event_id, label, "row", col, width_m, depth_m, price_cents)
  values (p_event_id, v_label, p_row, p_col, p_width_m, p_depth_m, p_price_cents)
  on conflict (event_id, "row", col) do update set
    label = excluded.label, width_m = excluded.width_m, depth_m = excluded.depth_m,
    price_cents = excluded.price_cents;
  perform private.require_spot_count(count(*)) from public.spots where event_id = p_event_id;
  return '{}';
end $$;

create function public.remove_spot(p_spot_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform private.lock_event(event_id) from public.spots where id = p_spot_id;
  perform private.require_free_spot(s) from public.spots s where id = p_spot_id;
  delete from public.spots where id = p_spot_id;
  return '{}';
end $$;

grant execute on function public.generate_spots, public.copy_spots, public.save_spot, public.remove_spot
to authenticated;
