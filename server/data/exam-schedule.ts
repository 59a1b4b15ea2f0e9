import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { Paper, ScheduledPaper } from '#models/exam';
import type { Db } from '../storage/database';
import { prepared } from '../storage/prepared';
import type { Tables } from '../storage/tables';
import { asPaper, concerns, selectPapers } from './papers';
import type { Viewer } from './scopes';

interface Span {
  userId: string;
  today: string;
  from: string;
  until: string;
}

type WithForm = Omit<Tables, 'examForms' | 'formPapers'> & {
  [Name in 'examForms' | 'formPapers']: Nullable<Tables[Name]>;
};

function withOwnForm(
  db: Db,
  userId: string,
): SelectQueryBuilder<WithForm, 'papers' | 'courses' | 'examForms' | 'formPapers', Paper> {
  return selectPapers(db)
    .leftJoin('examForms', (join) =>
      join.onRef('examForms.examId', '=', 'papers.examId').on('examForms.studentId', '=', userId),
    )
    .leftJoin('formPapers', (join) => join.onRef('formId', '=', 'examForms.id').onRef('paperId', '=', 'papers.id'));
}

const selectFor = (role: 'student' | 'faculty'): ((db: Db, span: Span) => Promise<ScheduledPaper[]>) =>
  prepared((db, { userId, today, from, until }: Span) =>
    withOwnForm(db, userId)
      .innerJoin('exams', 'exams.id', 'papers.examId')
      .select(['exams.name as examName', 'examForms.status as formStatus'])
      .where(concerns({ user: { id: userId, role }, today }))
      .where('exams.status', '<>', 'draft')
      .where('date', '>=', from)
      .where('date', '<', until)
      .$if(role === 'student', (query) =>
        query.where((eb) =>
          eb.or([
            eb('formId', 'is not', null).and('examForms.status', '<>', 'rejected'),
            eb('examForms.id', 'is', null).and('exams.status', '=', 'scheduled').and('retake', '=', false),
          ]),
        ),
      )
      .$narrowType<{ date: string }>(),
  );

const SELECT = { student: selectFor('student'), faculty: selectFor('faculty') };

/**
 * A person's papers that start from one instant and before another, in order. A student has those on their form or,
 * until they send one, the ordinary papers of their courses. Administrators have none.
 */
export async function papersBetween(
  { db, user, today }: Viewer,
  from: string,
  until: string,
): Promise<ScheduledPaper[]> {
  if (user.role === 'admin') return [];
  return (await SELECT[user.role](db, { userId: user.id, today, from, until })).map(asPaper);
}

/** Every paper of a student's courses, with their form for its exam, if any, and whether the paper is on it. */
export const papersAndForms = prepared((db, { userId, today }: Pick<Span, 'userId' | 'today'>) =>
  withOwnForm(db, userId)
    .clearSelect()
    .clearOrderBy()
    .select(['papers.id', 'papers.examId', 'papers.courseId', 'retake', 'examForms.status as formStatus', 'formId'])
    .where(concerns({ user: { id: userId, role: 'student' }, today })),
);

/** The papers of other exams that start between two instants, both included. */
export async function otherPapersBetween(db: Db, examId: string, from: string, to: string): Promise<Paper[]> {
  const papers = selectPapers(db).where('examId', '<>', examId).where('date', '>=', from).where('date', '<=', to);
  return (await papers.execute()).map(asPaper);
}
