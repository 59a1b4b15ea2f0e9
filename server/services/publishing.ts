import type { Exam } from '#models/exam';
import { setExamStatus } from '../data/exams';
import type { Tx } from './context';

/** The step from evaluating to published. The exam's row is locked, and the caller audits the step. */
export async function publishExam(tx: Tx, exam: Exam): Promise<void> {
  await setExamStatus(tx.db, exam.id, 'published', tx.now);
}
