import { colors, scenery, tones } from '../../../../constants/theme';
import { repeat } from '../../../shared/map/plan';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const GRID = { first: 0, last: 99 };

const VACANT = {
  icon: 'add',
  color: colors.primary,
  tint: scenery.aisle,
  style: { borderWidth: 1, borderStyle: 'dashed', borderColor: scenery.wood },
};
const ROW_HANDLE = { icon: 'checkmark-done', ...tones.accent };

// One more on each side, so that the market can grow.
const indexesAround = (used) => {
  const first = Math.max(GRID.first, Math.min(...used) - 1);
  return repeat(Math.min(GRID.last, Math.max(...used) + 1) - first + 1, (offset) => first + offset);
};

const keyOf = ({ row, col }) => `${row}:${col}`;

/** The landmarks, a mark on each vacant place, and before each row of spots a handle that selects it. */
export const editorMarks = (spots, landmarks, t) => {
  const used = [...spots, ...landmarks];
  const taken = new Set(used.map(keyOf));
  const cols = indexesAround(used.map(({ col }) => col));
  const handles = spots
    .filter((spot, index) => spot.row !== spots[index - 1]?.row)
    .map(({ row, label }) => ({
      kind: 'row',
      row,
      col: cols[0] - 1,
      look: ROW_HANDLE,
      label: t('popup.editor.selectRow', { label }),
    }));
  const vacant = indexesAround(used.map(({ row }) => row))
    .flatMap((row) => cols.map((col) => ({ row, col })))
    .filter((place) => !taken.has(keyOf(place)))
    .map((place) => ({
      ...place,
      kind: 'vacant',
      look: VACANT,
      label: t('popup.editor.addAt', place),
    }));
  return [...handles, ...landmarks, ...vacant];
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
