import { colors, scenery, tones } from '../../../constants/theme';

// Lets a fifth of the stall show through.
const veil = (color) => ({ backgroundColor: `${color}CC` });
const dashed = (color) => ({ borderWidth: 2, borderStyle: 'dashed', borderColor: color });

const chosen = {
  isChosen: true,
  isPriced: true,
  ink: colors.inverse,
  priceInk: colors.text,
  paint: { color: colors.accent, trim: colors.sun, wall: colors.accent, counter: colors.sun },
};

const available = {
  isPriced: true,
  ink: colors.text,
  priceInk: colors.inverse,
  paint: { color: colors.success },
};

const shut = {
  tone: tones.neutral,
  ink: colors.secondary,
  paint: { color: colors.outline, trim: colors.line, wall: colors.lineStrong },
};

// On the map a stall that is not free fades under a `cover` and shows an `icon`, so no state rests
// on colour. `paint` is for a stall drawn by itself.
const LOOKS = {
  available,
  selected: {
    ...available,
    hasTick: true,
    cover: { borderWidth: 3, borderColor: colors.accent },
  },
  // Free, on a map that only shows where another one is.
  unsold: { ink: colors.secondary, cover: veil(scenery.paving) },
  held: {
    icon: 'time',
    tone: tones.warning,
    ink: colors.warning,
    plate: tones.warning,
    paint: { color: colors.sun, wall: tones.warning.tint },
    cover: { ...veil(tones.warning.tint), ...dashed(scenery.wood) },
  },
  allocated: {
    ...shut,
    icon: 'lock-closed',
    plate: { color: colors.text, tint: colors.card },
    cover: veil(scenery.paving),
  },
  blocked: {
    ...shut,
    icon: 'ban',
    cover: { ...dashed(scenery.kerb), backgroundColor: scenery.paving },
  },
  mine: chosen,
  requested: chosen,
};

export const lookNamed = (name) => LOOKS[name] ?? LOOKS.blocked;
