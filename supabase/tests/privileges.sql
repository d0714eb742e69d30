begin;
select plan(6);

create temporary view our_tables as
select oid, relname, relrowsecurity from pg_class
where relkind in ('r', 'p') and relnamespace in ('public'::regnamespace, 'private'::regnamespace);

-- Names that start with an underscore belong to the local stack.
create temporary view our_functions as
select oid, proname, prosecdef, proconfig from pg_proc
where pronamespace in ('public'::regnamespace, 'private'::regnamespace) and proname !~ '^_';

select is_empty('select relname from our_tables where not relrowsecurity', 'every table has row security');

select is_empty($$
  select relname from our_tables
  where has_any_column_privilege('authenticated', oid, 'insert, update')
    or has_table_privilege('authenticated', oid, 'delete, truncate')
$$, 'nobody signed in writes to a table directly');

select is_empty($$
  select relname from our_tables
  where has_any_column_privilege('anon', oid, 'select, insert, update')
    or has_table_privilege('anon', oid, 'delete, truncate')
$$, 'a signed-out caller reaches no table');

select is_empty($$select proname from our_functions where has_function_privilege('anon', oid, 'execute')$$,
  'a signed-out caller reaches no function');

select is_empty($$
  select proname from our_functions
  where prosecdef and not coalesce(proconfig, '{}') @> array['search_path=""']
$$, 'every function that runs as its owner pins its search path');

select is_empty($$select policyname from pg_policies where schemaname = 'storage' and cmd not in ('SELECT', 'INSERT')$$,
  'in Storage people only add and read');

select * from finish();
rollback;
