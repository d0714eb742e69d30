-- What stands in the way of deleting an account, each in the form of a refusal.
create function private.deletion_blockers(p_user_id uuid)
returns table (code text, message text, details jsonb) language plpgsql set search_path = '' as $$
begin
  return query
    select 'deletion_unpaid_invoices', 'An invoice is still unpaid',
      jsonb_build_object('count', count(*), 'total_cents', sum(total_ttc_cents))
    from public.invoices where user_id = p_user_id and status in ('unpaid', 'processing')
    having count(*) > 0;
  return query
    select 'deletion_refund_owed', 'A refund is still owed',
      jsonb_build_object('total_cents', sum(r.amount_cents))
    from public.refunds r
    where r.refunded_at is null and (select user_id from public.invoices where id = r.invoice_id) = p_user_id
    having count(*) > 0;
  begin
    perform private.require_other_staff(p_user_id);
  exception when sqlstate 'PT409' then
    return query select 'last_staff', sqlerrm, '{}'::jsonb;
  end;
end $$;

create function private.bookings_to_come(p_user_id uuid) returns setof public.bookings
language sql stable as $$
  select * from public.bookings
  where user_id = p_user_id and date >= private.today() and status = 'confirmed'
    and private.slot_start(date, slot) > private.now()
$$;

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
          count(*) filter (where price_cents > 0 and private.is_cancellable(date, slot)) as refundable_bookings
        from private.bookings_to_come(v_user)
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
  v_email text;
begin
  -- Stronger than lock_profile: taking that first and this at the end would deadlock with a write
  -- that has already noted its request id.
  select id, email into v_user, v_email from public.profiles where login_id = v_login for update;
  -- A retry after a lost reply: the token is still genuine, and its account has gone.
  if v_login is not null and not found then return '[]'; end if;
  perform private.require_user();

  -- An invoice being voided at this moment may be about to owe a refund.
  perform from public.invoices where user_id = v_user order by id for no key update;
  perform private.refuse(code, message, details) from private.deletion_blockers(v_user);

  perform private.release_stalls(v_user);
  update public.bookings
  set status = 'cancelled', cancelled_at = private.now(), cancel_reason = 'Compte supprimé par le client'
  where id in (select id from private.bookings_to_come(v_user));
  perform private.end_domiciliations(v_user);

  delete from public.login_attempts where email = v_email;
  delete from auth.users where id = v_login;
  return private.condemn_files('files', v_user);
end $$;

grant execute on function public.deletion_preview, public.delete_account to authenticated;
