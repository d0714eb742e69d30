import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { mixed, string } from 'yup';

import { MAX_AMOUNT_CENTS, MAX_LENGTH } from '../constants/limits';
import i18n from '../i18n';
import { parseEuros } from './money';
import { isRegistration } from './registration';
import { trimmed, withoutInvisibles } from './text';

/** A yup message, worded when it is shown so that it follows the language. */
export const message = (key, values) => () => i18n.t(key, values);

export const REQUIRED = message('common.rules.required');

/** Characters as the database counts them: an emoji is one. */
export const lengthOf = (text) => [...text].length;

export const optionalText = (max) =>
  string()
    .ensure()
    .transform(trimmed)
    .test('max', message('common.rules.tooLong', { max }), (text) => lengthOf(text) <= max);

export const requiredText = (max) => optionalText(max).required(REQUIRED);

export const emailRule = () =>
  optionalText(MAX_LENGTH.email)
    .transform((text) => withoutInvisibles(text).trim())
    .lowercase()
    .email(message('common.rules.email'))
    .matches(/@.+\../, { message: message('common.rules.email'), excludeEmptyString: true });

/**
 * A field typed as text and submitted in its clean form, or as null when blank.
 * `read(text)` gives `{ value }` or `{ error }`. Add `.required(REQUIRED)` to refuse a blank.
 */
export const typedRule = (read) =>
  mixed()
    .nullable()
    .default(null)
    .transform((typed) => {
      const text = withoutInvisibles(String(typed ?? '')).trim();
      if (!text) return null;
      const reading = read(text);
      return reading.error ? reading : reading.value;
    })
    .test(
      'readable',
      (value, { createError }) => !value?.error || createError({ message: value.error }),
    );

/** Submits cents. */
export const amountRule = ({ minCents = 0, maxCents = MAX_AMOUNT_CENTS } = {}) =>
  typedRule((text) => {
    const { cents, problem } = parseEuros(text, { signed: minCents < 0 });
    if (problem) return { error: message(`common.rules.amount.${problem}`) };
    if (cents < minCents || cents > maxCents) {
      return {
        error: message('common.rules.amount.range', { min: minCents, max: maxCents }),
      };
    }
    return { value: cents };
  });

export const integerRule = (min, max) =>
  typedRule((text) => {
    const digits = text.replace(/\s/g, '');
    const value = Number(digits);
    return /^\d+$/.test(digits) && value >= min && value <= max
      ? { value }
      : { error: message('common.rules.integer', { min, max }) };
  });

/** Submits the international form. A number without a prefix is from Réunion, else the mainland. */
export const phoneRule = () =>
  typedRule((text) => {
    const phone = ['RE', 'FR']
      .map((country) => parsePhoneNumberFromString(text, country))
      .find((candidate) => candidate?.isValid());
    return phone ? { value: phone.number } : { error: message('common.rules.phone') };
  });

/** Submits the 9 digits of a SIREN or the 14 of a SIRET. */
export const registrationRule = () =>
  typedRule((text) => {
    const digits = text.replace(/[\s.-]/g, '');
    if (!/^(\d{9}|\d{14})$/.test(digits))
      return { error: message('common.rules.registrationLength') };
    return isRegistration(digits)
      ? { value: digits }
      : { error: message('common.rules.registrationKey') };
  });
