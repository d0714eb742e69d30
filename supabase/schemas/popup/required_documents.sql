-- Each type that the event requires and that no pinned document covers through its last day.
-- The name is null when there is none of that type at all.
create function private.document_faults(p_event_id uuid, p_documents jsonb)
returns table (type public.document_type, name text, expires_on date)
language plpgsql stable set search_path = '' as $$
begin
  return query
    select required, best.name, best.expires_on
    from public.popup_events e cross join unnest(e.required_documents) required
    left join lateral (
      select * from jsonb_to_recordset(p_documents) d (type public.document_type, name text, expires_on date)
      where d.type = required order by d.expires_on desc nulls first limit 1) best on true
    where e.id = p_event_id and (best.type is null or best.expires_on < e.end_date)
    order by required;
end $$;

create function private.require_documents(p_event_id uuid, p_documents jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  v_fault record;
begin
  for v_fault in select * from private.document_faults(p_event_id, p_documents) loop
    if v_fault.name is null then
      perform private.refuse(
        'required_document_missing', format('This event requires a document: %s', v_fault.type), to_jsonb(v_fault));
    end if;
    perform private.refuse(
      'required_document_expires', format('%s expires before the event ends', v_fault.name), to_jsonb(v_fault));
  end loop;
end $$;
