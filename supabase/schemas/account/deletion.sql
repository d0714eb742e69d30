-- What stands in the way of deleting an account, each in the form of a refusal.
create function private.deletion_blockers(p_user_id uuid)
returns table (code text, message text, details jsonb) language plpgsql set search_path = '' as $$
begin
  return query
    select 'deletion_unpaid_invoices', 'An invoice is still unpaid',
      jsonb_build_object('count', count(*), 'total_cents', sum(balance_cents))
    from public.invoices where user_id = p_user_id and status in ('unpaid', 'processing')
    having count(*) > 0;
  return query
    select 'deletion_refund_owed', 'A refund is still owed',
      jsonb_build_object('total_cents', sum(r.amount_cents))
    from public.refunds r
    where r.refunded_at is null and (select user_id from public.invoices where id = r.invoice_id) = p_user_id
    having count(*) > 0;
  return query
    select 'deletion_contract_term', 'A contract is in its first three months',
      jsonb_build_object('legal_name', legal_name, 'until', last_day)
    from public.domiciliation_files, lateral (select (activated_on + interval '3 months')::date - 1) term (last_day)
    where user_id = p_user_id and private.domiciliation_allows(status, 'serve') and private.today() <= last_day
    order by last_day desc limit 1;
  -- A refusal would undo an invoice issued here, so the jobs function issues it.
  return query
    select 'deletion_period_begun', 'A period has begun and is still to be invoiced',
      jsonb_build_object('legal_name', legal_name, 'since', next_renewal)
    from public.domiciliation_files
    where user_id = p_user_id and private.domiciliation_allows(status, 'serve')
      and next_renewal <= least(private.today(), ends_on)
    order by next_renewal limit 1;
  begin
    perform private.require_other_staff(p_user_id);
  exception when sqlstate 'PT409' then
    return query select 'last_staff', sqlerrm, '{}'::jsonb;
  end;
end $$;

-- What deleting the caller's account would run into, and what it would give up.
create function public.deletion_preview() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  return (
    select to_jsonb(preview) from (
      select * from (
        select coalesce(jsonb_agg(b), '[]') as blockers from private.deletion_blockers(v_user) b
      ) blocking, (
        select count(*) as bookings,
          count(*) filter (where i.total_ttc_cents > 0 and private.can_cancel(b)) as refundable_bookings
        from private.bookings_to_come(v_user) b join public.invoices i on i.id = b.invoice_id
      ) rooms, (
        select count(*) filter (where a.status = 'pending') as applications,
          count(*) filter (where a.status = 'accepted' and e.end_date >= private.today()) as stalls
        from public.applications a join public.popup_events e on e.id = a.event_id
        where a.user_id = v_user
      ) popup, (
        select count(*) as contracts from public.domiciliation_files
        where user_id = v_user and private.domiciliation_allows(status, 'end')
      ) domiciliation
    ) preview);
end $$;

-- Deletes the caller's account and gives the keys of the files to remove. Files go only after this
-- commits, so a living account never loses one, and the jobs function removes any that are missed.
create function public.delete_account() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_login uuid := auth.uid();
  v_user uuid;
begin
  perform pg_advisory_xact_lock(private.login_lock(v_login));
  -- A retry after a lost reply: the token is still genuine, and its account has gone.
  if v_login is not null and not exists (select from public.profiles where login_id = v_login) then
    return '[]';
  end if;
  v_user := private.require_user();
  -- The account function has just checked the password by signing in. Auth uses the real clock.
  if exists (select from auth.users where id = v_login and last_sign_in_at < now() - interval '2 minutes') then
    perform private.refuse('password_required', 'Give the password first', p_status => 403);
  end if;

  perform private.remove_client(v_user, p_may_refuse => true);
  delete from auth.users where id = v_login;
  return private.condemn_files('files', v_user);
end $$;

-- Staff delete a record without a login. What it holds for the future must be cancelled first, so
-- that it is credited and refunded like any other.
create function public.delete_client(p_user_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  -- A record is claimed under this lock.
  perform private.lock_addresses();
  perform private.refuse('client_has_login', 'This client has a login')
  from public.profiles where id = p_user_id and login_id is not null;
  if private.remove_client(p_user_id, p_may_refuse => true) then
    perform private.refuse('client_has_commitments', 'This client still has a booking, a stall or a contract');
  end if;
  return jsonb_build_object('id', p_user_id);
end $$;

grant execute on function public.deletion_preview, public.delete_account, public.delete_client to authenticated;
