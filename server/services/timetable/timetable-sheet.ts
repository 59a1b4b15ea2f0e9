import { codeKey } from '#models/courses/course';
import { WEEKDAYS } from '#models/base/days';
import { text } from '#models/base/fields';
import { groupBy } from '#models/base/group-by';
import { idsOf, mapById } from '#models/base/ids';
import { Refusal } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { Unreadable } from '#models/sheets/cells';
import type { Columns } from '#models/sheets/columns';
import { readWeekdays, writeTime } from '#models/sheets/dates';
import type { Sheet } from '#models/sheets/sheet';
import { endingTime, type Pattern } from '#models/timetable/timetable';
import type { patternsApi } from '#models/timetable/timetable.api';
import { groupsOfCourses, type GroupRow } from '../../data/courses/groups';
import { listPatterns } from '../../data/timetable/patterns';
import { listTermCourses, type TermCourse } from '../../data/courses/term-courses';
import { writeCsv } from '../../providers/sheets/write-csv';
import { csvDownload, type Handler } from '../engine/handlers';
import { archivedMessage } from '../imports/courses';
import { spanWithin } from './weekly-classes';

export const TIMETABLE_COLUMNS = {
  course: { required: true, synonyms: ['course code', 'code', 'module', 'module code', 'class', 'section'] },
  term: { synonyms: ['semester', 'term name'] },
  day: { required: 'heading', synonyms: ['days', 'weekday', 'day of week', 'day of the week'] },
  start: { type: 'time', required: 'heading', synonyms: ['start time', 'starts', 'begins', 'time from'] },
  end: { type: 'time', required: 'heading', synonyms: ['end time', 'ends', 'finish', 'time to'] },
  // Not a `code`, which would refuse room 1.105 as a number that a spreadsheet has reformatted.
  room: {
    words: { '': ['-', 'n/a', 'none', 'tba', 'tbc'] },
    rule: text(80),
    synonyms: ['location', 'venue', 'classroom', 'hall'],
  },
  firstDay: { type: 'date', synonyms: ['start date', 'first date', 'from date', 'from'] },
  lastDay: { type: 'date', synonyms: ['end date', 'last date', 'to date', 'until', 'to'] },
  group: { synonyms: ['group name', 'lab batch'] },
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
  const [match, another] = sameCode.filter(({ termName, termEnd }) =>
    term ? fold(termName) === fold(term) : termEnd >= today,
  );
  if (another) return `${course} runs in both ${match?.termName} and ${another.termName}. Add a term column.`;
  if (match) return match.archived ? archivedMessage(match) : match;
  if (term) return `There is no course ${course} in ${term}.`;
  return sameCode.length > 0 ? `${course} runs only in terms that have ended.` : `There is no course ${course}.`;
}

/** The usable rows. The others are added to the sheet's problems. */
export function timetableRows(
  sheet: TimetableSheet,
  courses: TermCourse[],
  groups: GroupRow[],
  today: string,
): TimetableRow[] {
  const groupsIn = groupBy(groups, ({ courseId }) => courseId);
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
    const group = groupsIn.get(course.id)?.find(({ name }) => fold(name) === fold(line.cells.group));
    if (line.cells.group && !group)
      return reject(
        'group',
        `${course.code} has no group called ${line.cells.group}. Make it on the course’s Groups tab.`,
      );
    const weekdays = readWeekdays(day);
    if (weekdays instanceof Unreadable) return reject('day', weekdays.message);
    if (startTime >= endingTime(endTime))
      return reject('end', `The class ends at ${endTime}, which is not after ${startTime}.`);

    const given = {
      endTime,
      ...(room && { room }),
      ...(firstDay && { from: firstDay }),
      ...(lastDay && { to: lastDay }),
    };

    try {
      const pattern = {
        courseId: course.id,
        groupId: group?.id ?? null,
        teacherId: group?.teacherId ?? null,
        startTime,
        room: null,
        ...given,
        ...spanWithin(course, given),
      };
      if (pattern.from < course.termStart || pattern.to > course.termEnd)
        sheet.remark(line, 'Some classes fall outside their course’s term');
      if (!line.cells.term) sheet.remark(line, `Rows that name no term are taken to mean ${course.termName}`);
      return weekdays.map((weekday) => ({ row: line.row, code: course.code, pattern: { ...pattern, weekday }, given }));
    } catch (error) {
      if (error instanceof Refusal) return reject('lastDay', error.message);
      throw error;
    }
  });
}

export const timetableTemplate: Handler<typeof patternsApi.template> = async ({ db, today }) => {
  const courses = (await listTermCourses(db)).filter(({ termEnd, archived }) => termEnd >= today && !archived);
  const patterns = groupBy(await listPatterns(db, { courseIds: idsOf(courses) }), ({ courseId }) => courseId);
  const groups = mapById(await groupsOfCourses(db, idsOf(courses)));
  const rows = courses.flatMap(
    ({ id, code, termName }) =>
      patterns
        .get(id)
        ?.map((weekly) => [
          code,
          termName,
          WEEKDAYS[weekly.weekday - 1] ?? '',
          writeTime(weekly.startTime),
          writeTime(weekly.endTime),
          weekly.room ?? '',
          weekly.from,
          weekly.to,
          groups.get(weekly.groupId ?? '')?.name ?? '',
        ]) ?? [[code, termName, '', '', '', '', '', '', '']],
  );
  return csvDownload('timetable', writeCsv(Object.keys(TIMETABLE_COLUMNS), rows));
};
