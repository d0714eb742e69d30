import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { REFRESH_EVERY } from '../constants/limits';
import { rpc, rpcOnce } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';
import { useAction } from './core/useAction';
import { uploadFile } from './files/storage';
import { showAsRead, showSent, showStatus, showUnreadCount } from './messagesCache';

export const THREAD_TYPES = ['message', 'complaint'];
export const THREAD_STATUSES = ['open', 'answered', 'closed'];

export const useThreads = () =>
  usePagedRpc(
    'my_threads',
    {},
    {
      refetchInterval: REFRESH_EVERY.home,
      queryFn: async ({ client, pageParam }) => {
        const page = await rpc('my_threads', { p_after: pageParam ?? undefined });
        showUnreadCount(client, page.unread_messages);
        return page;
      },
    },
  );

export const useInbox = (status) =>
  usePagedRpc('staff_inbox', { p_status: status }, { refetchInterval: REFRESH_EVERY.home });

// Messages never change, so those already loaded stay behind the latest page for as long as the
// two overlap.
const keepEarlier = (latest, loaded) => {
  const overlap = loaded?.items.findIndex(({ id }) => id === latest?.items.at(-1)?.id) ?? -1;
  if (overlap < 0) return latest;
  return { items: [...latest.items, ...loaded.items.slice(overlap + 1)], next: loaded.next };
};

// Replies are read once they have been on screen. If saying so fails, the next refresh says it again.
const useMarkAsRead = ({ data, dataUpdatedAt }) => {
  const client = useQueryClient();
  const { id, is_mine: isMine, unread_for_user: unread } = data?.thread ?? {};
  const position = useIsFocused() && isMine && unread > 0 && data.items[0]?.position;
  useEffect(() => {
    if (!position) return;
    rpc('mark_thread_read', { p_thread_id: id, p_position: position }).then(
      (reply) => showAsRead(client, reply),
      () => {},
    );
  }, [client, id, position, dataUpdatedAt]);
};

/**
 * A conversation: `query` holds the thread, `messages` run latest first and `earlier` loads more.
 * However far back the person has read, a refresh is one request for the latest page.
 */
export const useThread = (threadId) => {
  const args = { p_thread_id: threadId, p_mark_read: false };
  const query = useRpc('read_thread', args, { refetchInterval: REFRESH_EVERY.thread });
  useMarkAsRead(query);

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

export const openThreadWith = async ({ client, subject, body, files }, write) =>
  rpcOnce(write, 'open_thread_with', {
    p_user_id: client.id,
    p_subject: subject,
    p_body: body,
    p_attachments: await uploadAttachments(files, client.id),
  });

export const sendMessage = async (thread, { body, files }, write) => {
  const message = await rpcOnce(write, 'send_message', {
    p_thread_id: thread.id,
    p_body: body,
    p_attachments: await uploadAttachments(files, thread.user_id),
  });
  showSent(write.cache, message);
};

/** `seenPosition` is that of the last message that staff had before them. */
export const setThreadStatus = async ({ threadId, status, seenPosition }, write) => {
  const thread = await rpcOnce(write, 'set_thread_status', {
    p_thread_id: threadId,
    p_status: status,
    p_seen_position: seenPosition,
  });
  showStatus(write.cache, thread);
  return thread;
};
