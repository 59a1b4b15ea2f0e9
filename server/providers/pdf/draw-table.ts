import { sumOf } from '#models/base/sum';
import type { Labelled, Table } from './document';
import { type Cell, heightOf, type Pages } from './pages';
import { CELL_PADDING, INK, PAGE, RULE, TEXT, type TextStyle, WASH } from './style';

const TOTALS_LEFT = PAGE.left + PAGE.width * 0.45;

/** Narrow columns get what they need, and the wide ones share the rest. Spare room goes to the widest text. */
function columnWidths(pages: Pages, { columns }: Table, rows: string[][]): number[] {
  const needs = columns.map(({ heading, forWriting }, column) => {
    if (forWriting) return PAGE.width / 3;
    const widest = rows.reduce(
      (most, row) => Math.max(most, pages.typesetter.widthOf(row[column] ?? '', TEXT.body)),
      pages.typesetter.widthOf(heading, TEXT.columnHead),
    );
    return Math.ceil(widest) + 2 * CELL_PADDING + 1;
  });

  let room = PAGE.width;
  const widths = [...needs];
  const narrowestFirst = [...needs.entries()].sort(([, a], [, b]) => a - b);
  narrowestFirst.forEach(([column, need], rank) => {
    const width = Math.min(need, room / (needs.length - rank));
    widths[column] = width;
    room -= width;
  });

  const [widestText] = narrowestFirst.findLast(([column]) => !columns[column]?.figures) ?? [0];
  const breathing = Math.min(room / columns.length, 14);
  return widths.map(
    (width, column) => width + breathing + (column === widestText ? room - breathing * columns.length : 0),
  );
}

function paddingOf({ compact }: Pages): number {
  return compact ? 2 : 4;
}

function rowHeight(pages: Pages, cells: Cell[]): number {
  return heightOf(cells) + 2 * paddingOf(pages);
}

function writeRow(pages: Pages, cells: Cell[]): void {
  pages.y += paddingOf(pages);
  pages.write(cells);
  pages.y += paddingOf(pages);
}

function totalRows(pages: Pages, totals: Labelled[]): Cell[][] {
  const left = TOTALS_LEFT + CELL_PADDING;
  const width = PAGE.right - CELL_PADDING - left;
  return totals.map(({ label, value }, index) => {
    const isLast = index === totals.length - 1;
    const valueStyle = isLast ? TEXT.heading : TEXT.body;
    const valueWidth = Math.min(pages.typesetter.widthOf(value, valueStyle) + 1, width * 0.7);
    return [
      pages.cell(label, isLast ? TEXT.heading : TEXT.soft, left, width - valueWidth - CELL_PADDING),
      pages.cell(value, valueStyle, left + width - valueWidth, valueWidth, true),
    ];
  });
}

function totalsHeight(pages: Pages, rows: Cell[][]): number {
  return sumOf(rows, (cells) => rowHeight(pages, cells) + 2);
}

export function drawTotals(pages: Pages, totals: Labelled[]): void {
  const rows = totalRows(pages, totals);
  pages.keepTogether(totalsHeight(pages, rows));
  for (const cells of rows) {
    if (cells === rows.at(-1)) pages.doubleRule(INK, TOTALS_LEFT);
    writeRow(pages, cells);
  }
}

/** Gives a function that draws any of these tables, with the columns of like tables lined up. */
export function tableDrawer(pages: Pages, tables: Table[]): (table: Table) => void {
  const kindOf = (table: Table): string => JSON.stringify(table.columns);
  const widthsByKind = new Map<string, number[]>();
  return (table) => {
    const kind = kindOf(table);
    const rowsOfKind = (): string[][] => tables.flatMap((other) => (kindOf(other) === kind ? other.rows : []));
    const widths = widthsByKind.get(kind) ?? columnWidths(pages, table, rowsOfKind());
    widthsByKind.set(kind, widths);
    drawTable(pages, table, widths);
  };
}

function drawTable(pages: Pages, { heading, columns, rows, totals: given = [] }: Table, widths: number[]): void {
  const cellsOf = (texts: string[], style: TextStyle): Cell[] => {
    if (texts.length > columns.length) throw new Error('A row of a PDF table has more cells than it has columns.');
    let x = PAGE.left;
    return widths.map((width, column) => {
      const [left, inner] = [x + CELL_PADDING, width - 2 * CELL_PADDING];
      x += width;
      return pages.cell(texts[column] ?? '', style, left, inner, columns[column]?.figures);
    });
  };
  // A compact table has its totals beside its heading.
  const totals = pages.compact && heading ? [] : given;
  const summary = given.map(({ label, value }) => `${label}: ${value}`).join(' · ');
  const title = !heading
    ? []
    : totals === given
      ? [pages.cell(heading, TEXT.heading)]
      : [
          pages.cell(heading, TEXT.strong, PAGE.left, PAGE.width * 0.6),
          pages.cell(summary, TEXT.body, PAGE.left + PAGE.width * 0.6, PAGE.width * 0.4, true),
        ];
  const head = cellsOf(
    columns.map((column) => column.heading),
    TEXT.columnHead,
  );
  const body = rows.map((row) => cellsOf(row, TEXT.body));
  const withTotals = (cells: Cell[] | undefined): number =>
    rowHeight(pages, cells ?? []) + (cells === body.at(-1) ? totalsHeight(pages, totalRows(pages, totals)) : 0);
  const drawHead = (): void => {
    for (const cell of title) pages.place(cell, pages.y);
    if (heading) pages.y += heightOf(title) + paddingOf(pages);
    pages.pdf.rect(PAGE.left, pages.y, PAGE.width, rowHeight(pages, head)).fill(WASH);
    for (const cell of head) pages.place(cell, pages.y + paddingOf(pages));
    pages.y += rowHeight(pages, head);
  };

  pages.keepTogether(rowHeight(pages, title) + rowHeight(pages, head) + withTotals(body[0]));
  drawHead();
  pages.onNewPage = drawHead;
  for (const cells of body) {
    pages.keepTogether(withTotals(cells));
    writeRow(pages, cells);
    pages.rule(RULE);
  }
  pages.onNewPage = undefined;
  if (totals.length > 0) drawTotals(pages, totals);
}
