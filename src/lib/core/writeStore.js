import { create } from 'zustand';

import { readRequests, saveRequest } from './drafts';
import { withOutcome } from './errors';
import { useSession } from './session';

/**
 * `states` holds `{ write, status, error, seenBy }` by the key of the form. The status is sending,
 * checking (the reply was lost and the server is being asked), failed or done.
 * `watchers` are the mounted actions, each `{ id, key, inView, hear }`.
 */
const useStore = create(() => ({ states: {}, watchers: [] }));

export const isPending = (state) => ['sending', 'checking'].includes(state?.status);

// A write stays on the phone until the person has heard how it ended. Its input never does.
const toRequest = (state) => {
  if (!state || state.seenBy || (state.write.quiet && !state.write.id)) return undefined;
  const { id, label, at, sent, quiet } = state.write;
  const { status, isOutdated, error } = state;
  const ending = {
    status,
    isOutdated,
    error: error && { code: error.code, details: error.details, outcome: error.outcome },
  };
  return { id, label, at, sent, quiet, ending: isPending(state) ? undefined : ending };
};

const UNSETTLED = { status: 'checking', error: { code: 'no_reply', outcome: 'checking' } };

const toState = (key, { ending = UNSETTLED, ...request }) => ({
  ...ending,
  write: { ...request, key, refresh: true },
  error: ending.error && withOutcome(ending.error, ending.error.outcome),
});

// Each person starts with their own unsettled writes, so a late reply to another finds nothing.
const resumeWrites = ({ userId }, before) => {
  if (userId === before?.userId) return;
  const requests = userId ? Object.entries(readRequests()) : [];
  useStore.setState({
    states: Object.fromEntries(requests.map(([key, request]) => [key, toState(key, request)])),
  });
};
resumeWrites(useSession.getState());
useSession.subscribe(resumeWrites);

export const stateOf = (key) => useStore.getState().states[key];

/** Takes effect at once, and resolves when the phone has stored it. */
export const setState = async (key, state) => {
  useStore.setState(({ states: { [key]: _replaced, ...others } }) => ({
    states: state ? { ...others, [key]: state } : others,
  }));
  await saveRequest(key, toRequest(state));
};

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
