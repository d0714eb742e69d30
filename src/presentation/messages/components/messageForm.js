import { array, object, string } from 'yup';

import { MAX_LENGTH } from '../../../constants/limits';
import { readDraft, removeDraft, saveDraft } from '../../../lib/core/drafts';
import { message, optionalText, requiredText } from '../../../utils/rules';

export const BLANK_MESSAGE = { body: '', files: [] };

export const replySchema = object({
  body: optionalText(MAX_LENGTH.message).required(message('messages.bodyRequired')),
  files: array(),
});

export const threadSchema = replySchema.shape({
  type: string(),
  subject: requiredText(MAX_LENGTH.name),
});

/** A client without a login gets only the text of a message, by e-mail. */
export const readsByMail = (client) => client?.has_login === false;

export const replyDraftKey = (thread) => `reply:${thread.id}`;

export const newThreadDraftKey = (subject) => `thread:${subject}`;

/** What was being typed in a thread that has since closed opens the one that follows it. */
export const carryDraftOver = (thread) => {
  const key = newThreadDraftKey(thread.subject);
  const [begun, reply] = [key, replyDraftKey(thread)].map((other) => readDraft(other)?.changes);
  saveDraft(key, { changes: { type: thread.type, ...begun, ...reply } });
  removeDraft(replyDraftKey(thread));
};
