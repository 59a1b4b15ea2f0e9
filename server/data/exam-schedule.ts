import type { Paper, ScheduledPaper } from '#models/exam';
import type { Db } from '../storage/database';
import { prepared } from '../storage/prepared';
import { asPaper, concerns, selectPapers } from './papers';
import type { Viewer } from './scopes';

interface Span {
  userId: string;
  today: string;
  from: string;
  until: string;
}

const selectFor = (role: 'student' | 'faculty'): ((db: Db, span: Span) => Promise<ScheduledPaper[]>) =>
  prepared((db, { userId, today, from, until }: Span) =>
    selectPapers(db)
      .innerJoin('exams', 'exams.id', 'papers.examId')
      .leftJoin('examForms', (join) =>
        join.onRef('examForms.examId', '=', 'exams.id').on('examForms.studentId', '=', userId),
      )
      .leftJoin('formPapers', (join) => join.onRef('formId', '=', 'examForms.id').onRef('paperId', '=', 'papers.id'))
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

/** The papers of other exams that start between two instants, both included. */
export async function otherPapersBetween(db: Db, examId: string, from: string, to: string): Promise<Paper[]> {
  const papers = selectPapers(db).where('examId', '<>', examId).where('date', '>=', from).where('date', '<=', to);
  return (await papers.execute()).map(asPaper);
}
