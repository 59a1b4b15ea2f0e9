import { buffer } from 'node:stream/consumers';
import { codeKey } from '#models/course';
import { WEEKDAYS } from '#models/days';
import { text } from '#models/fields';
import { reportOf, type ImportReport, type Problem } from '#models/import-report';
import { Refusal } from '#models/refusal';
import { ROLES } from '#models/roles';
import { fold } from '#models/search';
import type { Columns } from '#models/sheets/columns';
import type { Sheet } from '#models/sheets/sheet';
import type { Pattern } from '#models/timetable';
import type { patternsApi } from '#models/timetable.api';
import { lockName } from '../data/locks';
import { insertPatterns, listPatterns } from '../data/patterns';
import { listTermCourses, type TermCourse } from '../data/term-courses';
import { readSheet } from '../providers/sheets/read-sheet';
import { CSV_TYPE, writeCsv } from '../providers/sheets/write-csv';
import { audit } from './audit';
import { findWeeklyClashes } from './clashes';
import type { Context } from './context';
import { Download, type Handler } from './handlers';
import { commit, tell } from './transaction';
import { reschedule, scheduleClasses, spanWithin } from './weekly-classes';

const DAY_WORDS = Object.fromEntries(
  WEEKDAYS.map((name) => [
    name,
    [`${name}s`, ...[2, 3, 4, 5].map((length) => name.slice(0, length)), `${name.slice(0, 3)}s`],
  ]),
);

const COLUMNS = {
  course: {
    type: 'code',
    required: true,
    synonyms: ['course code', 'code', 'module', 'module code', 'class', 'section'],
  },
  term: { synonyms: ['semester', 'term name'] },
  day: { type: 'choice', required: true, words: DAY_WORDS, synonyms: ['weekday', 'day of week', 'day of the week'] },
  start: { type: 'time', required: true, synonyms: ['start time', 'starts', 'begins', 'time from'] },
  end: { type: 'time', required: true, synonyms: ['end time', 'ends', 'finish', 'time to'] },
  room: { type: 'code', rule: text(60), synonyms: ['location', 'venue', 'classroom', 'hall'] },
  firstDay: { type: 'date', synonyms: ['start date', 'first date', 'from date', 'from'] },
  lastDay: { type: 'date', synonyms: ['end date', 'last date', 'to date', 'until', 'to'] },
} satisfies Columns;

type TimetableSheet = Sheet<keyof typeof COLUMNS>;
type NewPattern = Omit<Pattern, 'id'>;

const MOST_WARNINGS = 100;

const slotOf = ({ courseId, weekday, startTime }: NewPattern): string => `${courseId} ${weekday} ${startTime}`;
const sameSlot = (a: NewPattern, b: NewPattern): boolean => slotOf(a) === slotOf(b) && a.from <= b.to && b.from <= a.to;

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return groups;
}

/** Without a term, a code means the course of that code in the only term that has not ended. */
function courseFor(
  sameCode: TermCourse[],
  { course, term }: { course: string; term: string },
  today: string,
): TermCourse | string {
  const open = sameCode.filter(({ termEnd }) => termEnd >= today);
  const [match, another] = term
    ? sameCode.filter(({ termName }) => fold(termName) === fold(term))
    : open.length > 0
      ? open
      : sameCode;
  if (!match) return `There is no course ${course}${term ? ` in ${term}` : ''}.`;
  return another ? `${course} runs in both ${match.termName} and ${another.termName}. Add a term column.` : match;
}

function readPatterns(
  sheet: TimetableSheet,
  courses: TermCourse[],
  today: string,
): { row: number; code: string; pattern: NewPattern }[] {
  const byCode = groupBy(courses, (course) => course.codeKey);
  return sheet.rows.flatMap((line) => {
    const { cells } = line;
    const reject = (key: keyof typeof COLUMNS, message: string): [] => (sheet.reject(line, key, message), []);
    const course = courseFor(byCode.get(codeKey(cells.course)) ?? [], cells, today);
    if (typeof course === 'string') return reject('course', course);
    if (cells.start >= cells.end)
      return reject('end', `The class ends at ${cells.end}, which is not after ${cells.start}.`);
    try {
      const span = spanWithin(course, { from: cells.firstDay || null, to: cells.lastDay || null });
      const weekday = WEEKDAYS.findIndex((name) => name === cells.day) + 1;
      const pattern = {
        courseId: course.id,
        weekday,
        startTime: cells.start,
        endTime: cells.end,
        room: cells.room || null,
        ...span,
      };
      return [{ row: line.row, code: course.code, pattern }];
    } catch (error) {
      if (error instanceof Refusal) return reject('lastDay', error.message);
      throw error;
    }
  });
}

