-- A list reads one row more than it shows, to learn whether another page follows.
create function private.page_limit() returns int language sql immutable as $$ select 31 $$;

-- p_cursors holds each item's sort key; the caller sends `next` back as p_after.
create function private.page(p_items jsonb, p_cursors jsonb) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'items', coalesce(p_items, '[]') - (private.page_limit() - 1),
    'next', case when jsonb_array_length(p_items) = private.page_limit() then p_cursors -> -2 end)
$$;
