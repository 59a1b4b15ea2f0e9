import { addDays } from '#models/base/days';
import type { Db } from '../../storage/database';

/** Makes today the last day, in place of yesterday, for those who were accepted for a final paper in these hours. */
export async function keepSittersUntil(
  db: Db,
  today: string,
  { courseId, studentIds }: { courseId: string; studentIds: string[] },
  { from, to }: { from: string; to: string },
): Promise<void> {
  const sitters = db
    .selectFrom('papers')
    .innerJoin('exams', 'exams.id', 'papers.examId')
    .innerJoin('formPapers', 'formPapers.paperId', 'papers.id')
    .innerJoin('examForms', 'examForms.id', 'formPapers.formId')
    .select('examForms.studentId')
    .where((eb) => eb.and({ 'papers.courseId': courseId, 'exams.kind': 'final', 'examForms.status': 'accepted' }))
    .where('exams.status', 'in', ['scheduled', 'evaluating'])
    .where((eb) => eb.between('papers.date', from, to));
  await db
    .updateTable('enrolments')
    .set({ to: today })
    .where((eb) => eb.and({ courseId, to: addDays(today, -1) }))
    .where('studentId', 'in', studentIds)
    .where('studentId', 'in', sitters)
    .execute();
}
