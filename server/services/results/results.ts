import { attemptsOf, countingAttempts, examsOf } from '#models/results/academic-record';
import { pooledDistribution } from '#models/results/distribution';
import { paperTitle } from '#models/exams/exam';
import { gpaOf, GRADES } from '#models/results/grades';
import type { Result } from '#models/results/result';
import type { PaperFigures, ResultList, resultsApi } from '#models/results/results.api';
import { withDistributions } from '../../data/results/distributions';
import { allPapers } from '../../data/results/marked-papers';
import { pageFrom, wholeList } from '../../data/query/paging';
import { listResults, publishedResults } from '../../data/results/results';
import { writeCsv } from '../../providers/sheets/write-csv';
import { csvDownload, type Download, type Handlers } from '../engine/handlers';
import { reporting } from '../engine/reporting';
import { transcript, transcriptPdf } from './transcript';

/** One student's results with their GPA, which over several exams is the cumulative one. */
export function asResultList(items: Result[]): ResultList {
  const attempts = attemptsOf(items);
  return { ...wholeList(items), gpa: gpaOf(countingAttempts(attempts)), exams: examsOf(attempts) };
}

function reportCsv(papers: PaperFigures[], today: string): Download {
  const headings = ['Term', 'Exam', 'Course code', 'Paper', 'Out of', 'Candidates', 'Sat', 'Average', 'Pass rate (%)'];
  const rows = papers.map((paper) => [
    ...[paper.termName, paper.examName, paper.courseCode, paperTitle(paper)],
    ...[paper.maxMarks, paper.candidates, paper.sat, paper.average, paper.passRate],
    ...[...GRADES.map((grade) => paper.bands[grade]), paper.bands.AB, paper.bands.WH],
  ]);
  return csvDownload(`results-${today}`, writeCsv([...headings, ...GRADES, 'Absent', 'Withheld'], rows));
}

export const resultsHandlers: Handlers<typeof resultsApi> = {
  async list(context, filter) {
    const { db, user } = context;
    if (user.role !== 'student') return listResults(await reporting(context), filter);
    return asResultList(await publishedResults(db, user.id, filter.examId));
  },

  async report(context, { cohortId, format, limit, offset, ...filter }) {
    const reader = await reporting(context);
    const published = await allPapers(reader.db, { ...filter, status: 'published' });
    const papers = (await withDistributions(reader, published, cohortId)).filter(({ candidates }) => candidates > 0);
    if (format === 'csv') return reportCsv(papers, context.today);
    return { ...pageFrom(papers, { limit, offset }), overall: pooledDistribution(papers) };
  },

  transcript,
  transcriptPdf,
};
