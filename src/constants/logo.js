// A Creole house seen from its garden: hipped roof, fretwork frieze, and a V between the posts.
const pendant = (x) => `M${x} 43h12v3c0 4-4 4.5-6 9c-2-4.5-6-5-6-9z`;

export const LOGO = {
  viewBox: '0 0 100 100',
  sun: { cx: 76, cy: 20, r: 8 },
  solid: `M50 13L93 37q2 3-2 3H9q-4 0-2-3z${[14, 26, 38, 50, 62, 74].map(pendant).join('')}`,
  lines: 'M20 50V85M80 50V85M12 85H88M40 61L50 76L60 61',
  lineWidth: 5.5,
};
