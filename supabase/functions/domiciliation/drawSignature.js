import { LineCapStyle, LineJoinStyle, PDFDocument, setLineJoin } from 'npm:@cantoo/pdf-lib@2.11.1';

import { COLORS } from '../_shared/pdf/look.js';
import { invalidInput, Refusal } from '../_shared/refusal.js';

const PEN_WIDTH = 2.5;
// In points of the pad. A stroke that reaches less far is a tap or a slip, not a signature.
const MIN_STROKE_REACH = 20;

const POINT = String.raw`\d{1,4}(?:\.\d{1,2})? \d{1,4}(?:\.\d{1,2})?`;
const COMMAND = new RegExp(`^(?:[ML]${POINT}|Q${POINT} ${POINT})$`);

const boundsOf = (path) => {
  const numbers = path.match(/[\d.]+/g).map(Number);
  const [xs, ys] = [0, 1].map((axis) => numbers.filter((_, index) => index % 2 === axis));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
};

const requireInk = (path) => {
  const isPath =
    typeof path === 'string' &&
    path.startsWith('M') &&
    path.split(/(?=[MLQ])/).every((command) => COMMAND.test(command));
  if (path && !isPath) throw invalidInput('signature');

  const strokes = isPath ? path.split(/(?=M)/).map(boundsOf) : [];
  if (!strokes.some(({ width, height }) => Math.hypot(width, height) >= MIN_STROKE_REACH)) {
    throw new Refusal(400, 'signature_empty', 'Draw your signature');
  }
};

/** The pad's SVG path, made of M, L and Q commands, as a one-page PDF cropped to the ink. */
export const drawSignature = async (path) => {
  requireInk(path);
  const { left, top, width, height } = boundsOf(path);
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([width + 2 * PEN_WIDTH, height + 2 * PEN_WIDTH]);
  page.pushOperators(setLineJoin(LineJoinStyle.Round));
  page.drawSvgPath(path, {
    x: PEN_WIDTH - left,
    y: PEN_WIDTH + top + height,
    borderColor: COLORS.text,
    borderWidth: PEN_WIDTH,
    borderLineCap: LineCapStyle.Round,
  });
  return pdf.save();
};
