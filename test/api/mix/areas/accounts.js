import { sql } from '../../../../dev/lib/database.js';
import { createAccount, createClaimant } from '../../../../dev/lib/people.js';
import { NothingToDo } from '../world.js';

// Few enough for records and sign-ups to meet.
const anyAddress = (world) => `caller${world.int(1, 40)}@mix.test`;

const anyRecord = (world) => world.anyRow('select id from profiles where login_id is null');

/** One client in `odds` leaves, so that the others live long enough to have a history. */
const leaving = (odds, remove) => async (world) => {
  if (world.int(1, odds) > 1) throw new NothingToDo();
  const place = world.int(0, world.clients.length - 1);
  await remove(world, world.clients[place]);
  world.clients[place] = await createClaimant();
};

const signedUp = new Set();

export const writes = {
  'edit a profile': (world) =>
    world.call(world.pick(world.clients), 'update_profile', {
      p_full_name: `Client ${world.int(1, 99)}`,
    }),
  'correct a client': (world) =>
    world.call(world.pick(world.staff), 'update_client', {
      p_user_id: world.pick(world.clients).id,
      p_details: { billing_address: `${world.int(1, 99)} rue de Paris` },
    }),
  'add a client': (world) =>
    world.callOnce(world.pick(world.staff), 'add_client', {
      p_details: { full_name: 'Caller', email: anyAddress(world) },
    }),
  'correct an address': async (world) =>
    world.call(world.pick(world.staff), 'update_client', {
      p_user_id: (await anyRecord(world)).id,
      p_details: { email: anyAddress(world) },
    }),
  'verify a sign-up': (world) => {
    const email = anyAddress(world);
    if (signedUp.has(email)) throw new NothingToDo();
    signedUp.add(email);
    return createAccount({ email });
  },
  'delete a record': async (world) =>
    world.call(world.pick(world.staff), 'delete_client', {
      p_user_id: (await anyRecord(world)).id,
    }),
  'delete an account': leaving(2, (world, client) => world.call(client, 'delete_account')),
  'delete a login from the dashboard': leaving(4, (_world, { loginId }) =>
    sql('delete from auth.users where id = $1', [loginId]),
  ),
};

export const invariants = {
  'no two clients share an address': `
    select email from profiles p where private.is_client(p) and email is not null
    group by email having count(*) > 1`,
  'a deleted client holds no room and no contract': `
    select id from bookings
    where user_id is null and status = 'confirmed' and private.slot_start(date, slot) > private.now()
    union all
    select id from domiciliation_files where user_id is null and status <> 'ended'`,
};
