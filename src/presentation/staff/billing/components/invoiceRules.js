import { array, mixed, object, string } from 'yup';

import { MAX_AMOUNT_CENTS, MAX_LENGTH } from '../../../../constants/limits';
import { amountRule, integerRule, message, REQUIRED, requiredText } from '../../../../utils/rules';

const MAX_QUANTITY = 99_999;

const figures = object({
  qty: integerRule(1, MAX_QUANTITY).required(REQUIRED),
  unitCents: amountRule({ minCents: -MAX_AMOUNT_CENTS }).required(REQUIRED),
});

export const BLANK_LINE = { label: '', qty: '1', unitCents: '' };
// A phone's keypad for amounts has no minus sign.
export const DISCOUNT_LINE = { ...BLANK_LINE, label: 'Remise', isDiscount: true };

export const invoiceSchema = (today) =>
  object({
    client: mixed().required(message('invoices.new.clientRequired')),
    lines: array(figures.shape({ label: requiredText(MAX_LENGTH.invoiceLine) })),
    serviceDate: string().required(REQUIRED),
    dueDate: string()
      .required(REQUIRED)
      .test('ahead', message('errors.due_date_invalid'), (day) => !day || day >= today),
  });

/** A checked line as it is issued: a discount is negative, with or without its sign. */
export const signed = ({ isDiscount, ...line }) =>
  isDiscount ? { ...line, unitCents: 0 - Math.abs(line.unitCents) } : line;

/** A line's figures as typed so far. One that cannot be read yet counts for nothing. */
export const figuresOf = (line) =>
  figures.isValidSync(line) ? signed(figures.cast(line)) : { qty: 0, unitCents: 0 };
