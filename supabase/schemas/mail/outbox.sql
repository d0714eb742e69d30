-- E-mail is queued in the transaction that causes it and sent later by the jobs function.
create table private.outbox (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references public.profiles on delete cascade,
  -- Whose words a mail to the centre carries, so that they go with that account.
  about_id uuid references public.profiles on delete cascade,
  recipient text not null,
  language text not null,
  kind text not null,
  data jsonb not null,
  created_at timestamptz not null default private.now(),
  -- Set while it is leased to a job or backing off, and null while it is in line.
  next_attempt_at timestamptz,
  attempts int not null default 0,
  last_error text,
  sent_at timestamptz,
  abandoned_at timestamptz,
  -- Keeps the mails of one transaction in order.
  position bigint generated always as identity,
  -- Its place among its recipient's. Everyone's first goes out before anyone's second.
  turn int not null default 0
);
create index mail_in_line on private.outbox (turn, position)
where sent_at is null and abandoned_at is null and next_attempt_at is null;
create index mail_resting on private.outbox (next_attempt_at) where next_attempt_at is not null;
create index mail_by_recipient on private.outbox (recipient, turn) where sent_at is null and abandoned_at is null;
create index mail_by_age on private.outbox (created_at) where sent_at is null and abandoned_at is null;
create index mail_finished on private.outbox (coalesce(sent_at, abandoned_at))
where coalesce(sent_at, abandoned_at) is not null;
create index on private.outbox (user_id);
create index on private.outbox (about_id) where about_id is not null;
alter table private.outbox enable row level security;

create view private.pending_mail as
select id, recipient, created_at, next_attempt_at, turn, position from private.outbox
where sent_at is null and abandoned_at is null;

create function private.give_mail_its_turn() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.turn := coalesce((select max(turn) + 1 from private.pending_mail where recipient = new.recipient), 0);
  return new;
end $$;

create trigger take_a_turn before insert on private.outbox
for each row execute function private.give_mail_its_turn();

create function private.mail_client(p_user_id uuid, p_kind text, p_data jsonb) returns void
language sql set search_path = '' as $$
  insert into private.outbox (user_id, recipient, language, kind, data)
  select id, email, language, p_kind, p_data from public.profiles
  where id = p_user_id and email is not null
  -- Waits for a deletion under way, and then finds nobody.
  for key share
$$;

create function private.mail_centre(p_kind text, p_data jsonb, p_about_id uuid default private.uid())
returns void language sql set search_path = '' as $$
  insert into private.outbox (about_id, recipient, language, kind, data)
  select p_about_id, email, 'fr', p_kind, p_data from public.centre where email is not null
$$;

-- Takes back a client's unsent mails that have become untrue: those whose data holds p_data.
create function private.withdraw_mail(p_user_id uuid, p_kind text, p_data jsonb default '{}') returns void
language sql set search_path = '' as $$
  delete from private.outbox where user_id = p_user_id and kind = p_kind and sent_at is null and data @> p_data
$$;
