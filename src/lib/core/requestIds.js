import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { readDraft, removeDraft, saveDraft } from './drafts';
import { isRefusal } from './errors';

// Kept with the drafts, so that a retry is still a retry after a restart.
const UNANSWERED = 'unanswered-request';
const RETRY_WINDOW_MS = 60 * 60 * 1000;

/** Once the person has done something else, the same inputs are a new request, not a retry. */
export const forgetUnansweredRequest = () => removeDraft(UNANSWERED);

/** Calls `send(requestId)`, with the same id for the same inputs until the server has answered. */
export const withRequestId = async (inputs, send) => {
  const fingerprint = hashKey(inputs);
  const last = readDraft(UNANSWERED);
  const isRetry = last?.fingerprint === fingerprint && Date.now() - last.at < RETRY_WINDOW_MS;
  const id = isRetry ? last.id : randomUUID();
  saveDraft(UNANSWERED, { fingerprint, id, at: Date.now() });
  try {
    const result = await send(id);
    forgetUnansweredRequest();
    return result;
  } catch (error) {
    if (isRefusal(error)) forgetUnansweredRequest();
    throw error;
  }
};
