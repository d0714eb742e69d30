-- The bookable dates that fall on p_date's weekday, from p_date on.
create function private.weekly_dates(p_date date) returns date[]
language plpgsql stable set search_path = '' as $$
begin
  return array(
    select d from unnest(private.bookable_dates()) d
    where d >= p_date and extract(isodow from d) = extract(isodow from p_date));
end $$;

-- Every week from p_date to the end of the window. Each date gets its own invoice, so VAT is
-- rounded for each: totals[n] is what n dates cost.
create function public.weekly_preview(p_room_id uuid, p_date date, p_slot public.slot) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_dates date[] := private.weekly_dates(p_date);
  v_room public.rooms;
  v_price jsonb;
begin
  perform private.require_user();
  perform private.require_slot_in_window(p_date, p_slot);
  v_room := private.require_active_room(p_room_id);
  v_price := private.price(private.slot_price_cents(v_room, p_slot));
  return jsonb_build_object(
    'price', v_price,
    'weeks', (
      select jsonb_agg(jsonb_build_object(
        'date', d, 'state', private.slot_states(p_room_id, d) -> p_slot::text,
        'can_cancel', private.is_cancellable(d, p_slot)) order by d)
      from unnest(v_dates) d),
    'totals', (
      select jsonb_agg(v_price || jsonb_build_object(
        'ht_cents', n * (v_price ->> 'ht_cents')::bigint,
        'vat_cents', n * (v_price ->> 'vat_cents')::bigint,
        'ttc_cents', n * (v_price ->> 'ttc_cents')::bigint) order by n)
      from generate_series(0, cardinality(v_dates)) n));
end $$;

grant execute on function public.weekly_preview to authenticated;
