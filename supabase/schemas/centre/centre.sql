-- The centre's settings: exactly one row.
create table public.centre (
  id int primary key default 1 check (id = 1),
  name text not null default 'Varangue',
  legal_name text,
  legal_form text,
  capital_cents bigint check (capital_cents >= 0),
  siret text check (siret ~ '^[0-9]{14}$'),
  rcs_city text,
  vat_number text,
  address text,
  email text,
  phone text,
  iban text,
  bic text,
  -- Basis points: 850 is 8.5 %.
  vat_rate_bp int not null default 850 check (vat_rate_bp between 0 and 3000),
  payment_days int not null default 30 check (payment_days between 0 and 60),
  vat_basis text not null default 'receipts' check (vat_basis in ('receipts', 'debits')),
  -- The three mentions that the law asks for, then any other terms.
  early_payment_terms text default 'Pas d’escompte pour paiement anticipé.',
  late_penalty_terms text default 'Pénalités de retard : taux directeur de la BCE majoré de 10 points.',
  recovery_fee_terms text default
    'Indemnité forfaitaire pour frais de recouvrement due par les professionnels : 40 €.',
  payment_terms text,
  mediator text,
  terms_url text check (terms_url ~ '^https://'),
  privacy_url text check (privacy_url ~ '^https://'),
  -- ISO weekdays: Monday is 1.
  open_weekdays int[] not null default '{1,2,3,4,5,6,7}' check (open_weekdays <@ '{1,2,3,4,5,6,7}'),
  max_unpaid_bookings int not null default 30 check (max_unpaid_bookings > 0),
  domiciliation_monthly_cents int check (domiciliation_monthly_cents > 0),
  domiciliation_yearly_cents int check (domiciliation_yearly_cents > 0),
  approval_number text,
  -- Account numbers for the export: one for each kind of invoice and each method of payment.
  account_clients text not null default '411000',
  account_room text not null default '706100',
  account_stall text not null default '706200',
  account_domiciliation text not null default '706300',
  account_other text not null default '706800',
  account_vat_pending text not null default '445740',
  account_vat_collected text not null default '445710',
  account_transfer text not null default '512000',
  account_card text not null default '511500',
  account_cheque text not null default '511200',
  account_cash text not null default '530000'
);

alter table public.centre enable row level security;
grant select on public.centre to authenticated;
create policy "Signed-in people read" on public.centre for select to authenticated
using ((select private.uid()) is not null);

create function private.has_seller_identity() returns boolean
language sql stable set search_path = '' as $$
  select num_nulls(legal_name, legal_form, siret, address) = 0 from public.centre
$$;

-- Staff pass this before they put anything on sale: invoices copy the identity for good.
create function private.require_seller_identity() returns void
language plpgsql set search_path = '' as $$
begin
  if not private.has_seller_identity() then
    perform private.refuse('seller_identity_missing', 'Fill in the centre''s legal identity first');
  end if;
end $$;
