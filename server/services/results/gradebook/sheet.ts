import { groupBy } from '#models/base/group-by';
import { LIMITS } from '#models/base/limits';
import { reportOf, type Counts } from '#models/imports/import-report';
import { entriesToWeigh, markInCell } from '#models/results/gradebook';
import type { gradebookApi } from '#models/results/gradebook.api';
import { describeMark, fieldsOf, MARK_CODE_WORDS, readMark, type Mark } from '#models/results/mark';
import { resultOf, workingOf } from '#models/results/rule/course-result';
import { idOfPiece, type Piece } from '#models/results/rule/scheme';
import { foldWord, quoted } from '#models/sheets/cells';
import type { Column } from '#models/sheets/columns';
import { unusable, type Sheet } from '#models/sheets/sheet';
import { readSheet } from '../../../providers/sheets/read-sheet';
import { gradeWork, lockAssignment } from '../../coursework/grading';
import type { Tx } from '../../engine/context';
import type { Handler } from '../../engine/handlers';
import { tableDownload } from '../../engine/table-download';
import { commit } from '../../engine/transaction';
import { importInTurn } from '../../imports/in-turn';
import { excusalObjection, lockForMarking, storeMarks } from '../marking';
import { checkScale, STUDENT_COLUMNS, studentReader } from '../sheet-students';
import { readGradebook, type GradebookInFull } from './gradebook';

type Student = GradebookInFull['items'][number];
type Key = keyof typeof STUDENT_COLUMNS | Piece['key'];

interface NewMark {
  piece: Piece;
  student: Student;
  from: Mark;
  to: Mark;
}

/** Pieces that share a title are numbered, and so have no plain `title` to be known by. */
function headingsOf(pieces: readonly Piece[]): { heading: string; title?: string }[] {
  const namesakes = groupBy(pieces, ({ title }) => foldWord(title));
  return pieces.map((piece) => {
    const alike = namesakes.get(foldWord(piece.title)) ?? [piece];
    const name = alike.length > 1 ? `${piece.title}, no. ${alike.indexOf(piece) + 1}` : piece.title;
    return { heading: `${name} (out of ${piece.maxMarks})`, title: alike.length > 1 ? undefined : piece.title };
  });
}

export const exportGradebook: Handler<typeof gradebookApi.export> = async (context, { id, format = 'csv' }) => {
  const book = await readGradebook(context, id);
  const { pieces, components } = book.scheme;
  const rows = book.items.map(({ studentNo, studentName, email, entries, hasLeft, result }) => {
    const weighed = entriesToWeigh(book, entries);
    const working = workingOf(book.scheme, weighed);
    return [
      ...[studentNo, studentName, email, book.courseCode],
      ...pieces.map((piece, index) => markInCell(piece, entries[index])),
      ...working.components.map(({ percent }) => percent),
      ...[result?.percent ?? working.percent, (result ?? resultOf(book.scheme, weighed, hasLeft))?.grade],
    ];
  });
  const headings = [
    ...['Student number', 'Name', 'E-mail', 'Course code'],
    ...headingsOf(pieces).map(({ heading }) => heading),
    ...components.map(({ name }) => `Percentage in ${name}`),
    ...['Percentage overall', 'Course grade'],
  ];
  return tableDownload(`Gradebook, ${book.courseCode} ${book.courseTitle}`, format, { headings, rows });
};

function columnsOf({ scheme: { pieces } }: GradebookInFull): Record<Key, Column> {
  const ofPieces = headingsOf(pieces).map(({ heading, title }, index) => [
    pieces[index]?.key,
    { type: 'decimal', label: heading, words: MARK_CODE_WORDS, synonyms: title ? [heading, title] : [heading] },
  ]);
  return { ...STUDENT_COLUMNS, ...(Object.fromEntries(ofPieces) as Record<string, Column>) };
}

