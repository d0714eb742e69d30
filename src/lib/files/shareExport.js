import { shareFile } from './shareFile';

/** Shares what an Edge Function has made: `{ csv }`, or `{ pdf }` in base64. */
export const shareExport = (name, { csv, pdf }) =>
  shareFile(
    pdf
      ? {
          name: `${name}.pdf`,
          mime: 'application/pdf',
          content: Uint8Array.from(atob(pdf), (letter) => letter.charCodeAt(0)),
        }
      : { name: `${name}.csv`, mime: 'text/csv', content: csv },
  );
