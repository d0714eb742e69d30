import { setUpCentre } from '../../dev/demo/centre.js';
import { one, sql } from '../../dev/lib/database.js';
import { createFile } from '../../dev/lib/domiciliation.js';
import { createPerson } from '../../dev/lib/people.js';
import { addDocument, samplePdf, samplePicture } from '../../dev/lib/samples.js';
import { answering, button, chooseFile, field, openApp, text } from '../support/browser.js';
import { countRows } from '../support/fixtures.js';
import { download as storedBytes } from '../support/storage.js';
import { submitThroughFaults } from './support/faults.js';
import { expect, test } from './support/test.js';

const TEN_MB = 10 * 1024 * 1024;

const padded = (bytes, size) => Buffer.concat([bytes], size);

const startAdding = async (page) => {
  const client = await createPerson();
  await openApp(page, client, '/documents');
  await button(page, 'Add a document').first().click();
  await page.getByRole('radio', { name: 'ID document' }).click();
  return client;
};

test('a file of exactly 10 MB uploads and keeps its accented name', async ({ page }) => {
  const name = "Pièce d'identité n°2.PDF";
  await startAdding(page);
  await chooseFile(page, {
    name: name.normalize('NFD'),
    buffer: padded(await samplePdf(), TEN_MB),
  });
  await field(page, 'Expiry date').fill('2040-05-17');
  await expect(field(page, 'Name')).toHaveValue(name);
  await button(page, 'Save').click();

  await expect(text(page, 'Valid until 17 May 2040')).toBeVisible();
  expect(await sql('select name, size_bytes, mime from documents')).toEqual([
    { name, size_bytes: TEN_MB, mime: 'application/pdf' },
  ]);
});

test('a file that is too large, empty or not what its name says gets its own message', async ({
  page,
}) => {
  await startAdding(page);
  const cases = [
    [padded(await samplePdf(), TEN_MB + 1), 'This file is larger than 10 MB.'],
    [Buffer.alloc(0), 'This file is empty.'],
    [Buffer.from('Only some text'), 'This file’s content is not a PDF, JPEG or PNG.'],
  ];
  for (const [buffer, message] of cases) {
    await chooseFile(page, { name: 'scan.pdf', buffer });
    await expect(text(page, message)).toBeVisible();
  }
});

