import { useEffect, useEffectEvent } from 'react';

import i18n from '../i18n';
import { onRefusal, rpc } from './core/calls';
import { clearDrafts, loadDrafts } from './core/drafts';
import { enterSession, useSession } from './core/session';

const isHome = ({ queryKey }) => queryKey[0] === 'home';

const noteProfile = (profile) => {
  const { login, userId, isStaff } = useSession.getState();
  if (profile.id !== userId || profile.is_staff !== isStaff) enterSession(login, profile);
};

// E-mails take the language that the app is read in. If this fails, Home's next reply tries again.
const alignLanguage = ({ language }) => {
  if (language !== i18n.language) {
    rpc('set_language', { p_language: i18n.language }).catch(() => {});
  }
};

const hearHome = ({ type, action, query }) => {
  const profile = isHome(query) && query.state.data?.profile;
  const { userId, isStaff } = useSession.getState();
  if (!profile || !userId) return;
  const isFresh = action?.type === 'success' && !action.manual;
  // The saved copy tells whether the cache holds staff data, when nothing else does.
  if (isFresh || (type === 'added' && isStaff === undefined)) noteProfile(profile);
  if (isFresh) alignLanguage(profile);
};

// Staff also read clients' bookings, invoices and conversations on the clients' own screens.
const eraseStaffData = (cache, userId) => {
  cache.resetQueries({ predicate: (query) => !isHome(query) });
  cache.invalidateQueries({ predicate: isHome });
  Promise.resolve(clearDrafts()).then(() => loadDrafts(userId));
};

/** Keeps the session true to what the server says of the person. */
export const useFollowViewer = (cache, onStaffAccessLost) => {
  const onLost = useEffectEvent(onStaffAccessLost);
  useEffect(() => {
    onRefusal('staff_only', () =>
      noteProfile({ id: useSession.getState().userId, is_staff: false }),
    );
    const stops = [
      cache.getQueryCache().subscribe(hearHome),
      useSession.subscribe(({ userId, isStaff }, before) => {
        if (!before.isStaff || isStaff !== false) return;
        onLost();
        eraseStaffData(cache, userId);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [cache]);
};
