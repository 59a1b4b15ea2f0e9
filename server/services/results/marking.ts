import { paperLabel } from '#models/exams/exam';
import { markOf, type Mark } from '#models/results/mark';
import type { GridRow, MarkedPaper } from '#models/results/marks.api';
import { counted } from '#models/base/plural';
import { conflict, found } from '#models/base/refusal';
import { lockRow, shareRow } from '../../data/query/locks';
import { findTaughtPaper, type TaughtPaper } from '../../data/results/marked-papers';
import { writeMarks } from '../../data/results/marks';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import { tell } from '../engine/transaction';

export interface NewMark {
  candidate: GridRow;
  to: Mark;
}

export function checkIsBeingMarked({ status }: MarkedPaper): void {
  if (status === 'published')
    throw conflict('published', 'These results are published. An administrator can record a revision.');
  if (status !== 'evaluating') throw conflict('not_evaluating', 'Marking has not started for this exam.');
}

/** Holds off the paper's other markers, and the exam's publication, until the transaction ends. */
export async function lockForMarking(tx: Tx, paperId: string): Promise<TaughtPaper> {
  await shareRow(tx.db, 'exams', found(await findTaughtPaper(tx, paperId), 'paper').examId);
  await lockRow(tx.db, 'papers', paperId);
  const paper = found(await findTaughtPaper(tx, paperId), 'paper');
  checkIsBeingMarked(paper);
  return paper;
}

/** Stores those that differ from what stands, under one audit entry that lists each before and after. */
export async function storeMarks(tx: Tx, paper: TaughtPaper, marks: NewMark[], way: 'save' | 'import'): Promise<void> {
  const changes = marks
    .map(({ candidate, to }) => ({
      studentId: candidate.studentId,
      student: candidate.studentName,
      from: markOf(candidate),
      to,
    }))
    .filter(({ from, to }) => from !== to);
  if (changes.length === 0) return;
  await writeMarks(tx.db, paper.paperId, changes);
  await audit(tx, {
    action: `marks.${way}`,
    recordId: paper.paperId,
    personId: changes.length === 1 ? changes[0]?.studentId : undefined,
    summary: `${way === 'save' ? 'Saved' : 'Imported'} ${counted(changes.length, 'mark')} for ${paperLabel(paper)}, ${paper.examName}`,
    details: { changes },
  });
  tell(tx, { courseId: paper.courseId, only: 'faculty' });
}

/** An excusal is the exam office's decision, with a reason, and no marker makes or undoes one. */
export function excusalObjection(from: Mark, to: Mark): string | undefined {
  if ((from === 'EX') === (to === 'EX')) return undefined;
  return from === 'EX' ? 'The exam office has excused this student.' : 'Only the exam office can excuse a student.';
}
