import { groupBy } from '#models/base/group-by';
import { quoted, withoutLeadingZeros } from '#models/sheets/cells';
import type { Column } from '#models/sheets/columns';
import { STUDENT_NO_HEADINGS } from '#models/sheets/headings';
import { UnmatchedColumns } from '#models/sheets/unmatched-columns';
import type { Sheet, SheetRow } from '#models/sheets/sheet';
import { allStudents } from '../../../data/fees/bank-lines';
import type { Db } from '../../../storage/database';

export const STUDENT_COLUMN = {
  type: 'code',
  required: true,
  label: 'student number or e-mail',
  synonyms: [...STUDENT_NO_HEADINGS, 'email', 'email address', 'student email'],
} as const satisfies Column;

type Student = Awaited<ReturnType<typeof allStudents>>[number];

/** Finds each row's student, or tells the sheet why there is none. */
export async function studentFinder<Key extends string>(
  db: Db,
  sheet: Sheet<Key | 'student'>,
): Promise<(row: SheetRow<Key | 'student'>) => Student | undefined> {
  const students = await allStudents(db);
  const known = new Map(
    students.flatMap((each) => [each.email, each.studentNo ?? ''].map((key) => [key.toLowerCase(), each])),
  );
  const unpadded = groupBy(students, ({ studentNo }) => withoutLeadingZeros(studentNo ?? ''));
  return (row) => {
    const given = row.cells.student;
    const student = known.get(given.toLowerCase());
    if (student) return student;
    const [near] = unpadded.get(given) ?? [];
    const advice = near ? ` If it is ${near.studentNo}, a spreadsheet has dropped its zeros.` : '';
    sheet.reject(row, 'student', `No student has the number or address ${quoted(given)}.${advice}`);
    return undefined;
  };
}

const AMOUNT = /^\D{0,4}\d[\d.,'’ ]*\D{0,4}$/;
const NOT_MONEY =
  /(^|[^a-z])(id|no|nr|number|code|phone|mobile|year|date|room|batch|cohort|semester|term|class)([^a-z]|$)|^#$/i;

/** A column of amounts is never left out unasked. Once a person has matched the columns, they have been asked. */
export function askAboutStrayAmounts({ outline }: Sheet<string>, matching: string): void {
  if (!outline || matching) return;
  const used = outline.fields.map(({ heading }) => heading);
  const stray = outline.columns.find(
    ({ heading, example }) => !used.includes(heading) && AMOUNT.test(example) && !NOT_MONEY.test(heading),
  );
  if (stray)
    throw new UnmatchedColumns(
      `The column ${quoted(stray.heading)} holds amounts and would be left out. Match it, or confirm the columns.`,
      outline,
    );
}
