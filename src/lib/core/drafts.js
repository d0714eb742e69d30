import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { fromFormat1 } from './draftsFormat1';

const DRAFTS_VERSION = 2;

// Both are kept by the key of their form. A draft is `{ changes, was, continues }`, and a request,
// which is a write whose outcome the person has yet to hear, is described in writeStore.js.
const NOTHING = { drafts: {}, requests: {} };

const useStore = create(
  persist(() => ({ ownerId: null, ...NOTHING }), {
    name: 'varangue.drafts',
    version: DRAFTS_VERSION,
    migrate: fromFormat1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** What another person left on the phone is erased. */
export const loadDrafts = async (userId) => {
  await useStore.persist.rehydrate();
  if (useStore.getState().ownerId !== userId) useStore.setState({ ownerId: userId, ...NOTHING });
};

export const clearDrafts = () => useStore.setState({ ownerId: null, ...NOTHING });

const keepIn = (part) => async (key, value) => {
  const { [key]: kept, ...others } = useStore.getState()[part];
  // Before sign-in nothing is loaded, and storing that would erase what waits for its owner.
  if (!kept && !value) return;
  // A phone with no room left still works, from memory.
  await Promise.allSettled([
    useStore.setState({ [part]: value ? { ...others, [key]: value } : others }),
  ]);
};

export const readDraft = (key) => useStore.getState().drafts[key];

export const useHasDraft = (key) => useStore(({ drafts }) => key in drafts);

export const saveDraft = keepIn('drafts');

export const removeDraft = (key) => saveDraft(key, null);

export const readRequests = () => useStore.getState().requests;

export const saveRequest = keepIn('requests');
