import { paperLabel } from '#models/exams/exam';
import { groupBy } from '#models/base/group-by';
import { reportOf, type Counts } from '#models/imports/import-report';
import { describeMark, MARK_CODE_WORDS, markOf, readMark } from '#models/results/mark';
import type { MarkedPaper, marksApi } from '#models/results/marks.api';
import { LIMITS } from '#models/base/limits';
import { counted } from '#models/base/plural';
import { found } from '#models/base/refusal';
import { quoted } from '#models/sheets/cells';
import type { Columns } from '#models/sheets/columns';
import type { Sheet, SheetRow as Line } from '#models/sheets/sheet';
import { findTaughtPaper } from '../../data/results/marked-papers';
import { sheetRows, type CandidateRow } from '../../data/results/marks';
import { readSheet } from '../../providers/sheets/read-sheet';
import { writeCsv } from '../../providers/sheets/write-csv';
import type { Context } from '../engine/context';
import { csvDownload, type Handler } from '../engine/handlers';
import { importInTurn } from '../imports/in-turn';
import { commit } from '../engine/transaction';
import { checkIsBeingMarked, excusalObjection, lockForMarking, storeMarks, type NewMark } from './marking';
import { checkScale, STUDENT_COLUMNS, studentReader } from './sheet-students';

const COLUMNS = {
  ...STUDENT_COLUMNS,
  marks: {
    type: 'decimal',
    required: 'heading',
    words: MARK_CODE_WORDS,
    synonyms: ['mark', 'marks obtained', 'final mark', 'total marks', 'score', 'total', 'points', 'result', 'grade'],
  },
} satisfies Columns;

type Key = keyof typeof COLUMNS;

function readLines(
  sheet: Sheet<Key>,
  paper: MarkedPaper,
  candidates: CandidateRow[],
): (NewMark & { line: Line<Key> })[] {
  const candidateOf = studentReader(sheet, candidates, { ...paper, label: paperLabel(paper) });
  return sheet.rows.flatMap((line) => {
    const reject = (key: Key, message: string): [] => (sheet.reject(line, key, message), []);
    const [candidate, { marks }] = [candidateOf(line), line.cells];
    if (!candidate) return [];
    const typed = readMark(marks, paper.maxMarks);
    if (typed.problem !== undefined) return reject('marks', `${quoted(marks)}: ${typed.problem}`);
    const objection = typed.mark !== null && excusalObjection(markOf(candidate), typed.mark);
    return objection ? reject('marks', objection) : [{ line, candidate, to: typed.mark }];
  });
}

async function plan(
  { db, today }: Context,
  sheet: Sheet<Key>,
  paper: MarkedPaper,
): Promise<Counts & { marks: NewMark[] }> {
  checkScale(sheet.headings.marks, paper.maxMarks);
  const candidates = await sheetRows(db, today, paper);
  const planned = { created: 0, updated: 0, unchanged: 0, marks: [] as NewMark[] };
  for (const lines of groupBy(readLines(sheet, paper, candidates), ({ candidate }) => candidate).values()) {
    const given = lines.filter(({ to }) => to !== null);
    const { candidate, line, to } = given[0] ?? lines[0];
    const from = markOf(candidate);
    const rival = given.find((other) => other.to !== to);
    if (rival) {
      const message = `${candidate.studentName} has ${to} in row ${line.row} and ${rival.to} in row ${rival.line.row}.`;
      for (const each of given) sheet.reject(each.line, 'marks', message);
    } else if (to === null || to === from) {
      planned.unchanged++;
    } else {
      planned[from === null ? 'created' : 'updated']++;
      planned.marks.push({ candidate, to });
      if (from !== null) sheet.change(line, `${candidate.studentName}: ${describeMark(from)} becomes ${to}.`);
    }
  }
  const blank = candidates.filter((row) => markOf(row) === null).length - planned.created;
  if (blank > 0) sheet.notes.push(`This leaves ${counted(blank, 'candidate')} without a mark.`);
  return planned;
}

export const importSheet: Handler<typeof marksApi.import> = {
  staged: (context, { id, apply, columns }) =>
    importInTurn(context, async (bytes) => {
      const unlocked = found(await findTaughtPaper(context, id), 'paper');
      checkIsBeingMarked(unlocked);
      const sheet = await readSheet(bytes, COLUMNS, { matching: columns, mostRows: LIMITS.classRows });
      if (!apply) return reportOf(apply, await plan(context, sheet, unlocked), sheet);
      return commit(context, async (tx) => {
        const paper = await lockForMarking(tx, id);
        const planned = await plan(tx, sheet, paper);
        await storeMarks(tx, paper, planned.marks, 'import');
        return reportOf(apply, planned, sheet);
      });
    }),
};

export const downloadSheet: Handler<typeof marksApi.sheet> = async (context, { id }) => {
  const paper = found(await findTaughtPaper(context, id), 'paper');
  const rows = await sheetRows(context.db, context.today, paper);
  const csv = writeCsv(
    ['Student number', 'Name', 'E-mail', 'Course code', `Marks (out of ${paper.maxMarks})`],
    rows.map((row) => [row.studentNo, row.studentName, row.email, paper.courseCode, markOf(row)]),
  );
  return csvDownload(`${paperLabel(paper)}, ${paper.examName}`, csv);
};
