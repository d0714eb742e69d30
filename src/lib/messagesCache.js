import { patchPart, patchReply, patchRow } from './core/replies';

// A reply that is already on its way may hold the old count, so it lands first.
const untilLanded = (client, name) =>
  client.refetchQueries({ queryKey: [name], fetchStatus: 'fetching' }, { cancelRefetch: false });

export const showUnreadCount = async (client, count) => {
  await untilLanded(client, 'home');
  patchReply(client, ['home'], (home) => ({ ...home, unread_messages: count }));
};

export const showAsRead = async (client, { thread, unread_messages: count }) => {
  showUnreadCount(client, count);
  await untilLanded(client, 'my_threads');
  patchRow(client, ['my_threads'], thread);
};

export const showStatus = (client, thread) =>
  patchPart(client, ['read_thread', { p_thread_id: thread.id }], 'thread', thread);

// After a lost reply, a refresh may have brought the message before its retry does.
export const showSent = (client, message) =>
  patchReply(client, ['read_thread', { p_thread_id: message.thread_id }], (page) =>
    page.items[0]?.position >= message.position
      ? page
      : { ...page, items: [message, ...page.items] },
  );
