import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { untilOnline } from './connection';
import { clearDrafts, loadDrafts } from './drafts';
import { auth, connectApart, SESSION_KEY } from './supabase';

const VIEWER_KEY = 'varangue.viewer';

const NOBODY = { login: null, userId: null, isStaff: undefined };

/**
 * `login` is Auth's user and `userId` the id of their profile, which is not always the same.
 * `isStaff` is undefined until the server has said. `ended` is `{ reason, email }` after a session
 * that the person did not end here.
 */
export const useSession = create(() => ({ ...NOBODY, ended: null }));

export const currentUserId = () => useSession.getState().userId;

export const cacheKeyOf = (userId) => `varangue.cache.${userId}`;

const readStored = async (key) => JSON.parse(await AsyncStorage.getItem(key));

/** Opens the signed-in app, and keeps what it needs to open again offline. */
export const enterSession = async (login, { id: userId, is_staff: isStaff }) => {
  if (userId !== currentUserId()) await loadDrafts(userId);
  useSession.setState({ login, userId, isStaff, ended: null });
  const viewer = { [login.id]: { id: userId, is_staff: isStaff } };
  await Promise.allSettled([AsyncStorage.setItem(VIEWER_KEY, JSON.stringify(viewer))]);
};

const revoke = async (session) => {
  await untilOnline();
  const { auth: apart } = connectApart();
  await apart.setSession(session);
  await apart.signOut({ scope: 'local' });
};

// The SDK's own sign-out would first wait to renew an expired token.
const leaveSession = async (reason) => {
  const { login, userId } = useSession.getState();
  useSession.setState({ ...NOBODY, ended: reason && { reason, email: login.email } });
  // They wait for their author, and are erased if anyone else signs in.
  if (reason !== 'elsewhere') clearDrafts();
  await AsyncStorage.multiRemove([SESSION_KEY, VIEWER_KEY, cacheKeyOf(userId)]);
};

/** Needs no network. The server is told in the background. */
export const signOut = async () => {
  const session = await readStored(SESSION_KEY);
  await leaveSession(null);
  // With nothing stored, the SDK only tells the browser's other tabs.
  Promise.allSettled([auth.signOut({ scope: 'local' }), session && revoke(session)]);
};

/** For a session that the server has ended. */
export const loseSession = ({ is_deleted: isDeleted } = {}) => {
  if (currentUserId()) leaveSession(isDeleted ? 'deleted' : 'elsewhere');
};

export const restoreSession = async () => {
  AppState.addEventListener('change', (state) =>
    state === 'active' ? auth.startAutoRefresh() : auth.stopAutoRefresh(),
  );
  // getSession() would wait for the network when the token has expired.
  const entering = Promise.all([SESSION_KEY, VIEWER_KEY].map(readStored)).then(
    ([session, viewer]) =>
      session?.user?.email_confirmed_at &&
      enterSession(session.user, viewer?.[session.user.id] ?? { id: session.user.id }),
  );
  auth.onAuthStateChange((event) => {
    if (event === 'SIGNED_OUT') Promise.allSettled([entering]).then(() => loseSession());
  });
  await entering;
};
