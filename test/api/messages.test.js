import { randomUUID } from 'node:crypto';

import { one, setClock, shiftClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { samplePdf } from '../../dev/lib/samples.js';
import { runJobs } from '../../dev/lib/stack.js';
import { openThread, readThread, sendMessage, setThreadStatus } from '../../dev/lib/threads.js';
import { countRows } from '../support/fixtures.js';
import { race } from '../support/race.js';
import { download } from '../support/storage.js';

let client;
let staff;

beforeEach(async () => {
  [client, staff] = await Promise.all([createPerson(), createStaff()]);
});

const stateOf = ({ id }) =>
  one('select status, unread_for_user as unread from threads where id = $1', [id]);

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

const sending = (person, thread, requestId = randomUUID()) => [
  person,
  'send_message',
  { p_thread_id: thread.id, p_body: 'Hello', p_request_id: requestId },
];

const attachment = async (person, clientId = person.id, folder = 'attachments') => ({
  key: await person.upload(folder, await samplePdf(), { clientId }),
  name: 'Devis n°2.pdf',
});

const everyPage = async (load) => {
  const pages = [await load()];
  while (pages.at(-1).next) pages.push(await load(pages.at(-1).next));
  return pages.map((page) => page.items);
};

test('a staff reply answers the thread, reading clears the count, and a client reply reopens it', async () => {
  const thread = await openThread(client);
  await sendMessage(staff, await openThread(client));
  expect(await stateOf(thread)).toEqual({ status: 'open', unread: 0 });

  expect(await sendMessage(staff, thread, 'Yes, number 4.')).toMatchObject({ from_staff: true });
  await readThread(staff, thread);
  expect(await stateOf(thread)).toEqual({ status: 'answered', unread: 1 });
  expect(await client.rpc('my_threads')).toMatchObject({
    unread_messages: 2,
    items: [{ id: thread.id, last_message: { preview: 'Yes, number 4.', from_staff: true } }, {}],
  });

  expect(await readThread(client, thread)).toMatchObject({
    unread_messages: 1,
    items: [{ author_name: 'Nadia Payet' }, { author_name: 'Camille Hoarau' }],
  });
  expect(await sendMessage(client, thread)).toMatchObject({ from_staff: false });
  expect(await stateOf(thread)).toEqual({ status: 'open', unread: 0 });
});

test('replies stay unread until the client says that they have them, and later ones after that', async () => {
  const thread = await openThread(client);
  await sendMessage(staff, thread);
  const args = { p_thread_id: thread.id };
  const [latest, first] = (await client.rpc('read_thread', { ...args, p_mark_read: false })).items;
  await sendMessage(staff, thread);
  expect((await stateOf(thread)).unread).toBe(2);

  for (const { position } of [latest, first]) {
    expect(await client.rpc('mark_thread_read', { ...args, p_position: position })).toEqual({
      thread: { id: thread.id, unread_for_user: 1 },
      unread_messages: 1,
    });
  }
});

test('ten simultaneous staff replies raise the unread count by ten', async () => {
  const thread = await openThread(client);
  const team = await Promise.all(Array.from({ length: 10 }, () => createStaff()));

  const outcomes = await race(team.map((member) => sending(member, thread)));

  expect(outcomes.filter(({ code }) => code)).toEqual([]);
  expect(await stateOf(thread)).toEqual({ status: 'answered', unread: 10 });
  const times = (await readThread(client, thread)).items.map(({ sent_at: at }) => Date.parse(at));
  expect(times).toEqual([...times].sort((a, b) => b - a));
});

test('the same request sent five times at once makes one message and one mail', async () => {
  const thread = await openThread(client);
  const outcomes = await race(Array(5).fill(sending(staff, thread)));

  expect(new Set(outcomes.map(({ result }) => result.id)).size).toBe(1);
  expect(await stateOf(thread)).toEqual({ status: 'answered', unread: 1 });
  expect(await countRows(`private.outbox where kind = 'staff_reply'`)).toBe(1);
});

test('a client cannot post as staff or into another’s thread', async () => {
  const thread = await openThread(client);
  const forged = { thread_id: thread.id, author_id: staff.id, from_staff: true, body: 'Forged' };

  expect((await client.supabase.from('messages').insert(forged)).error.code).toBe('42501');
  await refused(sendMessage(await createPerson(), thread), 'not_found');
  expect(await sql('select from_staff from messages')).toEqual([{ from_staff: false }]);
});

test('a closed thread takes no message until staff reopen it', async () => {
  const thread = await openThread(client);
  await setThreadStatus(staff, thread, 'closed');

  expect((await readThread(client, thread)).thread.can_reply).toBe(false);
  await refused(sendMessage(client, thread), 'thread_closed');
  await refused(sendMessage(staff, thread), 'thread_closed');

  await setThreadStatus(staff, thread, 'open');
  await sendMessage(client, thread);
  expect(await countRows('messages')).toBe(2);
});

test('messages that race a closing never reopen the thread', async () => {
  const thread = await openThread(client);
  const closing = { p_thread_id: thread.id, p_status: 'closed', p_request_id: randomUUID() };

  const outcomes = await race([
    sending(client, thread),
    [staff, 'set_thread_status', closing],
    ...Array.from({ length: 5 }, () => sending(client, thread)),
  ]);

  expect(outcomes.filter(({ code }) => code && code !== 'thread_closed')).toEqual([]);
  expect((await stateOf(thread)).status).toBe('closed');
});

test('a staff member is the client of their own thread', async () => {
  const thread = await openThread(staff);
  expect(await sendMessage(staff, thread)).toMatchObject({ from_staff: false });
  expect(await stateOf(thread)).toEqual({ status: 'open', unread: 0 });

  await sendMessage(await createStaff(), thread);
  expect(await stateOf(thread)).toEqual({ status: 'answered', unread: 1 });
  expect((await readThread(staff, thread)).thread).toMatchObject({
    is_mine: true,
    unread_for_user: 0,
  });
});

test('a body has 1 to 2,000 characters and a subject 1 to 120', async () => {
  const thread = await openThread(client, { subject: 'é'.repeat(120), body: '🌋'.repeat(2000) });

  await refused(sendMessage(client, thread, ' \n '), 'text_required');
  await refused(sendMessage(client, thread, 'a'.repeat(2001)), 'text_too_long');
  await refused(openThread(client, { body: '' }), 'text_required');
  await refused(openThread(client, { subject: ' ' }), 'text_required');
  await refused(openThread(client, { subject: 'a'.repeat(121) }), 'text_too_long');
  expect([await countRows('threads'), await countRows('messages')]).toEqual([1, 1]);
});

test('a message takes up to three real uploads from the client’s attachments', async () => {
  const thread = await openThread(client);
  const send = (attachments) => sendMessage(client, thread, 'See attached', attachments);
  const files = await Promise.all(Array.from({ length: 4 }, () => attachment(client)));

  await refused(send(files), 'too_many_attachments');
  await refused(send(files[0]), 'invalid_input');
  await refused(send([await attachment(await createPerson())]), 'file_missing');
  await refused(send([await attachment(client, client.id, 'documents')]), 'file_missing');

  const three = files.slice(1);
  expect(await send(three)).toMatchObject({
    attachment_keys: three.map(({ key }) => key),
    attachments: three.map((file) => ({ ...file, mime: 'application/pdf' })),
  });
});

test('both sides can open an attachment once it is sent, and it is kept', async () => {
  const [fromClient, fromStaff] = [await attachment(client), await attachment(staff, client.id)];
  const [colleague, stranger] = [await createStaff(), await createPerson()];
  expect(await download(staff, fromClient.key)).toBeNull();

  const thread = await openThread(client, { attachments: [fromClient] });
  await sendMessage(staff, thread, 'Our quote', [fromStaff]);
  await shiftClock('40 days');
  await runJobs();

  for (const { key } of [fromClient, fromStaff]) {
    expect(await download(client, key)).not.toBeNull();
    expect(await download(colleague, key)).not.toBeNull();
    expect(await download(stranger, key)).toBeNull();
  }
});

test('the inbox puts the longest wait first, and writing again keeps one’s place', async () => {
  const subjectsOf = async (status) =>
    (await staff.rpc('staff_inbox', { p_status: status })).items.map(({ subject }) => subject);
  const first = await openThread(client, { subject: 'First' });
  const second = await openThread(client, { subject: 'Second' });
  await openThread(client, { subject: 'Third' });

  await sendMessage(client, first);
  expect(await subjectsOf('open')).toEqual(['First', 'Second', 'Third']);

  await sendMessage(staff, first);
  await sendMessage(staff, second);
  expect(await subjectsOf('answered')).toEqual(['Second', 'First']);

  await sendMessage(client, first);
  await setThreadStatus(staff, second, 'closed');
  expect(await subjectsOf('open')).toEqual(['Third', 'First']);
  expect(await subjectsOf('closed')).toEqual(['Second']);
});

test('lists page without loss or repeat when every thread has the same time', async () => {
  await sql(
    `insert into threads (user_id, type, subject, status)
     select $1, 'message', 'Subject', status from generate_series(1, 35), unnest('{open,closed}'::thread_status[]) status`,
    [client.id],
  );
  const lists = [
    [client, 'my_threads', {}, [30, 30, 10]],
    [staff, 'staff_inbox', { p_status: 'open' }, [30, 5]],
    [staff, 'staff_inbox', { p_status: 'closed' }, [30, 5]],
    [staff, 'my_threads', {}, [0]],
  ];
  for (const [person, name, args, sizes] of lists) {
    const pages = await everyPage((after) => person.rpc(name, { ...args, p_after: after }));
    expect(pages.map((page) => page.length)).toEqual(sizes);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(pages.flat().length);
  }
});

test('a long thread pages back in order, and an old page marks nothing as read', async () => {
  await setClock('2027-03-10T08:00:00Z');
  const thread = await openThread(client, { body: '0' });
  for (let number = 1; number < 35; number += 1) await sendMessage(staff, thread, `${number}`);

  const pages = await everyPage((after) => readThread(staff, thread, after));
  expect(pages.flat().map(({ body }) => Number(body))).toEqual([...Array(35).keys()].reverse());

  await readThread(client, thread, (await readThread(staff, thread)).next);
  expect((await stateOf(thread)).unread).toBe(34);
});

test('threads and messages have an hourly limit', async () => {
  const thread = await openThread(client);
  await sendMessage(client, thread);
  await sql(
    `update private.rate_windows set uses = case action when 'open_thread' then 29 else 299 end`,
  );
  const writes = [() => openThread(client), () => sendMessage(client, thread)];

  for (const write of writes) {
    await write();
    await refused(write(), 'rate_limited');
  }
  await shiftClock('61 minutes');
  for (const write of writes) await expect(write()).resolves.toHaveProperty('id');
});

test('replies outlive their author, and threads go with their client', async () => {
  const thread = await openThread(client);
  const leaver = await createStaff();
  await sendMessage(leaver, thread);

  await sql('delete from auth.users where id = $1', [leaver.id]);
  expect((await readThread(client, thread)).items[0]).toMatchObject({
    from_staff: true,
    author_name: null,
  });

  await sql('delete from auth.users where id = $1', [client.id]);
  expect([await countRows('threads'), await countRows('messages')]).toEqual([0, 0]);
});
