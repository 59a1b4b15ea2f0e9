import { sumOf } from '#models/base/sum';
import { RIGHT_TO_LEFT } from './fonts';
import { lineHeight, PAGE, type TextStyle } from './style';
import type { Line, Typesetter } from './typesetter';

/** Wrapped text with its place across the page. */
export interface Cell {
  lines: Line[];
  x: number;
  width: number;
  alignRight: boolean;
}

function sumOfHeights(lines: Line[]): number {
  return sumOf(lines, (line) => lineHeight(line.style));
}

export function heightOf(cells: Cell[]): number {
  return Math.max(0, ...cells.map(({ lines }) => sumOfHeights(lines)));
}

/** A pen that moves down the pages. */
export class Pages {
  y = PAGE.top;
  /** Draws what a table repeats at the top of each further page. */
  onNewPage: (() => void) | undefined;

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    readonly typesetter: Typesetter,
    readonly compact = false,
  ) {}

  cell(text: string, style: TextStyle, x = PAGE.left, width = PAGE.width, alignRight = false): Cell {
    return { lines: this.typesetter.lines(text, style, width), x, width, alignRight };
  }

  /** Turns the page unless this much fits. What is too tall to be worth moving starts here, and flows on. */
  keepTogether(height: number): void {
    const movable = height < (PAGE.bottom - PAGE.top) / 2;
    if (this.y + (movable ? height : 80) > PAGE.bottom) this.turnPage();
  }

  /** Writes cells side by side and moves below them, over as many pages as they need. */
  write(cells: Cell[]): void {
    let rest = cells.filter(({ lines }) => lines.length > 0);
    while (this.y + heightOf(rest) > PAGE.bottom && rest.length > 0) {
      rest = rest.flatMap((cell) => {
        let y = this.y;
        const fitting = cell.lines.findIndex((line) => (y += lineHeight(line.style)) > PAGE.bottom);
        // One line at least, so that even a head that fills the page cannot stop the text from advancing.
        const count = fitting === -1 ? cell.lines.length : Math.max(fitting, 1);
        this.place({ ...cell, lines: cell.lines.slice(0, count) }, this.y);
        return count < cell.lines.length ? { ...cell, lines: cell.lines.slice(count) } : [];
      });
      this.turnPage();
    }
    for (const cell of rest) this.place(cell, this.y);
    this.y += heightOf(rest);
  }

  /** Writes at a fixed height, without moving the pen. */
  place({ lines, x, width, alignRight }: Cell, top: number): void {
    let y = top;
    for (const line of lines) {
      this.drawLine(line, alignRight ? x + width - line.width : x, y + line.style.size * 1.1);
      y += lineHeight(line.style);
    }
  }

  rule(colour: string, left = PAGE.left, right = PAGE.right): void {
    this.pdf.moveTo(left, this.y).lineTo(right, this.y).lineWidth(0.6).stroke(colour);
  }

  doubleRule(colour: string, left = PAGE.left): void {
    this.rule(colour, left);
    this.y += 2;
    this.rule(colour, left);
  }

  private turnPage(): void {
    this.pdf.addPage();
    this.y = PAGE.top;
    this.onNewPage?.();
  }

  private drawLine({ runs, style }: Line, left: number, baseline: number): void {
    let x = left;
    this.pdf.fillColor(style.colour);
    for (const { text, face, level, complex, width } of runs) {
      if (text === '') continue;
      // pdfkit takes a parsed font, which its type declarations leave out.
      this.pdf.font(face.embeddable as unknown as Buffer, style.size);
      // With features pdfkit shapes the run whole. Without, it goes word by word from the left, and remembers them.
      const features: PDFKit.Mixins.OpenTypeFeatures[] | undefined = level % 2 === 1 ? [RIGHT_TO_LEFT] : undefined;
      const draw = (): unknown =>
        this.pdf.text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic', features });
      // Viewers put right-to-left text back in order by themselves.
      if (complex && level % 2 === 0) this.spelledOut(text, draw);
      else draw();
      x += width;
    }
  }

  /** Gives viewers the spelling of text whose glyphs change places, as Devanagari's do. */
  private spelledOut(text: string, draw: () => void): void {
    // Poppler places the spelling by the axes in force at the end of the span, and pdfkit flips them while it writes.
    const flip = (): unknown => this.pdf.transform(1, 0, 0, -1, 0, this.pdf.page.height);
    this.pdf.markContent('Span', { actual: text });
    draw();
    flip();
    this.pdf.endMarkedContent();
    flip();
  }
}
