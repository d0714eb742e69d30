/** The room that one stall takes, in the plan's units. At zoom 1 a unit is a point. */
export const CELL = { width: 80, height: 92 };
const MARGIN = { x: 16, y: 40 };
export const AISLE = 30;

// Rows or columns may start from any number. However many are empty, they make one aisle.
const layOutAxis = (indexes, cellLength, margin) => {
  const starts = new Map();
  const aisles = [];
  let end = margin;
  for (const index of [...new Set(indexes)].sort((a, b) => a - b)) {
    if (starts.size > 0 && !starts.has(index - 1)) {
      aisles.push(end + AISLE / 2);
      end += AISLE;
    }
    starts.set(index, end);
    end += cellLength;
  }
  return { starts, aisles, length: end + margin };
};

/** Places each spot, and gives the ground's size with the centre line of each aisle. */
export const layOut = (spots) => {
  const across = layOutAxis(
    spots.map(({ col }) => col),
    CELL.width,
    MARGIN.x,
  );
  const down = layOutAxis(
    spots.map(({ row }) => row),
    CELL.height,
    MARGIN.y,
  );
  return {
    width: across.length,
    height: down.length,
    cells: spots.map((spot) => ({
      spot,
      x: across.starts.get(spot.col),
      y: down.starts.get(spot.row),
    })),
    aisles: [
      ...across.aisles.map((x) => `M${x} ${MARGIN.y}V${down.length - MARGIN.y}`),
      ...down.aisles.map((y) => `M${2 * MARGIN.x} ${y}H${across.length - 2 * MARGIN.x}`),
    ].join(''),
  };
};

export const repeat = (count, make) => Array.from({ length: count }, (_, index) => make(index));
