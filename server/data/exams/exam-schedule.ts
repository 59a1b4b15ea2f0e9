import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { Paper, ScheduledPaper } from '#models/exams/exam';
import { LIMITS } from '#models/base/limits';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { asPaper, concerns, inSeatedRoom, seatedRoom, selectPapers, type StoredPaper } from './papers';
import { preparedForViewer } from '../query/prepared-for-viewer';
import type { Viewer } from '../query/scopes';

type WithForm = Omit<Tables, 'examForms' | 'formPapers'> & {
  [Name in 'examForms' | 'formPapers']: Nullable<Tables[Name]>;
};

function withOwnForm(
  db: Db,
  userId: string,
): SelectQueryBuilder<WithForm, 'papers' | 'courses' | 'examForms' | 'formPapers', StoredPaper> {
  return selectPapers(db)
    .leftJoin('examForms', (join) =>
      join.onRef('examForms.examId', '=', 'papers.examId').on('examForms.studentId', '=', userId),
    )
    .leftJoin('formPapers', (join) => join.onRef('formId', '=', 'examForms.id').onRef('paperId', '=', 'papers.id'));
}

const selectScheduled = preparedForViewer(
  (viewer, { from, until, limit }: { from: string; until: string; limit: number }) =>
    withOwnForm(viewer.db, viewer.user.id)
      .innerJoin('exams', 'exams.id', 'papers.examId')
      .select(['exams.name as examName', 'examForms.status as formStatus', seatedRoom(viewer)])
      .where(concerns(viewer))
      .where('exams.status', '<>', 'draft')
      .where('date', '>=', from)
      .where('date', '<', until)
      .$if(viewer.user.role === 'student', (query) =>
        query.where((eb) =>
          eb.or([
            eb('formId', 'is not', null).and('examForms.status', '<>', 'rejected'),
            eb('examForms.id', 'is', null).and('exams.status', '=', 'scheduled').and('retake', '=', false),
          ]),
        ),
      )
      .limit(limit)
      .$narrowType<{ date: string }>(),
);

/**
 * A person's papers that start from one instant and before another, in order. A student has those on their form or,
 * until they send one, the ordinary papers of their courses. Administrators have none.
 */
export async function papersBetween(viewer: Viewer, from: string, until: string): Promise<ScheduledPaper[]> {
  return (await selectScheduled(viewer, { from, until, limit: LIMITS.batchRows })).map(inSeatedRoom).map(asPaper);
}

/** The first of those papers after an instant. For an administrator, the college's next. */
export async function nextPaper(viewer: Viewer, from: string): Promise<ScheduledPaper | undefined> {
  return (await selectScheduled(viewer, { from, until: '9999', limit: 1 })).map(inSeatedRoom).map(asPaper)[0];
}

/** Every paper of a student's courses, with their form for its exam, if any, and whether the paper is on it. */
export const papersAndForms = prepared((db, { userId, today }: { userId: string; today: string }) =>
  withOwnForm(db, userId)
    .clearSelect()
    .clearOrderBy()
    .select(['papers.id', 'papers.examId', 'papers.courseId', 'retake', 'examForms.status as formStatus', 'formId'])
    .where(concerns({ user: { id: userId, role: 'student' }, reach: 'own', today })),
);

/** The papers of other exams that start between two instants, both included. */
export async function otherPapersBetween(db: Db, examId: string, from: string, to: string): Promise<Paper[]> {
  const papers = selectPapers(db).where('examId', '<>', examId).where('date', '>=', from).where('date', '<=', to);
  return (await papers.execute()).map(asPaper);
}
