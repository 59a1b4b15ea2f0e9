import { groupBy } from '#models/base/group-by';
import { FAILED } from '#models/results/grades';
import { resultOf } from '#models/results/rule/course-result';
import type { Verdict } from '#models/results/rule/outcome';
import { schemeOf } from '#models/results/rule/plan';
import { resitOf, type Resit } from '#models/results/rule/resit';
import { isAwaited, paperKey, type Entry, type Scheme } from '#models/results/rule/scheme';
import type { CourseMarks, CoursePaper, CourseStudent } from '../../../data/results/course-marks';
import type { Sheet, StoredResult } from '../../../data/results/stored-results';
import { heldPapers, layoutOf, liftOf, paperEntry, pieceOfPaper, type Moment } from './layout';
import { NO_CREDITS, obstaclesIn } from './obstacles';

export interface WorkedOut {
  results: StoredResult[];
  obstacles: string[];
  /** Of the course's own attempt, with the pieces that do not count. */
  scheme?: Scheme;
}

export const MADE_F: Verdict = { outcome: 'absent', reason: 'made-f', percent: null, ...FAILED };

/** The sheet's subject and credits as the course has them today. */
export function headingOf(
  course: CourseMarks,
): Pick<Sheet, 'subjectId' | 'subjectCode' | 'courseCode' | 'courseTitle' | 'credits'> {
  const { subjectId, subjectCode, code, subjectTitle, credits } = course;
  return { subjectId, subjectCode, courseCode: code, courseTitle: subjectTitle, credits: credits ?? 0 };
}

function resultFor({ studentId, hasLeft }: CourseStudent, sheet: Sheet, entries: Entry[]): StoredResult | undefined {
  const verdict = resultOf(sheet.scheme, entries, hasLeft);
  if (!verdict) return undefined;
  // Spelled out, since spreading costs a second over a whole campus.
  const { outcome, reason, percent, grade, gradePoint } = verdict;
  const [note, revisedFrom, revisionReason] = [null, null, null];
  return {
    studentId,
    sheet,
    entries,
    hadLeft: hasLeft,
    outcome,
    reason,
    percent,
    grade,
    gradePoint,
    note,
    revisedFrom,
    revisionReason,
  };
}

function hasMarkedWork({ work }: CourseMarks, papers: readonly CoursePaper[], { studentId }: CourseStudent): boolean {
  return (
    papers.some(({ marks }) => typeof marks.get(studentId) === 'number') ||
    work.some(({ records }) => typeof records.get(studentId)?.marks === 'number')
  );
}

function sheetOf(course: CourseMarks, papers: readonly CoursePaper[], scheme: Scheme, { now }: Moment): Sheet {
  const final = papers.findLast(({ kind, retake }) => kind === 'final' || retake);
  return {
    ...headingOf(course),
    courseId: course.id,
    termId: final?.retake ? final.examTermId : course.termId,
    examId: final?.examId ?? null,
    examName: final?.examName ?? null,
    date: final?.date ?? `${course.termEnd}T23:59:59.999Z`,
    paperCount: papers.length,
    resit: !!final?.retake,
    carriedOver: false,
    source: null,
    publishedAt: now,
    scheme,
  };
}

/** Everyone's own attempt at the course, from today's records and these ordinary papers. */
export function ordinaryAttempts(course: CourseMarks, given: readonly CoursePaper[], moment: Moment): WorkedOut {
  const papers = heldPapers(given);
  const { scheme, entriesOf } = layoutOf(course, papers, moment);
  const counts = (_: unknown, index: number): boolean => scheme.pieces[index]?.component !== null;
  const sheet = sheetOf(course, papers, { ...scheme, pieces: scheme.pieces.filter(counts) }, moment);
  const madeF = new Set(course.stored.filter(({ reason }) => reason === 'made-f').map(({ studentId }) => studentId));
  const hadGrade = new Set(
    course.stored.filter(({ outcome }) => outcome === 'graded').map(({ studentId }) => studentId),
  );

  const results: StoredResult[] = [];
  const rows: Entry[][] = [];
  for (const student of course.students) {
    const entries = entriesOf(student);
    const counted = entries.filter(counts).map((entry) => (entry === 'due' ? 'missing' : entry));
    let result = resultFor(student, sheet, counted);
    // Leaving after a published final neither loses a pass nor escapes an F, so a further part is not asked of them.
    if (result?.outcome === 'withdrawn' && hadGrade.has(student.studentId))
      result = resultFor(
        student,
        sheet,
        counted.map((entry) => (entry === 'unentered' ? 'EX' : entry)),
      );
    if (result?.outcome !== 'withdrawn') rows.push(entries);
    if (!result || (result.outcome === 'withdrawn' && !hasMarkedWork(course, papers, student))) continue;
    if (result.reason === 'no-form') {
      const rejection = papers.findLast(
        ({ kind, rejections }) => kind === 'final' && rejections.has(student.studentId),
      );
      if (rejection)
        Object.assign(result, { reason: 'form-rejected', note: rejection.rejections.get(student.studentId) });
    }
    results.push(result.outcome === 'incomplete' && madeF.has(student.studentId) ? { ...result, ...MADE_F } : result);
  }
  return { results, obstacles: obstaclesIn(course, scheme, rows), scheme };
}

