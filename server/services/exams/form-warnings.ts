import { can } from '#models/access/who';
import { standingOf, thresholdOf } from '#models/attendance/attendance';
import type { Exam, FormWarnings } from '#models/exams/exam';
import { overdueFees } from '../../data/fees/balances';
import { inChunks } from '../../data/query/bulk';
import { attendanceWithAbsences, examinedCodes } from '../../data/exams/sitters';
import type { Context } from '../engine/context';

const STUDENTS_AT_A_TIME = 2_000;

export const noWarnings = (): FormWarnings => ({ lowAttendance: [], hasOverdueFees: false, overdueFees: null });

/** The warnings of those among these students who have any. */
export async function warningsFor(
  { db, today, institution, user }: Context,
  exam: Exam,
  studentIds: string[],
): Promise<Map<string, FormWarnings>> {
  const warnings = new Map<string, FormWarnings>();
  const of = (studentId: string): FormWarnings => {
    const own = warnings.get(studentId) ?? noWarnings();
    warnings.set(studentId, own);
    return own;
  };
  const low: { studentId: string; courseId: string; percent: number }[] = [];
  await inChunks(
    studentIds,
    async (chunk) => {
      for (const course of await attendanceWithAbsences(db, today, chunk)) {
        const { flagged, percent } = standingOf(course, thresholdOf(institution));
        if (flagged) low.push({ ...course, percent: percent ?? 0 });
      }
      for (const [studentId, overdue] of await overdueFees(db, chunk, today)) {
        const maySeeAmount = user.id === studentId || can(user, ['desk']);
        Object.assign(of(studentId), { hasOverdueFees: true, overdueFees: maySeeAmount ? overdue : null });
      }
    },
    STUDENTS_AT_A_TIME,
  );
  const codes = await examinedCodes(db, exam.id, [...new Set(low.map(({ courseId }) => courseId))]);
  for (const course of low.sort((a, b) => a.percent - b.percent)) {
    const courseCode = codes.get(course.courseId);
    if (courseCode) of(course.studentId).lowAttendance.push({ ...course, courseCode });
  }
  return warnings;
}
