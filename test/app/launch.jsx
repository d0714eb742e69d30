import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import App from '../../App';
import { emptyCentre } from '../../dev/lib/database.js';
import { signOut } from '../../src/lib/core/session';
import { SESSION_KEY, supabase } from '../../src/lib/core/supabase';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(emptyCentre);
afterEach(() => act(signOut));
afterAll(() => supabase.auth.stopAutoRefresh());

/** Starts the whole app, signed in as `person` if there is one, as from a link to `path`. */
export const launch = async (person, path) => {
  Linking.getInitialURL.mockResolvedValue(path ? `varangue:/${path}` : null);
  if (person) await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(person.session));
  render(<App />);
};

export const tap = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);
