import { signIn } from '../../dev/lib/people.js';
import { move } from '../support/rooms.js';
import { ids, storedRows } from './support/release.js';

let client;
beforeEach(async () => {
  client = await signIn('client@example.test');
});

test('standard equipment becomes codes, and the rest stays as it was typed', async () => {
  expect((await client.rpc('list_rooms', { p_equipment: ['projector'] })).items).toMatchObject([
    {
      id: ids.room,
      equipment: ['wifi', 'projector', 'air_conditioning', 'whiteboard', 'Piano droit'],
    },
  ]);
});

test('dates that were booked together are a series', async () => {
  const [{ result: booked }] = storedRows('private.requests');
  const { series_id: id } = await client.rpc('booking_detail', { p_booking_id: booked[0].id });
  const { items } = await client.rpc('booking_series', { p_series_id: id });
  expect(items.slice(-3).map(({ date }) => date)).toEqual([
    '2027-02-02',
    '2027-02-09',
    '2027-02-16',
  ]);
  expect(items.filter(({ slot }) => slot !== 'AM')).toEqual([]);
});

test('a booking made by 1.0.0 can be moved, at its price', async () => {
  const booking = await client.rpc('booking_detail', { p_booking_id: ids.unpaidBooking });
  expect(await move(client, booking, { p_date: '2027-02-24' })).toMatchObject({
    id: booking.id,
    invoice: { balance_cents: booking.invoice.total_ttc_cents },
  });
});
