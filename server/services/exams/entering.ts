import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import type { Exam, Paper } from '#models/exams/exam';
import { registerStudents } from '../../data/exams/exam-registration';
import { keepSittersUntil } from '../../data/exams/leavers';
import { setPaperFacts } from '../../data/exams/papers';
import { studentsWithForms } from '../../data/exams/sitters';
import { coursesSatIn } from '../../data/fees/holds';
import type { Tx } from '../engine/context';
import { dateIn, instantAt } from '../engine/time';
import { holdsOfMany } from '../fees/holds/holds';
import { entitledSitters, papersByStudent } from './sitters';

/** A hold is on the form, so it stops nobody whose form is accepted already, nor an interim exam, which enters all. */
async function heldAmong(tx: Tx, exam: Exam, papers: Paper[], studentIds: string[]): Promise<string[]> {
  if (exam.kind === 'interim') return [];
  const courseIds = await coursesSatIn(tx.db, idsOf(papers));
  const holds = await holdsOfMany(tx, studentIds, { on: 'exam-form', courseIds });
  const accepted = await studentsWithForms(tx.db, exam.id, 'accepted');
  return [...holds.keys()].filter((id) => !accepted.has(id));
}

/** Accepts each student for those of the papers that they may sit, unless their form is rejected or on hold. */
export async function enterEveryone(
  tx: Tx,
  exam: Exam,
  papers: Paper[],
): Promise<{ changed: string[]; leftRejected: number; leftOnHold: number }> {
  const entitled = papersByStudent(papers, await entitledSitters(tx, papers));
  const everyone = entitled.size;
  for (const studentId of await studentsWithForms(tx.db, exam.id, 'rejected')) entitled.delete(studentId);
  const leftRejected = everyone - entitled.size;
  const held = await heldAmong(tx, exam, papers, [...entitled.keys()]);
  for (const studentId of held) entitled.delete(studentId);
  return { changed: await registerStudents(tx, exam.id, entitled), leftRejected, leftOnHold: held.length };
}

/** Whoever was enrolled on a paper's day stays its candidate, even if they leave before it is marked. */
export async function noteDaysSat({ db, institution }: Tx, papers: Paper[]): Promise<void> {
  for (const [satOn, own] of groupBy(papers, ({ date }) => date && dateIn(institution.timeZone, date)))
    await setPaperFacts(db, idsOf(own), { satOn });
}

/** Call it after students leave a course. Leaving at once ends it yesterday, which would undo a final sat this morning. */
export function keepTodaysSitters(tx: Tx, courseId: string, studentIds: string[]): Promise<void> {
  const hours = { from: instantAt(tx.institution.timeZone, tx.today), to: tx.now };
  return keepSittersUntil(tx.db, tx.today, { courseId, studentIds }, hours);
}
