import { rgb } from 'npm:@cantoo/pdf-lib@2.11.1';

const hex = (code) => rgb(...code.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255));

export const COLORS = {
  primary: hex('17549C'),
  tint: hex('EBF5FF'),
  text: hex('1A202C'),
  secondary: hex('4A5568'),
  line: hex('D9E0EA'),
  inverse: hex('FFFFFF'),
};

export const PAGE = { width: 595.28, height: 841.89, margin: 48, top: 58, bottom: 84 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const STYLES = {
  title: { size: 22, bold: true, color: COLORS.primary },
  name: { size: 14, bold: true, color: COLORS.text },
  heading: { size: 12, bold: true, color: COLORS.primary },
  strong: { size: 10, bold: true, color: COLORS.text },
  body: { size: 10, color: COLORS.text },
  muted: { size: 9.5, color: COLORS.secondary },
  label: { size: 8, bold: true, color: COLORS.primary },
  small: { size: 8, color: COLORS.secondary },
  tiny: { size: 6.5, color: COLORS.text },
  total: { size: 12, bold: true, color: COLORS.inverse },
};

const PENDANTS = 48;
const FRIEZE = Array.from(
  { length: PENDANTS },
  (_, index) => `M${index * 24} 0h24v36c0 8 -9 8 -12 16c-3 -8 -12 -8 -12 -16z`,
).join('');

export const drawFrieze = (page) =>
  page.drawSvgPath(FRIEZE, {
    x: 0,
    y: PAGE.height,
    scale: PAGE.width / (PENDANTS * 24),
    color: COLORS.primary,
  });
