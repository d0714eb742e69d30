-- A negative price is a discount.
create function private.checked_lines(p_lines jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_line jsonb;
  v_lines jsonb := '[]';
begin
  if jsonb_typeof(p_lines) is distinct from 'array' then perform private.refuse_invalid('lines'); end if;
  if jsonb_array_length(p_lines) not between 1 and 100 then
    perform private.refuse('line_count', 'An invoice has 1 to 100 lines', '{"max": 100}', 400);
  end if;
  for v_line in select jsonb_array_elements(p_lines) loop
    if coalesce(v_line ->> 'qty', '') !~ '^[1-9][0-9]{0,4}$' then
      perform private.refuse_invalid('qty');
    end if;
    if coalesce(v_line ->> 'unitCents', '') !~ '^-?[0-9]{1,9}$' then
      perform private.refuse_invalid('unitCents');
    end if;
    v_lines := v_lines || jsonb_build_object(
      'label', private.required_text(v_line ->> 'label', 'label', 300),
      'qty', (v_line ->> 'qty')::int,
      'unitCents', (v_line ->> 'unitCents')::int);
  end loop;
  return v_lines;
end $$;

create function private.checked_total(p_lines jsonb) returns int
language plpgsql set search_path = '' as $$
declare
  v_total bigint;
  v_before_discounts bigint;
begin
  select sum(qty * "unitCents"), sum(qty * greatest("unitCents", 0)) into v_total, v_before_discounts
  from jsonb_to_recordset(p_lines) line (qty bigint, "unitCents" bigint);
  if v_before_discounts > 100000000 then
    perform private.refuse('amount_too_large', 'An invoice is limited to 1,000,000 euros',
      '{"max_cents": 100000000}', 400);
  end if;
  if v_total < 0 then
    perform private.refuse('invalid_input', 'The discounts exceed the other lines', '{"field": "lines"}', 400);
  end if;
  return v_total;
end $$;

-- The one way an invoice comes to exist. p_buyer replaces fields of the profile's billing details.
-- Only private.replace_invoice gives the last two arguments.
create function private.issue_invoice(
  p_user_id uuid, p_kind public.invoice_kind, p_lines jsonb, p_due_date date,
  p_service_date date default null, p_buyer jsonb default '{}',
  p_replaced public.invoices default null, p_vat_rate_bp int default null
) returns public.invoices language plpgsql set search_path = '' as $$
declare
  v_lines jsonb := private.checked_lines(p_lines);
  v_ht int := private.checked_total(v_lines);
  v_client public.profiles := private.lock_profile(p_user_id);
  v_centre public.centre;
  v_seller jsonb;
  v_rate int;
  v_vat int;
  v_invoice public.invoices;
begin
  select * into v_centre from public.centre;
  v_rate := coalesce(p_vat_rate_bp, v_centre.vat_rate_bp);
  v_vat := private.vat_cents(v_ht, v_rate);
  v_seller := private.seller_snapshot(v_centre);
  -- Paying by card takes a login.
  if v_client.login_id is not null and private.has_processor() then
    v_seller := v_seller || '{"by_card": true}';
  end if;
  if v_client.login_id is null or not private.takes_cards_only() or private.invited_transfer(p_replaced) then
    v_seller := v_seller || jsonb_build_object('iban', v_centre.iban, 'bic', v_centre.bic);
  end if;

  insert into public.invoices (
    number, issued_on, user_id, kind, lines, total_ht_cents, vat_rate_bp, vat_cents, total_ttc_cents,
    status, paid_at, service_date, due_date, seller, buyer, replaces, carried_cents)
  select
    n.number, n.issued_on, p_user_id, p_kind, v_lines, v_ht, v_rate, v_vat, v_ht + v_vat,
    -- Nothing can be paid on a free service, so it starts settled.
    case when v_ht = 0 then 'paid' else 'unpaid' end::public.invoice_status,
    case when v_ht = 0 then private.now() end,
    coalesce(p_service_date, n.issued_on), p_due_date, v_seller,
    jsonb_build_object(
      'name', v_client.full_name, 'email', v_client.email, 'company_name', v_client.company_name,
      'address', v_client.billing_address, 'siren', v_client.siren) || p_buyer,
    case when p_replaced.id is not null then jsonb_build_object(
      'id', p_replaced.id, 'number', p_replaced.number, 'issued_on', p_replaced.issued_on) end,
    least(coalesce(p_replaced.paid_cents, 0), v_ht + v_vat)
  from private.next_number('F') n
  returning * into v_invoice;
  return v_invoice;
end $$;
