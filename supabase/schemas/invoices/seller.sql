-- What an invoice copies of the centre, apart from the ways to pay.
create function private.seller_snapshot(c public.centre) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'name', c.name, 'legal_name', c.legal_name, 'legal_form', c.legal_form,
    'capital_cents', c.capital_cents, 'siret', c.siret, 'rcs_city', c.rcs_city,
    'vat_number', c.vat_number, 'address', c.address, 'email', c.email,
    'phone', c.phone, 'payment_terms', c.payment_terms, 'mediator', c.mediator)
$$;
