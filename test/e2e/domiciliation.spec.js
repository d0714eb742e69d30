import { setUpCentre } from '../../dev/demo/centre.js';
import { one, setClock, sql } from '../../dev/lib/database.js';
import {
  addPaperContract,
  addRequiredDocuments,
  approveFile,
  createFile,
  logMail,
} from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import { runJobs } from '../../dev/lib/stack.js';
import { TEST_CARDS, withProcessor } from '../../dev/processor/index.js';
import {
  answering,
  button,
  card,
  chooseFile,
  field,
  openApp,
  radio,
  text,
} from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import { altered } from '../support/pdf.js';
import { drawOn } from '../support/signature.js';
import { confirmThroughFaults, submitThroughFaults } from './support/faults.js';
import { fillIn } from './support/forms.js';
import { payWith } from './support/payment.js';
import { expect, test } from './support/test.js';

const COMPANY = {
  'Legal name': 'Vanille Bourbon',
  'Legal form': 'SAS',
  Manager: 'Camille Hoarau',
  'SIREN or SIRET': '732 829 320 00074',
};

const openCentre = async () => {
  await setUpCentre();
  await startOnMonday();
  return { client: await createPerson(), staff: await createStaff() };
};

const continueTo = async (page, title) => {
  await button(page, 'Continue').click();
  await text(page, title).waitFor();
};

test('acceptance 7: a file without an ID document cannot be submitted, and says so', async ({
  page,
}) => {
  const { client } = await openCentre();
  await addDocument(client, { type: 'registration_extract' });
  await openApp(page, client, '/domiciliation');
  await button(page, 'Domicile my company').click();
  await fillIn(page, { ...COMPANY, 'SIREN or SIRET': '732 829 320 00079' });
  await continueTo(page, 'This number’s check digit is wrong. Look for a typing mistake.');
  await fillIn(page, COMPANY);
  await continueTo(page, 'Choose your plan');
  await expect(radio(page, 'Yearly')).toContainText('Save €78.00');
  await continueTo(page, 'Your documents');
  await continueTo(page, 'Missing document: ID document.');
  await expect(button(page, 'Submit for review')).toBeDisabled();

  await button(page, 'Complete my documents').click();
  await button(page, 'Add an ID document').click();
  await chooseFile(page, { name: 'Passport.pdf', buffer: await samplePdf() });
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Passport.pdf' })).toBeChecked();
  await button(page, 'Continue').click();
  await expect(button(page, 'Submit for review')).toBeEnabled();
});

