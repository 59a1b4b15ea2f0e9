import { date as validDate } from '#models/base/fields';
import { parseMoney } from '#models/base/money';
import { counted } from '#models/base/plural';
import type { BankCredit } from '#models/fees/bank/bank';
import type { Findings, Problem } from '#models/imports/import-report';
import { cellText, quoted } from '#models/sheets/cells';
import type { SheetOutline } from '#models/sheets/matching';
import { tooManyRows } from '#models/sheets/sheet';

export const MOST_LINES = 50_000;
const LONGEST_TEXT = 500;

const NEVER_FEES = { debit: 'debit', pending: 'pending line', reversal: 'reversal' } as const;
export type NoFee = keyof typeof NEVER_FEES;

/** An incoming line as its file gives it. The amount is plain decimal text. */
export interface RawCredit {
  row: number;
  date: string;
  amount: string;
  currency?: string;
  payer?: string;
  texts: (string | undefined)[];
  bankRef?: string;
}

const tidy = (text = ''): string =>
  cellText(text.slice(0, 4 * LONGEST_TEXT))
    .replace(/\p{Cc}/gu, ' ')
    .slice(0, LONGEST_TEXT)
    .replace(/\p{Cs}/gu, '');

/** What a statement holds, whatever its format. */
export class Statement implements Findings {
  readonly credits: BankCredit[] = [];
  readonly problems: Problem[] = [];
  readonly remarks: string[] = [];
  outline?: SheetOutline;
  private readonly skipped = new Map<NoFee, number>();

  constructor(private readonly currency: string) {}

  get notes(): string[] {
    const counts = Array.from(this.skipped, ([why, count]) => counted(count, NEVER_FEES[why]));
    return [
      ...(counts.length > 0 ? [`Left out, as these are never fees: ${counts.join(', ')}.`] : []),
      ...this.remarks,
    ];
  }

  skip(why: NoFee): void {
    this.skipped.set(why, (this.skipped.get(why) ?? 0) + 1);
  }

  add({ row, date, amount, currency = this.currency, payer, texts, bankRef }: RawCredit): void {
    if (this.credits.length + this.problems.length >= MOST_LINES) throw tooManyRows(MOST_LINES);
    const refuse = (message: string): void => void this.problems.push({ row, message });
    if (currency.toUpperCase() !== this.currency)
      return refuse(`This line is in ${quoted(tidy(currency))}, and fees are in ${this.currency}.`);
    const read = parseMoney(amount, currency.toUpperCase(), '.');
    if ('problem' in read) return refuse(`${quoted(tidy(amount))}: ${read.problem}`);
    if (!validDate.safeParse(date).success) return refuse('This line has no booking date.');
    if (read.amount <= 0) return;
    const text = tidy([...new Set(texts.map(tidy))].join(' '));
    this.credits.push({ row, date, amount: read.amount, payer: tidy(payer), text, bankRef: tidy(bankRef) || null });
  }
}
