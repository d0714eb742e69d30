import { colors, tones } from '../../../constants/theme';

// Drawn around the origin, to fit a badge of radius 9.
const GLYPHS = {
  clock: 'M0-5.2a5.2 5.2 0 1 0 .01 0zM0-2.6V0l2 1.4',
  lock: 'M-3.6-.8h7.2v5h-7.2zM-2.2-.8v-1.7a2.2 2.2 0 0 1 4.4 0v1.7',
  tick: 'M-4 .3l2.7 2.7l5.3-5.8',
};

const chosen = {
  awning: colors.accent,
  stripe: colors.sun,
  wall: colors.accent,
  ink: colors.inverse,
  counter: { color: colors.text, tint: colors.sun },
  badge: { color: colors.accent, glyph: GLYPHS.tick },
  hasHalo: true,
};

/** How each state of a stall is painted. All but a free one carry a badge, so none rests on colour. */
export const LOOKS = {
  available: {
    awning: colors.success,
    stripe: colors.card,
    wall: colors.card,
    ink: colors.text,
    counter: tones.success,
    outline: { stroke: colors.success, strokeOpacity: 0.45 },
  },
  held: {
    awning: colors.sun,
    stripe: colors.card,
    wall: tones.warning.tint,
    ink: colors.warning,
    counter: tones.warning,
    badge: { color: colors.warning, glyph: GLYPHS.clock },
    outline: { stroke: colors.warning, strokeDasharray: '3 3' },
  },
  allocated: {
    awning: colors.outline,
    stripe: colors.line,
    wall: colors.lineStrong,
    ink: colors.secondary,
    counter: { color: colors.secondary, tint: colors.lineStrong },
    badge: { color: colors.secondary, glyph: GLYPHS.lock },
    hasShutter: true,
  },
  mine: chosen,
  requested: chosen,
};
