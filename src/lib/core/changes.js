import { hashKey } from '@tanstack/react-query';

export const isSame = (a, b) => hashKey([a]) === hashKey([b]);

/** The fields of `values` that differ from `basis`. */
export const changesFrom = (basis, values) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => !isSame(value, basis[name])));

export const isEmpty = (changes) => Object.keys(changes).length === 0;

const without = (value, sent = []) =>
  Array.isArray(value)
    ? value.filter((item) => !sent.some((other) => isSame(item, other)))
    : value.replace(sent, '').trimStart();

/** What was typed or added in a form's texts and lists since `sent` left. */
export const addedSince = (sent, changes) =>
  Object.fromEntries(
    Object.entries(changes)
      .map(([name, value]) => [name, without(value, sent?.[name])])
      .filter(([, value]) => value.length > 0),
  );
