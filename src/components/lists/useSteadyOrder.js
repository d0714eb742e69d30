import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { isSame } from '../../lib/core/changes';

const inPlace = (rows, items) => {
  const fresh = new Map(items.map((item) => [item.id, item]));
  const shown = new Set(rows.map(({ id }) => id));
  const start = Math.max(
    0,
    items.findIndex(({ id }) => shown.has(id)),
  );
  return [
    ...items.slice(0, start),
    ...rows.map((row) => fresh.get(row.id) ?? { ...row, isGone: true }),
    ...items.slice(start).filter(({ id }) => !shown.has(id)),
  ];
};

/**
 * `items`, each keeping its place for as long as the screen is in view, so that a second tap cannot
 * land on another row. One that has left the list stays as it was last seen, with `isGone`.
 */
export const useSteadyOrder = (items = []) => {
  const inView = useIsFocused();
  const [shown, setShown] = useState(items);
  const rows = inView ? inPlace(shown, items) : items;
  if (!isSame(rows, shown)) setShown(rows);
  return rows;
};
