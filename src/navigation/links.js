import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';

import { useSession } from '../lib/core/session';
import { lastStaffTab } from '../lib/staffPlace';
import { isStaffPath, pushedPaths, signedOutPaths, tabRoutes } from './routes';

const prefixes = ['varangue://'];
const ADDRESS_OF_A_SCREEN = /^(varangue:\/\/|https?:\/\/[^/]+\/)\w/;
const HOME = { routes: [{ name: 'Tabs' }] };

const pathsOf = (tabs) => Object.fromEntries(tabs.map(({ name, path }) => [name, path]));

/** The Staff section opens over Home, and its screens over its tabs. */
const inStaffSection = (state, tab = 'Staff') => {
  if (useSession.getState().isStaff === false) return HOME;
  const [home, ...over] = state.routes;
  if (over[0]?.name === 'StaffTabs') return state;
  return { routes: [home, { name: 'StaffTabs', state: { routes: [{ name: tab }] } }, ...over] };
};

export const signedInLinks = {
  prefixes,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(tabRoutes.Tabs) },
      StaffTabs: { screens: pathsOf(tabRoutes.StaffTabs) },
      ...pushedPaths,
    },
  },
  getStateFromPath: (path, config) => {
    // An ordinary launch need not wait for every path's pattern to be compiled.
    if (path === '/') return { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Home' }] } }] };
    const state = getStateFromPath(path, config);
    return state && isStaffPath(path) ? inStaffSection(state, lastStaffTab()) : state;
  },
};

const launch = { hasLink: false, awaitedPath: undefined, hasSignedIn: false };

export const readLaunchLink = async () => {
  const hasLink = ADDRESS_OF_A_SCREEN.test(await Linking.getInitialURL());
  Object.assign(launch, { hasLink, awaitedPath: undefined, hasSignedIn: false });
};

export const signedOutLinks = {
  prefixes,
  config: { initialRouteName: 'SignIn', screens: signedOutPaths },
  getStateFromPath: (path, config) => {
    launch.hasLink = false;
    if (/\w/.test(path) && getStateFromPath(path, signedInLinks.config)) launch.awaitedPath = path;
    return getStateFromPath(path, config);
  },
};

/**
 * Where a signed-in person starts: a link's screen, or else the staff tab that they left. Only the
 * first sign-in follows a link: after a sign-out, a browser's address is still that of the person
 * who left.
 */
export const takeOpeningState = () => {
  const { hasLink, awaitedPath } = launch.hasSignedIn ? {} : launch;
  Object.assign(launch, { hasSignedIn: true, awaitedPath: undefined });
  if (awaitedPath) return signedInLinks.getStateFromPath(awaitedPath, signedInLinks.config);
  return !hasLink && lastStaffTab() ? inStaffSection(HOME, lastStaffTab()) : undefined;
};
