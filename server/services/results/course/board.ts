import { groupBy } from '#models/base/group-by';
import { found, invalid } from '#models/base/refusal';
import { countingAttempts, gpaAmong, standingOf, type Countable } from '#models/results/academic-record';
import type { outlookApi } from '#models/results/course-results.api';
import { OUTCOME_CODES, type Verdict } from '#models/results/rule/outcome';
import { findExam } from '../../../data/exams/exams';
import { pageFrom } from '../../../data/query/paging';
import { attemptsInTerm } from '../../../data/results/attempts';
import { boardCourseIds, boardStudents } from '../../../data/results/board';
import type { Context } from '../../engine/context';
import type { Handler } from '../../engine/handlers';
import { reporting } from '../../engine/reporting';
import { tableDownload } from '../../engine/table-download';
import { examPublications } from './outlook';
import { cohortInTerm } from '../../../data/people/placements';

/** Beyond this a sheet is no use to a board, and too large to build. */
const MOST_CELLS = 500_000;

type Cell = Countable & Verdict & { studentId: string; courseId: string; courseCode: string; courseTitle: string };

const columnOf = ({ courseId, resit }: Cell): string => `${courseId} ${resit}`;

/** The term's stored results, under those that this exam makes or would make. */
async function cellsOf(context: Context, examId: string, termId: string): Promise<Cell[]> {
  const stored = await attemptsInTerm(context.db, termId);
  const changes = (await examPublications(context, examId)).flatMap((publication) => publication.changes);
  const replaced = new Set(
    changes.map(({ studentId, before, after }) => `${studentId} ${(before ?? after)?.sheet.id}`),
  );
  const cells = [
    ...stored.filter(({ studentId, sheetId }) => !replaced.has(`${studentId} ${sheetId}`)),
    ...changes.flatMap(({ after }) => (after ? { ...after.sheet, ...after } : [])),
  ];
  const reached = new Set(await boardCourseIds(context, [...new Set(cells.flatMap(({ courseId }) => courseId ?? []))]));
  return cells.filter((cell): cell is typeof cell & Cell => reached.has(cell.courseId ?? ''));
}

export const board: Handler<typeof outlookApi.board> = async (request, { id, cohortId, format, ...paging }) => {
  const context = await reporting(request);
  const exam = found(await findExam(context.db, id), 'exam');
  found(exam.status !== 'draft' || context.reach === 'campus' || null, 'exam');
  const byStudent = groupBy(await cellsOf(context, id, exam.termId), ({ studentId }) => studentId);
  const members = cohortId ? await cohortInTerm(context.db, cohortId, exam.termId) : undefined;
  const studentIds = [...byStudent.keys()].filter((studentId) => members?.has(studentId) ?? true);
  const everyone = await boardStudents(context.db, studentIds, paging.q);
  const students = format ? everyone : pageFrom(everyone, paging).items;

  const columns = groupBy(
    students.flatMap(({ studentId }) => byStudent.get(studentId) ?? []),
    columnOf,
  );
  const courses = Array.from(columns.values(), ([first]) => first).sort(
    (a, b) => a.courseCode.localeCompare(b.courseCode) || Number(a.resit) - Number(b.resit),
  );
  if (students.length * courses.length * 2 > MOST_CELLS)
    throw invalid({ cohortId: 'That is too much for one sheet. Choose a cohort.' });
  const items = students.map((student) => {
    const own = byStudent.get(student.studentId) ?? [];
    const cells = new Map(own.map((cell) => [columnOf(cell), cell]));
    const { creditsEarned, failed } = standingOf(own);
    const gpa = gpaAmong(countingAttempts(own));
    return {
      ...student,
      cells: courses.map((course) => cells.get(columnOf(course)) ?? null),
      gpa,
      creditsEarned,
      failCount: failed.length,
    };
  });
  if (!format) return { items, total: everyone.length, courses, exam };

  const names = courses.map(({ courseCode, resit }) => (resit ? `${courseCode} resit` : courseCode));
  return tableDownload(`Results sheet, ${exam.name}, ${exam.termName}`, format, {
    headings: [
      'Student number',
      'Name',
      ...names.flatMap((name) => [`${name} (%)`, `${name} grade`]),
      'GPA',
      'Credits earned',
      'Failed',
    ],
    rows: items.map(({ studentNo, studentName, cells, gpa, creditsEarned, failCount }) => [
      ...[studentNo, studentName],
      ...cells.flatMap((cell) => [
        cell && (cell.outcome === 'graded' ? cell.percent : OUTCOME_CODES[cell.outcome]),
        cell?.grade,
      ]),
      ...[gpa, creditsEarned, failCount],
    ]),
  });
};
