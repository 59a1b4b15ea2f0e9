import { sittingTitle } from '#models/exams/exam';
import { moderated } from '#models/results/mark';
import { schemeOf, type UnplacedPiece } from '#models/results/rule/plan';
import { paperKey, workKey, type Entry, type Scheme } from '#models/results/rule/scheme';
import type { CourseMarks, CoursePaper, CourseStudent } from '../../../data/results/course-marks';
import { entryOfWork } from '../../../data/results/coursework';
import type { SystemContext } from '../../engine/context';
import { dateIn } from '../../engine/time';

export type Moment = Pick<SystemContext, 'now' | 'institution'>;

/** A course's records in the terms of the result rule. */
export interface Layout {
  scheme: Scheme;
  entriesOf(student: CourseStudent): Entry[];
}

export function pieceOfPaper(paper: CoursePaper): UnplacedPiece {
  const { id, kind, retake, maxMarks, weight } = paper;
  const source = retake ? 'final' : kind;
  return { key: paperKey(id), title: sittingTitle(paper), source, maxMarks, weight: weight ?? maxMarks };
}

/** With the moderation that publication will add. Undefined unless they were a candidate. */
export function paperEntry({ marks, status, addedMarks, maxMarks }: CoursePaper, studentId: string): Entry | undefined {
  const mark = marks.get(studentId);
  if (mark === null) return 'open';
  return typeof mark === 'number' && addedMarks > 0 && status !== 'published'
    ? moderated(mark, addedMarks, maxMarks)
    : mark;
}

export function liftOf(papers: readonly CoursePaper[]): number {
  return Math.max(0, ...papers.map(({ liftWithin }) => liftWithin));
}

/** All of the course's coursework, then these ordinary papers. */
export function layoutOf(course: CourseMarks, papers: readonly CoursePaper[], { now, institution }: Moment): Layout {
  // What has a mark counts regardless, since enrolling again moves a student's first day past their earlier work.
  const wasEnrolled = ({ from, to }: CourseStudent, at: string | null): boolean => {
    const last = to !== null && to < course.termEnd ? to : null;
    if (at === null || (from === null && last === null)) return true;
    const day = dateIn(institution.timeZone, at);
    return day >= (from ?? day) && day <= (last ?? day);
  };

  const inPaper = (paper: CoursePaper, student: CourseStudent): Entry => {
    const entry = paperEntry(paper, student.studentId);
    const isAhead = paper.status === 'scheduled' && !student.hasLeft;
    if (paper.kind === 'final') return entry ?? (isAhead ? 'open' : 'unentered');
    return typeof entry === 'number' || wasEnrolled(student, paper.date)
      ? (entry ?? (isAhead ? 'open' : 'missing'))
      : null;
  };

  const pieces = [
    ...course.work.map(({ id, title, maxMarks }) => ({
      key: workKey(id),
      title,
      source: 'coursework' as const,
      maxMarks,
      weight: maxMarks,
    })),
    ...papers.map(pieceOfPaper),
  ];
  return {
    scheme: schemeOf(course.plan, pieces, course.stored[0]?.sheet.scheme.scale ?? course.scale, liftOf(papers)),
    entriesOf: (student) => [
      ...course.work.map((work) => {
        const record = work.records.get(student.studentId);
        return record && (record.marks !== null || wasEnrolled(student, record.dueAt))
          ? entryOfWork(work, record, now)
          : null;
      }),
      ...papers.map((paper) => inPaper(paper, student)),
    ],
  };
}

/** A paper that was published with no marks was never held, unless it is all that stands for the final. */
export function heldPapers(papers: readonly CoursePaper[]): CoursePaper[] {
  const held = papers.filter(({ marks, status }) => marks.size > 0 || status !== 'published');
  const hasFinal = held.some(({ kind }) => kind === 'final');
  return papers.filter((paper) => held.includes(paper) || (paper.kind === 'final' && !hasFinal));
}
