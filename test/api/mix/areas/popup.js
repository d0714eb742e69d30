import { dayFromToday } from '../../../../dev/lib/database.js';
import { applicationFor, eventEdit } from '../../../support/popup.js';

// Markets are few and small, so that they fill up and people wait.
const LIVE = `select * from popup_events where cancelled_at is null and end_date >= private.today()
  order by status, apply_deadline < private.now(), created_at, id limit 2`;
const ACTIVE = `status in ('pending', 'accepted')`;

const anyEvent = (world) => world.anyRow(LIVE);
const anySpot = (world) =>
  world.anyRow(`select * from spots where event_id in (select id from (${LIVE}) live)`);
const anyApplication = (world, which = ACTIVE) =>
  world.anyRow(`select * from applications where ${which}`);

const asStaff = (world, name, args) => world.call(world.pick(world.staff), name, args);
const asStaffOnce = (world, name, args) => world.callOnce(world.pick(world.staff), name, args);
const asClient = (world, name, args) => world.call(world.pick(world.clients), name, args);

const terms = (world) => ({
  p_width_m: 3,
  p_depth_m: 2,
  p_price_cents: world.pick([0, 4500, 6033]),
});

const dates = async (world) => {
  const day = await dayFromToday(world.int(5, 25));
  return { p_start_date: day, p_end_date: day, p_apply_deadline: `${day}T08:00:00+04:00` };
};

const onEvent = (as, name, args) => async (world) =>
  as(world, name, { p_event_id: (await anyEvent(world)).id, ...(await args?.(world)) });

const onSpots = (name, args) => async (world) => {
  const spot = await anySpot(world);
  return asStaff(world, name, {
    p_event_id: spot.event_id,
    p_spot_ids: [spot.id],
    ...args?.(world),
  });
};

const decide = (name, status, args) => async (world) =>
  asStaff(world, name, {
    p_application_id: (await anyApplication(world, `status = '${status}'`)).id,
    ...args,
  });

const asOwner = (name, args) => async (world) => {
  const { id, user_id: owner } = await anyApplication(world);
  const person = world.pick(world.clients.filter((client) => client.id === owner));
  return world.call(person, name, { p_application_id: id, ...args });
};

export const writes = {
  'open a market': async (world) => {
    const { id } = await asStaffOnce(world, 'save_event', {
      p_title: 'Marché',
      p_description: '',
      ...(await dates(world)),
    });
    await asStaff(world, 'generate_spots', {
      p_event_id: id,
      p_rows: 1,
      p_cols: 2,
      ...terms(world),
    });
    await asStaff(world, 'set_event_status', { p_event_id: id, p_status: 'open' });
  },
  'open or close a market': onEvent(asStaff, 'set_event_status', (world) => ({
    p_status: world.pick(['open', 'open', 'open', 'closed']),
  })),
  'change a deadline': async (world) =>
    asStaff(
      world,
      'save_event',
      eventEdit(await anyEvent(world), { p_apply_deadline: await dayFromToday(world.int(1, 12)) }),
    ),
  'postpone a market': onEvent(asStaffOnce, 'reschedule_event', async (world) => ({
    ...(await dates(world)),
    p_reason: 'Pluie',
  })),
  'cancel a market': async (world) =>
    asStaff(world, 'cancel_event', {
      p_event_id: (await anyApplication(world, `status = 'accepted' and 'note' = any (news)`))
        .event_id,
      p_reason: 'Cyclone',
    }),
  'write to exhibitors': onEvent(asStaffOnce, 'write_to_exhibitors', () => ({ p_body: 'Bonjour' })),
  'add a spot': onEvent(asStaff, 'save_spot', (world) => {
    const col = world.int(1, 3);
    return { p_row: 1, p_col: col, p_label: `A${col}`, ...terms(world) };
  }),
  'price spots': onSpots('update_spots', terms),
  'block spots': onSpots('block_spots', (world) => ({ p_blocked: world.pick([true, false]) })),
  'remove spots': onSpots('remove_spots'),
  'hold a spot': async (world) =>
    asClient(world, 'hold_spot', { p_spot_id: (await anySpot(world)).id }),
  'release a spot': onEvent(asClient, 'release_spot'),
  'join a waiting list': onEvent(asClient, 'join_waiting_list'),
  'leave a waiting list': onEvent(asClient, 'leave_waiting_list'),
  'look at the markets': (world) => asClient(world, 'open_events'),
  'release a client': onEvent(asStaff, 'release_client', (world) => ({
    p_user_id: world.pick(world.clients).id,
    p_block: world.pick([true, false]),
  })),
  'apply for a spot': async (world) =>
    asClient(world, 'submit_application', applicationFor(await anySpot(world))),
  'withdraw an application': asOwner('withdraw_application'),
  'read an application': asOwner('mark_application_read', { p_count: 9 }),
  'accept an application': decide('accept_application', 'pending'),
  'reject an application': decide('reject_application', 'pending', { p_reason: 'Complet' }),
  'take a stall back': decide('cancel_allocation', 'accepted', { p_reason: 'Travaux' }),
  'mark an arrival': decide('set_arrived', 'accepted'),
  'give a spot': async (world) =>
    asStaffOnce(world, 'allocate_spot', {
      p_spot_id: (await anySpot(world)).id,
      p_user_id: world.pick(world.clients).id,
      p_brand_name: 'Ti Kaz',
      p_category: 'Artisanat',
    }),
  'move an exhibitor': async (world) => {
    const { id, event_id: eventId } = await anyApplication(world);
    const target = await world.anyRow(
      `select id, (select id from applications where spot_id = s.id and ${ACTIVE}) as other
       from spots s where event_id = $1`,
      [eventId],
    );
    return asStaff(world, 'move_exhibitor', {
      p_application_id: id,
      p_spot_id: target.id,
      p_swap_with: target.other,
      p_keep_price: world.pick([true, false]),
    });
  },
};

export const invariants = {
  'spots agree with applications': `
    select s.id from spots s join popup_events e on e.id = s.event_id
    left join applications a on a.spot_id = s.id and a.${ACTIVE}
    where case a.status
      when 'accepted' then s.status <> 'allocated' or s.held_by is not null
      when 'pending' then s.status <> 'held' or s.held_by is not null
      else s.status = 'allocated' and e.end_date >= private.today() or (s.status = 'held') <> (s.held_by is not null) end`,
  'a stall has one live invoice, for its spot, dates and price': `
    select a.id from applications a join popup_events e on e.id = a.event_id
    left join invoices i on i.id = a.invoice_id left join spots s on s.id = a.spot_id
    where case when a.status = 'accepted'
      then (i.status <> 'void' and i.lines = private.stall_lines(a, e) and a.pinned_spot ->> 'label' = s.label) is not true
      else i.status <> 'void' end`,
  'nobody waits for a market that they are in': `
    select user_id from private.waiting_list where private.has_applied(event_id, user_id)`,
  'nobody is left in a cancelled market': `
    select id from popup_events e where cancelled_at is not null and (
      exists (select from applications where event_id = e.id and ${ACTIVE})
      or exists (select from private.waiting_list where event_id = e.id))`,
};
