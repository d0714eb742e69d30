import { keepPreviousData } from '@tanstack/react-query';

import { rpc, rpcOnce } from './core/calls';
import { SEARCH_KEPT_MS, usePagedRpc, useRpc } from './core/queries';
import { patchReply } from './core/replies';

/** The last results stay in view while the next ones load. Only the full list is kept offline. */
export const useClients = (search) =>
  usePagedRpc(
    'search_clients',
    { p_search: search },
    {
      placeholderData: keepPreviousData,
      ...(search && { meta: { transient: true }, gcTime: SEARCH_KEPT_MS }),
    },
  );

/** The fields of a client summary, plus their details and history. */
export const useClient = (userId, options) =>
  useRpc('staff_client', { p_user_id: userId }, options);

export const addClient = (details, write) => rpcOnce(write, 'add_client', { p_details: details });

export const correctClient = async (userId, details, { cache, was }) => {
  const args = { p_user_id: userId };
  const saved = await rpc('update_client', { ...args, p_details: details, p_was: was });
  patchReply(cache, ['staff_client', args], (client) => ({ ...client, ...saved }));
};

export const deleteClient = (userId) => rpc('delete_client', { p_user_id: userId });

export const setStaff = (userId, isStaff) =>
  rpc('set_staff', { p_user_id: userId, p_is_staff: isStaff });
