-- E-mail is queued in the transaction that causes it and sent later by the jobs function.
create table private.outbox (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references public.profiles on delete cascade,
  recipient text not null,
  language text not null,
  kind text not null,
  data jsonb not null,
  created_at timestamptz not null default private.now(),
  next_attempt_at timestamptz not null default private.now(),
  attempts int not null default 0,
  last_error text,
  sent_at timestamptz,
  abandoned_at timestamptz,
  -- Keeps the mails of one transaction in order.
  position bigint generated always as identity
);
create index on private.outbox (next_attempt_at, position) where sent_at is null and abandoned_at is null;
create index on private.outbox (user_id);
alter table private.outbox enable row level security;

create function private.mail_client(p_user_id uuid, p_kind text, p_data jsonb) returns void
language sql set search_path = '' as $$
  insert into private.outbox (user_id, recipient, language, kind, data)
  select id, email, language, p_kind, p_data from public.profiles where id = p_user_id
$$;

create function private.mail_centre(p_kind text, p_data jsonb) returns void
language sql set search_path = '' as $$
  insert into private.outbox (recipient, language, kind, data)
  select email, 'fr', p_kind, p_data from public.centre where email is not null
$$;
