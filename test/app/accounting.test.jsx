import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { shareFile } from '../../src/lib/files/shareFile';
import { issueInvoice } from '../support/fixtures.js';
import { pdfPages } from '../support/pdf.js';
import { launch, tap } from './launch';

jest.mock('../../src/lib/files/shareFile');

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

test('last month’s ZIP goes to the share sheet', async () => {
  await setClock('2027-03-10T06:00:00Z');
  await issueInvoice(await createPerson());
  await setClock('2027-04-02T06:00:00Z');
  await launch(await createStaff(), '/staff/export');
  await tap('Export as ZIP');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const files = unzipSync(shareFile.mock.lastCall[0].content);
  expect(Object.keys(files)).toEqual([
    'journal-2027-03.csv',
    'ecritures-2027-03.txt',
    'tva-2027-03.csv',
    'pdf/F-2027-00001.pdf',
  ]);
  expect(pdfPages(files['pdf/F-2027-00001.pdf'])[0]).toContain('Total TTC 65,10 €');
});
