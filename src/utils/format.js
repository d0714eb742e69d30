import 'moment/locale/fr';

import i18n from '../i18n';
import { inReunion } from './time';

const numberFormats = new Map();

// Building an Intl.NumberFormat costs far more than using one.
const numberFormatter = (kind, options) => (value) => {
  const key = `${kind} ${i18n.language}`;
  if (!numberFormats.has(key)) {
    numberFormats.set(key, new Intl.NumberFormat(i18n.t('common.formats.numberLocale'), options));
  }
  return numberFormats.get(key).format(value);
};

const formatEuros = numberFormatter('euros', { style: 'currency', currency: 'EUR' });
const formatShare = numberFormatter('share', { style: 'percent', maximumFractionDigits: 2 });
const formatTwoDecimals = numberFormatter('typed', {
  minimumFractionDigits: 2,
  useGrouping: false,
});

export const formatNumber = numberFormatter('plain', { maximumFractionDigits: 2 });

export const formatMoney = (cents) => formatEuros(cents / 100);

/** An amount as it stands in a field being edited. */
export const formatMoneyInput = (cents) =>
  Number.isInteger(cents) ? formatTwoDecimals(cents / 100) : '';

export const formatRate = (basisPoints) => formatShare(basisPoints / 10_000);

/** `style` names a pattern in `common.formats.dates`. */
export const formatDate = (value, style = 'date') =>
  inReunion(value)
    .locale(i18n.language)
    .format(i18n.t(`common.formats.dates.${style}`));

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const formatFileSize = (bytes) =>
  bytes < 1024 ** 2
    ? i18n.t('common.formats.kilobytes', { size: Math.ceil(bytes / 1024) })
    : i18n.t('common.formats.megabytes', { size: Math.round((bytes / 1024 ** 2) * 10) / 10 });

// Translations ask for these by name: {{total, money}}, {{day, weekday}}.
const { formatter } = i18n.services;
formatter.add('money', (cents) => formatMoney(cents));
formatter.add('rate', (basisPoints) => formatRate(basisPoints));
formatter.add('number', (value) => formatNumber(value));
for (const style of Object.keys(i18n.t('common.formats.dates', { returnObjects: true }))) {
  formatter.add(style, (value) => formatDate(value, style));
}
