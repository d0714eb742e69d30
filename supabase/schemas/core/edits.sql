-- The row to store after an edit. p_stored is the locked row, p_sent holds the form's cleaned values
-- by column, and p_was is the record that the form opened on. A column that the person left as it was
-- keeps its stored value. One that someone else has also changed, to another value, is refused.
-- A column that p_was does not name is simply set.
create function private.merge_edit(p_stored anyelement, p_sent jsonb, p_was jsonb) returns anyelement
language plpgsql set search_path = '' as $$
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
end $$;
