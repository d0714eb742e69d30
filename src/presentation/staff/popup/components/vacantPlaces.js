import { repeat } from '../../../shared/map/plan';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

// From the first row or column to one past the last, so that the market can grow.
const indexesAround = (used) => {
  const first = Math.min(1, ...used);
  return repeat(Math.max(0, ...used) - first + 2, (offset) => first + offset);
};

/** The spots in reading order, with a vacant place wherever one could be added. */
export const withVacantPlaces = (spots) => {
  const byPlace = new Map(spots.map((spot) => [`${spot.row}:${spot.col}`, spot]));
  const cols = indexesAround(spots.map(({ col }) => col));
  return indexesAround(spots.map(({ row }) => row)).flatMap((row) =>
    cols.map((col) => {
      const id = `${row}:${col}`;
      return byPlace.get(id) ?? { id, row, col, status: 'vacant' };
    }),
  );
};

const prefixOf = ({ label }) => label.replace(/\d+$/, '');

/** A new spot for a vacant place: its row's next label, with the nearest spot's size and price. */
export const suggestSpot = (spots, { row, col }) => {
  const distance = (spot) => Math.abs(spot.row - row) + Math.abs(spot.col - col);
  const nearest = spots.reduce((best, spot) => (distance(spot) < distance(best) ? spot : best));
  const inRow = spots.find((spot) => spot.row === row);
  const prefixes = new Set(spots.map(prefixOf));
  const prefix = inRow ? prefixOf(inRow) : (LETTERS.find((letter) => !prefixes.has(letter)) ?? '');
  const labels = new Set(spots.map(({ label }) => label));
  const label = repeat(spots.length + 1, (index) => `${prefix}${index + 1}`).find(
    (candidate) => !labels.has(candidate),
  );
  return { ...nearest, id: null, row, col, label };
};
