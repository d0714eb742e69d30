import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { size, space } from '../../constants/theme';

export const WideContext = createContext(false);

/** True in the Staff section of a tablet or a computer. Everything else keeps to a phone's column. */
export const useIsWide = () => useContext(WideContext);

export const useScreenWidth = () => {
  const { width } = useWindowDimensions();
  return useIsWide() ? width - size.sideBar : Math.min(width, size.column);
};

/** The side padding that keeps a form or a record to a readable width. */
export const usePageGutter = () => Math.max(space.lg, (useScreenWidth() - size.page) / 2);
