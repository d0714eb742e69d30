/** A phone has every screen in its bundle. */
export const screensAtHand = () => require('./screens').default;

export const fetchScreens = async () => screensAtHand();
