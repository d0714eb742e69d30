create function private.require_place(p_row int, p_col int) returns void
language plpgsql set search_path = '' as $$
begin
  if (p_row between 0 and 99 and p_col between 0 and 99) is not true then
    perform private.refuse_invalid('place');
  end if;
end $$;

-- Locks the event, and refuses by name a spot that is held or allocated.
create function private.lock_free_spots(p_event_id uuid, p_spot_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.require_spot_count(cardinality(p_spot_ids));
  perform private.lock_event(p_event_id);
  perform private.drop_lapsed_offers(p_event_id);
  perform private.refuse(
    'spot_in_use', 'A held or allocated spot cannot be changed or removed', jsonb_build_object('label', label))
  from public.spots s where event_id = p_event_id and id = any (p_spot_ids) and private.is_in_use(s);
end $$;

-- Adds the spot at a place of the grid, or changes the one that is there. p_was is what the person
-- saw there: that spot, or an empty object for a vacant place.
create function public.save_spot(
  p_event_id uuid, p_row int, p_col int, p_label text, p_width_m numeric, p_depth_m numeric, p_price_cents int,
  p_was jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_sent jsonb;
  v_spot public.spots;
begin
  perform private.require_staff();
  v_sent := jsonb_build_object(
    'label', upper(private.required_text(p_label, 'label', 6)),
    'width_m', p_width_m, 'depth_m', p_depth_m, 'price_cents', p_price_cents);
  perform private.require_place(p_row, p_col);
  perform private.require_spot_terms(p_width_m, p_depth_m, p_price_cents);
  perform private.lock_event(p_event_id);
  select * into v_spot from public.spots where event_id = p_event_id and ("row", col) = (p_row, p_col);
  -- A repeat, by which time the new spot may have gone to the waiting list.
  if private.pin_spot(v_spot) = v_sent then return '{}'; end if;

  if p_was is not null and (p_was ->> 'id') is distinct from v_spot.id::text
    or exists (select from private.landmarks where event_id = p_event_id and ("row", col) = (p_row, p_col))
  then
    perform private.refuse('map_changed', 'The map has changed meanwhile');
  end if;
  perform private.lock_free_spots(p_event_id, array[v_spot.id]);
  v_spot := private.merge_edit(v_spot, v_sent, case when v_spot.id is not null then p_was end);
  if exists (
    select from public.spots where event_id = p_event_id and label = v_spot.label and ("row", col) <> (p_row, p_col)
  ) then
    perform private.refuse(
      'spot_label_taken', 'Another spot has this label', jsonb_build_object('label', v_spot.label));
  end if;

  insert into public.spots (event_id, label, "row", col, width_m, depth_m, price_cents)
  values (p_event_id, v_spot.label, p_row, p_col, v_spot.width_m, v_spot.depth_m, v_spot.price_cents)
  on conflict (event_id, "row", col) do update set
    label = excluded.label, width_m = excluded.width_m, depth_m = excluded.depth_m,
    price_cents = excluded.price_cents;
  perform private.require_spot_count(count(*)) from public.spots where event_id = p_event_id;
  perform private.serve_waiting_list(p_event_id);
  return '{}';
end $$;

-- Sizes or prices several spots, all or none. A null leaves that term as it is on each.
create function public.update_spots(
  p_event_id uuid, p_spot_ids uuid[],
  p_width_m numeric default null, p_depth_m numeric default null, p_price_cents int default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform private.require_spot_terms(coalesce(p_width_m, 1), coalesce(p_depth_m, 1), coalesce(p_price_cents, 0));
  perform private.lock_free_spots(p_event_id, p_spot_ids);
  update public.spots set
    width_m = coalesce(p_width_m, width_m), depth_m = coalesce(p_depth_m, depth_m),
    price_cents = coalesce(p_price_cents, price_cents)
  where event_id = p_event_id and id = any (p_spot_ids);
  return '{}';
end $$;

-- A blocked spot stays on the map, and only staff can give it to someone.
create function public.block_spots(
  p_event_id uuid, p_spot_ids uuid[], p_blocked boolean default true, p_note text default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  if p_blocked then
    perform private.lock_free_spots(p_event_id, p_spot_ids);
    update public.spots set
      status = 'blocked', held_by = null, held_until = null, block_note = private.optional_text(p_note, 'note', 120)
    where event_id = p_event_id and id = any (p_spot_ids);
  else
    perform private.lock_event(p_event_id);
    update public.spots set status = 'available', block_note = null
    where event_id = p_event_id and id = any (p_spot_ids) and status = 'blocked';
    perform private.serve_waiting_list(p_event_id);
  end if;
  return '{}';
end $$;

create function public.remove_spots(p_event_id uuid, p_spot_ids uuid[]) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform private.lock_free_spots(p_event_id, p_spot_ids);
  delete from public.spots where event_id = p_event_id and id = any (p_spot_ids);
  return '{}';
end $$;

create function public.remove_spot(p_spot_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform public.remove_spots(event_id, array[id]) from public.spots where id = p_spot_id;
  return '{}';
end $$;

grant execute on function
  public.save_spot, public.update_spots, public.block_spots, public.remove_spots, public.remove_spot
to authenticated;
