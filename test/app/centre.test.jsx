import { screen } from '@testing-library/react-native';

import { sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { startOnMonday } from '../support/centre.js';
import { createRoom } from '../support/fixtures.js';
import { launch, tap, type } from './launch';

test('staff book a room from the agenda for a client who phones', async () => {
  await startOnMonday();
  await createRoom();
  const client = await createPerson({ full_name: 'Élodie Ah-Hot' });

  await launch(await createStaff());
  await tap(/^Staff/);
  await tap(/^Agenda/, 'tab');
  await tap(/^Tuesday 6 March/, 'tab');
  await tap('Book Room A, Morning');
  await tap('Choose a client');
  await type('Search clients', 'elodie');
  await tap(/Élodie Ah-Hot/);
  await tap('Book for €65.10');

  await screen.findByText('1 of 2 half-days booked');
  expect(await sql('select user_id, date, slot from bookings')).toEqual([
    { user_id: client.id, date: '2040-03-06', slot: 'AM' },
  ]);
});
