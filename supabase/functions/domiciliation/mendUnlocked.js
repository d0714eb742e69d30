import { Buffer } from 'node:buffer';

import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFStream,
  PDFString,
} from 'npm:@cantoo/pdf-lib@2.11.1';

const entriesOf = (object) => {
  if (object instanceof PDFDict) return object.entries();
  return object instanceof PDFArray ? object.asArray().entries() : [];
};

const spellStringsInHex = (object) => {
  for (const [place, value] of entriesOf(object)) {
    if (value instanceof PDFString) {
      object.set(place, PDFHexString.of(Buffer.from(value.asString(), 'latin1').toString('hex')));
    } else spellStringsInHex(value);
  }
};

const withoutStream = (object) => (object instanceof PDFStream ? object.dict : object);

const isIndex = (object) =>
  object instanceof PDFStream && object.dict.get(PDFName.of('Type')) === PDFName.of('XRef');

/**
 * Undoes two slips of the library's decryption, given the same file still `sealed`. It deciphers
 * the index and the metadata, which may not be ciphered, and it leaves deciphered strings
 * unescaped, so that a bookmark named "1) Objet" would break the file.
 */
export const mendUnlocked = (pdf, sealed) => {
  pdf.catalog.delete(PDFName.of('Metadata'));
  for (const [ref, object] of sealed.context.enumerateIndirectObjects()) {
    if (isIndex(object)) pdf.context.delete(ref);
    else spellStringsInHex(withoutStream(pdf.context.lookup(ref)));
  }
  return pdf;
};
