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
  payment_terms text not null default
    'Pas d’escompte pour paiement anticipé. Pénalités de retard : taux directeur de la BCE majoré '
    'de 10 points. Indemnité forfaitaire pour frais de recouvrement due par les professionnels : 40 €.',
  mediator text,
  terms_url text check (terms_url ~ '^https://'),
  privacy_url text check (privacy_url ~ '^https://'),
  -- ISO weekdays: Monday is 1.
  open_weekdays int[] not null default '{1,2,3,4,5,6,7}' check (open_weekdays <@ '{1,2,3,4,5,6,7}'),
  max_unpaid_bookings int not null default 30 check (max_unpaid_bookings > 0),
  domiciliation_monthly_cents int check (domiciliation_monthly_cents > 0),
  domiciliation_yearly_cents int check (domiciliation_yearly_cents > 0),
  approval_number text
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
