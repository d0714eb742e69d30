import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { PDFDocument } from '@cantoo/pdf-lib';

/** A PDF saved again after `change(document)`. */
export const altered = async (bytes, change) => {
  const pdf = await PDFDocument.load(bytes);
  await change(pdf);
  return Buffer.from(await pdf.save());
};

/** A change that adds what a scan would: bytes that cannot be compressed. */
export const weighing =
  (megabytes) =>
  ({ context }) =>
    context.register(context.stream(randomBytes(Math.round(megabytes * 1024 ** 2))));

/** The text of each page, with runs of white space as one space. */
export const pdfPages = (bytes) =>
  execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));

/** Words of the first page that leave no ink: a broken font still gives its text back whole. */
export const invisibleWords = (bytes) => {
  const boxes = execFileSync('pdftotext', ['-bbox', '-l', '1', '-', '-'], {
    input: bytes,
    encoding: 'utf8',
  });
  const picture = execFileSync('pdftoppm', ['-gray', '-r', '72', '-l', '1', '-'], { input: bytes });
  const [, width, height] = picture.toString('latin1', 0, 20).split(/\s/).map(Number);
  const pixels = picture.subarray(-width * height);

  return [...boxes.matchAll(/xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.+?)</g)]
    .filter((match) => {
      const [left, top, right, bottom] = match.slice(1, 5).map(Math.round);
      const rows = Array.from({ length: bottom - top }, (_, row) => (top + row) * width);
      return (
        new Set(rows.flatMap((start) => [...pixels.subarray(start + left, start + right)])).size ===
        1
      );
    })
    .map((match) => match[5]);
};
