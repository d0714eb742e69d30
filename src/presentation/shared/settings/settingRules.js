import { isValidBIC, isValidIBAN } from 'ibantools';

import { MAX_LENGTH } from '../../../constants/limits';
import { parseEuros } from '../../../utils/money';
import { isFrenchVatNumber } from '../../../utils/registration';
import { message, registrationRule, typedRule } from '../../../utils/rules';

const SIRET_LENGTH = 14;
const MAX_VAT_RATE_BP = 3000;

/** A code submitted in capitals, without the spaces it is printed with. */
const codeRule = (name, isValid) =>
  typedRule((text) => {
    const value = text.replace(/[\s.-]/g, '').toUpperCase();
    return isValid(value) ? { value } : { error: message(`centre.settings.rules.${name}`) };
  });

export const ibanRule = () => codeRule('iban', isValidIBAN);

export const bicRule = () => codeRule('bic', isValidBIC);

export const accountRule = () =>
  codeRule('account', (code) => /^[1-7]\d\d[\dA-Z]{0,9}$/.test(code));

/** A French VAT number ends with the SIREN of the form's `siret`. */
export const vatNumberRule = () =>
  codeRule('vatNumber', isFrenchVatNumber).test(
    'same-company',
    message('errors.vat_number_mismatch'),
    (code, { parent }) =>
      typeof code !== 'string' ||
      typeof parent.siret !== 'string' ||
      parent.siret.startsWith(code.slice(4)),
  );

export const siretRule = () =>
  registrationRule().test(
    'siret',
    message('centre.settings.rules.siret'),
    (digits) => typeof digits !== 'string' || digits.length === SIRET_LENGTH,
  );

/** Submits basis points, which are to a percentage what cents are to euros. */
export const vatRateRule = () =>
  typedRule((text) => {
    const { cents: value } = parseEuros(text.replace('%', ''));
    return value <= MAX_VAT_RATE_BP
      ? { value }
      : { error: message('centre.settings.rules.vatRate', { max: MAX_VAT_RATE_BP }) };
  });

/** Submits an https address, which may be typed without its prefix. */
export const linkRule = () =>
  typedRule((text) => {
    const value = `https://${text.replace(/^https:\/\//i, '')}`;
    return /^https:\/\/[^\s/@]+\.\S+$/.test(value) && value.length <= MAX_LENGTH.description
      ? { value }
      : { error: message('centre.settings.rules.link') };
  });
