-- Answers many reads, each `{ name, args }`, in one request. It runs with the caller's own rights and
-- cannot write, so it allows nothing that the same calls would not. One that fails gives null.
create function public.read_ahead(p_reads jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_read jsonb;
  v_reply jsonb;
  v_replies jsonb[] := '{}';
begin
  if jsonb_array_length(p_reads) > 100 then
    perform private.refuse('request_too_large', 'At most 100 reads', p_status => 413);
  end if;
  perform set_config('transaction_read_only', 'on', true);
  for v_read in select jsonb_array_elements(p_reads) loop
    begin
      execute format('select public.%I(%s)', v_read ->> 'name', (
        select string_agg(format('%I => %L', key, case when jsonb_typeof(value) = 'array'
          then array(select jsonb_array_elements_text(value))::text else value #>> '{}' end), ', ')
        from jsonb_each(v_read -> 'args')))
      into v_reply;
    exception when others then
      v_reply := null;
    end;
    v_replies := array_append(v_replies, v_reply);
  end loop;
  return to_jsonb(v_replies);
end $$;

grant execute on function public.read_ahead, private.refuse to authenticated;
