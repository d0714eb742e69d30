import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId } from 'react';

import { useOnline } from './connection';
import {
  dismissWrite,
  isPending,
  setState,
  stateOf,
  useHeirId,
  useWriteState,
  watchWrites,
} from './writeStore';
import { startWrite } from './writes';

const LAUNCH = Date.now();

/**
 * A write, which `run(input)` starts by calling `perform(input, write)`. See docs/forms.md.
 *
 * - `form` or `key`: what the write belongs to. Opened again, that form finds it still under way.
 * - `label` names it to a person who has left, and `done` is its toast: a title, `[title, text]`
 *   or a function of `(result, input)` that gives one.
 * - `onSuccess` and `onError` run only while the form is mounted. `onRecovered` stands in for
 *   `onSuccess` when the write went through but its result cannot be had, as after a restart.
 * - `quiet` is for a write that the person does not wait for. `refresh: false` is for what changes
 *   no data, such as sharing a file. `worksOffline` keeps its button enabled.
 */
export const useAction = (perform, options = {}) => {
  const { form, label, done, refresh = true, quiet = !refresh } = options;
  const cache = useQueryClient();
  const online = useOnline();
  const inView = useIsFocused();
  const id = `${LAUNCH}${useId()}`;
  const key = options.key ?? form?.key ?? id;
  const state = useWriteState(key);
  const isHeir = useHeirId(state?.write) === id;

  const hear = useEffectEvent(({ error, reply, input }) => {
    if (error) options.onError?.(error, input);
    else if (reply) options.onSuccess?.(reply.result, input);
    else options.onRecovered?.();
  });
  useEffect(
    () => watchWrites({ id, key, inView, hear: (outcome) => hear(outcome) }),
    [id, key, inView],
  );

  // A failure that was shown beside its button is not told again, and goes with the form.
  useEffect(() => {
    const isNew = state?.status === 'failed' && !state.seenBy && state === stateOf(key);
    if (isNew && isHeir && inView) setState(key, { ...state, seenBy: id });
  }, [state, isHeir, inView, id, key]);
  useEffect(
    () => () => {
      if (stateOf(key)?.seenBy === id) dismissWrite(key);
    },
    [id, key],
  );

  const run = (input) => {
    const owner = { key, hasKey: key !== id, senderId: id, was: form?.getBasis().was };
    startWrite({ ...owner, perform, input, label, done, refresh, quiet }, cache);
  };
  const busy = state?.status === 'sending';

  return {
    run,
    busy,
    pending: isPending(state),
    offline: !online && !options.worksOffline,
    error: (isHeir && !busy && state.error) || null,
    input: state?.write.input,
    reset: () => dismissWrite(key),
  };
};
