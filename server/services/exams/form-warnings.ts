import { standingOf } from '#models/attendance';
import type { Exam, FormWarnings } from '#models/exam';
import { overdueFees } from '../../data/balances';
import { inChunks } from '../../data/bulk';
import { attendanceOfSitters } from '../../data/sitters';
import type { SystemContext } from '../context';

export const noWarnings = (): FormWarnings => ({ lowAttendance: [], overdueFees: 0 });

/** The warnings of those among these students who have any. */
export async function warningsFor(
  { db, today }: SystemContext,
  exam: Exam,
  studentIds: string[],
): Promise<Map<string, FormWarnings>> {
  const warnings = new Map<string, FormWarnings>();
  const of = (studentId: string): FormWarnings => {
    const own = warnings.get(studentId) ?? noWarnings();
    warnings.set(studentId, own);
    return own;
  };
  await inChunks(studentIds, async (chunk) => {
    for (const course of await attendanceOfSitters(db, today, exam.id, chunk)) {
      const { flagged, percent } = standingOf(course);
      if (flagged) of(course.studentId).lowAttendance.push({ ...course, percent: percent ?? 0 });
    }
    for (const [studentId, overdue] of await overdueFees(db, chunk, today)) of(studentId).overdueFees = overdue;
  });
  return warnings;
}
