import { groupBy } from '#models/group-by';
import { idsOf } from '#models/ids';
import { reportOf, type ImportReport } from '#models/import-report';
import { LIMITS } from '#models/limits';
import { ROLES } from '#models/roles';
import { sameWeeklySlot, type Pattern } from '#models/timetable';
import type { patternsApi } from '#models/timetable.api';
import { lockName } from '../../data/locks';
import { insertPatterns, listPatterns } from '../../data/patterns';
import { listTermCourses } from '../../data/term-courses';
import { readSheet } from '../../providers/sheets/read-sheet';
import { audit } from '../audit';
import { findWeeklyClashes } from './clashes';
import type { Context } from '../context';
import type { Handler } from '../handlers';
import { importInTurn } from '../imports/in-turn';
import { TIMETABLE_COLUMNS, timetableRows, type TimetableRow, type TimetableSheet } from './timetable-sheet';
import { commit, tell } from '../transaction';
import { reschedule, scheduleClasses } from './weekly-classes';

const MOST_WARNINGS = 100;
const EDITABLE = ['endTime', 'room', 'from', 'to'] as const;

/** A row that adds a weekly class, or changes `before`. */
type Step = TimetableRow & { before?: Pattern };

function withoutRepeats(sheet: TimetableSheet, rows: TimetableRow[]): TimetableRow[] {
  const byCourse = groupBy(rows, ({ pattern }) => pattern.courseId);
  return rows.filter((line) => {
    const first =
      byCourse.get(line.pattern.courseId)?.find(({ pattern }) => sameWeeklySlot(pattern, line.pattern)) ?? line;
    if (first !== line) sheet.reject(line, 'start', `${line.code} is already at this time in row ${first.row}.`);
    return first === line;
  });
}

async function planImport(
  context: Context,
  sheet: TimetableSheet,
  apply: boolean,
): Promise<{ steps: Step[]; report: ImportReport }> {
  const courses = await listTermCourses(context.db);
  const rows = withoutRepeats(sheet, timetableRows(sheet, courses, context.today));
  const existing = await listPatterns(context.db, { courseIds: idsOf(courses) });
  const stored = groupBy(existing, ({ courseId }) => courseId);

  const steps = rows.flatMap((line): Step[] => {
    const before = stored.get(line.pattern.courseId)?.find((pattern) => sameWeeklySlot(pattern, line.pattern));
    if (!before) return [line];
    const pattern = { ...before, ...line.given };
    const edits = EDITABLE.filter((field) => before[field] !== pattern[field]);
    if (edits.length === 0) return [];
    sheet.change(
      line,
      `${line.code}: ${edits.map((field) => `${before[field] ?? 'no room'} becomes ${pattern[field] ?? ''}`).join('; ')}.`,
    );
    return [{ ...line, pattern, before }];
  });

  const edited = new Set(steps.flatMap(({ before }) => before ?? []));
  const wanted = steps.map(({ pattern }) => pattern);
  const all = [...existing.filter((pattern) => !edited.has(pattern)), ...wanted];
  const clashes = await findWeeklyClashes(context, wanted, all, new Map(courses.map(({ id, code }) => [id, code])));
  const warnings = steps.flatMap(({ row, code }, index) =>
    (clashes[index] ?? []).map(({ message }) => `Row ${row} (${code}) clashes: ${message}`),
  );
  sheet.notes.push(...warnings.slice(0, MOST_WARNINGS));
  if (warnings.length > MOST_WARNINGS)
    sheet.notes.push(
      `There are ${clashes.length < steps.length ? 'at least ' : ''}${warnings.length - MOST_WARNINGS} more clashes.`,
    );

  const updated = steps.filter(({ before }) => before).length;
  return {
    steps,
    report: reportOf(apply, { created: steps.length - updated, updated, unchanged: rows.length - steps.length }, sheet),
  };
}

export const importTimetable: Handler<typeof patternsApi.import> = {
  staged: (context, { apply }) =>
    importInTurn(context, async (bytes) => {
      const sheet = await readSheet(bytes, TIMETABLE_COLUMNS, { mostRows: LIMITS.timetableRows });
      if (!apply) return (await planImport(context, sheet, apply)).report;
      return commit(context, async (tx) => {
        await lockName(tx.db, 'timetable import');
        const { steps, report } = await planImport(tx, sheet, apply);
        const changed = steps.flatMap(({ before, pattern }) =>
          before ? [{ before, after: { ...pattern, id: before.id } }] : [],
        );
        await reschedule(tx, changed);
        const added = steps.filter(({ before }) => !before).map(({ pattern }) => pattern);
        await scheduleClasses(tx, await insertPatterns(tx.db, added));
        await audit(tx, {
          action: 'timetable.import',
          summary: `Imported the timetable: ${report.created} added, ${report.updated} changed`,
        });
        tell(tx, { roles: ROLES });
        return report;
      });
    }),
};
