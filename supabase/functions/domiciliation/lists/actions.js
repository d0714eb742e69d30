import { Buffer } from 'node:buffer';

import { toCsv } from '../../_shared/csv.js';
import { Refusal } from '../../_shared/refusal.js';
import { LISTS } from './lists.js';
import { renderList } from './renderList.js';

// What a function can print within its CPU time.
const MAX_PRINTED_ROWS = 2000;

const sourceOf = ({ kind = null, day }, { asCaller }) =>
  asCaller('legal_list_source', { p_kind: kind, p_day: day });

/** In base64. A list can be made again at any time, so it is not stored. */
export const listPdf = async (input, context) => {
  const source = await sourceOf(input, context);
  if (source.rows.length > MAX_PRINTED_ROWS) {
    throw new Refusal(400, 'list_too_long', 'Use the CSV', { max: MAX_PRINTED_ROWS });
  }
  return { pdf: Buffer.from(await renderList(source)).toString('base64') };
};

export const listCsv = async (input, context) => {
  const { kind, rows } = await sourceOf(input, context);
  const columns = {
    'Raison sociale': (row) => row.legal_name,
    Forme: (row) => row.legal_form,
    'SIREN ou SIRET': (row) => row.registration_no,
    Dirigeant: (row) => row.manager_name,
    ...LISTS[kind].columns,
    'Adresse de facturation': (row) => row.address,
    Téléphone: (row) => row.phone,
    'E-mail': (row) => row.email,
  };
  return { csv: toCsv(columns, rows) };
};
