import { patchReply, patchRow } from './core/replies';

// What one reply says is copied to the other screens' saved replies, so that none of them shows an
// old badge while it waits for its own refresh.

const HOME = { queryKey: ['home', {}] };

export const showUnreadCount = async (client, count) => {
  // A reply that is already on its way may hold the old count, so it lands first.
  if (client.isFetching(HOME)) await client.refetchQueries(HOME, { cancelRefetch: false });
  patchReply(client, HOME.queryKey, (home) => ({ ...home, unread_messages: count }));
};

export const showAsRead = (client, { thread, unread_messages: count }) => {
  const { id, status, unread_for_user } = thread;
  showUnreadCount(client, count);
  patchRow(client, ['my_threads'], { id, status, unread_for_user });
};

// After a lost reply, a refresh may have brought the message before its retry does.
export const showSent = (client, message) =>
  patchReply(client, ['read_thread', { p_thread_id: message.thread_id }], (page) =>
    page.items[0]?.position >= message.position
      ? page
      : { ...page, items: [message, ...page.items] },
  );
