create type public.thread_type as enum ('complaint', 'message');
create type public.thread_status as enum ('open', 'answered', 'closed');

create table public.threads (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  type public.thread_type not null,
  subject text not null check (char_length(subject) between 1 and 120),
  status public.thread_status not null default 'open',
  last_message_at timestamptz not null default private.now(),
  unread_for_user int not null default 0 check (unread_for_user >= 0),
  -- The client's first unanswered message: writing again does not cost them their place.
  waiting_since timestamptz not null default private.now(),
  created_at timestamptz not null default private.now()
);
create index on public.threads (user_id, last_message_at, id);
create index threads_unread on public.threads (user_id) include (unread_for_user) where unread_for_user > 0;
create index on public.threads (waiting_since, id) where status = 'open';
create index on public.threads (status, last_message_at, id);

create table public.messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references public.threads on delete cascade,
  -- A staff member's replies outlive their account.
  author_id uuid references public.profiles on delete set null,
  from_staff boolean not null,
  body text not null check (char_length(body) between 1 and 2000),
  attachment_keys text[] not null default '{}' check (cardinality(attachment_keys) <= 3),
  -- [{ key, name, mime, size_bytes }], one for each key.
  attachments jsonb not null default '[]',
  sent_at timestamptz not null default private.now(),
  -- Taken under the thread's lock, so it is the order of the conversation.
  position bigint generated always as identity
);
create index on public.messages (thread_id, position);
create index on public.messages (author_id);

alter table public.threads enable row level security;
alter table public.messages enable row level security;
grant select on public.threads, public.messages to authenticated;
create policy "Owner and staff read" on public.threads for select to authenticated
using (user_id = (select private.uid()) or (select private.is_staff()));
create policy "Readers of the thread read" on public.messages for select to authenticated
using (exists (select from public.threads t where t.id = thread_id));

create function private.unread_messages(p_user_id uuid) returns bigint
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(sum(unread_for_user), 0) from public.threads
    where user_id = p_user_id and unread_for_user > 0);
end $$;

create function private.require_thread(p_thread_id uuid, p_user_id uuid) returns public.threads
language plpgsql set search_path = '' as $$
declare
  v_thread public.threads;
begin
  select * into v_thread from public.threads
  where id = p_thread_id and (user_id = p_user_id or private.is_staff());
  if not found then perform private.refuse_not_found(); end if;
  return v_thread;
end $$;

-- How a thread appears in a list.
create function private.thread_summary(t public.threads) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(t) || jsonb_build_object('last_message', (
    select jsonb_build_object(
      'preview', left(body, 160), 'from_staff', from_staff, 'has_attachments', attachment_keys <> '{}')
    from public.messages where thread_id = t.id order by position desc limit 1));
end $$;

create function private.message_json(m public.messages, p_author_name text) returns jsonb
language sql stable as $$
  select to_jsonb(m) || jsonb_build_object('author_name', p_author_name)
$$;
