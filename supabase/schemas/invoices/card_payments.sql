-- One opening of the processor's sheet. It is live until closed_at is set.
create table private.payment_attempts (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references public.invoices,
  -- 1 for the invoice's first attempt.
  number int not null,
  created_at timestamptz not null default private.now(),
  closed_at timestamptz,
  failure_message text,
  unique (invoice_id, number)
);
create unique index one_live_attempt on private.payment_attempts (invoice_id) where closed_at is null;
alter table private.payment_attempts enable row level security;

create function public.payment_processor_url() returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_build_object('url', (select url from private.payment_processor))
$$;

-- Opens an attempt, or names the live one that the processor must give up first.
create function public.begin_payment(p_invoice_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_invoice public.invoices := private.lock_invoice(
    (select id from public.invoices where id = p_invoice_id and user_id = v_user));
  v_attempt private.payment_attempts;
begin
  perform private.require_owed(v_invoice);
  if not private.has_processor() then
    perform private.refuse('no_processor', 'Card payment is not set up');
  end if;

  select * into v_attempt from private.payment_attempts where invoice_id = p_invoice_id and closed_at is null;
  if found then return jsonb_build_object('live_attempt_id', v_attempt.id); end if;

  perform private.limit_per_hour('begin_payment', 120);
  insert into private.payment_attempts (invoice_id, number)
  select p_invoice_id, count(*) + 1 from private.payment_attempts where invoice_id = p_invoice_id
  returning * into v_attempt;
  update public.invoices set status = 'processing' where id = p_invoice_id;
  return jsonb_build_object(
    'id', v_attempt.id, 'number', v_attempt.number,
    'amount_cents', v_invoice.total_ttc_cents, 'invoice_number', v_invoice.number);
end $$;

create function public.my_payment_attempt(p_attempt_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_live boolean;
begin
  select a.closed_at is null into v_live
  from private.payment_attempts a join public.invoices i on i.id = a.invoice_id
  where a.id = p_attempt_id and i.user_id = v_user;
  if not found then perform private.refuse_not_found(); end if;
  return jsonb_build_object('live', v_live);
end $$;

grant execute on function public.begin_payment, public.my_payment_attempt to authenticated;

create function private.lock_invoice_of_attempt(p_attempt_id uuid) returns public.invoices
language sql set search_path = '' as $$
  select private.lock_invoice((select invoice_id from private.payment_attempts where id = p_attempt_id))
$$;

-- For an attempt that the processor says has failed or was not paid. News of one that is already
-- closed changes nothing, so a stale failure never disturbs a later attempt.
create function public.close_payment_attempt(p_attempt_id uuid, p_failure_message text default null)
returns void language plpgsql security definer set search_path = '' as $$
declare
  v_invoice public.invoices := private.lock_invoice_of_attempt(p_attempt_id);
begin
  update private.payment_attempts
  set closed_at = private.now(), failure_message = left(p_failure_message, 300)
  where id = p_attempt_id and closed_at is null;
  if found and v_invoice.status = 'processing' then
    update public.invoices set status = 'unpaid' where id = v_invoice.id;
  end if;
end $$;

-- The processor's success notice. Its money counts however late it comes, and once however often.
create function public.confirm_card_payment(p_attempt_id uuid, p_amount_cents int, p_reference text)
returns void language plpgsql security definer set search_path = '' as $$
declare
  v_reference text := private.required_text(p_reference, 'reference', 120);
  v_invoice public.invoices := private.lock_invoice_of_attempt(p_attempt_id);
begin
  if exists (select from public.payments where method = 'card' and reference = v_reference) then
    return;
  end if;
  perform private.receive_payment(v_invoice, p_amount_cents, 'card', v_reference, private.now());
  perform public.close_payment_attempt(p_attempt_id);
end $$;

-- Attempts left for 30 minutes, or whose invoice was settled or voided under them. The order is
-- random so that a few that cannot be released never hold up the rest.
create function public.abandoned_payment_attempts() returns jsonb
language sql security definer set search_path = '' as $$
  select coalesce(jsonb_agg(id), '[]') from (
    select a.id from private.payment_attempts a join public.invoices i on i.id = a.invoice_id
    where a.closed_at is null
      and (a.created_at <= private.now() - interval '30 minutes' or i.status <> 'processing')
    order by random() limit 20) batch
$$;
