import { setUpCentre } from '../../dev/demo/centre.js';
import { insert, one, setClock, sql } from '../../dev/lib/database.js';
import { addPaperContract, createFile, uploadContract } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { countRows } from '../support/fixtures.js';
import { pdfPages } from '../support/pdf.js';
import { download } from '../support/storage.js';

let record;
let staff;
const on = (day) => setClock(`${day}T00:00:00+04:00`);
beforeEach(async () => {
  await setUpCentre();
  await on('2041-01-09');
  [record, staff] = [await insert('profiles', { full_name: 'Jérôme Boyer' }), await createStaff()];
});

const invoiced = async () =>
  (await sql('select service_date, total_ht_cents from invoices order by position')).map(
    Object.values,
  );
const correct = (file, changes) =>
  staff.rpc('correct_paper_contract', {
    p_file_id: file.id,
    p_contract: { ...file, ...changes },
    p_was: file,
  });
const runJobsOn = (day) => on(day).then(() => runJobs());

test('a client with no login is domiciled from today, certified, and leaves by a letter', async () => {
  const file = await addPaperContract(staff, record, {
    activated_on: '2041-01-09',
    legal_form: null,
  });
  expect(file).toMatchObject({ status: 'active', next_renewal: '2041-02-09' });
  expect(await invoiced()).toEqual([['2041-01-09', 3500]]);
  await expect(addPaperContract(staff, record)).rejects.toMatchObject({
    code: 'company_already_domiciled',
  });

  const { key } = await staff.invoke('domiciliation', { action: 'certificate', fileId: file.id });
  expect(pdfPages(await download(staff, key))[0]).toContain('Bichique Conseil SIREN 800 000 002');

  expect((await staff.rpc('record_termination', { p_file_id: file.id })).ends_on).toBe(
    '2041-04-08',
  );
  await runJobsOn('2041-04-09');
  expect(await one('select status from domiciliation_files')).toEqual({ status: 'ended' });
  expect(await invoiced()).toHaveLength(3);
});

test('the client reads the paper copy, until staff replace it', async () => {
  const client = await createPerson();
  const file = await addPaperContract(staff, client);
  const attach = async (target) => {
    const key = await uploadContract(staff, target);
    await staff.rpc('attach_paper_copy', { p_file_id: target.id, p_key: key });
    return key;
  };
  const [first, second] = [await attach(file), await attach(file)];
  expect([await download(client, first), await download(client, second)].map(Boolean)).toEqual([
    false,
    true,
  ]);

  const signedOnline = await createFile('active', { client, staff });
  await expect(attach(signedOnline)).rejects.toMatchObject({ code: 'contract_fixed' });
  await expect(correct(signedOnline, { price_cents: 1 })).rejects.toMatchObject({
    code: 'contract_fixed',
  });
});

test('a correction keeps the renewal day and never invoices a period twice', async () => {
  const opened = await addPaperContract(staff, record, {
    activated_on: '2039-06-03',
    next_renewal: '2041-01-31',
    price_cents: 350000,
  });
  await runJobsOn('2041-01-31');
  const corrected = await correct(opened, { price_cents: 3500 });
  await expect(correct(corrected, { next_renewal: '2041-02-15' })).rejects.toMatchObject({
    code: 'renewal_invoiced',
  });
  await runJobsOn('2041-03-31');
  expect(await invoiced()).toEqual([
    ['2041-01-31', 350000],
    ['2041-02-28', 3500],
    ['2041-03-31', 3500],
  ]);
});

test('a contract entered by mistake is removed without a trace, until it is invoiced', async () => {
  const remove = ({ id }) => staff.rpcOnce('remove_paper_contract', { p_file_id: id });
  const client = await createPerson();
  await remove(await addPaperContract(staff, client));
  expect([await countRows('domiciliation_files'), await countRows('private.outbox')]).toEqual([
    0, 0,
  ]);
  expect((await client.rpc('my_profile')).roles).toEqual(['visitor']);

  const billed = await addPaperContract(staff, client, { next_renewal: '2041-01-09' });
  await expect(remove(billed)).rejects.toMatchObject({ code: 'contract_fixed' });
});
