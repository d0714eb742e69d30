-- The only clock. Tests replace it.
create function private.now() returns timestamptz
language sql stable as $$ select pg_catalog.now() $$;

create function private.reunion_date(p_at timestamptz) returns date
language sql immutable as $$ select (p_at at time zone 'Indian/Reunion')::date $$;

create function private.reunion_instant(p_date date, p_time time) returns timestamptz
language sql immutable as $$ select (p_date + p_time) at time zone 'Indian/Reunion' $$;

create function private.today() returns date
language sql stable as $$ select private.reunion_date(private.now()) $$;
