let screens;

/** Undefined until the browser has fetched them. */
export const screensAtHand = () => screens;

export const fetchScreens = async () => (screens = (await import('./screens')).default);
