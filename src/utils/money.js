// Euros are plain digits or groups of three behind one repeated separator. Cents follow a
// different separator, so `1,234` cannot pass as one euro and 23 cents.
const AMOUNT = /^(\d*|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads a typed amount. Gives `{ cents }`, or `{ problem }` naming what is wrong with it. */
export const parseEuros = (typed) => {
  const text = typed
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(\d) ?€ ?(\d{2})$/, '$1,$2')
    .replace(/^€ ?| ?(€|eur|euros?)$/gi, '');

  if (/^[-−–]/.test(text)) return { problem: 'negative' };
  if (/^\d{1,3}[.,]\d{3}$/.test(text)) return { problem: 'ambiguous' };

  const [, euros = '', groupMark, decimalMark, decimals = ''] = AMOUNT.exec(text) ?? [];
  if (!(euros + decimals) || (groupMark && groupMark === decimalMark))
    return { problem: 'unreadable' };
  return { cents: Number(euros.replace(/\D/g, '') + decimals.padEnd(2, '0')) };
};
