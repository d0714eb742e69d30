create function private.require_cancellable(b public.bookings) returns void
language plpgsql set search_path = '' as $$
begin
  if not private.can_cancel(b) then
    perform private.refuse('cancel_too_late',
      format('Cancelling ends %s hours before the slot starts', private.cancel_hours()),
      jsonb_build_object('date', b.date));
  end if;
end $$;

-- Cancels those of the bookings that still stand, credits their invoices, and writes once to each client.
create function private.cancel_bookings(p_booking_ids uuid[], p_reason text) returns void
language plpgsql set search_path = '' as $$
declare
  v_cancelled public.bookings[];
begin
  perform private.lock_bookings(p_booking_ids);
  with cancelled as (
    update public.bookings b
    set status = 'cancelled', cancelled_at = private.now(), cancel_reason = p_reason
    where id = any (p_booking_ids) and status = 'confirmed' returning b)
  select array_agg(b order by (b).date, (b).halves) into v_cancelled from cancelled;

  perform private.withdraw_reminder(b) from unnest(v_cancelled) b;
  perform private.void_invoice(invoice_id, coalesce(p_reason, 'Réservation annulée par le client'))
  from unnest(v_cancelled);
  perform private.mail_bookings('booking_cancelled', array_agg(b order by date, halves))
  from unnest(v_cancelled) b group by user_id;
end $$;

-- All or none. With a reason, staff cancel any bookings at any time. Without one, it is the
-- client's own cancellation, allowed until each booking's deadline.
create function public.cancel_booking_dates(p_booking_ids uuid[], p_reason text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_own boolean;
  v_reason text;
begin
  if (cardinality(p_booking_ids) between 1 and 90) is not true then
    perform private.refuse_invalid('booking_ids');
  end if;
  select bool_and(b.user_id is not distinct from v_user) into v_own
  from unnest(p_booking_ids) wanted, private.require_booking(wanted) b;

  if private.is_staff() and (p_reason is not null or not v_own) then
    v_reason := private.required_text(p_reason, 'reason', 500);
  else
    -- Judged under the lock, since a move may be bringing one of them past its deadline.
    perform private.lock_bookings(p_booking_ids);
    perform private.require_cancellable(b) from public.bookings b
    where id = any (p_booking_ids) and status = 'confirmed';
  end if;

  perform private.cancel_bookings(p_booking_ids, v_reason);
  return to_jsonb(array(
    select private.booking_json(b) from public.bookings b where id = any (p_booking_ids) order by date, halves));
end $$;

create function public.cancel_booking(p_booking_id uuid, p_reason text default null) returns jsonb
language sql set search_path = '' as $$
  select public.cancel_booking_dates(array[p_booking_id], p_reason) -> 0
$$;

grant execute on function public.cancel_booking, public.cancel_booking_dates to authenticated;
