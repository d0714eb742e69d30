import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { currentUserId } from './core/session';

// By person, and kept after signing out, since colleagues share the desk's computer.
const store = create(
  persist(() => ({}), {
    name: 'varangue.staffTabs',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const restoreStaffTabs = () => store.persist.rehydrate();

/** The staff tab on which this person left the app, if they left it in the Staff section. */
export const lastStaffTab = () => store.getState()[currentUserId()];

export const rememberStaffTab = (tab) => {
  if (currentUserId() && tab !== lastStaffTab()) store.setState({ [currentUserId()]: tab });
};
