import { pushedRoutes, signedOutRoutes, tabRoutes } from './routes';

const prefixes = ['varangue://'];

const pathsOf = (routes) =>
  Object.fromEntries(
    routes.filter((route) => 'path' in route).map(({ name, path }) => [name, path]),
  );

export const signedOutLinks = {
  prefixes,
  config: { initialRouteName: 'SignIn', screens: pathsOf(signedOutRoutes) },
};

export const signedInLinks = {
  prefixes,
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(pushedRoutes) },
  },
};
