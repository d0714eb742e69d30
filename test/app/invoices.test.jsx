import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { enterCard } from '../../dev/lib/payments.js';
import { createPerson } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { issueInvoice } from '../support/fixtures.js';
import { launch, tap } from './launch';

const findWebView = () => waitFor(() => screen.UNSAFE_getByType('WebView'));

test('the processor’s sheet opens in a WebView, survives a failed load, opens a banking app, and gives way to Paid', () =>
  withProcessor(async ({ books }) => {
    const client = await createPerson();
    const { number } = await issueInvoice(client);

    await launch(client);
    await tap('Invoices, 1 unpaid', 'tab');
    await tap(new RegExp(number));
    await tap('Pay €65.10');
    fireEvent(await findWebView(), 'error');
    await tap('Try again');
    const { source, originWhitelist, onShouldStartLoadWithRequest } = (await findWebView()).props;
    const loads = (url) => onShouldStartLoadWithRequest({ url });

    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const outside = [
      'bank://3ds?id=1',
      'intent://3ds?id=2#Intent;scheme=bank;package=re.bank;end',
      'file:///a',
    ];
    expect(originWhitelist).toEqual(['*']);
    expect([source.uri, 'about:srcdoc'].map(loads)).toEqual([true, true]);
    expect(outside.map(loads)).toEqual([false, false, false]);
    expect(openUrl.mock.calls).toEqual([['bank://3ds?id=1'], ['bank://3ds?id=2']]);

    openUrl.mockRejectedValue(new Error('No app'));
    await act(async () => loads('bank://3ds'));
    await screen.findByText(/Your bank’s app did not open/);
    await enterCard({ sheetUrl: source.uri });

    await screen.findByText(`Reference ${books().charges[0].reference}`);
    expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
  }));
