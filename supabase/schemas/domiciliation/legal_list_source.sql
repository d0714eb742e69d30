-- The rows of a legal list, for the domiciliation function to print.
create function public.legal_list_source(p_kind text, p_day date default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_staff uuid := private.require_staff();
  v_day date := private.list_day(p_kind, p_day);
begin
  return jsonb_build_object(
    'kind', p_kind, 'day', v_day, 'today', private.today(), 'centre', (select c from public.centre c),
    'rows', array(
      select facts || jsonb_build_object(
        'legal_name', f.legal_name, 'legal_form', f.legal_form, 'registration_no', f.registration_no,
        'manager_name', f.manager_name, 'activated_on', f.activated_on,
        'address', p.billing_address, 'phone', p.phone, 'email', p.email)
      from (
        select file_id, jsonb_build_object('movement', movement, 'day', day)
        from private.movements(v_day) where p_kind = 'movements'
        union all
        select id, '{}' from private.present_on(v_day) where p_kind = 'present'
        union all
        select file_id, jsonb_build_object('count', count(*), 'day', private.reunion_date(min(received_at)))
        from private.uncollected_post(v_day) where p_kind = 'uncollected' group by file_id
      ) listed (file_id, facts)
      join public.domiciliation_files f on f.id = file_id left join public.profiles p on p.id = f.user_id
      order by facts ->> 'movement', facts ->> 'day', f.search_text, f.id));
end $$;

grant execute on function public.legal_list_source to authenticated;
