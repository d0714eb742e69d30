set local check_function_bodies = off;

CREATE OR REPLACE FUNCTION private.alerts(p_user_id uuid)
 RETURNS jsonb
 LANGUAGE plpgsql
 STABLE
 SET search_path TO ''
AS $function$
begin
  return to_jsonb(
    private.popup_alerts(p_user_id)
    || private.invoice_alerts(p_user_id)
    || private.domiciliation_alerts(p_user_id));
end $function$;

CREATE OR REPLACE FUNCTION private.domiciliation_alerts(p_user_id uuid)
 RETURNS jsonb[]
 LANGUAGE plpgsql
 STABLE
 SET search_path TO ''
AS $function$
begin
  return array(
    (select jsonb_build_object(
      'kind', 'contract', 'id', id, 'params', jsonb_build_object('fileId', id), 'company', legal_name)
    from public.domiciliation_files where user_id = p_user_id and status = 'approved' limit 3)
    union all
    (select jsonb_build_object(
      'kind', 'post', 'id', f.id, 'params', jsonb_build_object('fileId', f.id),
      'company', f.legal_name, 'count', count(*))
    from public.domiciliation_files f join public.mail_notices n on n.file_id = f.id
    where f.user_id = p_user_id and n.collected_at is null
    group by f.id limit 3));
end $function$;

CREATE OR REPLACE FUNCTION private.invoice_alerts(p_user_id uuid)
 RETURNS jsonb[]
 LANGUAGE plpgsql
 STABLE
 SET search_path TO ''
AS $function$
begin
  return array(
    (select jsonb_build_object(
      'kind', 'overdue', 'id', id, 'params', jsonb_build_object('invoiceId', id),
      'amount', total_ttc_cents, 'day', due_date)
    from public.invoices
    where user_id = p_user_id and status in ('unpaid', 'processing') and due_date < private.today()
    order by due_date limit 1));
end $function$;

CREATE OR REPLACE FUNCTION private.popup_alerts(p_user_id uuid)
 RETURNS jsonb[]
 LANGUAGE plpgsql
 STABLE
 SET search_path TO ''
AS $function$
begin
  return array(
    (select jsonb_build_object(
      'kind', 'hold', 'id', s.id, 'params', jsonb_build_object('eventId', e.id, 'spotId', s.id),
      'spot', s.label, 'event', e.title, 'until', s.held_until)
    from public.spots s join public.popup_events e on e.id = s.event_id
    where s.held_by = p_user_id and s.held_until > private.now()
    order by s.held_until limit 3));
end $function$;

REVOKE ALL ON FUNCTION "private"."domiciliation_alerts"(uuid) FROM PUBLIC;

GRANT EXECUTE ON FUNCTION "private"."domiciliation_alerts"(uuid) TO "postgres", "service_role";

REVOKE ALL ON FUNCTION "private"."invoice_alerts"(uuid) FROM PUBLIC;

GRANT EXECUTE ON FUNCTION "private"."invoice_alerts"(uuid) TO "postgres", "service_role";

REVOKE ALL ON FUNCTION "private"."popup_alerts"(uuid) FROM PUBLIC;

GRANT EXECUTE ON FUNCTION "private"."popup_alerts"(uuid) TO "postgres", "service_role";
