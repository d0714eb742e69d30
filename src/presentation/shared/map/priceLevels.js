import { colors } from '../../../constants/theme';
import { BAND, DIAMONDS, DOTS, STRIPES } from './shapes';

// Each has a pattern of its own, so that no level rests on colour.
const CANVASES = [
  { color: colors.success, pattern: STRIPES },
  { color: colors.primary, pattern: DOTS },
  { color: colors.danger, pattern: DIAMONDS },
  { color: colors.text, pattern: BAND },
];

/** A map's prices from the lowest, each with its awning. Past four, neighbouring prices share one. */
export const priceLevels = (spots) => {
  const prices = [...new Set(spots.map((spot) => spot.price_cents))].sort((a, b) => a - b);
  return CANVASES.slice(0, prices.length).map((canvas, index, { length }) => ({
    ...canvas,
    from: prices[Math.ceil((index * prices.length) / length)],
    to: prices[Math.ceil(((index + 1) * prices.length) / length) - 1],
  }));
};

export const levelOf = (spot, levels) => levels.find(({ to }) => spot.price_cents <= to);
