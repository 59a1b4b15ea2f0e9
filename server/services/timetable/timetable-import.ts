import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { reportOf, type ImportReport } from '#models/imports/import-report';
import { LIMITS } from '#models/base/limits';
import { ROLES } from '#models/access/roles';
import { sameWeeklySlot, type Pattern } from '#models/timetable/timetable';
import type { patternsApi } from '#models/timetable/timetable.api';
import { lockName } from '../../data/query/locks';
import { insertPatterns, listPatterns } from '../../data/timetable/patterns';
import { groupsOfCourses } from '../../data/courses/groups';
import { listTermCourses } from '../../data/courses/term-courses';
import { readSheet } from '../../providers/sheets/read-sheet';
import { audit } from '../engine/audit';
import type { Context } from '../engine/context';
import type { Handler } from '../engine/handlers';
import { importInTurn } from '../imports/in-turn';
import { describeChange } from '../imports/describe-change';
import { clashNotes } from './import-clashes';
import { TIMETABLE_COLUMNS, timetableRows, type TimetableRow, type TimetableSheet } from './timetable-sheet';
import { commit, tell } from '../engine/transaction';
import { announceNewSlot, reschedule, scheduleClasses } from './weekly-classes';

const EDITABLE = { endTime: 'end', room: 'room', from: 'first day', to: 'last day' } as const;

/** A row that adds a weekly class, or is about the stored one in `before`. */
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

/** Each stored class belongs to one row at most, so two rows can split it into parts of the term. */
function matchWithStored(sheet: TimetableSheet, rows: TimetableRow[], existing: Pattern[]): Step[] {
  const unlisted = groupBy(
    existing.toSorted((a, b) => a.from.localeCompare(b.from)),
    ({ courseId }) => courseId,
  );
  const steps = rows.map((line): Step => {
    const stored = unlisted.get(line.pattern.courseId) ?? [];
    const index = stored.findIndex((pattern) => sameWeeklySlot(pattern, line.pattern));
    const [before] = index < 0 ? [] : stored.splice(index, 1);
    return before ? { ...line, before, pattern: { ...before, ...line.given } } : line;
  });

  return steps.filter((step) => {
    const others: Pattern[] = unlisted.get(step.pattern.courseId) ?? [];
    const twin = others.find((other) => sameWeeklySlot(other, step.pattern));
    if (twin) {
      sheet.reject(step, 'start', `${step.code} already meets at this time from ${twin.from} to ${twin.to}.`);
    } else if (!step.before && others.length > 0) {
      const cure = 'To move a class to another day or time, change it on the course’s Classes tab';
      sheet.remark(step, `Some courses get a new weekly class, and also keep one that the file leaves out. ${cure}`);
    }
    return !twin;
  });
}

function editsOf({ before, pattern }: Step): string[] {
  const fields = Object.keys(EDITABLE) as (keyof typeof EDITABLE)[];
  return fields.map((field) => describeChange(EDITABLE[field], before?.[field], pattern[field])).filter(Boolean);
}

async function planImport(
  context: Context,
  sheet: TimetableSheet,
  apply: boolean,
): Promise<{ steps: Step[]; report: ImportReport }> {
  const courses = await listTermCourses(context.db);
  const existing = await listPatterns(context.db, { courseIds: idsOf(courses) });
  const groups = await groupsOfCourses(context.db, idsOf(courses));
  const rows = matchWithStored(
    sheet,
    withoutRepeats(sheet, timetableRows(sheet, courses, groups, context.today)),
    existing,
  );
  const steps = rows.filter((step) => editsOf(step).length > 0);
  for (const step of steps) if (step.before) sheet.change(step, `${step.code}: ${editsOf(step).join('; ')}`);

  const edited = new Set(steps.flatMap(({ before }) => before ?? []));
  const kept = existing.filter((pattern) => !edited.has(pattern));
  sheet.notes.push(...(await clashNotes(context, steps, kept, new Map(courses.map(({ id, code }) => [id, code])))));

  const updated = steps.filter(({ before }) => before).length;
  return {
    steps,
    report: reportOf(apply, { created: steps.length - updated, updated, unchanged: rows.length - steps.length }, sheet),
  };
}

export const importTimetable: Handler<typeof patternsApi.import> = {
  staged: (context, { apply, columns }) =>
    importInTurn(context, async (bytes) => {
      const sheet = await readSheet(bytes, TIMETABLE_COLUMNS, { matching: columns, mostRows: LIMITS.timetableRows });
      if (!apply) return (await planImport(context, sheet, apply)).report;
      return commit(context, async (tx) => {
        await lockName(tx.db, 'timetable import');
        const { steps, report } = await planImport(tx, sheet, apply);
        if (steps.length === 0) return report;
        const changed = steps.flatMap(({ code, before, pattern }) =>
          before ? [{ code, before, after: { ...pattern, id: before.id } }] : [],
        );
        await reschedule(tx, changed);
        for (const change of changed) await announceNewSlot(tx, change.code, change);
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
