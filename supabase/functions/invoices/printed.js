import { printable } from '../_shared/pdf/printable.js';
import { invalidInput } from '../_shared/refusal.js';

const MAX_TEXTS = 5;
const MAX_LENGTH = 300;

const isText = (text) =>
  text === null || (typeof text === 'string' && [...text].length <= MAX_LENGTH);

const seen = (text) =>
  text.normalize('NFC').replace(/[\p{White_Space}\p{Default_Ignorable_Code_Point}]/gu, '');

const changed = (text) => {
  const lines = text.split('\n').map(printable).filter(Boolean).join('\n');
  return seen(lines) === seen(text) ? null : lines;
};

/** How each text would read on a PDF, or null where it reads as typed. */
export const printed = async ({ texts }, { asCaller }) => {
  await asCaller('my_profile');
  if (!Array.isArray(texts) || texts.length > MAX_TEXTS || !texts.every(isText)) {
    throw invalidInput('texts');
  }
  return { texts: texts.map((text) => changed(text ?? '')) };
};
