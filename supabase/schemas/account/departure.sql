create function private.bookings_to_come(p_user_id uuid) returns setof public.bookings
language sql stable as $$
  select * from public.bookings
  where user_id = p_user_id and date >= private.today() and status = 'confirmed'
    and private.slot_start(date, slot) > private.now()
$$;

-- Cancels and lists a client's bookings to come. Given up this way, they are not credited.
create function private.release_bookings(p_user_id uuid) returns jsonb
language sql set search_path = '' as $$
  with released as (
    update public.bookings set status = 'cancelled', cancelled_at = private.now(), cancel_reason = 'Compte supprimé'
    where id in (select id from private.bookings_to_come(p_user_id)) and status = 'confirmed'
    returning *)
  select coalesce(jsonb_agg(jsonb_build_object(
    'room_name', r.name, 'date', b.date, 'invoice_number', i.number,
    'starts_at', private.slot_start(b.date, b.slot), 'ends_at', private.slot_end(b.date, b.slot)
  ) order by b.date, b.halves), '[]')
  from released b join public.rooms r on r.id = b.room_id join public.invoices i on i.id = b.invoice_id
$$;

-- Takes a client's words and details out of the rows that outlive their profile: their bookings,
-- and the replies kept for staff's retries, whose ids stay used up.
create function private.erase_traces(p_user_id uuid) returns void
language sql set search_path = '' as $$
  update public.bookings set note = null where user_id = p_user_id and note is not null;

  with marks as materialized (
    select unnest(array[id::text, email]) as mark from public.profiles where id = p_user_id
    union all select id::text from public.threads where user_id = p_user_id
    union all select id::text from public.applications where user_id = p_user_id
    union all select id::text from public.bookings where user_id = p_user_id)
  update private.requests set result = '{}' where (user_id, request_id) in (
    select user_id, request_id from private.requests, jsonb_path_query(result, 'strict $.**{last}') leaf
    where user_id = any (array(select id from public.profiles where is_staff))
      and leaf #>> '{}' in (select mark from marks));
$$;

-- Frees what a client holds, erases their profile, and says whether there was anything to free.
-- It touches every area, so it may meet any write half-way. Rather than wait with the profile in
-- hand, which could deadlock, it lets go of everything and starts again.
create function private.remove_client(p_user_id uuid, p_may_refuse boolean) returns boolean
language plpgsql set search_path = '' set lock_timeout = '50ms' as $$
declare
  v_released jsonb;
begin
  loop
    begin
      perform from public.profiles where id = p_user_id for update;
      if not found then return false; end if;
      -- An invoice being voided at this moment may be about to owe a refund.
      perform from public.invoices where user_id = p_user_id order by id for no key update;
      if p_may_refuse then
        perform private.refuse(code, message, details) from private.deletion_blockers(p_user_id);
      end if;
      perform private.erase_traces(p_user_id);
      v_released := jsonb_build_object(
        'stalls', private.release_stalls(p_user_id),
        'bookings', private.release_bookings(p_user_id),
        'contracts', private.end_domiciliations(p_user_id));
      delete from public.profiles where id = p_user_id;
      exit;
    exception when lock_not_available then
      perform pg_sleep(0.01 + random() / 20);
    end;
  end loop;

  if not v_released @? '$.*[*]' then return false; end if;
  -- It names what was freed and its legal records, not the person.
  perform private.mail_centre('account_deleted', v_released);
  return true;
end $$;

-- A login deleted from Supabase's dashboard cannot be refused, but frees what it held all the same.
create function private.forget_login() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(private.login_lock(old.id));
  perform private.remove_client((select id from public.profiles where login_id = old.id), p_may_refuse => false);
  delete from public.login_attempts where email = lower(old.email);
  return old;
end $$;

create trigger forget_login before delete on auth.users
for each row execute function private.forget_login();
