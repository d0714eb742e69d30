-- A sequence would leave gaps on rollback; a locked row does not.
create table private.counters (
  series text not null,
  year int not null,
  last_number int not null,
  last_date date not null,
  primary key (series, year)
);
alter table private.counters enable row level security;

-- Holds the counter until commit, so take every other lock first. The date never runs backwards,
-- even for a transaction that began just before midnight.
create function private.next_number(p_series text, out number text, out issued_on date)
language plpgsql set search_path = '' as $$
begin
  -- One lock for both series, so that a write may issue and credit in either order.
  perform pg_advisory_xact_lock(hashtextextended('counters', 0));
  insert into private.counters as c
  values (p_series, extract(year from private.today()), 1, private.today())
  on conflict (series, year) do update
    set last_number = c.last_number + 1, last_date = greatest(c.last_date, excluded.last_date)
  returning format('%s-%s-%s', c.series, c.year, to_char(c.last_number, 'FM9999900000')), c.last_date
  into number, issued_on;
end $$;
