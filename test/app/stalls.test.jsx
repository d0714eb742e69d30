import { fireEvent, screen } from '@testing-library/react-native';

import { sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { createEvent } from '../support/popup.js';
import { launch, tap, type } from './launch';

test('an exhibitor holds a spot on the map and applies for it', async () => {
  const event = await createEvent();
  await launch(await createPerson(), `/events/${event.id}`);
  fireEvent(await screen.findByLabelText('Stall map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

  await tap(/^Spot B3, Available/);
  await screen.findByRole('timer');
  await tap('Apply');
  await type('Brand name', 'Zanana');
  await tap('Crafts', 'radio');
  await tap('Submit application');

  await screen.findByText('Pending');
  expect(await sql('select spot_id, brand_name, category from applications')).toEqual([
    { spot_id: event.spots.B3.id, brand_name: 'Zanana', category: 'Crafts' },
  ]);
});
