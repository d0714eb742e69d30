-- A write's first result, kept so that a retry after a lost reply gets it again.
create table private.requests (
  user_id uuid not null references public.profiles on delete cascade,
  request_id uuid not null,
  action text not null,
  result jsonb,
  created_at timestamptz not null default private.now(),
  primary key (user_id, request_id)
);
create index on private.requests (created_at);
alter table private.requests enable row level security;

-- Null the first time. A twin sent at the same moment waits on the key, then reads the result.
create function private.replay(p_request_id uuid, p_action text) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_first private.requests;
begin
  if p_request_id is null then perform private.refuse_invalid('request_id'); end if;
  insert into private.requests (user_id, request_id, action)
  values (private.uid(), p_request_id, p_action) on conflict do nothing;
  if found then return null; end if;

  select * into v_first from private.requests
  where user_id = private.uid() and request_id = p_request_id;
  if v_first.action = 'abandoned' then
    perform private.refuse('request_abandoned', 'This request came after its sender had given it up');
  end if;
  if v_first.action <> p_action then perform private.refuse_invalid('request_id'); end if;
  return v_first.result;
end $$;

create function private.remember(p_request_id uuid, p_result jsonb) returns jsonb
language plpgsql set search_path = '' as $$
begin
  update private.requests set result = p_result
  where user_id = private.uid() and request_id = p_request_id;
  return p_result;
end $$;

-- Whether a write was performed. It waits for one that is being performed, and uses up the id of one
-- that has not come, so that a request still on its way cannot make the answer untrue.
create function public.request_outcome(p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  if p_request_id is null then perform private.refuse_invalid('request_id'); end if;
  insert into private.requests (user_id, request_id, action)
  values (v_user, p_request_id, 'abandoned') on conflict do nothing;
  if found then perform private.limit_per_hour('abandon_request', 300); end if;
  return (
    select jsonb_build_object('done', action <> 'abandoned') from private.requests
    where user_id = v_user and request_id = p_request_id);
end $$;

grant execute on function public.request_outcome to authenticated;

create function public.forget_old_requests() returns void
language sql security definer set search_path = '' as $$
  delete from private.requests where created_at < private.now() - interval '7 days'
$$;
