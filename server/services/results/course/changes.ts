import { groupBy } from '#models/base/group-by';
import { describeVerdict } from '#models/results/rule/outcome';
import { lockName } from '../../../data/query/locks';
import {
  deleteEmptySheets,
  deleteResults,
  insertResults,
  type StoredResult,
} from '../../../data/results/stored-results';
import type { SystemTx } from '../../engine/context';
import { earnsCredit } from '#models/results/academic-record';
import { tellOfFailedPrerequisites } from '../../programmes/registration/prerequisites';

/** One attempt that is made, replaced or withdrawn. */
export interface Change {
  studentId: string;
  before?: StoredResult;
  after?: StoredResult;
}

/** Two exams of one course may be published at once, so whatever stores results takes turns. Lock any exam first. */
export function lockResults({ db }: SystemTx): Promise<void> {
  return lockName(db, 'course results');
}

const LIKENESSES: ((a: StoredResult, b: StoredResult) => boolean)[] = [
  (a, b) => a.sheet.examId === b.sheet.examId && a.sheet.resit === b.sheet.resit,
  (a, b) => a.sheet.examId === b.sheet.examId,
  (a, b) => !a.sheet.resit && !b.sheet.resit,
];

/** Pairs each new attempt with the stored one that it replaces. */
export function changesBetween(stored: readonly StoredResult[], fresh: readonly StoredResult[]): Change[] {
  const changes: Change[] = fresh.map((after) => ({ studentId: after.studentId, after }));
  const unpaired = groupBy(stored, ({ studentId }) => studentId);
  for (const isAlike of stored.length > 0 ? LIKENESSES : []) {
    for (const change of changes) {
      const { after, before, studentId } = change;
      const own: StoredResult[] = unpaired.get(studentId) ?? [];
      const index = after && !before ? own.findLastIndex((each) => isAlike(each, after)) : -1;
      if (index >= 0) change.before = own.splice(index, 1)[0];
    }
  }
  return changes.concat([...unpaired.values()].flat().map((before) => ({ studentId: before.studentId, before })));
}

/** All that a student and a transcript show of a result. */
export function describeResult(result: StoredResult | undefined): string {
  if (!result) return 'none';
  const { subjectCode, courseTitle, credits } = result.sheet;
  return `${subjectCode} ${courseTitle}, ${credits} credits: ${describeVerdict(result)}`;
}

/** Otherwise only its working is renewed, and nobody need be told. */
export function isVisible({ before, after }: Change): boolean {
  if (!before || !after) return true;
  const [was, now] = [before.sheet, after.sheet];
  const isSameSubject =
    was.subjectCode === now.subjectCode && was.courseTitle === now.courseTitle && was.credits === now.credits;
  const isSameMark = after.outcome !== 'graded' || before.percent === after.percent;
  return !(isSameSubject && isSameMark && before.outcome === after.outcome && before.grade === after.grade);
}

/** The one way by which a stored result is made, revised or withdrawn. The caller holds `lockResults`. */
export async function saveChanges(tx: SystemTx, changes: readonly Change[], revisionReason: string): Promise<void> {
  const replaced = changes.flatMap(({ before }) => before ?? []);
  const made = changes.flatMap(({ after }) => after ?? []);
  for (const change of changes) {
    const { before, after } = change;
    if (!before || !after) continue;
    after.revisedFrom = isVisible(change) ? describeVerdict(before) : before.revisedFrom;
    after.revisionReason = isVisible(change) ? revisionReason : before.revisionReason;
  }
  await deleteResults(tx.db, replaced);
  await insertResults(tx.db, made);
  const unearned = made.filter((result) => !earnsCredit(result));
  await tellOfFailedPrerequisites(
    tx,
    unearned.map(({ studentId, sheet }) => ({ studentId, subjectId: sheet.subjectId })),
  );
  if (replaced.length > 0)
    await deleteEmptySheets(tx.db, [...new Set(replaced.flatMap(({ sheet }) => sheet.id ?? []))]);
}
