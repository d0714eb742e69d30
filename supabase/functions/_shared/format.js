const LOCALES = { fr: 'fr-FR', en: 'en-IE' };
const timeZone = 'Indian/Reunion';

const formatters = new Map();

// Building an Intl formatter costs far more than using one.
const formatter = (Format, language, options) => {
  const key = language + JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Format(LOCALES[language], options));
  return formatters.get(key);
};

export const formatMoney = (cents, language = 'fr') =>
  formatter(Intl.NumberFormat, language, {
    style: 'currency',
    currency: 'EUR',
    signDisplay: 'negative',
  }).format(cents / 100);

export const formatRate = (basisPoints) =>
  formatter(Intl.NumberFormat, 'fr', { style: 'percent', maximumFractionDigits: 2 }).format(
    basisPoints / 10_000,
  );

const inReunion = (value, language, options) =>
  formatter(Intl.DateTimeFormat, language, { ...options, timeZone }).format(new Date(value));

/** An instant or a plain day. A plain day reads as midnight UTC, still that day on Réunion. */
export const formatDate = (value, language = 'fr', dateStyle = 'long') => {
  const words = inReunion(value, language, { dateStyle });
  return language === 'fr' ? words.replace(/\b1 /, '1er ') : words;
};

export const formatTime = (value, language = 'fr') =>
  inReunion(value, language, { timeStyle: 'short' });

/** A SIREN or SIRET in its printed groups. */
export const formatRegistration = (digits) =>
  digits.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ').trim();

export const formatIban = (iban) => iban.replace(/.{4}(?=.)/g, '$& ');

/** French numbers, overseas ones included, go in pairs. Any other stays as it is dialled. */
export const formatPhone = (phone) =>
  phone
    .replace(/^(\+33|\+(?:262|59[046]))(\d+)(\d\d)(\d\d)(\d\d)$/, '$1 $2 $3 $4 $5')
    .replace(/^\+33 \d/, '$& ');
