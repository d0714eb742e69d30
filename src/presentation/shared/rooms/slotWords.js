import { SLOT_HOURS } from '../../../constants/terms';
import i18n from '../../../i18n';
import { wordFor } from '../../../utils/codes';
import { capitalize, formatDate } from '../../../utils/format';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const slotName = (slot) => wordFor('common.slots', slot);

export const slotWithHours = (slot) => dotted(slotName(slot), SLOT_HOURS[slot]);

export const dayAndSlot = ({ date, slot }) =>
  dotted(capitalize(formatDate(date, 'shortDay')), slotName(slot));

export const listDates = (dates) => dates.map((date) => formatDate(date, 'dayMonth')).join(', ');

/** A booking's head count and extras, or nothing. */
export const describeExtras = ({ people, extras }) =>
  dotted(
    people && i18n.t('rooms.need.peopleCount', { count: people }),
    ...extras.map(({ name }) => name),
  );

export const describeExtraPrice = ({ price_cents: amount, per_person: isPerPerson }) =>
  i18n.t(isPerPerson ? 'rooms.extras.perPerson' : 'rooms.extras.perBooking', { amount });
