import { groupBy } from '#models/base/group-by';
import { countingAttempts, gpaAmong, inOrderSat, type Countable } from '#models/results/academic-record';
import { bandsOf, pooledDistribution } from '#models/results/distribution';
import { paperTitle } from '#models/exams/exam';
import { MARK_CODE_LABELS } from '#models/results/mark';
import type { Result } from '#models/results/result';
import type { PaperFigures, ResultList, resultsApi } from '#models/results/results.api';
import { briefAttempts } from '../../data/results/attempts';
import { withDistributions } from '../../data/results/distributions';
import { allPapers } from '../../data/results/marked-papers';
import { pageFrom } from '../../data/query/paging';
import { listResults, publishedResults } from '../../data/results/results';
import { writeCsv } from '../../providers/sheets/write-csv';
import { csvDownload, type Download, type Handlers } from '../engine/handlers';
import { reporting } from '../engine/reporting';
import { transcript, transcriptPdf } from './transcript';

/** One student's papers, with the GPA of these attempts and that of each exam. */
export function asResultList(items: Result[], attempts: readonly Countable[]): ResultList {
  const gpaIn = (some: readonly Countable[]): number | null => gpaAmong(countingAttempts(some));
  const gpa = gpaIn(attempts);
  const exams = Array.from(
    groupBy(items.toSorted(inOrderSat), ({ examId }) => examId),
    ([id, [{ examName, termName }]]) => {
      const own = attempts.filter(({ examId }) => examId === id);
      return { id, name: examName, termName, gpa: own.length === attempts.length ? gpa : gpaIn(own) };
    },
  );
  return { items, total: items.length, gpa, exams };
}

function reportCsv(papers: PaperFigures[], today: string): Download {
  const headings = ['Term', 'Exam', 'Course code', 'Paper', 'Out of', 'Candidates', 'Sat', 'Average', 'Pass rate (%)'];
  const overall = pooledDistribution(papers);
  const rows = papers.map((paper) => [
    ...[paper.termName, paper.examName, paper.courseCode, paperTitle(paper)],
    ...[paper.maxMarks, paper.candidates, paper.sat, paper.average, paper.passRate],
    ...bandsOf(overall).map((band) => paper.bands[band] ?? 0),
  ]);
  return csvDownload(
    `results-${today}`,
    writeCsv([...headings, ...overall.grades, ...Object.values(MARK_CODE_LABELS)], rows),
  );
}

export const resultsHandlers: Handlers<typeof resultsApi> = {
  async list(context, filter) {
    const { db, user } = context;
    if (user.role !== 'student') return listResults(await reporting(context), filter);
    const { examId } = filter;
    const [results, attempts] = await Promise.all([publishedResults(db, user.id, examId), briefAttempts(db, user.id)]);
    return asResultList(
      results,
      attempts.filter((attempt) => !examId || attempt.examId === examId),
    );
  },

  async report(context, { cohortId, format, limit, offset, ...filter }) {
    const reader = await reporting(context);
    const published = await allPapers(reader, { ...filter, status: 'published' });
    const papers = (await withDistributions(reader, published, cohortId)).filter(({ candidates }) => candidates > 0);
    if (format === 'csv') return reportCsv(papers, context.today);
    return { ...pageFrom(papers, { limit, offset }), overall: pooledDistribution(papers) };
  },

  transcript,
  transcriptPdf,
};
