import { createHash } from 'node:crypto';
import { groupBy } from '#models/base/group-by';
import { mapById } from '#models/base/ids';
import { conflict } from '#models/base/refusal';
import type { RevisionPreview } from '#models/results/course-results.api';
import type { Mark } from '#models/results/mark';
import { resultOf } from '#models/results/rule/course-result';
import { paperKey } from '#models/results/rule/scheme';
import { namedStudents } from '../../../data/exams/sitters';
import type { CourseMarks } from '../../../data/results/course-marks';
import type { Sheet, StoredResult } from '../../../data/results/stored-results';
import type { Db } from '../../../storage/database';
import { audit } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import { notify } from '../../engine/notify';
import { changesBetween, describeResult, isVisible, saveChanges, type Change } from './changes';
import type { Moment } from './layout';
import { allAttempts, headingOf, MADE_F } from './work-out';

const MOST_SHOWN = 500;

export interface Revision {
  changes: Change[];
  obstacles: string[];
}

/** The course's results as today's records and rules would give them. */
export function recalculated(course: CourseMarks, moment: Moment): Revision {
  const published = course.papers.filter(({ status }) => status === 'published');
  const own = course.stored.filter(({ sheet }) => !sheet.resit);
  const hasFinal = published.some(({ kind, retake }) => kind === 'final' && !retake);
  // 1.0.0 gave credit for a first exam while the course's next was still to come.
  const wasEarly =
    own.every(({ sheet }) => sheet.carriedOver) &&
    course.papers.some((paper) => !paper.retake && !published.includes(paper));
  const wasDirect = own.some(({ sheet }) => sheet.examId === null);
  const { results, obstacles } = allAttempts(course, published, (hasFinal || wasDirect) && !wasEarly, moment);
  return { changes: changesBetween(course.stored, results), obstacles };
}

/** The stored results under the course's present subject and credits, and otherwise as they are. */
export function reheaded(course: CourseMarks): Revision {
  const sheets = new Map<Sheet, Sheet>(
    course.stored.map(({ sheet }) => [sheet, { ...sheet, ...headingOf(course), id: undefined }]),
  );
  const changes = course.stored.map((before) => ({
    studentId: before.studentId,
    before,
    after: { ...before, sheet: sheets.get(before.sheet) ?? before.sheet },
  }));
  return { changes, obstacles: [] };
}

/** A student's stored attempts with one mark changed, and nothing else that has been edited since. */
export function withMark(stored: readonly StoredResult[], paperId: string, mark: Mark): Revision {
  const changes = stored.flatMap((before) => {
    const index = before.sheet.scheme.pieces.findIndex(({ key }) => key === paperKey(paperId));
    if (index < 0 || (before.entries[index] === null && before.sheet.scheme.pieces[index]?.source === 'interim'))
      return [];
    const entries = before.entries.with(index, mark);
    const verdict = resultOf(before.sheet.scheme, entries, before.hadLeft);
    if (!verdict) return [];
    const staysF = before.reason === 'made-f' && verdict.outcome === 'incomplete';
    return {
      studentId: before.studentId,
      before,
      after: { ...before, entries, note: null, ...(staysF ? MADE_F : verdict) },
    };
  });
  return { changes, obstacles: [] };
}

function digestOf(visible: readonly Change[]): string {
  const lines = visible.map(
    ({ studentId, before, after }) => `${studentId} ${describeResult(before)} ${describeResult(after)}`,
  );
  return createHash('sha256').update(lines.sort().join('\n')).digest('base64url');
}

export async function previewOf(db: Db, { changes, obstacles }: Revision): Promise<RevisionPreview> {
  const visible = changes.filter(isVisible);
  const first = visible.slice(0, MOST_SHOWN);
  const students = mapById(
    await namedStudents(
      db,
      first.map(({ studentId }) => studentId),
    ),
  );
  const shown = (result: StoredResult | undefined): RevisionPreview['items'][number]['after'] =>
    result
      ? { ...result, credits: result.sheet.credits, subject: `${result.sheet.subjectCode} ${result.sheet.courseTitle}` }
      : null;
  const items = first.map(({ studentId, before, after }) => {
    const { courseCode = '', examName = null } = (after ?? before)?.sheet ?? {};
    const { name = '', studentNo = null } = students.get(studentId) ?? {};
    return {
      studentId,
      studentName: name,
      studentNo,
      courseCode,
      examName,
      before: shown(before),
      after: shown(after),
    };
  });
  items.sort((a, b) => a.courseCode.localeCompare(b.courseCode) || a.studentName.localeCompare(b.studentName));
  return { obstacles, items, total: visible.length, seen: digestOf(visible) };
}

export function auditChanges(tx: Tx, changes: readonly Change[], reason: string): Promise<void> {
  const entries = changes.filter(isVisible).map(({ studentId, before, after }) => ({
    action: 'result.revise' as const,
    recordId: (after ?? before)?.sheet.courseId ?? undefined,
    personId: studentId,
    summary: `Revised a result in ${(after ?? before)?.sheet.courseCode}`,
    details: { from: describeResult(before), to: describeResult(after), reason },
  }));
  return audit(tx, entries);
}

/** Stores and audits it, and tells its students and lecturers. Gives the number of results that differ. */
export async function applyRevision(
  tx: Tx,
  { changes, obstacles }: Revision,
  reason: string,
  seen?: string,
): Promise<number> {
  if (obstacles.length > 0) throw conflict('not_ready', obstacles.join(' '));
  const visible = changes.filter(isVisible);
  if (seen && seen !== digestOf(visible))
    throw conflict('stale', 'The records have changed since the preview. Look at it again.');
  await saveChanges(tx, changes, reason);
  await auditChanges(tx, visible, reason);
  for (const [courseId, own] of groupBy(visible, ({ before, after }) => (after ?? before)?.sheet.courseId)) {
    const { courseCode, courseTitle } = (own[0].after ?? own[0].before)?.sheet ?? {};
    const notice = { topic: 'results', body: reason } as const;
    const userIds = [...new Set(own.map(({ studentId }) => studentId))];
    await notify(tx, {
      ...notice,
      to: { userIds },
      title: `Your result in ${courseCode} ${courseTitle} has been revised`,
      link: `/results/courses/${courseId}`,
    });
    if (courseId)
      await notify(tx, {
        ...notice,
        to: { courseId, only: 'faculty' },
        title: `Results in ${courseCode} have been revised`,
        link: `/courses/${courseId}/gradebook`,
      });
  }
  return visible.length;
}
