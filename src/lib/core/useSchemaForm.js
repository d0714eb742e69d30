import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { changesFrom, isSame } from './changes';
import { readDraft, saveDraft, useHasDraft } from './drafts';
import { isPending, stateOf, useWriteState } from './writeStore';
import { onWriteDone } from './writes';

// The form library changes its values in place.
const copyOf = (values) => JSON.parse(JSON.stringify(values));

/**
 * A form checked by a yup schema. With a `key`, what the person changed is a draft that outlives
 * the screen and a restart, until it is sent or discarded. `given` holds values that beat the draft.
 * A form that `continues`, as a conversation's does, keeps what was typed during a send.
 */
export const useSchemaForm = (schema, initialValues, key, { given, continues, was } = {}) => {
  const blank = { ...initialValues, ...given };
  const [opening] = useState(() => ({ ...blank, ...readDraft(key)?.changes, ...given }));
  const [isRestored, setRestored] = useState(() => !isSame(opening, blank));
  const basis = useRef({ values: blank, was });
  const kept = useRef(opening);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: opening });
  const hasDraft = useHasDraft(key);
  const isSent = isPending(useWriteState(key));

  const getChanges = () => changesFrom(basis.current.values, copyOf(form.getValues()));

  const keepDraft = () => {
    kept.current = copyOf(form.getValues());
    const changes = getChanges();
    // What is given never comes back, so it makes no draft by itself.
    const isWorthKeeping = Object.keys(changes).some((name) => !(name in (given || {})));
    if (!isWorthKeeping) setRestored(false);
    if (key) saveDraft(key, isWorthKeeping && { changes, was: basis.current.was, continues });
  };

  /** Shows `changes` over the values of another basis. */
  const rebase = (next, changes) => {
    basis.current = copyOf(next);
    const values = { ...next.values, ...changes };
    if (!isSame(values, form.getValues())) form.reset(values);
    keepDraft();
  };

  const onValues = useEffectEvent(() => {
    if (!isSame(kept.current, form.getValues())) keepDraft();
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => onValues() }),
    [subscribe],
  );

  // Left full with nobody to close it, the form would be sent a second time.
  const onDone = useEffectEvent(({ isHandled }) => {
    setRestored(false);
    if (basis.current.was) rebase({ ...basis.current, values: form.getValues() });
    else if (continues || !isHandled) rebase(basis.current, readDraft(key)?.changes);
  });
  useEffect(() => onWriteDone((write) => write.key === key && onDone(write)), [key]);

  return {
    ...form,
    key,
    isRestored: isRestored && !isSent,
    isEdited: Boolean(was) && hasDraft && !isSent,
    hasUnsavedEdit: () => Boolean(basis.current.was && readDraft(key)) && !isPending(stateOf(key)),
    getBasis: () => basis.current,
    getChanges,
    rebase,
    discard: () => rebase(basis.current),
  };
};
