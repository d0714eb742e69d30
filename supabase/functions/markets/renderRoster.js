import { formatDate, formatMoney, formatPhone, formatTime } from '../_shared/format.js';
import { Writer } from '../_shared/pdf/Writer.js';
import { legalLineOf, writeLetterhead } from '../_shared/pdf/letterhead.js';
import { writeTable } from '../_shared/pdf/table.js';
import { drawPlan } from './drawPlan.js';

const paymentOf = ({ status, balance_cents: balance }) => {
  if (status !== 'accepted') return ['À décider', 'muted'];
  return balance > 0 ? [`Doit ${formatMoney(balance)}`, 'strong'] : ['Payé', 'body'];
};

const COLUMNS = [
  { heading: 'Stand', share: 1.1, cell: (entry) => [[entry.label, 'heading']] },
  {
    heading: 'Marque',
    share: 3.6,
    cell: (entry) => [
      [entry.brand_name, 'strong'],
      [entry.category, 'small'],
    ],
  },
  {
    heading: 'Contact',
    share: 3,
    cell: (entry) => [
      [entry.full_name, 'body'],
      [entry.phone && formatPhone(entry.phone), 'small'],
    ],
  },
  { heading: 'Paiement', share: 1.9, cell: (entry) => [paymentOf(entry)] },
  { heading: 'Arrivé', share: 1, cell: (entry) => (entry.has_arrived ? 'Oui' : '_____') },
];

const datesOf = ({ start_date: start, end_date: end }) =>
  start === end ? `Le ${formatDate(start)}` : `Du ${formatDate(start)} au ${formatDate(end)}`;

/** The plan, which can be pinned up, then on pages of its own the roster, which names who owes what. */
export const renderRoster = async ({ roster: { event, items }, map, centre, now }) => {
  const writer = await Writer.open(`Plan et exposants, ${event.title}`);
  writeLetterhead(writer, centre, 'Plan du marché', [
    [datesOf(event), 'strong'],
    [event.hours, 'muted'],
  ]);
  writer.paragraph(event.title, 'name');
  drawPlan(writer, map, items);

  writer.newPage();
  writer.paragraph(`Exposants : ${event.title}`, 'name');
  writeTable(writer, COLUMNS, items, { padding: 5, empty: 'Aucun exposant pour le moment.' });
  return writer.finish(legalLineOf(centre), `${formatDate(now)}, ${formatTime(now)}`);
};
