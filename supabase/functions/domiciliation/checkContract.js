import { Buffer } from 'node:buffer';

import { ParseSpeeds, PDFDocument, PDFInvalidObject } from 'npm:@cantoo/pdf-lib@2.11.1';

import { Refusal } from '../_shared/refusal.js';

// The signed copy rewrites the whole contract within a function's two seconds of CPU.
const MAX_PAGES = 100;
// Readers look this far from each end of a PDF for its first and last marks.
const MARK_BYTES = 1024;

const locked = () => new Refusal(400, 'contract_protected', 'This PDF is protected by a password');
const damaged = () => new Refusal(400, 'contract_damaged', 'This PDF is damaged');

// pdf-lib forgives a lot, so a file that loads may still hold objects that it could not read.
const inspect = async (bytes) => {
  const pdf = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest });
  const objects = pdf.context.enumerateIndirectObjects();
  return {
    pageCount: pdf.getPageCount(),
    isSound: !objects.some(([, object]) => object instanceof PDFInvalidObject),
  };
};

/** Refuses, with the cause, a contract that the client could not read or the server not sign. */
export const checkContract = async (key, bytes) => {
  const content = Buffer.from(bytes.buffer);
  if (!key.endsWith('.pdf') || !content.subarray(0, MARK_BYTES).includes('%PDF-')) {
    throw new Refusal(400, 'contract_not_pdf', 'The contract must be a PDF');
  }
  const { pageCount, isSound } = await inspect(bytes).catch(() => {
    throw content.includes('/Encrypt') ? locked() : damaged();
  });
  const isWhole = content.subarray(-MARK_BYTES).includes('%%EOF');
  if (!isSound || !isWhole || pageCount === 0) throw damaged();
  if (pageCount > MAX_PAGES) {
    throw new Refusal(400, 'contract_too_long', 'Too many pages', { max: MAX_PAGES });
  }
};
