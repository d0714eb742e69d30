-- The card processor's address (docs/payments.md). No row means no processor. No API role can
-- write here, so staff cannot switch manual settlement back on.
create table private.payment_processor (
  id int primary key default 1 check (id = 1),
  url text not null check (url ~ '^https?://.*[^/]$'),
  -- Its adapter refunds the amount asked, and not always the whole charge.
  partial_refunds boolean not null default true,
  -- Staff may also record transfers, cheques and cash.
  desk_payments boolean not null default false
);
alter table private.payment_processor enable row level security;

create function private.has_processor() returns boolean
language sql stable as $$ select exists (select from private.payment_processor) $$;

create function private.takes_cards_only() returns boolean
language sql stable as $$ select exists (select from private.payment_processor where not desk_payments) $$;

-- The key is there even when the centre had no IBAN to give.
create function private.invited_transfer(i public.invoices) returns boolean
language sql immutable as $$ select i.seller ? 'iban' $$;

create function public.payment_processor_url() returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_build_object('url', (select url from private.payment_processor))
$$;
