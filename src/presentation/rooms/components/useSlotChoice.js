import { useState } from 'react';

import { isRefusal } from '../../../lib/core/errors';
import { slotPrice, useRoomAvailability } from '../../../lib/rooms';
import { useBookAction } from './useBookAction';

/** The date and slot being chosen in a room, held against its calendar as that refreshes. */
export const useSlotChoice = ({ roomId, ...opening }) => {
  const [pageDate, setPageDate] = useState(opening.date);
  const [{ date, slot }, setChoice] = useState(opening);
  const availability = useRoomAvailability(roomId, pageDate);
  const book = useBookAction(roomId);

  const { room, days, bookable } = (!isRefusal(availability.error) && availability.data) || {};
  const day = days?.find((candidate) => candidate.date === date);
  const state = day?.slots[slot];
  const isTaken =
    book.error?.code === 'slot_taken' ||
    // A saved copy may be days old, so only a fresh reply can say that the slot has gone.
    (state === 'taken' && availability.isFetchedAfterMount && !book.sent);
  const isOffered = day && !isTaken && (state === 'free' || book.sent);

  const choose = (choice) => {
    if (book.sent) return;
    book.reset();
    setChoice(choice);
  };

  return {
    availability,
    book,
    day,
    offer: isOffered
      ? { room, date, slot, price: slotPrice(room, slot), cancelUntil: day.cancel_until[slot] }
      : null,
    lost: day && isTaken ? { room, date, slot } : null,
    chooseDay: (next) => {
      if (next.date === date) return;
      choose({ date: next.date, slot: next.slots[slot] === 'free' ? slot : undefined });
    },
    chooseSlot: (next) => {
      if (next !== slot || !isOffered) choose({ date, slot: next });
    },
    moveTo: (next) => {
      if (!days.some((candidate) => candidate.date === next)) setPageDate(next);
      choose({ date: next, slot });
    },
    turnPage: (from) => {
      if (!book.busy) setPageDate(from === bookable.first ? undefined : from);
    },
  };
};
