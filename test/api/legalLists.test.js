import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock } from '../../dev/lib/database.js';
import { addPaperContract, createFile, logMail, sampleSiren } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { pdfPages } from '../support/pdf.js';

let client;
let staff;
let serial = 0;
beforeEach(async () => {
  await setUpCentre();
  [client, staff] = [await createPerson(), await createStaff()];
});

const on = (day, time = '00:00:00') => setClock(`${day}T${time}+04:00`);
const arrive = (name, day) =>
  addPaperContract(staff, client, {
    legal_name: name,
    activated_on: day,
    registration_no: sampleSiren((serial += 1)),
  });
const end = ({ id }) => staff.rpc('end_domiciliation', { p_file_id: id, p_reason: 'Moved' });
const due = async () => (await staff.rpc('staff_home')).due_lists;
const list = (format, kind, day) =>
  staff.invoke('domiciliation', { action: `list-${format}`, kind, day });

/** The company of each line, then the list's own columns. */
const linesOf = async (kind, day) =>
  (await list('csv', kind, day)).csv
    .split('\r\n')
    .slice(1)
    .map((line) => line.split(';'))
    .map((cells) => [cells[0], ...cells.slice(4, -3)].join(' '));

test('a quarter and a day hold exactly the companies whose dates say so', async () => {
  await on('2040-12-31');
  await arrive('Before', '2040-09-30');
  await arrive('First day', '2040-10-01');
  await end(await arrive('Came and went', '2040-11-15'));
  await end(await createFile('signed', { client, staff }, { name: 'Never activated' }));
  await on('2041-01-09');
  await arrive('New year', '2041-01-01');
  await staff.rpc('record_termination', { p_file_id: (await arrive('Leaving', '2039-01-20')).id });

  expect(await linesOf('movements')).toEqual([
    'First day Entrée 01/10/2040',
    'Came and went Entrée 15/11/2040',
    'Came and went Sortie 31/12/2040',
  ]);
  expect(await linesOf('movements', '2041-01-05')).toEqual(['New year Entrée 01/01/2041']);
  const names = async (day) => (await linesOf('present', day)).map((line) => line.slice(0, -11));
  expect(await names('2040-12-31')).toEqual(['Before', 'Came and went', 'First day', 'Leaving']);
  expect(await names()).toEqual(['Before', 'First day', 'Leaving', 'New year']);
  expect(await staff.rpc('legal_lists')).toMatchObject({
    movements: { day: '2040-10-01', arrivals: 2, departures: 1 },
    present: { day: '2041-01-01', count: 4 },
  });
  await expect(linesOf('present', '2041-01-10')).rejects.toMatchObject({ code: 'list_day' });

  const [page] = pdfPages(Buffer.from((await list('pdf', 'movements')).pdf, 'base64'));
  for (const fact of [
    '4e trimestre 2040',
    '974-2026-014',
    'Came and went, SARL',
    'Sortie 31/12/2040',
  ]) {
    expect(page).toContain(fact);
  }
});

test('Today names each list from the day it is due until it is marked as sent', async () => {
  await on('2040-12-31', '23:59:59');
  await arrive('Letchi', '2040-10-01');
  expect(await due()).toEqual([]);

  await on('2041-01-01');
  const lists = await due();
  expect(lists).toEqual([
    { kind: 'movements', day: '2040-10-01' },
    { kind: 'present', day: '2041-01-01' },
  ]);
  await staff.rpc('mark_list_sent', { p_kind: 'present', p_day: '2040-12-01' });
  expect(await due()).toEqual(lists);
  for (const { kind, day } of lists)
    await staff.rpc('mark_list_sent', { p_kind: kind, p_day: day });
  expect(await due()).toEqual([]);
});

test('post is reported after three calendar months, once for each company', async () => {
  await on('2040-07-10', '23:00:00');
  const file = await arrive('Letchi', '2040-02-01');
  await logMail(staff, file);
  await on('2040-07-20');
  await logMail(staff, file);

  await on('2040-10-09', '23:59:59');
  expect([await due(), await linesOf('uncollected')]).toEqual([[], []]);
  await on('2040-10-10');
  expect(await due()).toEqual([{ kind: 'uncollected', day: '2040-10-10' }]);
  await staff.rpc('mark_list_sent', { p_kind: 'uncollected' });

  await on('2040-10-25');
  expect([await due(), await linesOf('uncollected')]).toEqual([[], ['Letchi 2 10/07/2040']]);
});
