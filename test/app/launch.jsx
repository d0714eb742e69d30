import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import App from '../../App';
import { emptyCentre } from '../../dev/lib/database.js';
import { signOut } from '../../src/lib/core/session';
import { auth, SESSION_KEY } from '../../src/lib/core/supabase';

configure({ asyncUtilTimeout: 20_000 });

// These tests run end to end: a real server answers when it likes, so React schedules its own
// work, as on a phone, and they wait for what appears.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
beforeEach(emptyCentre);
afterEach(() => act(signOut));
afterAll(() => auth.stopAutoRefresh());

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

/** Turns the wheels on iOS, which stay open, or confirms the dialog on Android. */
export const pickDate = async (label, date) => {
  await tap(label);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getAllByType('DateTimePicker').at(-1), 'valueChange', {}, date);
  } else await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
};
