import fontkit from 'npm:@pdf-lib/fontkit@1.1.1';
import { PDFDocument } from 'npm:pdf-lib@1.17.1';

import robotoBold from './fonts/robotoBold.js';
import robotoRegular from './fonts/robotoRegular.js';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES } from './look.js';

const LEADING = 1.4;
const PENDANTS = 48;
const FRIEZE = Array.from(
  { length: PENDANTS },
  (_, index) => `M${index * 24} 0h24v36c0 8 -9 8 -12 16c-3 -8 -12 -8 -12 -16z`,
).join('');

/**
 * Lays text out down A4 pages. `y` runs from the top of the page and `x` from the left margin.
 * A column is `{ x, width, align, texts }`, each text a `[words, style]` pair; blanks are skipped.
 */
export class Writer {
  /** Starts a document, or a new page at the end of the PDF in `baseBytes`. */
  static async open(title, baseBytes) {
    const pdf = await (baseBytes ? PDFDocument.load(baseBytes) : PDFDocument.create());
    pdf.registerFontkit(fontkit);
    pdf.setTitle(title);
    pdf.setLanguage('fr');
    const embed = (font) => pdf.embedFont(font, { subset: true });
    return new Writer(pdf, await embed(robotoRegular), await embed(robotoBold));
  }

  constructor(pdf, regular, bold) {
    this.pdf = pdf;
    this.fontOf = (style) => (style.bold ? bold : regular);
    this.pages = [];
    this.widths = new Map();
    this.newPage();
  }

  newPage() {
    this.page = this.pdf.addPage([PAGE.width, PAGE.height]);
    this.pages.push(this.page);
    this.page.drawSvgPath(FRIEZE, {
      x: 0,
      y: PAGE.height,
      scale: PAGE.width / (PENDANTS * 24),
      color: COLORS.primary,
    });
    this.y = PAGE.top;
  }

  /** Moves to a new page unless `height` still fits, and says whether it did. */
  makeRoom(height) {
    const isFull = this.y + height > PAGE.height - PAGE.bottom;
    if (isFull) this.newPage();
    return isFull;
  }

  // Letter by letter and remembered: measuring whole lines would use up a function's CPU time.
  widthOf(words, style) {
    let width = 0;
    for (const letter of words) {
      const key = `${style.bold}${letter}`;
      if (!this.widths.has(key))
        this.widths.set(key, this.fontOf(style).widthOfTextAtSize(letter, 1));
      width += this.widths.get(key);
    }
    return width * style.size;
  }

  wrap(words, style, width) {
    const fits = (line) => this.widthOf(line.trimEnd(), style) <= width;
    return words
      .normalize('NFC')
      .split(/\r?\n/)
      .flatMap((paragraph) => {
        const pieces = paragraph
          .replace(/\s+/g, ' ')
          .split(/(?<= )/)
          .flatMap((word) => (fits(word) ? word : [...word]));
        const lines = [''];
        for (const piece of pieces) {
          if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
          else lines.push(piece);
        }
        return lines.map((line) => ({ line: line.trim(), style }));
      });
  }

  linesOf({ width = CONTENT_WIDTH, texts }) {
    return texts
      .filter(([words]) => words)
      .flatMap(([words, style = 'body']) => this.wrap(words, STYLES[style], width));
  }

  heightOf(columns) {
    return Math.max(
      ...columns.map((column) =>
        this.linesOf(column).reduce((sum, { style }) => sum + style.size * LEADING, 0),
      ),
    );
  }

  draw(columns, top) {
    for (const column of columns) {
      const { x = 0, width = CONTENT_WIDTH, align } = column;
      let y = top;
      for (const { line, style } of this.linesOf(column)) {
        const indent = align === 'right' ? width - this.widthOf(line, style) : 0;
        const { size, color } = style;
        this.page.drawText(line, {
          x: PAGE.margin + x + indent,
          y: PAGE.height - y - size * 1.05,
          font: this.fontOf(style),
          size,
          color,
        });
        y += size * LEADING;
      }
    }
  }

  box({ x = 0, width = CONTENT_WIDTH, height, color }) {
    this.page.drawRectangle({
      x: PAGE.margin + x,
      y: PAGE.height - this.y - height,
      width,
      height,
      color: COLORS[color],
    });
  }

  /** Columns side by side, kept on one page, over an optional `background` box. */
  row(columns, { padding = 0, background, after = 0 } = {}) {
    const height = this.heightOf(columns) + 2 * padding;
    this.makeRoom(height);
    if (background) this.box({ ...background, height });
    this.draw(columns, this.y + padding);
    this.y += height + after;
  }

  paragraph(words, style, after = 10) {
    this.row([{ texts: [[words, style]] }], { after });
  }

  rule() {
    this.box({ height: 0.6, color: 'line' });
  }

  /** Writes the legal line, the reference and the page number on each page, and gives the bytes. */
  finish(legalLine, reference) {
    this.y = PAGE.height - PAGE.bottom + 20;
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
    return this.pdf.save();
  }
}
