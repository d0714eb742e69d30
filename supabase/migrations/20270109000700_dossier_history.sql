alter table public.domiciliation_files add column rejection jsonb, add column id_expires_on date;

-- A dossier that stands rejected will show staff what is new when it comes back.
update public.domiciliation_files set rejection = jsonb_build_object(
  'reason', staff_reason, 'at', status_at, 'documents', documents,
  'facts', jsonb_build_object(
    'legal_name', legal_name, 'legal_form', legal_form, 'registration_no', registration_no,
    'manager_name', manager_name, 'plan', plan, 'price_cents', price_cents))
where status = 'rejected';

update public.domiciliation_files set id_expires_on = (
  select nullif(max(coalesce(d ->> 'expires_on', 'infinity')::date), 'infinity')
  from jsonb_array_elements(documents) d where d ->> 'type' = 'id_card')
where documents <> '[]';