test('a file goes from draft to rejected, signed, active, suspended and active again', async ({
  page,
  secondPhone: desk,
}) => {
  test.slow();
  const { client, staff } = await openCentre();
  await addRequiredDocuments(client);
  const step = (request, label) =>
    submitThroughFaults(page, { request, submit: button(page, label) });

  await openApp(page, client, '/domiciliation/company');
  await fillIn(page, COMPANY);
  await step('save_domiciliation_company', 'Continue');
  await text(page, 'Choose your plan').waitFor();
  await page.goto('/domiciliation');
  await card(page, 'Step 2 of 4').click();
  await step('save_domiciliation_plan', 'Continue');
  await text(page, 'Your documents').waitFor();
  await step('save_domiciliation_documents', 'Continue');
  await step('submit_domiciliation', 'Submit for review');
  await expect(text(page, 'Submitted')).toBeVisible();

  await openApp(desk, staff, '/staff/domiciliation');
  await card(desk, 'Vanille Bourbon').click();
  await button(desk, 'Reject').click();
  await confirmThroughFaults(desk, 'reject_domiciliation', 'Reject the file', {
    Reason: 'It is a SARL',
  });

  await page.reload();
  await expect(page.getByText('It is a SARL')).toBeVisible();
  await button(page, 'Correct my file').click();
  await card(page, /^Edit: .*company/i).click();
  await field(page, 'Legal form').fill('SARL');
  await button(page, 'Continue').click();
  await button(page, 'Submit for review').click();
  await expect(text(page, 'Submitted')).toBeVisible();

  await desk.reload();
  await expect(text(desk, 'It is a SARL')).toBeVisible();
  await expect(text(desk, 'Legal form: SARL instead of SAS')).toBeVisible();
  await button(desk, 'Approve').click();
  await chooseFile(desk, {
    name: 'Locked.pdf',
    buffer: await altered(await samplePdf(), (pdf) => pdf.encrypt({ userPassword: 'secret' })),
  });
  await button(desk, 'Send for signature').click();
  await expect(desk.getByText('This PDF needs a password to open')).toBeVisible();
  await button(desk, 'Remove Locked.pdf').click();
  await chooseFile(desk, { name: 'Contract.pdf', buffer: await samplePdf() });
  await text(desk, 'Contract.pdf').waitFor();
  await confirmThroughFaults(desk, 'domiciliation', 'Send for signature');

  await page.reload();
  await button(page, 'Read and sign the contract').click();
  await button(page, 'Sign this contract').click();
  await drawOn(page.getByLabel('Signature pad'));
  await button(page, 'Clear').click();
  await button(page, 'Sign').click();
  await expect(text(page, 'Draw your signature in the frame.')).toBeVisible();
  await expect(text(page, 'Tick the box to accept the contract.')).toBeVisible();
  await page.getByRole('checkbox').click();
  await drawOn(page.getByLabel('Signature pad'));
  await confirmThroughFaults(page, 'domiciliation', 'Sign');
  await expect(text(page, 'Signed')).toBeVisible();

  await desk.reload();
  await button(desk, 'Activate').click();
  await confirmThroughFaults(desk, 'domiciliation', 'Activate and invoice');
  await expect(text(desk, 'Renews on 5 Apr 2040')).toBeVisible();

  await setClock('2040-03-28T06:00:00Z');
  await runJobs();
  await withProcessor(async () => {
    await page.reload();
    await expect(text(page, 'Suspended for late payment')).toBeVisible();
    await button(page, 'Pay invoice F-2040-00001').click();
    await button(page, 'Pay €42.32').click();
    await payWith(page, TEST_CARDS.success);
    await expect(page.getByText(/^Reference /)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
  await button(page, 'Back').click();
  await expect(text(page, 'Active')).toBeVisible();
  await card(page, 'Domiciliation certificate').click();
  await expect(page.frameLocator('iframe:visible').locator('canvas')).toHaveCount(1);
  expect(await sql('select legal_form, status from domiciliation_files')).toEqual([
    { legal_form: 'SARL', status: 'active' },
  ]);
  expect(await countRows('invoices')).toBe(1);
});

test('a contract replaced while the client reads it must be opened before signing', async ({
  page,
}) => {
  const people = await openCentre();
  const file = await createFile('approved', people);
  await openApp(page, people.client, `/domiciliation/${file.id}/contract`);
  await button(page, 'Sign this contract').click();
  await drawOn(page.getByLabel('Signature pad'));
  await page.getByRole('checkbox').click();
  await approveFile(people.staff, file, await samplePdf('Second version', 3));

  await button(page, 'Sign').click();
  await button(page, 'Open the new contract').click();
  await expect(page.frameLocator('iframe').locator('canvas')).toHaveCount(3);
  expect(await one('select status from domiciliation_files')).toEqual({ status: 'approved' });
});

test('post, notice and the end of a contract each happen once through faults', async ({
  page,
  secondPhone: desk,
}) => {
  const people = await openCentre();
  const { id } = await createFile('active', people);
  await openApp(desk, people.staff, `/staff/domiciliation/${id}`);
  await button(desk, 'Log post').click();
  await confirmThroughFaults(desk, 'log_mail_notice', 'Letter', { Sender: 'Urssaf' });

  await openApp(page, people.client);
  await card(page, 'Post is waiting for you').click();
  await expect(text(page, 'Urssaf')).toHaveCount(1);
  await submitThroughFaults(desk, {
    request: 'mark_mail_collected',
    submit: button(desk, 'Mark collected: Urssaf'),
  });
  await expect(text(desk, 'Collected 5 Mar')).toBeVisible();

  await card(page, 'Give notice').click();
  await confirmThroughFaults(page, 'give_domiciliation_notice', 'Confirm my notice');
  await expect(text(page, 'Notice given: the contract ends on 4 Jun 2040')).toBeVisible();
  await card(page, 'Withdraw my notice').click();
  await confirmThroughFaults(page, 'withdraw_domiciliation_notice', 'Keep my address');
  await expect(card(page, 'Give notice')).toBeVisible();

  await button(desk, 'End the contract').click();
  await confirmThroughFaults(desk, 'end_domiciliation', 'End it today', {
    Reason: 'Company closed',
  });
  await expect(text(desk, 'The contract ended on 5 Mar 2040')).toBeVisible();
});

test('a draft is deleted through faults, and its documents stay', async ({ page }) => {
  const { client } = await openCentre();
  await openApp(
    page,
    client,
    `/domiciliation/${(await createFile('draft', { client })).id}/review`,
  );
  await button(page, 'Delete this file').click();
  await confirmThroughFaults(page, 'delete_domiciliation', 'Delete');
  await expect(button(page, 'Domicile my company')).toBeVisible();
  expect([await countRows('domiciliation_files'), await countRows('documents')]).toEqual([0, 2]);
});

test('a contract that failed to load cannot be signed', async ({ page }) => {
  const people = await openCentre();
  const { id } = await createFile('approved', people);
  await page.route('**/storage/**', (route) => route.abort());
  await openApp(page, people.client, `/domiciliation/${id}/contract`);
  await button(page, 'Try again').waitFor();
  await expect(button(page, 'Sign this contract')).toBeDisabled();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Sign this contract')).toBeEnabled();
});

test('a founder with no SIREN sends the team a ready message', async ({ page }) => {
  await openApp(page, (await openCentre()).client, '/domiciliation/company');
  await fillIn(page, { 'Legal name': 'Vanille Bourbon', 'Legal form': 'SAS' });
  await button(page, 'No SIREN yet?').click();
  await button(page, 'Write to the team').click();
  await button(page, 'Send').click();
  await expect
    .poll(async () => (await one('select body from messages'))?.body)
    .toContain('a company (Vanille Bourbon SAS) and have no SIREN yet');
});

test('a suspended dossier shows its last day, and takes a new ID from its Home alert', async ({
  page,
}) => {
  const { client, staff } = await openCentre();
  const target = { p_file_id: (await addPaperContract(staff, client)).id };
  await staff.rpc('record_id_expiry', { ...target, p_expires_on: '2040-03-01' });
  await staff.rpc('record_termination', target);
  await sql(`update domiciliation_files set status = 'suspended'`);

  await openApp(page, client);
  await card(page, 'Send a new ID document').click();
  await expect(text(page, 'Suspended for late payment')).toBeVisible();
  await expect(text(page, 'Notice given: the contract ends on 30 Mar 2040')).toBeVisible();

  await button(page, 'Send an ID document').click();
  await button(page, 'Add an ID document').click();
  await chooseFile(page, { name: 'Passport.pdf', buffer: await samplePdf() });
  await button(page, 'Save').click();
  await expect(radio(page, 'Passport.pdf')).toBeChecked();
  await confirmThroughFaults(page, 'send_domiciliation_id', 'Send to the team');
  await expect(button(page, 'Send an ID document')).toHaveCount(0);
  expect((await one('select documents from domiciliation_files')).documents).toHaveLength(1);
});

test('a status, a plan and a kind of post from a newer server show as they are', async ({
  page,
}) => {
  const { client, staff } = await openCentre();
  const file = await logMail(staff, await addPaperContract(staff, client));
  const news = { status: 'on_hold', plan: 'weekly', mail: [{ ...file.mail[0], kind: 'pallet' }] };
  await answering('domiciliation_file', (reply) => ({ ...reply, ...news }))(page);
  await openApp(page, staff, `/staff/domiciliation/${file.id}`);
  for (const words of ['On hold', 'Weekly', 'Pallet'])
    await expect(page.getByText(words).first()).toBeVisible();
});
