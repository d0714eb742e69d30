import { runJobs } from '../../../../dev/lib/stack.js';

export const writes = { 'run the jobs': () => runJobs() };

export const invariants = {
  'numbers have no gap and follow the dates': `
    select number from (
      select number, issued_on, row_number() over series as place, lag(issued_on) over series as before
      from (select number, issued_on from invoices union all select number, issued_on from credit_notes) papers
      window series as (partition by left(number, 6) order by number)) numbered
    where split_part(number, '-', 3)::int <> place or issued_on < before`,
};
