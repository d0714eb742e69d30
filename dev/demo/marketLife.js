import { dayFromToday } from '../lib/database.js';
import { payInvoice } from '../lib/payments.js';
import { createMarket } from './createMarket.js';
import { BRANDS, MARKETS } from './markets.js';
import { TRADERS } from './traders.js';

const SOLD_DAYS_AGO = 5;

/** A full market with a waiting list, one under way, one postponed and one cancelled. */
export default ({ people }) => {
  const { staff, client } = people;
  const traders = [];
  const markets = {};
  const on = (market) => ({ p_event_id: markets[market].id });

  /** Gives a new market's first spots to `exhibitors`. One in seven has yet to pay. */
  const sell = async (market, exhibitors) => {
    const { event, spots } = await createMarket(staff, MARKETS[market], SOLD_DAYS_AGO);
    const stalls = [];
    for (const [index, { id, brand, category }] of exhibitors.entries()) {
      const stall = await staff.rpcOnce('allocate_spot', {
        p_spot_id: spots[index].id,
        p_user_id: id,
        p_brand_name: brand,
        p_category: category,
      });
      if (index % 7 !== 3) await payInvoice(staff, stall.invoice);
      stalls.push(stall);
    }
    markets[market] = { ...event, spots, stalls };
  };

  const open = async () => {
    for (const { details, ...trader } of TRADERS) {
      traders.push({
        ...trader,
        id: (await staff.rpcOnce('add_client', { p_details: details })).id,
      });
    }
    const [brand, category] = BRANDS.client;
    await sell('full', traders);
    await sell('today', traders.slice(10, 18));
    await sell('postponed', traders.slice(20, 25).with(2, { id: client.id, brand, category }));
    await sell('cancelled', traders.slice(30, 33));
    await staff.rpc('block_spots', {
      ...on('postponed'),
      p_spot_ids: [markets.postponed.spots.at(-1).id],
      p_note: 'Buvette du centre',
    });
    for (const who of ['samuel', 'elodie', 'longName', 'yanis']) {
      await people[who].rpc('join_waiting_list', on('full'));
    }
  };

  const weatherTheStorm = async () => {
    const day = await dayFromToday(25);
    await staff.rpc('cancel_event', {
      ...on('cancelled'),
      p_reason: 'La plage est fermée pour cause de forte houle.',
    });
    await staff.rpcOnce('reschedule_event', {
      ...on('postponed'),
      p_start_date: day,
      p_end_date: day,
      p_apply_deadline: `${await dayFromToday(18)}T18:00:00+04:00`,
      p_reason: 'De fortes pluies sont annoncées pour la date prévue.',
    });
    await staff.rpc('set_event_status', { ...on('today'), p_status: 'closed' });
  };

  const runToday = async () => {
    await client.rpc('mark_application_read', {
      p_application_id: markets.postponed.stalls[2].id,
      p_count: 2,
    });
    await staff.rpcOnce('write_to_exhibitors', {
      ...on('postponed'),
      p_body: 'Le déchargement se fait par la rue de Nice, de 6 h 30 à 7 h 45. Le café est offert.',
    });
    await staff.rpc('cancel_allocation', {
      p_application_id: markets.full.stalls[3].id,
      p_reason: 'Annulé à votre demande.',
    });
    for (const { id } of markets.today.stalls.slice(0, 3)) {
      await staff.rpc('set_arrived', { p_application_id: id });
    }
  };

  return [
    { daysAgo: SOLD_DAYS_AGO, run: open },
    { daysAgo: 1, run: weatherTheStorm },
    { daysAgo: 0, run: runToday },
  ];
};
