// A shape is a list of [x, y, relative path], drawn from a cell's top left corner.
const SCALLOP = 'a5 5 0 0 1-10 0';

const slab = (x, y, width, height, corner) => [
  [
    x,
    y,
    `h${width}v${height - corner}q0 ${corner}-${corner} ${corner}h-${width - 2 * corner}q-${corner} 0-${corner}-${corner}z`,
  ],
];

export const SHADOW = slab(10, 26, 64, 65, 8);
export const WALL = slab(8, 18, 64, 70, 8);
export const COUNTER = slab(8, 66, 64, 22, 8);
export const EAVES = slab(8, 18, 64, 10, 0);
// Seven bands of canvas slope out from the ridge, and each ends in a scallop.
export const CANVAS = [[12, 4, `h56l7 14v3${SCALLOP.repeat(7)}v-3z`]];

export const STRIPES = [1, 3, 5].map((band) => [
  12 + 8 * band,
  4,
  `h8l${2 * band - 5} 14v3${SCALLOP}v-3z`,
]);
export const DOTS = [15, 29, 43, 57].map((x) => [x, 14, 'a4 4 0 1 0 8 0a4 4 0 1 0-8 0z']);
export const DIAMONDS = [21, 40, 59].map((x) => [x, 6, 'l8 8l-8 8l-8-8z']);
export const BAND = [[9, 10, 'h62l3 6h-68z']];

/** One path that draws a shape on every cell, so that 400 stalls cost no more nodes than one. */
export const stamp = (shape, cells = [{ x: 0, y: 0 }]) =>
  cells
    .map((cell) => shape.map(([x, y, path]) => `M${cell.x + x} ${cell.y + y}${path}`).join(''))
    .join('');
