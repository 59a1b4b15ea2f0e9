import { LIMITS } from '#models/base/limits';
import { exponentOf } from '#models/base/currency';
import { email } from '#models/base/fields';
import { SIDES, type Side } from '#models/hr/payslip';
import { foldWord, quoted } from '#models/sheets/cells';
import type { Column } from '#models/sheets/columns';
import { unusable, type Sheet } from '#models/sheets/sheet';
import { readSheet } from '../../../providers/sheets/read-sheet';

export interface LineColumn {
  heading: string;
  side: Side;
  label: string;
}

export interface PaySheet {
  sheet: Sheet<string>;
  lineColumns: LineColumn[];
}

const EMAIL: Column = {
  label: 'e-mail',
  required: true,
  rule: email,
  synonyms: ['email address', 'work email', 'staff email', 'employee email', 'mail'],
};
const TOTALS = {
  gross: ['gross pay', 'gross salary', 'gross amount', 'total gross', 'gross earnings', 'total earnings', 'earnings'],
  deductions: ['total deductions', 'total deduction', 'deduction'],
  net: ['net pay', 'net salary', 'net amount', 'take home', 'take home pay'],
};

// These match headings folded by `foldWord`.
const USUAL_LINES = {
  earning:
    /^(basic(pay|salary)?|base(pay|salary)|(housing|travel|transport|medical|special|dearness|other)?allowances?|hra|overtime|bonus|arrears)$/,
  deduction:
    /^((income|professional)?tax|tds|paye|pension|pf|providentfund|nationalinsurance|socialsecurity|uniondues|otherdeductions)$/,
};
const NOT_MONEY =
  /(^|[^a-z])(id|no|nr|number|code|account|iban|phone|days|hours|month|year|period|date|grade|revision)([^a-z]|$)|^#?$/i;
const NAMED_LINE = /^(earning|deduction)s?\s*[:–-]\s*(.+)$/i;
const LOOKS_LIKE_AMOUNT = /^\D{0,4}\d[\d.,'’ ]*\D{0,4}$/;

export function lineHeading({ noun }: Side, label: string): string {
  return `${noun === 'earning' ? 'Earning' : 'Deduction'}: ${label}`;
}

function lineColumnOf(heading: string): LineColumn[] {
  const [, noun, label = heading] = NAMED_LINE.exec(heading) ?? [];
  const side = SIDES.find((each) =>
    noun ? each.noun === noun.toLowerCase() : USUAL_LINES[each.noun].test(foldWord(heading)),
  );
  return side ? [{ heading, side, label }] : [];
}

/** An amount that is left out changes someone's pay unseen, unless the sheet's own totals can show it. */
function refuseUnplacedAmounts({ headings, rows }: Sheet<string>, unknown: string[]): void {
  if (headings['net'] ?? (headings['gross'] && headings['deductions'])) return;
  const stray = unknown.find(
    (heading) =>
      !NOT_MONEY.test(heading) && rows.some(({ others }) => LOOKS_LIKE_AMOUNT.test(others?.get(heading) ?? '')),
  );
  if (!stray) return;
  const [earning, deduction] = SIDES.map((side) => quoted(lineHeading(side, stray)));
  throw unusable(
    `The column ${quoted(stray)} may be an earning or a deduction. Head it ${earning} or ${deduction}, or delete it.`,
  );
}

/** Reads the sheet twice: first as text, to learn its own lines, and then with those as amounts. */
export async function readPaySheet(bytes: Uint8Array, currency: string): Promise<PaySheet> {
  const columnsWith = (amount: Column, lines: LineColumn[] = []): Record<string, Column> => ({
    ...Object.fromEntries(lines.map(({ heading }) => [heading, amount])),
    ...Object.fromEntries(Object.entries(TOTALS).map(([key, synonyms]) => [key, { ...amount, synonyms }])),
    email: EMAIL,
    currency: {},
  });
  const mostRows = LIMITS.classRows;
  const asText = await readSheet(bytes, columnsWith({}), { otherColumns: {}, mostRows });
  const others = [...(asText.rows[0]?.others?.keys() ?? [])];
  const lineColumns = others.flatMap(lineColumnOf);
  refuseUnplacedAmounts(
    asText,
    others.filter((heading) => lineColumnOf(heading).length === 0),
  );
  if (asText.rows.length > 0 && !asText.headings['gross'] && !lineColumns.some(({ side }) => side.total === 'gross'))
    throw unusable('There is no gross column, and no earning such as “Earning: Basic pay”.');

  const sheet = await readSheet(bytes, columnsWith({ type: 'decimal', places: exponentOf(currency) }, lineColumns), {
    mostRows,
  });
  return { sheet, lineColumns };
}
