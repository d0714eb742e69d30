import { randomUUID } from 'node:crypto';

const aThread = async ({ anyRow, pick, clients }) => {
  const client = pick(clients);
  const { id, position } = await anyRow(
    `select t.id, m.position from threads t join messages m on m.thread_id = t.id
     where t.user_id = $1 order by m.position desc limit 5`,
    [client.id],
  );
  return { client, position, args: { p_thread_id: id } };
};

const OPENING = { p_subject: 'Parking', p_body: 'Hello' };

export const writes = {
  'open a thread while asking what became of it': (world) => {
    const [client, id] = [world.pick(world.clients), { p_request_id: randomUUID() }];
    return Promise.all([
      world.call(client, 'open_thread', { ...OPENING, p_type: 'message', ...id }),
      world.call(client, 'request_outcome', id),
    ]);
  },
  'write to a client': (world) =>
    world.callOnce(world.pick(world.staff), 'open_thread_with', {
      ...OPENING,
      p_user_id: world.pick(world.clients).id,
    }),
  'send a message': async (world) => {
    const { client, args } = await aThread(world);
    await world.callOnce(world.pick([client, ...world.staff]), 'send_message', {
      ...args,
      p_body: 'Hello',
    });
  },
  'read a thread': async (world) => {
    const { client, position, args } = await aThread(world);
    await world.call(client, 'mark_thread_read', { ...args, p_position: position });
  },
  'change a thread’s status': async (world) => {
    const { position, args } = await aThread(world);
    await world.callOnce(world.pick(world.staff), 'set_thread_status', {
      ...args,
      p_status: world.pick(['open', 'answered', 'closed']),
      p_seen_position: position,
    });
  },
};

export const invariants = {
  'a thread has messages, and no more unread than staff wrote': `
    select t.id from threads t left join messages m on m.thread_id = t.id
    group by t.id having count(m.id) = 0 or t.unread_for_user > count(*) filter (where m.from_staff)`,
};
