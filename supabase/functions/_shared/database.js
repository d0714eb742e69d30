import { createClient } from 'npm:@supabase/supabase-js@2.109.0';

import { invalidInput, notSignedIn, Refusal } from './refusal.js';

// Projects hold either the current API keys or the older JWT ones. A rotated key has a new name.
const apiKey = (current, older) => {
  const keys = JSON.parse(Deno.env.get(current) ?? '{}');
  return keys.default ?? Object.values(keys)[0] ?? Deno.env.get(older);
};

const PUBLIC_KEY = apiKey('SUPABASE_PUBLISHABLE_KEYS', 'SUPABASE_ANON_KEY');
const SECRET_KEY = apiKey('SUPABASE_SECRET_KEYS', 'SUPABASE_SERVICE_ROLE_KEY');

const connect = (key, headers) =>
  createClient(Deno.env.get('SUPABASE_URL'), key, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers },
  });

/** Signing in turns a client into that user, so each sign-in needs a client of its own. */
export const newServiceClient = (headers = {}) => connect(SECRET_KEY, headers);

export const service = newServiceClient();

const toError = ({ code = '', hint, message, details }, status) => {
  if (code.startsWith('PT')) {
    return new Refusal(Number(code.slice(2)), hint, message, JSON.parse(details));
  }
  if (status === 401) return notSignedIn();
  // Class 22 is a value that Postgres cannot read; PGRST202 is a missing argument.
  if (code.startsWith('22') || code === 'PGRST202') return invalidInput('request');
  return new Error(`${code} ${message}`);
};

export const rpcThrough = (client) => async (name, args) => {
  const { data, error, status } = await client.rpc(name, args);
  if (error) throw toError(error, status);
  return data;
};

/** Calls a SQL function that only the server may call. */
export const asService = rpcThrough(service);

/** Calls SQL with the request's token: the API verifies it and the function checks the rights. */
export const asCallerOf = (request) => async (name, args) => {
  const authorization = request.headers.get('authorization');
  if (!authorization) throw notSignedIn();
  return rpcThrough(connect(PUBLIC_KEY, { Authorization: authorization }))(name, args);
};
