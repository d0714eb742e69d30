// What a write's reply says is copied into the saved replies of reads, so that no screen shows or
// edits an old value while it waits for its own refresh, which may fail.

/** Changes every saved reply under `queryKey`, which is `[name]` or `[name, args]`. */
export const patchReply = (cache, queryKey, change) => {
  for (const query of cache.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (!data) continue;
    // It keeps its age, from which countdowns are reckoned, and its need of a refresh.
    cache.setQueryData(query.queryKey, change(data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
};

/** Puts the fields of `row` on the item with its id, in the lists under `queryKey`, paged or not. */
export const patchRow = (cache, queryKey, row) => {
  const inPage = (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === row.id ? { ...item, ...row } : item)),
  });
  patchReply(cache, queryKey, (list) =>
    list.pages ? { ...list, pages: list.pages.map(inPage) } : inPage(list),
  );
};

/** Puts `fields` on one part of a reply, such as Home's `profile`. */
export const patchPart = (cache, queryKey, part, fields) =>
  patchReply(cache, queryKey, (reply) => ({ ...reply, [part]: { ...reply[part], ...fields } }));
