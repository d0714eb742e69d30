/** In a browser a screen reader reaches every spot, and the map follows its focus. */
export const useScreenReader = () => false;
