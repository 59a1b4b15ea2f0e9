import { overlappingPairs, paperEnd, paperLabel, type Exam, type Paper } from '#models/exams/exam';
import type { PaperClash } from '#models/exams/exams.api';
import type { Page } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import { found } from '#models/base/refusal';
import { HOUR } from '../../config/lifetimes';
import { inChunks } from '../../data/query/bulk';
import { otherPapersBetween } from '../../data/exams/exam-schedule';
import { findExam } from '../../data/exams/exams';
import { namedStudents, type Sitters } from '../../data/exams/sitters';
import type { SystemContext } from '../engine/context';
import { addSeconds } from '../engine/time';
import { expectedSitters, papersByStudent } from './sitters';
import { extentOf } from '#models/base/intervals';
import { paperRoomClashes } from '../timetable/rooms/room-clashes';

const MOST_CLASHES_NAMED = 50;
const MOST_STUDENTS_NAMED = 100;
const LONGEST_PAPER_SECONDS = 12 * HOUR;

export type ClashReport = Page<PaperClash> & { studentCount: number; paperIds: Set<string> };

/** The papers of other exams, such as a resit, that are held in the same period, with who sits them. */
export async function neighbours(
  context: SystemContext,
  examId: string,
  from: string,
  to: string,
): Promise<{ papers: Paper[]; sitters: Sitters }> {
  const papers = await otherPapersBetween(context.db, examId, addSeconds(from, -LONGEST_PAPER_SECONDS), to);
  const sitters: Sitters = new Map();
  for (const id of new Set(papers.map((paper) => paper.examId))) {
    const exam = found(await findExam(context.db, id), 'exam');
    const own = papers.filter((paper) => paper.examId === id);
    for (const [paperId, students] of await expectedSitters(context, exam, own)) sitters.set(paperId, students);
  }
  return { papers, sitters };
}

/** Names the students who would sit two papers at once, if the exam's papers had the dates given. */
export async function findPaperClashes(
  context: SystemContext,
  exam: Exam,
  papers: Paper[],
  known?: Sitters,
): Promise<ClashReport> {
  const dated = papers.flatMap(({ date, ...paper }) => (date ? [{ ...paper, date }] : []));
  const [first, last] = [dated.map(({ date }) => date).sort()[0], dated.map(paperEnd).sort().at(-1)];
  if (!first || !last) return { items: [], total: 0, studentCount: 0, paperIds: new Set() };
  const others = await neighbours(context, exam.id, first, last);
  const sitters = new Map([...(known ?? (await expectedSitters(context, exam, dated))), ...others.sitters]);

  const clashes = new Map<string, { pair: Paper[]; studentIds: string[] }>();
  const affected = new Set<string>();
  const noteClashes = ([studentId, own]: [string, Paper[]]): void => {
    for (const pair of overlappingPairs(own)) {
      if (pair.every(({ examId }) => examId !== exam.id)) continue;
      const key = `${pair[0].id} ${pair[1].id}`;
      if (!clashes.has(key)) clashes.set(key, { pair, studentIds: [] });
      clashes.get(key)?.studentIds.push(studentId);
      affected.add(studentId);
    }
  };
  await inChunks([...papersByStudent([...dated, ...others.papers], sitters)], async (chunk) =>
    chunk.forEach(noteClashes),
  );

  const largest = [...clashes.values()]
    .sort((a, b) => b.studentIds.length - a.studentIds.length)
    .slice(0, MOST_CLASHES_NAMED);
  const named = largest.map(({ studentIds }) => new Set(studentIds.slice(0, MOST_STUDENTS_NAMED)));
  const students = await namedStudents(
    context.db,
    named.flatMap((ids) => [...ids]),
  );
  const items = largest.map(({ pair, studentIds }, index) => ({
    papers: pair.map((paper) => paperLabel(paper) + (paper.examId === exam.id ? '' : ' (another exam)')),
    studentCount: studentIds.length,
    students: students.filter(({ id }) => named[index]?.has(id)),
  }));
  const paperIds = new Set([...clashes.values()].flatMap(({ pair }) => idsOf(pair)));
  return { items, total: clashes.size, studentCount: affected.size, paperIds };
}

/** Those of students, and those of rooms. */
export async function findAllClashes(
  context: SystemContext,
  exam: Exam,
  papers: Paper[],
): Promise<ClashReport & { rooms: string[] }> {
  const dated = papers.flatMap(({ date, ...paper }) => (date ? [{ ...paper, date }] : []));
  const sitters = await expectedSitters(context, exam, dated);
  const time = extentOf(dated.map((paper) => ({ start: paper.date, end: paperEnd(paper) })));
  const others = time ? (await neighbours(context, exam.id, time.start, time.end)).sitters : [];
  const rooms = await paperRoomClashes(context, exam.id, dated, new Map([...sitters, ...others]));
  return { ...(await findPaperClashes(context, exam, papers, sitters)), rooms };
}
