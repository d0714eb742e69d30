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

let awaitingSignIn;

export const signedOutLinks = {
  prefixes,
  config: { initialRouteName: 'SignIn', screens: pathsOf(signedOutRoutes) },
  getStateFromPath: (path, config) => {
    awaitingSignIn = getStateFromPath(path, signedInLinks.config) ?? awaitingSignIn;
    return getStateFromPath(path, config);
  },
};

/** The screen of a link followed while signed out. Only the next sign-in opens it. */
export const takeAwaitedLink = () => {
  const state = awaitingSignIn;
  awaitingSignIn = undefined;
  return state;
};
