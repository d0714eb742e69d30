import { FunctionsHttpError } from '@supabase/supabase-js';

import { settings } from '../../constants/settings';
import { AppError, unanswered } from './errors';
import { currentUserId, loseSession } from './session';
import { supabase } from './supabase';

const listeners = { session_ended: loseSession };

/** Has `listener` called whenever the server gives the present user the refusal `code`. */
export const onRefusal = (code, listener) => {
  listeners[code] = listener;
};

const refusalFor = (callerId, code, details) => {
  // A late reply to the phone's previous user must not sign out the present one.
  if (callerId === currentUserId()) listeners[code]?.(details);
  return new AppError(code, details);
};

/** Calls a SQL function. Gives its result or throws an AppError. */
export const rpc = async (name, args, client = supabase) => {
  const callerId = currentUserId();
  const { data, error, status } = await client.rpc(name, args);
  // Android reports a reply that was cut off as a 200 with half a body, or none.
  if (status === 200 && data === null) throw unanswered('network');
  if (!error) return data;
  if (error.code?.startsWith('PT'))
    throw refusalFor(callerId, error.hint, JSON.parse(error.details));
  throw unanswered(status ? 'server' : 'network');
};

/** Calls an Edge Function. Gives its result or throws an AppError. */
export const invoke = async (name, body) => {
  const callerId = currentUserId();
  const { data, error } = await supabase.functions.invoke(name, {
    body,
    region: settings.functionsRegion,
  });
  if (data && typeof data === 'object') return data;
  if (!(error instanceof FunctionsHttpError)) throw unanswered('network');
  // Only our own refusals carry details; the gateway's errors do not, and may not even be JSON.
  const { code, details } = await error.context.json().catch(() => ({}));
  throw details ? refusalFor(callerId, code, details) : unanswered('server');
};

/** For a call that must not be performed twice. `write` is what `useAction` gives to `perform`. */
export const rpcOnce = async (write, name, args) =>
  rpc(name, { ...args, p_request_id: await write.takeRequestId() });

export const invokeOnce = async (write, name, body) =>
  invoke(name, { ...body, requestId: await write.takeRequestId() });
