import { randomUUID } from 'node:crypto';

import { createClient } from '@supabase/supabase-js';

import { insert, one } from './database.js';
import { localStack } from './stack.js';

export const PASSWORD = 'Varangue2027';

const MIMES = { pdf: 'application/pdf', jpg: 'image/jpeg', png: 'image/png' };

export const newClient = (headers = {}, key = localStack().publicKey) =>
  createClient(localStack().apiUrl, key, {
    auth: { persistSession: false, autoRefreshToken: false, storageKey: randomUUID() },
    global: { headers },
    // Node 20 has no WebSocket, and nothing here uses Realtime.
    realtime: { transport: class {} },
  });

const refusal = ({ code, message, details }) =>
  Object.assign(new Error(message), { code, details });

/** Calls the API as the app does. A refusal is thrown as an Error with `code` and `details`. */
const callerWith = (session, id) => {
  const supabase = newClient(session && { Authorization: `Bearer ${session.access_token}` });
  const { id: loginId, email } = session?.user ?? {};

  const rpc = async (name, args) => {
    const { data, error } = await supabase.rpc(name, args);
    if (!error) return data;
    throw refusal(
      error.code?.startsWith('PT')
        ? { ...error, code: error.hint, details: JSON.parse(error.details) }
        : error,
    );
  };

  const invoke = async (name, body) => {
    const { data, error } = await supabase.functions.invoke(name, { body });
    if (error) throw refusal(await error.context.json());
    return data;
  };

  const upload = async (folder, bytes, { extension = 'pdf', clientId = id } = {}) => {
    const key = `${clientId}/${folder}/${randomUUID()}.${extension}`;
    const { error } = await supabase.storage
      .from('files')
      .upload(key, bytes, { contentType: MIMES[extension] });
    if (error) throw refusal({ code: error.statusCode, message: error.message });
    return key;
  };

  const rpcOnce = (name, args) => rpc(name, { p_request_id: randomUUID(), ...args });
  const invokeOnce = (name, body) => invoke(name, { requestId: randomUUID(), ...body });

  return { id, loginId, email, session, supabase, rpc, rpcOnce, invoke, invokeOnce, upload };
};

export const signedOut = () => callerWith();

export const signIn = async (email, password = PASSWORD) => {
  const { data, error } = await newClient().auth.signInWithPassword({ email, password });
  if (error) throw error;
  const profile = await one('select id from profiles where login_id = $1', [data.user.id]);
  return callerWith(data.session, profile.id);
};

/** Adds a verified account and gives its id and address. Other fields are columns of `profiles`. */
export const createAccount = async ({ email = `${randomUUID()}@example.test`, ...fields } = {}) => {
  const { id } = await one(
    `with account as (
       insert into auth.users (
         instance_id, id, aud, role, email, encrypted_password, email_confirmed_at, created_at, updated_at,
         raw_app_meta_data, raw_user_meta_data,
         confirmation_token, recovery_token, email_change, email_change_token_new)
       values (
         '00000000-0000-0000-0000-000000000000', gen_random_uuid(), 'authenticated', 'authenticated',
         $1, extensions.crypt($2, extensions.gen_salt('bf', 4)), now(), now(), now(),
         '{"provider": "email", "providers": ["email"]}', '{}', '', '', '', '')
       returning id, email)
     insert into auth.identities (user_id, provider_id, provider, identity_data, created_at, updated_at)
     select id, id, 'email', jsonb_build_object('sub', id, 'email', email), now(), now() from account
     returning user_id as id`,
    [email, PASSWORD],
  );
  const profile = { full_name: 'Camille Hoarau', language: 'en', ...fields };
  const assignments = Object.keys(profile).map((column, index) => `${column} = $${index + 2}`);
  const { id: profileId } = await one(
    `update profiles set ${assignments} where login_id = $1 returning id`,
    [id, ...Object.values(profile)],
  );
  return { id: profileId, loginId: id, email };
};

/** Adds a client without a login. The fields are columns of `profiles`. */
export const createRecord = (fields) =>
  insert('profiles', { full_name: 'Firmin Lebon', language: 'en', ...fields });

export const createPerson = async (fields) => signIn((await createAccount(fields)).email);

export const createStaff = (fields) =>
  createPerson({ full_name: 'Nadia Payet', is_staff: true, ...fields });

/** Someone who signed up at the address of a record, so that their id is not their login's. */
export const createClaimant = async (fields) => {
  const { email } = await createRecord({ email: `${randomUUID()}@example.test` });
  return createPerson({ ...fields, email });
};
