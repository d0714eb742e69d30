import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../dev/demo/centre.js';
import { insert, setClock } from '../../dev/lib/database.js';
import { addPaperContract, logMail } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { samplePicture } from '../../dev/lib/samples.js';
import { startOnMonday } from '../support/centre.js';
import { delivered, subjectsFor } from '../support/mail.js';
import { race } from '../support/race.js';
import { download } from '../support/storage.js';

let client;
let staff;
let file;
beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
  [client, staff] = [await createPerson(), await createStaff()];
  file = await addPaperContract(staff, client);
});

const at = (time) => setClock(`2040-03-05T${time}+04:00`);
const inBatch = (addressee, sender, args) =>
  logMail(staff, addressee, sender, { p_in_batch: true, ...args });
const logged = async (sender, args) =>
  (await logMail(staff, file, sender, args)).mail.find((item) => item.sender === sender);
const addCompany = async (number, record) =>
  addPaperContract(staff, await insert('profiles', { full_name: 'Zoé Lebon', ...record }), {
    legal_name: `Letchi ${number}`,
    registration_no: number,
  });

test('a company gets one e-mail for the morning’s post, whoever finishes the batch', async () => {
  const [reachable, unreachable] = [
    await addCompany('912345675', { email: 'zoe@example.test' }),
    await addCompany('732829320'),
  ];
  await inBatch(file, null);
  await inBatch(reachable, null, { p_kind: 'parcel' });
  await inBatch(unreachable, null);
  await at('10:01');
  await inBatch(file, 'Tax <office>', { p_kind: 'registered' });
  expect(await delivered()).toEqual([]);
  expect(await staff.rpc('todays_post')).toMatchObject({ count: 4, companies_to_tell: 2 });

  const outcomes = await race(
    [staff, await createStaff()].map((who) => [who, 'finish_post_batch', {}]),
  );
  expect(outcomes.map(({ result }) => result.companies).sort()).toEqual([0, 2]);
  const mails = await delivered();
  expect(mails.map(({ to }) => to).sort()).toEqual([client.email, 'zoe@example.test']);
  expect(mails.find(({ to }) => to === client.email).text.replace(/\s+/g, ' ')).toContain(
    '2 items have arrived for Bichique Conseil. Letter Registered letter From: Tax <office>',
  );
  expect((await staff.rpc('todays_post')).companies_to_tell).toBe(0);
});

test('a batch left open goes out 15 minutes after its last entry', async () => {
  await inBatch(file, 'Bank');
  await at('10:14');
  await inBatch(file, 'CGSS');
  await at('10:28:59');
  expect(await delivered()).toEqual([]);
  await at('10:29');
  expect(await delivered()).toHaveLength(1);
  expect(await delivered()).toEqual([]);
});

test('post removed or collected before its e-mail is never announced, and later it is taken back', async () => {
  const remove = ({ id }, requestId = randomUUID()) =>
    staff.rpc('remove_post', { p_notice_id: id, p_request_id: requestId });
  await remove(await logged('Wrong company'));
  await staff.rpc('mark_mail_collected', { p_notice_id: (await logged('Taken at once')).id });
  expect(await delivered()).toEqual([]);

  const announced = await logged('Bank');
  await delivered();
  const requestId = randomUUID();
  await remove(announced, requestId);
  expect((await remove(announced, requestId)).mail).toMatchObject([{ sender: 'Taken at once' }]);
  expect(subjectsFor(await delivered(), client.email)).toEqual([
    'Correction about the post of Bichique Conseil',
  ]);
});

test('a correction changes only what was changed, and a photo is read only while it is used', async () => {
  const upload = (clientId) =>
    staff.upload('attachments', samplePicture(), { extension: 'jpg', clientId });
  const [colleague, other] = [await createStaff(), await createPerson()];
  await expect(logged('Bank', { p_photo_key: await upload(other.id) })).rejects.toMatchObject({
    code: 'file_missing',
  });
  const key = await upload(client.id);
  const item = await logged('Bank', { p_photo_key: key });
  const readers = async () =>
    (await Promise.all([client, colleague, other].map((who) => download(who, key)))).map(Boolean);
  const correct = (changes) =>
    staff.rpc('correct_post', {
      p_notice_id: item.id,
      p_kind: 'letter',
      p_sender: 'Bank',
      p_photo_key: key,
      p_was: item,
      ...changes,
    });

  await correct({ p_kind: 'parcel' });
  expect(await readers()).toEqual([true, true, false]);
  expect((await correct({ p_photo_key: null })).mail).toMatchObject([
    { kind: 'parcel', photo_key: null },
  ]);
  expect(await readers()).toEqual([false, false, false]);
  await expect(correct({ p_kind: 'registered' })).rejects.toMatchObject({ code: 'edit_clash' });
  await expect(correct({ p_kind: 'pallet' })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('marking one item keeps the order, and handing over all leaves what came meanwhile', async () => {
  for (const minute of [1, 2, 3]) {
    await at(`10:0${minute}`);
    file = await logMail(staff, file, `Sender ${minute}`);
  }
  const marked = await staff.rpc('mark_mail_collected', { p_notice_id: file.mail[0].id });
  expect(marked.mail.map(({ sender }) => sender)).toEqual(['Sender 3', 'Sender 2', 'Sender 1']);

  const late = await logged('Late');
  const after = await staff.rpc('hand_over_post', {
    p_file_id: file.id,
    p_notice_ids: marked.waiting_ids,
  });
  expect(after.waiting_ids).toEqual([late.id]);
});

test('post goes only to a running contract, and the day’s list starts at midnight on Réunion', async () => {
  const gone = await addCompany('912345675');
  await staff.rpc('end_domiciliation', { p_file_id: gone.id, p_reason: 'Moved' });
  await expect(logMail(staff, gone)).rejects.toMatchObject({ code: 'domiciliation_status' });
  expect((await staff.rpc('post_addressees', { p_search: 'boyer jerome' })).items).toMatchObject([
    { id: file.id },
  ]);

  await at('23:59:59');
  await logMail(staff, file);
  expect((await staff.rpc('todays_post')).items).toMatchObject([
    { legal_name: 'Bichique Conseil', sender: 'CGSS', has_email: true },
  ]);
  await setClock('2040-03-06T00:00:00+04:00');
  expect(await staff.rpc('todays_post')).toMatchObject({ count: 0, items: [] });
});
