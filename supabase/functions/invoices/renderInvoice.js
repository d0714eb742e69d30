import {
  formatDate,
  formatIban,
  formatMoney,
  formatRate,
  formatRegistration,
} from '../_shared/format.js';
import { Writer } from '../_shared/pdf/Writer.js';
import { legalLineOf, writeLetterhead } from '../_shared/pdf/letterhead.js';
import { CONTENT_WIDTH } from '../_shared/pdf/look.js';
import { writeTable } from '../_shared/pdf/table.js';

const INSET = 12;
const RIGHT_BOX = { x: 260, width: CONTENT_WIDTH - 260 };
const RIGHT_TEXT = { x: RIGHT_BOX.x + INSET, width: RIGHT_BOX.width - 2 * INSET };
const TOTALS_HEIGHT = 100;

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

const writeTotals = (writer, invoice, money) => {
  const total = (label, cents, style) => [
    { ...RIGHT_TEXT, texts: [[label, style]] },
    { ...RIGHT_TEXT, align: 'right', texts: [[money(cents), style]] },
  ];
  writer.makeRoom(TOTALS_HEIGHT);
  writer.row(total('Total HT', invoice.total_ht_cents), { padding: 3 });
  writer.row(total(`TVA ${formatRate(invoice.vat_rate_bp)}`, invoice.vat_cents), {
    padding: 3,
    after: 6,
  });
  writer.row(total('Total TTC', invoice.total_ttc_cents, 'total'), {
    padding: 9,
    background: { ...RIGHT_BOX, color: 'primary' },
    after: 28,
  });
};

const writeTerms = (writer, { seller, number, due_date: dueDate }) => {
  const bank =
    seller.iban &&
    [`IBAN ${formatIban(seller.iban)}`, seller.bic && `BIC ${seller.bic}`]
      .filter(Boolean)
      .join(' · ');
  writer.row(
    [
      {
        texts: [
          ['RÈGLEMENT', 'label'],
          [`À régler au plus tard le ${formatDate(dueDate)}, en rappelant la référence ${number}.`],
          [seller.by_card ? 'Par carte bancaire, dans l’application Varangue.' : bank, 'strong'],
        ],
      },
    ],
    { after: 10 },
  );
  writer.paragraph(seller.payment_terms, 'small', 4);
  writer.paragraph(seller.mediator && `Médiateur de la consommation : ${seller.mediator}`, 'small');
};

/** An invoice as it was issued or, given its credit note, the document that reverses it. */
export const renderInvoice = async (invoice, creditNote) => {
  const { number, issued_on: issuedOn } = creditNote ?? invoice;
  const title = creditNote ? 'Avoir' : 'Facture';
  const money = (cents) => formatMoney(creditNote ? -cents : cents);
  const facts = creditNote
    ? [
        ['ANNULE LA FACTURE', `${invoice.number} du ${formatDate(invoice.issued_on)}`],
        ['MOTIF', creditNote.reason],
      ]
    : [
        ['DATE DE LA PRESTATION', formatDate(invoice.service_date)],
        ['ÉCHÉANCE', formatDate(invoice.due_date)],
      ];

  const writer = await Writer.open(`${title} ${number}`);
  writeLetterhead(writer, invoice.seller, title, [
    [`N° ${number}`, 'strong'],
    [`Date d’émission : ${formatDate(issuedOn)}`, 'muted'],
  ]);
  writeParties(writer, invoice, [...facts, ['NATURE DE L’OPÉRATION', 'Prestation de services']]);
  writeLines(writer, invoice, money);
  writeTotals(writer, invoice, money);
  if (!creditNote) writeTerms(writer, invoice);
  return writer.finish(legalLineOf(invoice.seller), number);
};
