import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import { randomUUID } from 'expo-crypto';

import { missingSettings, settings } from '../../constants/settings';
import { renewPatiently, unlessRenewalFails } from './renewal';

export const SESSION_KEY = 'varangue.session';

const RENEWAL_TIMEOUT_MS = 10_000;
const CALL_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 180_000;

const fetchWithin = (timeout, url, options) =>
  fetch(url, { ...options, signal: AbortSignal.timeout(timeout) });

const timedFetch = (url, options) =>
  fetchWithin(String(url).includes('/storage/') ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS, url, options);

const sessionFetch = (url, options) =>
  String(url).includes('grant_type=refresh_token')
    ? renewPatiently(() => fetchWithin(RENEWAL_TIMEOUT_MS, url, options))
    : timedFetch(url, options);

// Null in a build without settings, which only ever shows the screen that says so.
const connect = (options) =>
  missingSettings.length > 0
    ? null
    : createClient(settings.supabaseUrl, settings.supabaseKey, {
        db: { retry: false },
        global: { fetch: timedFetch },
        ...options,
      });

/** Keeps the phone's session. */
export const auth = connect({
  auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
  global: { fetch: sessionFetch },
})?.auth;

/** Calls the database, the functions and Storage in that session. */
export const supabase = connect({
  accessToken: async () => (await unlessRenewalFails(auth.getSession())).data.session?.access_token,
});

/** A client whose session is never stored, and never opens the app. */
export const connectApart = () =>
  connect({
    auth: {
      storageKey: randomUUID(),
      persistSession: false,
      autoRefreshToken: false,
      detectSessionInUrl: false,
    },
  });
