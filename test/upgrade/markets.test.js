import { signIn } from '../../dev/lib/people.js';
import { postponement } from '../support/popup.js';
import { ids } from './support/release.js';

test('a closed event without applications reads Draft, and a running hold is kept', async () => {
  const staff = await signIn('staff@example.test');
  const [open, unopened, closed] = await Promise.all(
    [ids.event, ids.unopenedEvent, ids.closedEvent].map((id) =>
      staff.rpc('staff_event', { p_event_id: id }),
    ),
  );
  expect([open, unopened, closed].map(({ event }) => event.phase)).toEqual([
    'open',
    'draft',
    'closed',
  ]);
  expect(open.holds_by_spot).toMatchObject({ [ids.heldSpot]: { is_offer: false } });
});

test('a stall sold by 1.0.0 can be postponed, and its client owes the same', async () => {
  const staff = await signIn('staff@example.test');
  const read = () => staff.rpc('staff_application', { p_application_id: ids.acceptedApplication });
  const { event, invoice: before } = await read();
  await staff.rpc('reschedule_event', postponement(event));
  expect((await read()).invoice).toMatchObject({
    label: expect.stringContaining('du 05/05/2040 au 06/05/2040'),
    total_ttc_cents: before.total_ttc_cents,
    balance_cents: before.balance_cents,
  });
});