test('a 15 MB photo becomes a JPEG that fits', async ({ page }) => {
  await startAdding(page);
  await chooseFile(page, {
    name: 'IMG_0042.JPG',
    mimeType: 'image/jpeg',
    buffer: padded(samplePicture(), 1.5 * TEN_MB),
  });
  await expect(field(page, 'Name')).toHaveValue('IMG_0042.JPG');
  await button(page, 'Save').click();
  await button(page, 'Open IMG_0042.JPG').click();

  await expect(page.getByRole('img', { name: 'IMG_0042.JPG' })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  expect(await countRows(`documents where mime = 'image/jpeg' and size_bytes < 1000000`)).toBe(1);
});

for (const [step, request] of [
  ['uploading', /\/object\/files\//],
  ['saving', 'save_document'],
]) {
  test(`faults while ${step} keep the form and add one document`, async ({ page }) => {
    await startAdding(page);
    await field(page, 'Name').fill('Passport');
    await chooseFile(page, { name: 'scan.pdf', buffer: await samplePdf() });
    await expect(text(page, 'scan.pdf')).toBeVisible();
    await submitThroughFaults(page, {
      request,
      submit: button(page, 'Save'),
      kept: () => expect(field(page, 'Name')).toHaveValue('Passport'),
    });

    await expect(button(page, 'Open Passport')).toBeVisible();
    expect([await countRows('documents'), await countRows('storage.objects')]).toEqual([1, 1]);
  });
}

test('a document is previewed, saved, renamed, replaced, then deleted through faults', async ({
  page,
}) => {
  const client = await createPerson();
  const first = await addDocument(client, { name: 'Lease.pdf' });
  await openApp(page, client, '/documents');

  await button(page, 'Open Lease.pdf').click();
  await expect(page.frameLocator('iframe').locator('canvas')).toHaveJSProperty('width', 1600);
  const download = page.waitForEvent('download');
  await button(page, 'Save or share').click();
  expect((await download).suggestedFilename()).toBe('Lease.pdf');
  await button(page, 'Back').click();

  await button(page, 'Edit Lease.pdf').click();
  await field(page, 'Name').fill('New lease');
  await chooseFile(page, { name: 'second.pdf', buffer: await samplePdf() });
  await expect(text(page, 'second.pdf')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Delete New lease').click();
  expect(await countRows('documents where file_key <> $1', [first.file_key])).toBe(1);

  await submitThroughFaults(page, { request: 'delete_document', submit: button(page, 'Delete') });
  await expect(text(page, 'No documents yet')).toBeVisible();
});

test('a second file takes its own name, and a PDF may start with a blank line', async ({
  page,
}) => {
  await startAdding(page);
  await chooseFile(page, { name: 'wrong.pdf', buffer: await samplePdf() });
  await button(page, 'Remove wrong.pdf').click();
  await chooseFile(page, {
    name: 'Kbis.pdf',
    buffer: Buffer.concat([Buffer.from('\r\n'), await samplePdf()]),
  });
  await expect(field(page, 'Name')).toHaveValue('Kbis.pdf');
  await button(page, 'Save').click();

  await button(page, 'Open Kbis.pdf').click();
  await expect(page.frameLocator('iframe').locator('canvas')).toHaveJSProperty('width', 1600);
});

test('a transparent scan picked through Photos is stored as black on white', async ({ page }) => {
  const client = await startAdding(page);
  const png = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    canvas.getContext('2d').fillRect(0, 0, 100, 150);
    return canvas.toDataURL().split(',')[1];
  });
  await chooseFile(
    page,
    { name: 'scan.png', mimeType: 'image/png', buffer: Buffer.from(png, 'base64') },
    'Photos',
  );
  await expect(field(page, 'Name')).toHaveValue('scan.jpg');
  await button(page, 'Save').click();
  await button(page, 'Open scan.jpg').waitFor();

  const stored = await storedBytes(client, (await one('select file_key from documents')).file_key);
  const [ink, paper] = await page.evaluate(
    async (bytes) => {
      const pen = document.createElement('canvas').getContext('2d');
      pen.drawImage(await window.createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return [50, 250].map((x) => [...pen.getImageData(x, 75, 1, 1).data]);
    },
    [...stored],
  );
  expect({ ink, paper }).toEqual({ ink: [0, 0, 0, 255], paper: [255, 255, 255, 255] });
});

test('an abandoned replacement is forgotten, and replacing an expired ID asks for its expiry', async ({
  page,
}) => {
  const client = await createPerson();
  const id = await addDocument(client, { type: 'id_card', name: 'ID', expiresOn: '2020-01-31' });
  const stored = () => one('select name, file_key, expires_on from documents');
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, client, '/documents');

  await button(page, 'Edit ID').click();
  await chooseFile(page, { name: 'wrong.pdf', buffer: await samplePdf() });
  await text(page, 'wrong.pdf').waitFor();
  await button(page, 'Close').click();
  await button(page, /^Discard/).click();
  await button(page, 'Edit ID').click();
  await field(page, 'Name').fill('Passport');
  await button(page, 'Save').click();
  await button(page, 'Edit Passport').click();
  expect(await stored()).toEqual({
    name: 'Passport',
    file_key: id.file_key,
    expires_on: '2020-01-31',
  });

  await chooseFile(page, { name: 'new.pdf', buffer: await samplePdf() });
  await expect(field(page, 'Expiry date')).toHaveValue('');
  await button(page, 'Save').click();
  await expect(text(page, 'Give the new document’s expiry date.')).toBeInViewport();
  await field(page, 'Expiry date').fill('2040-05-17');
  await button(page, 'Save').click();
  await expect(text(page, 'Valid until 17 May 2040')).toBeVisible();
  expect((await stored()).file_key).not.toBe(id.file_key);
});

test('a document in a dossier cannot be deleted, and the refusal names the company', async ({
  page,
}) => {
  await setUpCentre();
  const client = await createPerson();
  await createFile('submitted', { client });
  await openApp(page, client, '/documents');
  await button(page, 'Delete Kbis.pdf').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('Vanille Bourbon');
});

test('a type from a newer server shows plainly', async ({ page }) => {
  const client = await createPerson();
  const item = { ...(await addDocument(client)), type: 'tax_return', expiry: 'under_review' };
  await answering('my_documents', () => ({ items: [item] }))(page);
  await openApp(page, client, '/documents');
  await expect(page.getByText(/^Tax return · /)).toBeVisible();
  await expect(text(page, 'Under review')).toBeVisible();
  await button(page, 'Edit Document.pdf').click();
  await expect(page.getByRole('radio', { name: 'Tax return' })).toBeChecked();
});
