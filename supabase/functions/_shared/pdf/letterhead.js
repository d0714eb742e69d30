import { formatMoney, formatPhone, formatRegistration } from '../format.js';
import { CONTENT_WIDTH } from './look.js';

const SELLER_WIDTH = 270;

/** The centre on the left; the document's title and its `facts` on the right. */
export const writeLetterhead = (writer, seller, title, facts) =>
  writer.row(
    [
      {
        width: SELLER_WIDTH,
        texts: [
          [seller.name, 'name'],
          [seller.address, 'muted'],
          [seller.email, 'muted'],
          [seller.phone && formatPhone(seller.phone), 'muted'],
        ],
      },
      {
        x: SELLER_WIDTH + 10,
        width: CONTENT_WIDTH - SELLER_WIDTH - 10,
        align: 'right',
        texts: [[title, 'title'], ...facts],
      },
    ],
    { after: 28 },
  );

/** The identity that French law wants on a company's papers. */
export const legalLineOf = (seller) =>
  [
    seller.legal_name,
    seller.capital_cents
      ? `${seller.legal_form ?? 'Société'} au capital de ${formatMoney(seller.capital_cents)}`
      : seller.legal_form,
    seller.siret && `SIRET ${formatRegistration(seller.siret)}`,
    seller.siret &&
      seller.rcs_city &&
      `${formatRegistration(seller.siret.slice(0, 9))} RCS ${seller.rcs_city}`,
    seller.vat_number && `TVA ${seller.vat_number}`,
  ]
    .filter(Boolean)
    .join(' · ');
