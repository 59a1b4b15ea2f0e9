import { classAverageOf, pooledDistribution } from '#models/results/distribution';
import { paperLabel, type Exam } from '#models/exams/exam';
import { groupBy } from '#models/base/group-by';
import { markOf } from '#models/results/mark';
import { counted } from '#models/base/plural';
import { conflict, found } from '#models/base/refusal';
import type { PaperFigures, publishingApi } from '#models/results/results.api';
import { searchFor } from '#models/base/search';
import { withDistributions } from '../../data/results/distributions';
import { countForms } from '../../data/exams/exam-forms';
import { findExam, setExamStatus } from '../../data/exams/exams';
import { allPapers } from '../../data/results/marked-papers';
import { writeMarks } from '../../data/results/marks';
import { pageFrom } from '../../data/query/paging';
import { candidatePaperIds, freezePapers, listCandidates, takeStock, type StrayMark } from '../../data/results/publishing';
import { provisionalResults } from '../../data/results/results';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { reporting } from '../engine/reporting';
import { tell } from '../engine/transaction';
import { asResultList } from './results';

const paperIdsOf = (papers: PaperFigures[]): string[] => papers.map(({ paperId }) => paperId);

async function figuresOf(context: Context, examId: string): Promise<PaperFigures[]> {
  return withDistributions(context, await allPapers(context.db, { examId }));
}

function checkNoBlanks(papers: PaperFigures[]): void {
  const [first, ...others] = papers.filter(({ blank }) => blank > 0);
  if (!first) return;
  const where = paperLabel(first) + (others.length > 0 ? ` and ${counted(others.length, 'other paper')}` : '');
  const blanks = counted(pooledDistribution(papers).blank, 'mark is', 'marks are');
  throw conflict('blank_marks', `${blanks} still blank, in ${where}. Enter a mark, AB or WH for every candidate.`);
}

/** A student who left after being marked gets no result. The audit log keeps what they had been given. */
async function leaveOut(tx: Tx, exam: Exam, strays: StrayMark[]): Promise<void> {
  for (const [paperId, marks] of groupBy(strays, (stray) => stray.paperId))
    await writeMarks(
      tx.db,
      paperId,
      marks.map(({ studentId }) => ({ studentId, to: null })),
    );
  await audit(
    tx,
    strays.map((stray) => ({
      action: 'marks.leave-out' as const,
      recordId: stray.paperId,
      personId: stray.studentId,
      summary: `Left a mark out of ${exam.name}, as the student is no longer a candidate`,
      details: { mark: markOf(stray) },
    })),
  );
}

/** The step from evaluating to published. The exam's row is locked, and the caller audits the step. */
export async function publishExam(tx: Tx, exam: Exam): Promise<void> {
  const papers = await figuresOf(tx, exam.id);
  checkNoBlanks(papers);
  const { studentIds, strays } = await takeStock(tx.db, tx.today, paperIdsOf(papers));
  if (studentIds.length === 0)
    throw conflict('no_candidates', 'This exam has no candidates. Accept or register them on its Forms tab first.');
  await leaveOut(tx, exam, strays);
  await freezePapers(tx.db, exam.id, new Map(papers.map((paper) => [paper.paperId, classAverageOf(paper)])));
  await setExamStatus(tx.db, exam.id, 'published', tx.now);
  await notify(tx, {
    to: { userIds: studentIds },
    topic: 'results',
    title: `Your results for ${exam.name} are out`,
    link: `/results?examId=${exam.id}`,
  });
  tell(tx, { roles: ['faculty'] });
}

export const publishingHandlers: Handlers<typeof publishingApi> = {
  async readiness(context, { id, q, limit, offset }) {
    const reader = await reporting(context);
    const { db, today } = reader;
    const exam = found(await findExam(db, id), 'exam');
    const papers = await figuresOf(reader, id);
    const { studentIds, strays } = await takeStock(db, today, paperIdsOf(papers));
    const fits = searchFor(q);
    const listed = papers
      .filter((paper) => fits(paperLabel(paper)))
      .sort((a, b) => Math.sign(b.blank) - Math.sign(a.blank));
    return {
      exam,
      ...pageFrom(listed, { limit, offset }),
      overall: pooledDistribution(papers),
      studentCount: studentIds.length,
      formsWaiting: (await countForms(db, [id])).find(({ status }) => status === 'submitted')?.count ?? 0,
      leftOut: exam.status === 'published' ? 0 : strays.length,
    };
  },

  async candidates(context, filter) {
    found(await findExam(context.db, filter.id), 'exam');
    return listCandidates(await reporting(context), filter);
  },

  async preview(context, { id, studentId }) {
    const { db, today } = context;
    const exam = found(await findExam(db, id), 'exam');
    const results = await provisionalResults(db, studentId, id);
    if (exam.status === 'published') return asResultList(results);

    const own = await candidatePaperIds(db, today, id, studentId);
    const papers = (await allPapers(db, { examId: id })).filter(({ paperId }) => own.includes(paperId));
    const figures = await withDistributions(context, papers);
    const list = asResultList(
      results.flatMap((result) => {
        const paper = figures.find(({ paperId }) => paperId === result.paperId);
        return paper ? [{ ...result, classAverage: classAverageOf(paper) }] : [];
      }),
    );
    // A GPA of only the papers that are marked so far would mislead.
    if (list.total === papers.length) return list;
    return { ...list, total: papers.length, gpa: null, exams: list.exams?.map((each) => ({ ...each, gpa: null })) };
  },
};
