import { filetypemime } from 'magic-bytes.js';

import { MAX_FILE_BYTES } from '../../constants/limits';
import { readBytes } from './readBytes';

export const PDF = 'application/pdf';
export const EXTENSIONS = { [PDF]: 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

// Readers accept a PDF whose header is anywhere in this many bytes.
const HEAD_BYTES = 1024;

const mimeOf = (head) => {
  const [mime = 'text/plain'] = filetypemime(head);
  return mime.startsWith('text/') && String.fromCharCode(...head).includes('%PDF-') ? PDF : mime;
};

/** The type comes from the content: a name or a picker can claim anything. */
export const inspectFile = async (uri) => {
  const bytes = new Uint8Array(await readBytes(uri));
  return { uri, size: bytes.length, mime: mimeOf(bytes.subarray(0, HEAD_BYTES)) };
};

/** The code of the reason why Storage would refuse an inspected file, or null. */
export const refusalOf = ({ size, mime }) => {
  if (size > MAX_FILE_BYTES) return 'file_too_large';
  return EXTENSIONS[mime] ? null : 'file_type';
};
