import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createRecord, PASSWORD } from '../../dev/lib/people.js';
import { currentUserId } from '../../src/lib/core/session';
import { SESSION_KEY } from '../../src/lib/core/supabase';
import { codeSentBy } from '../support/authCodes.js';
import { countRows } from '../support/fixtures.js';
import { launch, tap, type } from './launch';

test('a client of the desk signs up into their record, and signing out ends the session', async () => {
  const { id, email } = await createRecord({ email: 'firmin@example.test' });
  await launch(null, '/account');
  await tap('Create an account');
  await type('Full name', 'Firmin Lebon');
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await type('Code', await codeSentBy(email, () => tap('Create my account')));
  await tap('Verify');

  await tap('Sign out');
  expect(currentUserId()).toBe(id);
  await tap('Sign me out');
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect(await countRows('auth.sessions')).toBe(0));
  expect(await AsyncStorage.getItem(SESSION_KEY)).toBeNull();
});
