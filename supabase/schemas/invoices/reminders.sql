create table private.reminded_invoices (
  invoice_id uuid primary key references public.invoices,
  reminded_at timestamptz not null default private.now(),
  -- The reminders that fall due up to this day are done.
  covered_until date not null default private.today()
);
alter table private.reminded_invoices enable row level security;

-- One that is being paid waits for the outcome.
create function private.is_late(i public.invoices) returns boolean
language sql stable as $$ select i.status = 'unpaid' and i.due_date < private.today() $$;

-- The day on which an invoice will suspend a running contract, if that is still to come.
create function private.suspension_day(i public.invoices) returns date
language plpgsql stable set search_path = '' as $$
declare
  v_day date := i.due_date + private.grace_days() + 1;
begin
  return (
    select v_day from private.domiciliation_periods p join public.domiciliation_files f on f.id = p.file_id
    where p.invoice_id = i.id and f.status = 'active' and v_day > private.today() and coalesce(v_day <= f.ends_on, true));
end $$;

-- Reminders go 1 and 8 days after the due date, and 3 days before a suspension.
create view private.reminders_due as
select i.user_id
from public.invoices i left join private.reminded_invoices r on r.invoice_id = i.id
where private.is_late(i) and (r.covered_until is null
  or i.due_date + 8 between r.covered_until + 1 and private.today()
  or i.kind = 'domiciliation' and private.suspension_day(i) - 3 between r.covered_until + 1 and private.today());

-- What a reminder says to a client today. Null when nothing of theirs is late.
create function private.reminder_for(p_user_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_build_object(
      'invoices', jsonb_agg(private.invoice_summary(i) order by due_date, position), 'cents', sum(balance_cents),
      'suspension_day', min(private.suspension_day(i)) filter (where kind = 'domiciliation'),
      'iban', case when bool_and(private.invited_transfer(i)) or not private.takes_cards_only()
        then (select iban from public.centre) end)
    from public.invoices i where user_id = p_user_id and private.is_late(i) having count(*) > 0);
end $$;

create view private.waiting_reminders as
select user_id, data, next_attempt_at, position from private.outbox
where kind = 'invoice_overdue' and sent_at is null and abandoned_at is null;

-- Keeps true a reminder that still waits for the mail server. One is enough, since it lists all.
create function private.refresh_reminder(p_user_id uuid) returns void
language plpgsql set search_path = '' as $$
declare
  v_positions bigint[] := array(select position from private.waiting_reminders where user_id = p_user_id);
  v_reminder jsonb;
begin
  if v_positions = '{}' then return; end if;
  v_reminder := private.reminder_for(p_user_id);
  delete from private.waiting_reminders
  where user_id = p_user_id and (v_reminder is null or position <> v_positions[1]);
  update private.waiting_reminders set data = v_reminder where user_id = p_user_id;
end $$;

-- Sends each of these locked clients one e-mail with all that is late, and gives how many.
create function private.remind(p_user_ids uuid[]) returns int
language plpgsql set search_path = '' as $$
declare
  v_late_ids uuid[] := array(
    select distinct user_id from public.invoices i where user_id = any (p_user_ids) and private.is_late(i));
  v_id uuid;
begin
  insert into private.reminded_invoices (invoice_id)
  select id from public.invoices i where user_id = any (v_late_ids) and private.is_late(i)
  on conflict (invoice_id) do update set reminded_at = excluded.reminded_at, covered_until = excluded.covered_until;
  foreach v_id in array v_late_ids loop
    if exists (select from private.waiting_reminders where user_id = v_id and next_attempt_at is null) then
      perform private.refresh_reminder(v_id);
    else
      perform private.mail_client(v_id, 'invoice_overdue', private.reminder_for(v_id));
    end if;
  end loop;
  return cardinality(v_late_ids);
end $$;

-- Those of them who have an e-mail address.
create function private.lock_clients_to_remind(p_user_ids uuid[]) returns uuid[]
language sql set search_path = '' as $$
  select array(
    select id from public.profiles where id = any (p_user_ids) and email is not null
    order by id limit 2000 for no key update)
$$;

create function public.remind_overdue_invoices() returns bigint
language plpgsql security definer set search_path = '' as $$
declare
  v_ids uuid[] := private.lock_clients_to_remind(array(select user_id from private.reminders_due));
begin
  if v_ids = '{}' then return 0; end if;
  -- Asked again under the locks, which a payment or another run may have held.
  return private.remind(array(select distinct user_id from private.reminders_due where user_id = any (v_ids)));
end $$;