/** Its own papers decide, since a resit that was sat still gives no grade while another final paper is owed. */
function wasSat({ sheet, outcome, entries }: StoredResult): boolean {
  if (outcome === 'graded' || outcome === 'withheld') return true;
  const { pieces } = sheet.scheme;
  const round = pieces.at(-1)?.resit?.round;
  const own = entries.filter((_, index) => !!round && pieces[index]?.resit?.round === round);
  return own.some((entry) => typeof entry === 'number') && !own.includes('AB');
}

/** What a resit keeps. Absence from an earlier resit left the result before it. */
function attemptToBuildOn(own: readonly StoredResult[] = []): StoredResult | undefined {
  return own.findLast((attempt) => !attempt.sheet.resit || wasSat(attempt)) ?? own.at(-1);
}

/** The attempts of these papers' candidates, each built on the stored working of their own earlier one. */
export function resitAttempts(
  course: CourseMarks,
  earlier: readonly StoredResult[],
  papers: readonly CoursePaper[],
  moment: Moment,
): WorkedOut {
  const byStudent = groupBy(earlier, ({ studentId }) => studentId);
  const courseSheet = earlier.findLast(({ sheet }) => !sheet.resit)?.sheet;
  const standIns = papers.map((paper) => ({ ...pieceOfPaper(paper), replaces: paper.replacesIds.map(paperKey) }));
  const resits = new Map<Sheet | undefined, Resit & { sheet: Sheet }>();

  const resitOn = (base: Sheet | undefined): Resit & { sheet: Sheet } => {
    const resit = resitOf(base?.scheme ?? schemeOf(undefined, [], course.scale), standIns, liftOf(papers));
    const sheet = sheetOf(course, papers, resit.scheme, moment);
    if (!base) return { ...resit, sheet };
    const { subjectId, subjectCode, courseCode, courseTitle, credits } = base;
    // Attempts go by their dates, and a resit follows what it resits whatever date its paper was given.
    const date = sheet.date > base.date ? sheet.date : new Date(Date.parse(base.date) + 1).toISOString();
    return { ...resit, sheet: { ...sheet, subjectId, subjectCode, courseCode, courseTitle, credits, date } };
  };

  /** For someone who joined the course after its results. */
  const todaysEntries = (student: CourseStudent): Entry[] => {
    const { scheme, entriesOf } = layoutOf(
      course,
      course.papers.filter(({ retake, status }) => !retake && status === 'published'),
      moment,
    );
    const entries = entriesOf(student).map((entry) => (isAwaited(entry) ? 'missing' : entry));
    return (
      courseSheet?.scheme.pieces.map(
        ({ key }) => entries[scheme.pieces.findIndex((piece) => piece.key === key)] ?? null,
      ) ?? []
    );
  };

  const results = course.students.flatMap((student) => {
    const resat = papers.map((paper) => paperEntry(paper, student.studentId) ?? null);
    if (resat.every((entry) => entry === null)) return [];
    const own = attemptToBuildOn(byStudent.get(student.studentId));
    const base = own?.sheet ?? courseSheet;
    const resit = resits.get(base) ?? resitOn(base);
    resits.set(base, resit);
    return resultFor(student, resit.sheet, resit.entriesAfter(own?.entries ?? todaysEntries(student), resat)) ?? [];
  });
  return { results, obstacles: !courseSheet && course.credits === null ? [NO_CREDITS] : [] };
}

/** Every attempt afresh: the course's own, if `withOrdinary`, then each exam's resit in turn. */
export function allAttempts(
  course: CourseMarks,
  papers: readonly CoursePaper[],
  withOrdinary: boolean,
  moment: Moment,
): WorkedOut {
  const all: WorkedOut = withOrdinary
    ? ordinaryAttempts(
        course,
        papers.filter(({ retake }) => !retake),
        moment,
      )
    : { results: [], obstacles: [] };
  for (const resit of groupBy(
    papers.filter(({ retake }) => retake),
    ({ examId }) => examId,
  ).values()) {
    const { results, obstacles } = resitAttempts(course, all.results, resit, moment);
    all.results = all.results.concat(results);
    all.obstacles = [...new Set([...all.obstacles, ...obstacles])];
  }
  return all;
}
