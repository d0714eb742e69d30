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

CREATE OR REPLACE FUNCTION private.merge_edit(p_stored anyelement, p_sent jsonb, p_was jsonb)
 RETURNS anyelement
 LANGUAGE plpgsql
 SET search_path TO ''
AS $function$
declare
  v_stored jsonb := to_jsonb(p_stored);
  -- Both pass through the row's type, so that two spellings of one value compare as equal.
  v_sent jsonb := to_jsonb(jsonb_populate_record(p_stored, p_sent));
  v_was jsonb := to_jsonb(jsonb_populate_record(p_stored, (
    select jsonb_object_agg(field, p_was -> field) from jsonb_object_keys(p_sent) field where p_was ? field)));
  v_changes jsonb;
  v_clashes jsonb;
begin
  select jsonb_object_agg(field, v_sent -> field),
    jsonb_agg(field) filter (where v_stored -> field not in (v_was -> field, v_sent -> field))
  into v_changes, v_clashes
  from jsonb_object_keys(p_sent) field where v_sent -> field <> v_was -> field;

  if v_clashes is not null then
    perform private.refuse('edit_clash', 'Someone else has changed this meanwhile', jsonb_build_object(
      'fields', v_clashes, 'sent', v_changes,
      'stored', (select jsonb_object_agg(field, v_stored -> field) from jsonb_object_keys(p_sent) field)));
  end if;
  return jsonb_populate_record(p_stored, v_changes);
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

REVOKE ALL ON FUNCTION "private"."merge_edit"(anyelement, jsonb, jsonb) FROM PUBLIC;

GRANT EXECUTE ON FUNCTION "private"."merge_edit"(anyelement, jsonb, jsonb) TO "postgres", "service_role";

REVOKE ALL ON FUNCTION "private"."popup_alerts"(uuid) FROM PUBLIC;

GRANT EXECUTE ON FUNCTION "private"."popup_alerts"(uuid) TO "postgres", "service_role";
