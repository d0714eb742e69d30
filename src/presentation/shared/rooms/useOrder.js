import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAction } from '../../../lib/core/useAction';
import { toggled } from '../../../utils/toggled';
import { chosenExtras, orderSchema, priceOf, repeatedWeekly } from './orderForm';

/** The price first shown for `choice`, once a refresh has changed it. */
const useEarlierPrice = (choice, cents) => {
  const [seen, setSeen] = useState({ choice, cents });
  if (seen.choice !== choice) setSeen({ choice, cents });
  return seen.choice === choice && seen.cents !== cents ? seen.cents : null;
};

/**
 * The dates, slot and extras being chosen in `form`, held against `calendar` as that refreshes.
 * `submit` calls `perform(order, write)`, and `options` are those of `useAction`.
 */
export const useOrder = (form, calendar, perform, options) => {
  const values = useWatch({ control: form.control });
  const [isEditingExtras, setEditingExtras] = useState(false);
  const [placed, setPlaced] = useState(null);
  const action = useAction(perform, {
    form,
    ...options,
    onSuccess: (result, input) => {
      setPlaced(input);
      options.onSuccess(result);
    },
  });
  // An order that has or may have gone through shows its own slots as taken, so it stays as sent.
  const sent = placed ?? (action.pending ? action.input : null);

  const { room, days } = calendar;
  const { dates: ticked, slot, several } = sent ?? values;
  const lostDate = action.error?.code === 'slot_taken' && action.error.details.date;
  const dayOf = (date) => days.find((day) => day.date === date);
  const stateOf = (date, which = slot) =>
    date === lostDate && which === slot ? 'taken' : dayOf(date)?.slots[which];
  const dates = ticked.filter((date) => sent || (slot ? stateOf(date) === 'free' : dayOf(date)));

  const typed = orderSchema(calendar).cast({ people: values.people, note: values.note });
  const people = Number.isInteger(typed.people) ? typed.people : null;
  const extras = chosenExtras(calendar, values.extraIds);
  const price = sent?.price ?? priceOf(calendar, slot, { extras, people });
  const earlierCents = useEarlierPrice(
    [room.id, slot, values.extraIds, people].join(),
    price.ttc_cents,
  );
  const input = sent ?? {
    roomId: room.id,
    dates,
    slot,
    several,
    price,
    client: values.client,
    options: { extra_ids: extras.map(({ id }) => id), people, note: typed.note },
  };

  const edit = (changes) => {
    if (sent) return;
    action.reset();
    for (const [name, value] of Object.entries(changes)) form.setValue(name, value);
  };

  return {
    ...input,
    form,
    calendar,
    // The screen stays under the thumb while it slides away, so a success keeps the button busy.
    action: { ...action, busy: action.busy || Boolean(placed) },
    isSent: Boolean(sent),
    isReady: Boolean(slot) && dates.length > 0,
    day: several ? undefined : dayOf(ticked[0]),
    ticked,
    leftOut: ticked.filter((date) => !dates.includes(date)),
    weeks: values.weeks,
    extras,
    people,
    earlierCents,
    stateOf,
    isEditingExtras,
    setEditingExtras,
    chooseDate: (date) =>
      edit(
        several
          ? { dates: toggled(ticked, date).sort() }
          : { dates: [date], slot: stateOf(date) === 'free' ? slot : null },
      ),
    chooseSlot: (next) => edit({ slot: next }),
    toggleSeveral: () => edit({ several: !several, weeks: null, dates: dates.slice(0, 1) }),
    repeat: (weeks) =>
      edit({ several: true, weeks, dates: repeatedWeekly(ticked, weeks, days.at(-1).date) }),
    submit: form.handleSubmit(
      () => action.run(input),
      (errors) => setEditingExtras(Boolean(errors.people || errors.note)),
    ),
  };
};
