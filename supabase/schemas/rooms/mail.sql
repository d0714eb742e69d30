-- One e-mail about bookings of one client.
create function private.mail_bookings(p_kind text, p_bookings public.bookings[], p_more jsonb default '{}')
returns void language plpgsql set search_path = '' as $$
begin
  perform private.mail_client(p_bookings[1].user_id, p_kind, p_more || jsonb_build_object(
    'bookings', array(select private.booking_with_event(b) from unnest(p_bookings) b),
    'cancel_hours', private.cancel_hours(),
    'iban', (select seller -> 'iban' from public.invoices where id = p_bookings[1].invoice_id),
    'organizer', (select jsonb_build_object('name', name, 'email', email) from public.centre where email is not null)));
end $$;

-- A booking made or changed after this time needs no reminder: its own e-mail gives the deadline.
create function private.is_reminder_time(b public.bookings) returns boolean
language sql stable as $$ select private.now() >= private.cancel_until(b) - interval '24 hours' $$;

-- A reminder that still waits for the mail server becomes untrue when its booking changes.
create function private.withdraw_reminder(b public.bookings) returns void
language plpgsql set search_path = '' as $$
begin
  if not b.reminded then return; end if;
  perform private.withdraw_mail(b.user_id, 'booking_reminder',
    jsonb_build_object('bookings', array[jsonb_build_object('id', b.id)]));
end $$;

-- A booking or an account that is being changed is left for the next run.
create function public.remind_bookings() returns bigint
language plpgsql security definer set search_path = '' as $$
declare
  v_soonest date := private.reunion_date(private.now() + make_interval(hours => private.cancel_hours()));
  v_count bigint;
begin
  with due as (
    select b.id from public.bookings b join public.profiles p on p.id = b.user_id
    where b.status = 'confirmed' and b.date between v_soonest and v_soonest + 1
      and not b.reminded and private.is_reminder_time(b) and private.can_cancel(b)
    for key share of p skip locked for no key update of b skip locked
  ), reminded as (
    update public.bookings b set reminded = true from due where b.id = due.id returning b)
  select count(private.mail_bookings('booking_reminder', array[b])) into v_count from reminded;
  return v_count;
end $$;
