import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import { readBytes } from '../../src/lib/files/readBytes';
import { launch, tap } from './launch';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('../../src/lib/files/readBytes');

test('a denied camera falls back to the file picker, and the native date picker sets the expiry', async () => {
  const pdf = await samplePdf();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///kbis.pdf', name: 'Kbis.pdf' }] });
  readBytes.mockResolvedValue(new Uint8Array(pdf).buffer);
  const client = await createPerson();
  await addDocument(client);

  await launch(client);
  await tap(/^Documents/);
  await screen.findByText('Document.pdf');
  await tap('Add a document');
  await tap('Camera');
  await screen.findByText('Kbis.pdf');
  expect(screen.getByText(/no access to the camera/)).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  await tap('Registration extract', 'radio');
  await tap('Expiry date');
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2031, 4, 17, 23, 30),
  );
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Save');

  await screen.findByText('Valid until 17 May 2031');
  expect(await sql(`select size_bytes from documents where name = 'Kbis.pdf'`)).toEqual([
    { size_bytes: pdf.length },
  ]);
});

test('a PDF opens from its signed link on iOS, and inside pdf.js on Android', async () => {
  const client = await createPerson();
  await addDocument(client, { name: 'Bail.pdf' });

  await launch(client);
  await tap(/^Documents/);
  await tap('Open Bail.pdf');

  const { source } = (await screen.findByLabelText('Bail.pdf')).props;
  const link =
    Platform.OS === 'ios'
      ? source.uri
      : decodeURIComponent(/data-pdf-url="([^"]+)"/.exec(source.html)[1]);
  expect(await (await fetch(link)).text()).toMatch(/^%PDF-/);
});
