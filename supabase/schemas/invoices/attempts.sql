-- One opening of the processor's sheet. It is live until closed_at is set.
create table private.payment_attempts (
  id uuid primary key default gen_random_uuid(),
  created_at timestamptz not null default private.now(),
  closed_at timestamptz,
  failure_message text,
  -- Set once the centre has been told that its success notice is refused.
  reported_at timestamptz
);
create index live_attempts on private.payment_attempts (created_at) where closed_at is null;
alter table private.payment_attempts enable row level security;

-- What an attempt asks for each of its invoices. A share follows its invoice to a replacement.
create table private.attempt_shares (
  attempt_id uuid not null references private.payment_attempts on delete cascade,
  invoice_id uuid not null references public.invoices,
  amount_cents int not null,
  -- 1 for the invoice's first attempt.
  number int not null,
  primary key (attempt_id, invoice_id),
  unique (invoice_id, number)
);
alter table private.attempt_shares enable row level security;

-- An invoice has at most one, since attempts open under its lock.
create view private.live_shares as
select s.attempt_id, s.invoice_id
from private.attempt_shares s join private.payment_attempts a on a.id = s.attempt_id
where a.closed_at is null;
