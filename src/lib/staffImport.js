import { useQuery } from '@tanstack/react-query';

import { MAX_FILE_BYTES } from '../constants/limits';
import i18n from '../i18n';
import { rpc, rpcOnce } from './core/calls';
import { AppError } from './core/errors';
import { useRpc } from './core/queries';
import { pickDocument } from './files/pickDocument';
import { readBytes } from './files/readBytes';
import { shareFile } from './files/shareFile';
import { readRows } from './import/readRows';
import { rowsOf, withVerdicts } from './import/verdicts';

const TEMPLATE = [
  'full_name',
  'email',
  'phone',
  'billing_address',
  'company_name',
  'legal_form',
  'registration_no',
  'plan',
  'price_cents',
  'activated_on',
  'next_renewal',
];

// Without the byte-order mark, Excel would spoil the accents.
export const shareTemplate = () =>
  shareFile({
    name: `${i18n.t('import.template.name')}.csv`,
    mime: 'text/csv',
    content: `\uFEFF${TEMPLATE.map((field) => i18n.t(`import.fields.${field}`)).join(';')}\r\n`,
  });

/** Gives `{ name, tables }`, or null if the person backs out. */
export const pickSpreadsheet = async () => {
  // Phones give a CSV too many different types to filter on.
  const file = await pickDocument(['*/*']);
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) throw new AppError('spreadsheet_too_large');
  const { readTables } = await import('./import/readTables').catch(() => {
    throw new AppError('network');
  });
  const bytes = new Uint8Array(await readBytes(file.uri));
  return { name: file.name, tables: await readTables(file.name, bytes) };
};

/** What importing a `reading`, `{ id, table, fields, dateOrder }`, would do. It is never stored on the phone. */
export const useImportPreview = ({ id, table, fields, dateOrder }) =>
  useQuery({
    queryKey: ['preview_import', id],
    queryFn: async () => {
      const entries = readRows(table, fields, dateOrder);
      return {
        entries,
        ...withVerdicts(entries, await rpc('preview_import', { p_rows: rowsOf(entries) })),
      };
    },
    meta: { transient: true },
    staleTime: Infinity,
    gcTime: 0,
  });

export const importClients = async (entries, write) =>
  withVerdicts(entries, await rpcOnce(write, 'import_clients', { p_rows: rowsOf(entries) }));

export const useInvitationCounts = () => useRpc('invitation_counts');

/** Invites one client, or with no `userId` all those who never were. */
export const inviteClients = (userId, write) =>
  rpcOnce(write, 'invite_clients', { p_user_id: userId });
