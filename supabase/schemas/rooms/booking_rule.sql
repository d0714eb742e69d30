-- One lock orders a room's bookings, closures and price changes. The exclusion constraint alone
-- would be right too, but rivals deadlock on it.
create function private.lock_client_and_room(p_user_id uuid, p_room_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.lock_profile(p_user_id);
  perform from public.rooms where id = p_room_id for no key update;
end $$;

create function private.require_free(p_room_id uuid, p_date date, p_slot public.slot)
returns void language plpgsql set search_path = '' as $$
declare
  v_details jsonb := jsonb_build_object('date', p_date);
begin
  if private.is_closed(p_room_id, p_date, p_slot) then
    perform private.refuse('room_closed', 'The room is closed on this date', v_details);
  end if;
  if private.is_taken(p_room_id, p_date, p_slot) then
    perform private.refuse('slot_taken', 'This slot was just taken', v_details);
  end if;
end $$;

-- Each standing booking has one invoice that is not void, so these are its unpaid bookings, past or not.
create function private.require_unpaid_allowance(p_user_id uuid, p_more int) returns void
language plpgsql set search_path = '' as $$
declare
  v_max int := (select max_unpaid_bookings from public.centre);
begin
  if v_max < p_more + (
    select count(*) from public.invoices
    where user_id = p_user_id and kind = 'room' and status in ('unpaid', 'processing')
  ) then
    perform private.refuse('too_many_unpaid_bookings', 'Too many unpaid bookings',
      jsonb_build_object('max', v_max));
  end if;
end $$;

-- Each date booked or changed makes an invoice and an e-mail, and cancelling gives none back.
create function private.limit_dates_per_day(p_user_id uuid, p_count int) returns void
language plpgsql set search_path = '' as $$
declare
  v_max constant int := 100;
  v_until timestamptz := private.spend_allowance(p_user_id, 'booked_dates', p_count, v_max, '24 hours');
begin
  if v_until is not null then
    perform private.refuse('too_many_booked_dates', 'Too many dates booked or changed in 24 hours',
      jsonb_build_object('max', v_max, 'until', v_until), 429);
  end if;
end $$;

-- The one booking rule, for a date or a series, by a client or by staff: all dates or none.
create function private.book(
  p_user_id uuid, p_room_id uuid, p_dates date[], p_slot public.slot,
  p_price_cents int, p_vat_rate_bp int default null, p_options jsonb default null
) returns jsonb language plpgsql set search_path = '' as $$
declare
  v_dates date[];
  v_date date;
  v_room public.rooms;
  v public.bookings;
  v_booked public.bookings[];
begin
  if coalesce(cardinality(p_dates), 0) not between 1 and 90 then
    perform private.refuse_invalid('dates');
  end if;
  v_dates := array(select distinct unnest(p_dates) order by 1);

  perform private.lock_client_and_room(p_user_id, p_room_id);
  v_room := private.require_active_room(p_room_id);
  perform private.require_slot_in_window(d, p_slot), private.require_free(p_room_id, d, p_slot)
  from unnest(v_dates) d;
  v := private.as_ordered(v, v_room, p_slot, p_options);
  perform private.require_price_seen(v, p_price_cents, p_vat_rate_bp);
  perform private.require_unpaid_allowance(p_user_id, cardinality(v_dates));
  perform private.limit_dates_per_day(p_user_id, cardinality(v_dates));
  perform private.grant_role(p_user_id, 'tenant');
  perform private.end_watches(p_user_id, p_room_id, v_dates, p_slot);

  v.series_id := case when cardinality(v_dates) > 1 then gen_random_uuid() end;
  foreach v_date in array v_dates loop
    v.date := v_date;
    insert into public.bookings (
      room_id, user_id, date, slot, price_cents, series_id, extras, people, note, reminded, invoice_id)
    select v.room_id, p_user_id, v.date, v.slot, v.price_cents, v.series_id, v.extras, v.people, v.note,
      private.is_reminder_time(v), id
    from private.issue_invoice(
      p_user_id, 'room', private.booking_lines(v), p_due_date => v_date, p_service_date => v_date)
    returning * into v;
    v_booked := v_booked || v;
  end loop;

  perform private.mail_bookings('booking_confirmed', v_booked);
  return to_jsonb(array(select private.booking_json(b) from unnest(v_booked) b));
end $$;

create function public.book_room_dates(
  p_room_id uuid, p_dates date[], p_slot public.slot, p_request_id uuid,
  p_price_cents int default null, p_vat_rate_bp int default null, p_options jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_first jsonb := private.replay(p_request_id, 'book_room');
begin
  if v_first is not null then return v_first; end if;
  return private.remember(p_request_id,
    private.book(v_user, p_room_id, p_dates, p_slot, p_price_cents, p_vat_rate_bp, p_options));
end $$;

create function public.book_room(
  p_room_id uuid, p_date date, p_slot public.slot, p_request_id uuid,
  p_price_cents int default null, p_vat_rate_bp int default null, p_options jsonb default null
) returns jsonb language sql set search_path = '' as $$
  select public.book_room_dates(
    p_room_id, array[p_date], p_slot, p_request_id, p_price_cents, p_vat_rate_bp, p_options) -> 0
$$;

-- Books p_date and p_more_dates together, and gives the earliest booking.
create function public.book_for_client(
  p_user_id uuid, p_room_id uuid, p_date date, p_slot public.slot, p_request_id uuid,
  p_price_cents int default null, p_vat_rate_bp int default null, p_options jsonb default null,
  p_more_dates date[] default '{}'
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'book_for_client');
  if v_first is not null then return v_first; end if;
  return private.remember(p_request_id, private.book(
    p_user_id, p_room_id, p_date || p_more_dates, p_slot, p_price_cents, p_vat_rate_bp, p_options) -> 0);
end $$;

grant execute on function public.book_room, public.book_room_dates, public.book_for_client to authenticated;
