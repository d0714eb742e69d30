create function public.has_due_mail() returns boolean
language sql security definer set search_path = '' as $$
  select exists (select from private.pending_mail where next_attempt_at is null)
    or exists (select from private.pending_mail where next_attempt_at <= private.now())
$$;

-- Leases the next mail to one job, for longer than a job lasts. If that job dies, the mail falls
-- due again. Null when nothing is due.
create function public.claim_mail() returns jsonb
language sql security definer set search_path = '' as $$
  update private.outbox set next_attempt_at = null
  where id = any (array(
    select id from private.pending_mail where next_attempt_at <= private.now() for update skip locked));

  update private.outbox o
  set attempts = attempts + 1, next_attempt_at = private.now() + interval '10 minutes'
  where id = (
    select id from private.pending_mail where next_attempt_at is null
    order by turn, position limit 1 for update skip locked)
  returning jsonb_build_object(
    'id', id, 'recipient', recipient, 'language', language, 'kind', kind, 'data', data,
    'recipient_name', (select full_name from public.profiles p where p.id = o.user_id),
    'lacks_login', exists (select from public.profiles p where p.id = o.user_id and login_id is null),
    'centre', (
      select jsonb_build_object('name', name, 'address', address, 'email', email, 'phone', phone)
      from public.centre));
$$;

-- p_outcome is one of:
--   sent;
--   deferred: tried again after 1, 2, 4... minutes, and given up after 12 tries (about 34 hours).
--     Even a refusal said to be final is retried, since a badly set up relay gives those too;
--   postponed: the server takes no mail at all, so this try does not count.
create function public.settle_mail(p_id uuid, p_outcome text, p_error text default null) returns void
language sql security definer set search_path = '' as $$
  update private.outbox set
    sent_at = case when p_outcome = 'sent' then private.now() end,
    abandoned_at = case when p_outcome = 'deferred' and attempts >= 12 then private.now() end,
    next_attempt_at = case when p_outcome = 'deferred' and attempts < 12
      then private.now() + 2 ^ (attempts - 1) * interval '1 minute' end,
    attempts = attempts - (p_outcome = 'postponed')::int,
    last_error = left(p_error, 500)
  where id = p_id and sent_at is null
$$;

create function public.forget_old_mail() returns void
language sql security definer set search_path = '' as $$
  -- A centre that sets up its mail server late must not send old news.
  update private.outbox set abandoned_at = private.now(), next_attempt_at = null, last_error = 'Too old to send'
  where id = any (array(
    select id from private.pending_mail where created_at < private.now() - interval '30 days'
    for update skip locked));

  delete from private.outbox where coalesce(sent_at, abandoned_at) < private.now() - interval '7 days';
$$;
