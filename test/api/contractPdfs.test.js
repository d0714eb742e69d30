import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

import { setUpCentre } from '../../dev/demo/centre.js';
import { one, sql } from '../../dev/lib/database.js';
import { approveFile, createFile, signFile, uploadContract } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { samplePdf } from '../../dev/lib/samples.js';
import { altered, pdfPages, weighing } from '../support/pdf.js';
import { download } from '../support/storage.js';

let client;
let staff;
let dossier;
let plain;
beforeEach(async () => {
  await setUpCentre();
  [client, staff] = [await createPerson(), await createStaff()];
  dossier = await createFile('submitted', { client });
  plain = await samplePdf('Contrat Vanille', 2);
});

const restrict = (pdf) => pdf.encrypt({ ownerPassword: 'owner', permissions: { copying: false } });

const signedCopy = async () => {
  await signFile(client, await client.rpc('domiciliation_file', { p_file_id: dossier.id }));
  const { key } = await client.invoke('domiciliation', {
    action: 'signed-copy',
    fileId: dossier.id,
  });
  return download(client, key);
};

test.each([
  ['a leading blank line', () => Buffer.concat([Buffer.from('\r\n'), plain])],
  ['zeros after its end', () => Buffer.concat([plain, Buffer.alloc(4096)])],
  ['an owner’s password', () => altered(plain, restrict)],
  ['the greatest weight', () => altered(plain, weighing(9.49))],
])('a contract with %s is approved, signed and read back', async (_, contract) => {
  await approveFile(staff, dossier, await contract());
  const pages = pdfPages(await signedCopy());
  expect(pages).toHaveLength(3);
  expect(pages[1]).toContain('Contrat Vanille Spécimen, page 2');
  expect(pages[2]).toContain('Page de signature');
});

test('a bracket in a protected contract’s own data comes through whole', async () => {
  const name = PDFName.of('Bookmark');
  const pdf = await PDFDocument.load(plain);
  restrict(pdf);
  // The library ciphers only streams, whereas other writers also cipher each string.
  const { security, trailerInfo } = pdf.context;
  const ciphered = security.getEncryptFn(trailerInfo.Root.objectNumber, 0)(Buffer.from('1) Objet'));
  const octals = Array.from(ciphered, (byte) => `\\${byte.toString(8).padStart(3, '0')}`);
  pdf.catalog.set(name, PDFString.of(octals.join('')));
  await approveFile(staff, dossier, Buffer.from(await pdf.save({ useObjectStreams: false })));
  const copy = await PDFDocument.load(await signedCopy(), { throwOnInvalidObject: true });
  expect(copy.catalog.get(name).decodeText()).toBe('1) Objet');
});

test('a contract that could not be read or signed is refused with its cause', async () => {
  const crowd = ({ context }) =>
    Array.from({ length: 10_000 }, () => context.register(context.obj({})));
  for (const [code, contract] of [
    ['contract_not_pdf', Buffer.from('Plain text')],
    ['contract_damaged', plain.subarray(0, plain.length / 2)],
    ['contract_damaged', Buffer.concat([plain, Buffer.from('\n90 0 obj\n<< /Type')])],
    ['contract_protected', await altered(plain, (pdf) => pdf.encrypt({ userPassword: 'secret' }))],
    ['contract_too_long', await samplePdf('Long', 101)],
    ['contract_too_large', await altered(plain, weighing(9.98))],
    ['contract_protected_too_large', await altered(await altered(plain, weighing(2)), restrict)],
    ['contract_too_complex', await altered(plain, crowd)],
  ]) {
    await expect(approveFile(staff, dossier, contract)).rejects.toMatchObject({ code });
  }
  expect((await one('select status from domiciliation_files')).status).toBe('submitted');
});

test('a contract already approved at nearly 10 MB still gets its signature page', async () => {
  const key = await uploadContract(staff, dossier, await altered(plain, weighing(9.99)));
  await sql('select approve_domiciliation($1, $2, $3)', [dossier.id, key, 'f'.repeat(64)]);
  expect(pdfPages(await signedCopy())).toEqual([expect.stringMatching(/conservé à part.*f{64}/)]);
});
