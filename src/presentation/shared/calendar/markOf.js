/** How a day's slot shows: its state, unless it is the booking being changed or the reader's own. */
export const markOf = ({ slots, own = {}, current }, slot) => {
  if (current === slot || current === 'DAY') return 'current';
  return own[slot] || own.DAY ? 'own' : slots[slot];
};

export const isHeld = (mark) => mark === 'own' || mark === 'current';
