import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { issueInvoice } from '../support/fixtures.js';
import { launch, tap } from './launch';

test('the revenue chart is drawn to scale once it has a width, and a month can be tapped', async () => {
  await setUpCentre();
  const client = await createPerson();
  for (const day of ['2027-02-10', '2027-03-10', '2027-03-11']) {
    await setClock(`${day}T06:00:00Z`);
    await issueInvoice(client);
  }
  await launch(await createStaff(), '/staff/figures');
  fireEvent(await screen.findByTestId('dense-grid'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  await waitFor(() => {
    const heights = screen.UNSAFE_getAllByType('RNSVGRect').map(({ props }) => props.height);
    const [february, march] = new Set(heights.filter(Boolean));
    expect(march / february).toBeCloseTo(2);
  });
  await tap(/^February 2027, .*Other services €60.00$/, 'radio');
  await screen.findByText('February 2027');
});
