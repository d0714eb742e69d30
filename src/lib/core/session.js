import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { clearDrafts, loadDrafts } from './drafts';
import { SESSION_KEY, supabase } from './supabase';

export const useSession = create(() => ({ userId: null }));

export const currentUserId = () => useSession.getState().userId;

export const cacheKeyOf = (userId) => `varangue.cache.${userId}`;

/** Opens the signed-in app. Flows call it last: a code gives a session before the flow is over. */
export const enterSession = async (userId) => {
  await loadDrafts(userId);
  useSession.setState({ userId });
};

const leaveSession = () => {
  const userId = currentUserId();
  if (!userId) return;
  useSession.setState({ userId: null });
  clearDrafts();
  AsyncStorage.removeItem(cacheKeyOf(userId));
};

export const signOut = () => supabase.auth.signOut({ scope: 'local' });

export const restoreSession = async () => {
  supabase.auth.onAuthStateChange((event) => {
    if (event === 'SIGNED_OUT') leaveSession();
  });
  AppState.addEventListener('change', (state) =>
    state === 'active' ? supabase.auth.startAutoRefresh() : supabase.auth.stopAutoRefresh(),
  );
  // getSession() would wait for the network when the token has expired.
  const stored = JSON.parse(await AsyncStorage.getItem(SESSION_KEY));
  if (stored?.user?.email_confirmed_at) await enterSession(stored.user.id);
};
