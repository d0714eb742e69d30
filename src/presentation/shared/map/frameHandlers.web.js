const overshoot = (inner, outer, start, end) =>
  Math.max(0, outer[start] - inner[start]) + Math.min(0, outer[end] - inner[end]);

/** Lets the wheel and the keyboard move the map, and turns any scrolling of its frame into a move. */
export const frameHandlers = (moveBy) => ({
  onWheel: ({ deltaX, deltaY }) => moveBy(-deltaX, -deltaY),
  onScroll: ({ currentTarget: frame }) => {
    moveBy(-frame.scrollLeft, -frame.scrollTop);
    frame.scrollTo(0, 0);
  },
  onFocus: ({ target, currentTarget }) => {
    if (!target.matches(':focus-visible')) return;
    const [spot, frame] = [target, currentTarget].map((node) => node.getBoundingClientRect());
    moveBy(overshoot(spot, frame, 'left', 'right'), overshoot(spot, frame, 'top', 'bottom'));
  },
});
