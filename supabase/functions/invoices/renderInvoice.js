import { embedFacturX } from 'npm:@cantoo/pdf-lib@2.11.1';

import { formatDate, formatMoney, formatRate, formatRegistration } from '../_shared/format.js';
import { Writer } from '../_shared/pdf/Writer.js';
import { legalLineOf, writeLetterhead } from '../_shared/pdf/letterhead.js';
import { CONTENT_WIDTH } from '../_shared/pdf/look.js';
import { writeTable } from '../_shared/pdf/table.js';
import { invoiceXml } from './facturX/invoiceXml.js';
import { writeTerms } from './writeTerms.js';

const INSET = 12;
const RIGHT_BOX = { x: 260, width: CONTENT_WIDTH - 260 };
const RIGHT_TEXT = { x: RIGHT_BOX.x + INSET, width: RIGHT_BOX.width - 2 * INSET };
const TOTAL_HEIGHT = 28;

const writeParties = (writer, { buyer }, facts) =>
  writer.row(
    [
      {
        width: RIGHT_BOX.x - 20,
        texts: facts
          .flatMap(([label, value]) => [[label, 'label'], [value], [' ', 'small']])
          .slice(0, -1),
      },
      {
        ...RIGHT_TEXT,
        texts: [
          ['CLIENT', 'label'],
          [buyer.company_name ?? buyer.name, 'name'],
          [buyer.company_name && buyer.name],
          [buyer.address],
          [buyer.siren && `SIREN ${formatRegistration(buyer.siren)}`, 'muted'],
        ],
      },
    ],
    { padding: INSET, background: { ...RIGHT_BOX, color: 'tint' }, after: 26 },
  );

const writeLines = (writer, { lines, vat_rate_bp: rate }, money) =>
  writeTable(
    writer,
    [
      { heading: 'Désignation', share: 206, cell: ({ label }) => label },
      { heading: 'Qté', share: 32, align: 'right', cell: ({ qty }) => String(qty) },
      {
        heading: 'Prix unit. HT',
        share: 74,
        align: 'right',
        cell: ({ unitCents }) => money(unitCents),
      },
      { heading: 'TVA', share: 38, align: 'right', cell: () => formatRate(rate) },
      {
        heading: 'Total HT',
        share: 74,
        align: 'right',
        cell: (line) => money(line.qty * line.unitCents),
      },
    ],
    lines,
  );

const writeTotals = (writer, invoice, money, carried) => {
  const { total_ttc_cents: ttc } = invoice;
  const totals = [
    ['Total HT', invoice.total_ht_cents],
    [`TVA ${formatRate(invoice.vat_rate_bp)}`, invoice.vat_cents],
    ['Total TTC', ttc],
  ];
  if (carried) totals.push(['Déjà réglé', carried], ['Reste à payer', ttc - carried]);
  const cells = ([label, cents], style) => [
    { ...RIGHT_TEXT, texts: [[label, style]] },
    { ...RIGHT_TEXT, align: 'right', texts: [[money(cents), style]] },
  ];

  writer.makeRoom(totals.length * TOTAL_HEIGHT);
  for (const total of totals.slice(0, -1)) writer.row(cells(total), { padding: 3 });
  writer.y += 6;
  writer.row(cells(totals.at(-1), 'total'), {
    padding: 9,
    background: { ...RIGHT_BOX, color: 'primary' },
    after: 28,
  });
};

const cited = (invoice) => invoice && `${invoice.number} du ${formatDate(invoice.issued_on)}`;

const factsOf = (invoice, creditNote) =>
  [
    ...(creditNote
      ? [
          ['ANNULE LA FACTURE', cited(invoice)],
          ['MOTIF', creditNote.reason],
        ]
      : [
          ['REMPLACE LA FACTURE', cited(invoice.replaces)],
          ['DATE DE LA PRESTATION', formatDate(invoice.service_date)],
          ['ÉCHÉANCE', formatDate(invoice.due_date)],
        ]),
    ['NATURE DE L’OPÉRATION', 'Prestation de services'],
    [
      'TVA',
      invoice.seller.vat_basis === 'debits' &&
        'Option pour le paiement de la taxe d’après les débits',
    ],
  ].filter(([, value]) => value);

/** An invoice as it was issued or, given its credit note, the document that reverses it. */
export const renderInvoice = async (invoice, creditNote) => {
  const { number, issued_on: issuedOn } = creditNote ?? invoice;
  const title = creditNote ? 'Avoir' : 'Facture';
  const money = (cents) => formatMoney(creditNote ? -cents : cents);

  const writer = await Writer.open(`${title} ${number}`);
  writeLetterhead(writer, invoice.seller, title, [
    [`N° ${number}`, 'strong'],
    [`Date d’émission : ${formatDate(issuedOn)}`, 'muted'],
  ]);
  writeParties(writer, invoice, factsOf(invoice, creditNote));
  writeLines(writer, invoice, money);
  writeTotals(writer, invoice, money, creditNote ? 0 : invoice.carried_cents);
  if (!creditNote) writeTerms(writer, invoice);
  if (invoice.is_electronic) await embedFacturX(writer.pdf, invoiceXml(invoice, creditNote));
  return writer.finish(legalLineOf(invoice.seller), number);
};
