import { codeKey } from '#models/course';
import { WEEKDAYS } from '#models/days';
import { text } from '#models/fields';
import { groupBy } from '#models/group-by';
import { idsOf } from '#models/ids';
import { Refusal } from '#models/refusal';
import { fold } from '#models/search';
import type { Columns } from '#models/sheets/columns';
import type { Sheet } from '#models/sheets/sheet';
import type { Pattern } from '#models/timetable';
import type { patternsApi } from '#models/timetable.api';
import { listPatterns } from '../../data/patterns';
import { listTermCourses, type TermCourse } from '../../data/term-courses';
import { writeCsv } from '../../providers/sheets/write-csv';
import { csvDownload, type Handler } from '../handlers';
import { archivedMessage } from '../imports/courses';
import { spanWithin } from './weekly-classes';

const DAY_WORDS = Object.fromEntries(
  WEEKDAYS.map((name) => [
    name,
    [`${name}s`, ...[2, 3, 4, 5].map((length) => name.slice(0, length)), `${name.slice(0, 3)}s`],
  ]),
);

export const TIMETABLE_COLUMNS = {
  course: {
    type: 'code',
    required: true,
    synonyms: ['course code', 'code', 'module', 'module code', 'class', 'section'],
  },
  term: { synonyms: ['semester', 'term name'] },
  day: {
    type: 'choice',
    required: 'heading',
    words: DAY_WORDS,
    synonyms: ['weekday', 'day of week', 'day of the week'],
  },
  start: { type: 'time', required: 'heading', synonyms: ['start time', 'starts', 'begins', 'time from'] },
  end: { type: 'time', required: 'heading', synonyms: ['end time', 'ends', 'finish', 'time to'] },
  room: { type: 'code', rule: text(60), synonyms: ['location', 'venue', 'classroom', 'hall'] },
  firstDay: { type: 'date', synonyms: ['start date', 'first date', 'from date', 'from'] },
  lastDay: { type: 'date', synonyms: ['end date', 'last date', 'to date', 'until', 'to'] },
} satisfies Columns;

type Heading = keyof typeof TIMETABLE_COLUMNS;
export type TimetableSheet = Sheet<Heading>;

export interface TimetableRow {
  row: number;
  code: string;
  /** With the term's dates where the row gives none. */
  pattern: Omit<Pattern, 'id'>;
  /** Only what the row spells out, so that a blank cell erases nothing. */
  given: Partial<Pattern>;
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

/** The usable rows. The others are added to the sheet's problems. */
export function timetableRows(sheet: TimetableSheet, courses: TermCourse[], today: string): TimetableRow[] {
  const byCode = groupBy(courses, (course) => course.codeKey);
  return sheet.rows.flatMap((line) => {
    const { day, start: startTime, end: endTime, room, firstDay, lastDay } = line.cells;
    const reject = (heading: Heading, message: string): [] => {
      sheet.reject(line, heading, message);
      return [];
    };
    const blank = (['day', 'start', 'end'] as const).filter((heading) => !line.cells[heading]);
    // The template lists every course, and some may be left without a class.
    if (blank.length === 3) return [];
    if (blank[0]) return reject(blank[0], `The ${blank[0]} is missing.`);
    const course = courseFor(byCode.get(codeKey(line.cells.course)) ?? [], line.cells, today);
    if (typeof course === 'string') return reject('course', course);
    if (course.archived) return reject('course', archivedMessage(course));
    if (startTime >= endTime) return reject('end', `The class ends at ${endTime}, which is not after ${startTime}.`);

    const given = {
      endTime,
      ...(room && { room }),
      ...(firstDay && { from: firstDay }),
      ...(lastDay && { to: lastDay }),
    };
    const weekday = WEEKDAYS.findIndex((name) => name === day) + 1;
    try {
      const pattern = { courseId: course.id, weekday, startTime, room: null, ...given, ...spanWithin(course, given) };
      if (pattern.from < course.termStart || pattern.to > course.termEnd)
        sheet.remark(line, 'Some classes fall outside their course’s term');
      return [{ row: line.row, code: course.code, pattern, given }];
    } catch (error) {
      if (error instanceof Refusal) return reject('lastDay', error.message);
      throw error;
    }
  });
}

export const timetableTemplate: Handler<typeof patternsApi.template> = async ({ db, today }) => {
  const courses = (await listTermCourses(db)).filter(({ termEnd, archived }) => termEnd >= today && !archived);
  const patterns = groupBy(await listPatterns(db, { courseIds: idsOf(courses) }), ({ courseId }) => courseId);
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
  return csvDownload('timetable', writeCsv(Object.keys(TIMETABLE_COLUMNS), rows));
};
