import { found, invalid } from '#models/base/refusal';
import type { Exam, Paper } from '#models/exams/exam';
import type { papersApi } from '#models/exams/exams.api';
import { distributionOf } from '#models/results/distribution';
import { dividedHalfUp } from '#models/results/grades';
import { hundredths } from '#models/results/mark';
import { findTerm } from '../../data/courses/terms';
import { ordinaryPapersOf } from '../../data/results/course-marks';
import { enteredCounts, mapMarks } from '../../data/results/distributions';
import { findTaughtPaper } from '../../data/results/marked-papers';
import { rescaleMarks } from '../../data/results/marks';
import { courseHasResults } from '../../data/results/stored-results';
import type { Tx } from '../engine/context';
import type { Handler } from '../engine/handlers';

/** For a caller who does not say: a paper in a later term's final is a resit if its course has results. */
export async function isResitByDefault(
  { db }: Tx,
  exam: Exam,
  course: { id: string; termId: string },
): Promise<boolean> {
  if (exam.kind !== 'final' || exam.termId === course.termId) return false;
  const [own, later] = [await findTerm(db, course.termId), await findTerm(db, exam.termId)];
  return !!own && !!later && later.start > own.start && courseHasResults(db, course.id);
}

export async function checkResit(
  { db }: Tx,
  exam: Exam,
  paper: Pick<Paper, 'courseId' | 'retake' | 'replacesIds'>,
): Promise<void> {
  if (paper.retake && exam.kind === 'interim')
    throw invalid({ retake: 'A resit makes a result, so it belongs in a final exam.' });
  if (paper.replacesIds.length === 0) return;
  const ordinary = await ordinaryPapersOf(db, paper.courseId);
  if (!paper.replacesIds.every((id) => ordinary.some((other) => other.id === id)))
    throw invalid({ replacesIds: 'Choose ordinary papers of this course.' });
}

/** A new maximum would silently change every percentage, so the office must say what becomes of the marks. */
export async function changeMaximum(
  { db }: Tx,
  before: Paper,
  maxMarks: number,
  choice: 'rescale' | 'keep' | null | undefined,
): Promise<void> {
  if (maxMarks === before.maxMarks) return;
  const entered = (await enteredCounts(db, before.id)).flatMap(({ marks }) => marks ?? []);
  if (entered.length === 0) return;
  const highest = Math.max(...entered);
  if (choice !== 'rescale' && maxMarks < highest) throw invalid({ maxMarks: `A candidate already has ${highest}.` });
  if (!choice)
    throw invalid({
      existingMarks: `This paper has marks out of ${before.maxMarks}. Choose whether to rescale them or keep them as they are.`,
    });
  if (choice === 'rescale') await rescaleMarks(db, before.id, before.maxMarks, maxMarks);
}

export const previewRescaling: Handler<typeof papersApi.rescaling> = async (context, { id, maxMarks }) => {
  const paper = found(await findTaughtPaper(context, id), 'paper');
  const counts = await enteredCounts(context.db, id);
  const rescaled = mapMarks(
    counts,
    (marks) => dividedHalfUp(hundredths(marks) * hundredths(maxMarks), hundredths(paper.maxMarks)) / 100,
  );
  return {
    now: distributionOf(counts, paper.maxMarks, paper.scale),
    rescaled: distributionOf(rescaled, maxMarks, paper.scale),
    kept: counts.some(({ marks }) => (marks ?? 0) > maxMarks) ? null : distributionOf(counts, maxMarks, paper.scale),
  };
};
