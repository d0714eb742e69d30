import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Modal } from 'react-native';

import { createPerson, createStaff } from '../../dev/lib/people.js';
import i18n from '../../src/i18n';
import { signOut } from '../../src/lib/core/session';
import { wordFor } from '../../src/utils/codes';
import { startOnMonday } from '../support/centre.js';
import { createRoom } from '../support/fixtures.js';
import { launch, tap } from './launch';

test('a sheet over a sheet needs no native Modal, and Back or the session’s end closes it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startOnMonday();
  await createRoom();
  await launch(await createStaff(), '/staff/agenda');
  await tap(/^Tuesday 6 March/, 'tab');
  await tap('Book Room A, Morning');
  await tap('Choose a client');
  await screen.findByLabelText('Search clients');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(screen.getAllByRole('button', { name: 'Close' })).toHaveLength(1);

  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByLabelText('Search clients')).toBeNull();
  await tap('Choose a client');

  await act(signOut);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByRole('button', { name: 'Close', includeHiddenElements: true })).toBeNull();
});

test('a multiline field grows with its text and leaves the scrolling to its page', async () => {
  await launch(await createPerson(), '/messages/new');
  const { rows, numberOfLines, scrollEnabled } = (
    await screen.findByLabelText(i18n.t('messages.body'))
  ).props;
  expect([rows, numberOfLines, scrollEnabled]).toEqual([undefined, undefined, false]);
});

test('back from the background, the server’s answer ends a stale Offline', async () => {
  await launch(await createPerson(), '/documents');
  await screen.findByText('No documents yet');
  act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  await screen.findByText(/^Offline/);

  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === 'change') act(() => void listener('active'));
  }
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});

test('a missing translation throws, unless it is a code from a newer server', () => {
  expect(() => i18n.t('documents.types.tax_return')).toThrow('No translation');
  expect(wordFor('documents.types', 'tax_return')).toBe('Tax return');
});