/** The mark that a cell gives, or why it cannot. */
function readCell(text: string, piece: Piece, from: Mark | undefined, isOpen: boolean): { to: Mark } | string {
  const typed = readMark(text, piece.maxMarks);
  if (typed.problem !== undefined) return `${quoted(text)}: ${typed.problem}`;
  if (typed.mark === from) return { to: from };
  if (!isOpen || from === undefined) return `${piece.title} cannot be changed here for this student.`;
  if (piece.source === 'coursework' && (typeof typed.mark === 'string' || from === 'EX'))
    return 'Coursework takes a number, and excusals are made on the assignment’s own page.';
  return excusalObjection(from, typed.mark) ?? { to: typed.mark };
}

function plan(sheet: Sheet<Key>, book: GradebookInFull): Counts & { marks: NewMark[] } {
  const { pieces } = book.scheme;
  const headings = headingsOf(pieces);
  if (!pieces.some(({ key }) => sheet.headings[key]))
    throw unusable(
      'No column is headed by the title of a piece of work or a paper. Download the gradebook to see the headings.',
    );
  for (const [index, { key, maxMarks, title }] of pieces.entries())
    if (sheet.headings[key] !== headings[index]?.heading) checkScale(sheet.headings[key]?.replace(title, ''), maxMarks);

  const studentOf = studentReader(sheet, book.items, { ...book, label: `${book.courseCode} ${book.courseTitle}` });
  const planned = { created: 0, updated: 0, unchanged: 0, marks: [] as NewMark[] };
  for (const [student, lines] of groupBy(sheet.rows, studentOf)) {
    const [line] = lines;
    if (!student) continue;
    if (lines.some(({ cells }) => pieces.some(({ key }) => cells[key] !== line.cells[key]))) {
      for (const each of lines)
        sheet.reject(each, 'studentNo', `${student.studentName} is in ${lines.length} rows, with different marks.`);
      continue;
    }
    for (const [index, piece] of pieces.entries()) {
      const [text, from] = [line.cells[piece.key], markInCell(piece, student.entries[index])];
      if (!text) continue;
      const cell = readCell(text, piece, from, book.columns[index]?.isOpen ?? false);
      if (typeof cell === 'string') sheet.reject(line, piece.key, cell);
      else if (cell.to === from) planned.unchanged++;
      else {
        planned[from === null ? 'created' : 'updated']++;
        planned.marks.push({ piece, student, from: from ?? null, to: cell.to });
        if (from !== null)
          sheet.change(
            line,
            `${student.studentName}, ${piece.title}: ${describeMark(from ?? null)} becomes ${cell.to}.`,
          );
      }
    }
  }
  return planned;
}

async function store(tx: Tx, marks: NewMark[]): Promise<void> {
  for (const [piece, own] of groupBy(marks, (mark) => mark.piece)) {
    if (piece.source !== 'coursework') {
      const given = own.map(({ student, from, to }) => ({ candidate: { ...student, ...fieldsOf(from) }, to }));
      await storeMarks(tx, await lockForMarking(tx, idOfPiece(piece)), given, 'import');
      continue;
    }
    const assignment = await lockAssignment(tx, idOfPiece(piece));
    for (const { student, to } of own)
      await gradeWork(tx, assignment, student.studentId, () => ({ marks: Number(to) }));
  }
}

export const importGradebook: Handler<typeof gradebookApi.import> = {
  staged: (context, { id, apply, columns }) =>
    importInTurn(context, async (bytes) => {
      const seen = await readGradebook(context, id);
      const sheet = await readSheet(bytes, columnsOf(seen), { matching: columns, mostRows: LIMITS.classRows });
      if (!apply) return reportOf(apply, plan(sheet, seen), sheet);
      return commit(context, async (tx) => {
        const planned = plan(sheet, await readGradebook(tx, id));
        await store(tx, planned.marks);
        return reportOf(apply, planned, sheet);
      });
    }),
};
