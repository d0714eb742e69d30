import { readFileSync } from 'node:fs';

import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

export const samplePicture = (name = 'mafate') => readFileSync(`dev/demo/pictures/${name}.jpg`);

/** A specimen paper with a title and grey lines for text. */
export const samplePdf = async (title = 'Document', pageCount = 1) => {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (let number = 1; number <= pageCount; number += 1) {
    const page = pdf.addPage();
    page.drawText(title, { x: 60, y: 750, size: 24, font, color: rgb(0.09, 0.33, 0.61) });
    page.drawText(`Spécimen, page ${number}`, {
      x: 60,
      y: 722,
      size: 12,
      font,
      color: rgb(0.4, 0.4, 0.5),
    });
    for (let line = 0; line < 24; line += 1) {
      const width = line % 6 === 5 ? 0 : 475 - ((line * 67) % 150);
      page.drawRectangle({
        x: 60,
        y: 670 - line * 24,
        width,
        height: 8,
        color: rgb(0.88, 0.9, 0.93),
      });
    }
  }
  return Buffer.from(await pdf.save());
};

export const addDocument = async (
  person,
  { type = 'other', name = 'Document.pdf', expiresOn } = {},
) =>
  person.rpcOnce('save_document', {
    p_type: type,
    p_name: name,
    p_expires_on: expiresOn,
    p_file_key: await person.upload(
      'documents',
      await samplePdf(name.replace(/\.pdf$/, '').slice(0, 36)),
    ),
  });
