import { REFRESH_EVERY } from '../constants/limits';
import { useRpc } from './core/queries';

export const useHome = () => useRpc('home');

/** Keeps the tab badges, and with them the profile and the centre, fresh under any screen. */
export const useBadges = () =>
  useRpc('home', {}, { subscribed: true, refetchInterval: REFRESH_EVERY.home }).data ?? {};

/** Home's reply (`profile`, `centre`, `today`) for other screens, without a request of their own. */
export const useViewer = () => useRpc('home', {}, { refetchOnMount: false });

export const useStaffHome = () => useRpc('staff_home', {}, { refetchInterval: REFRESH_EVERY.home });
