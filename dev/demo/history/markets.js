import { dayFromToday, insert, sql } from '../../lib/database.js';

// How many days ago its stalls were sold, its title, and how many of its 24 stalls were.
export const PAST_MARKETS = [
  [290, 'Marché de Pâques', 14],
  [232, 'Fête des mères péi', 19],
  [170, 'Marché de l’hiver austral', 16],
  [105, 'Semaine créole', 24],
];

/** A market ten days ahead, with its stalls allocated and invoiced. */
export const sellMarket = async (title, exhibitors) => {
  const day = await dayFromToday(10);
  const { id } = await insert('popup_events', {
    title,
    start_date: day,
    end_date: day,
    apply_deadline: await dayFromToday(1),
  });
  await sql(
    `with stalls as (
       insert into spots (event_id, label, "row", col, width_m, depth_m, price_cents, status)
       select $1, chr(65 + n / 6) || n % 6 + 1, n / 6, n % 6, 3, 2, 7500,
         case when n < cardinality($2::uuid[]) then 'allocated' else 'available' end::spot_status
       from generate_series(0, 23) n returning *)
     insert into applications (event_id, spot_id, user_id, brand_name, category, status, pinned_spot, invoice_id)
     select event_id, s.id, p.id, company_name, 'Artisanat', 'accepted', to_jsonb(s),
       (private.issue_invoice(p.id, 'stall', jsonb_build_array(jsonb_build_object(
         'label', format('%s, emplacement %s', $3::text, label), 'qty', 1, 'unitCents', price_cents)), $4, $4)).id
     from stalls s join profiles p on p.id = ($2::uuid[])[6 * "row" + col + 1]`,
    [id, exhibitors.map((exhibitor) => exhibitor.id), title, day],
  );
};
