import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { loadDemo } from '../../dev/demo/index.js';
import { LOGINS } from '../../dev/demo/logins.js';
import { signIn } from '../../dev/lib/people.js';
import { signOut } from '../../src/lib/core/session';
import { signedInLinks } from '../../src/navigation/links';
import { pushedPaths, tabRoutes } from '../../src/navigation/routes';
import scenes from '../screens/scenes/index.js';
import { launch } from './launch';

const firstSceneByRoute = async () => {
  const found = {};
  for (const { as, path, before } of scenes) {
    if (!as || before) continue;
    const link = typeof path === 'function' ? await path() : path;
    const state = getStateFromPath(link, signedInLinks.config);
    found[findFocusedRoute(state).name] ??= { as, link };
  }
  return found;
};

// A phone refuses a string outside <Text>, which a browser shows without a word.
const strayText = () =>
  screen.UNSAFE_root.findAll(({ type }) => ['View', 'RCTScrollView', 'Modal'].includes(type))
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');

// A PDF's spinner is left out: the stand-in WebView never loads.
const skeletons = () => screen.queryAllByLabelText('Loading').filter(({ type }) => type === 'View');

test('every screen of the demo centre opens from its link on a phone', async () => {
  const found = await loadDemo().then(firstSceneByRoute);
  expect(Object.keys(found).sort()).toEqual(
    [
      ...Object.values(tabRoutes)
        .flat()
        .map(({ name }) => name),
      ...Object.keys(pushedPaths),
    ].sort(),
  );

  for (const [name, { as, link }] of Object.entries(found)) {
    await launch(await signIn(LOGINS[as].email), link);
    await screen.findAllByRole('heading');
    await waitFor(() => expect(skeletons().length).toBe(0));
    const faults = screen
      .queryAllByText(/went wrong|could not be loaded/)
      .map(({ props }) => props.children);
    expect({ name, faults, stray: strayText() }).toEqual({ name, faults: [], stray: [] });
    await act(signOut);
    screen.unmount();
  }
}, 300_000);
