import { randomUUID } from 'expo-crypto';

import i18n from '../../i18n';
import { rpc } from './calls';
import { addedSince, changesFrom, isEmpty, isSame } from './changes';
import { readDraft, saveDraft } from './drafts';
import { AppError, isRefusal, withOutcome } from './errors';
import { heirOf, setState, stateOf } from './writeStore';

// As long as `forget_old_requests` keeps an id.
const REMEMBERED_MS = 7 * 24 * 60 * 60 * 1000;

const listeners = new Set();

/** Calls `listener({ key, toast, isHandled })` after each write that went through. */
export const onWriteDone = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const isCurrent = (write) => stateOf(write.key)?.write === write;

const conclude = (write, cache, state) => {
  setState(write.key, state && { write, ...state });
  if (write.refresh) cache.invalidateQueries({ predicate: (query) => !query.meta?.transient });
};

const toastFor = ({ done, input, label, quiet }, { result }, heir) => {
  const words = typeof done === 'function' ? done(result, input) : done;
  if (words) return [words].flat();
  return quiet || heir?.inView ? null : [i18n.t('common.writes.done'), label];
};

// There is no `reply` when all that is known is that the server performed the write.
const succeed = (write, cache, reply) => {
  if (!isCurrent(write)) return;
  const { key, sent } = write;
  const draft = readDraft(key);
  const added = draft?.continues ? addedSince(sent, draft.changes) : {};
  if (draft) saveDraft(key, isEmpty(added) ? null : { ...draft, changes: added });

  const isEditedSince = !isEmpty(changesFrom({ ...sent }, { ...draft?.changes }));
  const isOutdated = !draft?.continues && (write.isOutdated || isEditedSince);
  conclude(write, cache, isOutdated || !reply ? { status: 'done', isOutdated } : null);
  const heir = heirOf(write);
  const toast = reply && toastFor(write, reply, heir);
  listeners.forEach((listener) => listener({ key, toast, isHandled: Boolean(reply && heir) }));
  heir?.hear({ reply, input: write.input });
};

const fail = (write, cache, error, status = 'failed') => {
  if (!isCurrent(write)) return;
  const isUnheard = write.quiet && status === 'failed' && !heirOf(write);
  conclude(write, cache, isUnheard ? null : { status, error });
};

const meetError = (write, cache, error) => {
  if (!isCurrent(write)) return;
  const canAsk = write.id ? !isRefusal(error) : error.isUnanswered && write.lookUp;
  if (canAsk) fail(write, cache, withOutcome(error, 'checking'), 'checking');
  else if (error.isUnanswered && write.refresh) fail(write, cache, withOutcome(error, 'unknown'));
  else fail(write, cache, error);
  heirOf(write)?.hear({ error, input: write.input });
};

const send = async (write, cache) => {
  let isIdTaken = false;
  const result = await write.perform(write.input, {
    cache,
    was: write.was,
    lookUpWith: (lookUp) => Object.assign(write, { lookUp }),
    takeRequestId: async () => {
      if (!write.hasKey || isIdTaken)
        throw new Error('A request id needs a key, and serves one call');
      if (!isCurrent(write)) throw new AppError('session_ended');
      isIdTaken = true;
      write.id ??= randomUUID();
      await setState(write.key, stateOf(write.key));
      return write.id;
    },
  });
  return { result };
};

const askServer = async (write, cache) => {
  const { error } = stateOf(write.key);
  if (!write.id) {
    const result = await write.lookUp?.();
    if (result) succeed(write, cache, { result });
    else fail(write, cache, withOutcome(error, 'unknown'));
  } else if ((await rpc('request_outcome', { p_request_id: write.id })).done) {
    // The server performs an id once, so sending it again only fetches the reply that was lost.
    const reply = write.perform && isCurrent(write) && (await send(write, cache).catch(() => null));
    succeed(write, cache, reply);
  } else {
    const isRemembered = Date.now() - write.at < REMEMBERED_MS;
    fail(write, cache, withOutcome(error, isRemembered ? 'none' : 'unknown'));
  }
};

/** Finds out what became of a write whose reply was lost. Without an answer it stays as it is. */
export const settleWrite = (write, cache) =>
  (write.settling ??= askServer(write, cache).catch(() => {
    write.settling = null;
  }));

// A form never has two requests that could both be performed.
const outlastEarlier = async (state, input, cache) => {
  const { write } = state;
  // After a restart, only a draft can show that this is the same write again.
  write.isOutdated = write.perform ? !isSame(input, write.input) : !write.sent;
  const waiting = { ...state, status: 'sending' };
  setState(write.key, waiting);
  await settleWrite(write, cache);
  if (stateOf(write.key) === waiting) setState(write.key, state);
  return isCurrent(write) && stateOf(write.key).status === 'failed';
};

/** Runs a write to its end, whatever becomes of its screen. `useAction` describes `options`. */
export const startWrite = async (options, cache) => {
  const { key, input } = options;
  const earlier = stateOf(key);
  if (earlier?.status === 'sending') return;
  const isUnsettled = earlier?.status === 'checking' && earlier.write.id;
  if (isUnsettled && !(await outlastEarlier(earlier, input, cache))) return;

  const write = { ...options, at: Date.now(), sent: readDraft(key)?.changes };
  setState(key, { write, status: 'sending' });
  await send(write, cache).then(
    (reply) => succeed(write, cache, reply),
    (error) => meetError(write, cache, error),
  );
};
