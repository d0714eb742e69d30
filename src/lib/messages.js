import { useState } from 'react';

import { REFRESH_EVERY } from '../constants/limits';
import { rpc, rpcOnce } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';
import { useAction } from './core/useAction';
import { uploadFile } from './files/storage';
import { showAsRead, showSent, showUnreadCount } from './messagesCache';

export const THREAD_TYPES = ['message', 'complaint'];
export const THREAD_STATUSES = ['open', 'answered', 'closed'];

// Refreshing asks for every loaded page again, so a list that has been scrolled far stays still.
const whileOnFirstPage = ({ state }) => state.data?.pages.length === 1 && REFRESH_EVERY.home;

export const useThreads = () =>
  usePagedRpc(
    'my_threads',
    {},
    {
      refetchInterval: whileOnFirstPage,
      queryFn: async ({ client, pageParam }) => {
        const page = await rpc('my_threads', { p_after: pageParam ?? undefined });
        showUnreadCount(client, page.unread_messages);
        return page;
      },
    },
  );

export const useInbox = (status) =>
  usePagedRpc('staff_inbox', { p_status: status }, { refetchInterval: whileOnFirstPage });

// Messages never change, so those already loaded stay behind the latest page for as long as the
// two overlap.
const keepEarlier = (latest, loaded) => {
  const overlap = loaded?.items.findIndex(({ id }) => id === latest?.items.at(-1)?.id) ?? -1;
  if (overlap < 0) return latest;
  return { items: [...latest.items, ...loaded.items.slice(overlap + 1)], next: loaded.next };
};

/**
 * A conversation: `query` holds the thread, `messages` run latest first and `earlier` loads more.
 * However far back the person has read, a refresh is one request for the latest page.
 */
export const useThread = (threadId) => {
  const args = { p_thread_id: threadId };
  const query = useRpc('read_thread', args, {
    refetchInterval: REFRESH_EVERY.thread,
    // Loading is what marks a thread as read, so even the freshest copy does not replace it.
    staleTime: 0,
    queryFn: async ({ client }) => {
      const page = await rpc('read_thread', args);
      showAsRead(client, page);
      return page;
    },
  });

  const [{ latest, loaded }, setPages] = useState({ latest: query.data, loaded: query.data });
  if (latest !== query.data)
    setPages({ latest: query.data, loaded: keepEarlier(query.data, loaded) });

  const loadEarlier = useAction((after) => rpc('read_thread', { ...args, p_after: after }), {
    refresh: false,
    onSuccess: ({ items, next }, after) =>
      setPages((pages) =>
        pages.loaded?.next === after
          ? { ...pages, loaded: { items: [...pages.loaded.items, ...items], next } }
          : pages,
      ),
  });

  return {
    query,
    messages: loaded?.items ?? [],
    earlier: loaded?.next ? { ...loadEarlier, run: () => loadEarlier.run(loaded.next) } : null,
  };
};

const uploadAttachments = (files, clientId) =>
  Promise.all(
    files.map(async (file) => ({
      key: await uploadFile(file, 'attachments', clientId),
      name: file.name,
    })),
  );

export const openThread = async ({ type, subject, body, files }, write) =>
  rpcOnce(write, 'open_thread', {
    p_type: type,
    p_subject: subject,
    p_body: body,
    p_attachments: await uploadAttachments(files),
  });

export const sendMessage = async (thread, { body, files }, write) => {
  const message = await rpcOnce(write, 'send_message', {
    p_thread_id: thread.id,
    p_body: body,
    p_attachments: await uploadAttachments(files, thread.user_id),
  });
  showSent(write.cache, message);
};

export const setThreadStatus = (threadId, status, write) =>
  rpcOnce(write, 'set_thread_status', { p_thread_id: threadId, p_status: status });
