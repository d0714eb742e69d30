import { Buffer } from 'node:buffer';

import { ParseSpeeds, PDFDocument, PDFInvalidObject } from 'npm:@cantoo/pdf-lib@2.11.1';

import { savePdf } from '../_shared/pdf/Writer.js';
import { Refusal } from '../_shared/refusal.js';
import { mendUnlocked } from './mendUnlocked.js';

// The signed copy rewrites the whole contract, within a function's two seconds of CPU and with a
// page more in a file's 10 MB.
const MAX_PAGES = 100;
const MAX_MEGABYTES = 9.5;
const MAX_PROTECTED_MEGABYTES = 2;
const MAX_OBJECTS = 10_000;
const MEGABYTE = 1024 * 1024;
// Readers look this far into a PDF for its first mark.
const HEADER_BYTES = 1024;
const READING = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };

const locked = () => new Refusal(400, 'contract_protected', 'This PDF needs a password to open');
const damaged = () => new Refusal(400, 'contract_damaged', 'This PDF is damaged');

const requireAtMost = (max, amount, code) => {
  if (amount > max) throw new Refusal(400, code, 'The contract could not be signed', { max });
};

// From the trailers, since parsing the objects is the very cost to avoid.
const declaredObjects = (text) =>
  text.matchAll(/\/Size\s+(\d+)/g).reduce((most, [, size]) => Math.max(most, size), 0);

/** Anything may pad a file after its last mark, but an object begun there was cut short. */
const isWhole = (text) => {
  const end = text.lastIndexOf('%%EOF');
  return end >= 0 && !/\d\s+obj\b/.test(text.slice(end));
};

const load = async (bytes) => {
  const pdf = await PDFDocument.load(bytes, { ...READING, ignoreEncryption: true });
  if (!pdf.isEncrypted) return pdf;
  requireAtMost(MAX_PROTECTED_MEGABYTES, bytes.length / MEGABYTE, 'contract_protected_too_large');
  // An owner's password only restricts printing or copying: the file opens with an empty one.
  const unlocked = await PDFDocument.load(bytes, { ...READING, password: '' }).catch(() => {
    throw locked();
  });
  return mendUnlocked(unlocked, pdf);
};

const loadSound = async (bytes) => {
  const pdf = await load(bytes);
  // The library forgives a lot, so a file that loads may hold objects that it could not read.
  const objects = pdf.context.enumerateIndirectObjects();
  if (objects.some(([, object]) => object instanceof PDFInvalidObject)) throw damaged();
  if (pdf.getPageCount() === 0) throw damaged();
  return pdf;
};

/** A contract as a PDFDocument. One that a client could not read or sign is refused with the cause. */
export const openContract = async (key, bytes) => {
  const text = Buffer.from(bytes.buffer).toString('latin1');
  if (!key.endsWith('.pdf') || !text.slice(0, HEADER_BYTES).includes('%PDF-')) {
    throw new Refusal(400, 'contract_not_pdf', 'The contract must be a PDF');
  }
  if (!isWhole(text)) throw damaged();
  requireAtMost(MAX_MEGABYTES, bytes.length / MEGABYTE, 'contract_too_large');
  requireAtMost(MAX_OBJECTS, declaredObjects(text), 'contract_too_complex');
  const pdf = await loadSound(bytes).catch((error) => {
    throw error instanceof Refusal ? error : damaged();
  });
  requireAtMost(MAX_PAGES, pdf.getPageCount(), 'contract_too_long');
  return pdf;
};

/** Rehearses the signed copy, because a file can grow when it is written again. */
export const requireSignable = async (key, bytes) => {
  const rewritten = await savePdf(await openContract(key, bytes));
  requireAtMost(MAX_MEGABYTES, rewritten.length / MEGABYTE, 'contract_too_large');
};
