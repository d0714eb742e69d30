-- What an invoice copies of the centre, apart from the ways to pay.
create function private.seller_snapshot(c public.centre) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'name', c.name, 'legal_name', c.legal_name, 'legal_form', c.legal_form,
    'capital_cents', c.capital_cents, 'siret', c.siret, 'rcs_city', c.rcs_city,
    'vat_number', c.vat_number, 'vat_basis', c.vat_basis, 'address', c.address, 'email', c.email,
    'phone', c.phone, 'early_payment_terms', c.early_payment_terms, 'late_penalty_terms', c.late_penalty_terms,
    'recovery_fee_terms', c.recovery_fee_terms, 'payment_terms', c.payment_terms, 'mediator', c.mediator)
$$;

-- The settings that Factur-X needs and a snapshot lacks. With any, the invoice is a plain PDF.
create function private.e_invoice_gaps(p_seller jsonb) returns text[]
language sql immutable as $$
  select array(
    select field
    from unnest(array[
      'legal_name', 'siret', 'vat_number', 'early_payment_terms', 'late_penalty_terms', 'recovery_fee_terms']) field
    where p_seller ->> field is null)
$$;
