import type { DecimalMark } from '../base/money';
import { type Cell, cellText, damageIn, foldWord, quoted, readCode, type Reading, Unreadable } from './cells';
import type { Column } from './columns';
import { type DateOrder, dateOrderOf, readDate, readTime } from './dates';
import { decimalMarkOf, type NumberStyle, otherCurrencyIn, readDecimal } from './decimals';

const POINT: NumberStyle = { proven: new Set(['.']), commaSeparated: false };

/** Reads the cells of one sheet. It first learns from all of them how this sheet writes dates and numbers. */
export class CellReader {
  private readonly dateOrders = new Set<DateOrder>();
  private readonly decimalMarks = new Set<DecimalMark>();

  constructor(private readonly commaSeparated: boolean) {}

  learn({ type }: Column, cell: Cell | undefined): void {
    if (typeof cell !== 'string') return;
    const order = type === 'date' && dateOrderOf(cellText(cell));
    if (order) this.dateOrders.add(order);
    const mark = type === 'decimal' && decimalMarkOf(cellText(cell));
    if (mark) this.decimalMarks.add(mark);
  }

  readerOf(column: Column): (cell: Cell | undefined) => Reading {
    const words = new Map(
      Object.entries(column.words ?? {}).flatMap(([value, others]) =>
        [value, ...others].map((word) => [foldWord(word) || word, value] as const),
      ),
    );
    return (cell = '') => {
      const text = cellText(cell);
      if (!text) return '';
      const word = words.size > 0 ? words.get(foldWord(text) || text) : undefined;
      const reading = damageIn(text) ?? word ?? this.read(column, text, cell);
      if (!column.rule || word || !reading || reading instanceof Unreadable) return reading;
      const checked = column.rule.safeParse(reading);
      return checked.data ?? new Unreadable(`${quoted(text)}: ${checked.error?.issues[0]?.message}`);
    };
  }

  private read({ type = 'text', places = 2, words = {}, currency }: Column, text: string, cell: Cell): Reading {
    const isNumber = typeof cell === 'number';
    switch (type) {
      case 'text':
        return text;
      case 'code':
        return readCode(text, cell);
      case 'date':
        return readDate(text, this.dateOrders);
      case 'time':
        return readTime(text, isNumber);
      case 'decimal':
        return (
          (currency ? otherCurrencyIn(text, currency) : undefined) ??
          readDecimal(
            text,
            places,
            isNumber ? POINT : { proven: this.decimalMarks, commaSeparated: this.commaSeparated },
          )
        );
      case 'choice':
        return new Unreadable(`${quoted(text)} is not one of: ${Object.keys(words).join(', ')}.`);
    }
  }
}
