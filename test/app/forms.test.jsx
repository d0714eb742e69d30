import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setUpCentre } from '../../dev/demo/centre.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { bookRoom, createRoom } from '../support/fixtures.js';
import { launch, tap, type } from './launch';

const expectDiscarded = async ({ opener, label, exit, stored }) => {
  await tap(opener);
  await type(label, 'A mistake');
  await tap(exit);
  await tap('Discard changes');
  await waitFor(() => expect(screen.queryByLabelText(label)).toBeNull());

  await tap(opener);
  expect(await screen.findByLabelText(label)).toHaveDisplayValue(stored);
};

test('a sheet asks before it drops an edit, and opens again on what is stored', async () => {
  await launch(await createPerson(), 'account');
  await expectDiscarded({
    opener: /Name and phone/,
    label: 'Full name',
    exit: 'Close',
    stored: 'Camille Hoarau',
  });
});

test('a screen asks before it drops an edit, and opens again on what is stored', async () => {
  await setUpCentre();
  await createRoom();
  await launch(await createStaff(), 'staff/rooms');
  await expectDiscarded({ opener: /Room A/, label: 'Room name', exit: 'Back', stored: 'Room A' });
});

test('a link to another record leaves behind what was open for the first', async () => {
  const client = await createPerson();
  const first = await bookRoom(client);
  const second = await bookRoom(client, { room: await createRoom({ name: 'Room B' }) });
  await launch(client, `/bookings/${first.id}`);
  await tap('Cancel this booking');
  await screen.findByText('Cancel this booking?');

  const [, follow] = Linking.addEventListener.mock.lastCall;
  await act(async () => follow({ url: `varangue://bookings/${second.id}` }));
  await screen.findByText('Room B');
  expect(screen.queryByText('Cancel this booking?')).toBeNull();
});
