import { randomUUID } from 'node:crypto';

import { createPerson } from '../../dev/lib/people.js';
import { countRows, createRoom, issueInvoice } from '../support/fixtures.js';

const readAhead = (person, ...reads) =>
  person.rpc('read_ahead', { p_reads: reads.map(([name, args]) => ({ name, args })) });

test('each read gives what it gives alone', async () => {
  const client = await createPerson();
  await createRoom({ equipment: ['wifi', 'Piano "droit", accordé'] });
  const reads = [
    ['invoice_detail', { p_invoice_id: (await issueInvoice(client)).id }],
    ['list_rooms', { p_date: null, p_people: 8, p_equipment: ['wifi'] }],
    ['my_documents', {}],
  ];
  const withoutClock = ({ now, ...reply }) => reply;
  expect((await readAhead(client, ...reads)).map(withoutClock)).toEqual(
    (await Promise.all(reads.map((read) => client.rpc(...read)))).map(withoutClock),
  );
});

test('it gives nothing that the caller may not read, and writes nothing', async () => {
  const [client, other] = [await createPerson(), await createPerson()];
  const replies = await readAhead(
    client,
    ['invoice_detail', { p_invoice_id: (await issueInvoice(other)).id }],
    ['staff_home'],
    ['has_due_mail'],
    ['my_profile(), public.my_profile'],
    [
      'open_thread',
      { p_type: 'message', p_subject: 'Hi', p_body: 'Hi', p_request_id: randomUUID() },
    ],
    ['my_profile'],
  );
  expect(replies).toEqual([
    null,
    null,
    null,
    null,
    null,
    expect.objectContaining({ id: client.id }),
  ]);
  expect(await countRows('threads')).toBe(0);
});

test('more than 100 reads are refused', async () => {
  await expect(
    readAhead(await createPerson(), ...Array(101).fill(['my_profile'])),
  ).rejects.toMatchObject({
    code: 'request_too_large',
  });
});
