import { FunctionsHttpError } from '@supabase/supabase-js';

import { settings } from '../../constants/settings';
import { AppError } from './errors';
import { withRequestId } from './requestIds';
import { currentUserId, signOut } from './session';
import { supabase } from './supabase';

const refusalFor = (callerId, code, details) => {
  // A late reply to the phone's previous user must not sign out the present one.
  if (code === 'session_ended' && callerId === currentUserId()) signOut();
  return new AppError(code, details);
};

/** Calls a SQL function. Gives its result or throws an AppError. */
export const rpc = async (name, args) => {
  const callerId = currentUserId();
  const { data, error, status } = await supabase.rpc(name, args);
  if (!error) return data;
  if (error.code?.startsWith('PT'))
    throw refusalFor(callerId, error.hint, JSON.parse(error.details));
  throw new AppError(status ? 'server' : 'network');
};

/** Calls an Edge Function. Gives its result or throws an AppError. */
export const invoke = async (name, body) => {
  const callerId = currentUserId();
  const { data, error } = await supabase.functions.invoke(name, {
    body,
    region: settings.functionsRegion,
  });
  if (!error) return data;
  if (!(error instanceof FunctionsHttpError)) throw new AppError('network');
  // Only our own refusals carry details; the gateway's errors do not, and may not even be JSON.
  const { code, details } = await error.context.json().catch(() => ({}));
  throw details ? refusalFor(callerId, code, details) : new AppError('server');
};

/** For writes that create something: a retry gets the first result instead of a second row. */
export const rpcOnce = (name, args) =>
  withRequestId([name, args], (requestId) => rpc(name, { ...args, p_request_id: requestId }));

export const invokeOnce = (name, body) =>
  withRequestId([name, body], (requestId) => invoke(name, { ...body, requestId }));
