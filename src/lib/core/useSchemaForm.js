import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { readDraft, removeDraft, saveDraft } from './drafts';

const changedFrom = (initial, values) =>
  Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name]),
  );

/**
 * A form checked by a yup schema. With a `draftKey`, what the person changed outlives the screen
 * and a restart, until `discardDraft()`.
 */
export const useSchemaForm = (schema, initialValues, draftKey) => {
  const [initial] = useState(initialValues);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { ...initial, ...(draftKey && readDraft(draftKey)) },
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        saveDraft(draftKey, Object.fromEntries(changedFrom(initial, values))),
    });
  }, [subscribe, draftKey, initial]);

  return { ...form, discardDraft: () => removeDraft(draftKey) };
};
