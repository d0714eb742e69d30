import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '../../src/constants/limits';
import i18n, { LANGUAGES } from '../../src/i18n';
import { formatMoney, formatMoneyInput } from '../../src/utils/format';
import { parseEuros } from '../../src/utils/money';

test.each([
  ['35,00', 3500],
  ['35.5', 3550],
  ['1 250,50 €', 125050],
  ['1\u202f250,50\u00a0€', 125050],
  ['1.250,50', 125050],
  ['€1,250.50', 125050],
  ['1 250', 125000],
  ['35€50', 3550],
  [' 60 euros ', 6000],
  [',5', 50],
  ['0', 0],
  ['19.99', 1999],
])('%j is %i cents', (typed, cents) => {
  expect(parseEuros(typed)).toEqual({ cents });
});

test.each([
  ['1,234', 'ambiguous'],
  ['1.234 €', 'ambiguous'],
  ['-5', 'negative'],
  ['−5', 'negative'],
  ['12 34', 'unreadable'],
  ['1,234,56', 'unreadable'],
  ['1e3', 'unreadable'],
  ['1234,567', 'unreadable'],
  [',', 'unreadable'],
  ['€', 'unreadable'],
])('%j is %s', (typed, problem) => {
  expect(parseEuros(typed)).toEqual({ problem });
});

test.each(LANGUAGES)('any amount shown in %s reads back to the cent', async (language) => {
  await i18n.changeLanguage(language);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (cents) => {
      expect(parseEuros(formatMoney(cents))).toEqual({ cents });
      expect(parseEuros(formatMoneyInput(cents))).toEqual({ cents });
    }),
    { seed: 974, numRuns: 1000 },
  );
});
