-- Uses of an allowance, each of which counts until its own ends_at, so the window slides.
create table private.rate_windows (
  user_id uuid not null references public.profiles on delete cascade,
  action text not null,
  ends_at timestamptz not null,
  uses int not null,
  primary key (user_id, action, ends_at)
);
alter table private.rate_windows enable row level security;

-- Takes p_uses out of an allowance of p_max in any p_span, and gives null. If too little is left,
-- it takes nothing and gives the time at which there will be enough.
-- A refused call rolls its uses back, so only writes that succeed count.
create function private.spend_allowance(p_user_id uuid, p_action text, p_uses int, p_max int, p_span interval)
returns timestamptz language plpgsql set search_path = '' as $$
declare
  v_until timestamptz;
begin
  perform pg_advisory_xact_lock(hashtextextended('allowance:' || p_user_id || p_action, 0));
  delete from private.rate_windows where user_id = p_user_id and action = p_action and ends_at <= private.now();
  select max(ends_at) into v_until from (
    select ends_at, sum(uses) over (order by ends_at desc) as used from private.rate_windows
    where user_id = p_user_id and action = p_action
  ) latest_first where used + p_uses > p_max;

  if v_until is null then
    insert into private.rate_windows as w values (p_user_id, p_action, private.now() + p_span, p_uses)
    on conflict (user_id, action, ends_at) do update set uses = w.uses + p_uses;
  end if;
  return v_until;
end $$;

create function private.limit_per_hour(p_action text, p_max int) returns void
language plpgsql set search_path = '' as $$
declare
  v_until timestamptz := private.spend_allowance(private.uid(), p_action, 1, p_max, '1 hour');
begin
  if v_until is not null then
    perform private.refuse('rate_limited', 'Too many requests', jsonb_build_object(
      'max', p_max, 'minutes', ceil(extract(epoch from v_until - private.now()) / 60)), 429);
  end if;
end $$;
