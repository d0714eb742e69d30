import anyAscii from 'npm:any-ascii@0.3.3';

import { hundredths } from '../../_shared/csv.js';
import { printable } from '../../_shared/pdf/printable.js';
import { entriesOf } from './entries.js';
import { ACCOUNTS, JOURNALS } from './words.js';

// The format has no quoting and accounting programs disagree on encodings, so text is made plain:
// ASCII, without a separator or a quote, and with no start that a spreadsheet would run.
const plain = (text = '') =>
  anyAscii(printable(text))
    .replace(/[\s|;"]+/g, ' ')
    .replace(/^[ =+@-]+| $/g, '');

const compact = (day) => day.replaceAll('-', '');

const HEADINGS = [
  ...['JournalCode', 'JournalLib', 'EcritureNum', 'EcritureDate'],
  ...['CompteNum', 'CompteLib', 'CompAuxNum', 'CompAuxLib'],
  ...['PieceRef', 'PieceDate', 'EcritureLib', 'Debit', 'Credit'],
  ...['EcritureLet', 'DateLet', 'ValidDate', 'Montantdevise', 'Idevise'],
];

/** A month's entries in the 18 columns of the FEC, the file that French accounting programs all read. */
export const fecText = (books) => {
  const { centre, sales, movements } = books;
  // An account has one name, even if its client is invoiced under several.
  const names = new Map(
    [...movements, ...sales].map((row) => [row.client_account, row.buyer_name]),
  );
  const rows = entriesOf(books).flatMap(({ journal, day, reference, lines }, index) => {
    const date = compact(day);
    const number = date.slice(0, 6) + String(index + 1).padStart(5, '0');
    return lines.map(({ account, client, label, cents }) => [
      ...[journal, plain(JOURNALS[journal]), number, date],
      ...[centre[`account_${account}`], plain(ACCOUNTS[account]), client, plain(names.get(client))],
      ...[
        plain(reference),
        date,
        plain(label),
        ...[cents, -cents].map((side) => hundredths(Math.max(side, 0))),
      ],
      ...['', '', date, '', ''],
    ]);
  });
  return [HEADINGS, ...rows].map((row) => `${row.join('\t')}\r\n`).join('');
};
