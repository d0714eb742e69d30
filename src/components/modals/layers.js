import { useLayoutEffect, useState } from 'react';
import { create } from 'zustand';

/** The open sheets and dialogs, lowest first. */
export const useLayers = create(() => []);

const put = (id, ...layer) =>
  useLayers.setState(
    (layers) =>
      [...layers.filter((other) => other.id !== id), ...layer].sort((a, b) => a.id - b.id),
    true,
  );

let opened = 0;
const nextId = () => (opened += 1);

/** Keeps `layer` in the pile while the caller is mounted, and says whether another covers it. */
export const useLayer = (layer) => {
  const [id] = useState(nextId);
  useLayoutEffect(() => put(id, { ...layer, id }));
  useLayoutEffect(() => () => put(id), [id]);
  return useLayers((layers) => layers.at(-1)?.id > id);
};
