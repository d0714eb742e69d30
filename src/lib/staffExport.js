import { useEffect, useRef, useState } from 'react';

import { invoke, rpc } from './core/calls';
import { AppError } from './core/errors';
import { useAction } from './core/useAction';
import { shareFile } from './files/shareFile';
import { downloadFile } from './files/storage';

const PDFS_AT_ONCE = 4;
// A PDF is already compressed.
const STORED = { level: 0 };

const fetchPdf = async ({ invoiceId, creditNote }) => {
  const { key } = await invoke('invoices', { action: 'pdf', invoiceId, creditNote });
  return (await downloadFile(key)).content;
};

/** Adds to `fetched` the PDFs that it lacks. It ends early when one fails twice, or at `signal`. */
const fetchMissing = (pdfs, fetched, signal, report) => {
  const waiting = [...pdfs];
  const work = async () => {
    while (waiting.length > 0 && !signal.aborted) {
      const pdf = waiting.shift();
      if (fetched.has(pdf.number)) continue;
      report();
      fetched.set(pdf.number, await fetchPdf(pdf).catch(() => fetchPdf(pdf)));
    }
  };
  return Promise.race([
    Promise.all(Array.from({ length: PDFS_AT_ONCE }, work)),
    new Promise((resolve) => signal.addEventListener('abort', resolve)),
  ]);
};

const zipped = async (month, { csv, entries, vat }, pdfs) => {
  const { strToU8, zipSync } = await import('fflate').catch(() => {
    throw new AppError('network');
  });
  return zipSync({
    [`journal-${month}.csv`]: strToU8(csv),
    [`ecritures-${month}.txt`]: strToU8(entries),
    [`tva-${month}.csv`]: strToU8(vat),
    ...Object.fromEntries(
      [...pdfs].map(([number, bytes]) => [`pdf/${number}.pdf`, [bytes, STORED]]),
    ),
  });
};

/**
 * The action that shares a month (`YYYY-MM`) as one ZIP, with its `progress` and a way to `stop` it.
 * It keeps the PDFs that it has, so the next run goes on from where one failed or stopped.
 */
export const useMonthExport = (month) => {
  const [fetched] = useState(() => new Map());
  const [progress, setProgress] = useState(null);
  const latest = useRef(null);
  const stop = () => latest.current?.abort();
  useEffect(() => stop, []);

  const share = async ({ withPdfs }, { cache }) => {
    latest.current = new AbortController();
    const { signal } = latest.current;
    try {
      const books = await invoke('invoices', { action: 'export', month });
      const report = () => setProgress({ done: fetched.size, total: books.pdfs.length });
      if (withPdfs) await fetchMissing(books.pdfs, fetched, signal, report);
      if (signal.aborted) return;
      setProgress(null);
      const content = await zipped(month, books, withPdfs ? fetched : []);
      await rpc('mark_month_exported', { p_month: `${month}-01`, p_line_count: books.lineCount });
      cache.invalidateQueries({ queryKey: ['month_summary'] });
      await shareFile({ name: `comptabilite-${month}.zip`, mime: 'application/zip', content });
    } finally {
      stop();
      setProgress(null);
    }
  };

  return { ...useAction(share, { refresh: false }), progress, stop };
};
