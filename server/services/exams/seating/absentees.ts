import { groupBy } from '#models/base/group-by';
import { found } from '#models/base/refusal';
import type { Exam } from '#models/exams/exam';
import { markOf } from '#models/results/mark';
import { dutiesIn } from '../../../data/exams/seating/invigilators';
import { forgetPrints } from '../../../data/exams/seating/prints';
import { absenteesOf, seatKey } from '../../../data/exams/seating/seats';
import { lockRow } from '../../../data/query/locks';
import { findTaughtPaper } from '../../../data/results/marked-papers';
import { candidatesAmong } from '../../../data/results/marks';
import type { Tx } from '../../engine/context';
import { tell } from '../../engine/transaction';
import { storeMarks, type NewMark } from '../../results/marking';
import { announceDuties } from './staffing';
import { followSeating } from './follow';

/**
 * Puts AB in the blank marks of absentees, and takes it from those who were there after all. A mark that a lecturer has
 * entered is never replaced: the seats of absentees who have one are given back.
 */
export async function enterAbsences(
  outer: Tx,
  seats: { paperId: string; studentId: string; isAbsent: boolean }[],
): Promise<Set<string>> {
  // An invigilator need not teach the paper.
  const tx: Tx = { ...outer, reach: 'campus', tags: ['marks'] };
  const alreadyMarked = new Set<string>();
  for (const [paperId, own] of [...groupBy(seats, (seat) => seat.paperId)].sort(([a], [b]) => Number(a) - Number(b))) {
    await lockRow(tx.db, 'papers', paperId);
    const absent = new Map(own.map(({ studentId, isAbsent }) => [studentId, isAbsent]));
    const marks = (await candidatesAmong(tx.db, tx.today, paperId, [...absent.keys()])).flatMap(
      (candidate): NewMark[] => {
        const [mark, { studentId }] = [markOf(candidate), candidate];
        if (!absent.get(studentId)) return mark === 'AB' ? [{ candidate, to: null }] : [];
        if (typeof mark === 'number') alreadyMarked.add(seatKey({ paperId, studentId }));
        return mark === null ? [{ candidate, to: 'AB' }] : [];
      },
    );
    await storeMarks(tx, found(await findTaughtPaper(tx, paperId), 'paper'), marks, 'save');
    tell(tx, 'overseers');
  }
  return alreadyMarked;
}

/** Call it once an exam has its new status. Invigilators hear of a draft only now, and marks exist only once marking starts. */
export async function followExamStatus(tx: Tx, exam: Exam): Promise<void> {
  if (exam.status === 'scheduled') {
    await announceDuties(tx, exam, [], await dutiesIn(tx.db, { examId: exam.id }));
    await followSeating(tx, exam);
  }
  if (exam.status === 'published') await forgetPrints(tx.db, [exam.id]);
  if (exam.status !== 'evaluating') return;
  const absentees = await absenteesOf(tx.db, exam.id);
  await enterAbsences(
    tx,
    absentees.map((seat) => ({ ...seat, isAbsent: true })),
  );
}
