-- Half-up, in integers.
create function private.vat_cents(p_ht_cents bigint, p_rate_bp int) returns bigint
language sql immutable as $$ select (p_ht_cents * p_rate_bp + 5000) / 10000 $$;

-- A price as screens show it, at today's rate.
create function private.price(p_ht_cents bigint) returns jsonb
language plpgsql stable strict set search_path = '' as $$
declare
  v_rate int := (select vat_rate_bp from public.centre);
  v_vat bigint := private.vat_cents(p_ht_cents, v_rate);
begin
  return jsonb_build_object(
    'ht_cents', p_ht_cents, 'vat_rate_bp', v_rate, 'vat_cents', v_vat, 'ttc_cents', p_ht_cents + v_vat);
end $$;
