import { useQuery } from '@tanstack/react-query';

import app from '../../app.json';
import { REFRESH_EVERY } from '../constants/limits';
import { isOlder } from '../utils/versions';
import { rpc } from './core/calls';
import { useRpc } from './core/queries';

export const useHome = () => useRpc('home');

/** The last reply of a call that some screen makes. */
export const useLastReply = (name) =>
  useQuery({ queryKey: [name, {}], queryFn: () => rpc(name), enabled: false });

const staffBadges = (counts) => ({
  on_closed_days: counts.on_closed_days,
  to_answer: counts.threads,
  to_review: counts.applications + counts.files,
  to_settle: counts.refunds + counts.overdue,
  waiting: counts.threads + counts.applications + counts.files + counts.refunds,
});

export const badgesOf = (home, counts = home?.staff_counts) => ({
  ...home,
  ...(counts && staffBadges(counts)),
});

/** Keeps the tab badges, and with them the profile and the centre, fresh under any screen. */
export const useBadges = () => {
  const home = useRpc(
    'home',
    {},
    {
      subscribed: true,
      refetchOnMount: ({ state }) => state.isInvalidated,
      refetchInterval: REFRESH_EVERY.home,
    },
  );
  const today = useLastReply('staff_home');
  return badgesOf(
    home.data,
    today.dataUpdatedAt > home.dataUpdatedAt ? today.data.counts : undefined,
  );
};

export const useNeedsUpdate = () =>
  isOlder(app.expo.version, useLastReply('home').data?.minimum_app_version ?? '0');

/** Home's reply (`profile`, `centre`, `today`) for other screens, without a request of their own. */
export const useViewer = () => useRpc('home', {}, { refetchOnMount: false });

export const useStaffHome = () => useRpc('staff_home', {}, { refetchInterval: REFRESH_EVERY.home });
