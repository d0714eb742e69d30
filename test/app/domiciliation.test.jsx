import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setUpCentre } from '../../dev/demo/centre.js';
import { sql } from '../../dev/lib/database.js';
import { createFile } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { launch, tap } from './launch';

test('a finger signs the contract', async () => {
  await setUpCentre();
  const client = await createPerson();
  await createFile('approved', { client, staff: await createStaff() });

  await launch(client);
  await tap(/Your contract is ready to sign/);
  await tap('Sign this contract');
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
