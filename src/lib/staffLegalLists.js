import { keepPreviousData } from '@tanstack/react-query';

import { invoke, rpc } from './core/calls';
import { useRpc } from './core/queries';
import { shareExport } from './files/shareExport';

const FILE_NAMES = {
  movements: 'entrees-et-sorties',
  present: 'entreprises-domiciliees',
  uncollected: 'courrier-non-retire',
};

export const useLegalLists = (quarter, day) =>
  useRpc('legal_lists', { p_quarter: quarter, p_day: day }, { placeholderData: keepPreviousData });

/** `format` is pdf or csv. */
export const shareList = async (kind, day, format) =>
  shareExport(
    `${FILE_NAMES[kind]}-${day}`,
    await invoke('domiciliation', { action: `list-${format}`, kind, day }),
  );

export const markListSent = (kind, day) => rpc('mark_list_sent', { p_kind: kind, p_day: day });
