import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DRAFTS_VERSION = 1;
const NOBODY = { ownerId: null, drafts: {} };

const store = create(
  persist(() => NOBODY, {
    name: 'varangue.drafts',
    version: DRAFTS_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const loadDrafts = async (userId) => {
  await store.persist.rehydrate();
  if (store.getState().ownerId !== userId) store.setState({ ownerId: userId, drafts: {} });
};

export const clearDrafts = () => store.setState(NOBODY);

export const readDraft = (key) => store.getState().drafts[key];

/** Keeps a JSON value on the phone until it is removed or its owner signs out. */
export const saveDraft = (key, value) =>
  store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: value } }));

export const removeDraft = (key) => saveDraft(key, undefined);
