export const colors = {
  primary: '#1F68BD',
  primaryDark: '#17549C',
  primaryDeep: '#0F3D75',
  primaryTint: '#EBF5FF',
  primarySoft: '#B9D6F7',
  sun: '#FFC857',
  page: '#F8F9FC',
  card: '#FFFFFF',
  line: '#EDF2F7',
  lineStrong: '#D9E0EA',
  outline: '#7C889B',
  text: '#1A202C',
  secondary: '#4A5568',
  hint: '#5F6B7E',
  inverse: '#FFFFFF',
  inverseSoft: '#E3EEFC',
  success: '#1B7339',
  warning: '#965000',
  danger: '#BF261D',
  accent: '#7B2CBF',
  lagoon: '#0A6C74',
  scrim: 'rgba(15, 23, 42, 0.55)',
  clear: 'transparent',
};

/** A strong colour with the tint it can be read on. */
export const tones = {
  primary: { color: colors.primary, tint: colors.primaryTint },
  success: { color: colors.success, tint: '#E8F5E9' },
  warning: { color: colors.warning, tint: '#FFF3E0' },
  danger: { color: colors.danger, tint: '#FFEBEE' },
  accent: { color: colors.accent, tint: '#F3E5F5' },
  lagoon: { color: colors.lagoon, tint: '#E0F5F5' },
  neutral: { color: colors.secondary, tint: colors.line },
};

/** The market as the stall map and the event covers draw it. */
export const scenery = {
  lawn: '#DDEFD9',
  hill: '#8FC1B5',
  shallows: '#BDE8E6',
  sea: '#94D5DD',
  leaf: '#4E9F63',
  leafDark: '#2F7D4B',
  paving: '#F1E7D6',
  joint: '#E3D5BD',
  kerb: '#D6C4A5',
  aisle: '#FBF6EC',
  wood: '#B98552',
  coral: '#F0705A',
  shade: 'rgba(74, 52, 20, 0.16)',
};

export const gradients = {
  primary: [colors.primary, colors.primaryDark],
  hero: [colors.primaryDeep, colors.primary],
  overPhoto: ['rgba(12, 35, 68, 0)', 'rgba(12, 35, 68, 0.72)', 'rgba(12, 35, 68, 0.9)'],
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 };

export const radius = {
  xs: 4,
  sm: 8,
  md: 12,
  control: 14,
  card: 16,
  tile: 20,
  sheet: 24,
  round: 999,
};

export const size = {
  touch: 44,
  control: 52,
  border: 1.5,
  stripe: 4,
  dot: 6,
  badge: 20,
  tabBar: 64,
  banner: 176,
  column: 480,
  // From this width the Staff section has a side bar, and its pages keep to `page`.
  wide: 900,
  sideBar: 216,
  page: 760,
  // Below this width, side-by-side layouts stack.
  narrow: 360,
  icon: { xs: 14, sm: 16, md: 20, lg: 24, xl: 36 },
  iconBadge: { sm: 36, md: 44, lg: 56, xl: 80 },
};

export const chart = {
  height: { sm: 88, md: 128, lg: 180 },
  axis: 34,
  widestBar: 32,
  line: 2.5,
  point: 4.5,
  // A narrower column shows only the first letter of its name.
  namedColumn: 30,
  // What is owed, from not yet due to the latest.
  ages: [colors.primarySoft, colors.sun, '#F59E42', scenery.coral, colors.danger],
};

export const opacity = { pressed: 0.7, disabled: 0.45, faded: 0.3, wash: 0.07 };

const type = (fontSize, lineHeight, fontWeight, more) => ({
  fontSize,
  lineHeight,
  fontWeight,
  ...more,
});

export const typography = {
  hero: type(32, 38, '800', { letterSpacing: -0.5 }),
  title: type(28, 34, '800', { letterSpacing: -0.5 }),
  heading: type(22, 28, '700', { letterSpacing: -0.3 }),
  amount: type(22, 28, '800', { fontVariant: ['tabular-nums'] }),
  section: type(18, 24, '700'),
  cardTitle: type(16, 22, '700'),
  input: type(16, undefined, '400'),
  body: type(15, 21, '400'),
  strong: type(15, 21, '600'),
  label: type(14, 19, '600'),
  caption: type(13, 18, '400'),
  pill: type(12, 16, '700'),
  overline: type(12, 16, '700', { letterSpacing: 0.6, textTransform: 'uppercase' }),
  micro: type(10, 13, '600'),
};

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(26, 32, 44, 0.07)' },
  raised: { boxShadow: '0 8px 24px rgba(26, 32, 44, 0.16)' },
  button: { boxShadow: '0 6px 14px rgba(31, 104, 189, 0.25)' },
  bar: { boxShadow: '0 -4px 16px rgba(26, 32, 44, 0.08)' },
};
