import { create } from 'zustand';

import { readRequests } from './drafts';
import { AppError, withOutcome } from './errors';
import { useSession } from './session';

/**
 * `states` holds `{ write, status, error, seenBy }` by the key of the form. The status is sending,
 * checking (the reply was lost and the server is being asked), failed or done.
 * `watchers` are the mounted actions, each `{ id, key, inView, hear }`.
 */
const useStore = create(() => ({ states: {}, watchers: [] }));

const resumed = ([key, request]) => {
  const error = withOutcome(new AppError('no_reply'), 'checking');
  return [key, { write: { ...request, key, refresh: true }, status: 'checking', error }];
};

// Each person starts with their own unsettled writes, so a late reply to another finds nothing.
useSession.subscribe(({ userId }, before) => {
  if (userId === before.userId) return;
  const requests = userId ? Object.entries(readRequests()) : [];
  useStore.setState({ states: Object.fromEntries(requests.map(resumed)) });
});

export const stateOf = (key) => useStore.getState().states[key];

export const setState = (key, state) =>
  useStore.setState(({ states: { [key]: _replaced, ...others } }) => ({
    states: state ? { ...others, [key]: state } : others,
  }));

export const isPending = (state) => ['sending', 'checking'].includes(state?.status);

/** Forgets how a write ended. One that has not ended stays. */
export const dismissWrite = (key) => {
  if (stateOf(key) && !isPending(stateOf(key))) setState(key, null);
};

// A write answers to the action that sent it or, once that has gone, to another of the same form.
const heirAmong = (watchers, { key, senderId }) => {
  const sameForm = watchers.filter((watcher) => watcher.key === key);
  return sameForm.find(({ id }) => id === senderId) ?? sameForm.at(-1);
};

export const heirOf = (write) => heirAmong(useStore.getState().watchers, write);

export const watchWrites = (watcher) => {
  useStore.setState(({ watchers }) => ({ watchers: [...watchers, watcher] }));
  return () =>
    useStore.setState(({ watchers }) => ({ watchers: watchers.filter((w) => w !== watcher) }));
};

export const useWriteState = (key) => useStore(({ states }) => states[key]);

export const useHeirId = (write) =>
  useStore(({ watchers }) => write && heirAmong(watchers, write)?.id);

/** Every write's state, with `isInView` when its own form is there to show it. */
export const useWriteStates = () => {
  const { states, watchers } = useStore();
  return Object.values(states).map((state) => ({
    ...state,
    isInView: Boolean(heirAmong(watchers, state.write)?.inView),
  }));
};
