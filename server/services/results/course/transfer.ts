import { found, invalid } from '#models/base/refusal';
import { UNGRADED } from '#models/results/grades';
import { findSubject } from '../../../data/courses/subjects';
import { attemptsOfStudent } from '../../../data/results/attempts';
import { deleteEmptySheets, deleteResults, insertResults, insertSheet } from '../../../data/results/stored-results';
import type { SystemTx } from '../../engine/context';
import { lockResults } from './changes';

export interface TransferCredit {
  studentId: string;
  subjectId: string;
  credits: number;
  /** Where it was earned. */
  source: string;
}

/** It earns its credits, and stays out of the GPA. Gives its `sheetId`. The caller audits it and tells the student. */
export async function addTransferCredit(
  tx: SystemTx,
  { studentId, subjectId, credits, source }: TransferCredit,
): Promise<string> {
  await lockResults(tx);
  const subject = await findSubject(tx.db, subjectId);
  if (!subject) throw invalid({ subjectId: 'Choose a subject from the list.' });
  const { code, title } = subject;
  if (
    (await attemptsOfStudent(tx.db, studentId)).some(
      (each) => each.subjectId === subjectId && each.outcome === 'transfer',
    )
  )
    throw invalid({ subjectId: `This student already has transfer credit for ${code}.` }, 'duplicate');
  const id = await insertSheet(tx.db, {
    ...{
      subjectId,
      subjectCode: code,
      courseCode: code,
      courseTitle: title,
      credits,
      source,
      date: tx.now,
      publishedAt: tx.now,
    },
    ...{
      courseId: null,
      termId: null,
      examId: null,
      examName: null,
      scheme: null,
      paperCount: 0,
      resit: false,
      carriedOver: false,
    },
  });
  const blank = { reason: null, percent: null, note: null, revisedFrom: null, revisionReason: null, ...UNGRADED };
  await insertResults(tx.db, [
    { studentId, sheet: { id }, outcome: 'transfer', entries: [], hadLeft: false, ...blank },
  ]);
  return id;
}

/** Gives what was removed. */
export async function removeTransferCredit(
  tx: SystemTx,
  studentId: string,
  id: string,
): Promise<TransferCredit & { subjectCode: string }> {
  await lockResults(tx);
  const attempts = await attemptsOfStudent(tx.db, studentId);
  const credit = found(
    attempts.find(({ sheetId, outcome }) => sheetId === id && outcome === 'transfer'),
    'transfer credit',
  );
  await deleteResults(tx.db, [{ studentId, sheet: { id } }]);
  await deleteEmptySheets(tx.db, [id]);
  return { ...credit, source: credit.source ?? '' };
}
