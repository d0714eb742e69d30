import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../dev/demo/centre.js';
import { createPerson, createRecord, createStaff } from '../../dev/lib/people.js';
import { samplePdf } from '../../dev/lib/samples.js';
import {
  openThread,
  openThreadWith,
  readThread,
  sendMessage,
  setThreadStatus,
} from '../../dev/lib/threads.js';
import { countRows } from '../support/fixtures.js';
import { CENTRE, delivered, subjectsFor } from '../support/mail.js';
import { race } from '../support/race.js';

let client;
let staff;

beforeEach(async () => {
  await setUpCentre();
  [client, staff] = await Promise.all([createPerson(), createStaff()]);
});

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

test('staff write first, once, and the client finds it unread and by e-mail', async () => {
  const args = {
    p_user_id: client.id,
    p_subject: 'Your badge',
    p_body: 'It is ready.',
    p_request_id: randomUUID(),
  };
  await race(Array(3).fill([staff, 'open_thread_with', args]));

  expect(await client.rpc('my_threads')).toMatchObject({
    unread_messages: 1,
    items: [{ status: 'answered', last_message: { preview: 'It is ready.', from_staff: true } }],
  });
  expect((await staff.rpc('staff_inbox')).items).toEqual([]);
  expect(await delivered()).toMatchObject([
    {
      to: client.email,
      subject: 'Message from the centre: Your badge',
      text: expect.stringContaining('open Messages in Varangue'),
    },
  ]);
});

test('a client without a login gets each text by e-mail, and is not sent to the app', async () => {
  const record = await createRecord({ email: 'firmin@example.test' });
  const thread = await openThreadWith(staff, record, { body: 'It is <b>ready</b>.' });
  await sendMessage(staff, thread, 'We close at five.');

  const [first, second] = await delivered();
  expect(first.text).toContain('It is <b>ready</b>.');
  expect(first.html).not.toContain('<b>ready');
  expect(second.text).toContain('We close at five.');
  for (const mail of [first, second]) {
    expect([mail.to, mail.replyTo.text]).toEqual([record.email, CENTRE]);
    expect(mail.text).toContain('reply to this e-mail');
  }
});

test('a message that nobody could read is refused', async () => {
  const record = await createRecord({ email: 'firmin@example.test' });
  const key = await staff.upload('attachments', await samplePdf(), { clientId: record.id });

  await refused(
    openThreadWith(staff, record, { attachments: [{ key, name: 'Plan.pdf' }] }),
    'attachments_need_login',
  );
  await refused(openThreadWith(staff, await createRecord()), 'client_unreachable');
  await refused(openThreadWith(staff, staff), 'thread_with_self');
  await refused(openThreadWith(staff, { id: randomUUID() }), 'not_found');
  expect(await countRows('threads')).toBe(0);
});

test('the centre is e-mailed when a client writes in an answered thread, and not again while it waits', async () => {
  const thread = await openThread(client);
  await sendMessage(client, thread);
  await sendMessage(staff, thread);
  await sendMessage(client, thread, 'And for a van?');
  await sendMessage(client, thread);

  const mails = await delivered();
  expect(subjectsFor(mails, CENTRE)).toEqual([
    'Nouveau message : Parking',
    'Nouvelle réponse : Parking',
  ]);
  expect(mails.findLast(({ to }) => to === CENTRE).text).toContain('And for a van?');
});

test('a thread does not leave the queue over a message that staff have not seen', async () => {
  const thread = await openThread(client);
  const [seen] = (await readThread(staff, thread)).items;
  const news = await sendMessage(client, thread);

  await refused(setThreadStatus(staff, thread, 'closed', seen), 'thread_has_news');
  await refused(setThreadStatus(staff, thread, 'answered', seen), 'thread_has_news');
  expect(await countRows(`threads where status = 'open'`)).toBe(1);

  await sendMessage(await createStaff(), thread);
  expect(await setThreadStatus(staff, thread, 'closed', news)).toMatchObject({ status: 'closed' });
});
