import fontkit from 'npm:@cantoo/fontkit@2.0.12';
import {
  beginText,
  endText,
  moveText,
  PDFDocument,
  PDFName,
  setFillingColor,
  setFontAndSize,
  showText,
} from 'npm:@cantoo/pdf-lib@2.11.1';

import { Typeface } from './Typeface.js';
import robotoBold from './fonts/robotoBold.js';
import robotoRegular from './fonts/robotoRegular.js';
import { COLORS, CONTENT_WIDTH, drawFrieze, PAGE, STYLES } from './look.js';

const LEADING = 1.4;
const FOOT = PAGE.height - PAGE.bottom;

const heightOf = (columns) =>
  Math.max(...columns.map(({ lines }) => lines.reduce((sum, { size }) => sum + size * LEADING, 0)));

/** Takes from a column its first lines, as many as fit in `height`. */
const takeFrom = (column, height) => {
  let left = height;
  const count = column.lines.filter(({ size }) => (left -= size * LEADING) >= 0).length;
  return { ...column, lines: column.lines.splice(0, count) };
};

// Packing a long contract's objects into streams takes ten times the CPU.
export const savePdf = (pdf) =>
  pdf.save({ useObjectStreams: false, objectsPerTick: Infinity, updateFieldAppearances: false });

/**
 * Lays text out down A4 pages. `y` runs from the top of the page and `x` from the left margin.
 * A column is `{ x, width, align, texts }`, each text a `[words, style]` pair; blanks are skipped.
 */
export class Writer {
  /** Starts a document, or a new page at the end of the PDFDocument `base`. */
  static async open(title, base) {
    const pdf = base ?? (await PDFDocument.create());
    pdf.registerFontkit(fontkit);
    pdf.setTitle(title);
    pdf.setLanguage('fr');
    return new Writer(pdf, {
      regular: await Typeface.embed(pdf, robotoRegular),
      bold: await Typeface.embed(pdf, robotoBold),
    });
  }

  constructor(pdf, faces) {
    this.pdf = pdf;
    this.faces = faces;
    this.pages = [];
    this.newPage();
  }

  /** Ends by calling `writeHead`, which a table sets while it runs. */
  newPage() {
    this.page = this.pdf.addPage([PAGE.width, PAGE.height]);
    this.pages.push(this.page);
    for (const [weight, { font }] of Object.entries(this.faces)) {
      this.page.node.setFontDictionary(PDFName.of(weight), font.ref);
    }
    drawFrieze(this.page);
    this.y = PAGE.top;
    this.writeHead?.();
  }

  /** Moves to a new page unless `height` still fits. */
  makeRoom(height) {
    if (this.y + height > FOOT) this.newPage();
  }

  layOut(columns) {
    return columns.map(({ x = 0, width = CONTENT_WIDTH, align, texts }) => ({
      lines: texts
        .filter(([words]) => words)
        .flatMap(([words, style = 'body']) => {
          const { size, color, bold } = STYLES[style];
          const weight = bold ? 'bold' : 'regular';
          const face = this.faces[weight];
          return face.wrap(words, size, width).map((line) => {
            const spare = align ? width - face.widthOf(line, size) : 0;
            return { line, size, color, weight, x: x + (align === 'center' ? spare / 2 : spare) };
          });
        }),
    }));
  }

  print(columns, top) {
    for (const { lines } of columns) {
      let y = top;
      for (const { line, size, color, weight, x } of lines) {
        this.page.pushOperators(
          beginText(),
          setFillingColor(color),
          setFontAndSize(weight, size),
          moveText(PAGE.margin + x, PAGE.height - y - size * 1.05),
          showText(this.faces[weight].encode(line)),
          endText(),
        );
        y += size * LEADING;
      }
    }
  }

  /** Columns at a place of the caller's choosing: `y` does not move. */
  draw(columns, top) {
    this.print(this.layOut(columns), top);
  }

  box({ x = 0, top = this.y, width = CONTENT_WIDTH, height, color }) {
    this.page.drawRectangle({
      x: PAGE.margin + x,
      y: PAGE.height - top - height,
      width,
      height,
      color: COLORS[color],
    });
  }

  /** Columns side by side over an optional `background` box, split only if taller than a page. */
  row(columns, { padding = 0, background, after = 0 } = {}) {
    const rest = this.layOut(columns);
    const whole = heightOf(rest) + 2 * padding;
    if (PAGE.top + whole <= FOOT) this.makeRoom(whole);
    for (;;) {
      const part = rest.map((column) => takeFrom(column, FOOT - this.y - 2 * padding));
      const height = heightOf(part) + 2 * padding;
      if (background) this.box({ ...background, height });
      this.print(part, this.y + padding);
      this.y += height + after;
      if (heightOf(rest) === 0) return;
      this.newPage();
    }
  }

  paragraph(words, style, after = 10) {
    this.row([{ texts: [[words, style]] }], { after });
  }

  rule() {
    this.box({ height: 0.6, color: 'line' });
  }

  /** Writes the legal line, the reference and the page number on each page, and gives the bytes. */
  finish(legalLine, reference) {
    this.y = FOOT + 20;
    this.pages.forEach((page, index) => {
      this.page = page;
      this.rule();
      this.draw(
        [
          { width: CONTENT_WIDTH - 130, texts: [[legalLine, 'small']] },
          {
            align: 'right',
            texts: [
              [reference, 'label'],
              [`Page ${index + 1} / ${this.pages.length}`, 'small'],
            ],
          },
        ],
        this.y + 8,
      );
    });
    return savePdf(this.pdf);
  }
}
