import { formatIncompletePhoneNumber } from 'npm:libphonenumber-js@1.13.19';

const LOCALES = { fr: 'fr-FR', en: 'en-IE' };
const timeZone = 'Indian/Reunion';

export const formatMoney = (cents, language = 'fr') =>
  (cents / 100).toLocaleString(LOCALES[language], {
    style: 'currency',
    currency: 'EUR',
    signDisplay: 'negative',
  });

export const formatRate = (basisPoints) =>
  (basisPoints / 10_000).toLocaleString(LOCALES.fr, { style: 'percent', maximumFractionDigits: 2 });

/** An instant or a plain day. A plain day reads as midnight UTC, still that day on Réunion. */
export const formatDate = (value, language = 'fr', dateStyle = 'long') => {
  const words = new Date(value).toLocaleDateString(LOCALES[language], { dateStyle, timeZone });
  return language === 'fr' ? words.replace(/\b1 /, '1er ') : words;
};

export const formatTime = (value, language = 'fr') =>
  new Date(value).toLocaleTimeString(LOCALES[language], { timeStyle: 'short', timeZone });

/** A SIREN or SIRET in its printed groups. */
export const formatRegistration = (digits) =>
  digits.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ').trim();

export const formatIban = (iban) => iban.replace(/.{4}(?=.)/g, '$& ');

export const formatPhone = (phone) => formatIncompletePhoneNumber(phone);
