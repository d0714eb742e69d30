import { Buffer } from 'node:buffer';

import { PDFHexString } from 'npm:@cantoo/pdf-lib@2.11.1';

import { printable } from './printable.js';

// A postal address has at most six lines. A text with more is run together, or it could fill a page.
const MAX_TYPED_LINES = 6;

const paragraphsOf = (words) => {
  const typed = words.split('\n').map(printable).filter(Boolean);
  return typed.length > 0 && typed.length <= MAX_TYPED_LINES ? typed : [typed.join(', ')];
};

/** One weight of a document's font. It looks each letter up once: whole lines cost too much CPU. */
export class Typeface {
  static async embed(pdf, base64) {
    return new Typeface(await pdf.embedFont(Buffer.from(base64, 'base64'), { subset: true }));
  }

  constructor(font) {
    this.font = font;
    this.glyphs = new Map();
  }

  glyphOf(letter) {
    if (!this.glyphs.has(letter)) {
      this.glyphs.set(letter, {
        width: this.font.widthOfTextAtSize(letter, 1),
        code: this.font.encodeText(letter).asString(),
      });
    }
    return this.glyphs.get(letter);
  }

  widthOf(line, size) {
    let width = 0;
    for (const letter of line) width += this.glyphOf(letter).width;
    return width * size;
  }

  encode(line) {
    return PDFHexString.of(Array.from(line, (letter) => this.glyphOf(letter).code).join(''));
  }

  /** Any text as printable lines no wider than `width`. */
  wrap(words, size, width) {
    const inkOf = (piece) => this.widthOf(piece.trimEnd(), size);
    return paragraphsOf(words).flatMap((paragraph) => {
      const pieces = paragraph
        .split(/(?<= )/)
        .flatMap((word) => (inkOf(word) <= width ? word : [...word]));
      const lines = [''];
      let used = 0;
      for (const piece of pieces) {
        if (used > 0 && used + inkOf(piece) > width) {
          lines.push('');
          used = 0;
        }
        lines[lines.length - 1] += piece;
        used += this.widthOf(piece, size);
      }
      return lines.map((line) => line.trim());
    });
  }
}
