import { object } from 'yup';

import { MAX_LENGTH } from '../../../constants/limits';
import { slotPrice } from '../../../lib/rooms';
import { previewPrice } from '../../../utils/invoicePreview';
import { integerRule, message, optionalText } from '../../../utils/rules';
import { addDays, daysBetween, weekdayOf } from '../../../utils/time';

const WEEK_DAYS = 7;

export const timeValues = ({ date, slot }) => ({
  dates: date ? [date] : [],
  slot: slot ?? null,
  several: false,
  weeks: null,
});

export const optionValues = ({ extras = [], people, note }) => ({
  extraIds: extras.map(({ id }) => id),
  people: String(people ?? ''),
  note: note ?? '',
});

/** The values of an order's form, from a booking or from what was tapped. */
export const orderValues = (source) => ({ ...timeValues(source), ...optionValues(source) });

export const chosenExtras = ({ extras }, ids) => extras.filter(({ id }) => ids.includes(id));

export const needsPeople = (extras) => extras.some((extra) => extra.per_person);

export const orderSchema = (calendar) =>
  object({
    people: integerRule(1, calendar.room.capacity).test(
      'needed',
      message('errors.people_required'),
      (people, { parent }) =>
        Boolean(people) || !needsPeople(chosenExtras(calendar, parent.extraIds)),
    ),
    note: optionalText(MAX_LENGTH.description),
  });

export const extraLines = ({ extras, people }) =>
  extras.map(({ id, name, price_cents: unitCents, per_person: isPerPerson }) => ({
    id,
    label: name,
    qty: isPerPerson ? (people ?? 0) : 1,
    unitCents,
  }));

/** What one date costs. A booking whose total stays the same keeps its VAT rate too. */
export const priceOf = ({ room, booking }, slot, options) => {
  const { ht_cents: unitCents, vat_rate_bp: rate } = slotPrice(room, slot);
  const price = previewPrice([{ qty: 1, unitCents }, ...extraLines(options)], rate);
  return price.ht_cents === booking?.price.ht_cents ? booking.price : price;
};

/** Each date has its own invoice, so VAT is rounded for each. */
export const timesDates = (price, count) => ({
  ...price,
  ht_cents: price.ht_cents * count,
  vat_cents: price.vat_cents * count,
  ttc_cents: price.ttc_cents * count,
});

export const weeksUntil = (first, last) => Math.floor(daysBetween(first, last) / WEEK_DAYS) + 1;

/** Repeats the first week of `dates`, which run in order, and keeps those on other weekdays. */
export const repeatedWeekly = (dates, weeks, last) => {
  const firstWeek = dates.filter((date) => daysBetween(dates[0], date) < WEEK_DAYS);
  const weekdays = firstWeek.map(weekdayOf);
  const repeats = firstWeek.flatMap((date) =>
    Array.from({ length: weeks }, (_, week) => addDays(date, week * WEEK_DAYS)),
  );
  return [
    ...repeats.filter((date) => date <= last),
    ...dates.filter((date) => !weekdays.includes(weekdayOf(date))),
  ].sort();
};
