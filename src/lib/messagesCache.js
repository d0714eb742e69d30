// What one reply says is copied to the other screens' saved replies, so that none of them shows an
// old badge while it waits for its own refresh.

const HOME = { queryKey: ['home', {}] };

// A patched reply keeps its age, from which countdowns are reckoned, and its need of a refresh.
const patch = (client, queryKey, change) => {
  const { data, dataUpdatedAt, isInvalidated } = client.getQueryState(queryKey) ?? {};
  if (!data) return;
  client.setQueryData(queryKey, change(data), { updatedAt: dataUpdatedAt });
  if (isInvalidated) client.invalidateQueries({ queryKey, refetchType: 'none' });
};

export const showUnreadCount = async (client, count) => {
  // A reply that is already on its way may hold the old count, so it lands first.
  if (client.isFetching(HOME)) await client.refetchQueries(HOME, { cancelRefetch: false });
  patch(client, HOME.queryKey, (home) => ({ ...home, unread_messages: count }));
};

export const showAsRead = (client, { thread, unread_messages: count }) => {
  const { id, status, unread_for_user } = thread;
  showUnreadCount(client, count);
  patch(client, ['my_threads', {}], (list) => ({
    ...list,
    pages: list.pages.map((page) => ({
      ...page,
      items: page.items.map((item) =>
        item.id === id ? { ...item, status, unread_for_user } : item,
      ),
    })),
  }));
};

// After a lost reply, a refresh may have brought the message before its retry does.
export const showSent = (client, message) =>
  patch(client, ['read_thread', { p_thread_id: message.thread_id }], (page) =>
    page.items[0]?.position >= message.position
      ? page
      : { ...page, items: [message, ...page.items] },
  );
