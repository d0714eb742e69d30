import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { invoke } from './core/calls';

const TYPING_PAUSE_MS = 400;
// The PDFs' font has every Latin letter. Only the server holds the tables that spell out the rest.
const MAY_NOT_PRINT = /[^\n -\u024F‘’“”]/;

const askPrinted = async (texts, signal) => {
  await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
  if (signal.aborted) return null;
  const { texts: changed } = await invoke('invoices', { action: 'printed', texts });
  return changed.some((text) => text !== null)
    ? texts.map((text, index) => changed[index] ?? text)
    : null;
};

/** `texts` as a PDF prints them, or nothing when they all print as typed. */
export const usePrintedTexts = (texts) => {
  const enabled = MAY_NOT_PRINT.test(texts.join(''));
  const { data } = useQuery({
    queryKey: ['printed', texts],
    queryFn: ({ signal }) => askPrinted(texts, signal),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { transient: true },
  });
  return enabled ? data : null;
};
