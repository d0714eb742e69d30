import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock, sql } from '../../dev/lib/database.js';
import { createFile } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { pickDocument } from '../../src/lib/files/pickDocument';
import { readBytes } from '../../src/lib/files/readBytes';
import { CENTRE_LIST, csvOf } from '../support/spreadsheets';
import { launch, tap } from './launch';

jest.mock('../../src/lib/files/pickDocument');
jest.mock('../../src/lib/files/readBytes');

const scrolls = (element) =>
  Boolean(element) && (element.type === 'RCTScrollView' || scrolls(element.parent));

test('a finger signs the contract once it has loaded, on a pad that cannot scroll', async () => {
  await setUpCentre();
  const client = await createPerson();
  await createFile('approved', { client, staff: await createStaff() });

  await launch(client);
  await tap(/Your contract is ready to sign/);
  const viewer = await screen.findByLabelText('Contract');
  expect(screen.getByRole('button', { name: 'Sign this contract' })).toBeDisabled();
  fireEvent(viewer, Platform.select({ ios: 'load', android: 'message' }), {
    nativeEvent: { data: 'shown' },
  });
  await tap('Sign this contract');
  expect(scrolls(await screen.findByLabelText('Signature pad'))).toBe(false);
  act(() =>
    fireGestureHandler(
      getByGestureTestId('signature'),
      [20, 60, 100, 140].map((x) => ({ x, y: 40 + (x % 80) })),
    ),
  );
  await tap(/I have read and accept/, 'checkbox');
  await tap('Sign');

  await screen.findByText('Signed');
  expect(await sql('select status from domiciliation_files')).toEqual([{ status: 'signed' }]);
});

test('a spreadsheet picked on a phone is imported', async () => {
  await setUpCentre();
  await setClock('2027-01-09T06:00:00Z');
  pickDocument.mockResolvedValue({ uri: 'file:///list.csv', name: 'list.csv' });
  readBytes.mockResolvedValue(new Uint8Array(Buffer.from(csvOf(CENTRE_LIST))).buffer);

  await launch(await createStaff(), '/staff/import');
  for (const name of ['Choose a file', 'See the preview', 'Import 3 clients and 4 contracts'])
    await tap(name);
  await screen.findByText('Line 9 was left out.');
  expect(await sql('select legal_name from domiciliation_files')).toContainEqual({
    legal_name: 'Cœur Créole',
  });
});
