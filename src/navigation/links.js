import { getStateFromPath } from '@react-navigation/native';

import { pushedRoutes, signedOutRoutes, tabRoutes } from './routes';

const prefixes = ['varangue://'];

const pathsOf = (routes) =>
  Object.fromEntries(
    routes.filter((route) => 'path' in route).map(({ name, path }) => [name, path]),
  );

export const signedInLinks = {
  prefixes,
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(pushedRoutes) },
  },
};

const launch = { link: undefined, hasSignedIn: false };

export const signedOutLinks = {
  prefixes,
  config: { initialRouteName: 'SignIn', screens: pathsOf(signedOutRoutes) },
  getStateFromPath: (path, config) => {
    launch.link = getStateFromPath(path, signedInLinks.config) ?? launch.link;
    return getStateFromPath(path, config);
  },
};

/**
 * The screen of a link followed before signing in. Only the first sign-in opens it: after a
 * sign-out, a browser's address is still that of the person who left.
 */
export const takeAwaitedLink = () => {
  const link = launch.hasSignedIn ? undefined : launch.link;
  launch.hasSignedIn = true;
  return link;
};
