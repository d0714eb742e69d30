import { screen, waitFor } from '@testing-library/react-native';

import { sql } from '../../dev/lib/database.js';
import { PASSWORD } from '../../dev/lib/people.js';
import { codeSentBy } from '../support/authCodes.js';
import { startOnMonday } from '../support/centre.js';
import { createRoom } from '../support/fixtures.js';
import { launch, tap, type } from './launch';
import { saved } from './standIns/calendar';

test('a new client signs up, books Tuesday morning and adds it to the calendar', async () => {
  const email = 'zoe@example.test';
  await startOnMonday();
  await createRoom();

  await launch();
  await tap('Create an account');
  await type('Full name', 'Zoé Técher');
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await type('Code', await codeSentBy(email, () => tap('Create my account')));
  await tap('Verify');

  await tap(/^Rooms/);
  await tap(/Room A/);
  await tap(/^Tuesday 13 March/, 'radio');
  await tap(/^Morning/, 'radio');
  await tap('Confirm');
  await tap(/F-2040-00001/);
  await tap('Add to calendar');

  expect(screen.getByText('Free cancellation until 11 Mar at 08:00')).toBeOnTheScreen();
  await waitFor(() =>
    expect(saved).toMatchObject([{ title: 'Room A', startDate: '2040-03-13T04:00:00.000Z' }]),
  );
  expect(await sql('select date, slot from bookings')).toEqual([
    { date: '2040-03-13', slot: 'AM' },
  ]);
});
