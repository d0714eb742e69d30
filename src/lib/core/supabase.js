import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';

import { missingSettings, settings } from '../../constants/settings';
import { untilOnline } from './connection';

export const SESSION_KEY = 'varangue.session';

const CALL_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 180_000;

const patientFetch = async (url, options) => {
  // After a failed refresh the SDK sends calls signed out for up to a minute, so wait instead.
  if (String(url).includes('grant_type=refresh_token')) await untilOnline();
  const timeout = String(url).includes('/storage/') ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS;
  return fetch(url, { ...options, signal: AbortSignal.timeout(timeout) });
};

/** Null in a build without settings, which only ever shows the screen that says so. */
export const supabase =
  missingSettings.length > 0
    ? null
    : createClient(settings.supabaseUrl, settings.supabaseKey, {
        auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
        db: { retry: false },
        global: { fetch: patientFetch },
      });
