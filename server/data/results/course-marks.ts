import { sql } from 'kysely';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import type { ExamKind, ExamStatus } from '#models/exams/exam';
import { markOf, type Mark } from '#models/results/mark';
import type { Plan } from '#models/results/rule/plan';
import type { Scale } from '#models/results/scale';
import type { Db } from '../../storage/database';
import { candidates } from '../exams/candidates';
import { idsFrom } from '../exams/papers';
import { workOfCourses, workRecords, type Work, type WorkRecord } from './coursework';
import { plansOf } from './plans';
import { SCALE_OF_COURSE, scaleFrom } from './scales';
import { storedResults, type StoredResult } from './stored-results';

export interface CoursePaper {
  id: string;
  courseId: string;
  examId: string;
  examName: string;
  examTermId: string;
  kind: ExamKind;
  status: ExamStatus;
  upgraded: boolean;
  name: string;
  date: string | null;
  maxMarks: number;
  weight: number | null;
  retake: boolean;
  replacesIds: string[];
  furtherPart: boolean;
  addedMarks: number;
  liftWithin: number;
  /** By student. Null is a candidate's blank. Moderation is in them only once they are published. */
  marks: Map<string, Mark>;
  /** Why forms for its exam were rejected, by student. */
  rejections: Map<string, string>;
}

export interface CourseStudent {
  studentId: string;
  from: string | null;
  to: string | null;
  /** They withdrew before the term's end. */
  hasLeft: boolean;
}

/** All that a course's results are worked out from, as it is today, and those that are stored. */
export interface CourseMarks {
  id: string;
  code: string;
  title: string;
  termId: string;
  termEnd: string;
  subjectId: string;
  subjectCode: string;
  subjectTitle: string;
  credits: number | null;
  scale: Scale;
  plan: (Plan & { fromOffice: boolean }) | undefined;
  /** Those of exams that have left draft, in the order in which they are sat. */
  papers: CoursePaper[];
  work: (Work & { records: Map<string, WorkRecord> })[];
  students: CourseStudent[];
  stored: StoredResult[];
}

export interface Wanted {
  studentId?: string;
  /** Leaves out blanks, for a caller who knows that there are none or has no use for them. */
  withoutBlanks?: boolean;
}

export function ordinaryPapersOf(
  db: Db,
  courseId: string,
): Promise<Pick<CoursePaper, 'id' | 'name' | 'examName' | 'kind' | 'status'>[]> {
  return db
    .selectFrom('papers')
    .innerJoin('exams', 'exams.id', 'papers.examId')
    .select(['papers.id', 'papers.name', 'exams.name as examName', 'kind', 'status'])
    .where((eb) => eb.and({ courseId, retake: false }))
    .orderBy('papers.id')
    .execute();
}

