import i18n from '../../../../i18n';
import { capitalize, formatDate, formatRate } from '../../../../utils/format';

const UNITS = [
  ['millions', 1_000_000],
  ['thousands', 1000],
];

export const formatShare = (share) => formatRate(Math.round(share * 100) * 100);

/** Euros in the few letters that an axis has room for. */
export const formatAxisEuros = (euros) => {
  const [unit, worth] = UNITS.find(([, least]) => Math.abs(euros) >= least) ?? ['euros', 1];
  const sign = euros < 0 ? '-' : '';
  return sign + i18n.t(`accounting.axis.${unit}`, { amount: Math.abs(euros) / worth });
};

export const monthName = (month) => capitalize(formatDate(month, 'monthYear'));

/** A month as a column of a Plot, which a screen reader reads with its `facts`. */
export const monthColumn = (month, facts) => ({
  name: capitalize(formatDate(month, 'month')),
  description: [monthName(month), ...facts].join(', '),
});
