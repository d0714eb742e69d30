import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { invoke } from './core/calls';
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

/** Adds to `fetched` the PDFs that it lacks, until one fails or the run is stopped. */
const fetchMissing = (pdfs, fetched, run, report) => {
  const waiting = pdfs.filter(({ number }) => !fetched.has(number));
  const work = async () => {
    while (waiting.length > 0 && !run.isOver) {
      const pdf = waiting.shift();
      fetched.set(pdf.number, await fetchPdf(pdf).catch(() => fetchPdf(pdf)));
      report();
    }
  };
  report();
  return Promise.all(Array.from({ length: PDFS_AT_ONCE }, work));
};

const zipped = async (month, { csv, entries, vat }, pdfs) => {
  const { strToU8, zipSync } = await import('fflate');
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
  const cache = useQueryClient();
  const [fetched] = useState(() => new Map());
  const [progress, setProgress] = useState(null);
  const current = useRef({});
  const stop = () => {
    current.current.isOver = true;
  };
  useEffect(() => stop, []);

  const share = async ({ withPdfs }) => {
    const run = {};
    current.current = run;
    setProgress(null);
    try {
      const books = await invoke('invoices', { action: 'export', month });
      const report = () => setProgress({ done: fetched.size, total: books.pdfs.length });
      if (withPdfs) await fetchMissing(books.pdfs, fetched, run, report);
      if (run.isOver) return;
      const content = await zipped(month, books, withPdfs ? fetched : []);
      await shareFile({ name: `comptabilite-${month}.zip`, mime: 'application/zip', content });
      cache.invalidateQueries({ queryKey: ['month_summary'] });
    } finally {
      run.isOver = true;
    }
  };

  return { ...useAction(share, { refresh: false }), progress, stop };
};
