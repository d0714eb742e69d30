import { createContext, useContext } from 'react';

export const WideContext = createContext(false);

/** True in the Staff section of a tablet or a computer. Everything else keeps to a phone's column. */
export const useIsWide = () => useContext(WideContext);
