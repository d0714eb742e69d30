import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterCard } from '../../dev/lib/payments.js';
import { createPerson } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { issueInvoice } from '../support/fixtures.js';
import { launch, tap } from './launch';

const findWebView = () => waitFor(() => screen.UNSAFE_getByType('WebView'));

test('the processor’s sheet opens in a WebView, survives a failed load, and gives way to Paid', () =>
  withProcessor(async ({ books }) => {
    const client = await createPerson();
    const { number } = await issueInvoice(client);

    await launch(client);
    await tap('Invoices, 1 unpaid', 'tab');
    await tap(new RegExp(number));
    await tap('Pay €65.10');
    fireEvent(await findWebView(), 'error');
    await tap('Try again');
    await enterCard({ sheetUrl: (await findWebView()).props.source.uri });

    await screen.findByText(`Reference ${books().charges[0].reference}`);
    expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
  }));
