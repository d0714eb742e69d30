create table private.rate_windows (
  user_id uuid not null references public.profiles on delete cascade,
  action text not null,
  ends_at timestamptz not null,
  uses int not null,
  primary key (user_id, action)
);
alter table private.rate_windows enable row level security;

-- A refused call rolls its count back, so only writes that succeed use up the allowance.
create function private.limit_per_hour(p_action text, p_max int) returns void
language plpgsql set search_path = '' as $$
declare
  v_window private.rate_windows;
begin
  insert into private.rate_windows as w
  values (private.uid(), p_action, private.now() + interval '1 hour', 1)
  on conflict (user_id, action) do update set
    uses = case when w.ends_at > private.now() then w.uses + 1 else 1 end,
    ends_at = case when w.ends_at > private.now() then w.ends_at else excluded.ends_at end
  returning * into v_window;

  if v_window.uses > p_max then
    perform private.refuse('rate_limited', 'Too many requests', jsonb_build_object(
      'max', p_max,
      'minutes', ceil(extract(epoch from v_window.ends_at - private.now()) / 60)), 429);
  end if;
end $$;
