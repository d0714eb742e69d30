const LA_POSTE = '356000000';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const hasLuhnKey = (digits) =>
  sum(
    [...digits]
      .reverse()
      .map((digit, place) => (place % 2 ? ((digit * 2) % 10) + (digit > 4) : Number(digit))),
  ) %
    10 ===
  0;

/** A SIREN or a SIRET with its check digits. La Poste's SIRETs have a key of their own. */
export const isRegistration = (digits) =>
  hasLuhnKey(digits.slice(0, 9)) &&
  (hasLuhnKey(digits) || (digits.startsWith(LA_POSTE) && sum([...digits].map(Number)) % 5 === 0));

/** `FR`, a key and a SIREN. The rare keys with a letter are taken as they are. */
export const isFrenchVatNumber = (code) => {
  const [, key, siren] = /^FR([\dA-HJ-NP-Z]{2})(\d{9})$/.exec(code) ?? [];
  return (
    Boolean(siren) &&
    isRegistration(siren) &&
    (/\D/.test(key) || Number(key) === (siren * 100 + 12) % 97)
  );
};
