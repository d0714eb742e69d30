import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readAhead } from '../lib/core/readAhead';
import { useSession } from '../lib/core/session';
import { useLastReply } from '../lib/home';
import { nextReads } from '../lib/nextReads';
import { isStaffPath, pushedPaths, tabRoutes } from './routes';
import { fetchScreens, screensAtHand } from './screenFile';

// Long enough for the first screen to be drawn.
const START_MS = 100;
// A tap gets in between two screens being loaded.
const BREATH_MS = 10;

const screensToLoad = () =>
  [
    ...Object.values(tabRoutes)
      .flat()
      .map(({ name, path }) => [name, path]),
    ...Object.entries(pushedPaths),
  ]
    .filter(([, path]) => path && (useSession.getState().isStaff || !isStaffPath(path)))
    .map(([name]) => name);

/** Once the first screen shows, gets the others' data and code, so that a first visit is instant. */
export const useGettingAhead = () => {
  const cache = useQueryClient();
  const isReady = Boolean(useLastReply('home').data);
  useEffect(() => {
    if (!isReady) return undefined;
    const waiting = [];
    let stopReading;
    const loadNext = () => {
      if (waiting.length === 0) return;
      screensAtHand()[waiting.shift()]();
      setTimeout(loadNext, BREATH_MS);
    };
    const start = setTimeout(() => {
      stopReading = readAhead(cache, nextReads);
      waiting.push(...screensToLoad());
      // If this fails, the first screen opened tries again and says why.
      fetchScreens().then(loadNext, () => {});
    }, START_MS);
    return () => {
      clearTimeout(start);
      stopReading?.();
      waiting.length = 0;
    };
  }, [cache, isReady]);
};
