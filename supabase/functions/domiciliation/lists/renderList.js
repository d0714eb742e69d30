import { formatDate, formatRegistration } from '../../_shared/format.js';
import { Writer } from '../../_shared/pdf/Writer.js';
import { legalLineOf, writeLetterhead } from '../../_shared/pdf/letterhead.js';
import { writeTable } from '../../_shared/pdf/table.js';
import { LISTS } from './lists.js';

const COMPANY = [
  {
    heading: 'Entreprise',
    share: 5,
    cell: (row) => [row.legal_name, row.legal_form].filter(Boolean).join(', '),
  },
  { heading: 'SIREN ou SIRET', share: 4.2, cell: (row) => formatRegistration(row.registration_no) },
  { heading: 'Dirigeant', share: 4, cell: (row) => row.manager_name },
];

export const renderList = async ({ kind, day, today, centre, rows }) => {
  const { title, period, opening, columns } = LISTS[kind];
  const writer = await Writer.open(`${title}, ${period(day)}`);
  writeLetterhead(writer, centre, title, [
    [period(day), 'strong'],
    [`Liste établie le ${formatDate(today)}`, 'muted'],
    [centre.approval_number && `Agrément préfectoral n° ${centre.approval_number}`, 'muted'],
  ]);
  writer.paragraph(`${opening} (article R. 123-168 du code de commerce).`, 'body', 14);
  writeTable(
    writer,
    [
      ...COMPANY,
      ...Object.entries(columns).map(([heading, cell]) => ({ heading, share: 2.6, cell })),
    ],
    rows,
    { empty: 'Néant' },
  );
  if (rows.length > 0) writer.paragraph(`Total : ${rows.length}`, 'strong');
  return writer.finish(legalLineOf(centre), title);
};
