import { classAverageOf } from '#models/results/distribution';
import { paperLabel } from '#models/exams/exam';
import { describeMark, markProblem } from '#models/results/mark';
import { conflict, found, invalid } from '#models/base/refusal';
import type { PaperHeading, Result } from '#models/results/result';
import type { revisionsApi } from '#models/results/results.api';
import { readCourseMarks } from '../../data/results/course-marks';
import { findMark } from '../../data/results/marks';
import { withDistributions } from '../../data/results/distributions';
import { lockRow } from '../../data/query/locks';
import { findTaughtPaper } from '../../data/results/marked-papers';
import { setClassAverage } from '../../data/results/publishing';
import { findPublishedResult } from '../../data/results/results';
import {
  answerRequest,
  deleteRequest,
  findRequest,
  insertRequest,
  listRequests,
  reviseMark,
} from '../../data/results/revisions';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { lockResults, saveChanges } from './course/changes';
import { auditChanges, withMark } from './course/revise';

async function lockResult({ db }: Tx, paperId: string, studentId: string): Promise<Result> {
  await lockRow(db, 'papers', paperId);
  return found(await findPublishedResult(db, paperId, studentId), 'published result');
}

function checkIsWaiting({ reEvaluation }: Result): void {
  if (found(reEvaluation, 'request') !== 'pending') throw conflict('not_pending', 'This request has been answered.');
}

function tellStudent(tx: Tx, of: PaperHeading & { studentId: string }, title: string, body: string): Promise<void> {
  return notify(tx, {
    to: { userIds: [of.studentId] },
    topic: 'results',
    title,
    body,
    link: `/results?examId=${of.examId}`,
  });
}

function tellLecturers(tx: Tx, of: PaperHeading & { courseId: string }, title: string, body: string): Promise<void> {
  return notify(tx, {
    to: { courseId: of.courseId, only: 'faculty' },
    topic: 'results',
    title,
    body,
    link: `/results?paperId=${of.paperId}`,
  });
}

export const revisionsHandlers: Handlers<typeof revisionsApi> = {
  requests: ({ db }, filter) => listRequests(db, filter),

  async request(tx, { id: paperId, reason }) {
    const studentId = tx.user.id;
    const result = await lockResult(tx, paperId, studentId);
    if (result.code === 'WH') throw conflict('withheld', 'This result is withheld. Ask the exam office about it.');
    if (result.reEvaluation) throw invalid({ reason: 'You have already asked about this paper.' }, 'duplicate');
    const id = await insertRequest(tx.db, { paperId, studentId, reason, requestedAt: tx.now, status: 'pending' });
    await notify(tx, {
      to: { duty: 'exams' },
      topic: 'exams',
      title: `Students have asked for re-evaluation in ${result.examName}`,
      link: '/re-evaluations',
      // Result day brings hundreds.
      onceKey: `re-evaluation:${result.examId}:${tx.today}`,
    });
    const title = `${tx.user.name} has asked for re-evaluation in ${paperLabel(result)}`;
    await tellLecturers(tx, result, title, reason);
    return found(await findRequest(tx.db, id), 'request');
  },

  async withdraw(tx, { id }) {
    const result = await lockResult(tx, id, tx.user.id);
    checkIsWaiting(result);
    await deleteRequest(tx.db, result);
    return {};
  },

  async uphold(tx, { id, reason }) {
    const { paperId, studentId } = found(await findRequest(tx.db, id), 'request');
    const result = await lockResult(tx, paperId, studentId);
    checkIsWaiting(result);
    await answerRequest(tx.db, result, 'upheld', reason);
    await audit(tx, {
      action: 'marks.uphold',
      recordId: paperId,
      personId: studentId,
      summary: `Kept the mark in ${paperLabel(result)} after re-evaluation`,
      details: { reason },
    });
    await tellStudent(tx, result, `Your re-evaluation in ${paperLabel(result)} has been answered`, reason);
    await tellLecturers(tx, result, `A mark in ${paperLabel(result)} was kept after re-evaluation`, reason);
    return {};
  },

  async revise(tx, { id, studentId, marks, was, reason }) {
    await lockResults(tx);
    await lockRow(tx.db, 'papers', id);
    const paper = found(await findTaughtPaper(tx, id), 'paper');
    const [course] = paper.status === 'published' ? await readCourseMarks(tx, [paper.courseId], { studentId }) : [];
    const { papers, stored } = found(course?.students.length ? course : null, 'published result');
    const from = await findMark(tx.db, id, studentId);
    if (from !== was) throw conflict('stale', `This mark has since been changed to ${describeMark(from)}.`);
    const problem = marks === from ? 'That is the mark already.' : markProblem(marks, paper.maxMarks);
    if (problem) throw invalid({ marks: problem });
    if (from === null && papers.some((each) => each.id === id && each.retake))
      throw conflict('not_a_candidate', 'This student did not enter for the resit. Give them a paper in another exam.');

    const whose = { ...paper, studentId };
    await reviseMark(tx.db, whose, from, marks, reason);
    await answerRequest(tx.db, whose, 'revised', reason);
    const { changes } = withMark(stored, id, marks);
    await saveChanges(tx, changes, reason);
    await auditChanges(tx, changes, reason);
    for (const figures of await withDistributions(tx, [paper]))
      await setClassAverage(tx.db, id, classAverageOf(figures));
    await audit(tx, {
      action: 'marks.revise',
      recordId: id,
      personId: studentId,
      summary: `Revised a mark in ${paperLabel(paper)}, ${paper.examName}, from ${describeMark(from)} to ${marks}`,
      details: { from, to: marks, reason },
    });
    await tellStudent(tx, whose, `Your result in ${paperLabel(paper)} has been revised`, reason);
    await tellLecturers(tx, paper, `A mark in ${paperLabel(paper)} has been revised`, reason);
    return {};
  },
};
