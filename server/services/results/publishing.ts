import { counted } from '#models/base/plural';
import { conflict, found } from '#models/base/refusal';
import { searchFor } from '#models/base/search';
import { paperLabel, type Exam } from '#models/exams/exam';
import { classAverageOf, pooledDistribution } from '#models/results/distribution';
import { gradedMark } from '#models/results/grades';
import { moderated } from '#models/results/mark';
import type { MarkedPaper } from '#models/results/marks.api';
import type { Result } from '#models/results/result';
import type { PaperFigures, publishingApi } from '#models/results/results.api';
import { countForms } from '../../data/exams/exam-forms';
import { findExam, setExamStatus } from '../../data/exams/exams';
import { pageFrom } from '../../data/query/paging';
import { attemptsOfStudent } from '../../data/results/attempts';
import { withDistributions } from '../../data/results/distributions';
import { allPapers } from '../../data/results/marked-papers';
import {
  candidatePaperIds,
  countCandidates,
  coursesOfExam,
  freezePapers,
  listCandidates,
} from '../../data/results/publishing';
import { provisionalResults } from '../../data/results/results';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { reporting } from '../engine/reporting';
import { tell } from '../engine/transaction';
import { lockResults } from './course/changes';
import { planPublication } from './course/publication';
import { publishResults } from './course/publish';
import { asResultList } from './results';

type Figures = MarkedPaper & PaperFigures;

async function figuresOf(context: Context, examId: string): Promise<Figures[]> {
  return withDistributions(context, await allPapers(context, { examId }));
}

function checkNoBlanks(papers: PaperFigures[]): void {
  const [first, ...others] = papers.filter(({ blank }) => blank > 0);
  if (!first) return;
  const where = paperLabel(first) + (others.length > 0 ? ` and ${counted(others.length, 'other paper')}` : '');
  const blanks = counted(pooledDistribution(papers).blank, 'mark is', 'marks are');
  throw conflict('blank_marks', `${blanks} still blank, in ${where}. Enter a mark, AB or WH for every candidate.`);
}

/** The step from evaluating to published. The exam's row is locked, and the caller audits the step. */
export async function publishExam(tx: Tx, exam: Exam): Promise<void> {
  await lockResults(tx);
  const papers = await figuresOf(tx, exam.id);
  checkNoBlanks(papers);
  if (papers.every(({ candidates }) => candidates === 0))
    throw conflict('no_candidates', 'This exam has no candidates. Accept or register them on its Forms tab first.');
  const publications = await planPublication(tx, await coursesOfExam(tx.db, exam.id), exam.id, { withoutBlanks: true });
  const told = await publishResults(tx, publications, `${exam.name} has joined the result.`);
  for (const paper of publications.flatMap(({ course }) => course.papers))
    if (paper.examId === exam.id) for (const studentId of paper.marks.keys()) told.add(studentId);

  await freezePapers(
    tx.db,
    papers.map((paper) => ({ ...paper, classAverage: classAverageOf(paper) })),
  );
  await setExamStatus(tx.db, exam.id, 'published', tx.now);
  await notify(tx, {
    to: { userIds: [...told] },
    topic: 'results',
    title: `Your results for ${exam.name} are out`,
    link: `/results?examId=${exam.id}`,
  });
  tell(tx, { roles: ['faculty'] });
}

function asItWillBe(result: Result, paper: Figures): Result {
  const marks = result.marks === null ? null : moderated(result.marks, paper.addedMarks, paper.maxMarks);
  return {
    ...result,
    marks,
    rawMarks: marks === result.marks ? null : result.marks,
    classAverage: classAverageOf(paper),
    ...gradedMark({ marks, code: result.code }, paper.maxMarks, paper.scale),
  };
}

export const publishingHandlers: Handlers<typeof publishingApi> = {
  async readiness(context, { id, q, limit, offset }) {
    const reader = await reporting(context);
    const { db, today } = reader;
    const exam = found(await findExam(db, id), 'exam');
    const papers = await figuresOf(reader, id);
    const fits = searchFor(q);
    const needsCare = ({ blank, candidates }: Figures): number => Number(blank > 0 || candidates === 0);
    const listed = papers.filter((paper) => fits(paperLabel(paper))).sort((a, b) => needsCare(b) - needsCare(a));
    return {
      exam,
      ...pageFrom(listed, { limit, offset }),
      overall: pooledDistribution(papers),
      studentCount: await countCandidates(db, today, id),
      emptyPapers: papers.filter(({ candidates }) => candidates === 0).map(paperLabel),
      formsWaiting: (await countForms(db, [id])).find(({ status }) => status === 'submitted')?.count ?? 0,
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
    if (exam.status === 'published') {
      const courses = (await attemptsOfStudent(db, studentId)).filter(({ examId }) => examId === id);
      return { ...asResultList(results, courses), courses };
    }

    const own = await candidatePaperIds(db, today, id, studentId);
    const figures = await withDistributions(
      context,
      (await allPapers(context, { examId: id })).filter(({ paperId }) => own.includes(paperId)),
    );
    const items = figures.flatMap((paper) =>
      results.filter(({ paperId }) => paperId === paper.paperId).map((result) => asItWillBe(result, paper)),
    );
    const publications = await planPublication(context, await coursesOfExam(db, id, studentId), id, { studentId });
    const courses = publications
      .flatMap(({ changes }) => changes.flatMap(({ after }) => after ?? []))
      .filter(({ sheet }) => sheet.examId === id)
      .map((result) => ({ ...result.sheet, ...result, sheetId: result.sheet.courseId ?? id, termName: exam.termName }));
    // A GPA of only the papers that are marked so far would mislead.
    return { ...asResultList(items, items.length === own.length ? courses : []), total: own.length, courses };
  },
};
