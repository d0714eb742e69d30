import { withoutInvisibles } from './text';

// Euros are plain digits or groups of three behind one repeated separator. Cents follow a
// different separator, so `1,234` cannot pass as one euro and 23 cents.
const AMOUNT = /^(\d*|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

const MINUS = /^[-−–] ?/;

/**
 * Reads a typed amount, which may be negative if it is `signed`. Gives `{ cents }`, or `{ problem }`
 * naming what is wrong with it.
 */
export const parseEuros = (typed, { signed } = {}) => {
  const text = withoutInvisibles(typed)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(\d) ?€ ?(\d{2})$/, '$1,$2')
    .replace(/^€ ?| ?(€|eur|euros?)$/gi, '');

  if (MINUS.test(text)) {
    if (!signed) return { problem: 'negative' };
    const { cents, problem } = parseEuros(text.replace(MINUS, ''));
    if (problem) return { problem: problem === 'negative' ? 'unreadable' : problem };
    return { cents: 0 - cents };
  }
  if (/^\d{1,3}[.,]\d{3}$/.test(text)) return { problem: 'ambiguous' };

  const [, euros = '', groupMark, decimalMark, decimals = ''] = AMOUNT.exec(text) ?? [];
  if (!(euros + decimals) || (groupMark && groupMark === decimalMark))
    return { problem: 'unreadable' };
  return { cents: Number(euros.replace(/\D/g, '') + decimals.padEnd(2, '0')) };
};
