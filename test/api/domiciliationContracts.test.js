import { createHash } from 'node:crypto';

import { setUpCentre } from '../../dev/demo/centre.js';
import { one } from '../../dev/lib/database.js';
import {
  activateFile,
  approveFile,
  createFile,
  draftFile,
  rejectFile,
  signFile,
  submitFile,
} from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { samplePdf } from '../../dev/lib/samples.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import { pdfPages } from '../support/pdf.js';
import { download } from '../support/storage.js';

let client;
let staff;
beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
  [client, staff] = [await createPerson(), await createStaff()];
});

const paperOf = async ({ id }, action) => {
  const { key } = await client.invoke('domiciliation', { action, fileId: id });
  return pdfPages(await download(client, key));
};

test('signing is refused in every state but approved', async () => {
  const expectRefusal = (file) =>
    expect(signFile(client, file)).rejects.toMatchObject({
      code: 'domiciliation_status',
      details: { status: file.status },
    });
  const draft = await draftFile(client);
  await expectRefusal(draft);
  await expectRefusal(await submitFile(client, draft));
  await expectRefusal(await rejectFile(staff, draft));
  await submitFile(client, draft);
  await expectRefusal(await signFile(client, await approveFile(staff, draft)));
  await expectRefusal(await activateFile(staff, draft));
  await expectRefusal(
    await staff.rpc('end_domiciliation', { p_file_id: draft.id, p_reason: 'Moved' }),
  );
  expect(await countRows(`storage.objects where name like '%/signatures/%'`)).toBe(1);
});

test('signing needs ink, the consent and the contract that is current', async () => {
  const opened = await createFile('approved', { client, staff });
  const current = await approveFile(staff, opened, await samplePdf('Second version'));
  for (const [code, file, changes] of [
    ['contract_replaced', opened],
    ['signature_empty', current, { signature: '' }],
    ['signature_empty', current, { signature: 'M10 10L11 11' }],
    ['invalid_input', current, { signature: '<script>' }],
    ['consent_required', current, { consentLanguage: null }],
  ]) {
    await expect(signFile(client, file, changes)).rejects.toMatchObject({ code });
  }
  expect((await signFile(client, current)).status).toBe('signed');
});

test('the signed copy is the contract plus a page of evidence', async () => {
  const contract = await samplePdf('Contrat Vanille', 2);
  const sha256 = createHash('sha256').update(contract).digest('hex');
  const { id } = await approveFile(staff, await createFile('submitted', { client }), contract);
  const file = await client.rpc('domiciliation_file', { p_file_id: id });
  await signFile(client, file);

  expect(await one('select * from domiciliation_files')).toMatchObject({
    signer_name: 'Camille Hoarau',
    signer_email: client.email,
    signed_at: new Date('2040-03-05T06:00:00Z'),
    consent_text: file.consent_texts.fr,
    contract_sha256: sha256,
  });
  const pages = await paperOf(file, 'signed-copy');
  expect(pages).toHaveLength(3);
  expect(pages[0]).toContain('Contrat Vanille');
  for (const fact of [sha256, 'Camille Hoarau', '5 mars 2040 à 10:00', file.consent_texts.fr]) {
    expect(pages[2]).toContain(fact);
  }
});

test('a certificate names the company, the address and the approval, once the file is active', async () => {
  const file = await createFile('signed', { client, staff });
  await expect(paperOf(file, 'certificate')).rejects.toMatchObject({
    code: 'certificate_unavailable',
  });

  await activateFile(staff, file);
  const [page] = await paperOf(file, 'certificate');
  for (const fact of [
    'Vanille Bourbon',
    '732 829 320 00074',
    '12 rue de la Varangue',
    '974-2026-014',
  ]) {
    expect(page).toContain(fact);
  }
});