async function papersOfCourses(
  db: Db,
  today: string,
  courseIds: string[],
  { studentId, withoutBlanks }: Wanted,
): Promise<CoursePaper[]> {
  const rows = await db
    .selectFrom('papers')
    .innerJoin('exams', 'exams.id', 'papers.examId')
    .select([
      'papers.id',
      'courseId',
      'examId',
      'exams.name as examName',
      'exams.termId as examTermId',
      'kind',
      'status',
      'upgraded',
    ])
    .select([
      'papers.name',
      'date',
      'maxMarks',
      'weight',
      'retake',
      'replaces',
      'furtherPart',
      'addedMarks',
      'liftWithin',
    ])
    .where('courseId', 'in', courseIds)
    .where('status', '<>', 'draft')
    .orderBy('date', (order) => order.asc().nullsLast())
    .orderBy('papers.id')
    .execute();
  const marks = new Map(rows.map(({ id }) => [id, new Map<string, Mark>()]));
  const open = withoutBlanks ? [] : idsOf(rows.filter(({ status }) => status === 'evaluating'));
  if (open.length > 0) {
    const sitting = candidates(db, today)
      .select(['formPapers.paperId', 'examForms.studentId'])
      .where('formPapers.paperId', 'in', open)
      .where((eb) => eb.and({ 'examForms.studentId': studentId }));
    for (const row of await sitting.execute()) marks.get(row.paperId)?.set(row.studentId, null);
  }
  const given = db
    .selectFrom('marks')
    .select(['paperId', 'studentId', 'hundredths', 'code'])
    .where('paperId', 'in', idsOf(rows))
    .where((eb) => eb.and({ studentId }));
  for (const row of await given.execute())
    marks
      .get(row.paperId)
      ?.set(row.studentId, markOf({ code: row.code, marks: row.hundredths && row.hundredths / 100 }));

  const rejected = await db
    .selectFrom('examForms')
    .select(['examId', 'studentId', 'reason'])
    .where((eb) => eb.and({ status: 'rejected', studentId }))
    .where('examId', 'in', [...new Set(rows.map(({ examId }) => examId))])
    .execute();
  const rejections = new Map<string, Map<string, string>>(rows.map(({ examId }) => [examId, new Map()]));
  for (const form of rejected) rejections.get(form.examId)?.set(form.studentId, form.reason);

  return rows.map((row) => ({
    ...row,
    maxMarks: row.maxMarks / 100,
    weight: row.weight && row.weight / 100,
    addedMarks: (row.addedMarks ?? 0) / 100,
    liftWithin: (row.liftWithin ?? 0) / 100,
    replacesIds: idsFrom(row.replaces),
    marks: marks.get(row.id) ?? new Map<string, Mark>(),
    rejections: rejections.get(row.examId) ?? new Map<string, string>(),
  }));
}

/** A fixed number of statements for any number of courses. Coursework is read only where `needsWork` asks for it. */
export async function readCourseMarks(
  { db, today }: { db: Db; today: string },
  courseIds: string[],
  wanted: Wanted = {},
  needsWork = (course: Pick<CourseMarks, 'plan' | 'students'>): boolean =>
    !!course.plan || course.students.some(({ hasLeft }) => hasLeft),
): Promise<CourseMarks[]> {
  const { studentId } = wanted;
  const rows = await db
    .selectFrom('courses')
    .innerJoin('subjects', 'subjects.id', 'courses.subjectId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select([
      'courses.id',
      'courses.code',
      'courses.title',
      'termId',
      'terms.end as termEnd',
      'subjectId',
      'courses.credits',
    ])
    .select(['subjects.code as subjectCode', 'subjects.title as subjectTitle', SCALE_OF_COURSE.as('scale')])
    .where('courses.id', 'in', courseIds)
    .orderBy('courses.codeKey')
    .orderBy('courses.id')
    .execute();
  const enrolments = await db
    .selectFrom('enrolments')
    .select(['courseId', 'studentId', 'from', 'to'])
    .where('courseId', 'in', courseIds)
    .where((eb) => eb.and({ studentId }))
    .orderBy(sql`1, 2`)
    .execute();
  const rosters = groupBy(enrolments, ({ courseId }) => courseId);
  const plans = await plansOf(db, courseIds);
  const papers = groupBy(await papersOfCourses(db, today, courseIds, wanted), ({ courseId }) => courseId);
  const stored = await storedResults(db, courseIds, studentId);
  const courses = rows.map((course) => ({
    ...course,
    scale: scaleFrom(course.scale),
    plan: plans.get(course.id),
    papers: papers.get(course.id) ?? [],
    stored: stored.get(course.id) ?? [],
    students: (rosters.get(course.id) ?? []).map(({ studentId: id, from, to }) => ({
      studentId: id,
      from,
      to,
      hasLeft: to !== null && to < today && to < course.termEnd,
    })),
  }));

  const work = await workOfCourses(db, idsOf(courses.filter(needsWork)));
  const records = groupBy(await workRecords(db, idsOf(work), studentId), ({ assignmentId }) => assignmentId);
  const byCourse = groupBy(
    work.map((piece) => ({
      ...piece,
      records: new Map(records.get(piece.id)?.map((record) => [record.studentId, record])),
    })),
    ({ courseId }) => courseId,
  );
  return courses.map((course) => ({ ...course, work: byCourse.get(course.id) ?? [] }));
}