async function planImport(
  context: Context,
  sheet: TimetableSheet,
  apply: boolean,
): Promise<{ report: ImportReport; added: NewPattern[]; edits: [Pattern, Pattern][] }> {
  const courses = await listTermCourses(context.db);
  const rows = readPatterns(sheet, courses, context.today);
  const existing = await listPatterns(context.db, { courseIds: courses.map(({ id }) => id) });
  const stored = groupBy(existing, slotOf);
  const seen = new Map<string, typeof rows>();
  const added: NewPattern[] = [];
  const edits: [Pattern, Pattern][] = [];
  const changes: Problem[] = [];
  const touched: typeof rows = [];
  let unchanged = 0;

  for (const line of rows) {
    const { row, code, pattern } = line;
    const earlier = seen.get(slotOf(pattern)) ?? [];
    const twin = earlier.find((other) => sameSlot(other.pattern, pattern));
    const before = stored.get(slotOf(pattern))?.find((other) => sameSlot(other, pattern));
    if (twin) {
      sheet.problems.push({ row, message: `${code} is already at this time in row ${twin.row}.` });
      continue;
    }
    seen.set(slotOf(pattern), [...earlier, line]);
    const differing =
      before && (['endTime', 'room', 'from', 'to'] as const).filter((field) => before[field] !== pattern[field]);
    if (differing?.length === 0) unchanged++;
    else touched.push(line);
    if (!before) added.push(pattern);
    else if (differing?.length) {
      edits.push([before, { ...pattern, id: before.id }]);
      changes.push({
        row,
        message: `${code}: ${differing.map((field) => `${before[field] ?? 'no room'} becomes ${pattern[field] ?? 'no room'}`).join('; ')}.`,
      });
    }
  }

  const edited = new Set(edits.map(([{ id }]) => id));
  const all = [...existing.filter(({ id }) => !edited.has(id)), ...touched.map(({ pattern }) => pattern)];
  const clashes = await findWeeklyClashes(
    context,
    touched.map(({ pattern }) => pattern),
    all,
    new Map(courses.map(({ id, code }) => [id, code])),
  );
  const warnings = touched.flatMap(({ row, code }, index) =>
    (clashes[index] ?? []).map(({ message }) => `Row ${row} (${code}) clashes: ${message}`),
  );
  const notes = [...sheet.notes, ...warnings.slice(0, MOST_WARNINGS)];
  if (warnings.length > MOST_WARNINGS) notes.push(`There are ${warnings.length - MOST_WARNINGS} more clashes.`);
  const report = reportOf(
    apply,
    { created: added.length, updated: edits.length, unchanged },
    { problems: sheet.problems, changes, notes },
  );
  return { report, added, edits };
}

export const importTimetable: Handler<typeof patternsApi.import> = {
  async staged(context, { apply }) {
    const sheet = await readSheet(await buffer((await context.http.upload()).stream), COLUMNS);
    if (!apply) return (await planImport(context, sheet, apply)).report;
    return commit(context, async (tx) => {
      await lockName(tx.db, 'timetable import');
      const { report, added, edits } = await planImport(tx, sheet, apply);
      for (const [before, after] of edits) await reschedule(tx, before, after);
      await scheduleClasses(tx, await insertPatterns(tx.db, added));
      await audit(tx, {
        action: 'timetable.import',
        summary: `Imported the timetable: ${added.length} added, ${edits.length} changed`,
      });
      tell(tx, { roles: ROLES });
      return report;
    });
  },
};

export const timetableTemplate: Handler<typeof patternsApi.template> = async ({ db, today }) => {
  const courses = (await listTermCourses(db)).filter(({ termEnd, archived }) => termEnd >= today && !archived);
  const patterns = groupBy(
    await listPatterns(db, { courseIds: courses.map(({ id }) => id) }),
    ({ courseId }) => courseId,
  );
  const rows = courses.flatMap(
    ({ id, code, termName }) =>
      patterns
        .get(id)
        ?.map((weekly) => [
          code,
          termName,
          WEEKDAYS[weekly.weekday - 1] ?? '',
          weekly.startTime,
          weekly.endTime,
          weekly.room ?? '',
          weekly.from,
          weekly.to,
        ]) ?? [[code, termName, '', '', '', '', '', '']],
  );
  return new Download('timetable.csv', CSV_TYPE, writeCsv(Object.keys(COLUMNS), rows));
};
