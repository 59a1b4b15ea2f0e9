import { codeKey } from '#models/courses/course';
import { paperLabel } from '#models/exams/exam';
import { groupBy } from '#models/base/group-by';
import { reportOf, type Counts } from '#models/imports/import-report';
import { describeMark, MARK_CODE_WORDS, markOf, readMark } from '#models/results/mark';
import type { MarkedPaper, marksApi } from '#models/results/marks.api';
import { LIMITS } from '#models/base/limits';
import { studentNoKey } from '#models/people/user';
import { counted } from '#models/base/plural';
import { found } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { quoted, withoutLeadingZeros } from '#models/sheets/cells';
import type { Columns } from '#models/sheets/columns';
import { STUDENT_NO_HEADINGS } from '#models/sheets/headings';
import { unusable, type Sheet, type SheetRow as Line } from '#models/sheets/sheet';
import { findTaughtPaper } from '../../data/results/marked-papers';
import { sheetRows, type CandidateRow } from '../../data/results/marks';
import { readSheet } from '../../providers/sheets/read-sheet';
import { writeCsv } from '../../providers/sheets/write-csv';
import type { Context } from '../engine/context';
import { csvDownload, type Handler } from '../engine/handlers';
import { importInTurn } from '../imports/in-turn';
import { commit } from '../engine/transaction';
import { checkIsBeingMarked, excusalObjection, lockForMarking, storeMarks, type NewMark } from './marking';

const COLUMNS = {
  studentNo: {
    type: 'code',
    label: 'student number',
    required: true,
    unless: 'email',
    synonyms: [...STUDENT_NO_HEADINGS, 'candidate number', 'candidate no', 'student', 'id'],
  },
  email: { synonyms: ['email address', 'student email', 'mail'] },
  name: { synonyms: ['student name', 'full name'] },
  courseCode: { synonyms: ['module code', 'paper code'] },
  marks: {
    type: 'decimal',
    required: 'heading',
    words: MARK_CODE_WORDS,
    synonyms: ['mark', 'marks obtained', 'final mark', 'total marks', 'score', 'total', 'points', 'result', 'grade'],
  },
} satisfies Columns;

type Key = keyof typeof COLUMNS;

/** Gives a row's candidate, or says why there is none. The address decides, since spreadsheets damage numbers. */
function candidateFinder(candidates: CandidateRow[], paper: MarkedPaper): (line: Line<Key>) => CandidateRow | string {
  const byEmail = new Map(candidates.map((row) => [row.email, row]));
  const byNumber = new Map(candidates.map((row) => [row.studentNo, row]));
  const byKey = new Map(candidates.map((row) => [row.studentNo && studentNoKey(row.studentNo), row]));
  const byDamagedNumber = new Map(candidates.map((row) => [withoutLeadingZeros(row.studentNo ?? ''), row]));
  return ({ cells: { studentNo, email } }) => {
    if (!studentNo && !email) return 'This row has no student number.';
    const addressed = byEmail.get((email || studentNo).toLowerCase());
    const isOthers =
      email && studentNo && withoutLeadingZeros(studentNo) !== withoutLeadingZeros(addressed?.studentNo ?? '');
    if (addressed && isOthers) return `${email} is ${addressed.studentName}, whose number is not ${studentNo}.`;
    const candidate = addressed ?? byNumber.get(studentNo) ?? byKey.get(studentNoKey(studentNo));
    if (candidate) return candidate;
    const likely = studentNo ? byDamagedNumber.get(withoutLeadingZeros(studentNo)) : undefined;
    if (likely)
      return `No candidate has the number ${studentNo}, but ${likely.studentName} has ${likely.studentNo}. Format the column as text to keep its zeros.`;
    return `${quoted(studentNo || email)} is not a candidate in ${paperLabel(paper)}: withdrawn, not accepted, or mistyped.`;
  };
}

/** Names are written in many ways, so one shared word is enough. None is what sorting a single column leaves. */
function isSomeoneElse(name: string, { studentName }: CandidateRow): boolean {
  const words = fold(name).match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  return words.length > 0 && !words.some((word) => fold(studentName).includes(word));
}

/** "out of 20", "max. 20", "/20" or "(20)". Not "(2027)", nor a share of the course such as "(30%)". */
const STATED_MAXIMUM = /(?:out of|max\w*\W*|\/|[([](?=\d{1,3}[)\]]))\s*(\d+(?:[.,]\d+)?)/i;

function checkScale({ headings }: Sheet<Key>, { maxMarks }: MarkedPaper): void {
  const heading = headings.marks?.normalize('NFKC') ?? '';
  const [, stated = /(?<!\d ?)%|percent/i.test(heading) ? '100' : ''] = STATED_MAXIMUM.exec(heading) ?? [];
  if (stated && Number(stated.replace(',', '.')) !== maxMarks)
    throw unusable(`This sheet's marks are out of ${stated}, but the paper is out of ${maxMarks}.`);
}

function readLines(
  sheet: Sheet<Key>,
  paper: MarkedPaper,
  candidates: CandidateRow[],
): (NewMark & { line: Line<Key> })[] {
  const candidateOf = candidateFinder(candidates, paper);
  return sheet.rows.flatMap((line) => {
    const reject = (key: Key, message: string): [] => (sheet.reject(line, key, message), []);
    const { courseCode, marks, name, studentNo } = line.cells;
    if (courseCode && codeKey(courseCode) !== codeKey(paper.courseCode))
      return reject('courseCode', `This row is for ${courseCode}, and the paper is ${paper.courseCode}.`);
    const candidate = candidateOf(line);
    if (typeof candidate === 'string')
      return reject(studentNo || !sheet.headings.email ? 'studentNo' : 'email', candidate);
    if (isSomeoneElse(name, candidate))
      return reject(
        'name',
        `That candidate is ${candidate.studentName}, not ${quoted(name)}. Check that the rows line up.`,
      );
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
  checkScale(sheet, paper);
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
