-- What every e-mail about an application is written from.
create function private.application_letter(a public.applications) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_application jsonb := private.application_json(a);
begin
  return jsonb_build_object(
    'application_id', a.id, 'brand_name', a.brand_name, 'spot_label', a.pinned_spot -> 'label',
    'event', v_application -> 'event', 'event_title', v_application #> '{event,title}',
    'invoice', v_application -> 'invoice');
end $$;

-- One e-mail, and an alert on Home until the client has opened the application.
create function private.tell_exhibitor(a public.applications, p_news text, p_mail_kind text, p_data jsonb)
returns void language plpgsql set search_path = '' as $$
begin
  update public.applications set news = news || p_news where id = a.id;
  perform private.mail_client(a.user_id, p_mail_kind, private.application_letter(a) || p_data);
end $$;

-- p_count comes from the page that the client saw, so news that came since stays unread.
create function public.mark_application_read(p_application_id uuid, p_count int) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_user uuid := private.require_user();
begin
  update public.applications set news_read = greatest(news_read, least(p_count, cardinality(news)))
  where id = p_application_id and user_id = v_user;
  if not found then perform private.refuse_not_found(); end if;
  return '{}';
end $$;

grant execute on function public.mark_application_read to authenticated;
