/** The room that one stall takes, in the plan's units. At zoom 1 a unit is a point. */
export const CELL = { width: 80, height: 96 };
const MARGIN = { x: 14, y: 38 };
const AISLE = 30;
// A row or column that has a landmark but no stall.
const WIDE_AISLE = 60;

// Rows or columns may start from any number. However many are empty, they make one aisle.
const layOutAxis = (axis, spots, marks, cellLength, margin) => {
  const withStalls = new Set(spots.map((spot) => spot[axis]));
  const [first, last] = [Math.min(...withStalls), Math.max(...withStalls)];
  const indexes = new Set([...withStalls, ...marks.map((mark) => mark[axis])]);
  const tracks = new Map();
  const aisles = [];
  let end = margin;
  const add = (length, isAisle) => {
    const track = { start: end, length };
    if (isAisle) aisles.push(track);
    end += length;
    return track;
  };
  for (const index of [...indexes].sort((a, b) => a - b)) {
    if (tracks.size > 0 && !tracks.has(index - 1)) add(AISLE, true);
    tracks.set(
      index,
      withStalls.has(index) ? add(cellLength) : add(WIDE_AISLE, index > first && index < last),
    );
  }
  return { tracks, aisles, length: end + margin };
};

/** Gives each spot and each mark its box, and the ground its size and aisles. */
export const layOut = (spots, marks) => {
  const across = layOutAxis('col', spots, marks, CELL.width, MARGIN.x);
  const down = layOutAxis('row', spots, marks, CELL.height, MARGIN.y);
  const boxOf = (place) => {
    const [col, row] = [across.tracks.get(place.col), down.tracks.get(place.row)];
    return { place, x: col.start, y: row.start, width: col.length, height: row.length };
  };
  const inner = {
    ...MARGIN,
    width: across.length - 2 * MARGIN.x,
    height: down.length - 2 * MARGIN.y,
  };
  return {
    width: across.length,
    height: down.length,
    cells: spots.map(boxOf),
    signs: marks.map(boxOf),
    aisles: [
      ...across.aisles.map(({ start, length }) => ({ ...inner, x: start, width: length })),
      ...down.aisles.map(({ start, length }) => ({ ...inner, y: start, height: length })),
    ],
  };
};

/** Side by side, landmarks of one kind are one wider landmark, such as a stage. */
export const joinSigns = (signs) =>
  signs.reduce((joined, sign) => {
    const last = joined.at(-1);
    return last?.place.kind === sign.place.kind &&
      last.y === sign.y &&
      last.x + last.width === sign.x
      ? [...joined.slice(0, -1), { ...last, width: last.width + sign.width }]
      : [...joined, sign];
  }, []);

export const repeat = (count, make) => Array.from({ length: count }, (_, index) => make(index));
