import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { addDocument, samplePdf, samplePicture } from '../../dev/lib/samples.js';
import i18n from '../../src/i18n';
import { pickDocument } from '../../src/lib/files/pickDocument';
import { readBytes } from '../../src/lib/files/readBytes';
import { shareFile } from '../../src/lib/files/shareFile';
import { launch, pickDate, tap } from './launch';

jest.mock('expo-image-picker');
jest.mock('../../src/lib/files/pickDocument');
jest.mock('../../src/lib/files/readBytes');
jest.mock('../../src/lib/files/shareFile');

beforeEach(() => shareFile.mockClear());

const openFile = async (client, fileKey) => {
  await launch(client, `/file?${new URLSearchParams({ fileKey, name: 'Bail' })}`);
  return screen.findByLabelText('Bail');
};

test('a denied camera falls back to the file picker, and a date is saved as soon as it is picked', async () => {
  const pdf = await samplePdf();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  pickDocument.mockResolvedValue({ uri: 'file:///kbis.pdf', name: 'Kbis.pdf' });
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
  await pickDate('Expiry date', new Date(2031, 4, 17, 23, 30));
  await tap('Save');

  await screen.findByText('Valid until 17 May 2031');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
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

test('a PDF that cannot be shown can be shared, but never cut short', async () => {
  const client = await createPerson();
  const { file_key: key, size_bytes: size } = await addDocument(client);
  fireEvent(await openFile(client, key), 'error');
  await screen.findByText('This file could not be shown');

  const whole = fetch;
  const line = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const reply = await whole(url, options);
    if (!String(url).includes('token=')) return reply;
    return new Response((await reply.arrayBuffer()).slice(0, 100), {
      headers: { 'content-length': size },
    });
  });
  await tap('Save or share');
  await screen.findByText(i18n.t('errors.network'));
  expect(shareFile).not.toHaveBeenCalled();

  line.mockRestore();
  await tap('Save or share');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [{ name, mime, content }] = shareFile.mock.lastCall;
  expect([name, mime, content.length]).toEqual(['Bail.pdf', 'application/pdf', size]);
});

test('a stored picture is decoded at 4,096 pixels at most, whatever its size', async () => {
  const client = await createPerson();
  const key = await client.upload('documents', samplePicture(), { extension: 'jpg' });
  const { allowDownscaling, contentFit, style } = (await openFile(client, key)).props;

  const { height, scale } = Dimensions.get('window');
  const boxPixels = (parseFloat(StyleSheet.flatten(style).height) / 100) * height * scale;
  expect([allowDownscaling, contentFit, Math.round(boxPixels)]).toEqual([
    undefined,
    'contain',
    4096,
  ]);
});
