import { one, setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import {
  accept,
  applicationFor,
  apply,
  createEvent,
  hold,
  postponement,
  statusOnMap,
  storedSpot,
  withdraw,
} from '../support/popup.js';
import { race } from '../support/race.js';
import { download } from '../support/storage.js';

let client;
let staff;
let spots;
beforeEach(async () => {
  await startOnMonday();
  [client, staff, { spots }] = [await createPerson(), await createStaff(), await createEvent()];
});

const decide = (name, { id }) => staff.rpc(name, { p_application_id: id, p_reason: 'No room' });

test('one client submitting for two spots at once makes one application', async () => {
  const outcomes = await race(
    [spots.A1, spots.B3].map((spot) => [client, 'submit_application', applicationFor(spot)]),
  );
  expect(outcomes.map(({ code }) => code).sort()).toEqual(['already_applied', undefined]);
  expect([await countRows('applications'), await countRows(`spots where status = 'held'`)]).toEqual(
    [1, 1],
  );
});

test('two staff and the client acting at once give one outcome and at most one invoice', async () => {
  const colleague = await createStaff();
  for (const [round, spot] of Object.values(spots).entries()) {
    const owner = await createPerson();
    const target = { p_application_id: (await apply(owner, spot)).id };
    const calls = [
      [staff, 'accept_application', target],
      [colleague, 'accept_application', target],
      [owner, 'withdraw_application', target],
      [colleague, 'reject_application', { ...target, p_reason: 'Full' }],
    ];
    const outcomes = await race([...calls.slice(round % 4), ...calls.slice(0, round % 4)]);

    const { status } = await one('select status from applications where user_id = $1', [owner.id]);
    const told = new Set(outcomes.map(({ result, code }) => result?.status ?? code));
    expect(told).toEqual(new Set([status, 'application_changed']));
    expect([
      await countRows('invoices where user_id = $1', [owner.id]),
      (await storedSpot(spot)).status,
    ]).toEqual(status === 'accepted' ? [1, 'allocated'] : [0, 'available']);
  }
});

test('accepting allocates and invoices; cancelling credits and frees the spot', async () => {
  const accepted = await accept(staff, await apply(client, spots.B3));
  expect(accepted.invoice).toMatchObject({ total_ttc_cents: 4883, due_date: '2040-03-12' });
  expect(await statusOnMap(client, spots.B3)).toBe('allocated');
  expect((await client.rpc('my_profile')).roles).toEqual(['exhibitor']);
  await expect(withdraw(client, accepted)).rejects.toMatchObject({ code: 'application_changed' });
  await expect(hold(client, spots.A1)).rejects.toMatchObject({ code: 'already_applied' });

  await decide('cancel_allocation', accepted);
  expect(await decide('cancel_allocation', accepted)).toMatchObject({
    standing: 'cancelled',
    invoice: { status: 'void' },
  });
  expect(await sql('select reason from credit_notes')).toEqual([{ reason: 'No room' }]);
  expect((await apply(client, spots.B3)).status).toBe('pending');
});

test('the deadline stops holds and submissions, not withdrawals or decisions', async () => {
  await setClock('2040-03-25T18:00:00+04:00');
  const [leaver, late] = [await createPerson(), await createPerson()];
  const [kept, left] = [await apply(client, spots.A1), await apply(leaver, spots.A2)];

  await setClock('2040-03-25T18:00:01+04:00');
  for (const attempt of [hold, apply]) {
    await expect(attempt(late, spots.B3)).rejects.toMatchObject({ code: 'deadline_passed' });
  }
  await setClock('2040-04-01T10:00:00+04:00');
  expect((await withdraw(leaver, left)).status).toBe('withdrawn');
  expect((await accept(staff, kept)).invoice.due_date).toBe('2040-04-04');
});

test('a rejection needs a reason, which the client reads, and frees the spot', async () => {
  const application = await apply(client, spots.B3);
  await expect(
    staff.rpc('reject_application', { p_application_id: application.id, p_reason: ' ' }),
  ).rejects.toMatchObject({ code: 'text_required' });
  await decide('reject_application', application);

  expect((await client.rpc('my_applications')).items).toMatchObject([
    { standing: 'rejected', staff_reason: 'No room', can_withdraw: false, invoice: null },
  ]);
  expect(await statusOnMap(client, spots.B3)).toBe('available');
});

test('a refused submission names its cause and keeps the hold', async () => {
  await hold(client, spots.B3);
  const foreign = await addDocument(await createPerson());
  for (const [code, args] of [
    ['text_required', { p_brand_name: '  ' }],
    ['text_too_long', { p_description: 'é'.repeat(501) }],
    ['spot_price_changed', { p_price_cents: 100 }],
    ['document_missing', { p_document_ids: [foreign.id] }],
  ]) {
    await expect(apply(client, spots.B3, args)).rejects.toMatchObject({ code });
  }
  expect((await storedSpot(spots.B3)).held_by).toBe(client.id);
  expect(await download(staff, foreign.file_key)).toBeNull();
  expect((await apply(client, spots.B3, { p_description: '🌺'.repeat(500) })).status).toBe(
    'pending',
  );
});

test('staff review the file that was submitted, whatever becomes of the document', async () => {
  const document = await addDocument(client, { name: 'Insurance.pdf' });
  const original = await download(client, document.file_key);
  const application = await apply(client, spots.B3, { p_document_ids: [document.id] });
  const remove = () => client.rpcOnce('delete_document', { p_document_id: document.id });
  await expect(remove()).rejects.toMatchObject({ message: 'Used in an application' });

  await client.rpcOnce('save_document', {
    p_document_id: document.id,
    p_type: 'other',
    p_name: 'Other.pdf',
    p_file_key: await client.upload('documents', await samplePdf('Other')),
  });
  await accept(staff, application);
  await remove();
  const { documents } = await staff.rpc('staff_application', { p_application_id: application.id });
  expect(documents).toMatchObject([{ name: 'Insurance.pdf' }]);
  expect(await download(staff, documents[0].file_key)).toEqual(original);
});

test('a market that is over accepts nobody, and its pending application says so', async () => {
  const application = await apply(client, spots.B3);
  await setClock('2040-04-06T00:00:00+04:00');
  await expect(accept(staff, application)).rejects.toMatchObject({ code: 'event_over' });
  expect((await client.rpc('my_applications')).items).toMatchObject([
    { status: 'pending', standing: 'lapsed' },
  ]);
  expect(await countRows('invoices')).toBe(0);
});

test('a required document that is missing, or expires before the last day, is named', async () => {
  const event = await createEvent({ required_documents: '{id_card,liability_insurance}' });
  const identity = await addDocument(client, { type: 'id_card' });
  const insured = (expiresOn) =>
    addDocument(client, { type: 'liability_insurance', name: 'RC Pro.pdf', expiresOn });
  const send = (...documents) =>
    apply(client, event.spots.A1, { p_document_ids: documents.map(({ id }) => id) });

  await expect(send(identity)).rejects.toMatchObject({
    code: 'required_document_missing',
    details: { type: 'liability_insurance' },
  });
  const short = await insured('2040-04-04');
  await expect(send(identity, short)).rejects.toMatchObject({
    code: 'required_document_expires',
    details: { name: 'RC Pro.pdf', expires_on: '2040-04-04' },
  });
  const { id } = await send(identity, short, await insured('2040-04-05'));

  await staff.rpc('reschedule_event', postponement(event));
  expect((await staff.rpc('staff_application', { p_application_id: id })).document_faults).toEqual([
    { type: 'liability_insurance', name: 'RC Pro.pdf', expires_on: '2040-04-05' },
  ]);
});
