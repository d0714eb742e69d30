import { formatDate, formatIban } from '../_shared/format.js';

const waysToPay = ({ seller, number, due_date: dueDate }) => [
  [`À régler au plus tard le ${formatDate(dueDate)}, en rappelant la référence ${number}.`],
  [seller.by_card && 'Par carte bancaire, dans l’application Varangue.', 'strong'],
  [
    seller.iban && `IBAN ${formatIban(seller.iban)}${seller.bic ? ` · BIC ${seller.bic}` : ''}`,
    'strong',
  ],
];

// One sentence may stand for two mentions.
const mentionsOf = (seller) =>
  [
    ...new Set([
      seller.early_payment_terms,
      seller.late_penalty_terms,
      seller.recovery_fee_terms,
      seller.payment_terms,
      seller.mediator && `Médiateur de la consommation : ${seller.mediator}`,
    ]),
  ].map((words) => [words, 'small']);

export const writeTerms = (writer, invoice) => {
  const isOwed = invoice.carried_cents < invoice.total_ttc_cents;
  const request = isOwed ? waysToPay(invoice) : [['Aucun montant ne reste à régler.']];
  writer.row([{ texts: [['RÈGLEMENT', 'label'], ...request] }], { after: 10 });
  writer.row([{ texts: mentionsOf(invoice.seller) }]);
};
