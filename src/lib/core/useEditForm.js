import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import i18n from '../../i18n';
import { formatDate } from '../../utils/format';
import { isSame } from './changes';
import { readDraft } from './drafts';
import { useSchemaForm } from './useSchemaForm';
import { useWriteState } from './writeStore';

const inWords = (value) => {
  if (Array.isArray(value)) return value.map(inWords).join(', ');
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return formatDate(value);
  return value && typeof value === 'object' ? i18n.t('common.edits.aFile') : String(value ?? '');
};

/**
 * A form that edits `record`, shown as `valuesOf(record)`, or adds one when there is none. Fields
 * that the person has not changed follow the record as it refreshes. Its write gets `was`, for
 * `private.merge_edit`. `describe` words a field's value for a clash, where the value is a code.
 */
export const useEditForm = (schema, record, valuesOf, key, { describe, ...options } = {}) => {
  const [was] = useState(() => record && (readDraft(key)?.was ?? record));
  const form = useSchemaForm(schema, valuesOf(was), key, { ...options, was: was ?? record });

  const clashesWith = (stored) =>
    Object.entries(form.getChanges()).filter(
      ([name, mine]) =>
        !isSame(stored[name], mine) && !isSame(stored[name], form.getBasis().values[name]),
    );

  // A change to a field that the person is editing is not taken in, so that the server refuses it.
  const follow = useEffectEvent(() => {
    if (!record) return;
    const values = valuesOf(record);
    if (!form.getBasis().was) form.rebase({ values, was: record });
    else if (clashesWith(values).length === 0)
      form.rebase({ values, was: record }, form.getChanges());
  });
  const version = hashKey([record]);
  useEffect(() => follow(), [version]);

  const showClash = useEffectEvent(({ stored }) => {
    const latest = { ...form.getBasis().was, ...stored };
    const values = valuesOf(latest);
    const clashes = clashesWith(values);
    form.rebase({ values, was: latest }, form.getChanges());
    for (const [name, mine] of clashes) {
      const words = (value) =>
        (describe?.[name] ?? inWords)(value) || i18n.t('common.edits.nothing');
      const message = i18n.t('common.edits.clash', {
        theirs: words(values[name]),
        mine: words(mine),
      });
      form.setError(name, { type: 'clash', message }, { shouldFocus: true });
    }
  });
  const error = useWriteState(key)?.error;
  useEffect(() => {
    if (error?.code === 'edit_clash') showClash(error.details);
  }, [error]);

  return form;
};
