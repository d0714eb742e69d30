import { execFileSync } from 'node:child_process';

import { PDFDocument } from '@cantoo/pdf-lib';

/** A PDF whose trailer declares the standard password protection. */
export const protectedPdf = async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const { context } = pdf;
  context.trailerInfo.Encrypt = context.register(context.obj({ Filter: 'Standard', V: 2, R: 3 }));
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
};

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
