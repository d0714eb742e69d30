import fc from 'fast-check';
import { stdnum } from 'stdnum';

import { isFrenchVatNumber, isRegistration } from '../../src/utils/registration';

const { siren, siret, tva } = stdnum.FR;
const digits = (length) => fc.noBias(fc.stringMatching(new RegExp(`^[1-9]\\d{${length - 1}}$`)));
const goodSiren = digits(9).filter((number) => siren.validate(number).isValid);

test('SIRENs, SIRETs and VAT numbers are judged as stdnum judges them', () =>
  fc.assert(
    fc.property(fc.oneof(goodSiren, digits(9)), digits(5), digits(2), (company, branch, key) => {
      expect(isRegistration(company)).toBe(siren.validate(company).isValid);
      expect(isRegistration(company + branch)).toBe(
        siren.validate(company).isValid && siret.validate(company + branch).isValid,
      );
      expect(isFrenchVatNumber(`FR${key}${company}`)).toBe(tva.validate(key + company).isValid);
    }),
    { seed: 974, numRuns: 2000 },
  ));

test('known numbers', () => {
  expect(['73282932000074', '35600000009075', '73282932000079'].map(isRegistration)).toEqual([
    true,
    true,
    false,
  ]);
  expect(['FR44732829320', 'FR45732829320', 'BE44732829320'].map(isFrenchVatNumber)).toEqual([
    true,
    false,
    false,
  ]);
});
