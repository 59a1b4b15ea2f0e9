import { LIMITS } from '#models/base/limits';
import { exponentOf } from '#models/base/currency';
import { email } from '#models/base/fields';
import { SIDES, type Side } from '#models/hr/payslip';
import { foldWord, quoted } from '#models/sheets/cells';
import type { Column } from '#models/sheets/columns';
import { parseMatch, type ColumnMatch, type SheetOutline } from '#models/sheets/matching';
import { UnmatchedColumns } from '#models/sheets/unmatched-columns';
import type { Sheet } from '#models/sheets/sheet';
import { readSheet } from '../../../providers/sheets/read-sheet';

export interface LineColumn {
  heading: string;
  side: Side;
  label: string;
  oneOff: boolean;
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
    /^(basic|(basic|base|grade|overtime|holiday|special|back)(pay|salary)|(?!.*(tax|personal|leave|ytd|total|recover|deduct)).*(allowances?|bonus)|hra|overtime|arrears)$/,
  deduction:
    /^((income|professional)?tax|tds|paye|pension|pf|providentfund|nationalinsurance|socialsecurity|uniondues|otherdeductions)$/,
};
/** Whole headings and last words only: "Grade" and "Staff no" hold no money, but "Grade pay" does. */
const NOT_MONEY =
  /^((pay|salary|bank) )?(account|iban|phone|mobile|month|year|period|date|grade|revision|days worked|#?)$|(^|[^a-z])(id|no|nr|number|code|days|hours)\.?$/i;
const NAMED_LINE = /^(earning|deduction)s?\s*[:–-]\s*(.+)$/i;
const ONE_OFF = /\s*\(one.?off\)$/i;
const LOOKS_LIKE_AMOUNT = /^\D{0,4}\d[\d.,'’ ]*\D{0,4}$/;
const MEANINGS = ['earning', 'deduction', 'leave out'];

export function lineHeading({ noun }: Side, label: string): string {
  return `${noun === 'earning' ? 'Earning' : 'Deduction'}: ${label}`;
}

function lineColumnOf(heading: string, match: ColumnMatch): LineColumn[] {
  const name = heading.replace(ONE_OFF, '');
  const [, named, label = name] = NAMED_LINE.exec(name) ?? [];
  const noun = match[heading]?.value ?? named?.toLowerCase();
  const side = SIDES.find((each) => (noun ? each.noun === noun : USUAL_LINES[each.noun].test(foldWord(name))));
  return side ? [{ heading, side, label, oneOff: name !== heading }] : [];
}

/** An amount that is left out changes someone's pay unseen, so each such column is put to the person. */
function questionsAbout({ rows }: Sheet<string>, others: string[], match: ColumnMatch): SheetOutline['fields'] {
  const doubtful = others.filter(
    (heading) =>
      lineColumnOf(heading, {}).length === 0 &&
      !NOT_MONEY.test(heading) &&
      rows.some((row) => LOOKS_LIKE_AMOUNT.test(row.others?.get(heading) ?? '')),
  );
  return doubtful.map((heading) => {
    const value = MEANINGS.find((meaning) => meaning === match[heading]?.value);
    return { key: heading, label: heading, value, missing: !value, choices: MEANINGS, isColumn: true };
  });
}

function fixedColumns(amount: Column): Record<string, Column> {
  const totals = Object.entries(TOTALS).map(([key, synonyms]): [string, Column] => [key, { ...amount, synonyms }]);
  return { email: EMAIL, ...Object.fromEntries(totals), currency: {} };
}

/** Reads the sheet twice: first as text, to learn its own lines, and then with those as amounts. */
export async function readPaySheet(bytes: Uint8Array, currency: string, columns: string): Promise<PaySheet> {
  const match = parseMatch(columns);
  const fixed = fixedColumns({});
  const isFixed = (key: string): boolean => Object.hasOwn(fixed, key);
  const matching = JSON.stringify(Object.fromEntries(Object.entries(match).filter(([key]) => isFixed(key))));
  const options = { matching, mostRows: LIMITS.classRows };
  const asText = await readSheet(bytes, fixed, { ...options, otherColumns: {} });
  const others = [...(asText.rows[0]?.others?.keys() ?? [])].filter((heading) => !isFixed(heading));
  const lineColumns = others.flatMap((heading) => lineColumnOf(heading, match));
  const questions = questionsAbout(asText, others, match);
  const { columns: offered = [], fields = [] } = asText.outline ?? {};
  const outline = { columns: offered, fields: [...fields, ...questions] };

  const stray = questions.find(({ missing }) => missing)?.key;
  if (stray) {
    const [earning, deduction] = SIDES.map((side) => quoted(lineHeading(side, stray)));
    throw new UnmatchedColumns(
      `The column ${quoted(stray)} may be an earning or a deduction. Say which, or head it ${earning} or ${deduction}.`,
      outline,
    );
  }
  if (asText.rows.length > 0 && !asText.headings['gross'] && !lineColumns.some(({ side }) => side.total === 'gross'))
    throw new UnmatchedColumns('There is no gross column, and no earning such as “Earning: Basic pay”.', outline);

  const amount: Column = { type: 'decimal', places: exponentOf(currency), currency };
  const lines = Object.fromEntries(lineColumns.map(({ heading }) => [heading, amount]));
  const sheet = await readSheet(bytes, { ...lines, ...fixedColumns(amount) }, options);
  sheet.outline = outline;
  return { sheet, lineColumns };
}
