-- An application in full, for its client and for staff.
create function private.application_page(a public.applications) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return private.application_json(a) || jsonb_build_object(
    'event', (select private.event_json(e) from public.popup_events e where id = a.event_id),
    'documents', a.pinned_documents,
    'document_faults', array(select to_jsonb(f) from private.document_faults(a.event_id, a.pinned_documents) f),
    'spots', private.spots_json(a.event_id),
    'landmarks', private.landmarks_json(a.event_id));
end $$;

create function public.my_application(p_application_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
  v_application public.applications;
begin
  select * into v_application from public.applications where id = p_application_id and user_id = v_user;
  if not found then perform private.refuse_not_found(); end if;
  return private.application_page(v_application) || jsonb_build_object(
    'news_count', cardinality(v_application.news),
    'notes', case when private.reads_notes(v_application) then private.notes_json(v_application.event_id)
      else '[]' end);
end $$;

grant execute on function public.my_application to authenticated;

create function private.next_stall(p_user_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_build_object('id', a.id, 'label', a.pinned_spot -> 'label', 'event', private.event_heading(e))
    from public.applications a join public.popup_events e on e.id = a.event_id
    where a.user_id = p_user_id and a.status = 'accepted' and e.end_date >= private.today()
    order by e.start_date, e.id limit 1);
end $$;
