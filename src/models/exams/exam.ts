import * as z from 'zod/mini';
import { MINUTE_MS } from '../base/days';
import { id, ids, instant, paragraph, text } from '../base/fields';

export const EXAM_STATUSES = ['draft', 'scheduled', 'evaluating', 'published'] as const;
export type ExamStatus = (typeof EXAM_STATUSES)[number];

/** A final makes its courses' results. An interim exam shows its marks, and gives no credit and no GPA. */
export const EXAM_KINDS = ['interim', 'final'] as const;
export type ExamKind = (typeof EXAM_KINDS)[number];

export const FORM_STATUSES = ['submitted', 'accepted', 'rejected'] as const;
export type FormStatus = (typeof FORM_STATUSES)[number];

export const MOST_PAPERS = 5_000;

export const exam = z.object({
  id,
  name: text(120),
  kind: z.enum(EXAM_KINDS),
  termId: id,
  termName: z.string(),
  formOpen: instant,
  formClose: instant,
  status: z.enum(EXAM_STATUSES),
  publishedAt: z.nullable(instant),
});
export type Exam = z.output<typeof exam>;

const positiveMarks = z
  .number()
  .check(z.gte(0.01, 'Enter more than 0.'), z.lte(10_000), z.multipleOf(0.01, 'Use at most two decimals.'));

export const paper = z.object({
  id,
  examId: id,
  courseId: id,
  courseCode: z.string(),
  courseTitle: z.string(),
  name: paragraph(60),
  /** When it starts, or null until it has been given a time. */
  date: z.nullable(instant),
  durationMinutes: z.int().check(z.gte(5), z.lte(720)),
  room: paragraph(80),
  maxMarks: positiveMarks,
  /** Its share among the papers of its course. Null means `maxMarks`. */
  weight: z.nullable(positiveMarks),
  /** A resit: only for students who have yet to pass the subject. */
  retake: z.boolean(),
  /** The papers whose place a resit takes. None means all the final ones. */
  replacesIds: ids(20),
});
export type Paper = z.output<typeof paper>;

/** A paper in someone's own schedule. */
export const scheduledPaper = z.extend(paper, {
  examName: z.string(),
  date: instant,
  /** A student's form for that exam. */
  formStatus: z.nullable(z.enum(FORM_STATUSES)),
});
export type ScheduledPaper = z.output<typeof scheduledPaper>;

export const examForm = z.object({
  id,
  examId: id,
  studentId: id,
  paperIds: z.array(id),
  status: z.enum(FORM_STATUSES),
  reason: z.string(),
  submittedAt: instant,
});
export type ExamForm = z.output<typeof examForm>;

/** What the student and the administrator are told of. Neither stops a form. */
export const formWarnings = z.object({
  lowAttendance: z.array(z.object({ courseId: id, courseCode: z.string(), percent: z.number() })),
  hasOverdueFees: z.boolean(),
  /** The amount, which the exam office is not told. */
  overdueFees: z.nullable(z.number()),
});
export type FormWarnings = z.output<typeof formWarnings>;

/** Status moves forward only, one step at a time. */
export function nextStatus(status: ExamStatus): ExamStatus | undefined {
  return EXAM_STATUSES[EXAM_STATUSES.indexOf(status) + 1];
}

/** Until marking starts, papers may move and forms may be turned down. */
export function isBeingPlanned({ status }: Pick<Exam, 'status'>): boolean {
  return status === 'draft' || status === 'scheduled';
}

/** An interim exam may do without forms. Its window then opens and closes at the instant it was made. */
export function takesForms({ kind, formOpen, formClose }: Pick<Exam, 'kind' | 'formOpen' | 'formClose'>): boolean {
  return kind === 'final' || formOpen !== formClose;
}

export type FormWindow = 'not-yet' | 'open' | 'closed';

/** Both ends of the window are inside it. */
export function formWindow(of: Pick<Exam, 'status' | 'formOpen' | 'formClose'>, now: string): FormWindow {
  if (!isBeingPlanned(of) || now > of.formClose) return 'closed';
  return of.status === 'draft' || now < of.formOpen ? 'not-yet' : 'open';
}

/** Whether a student with this form, or with none, should send one now. */
export function needsForm(of: Parameters<typeof formWindow>[0], form: FormStatus | null, now: string): boolean {
  return (form === null || form === 'rejected') && formWindow(of, now) === 'open';
}

/** A course's papers make one grade, so whoever sits one of them sits them all. */
export function areSatTogether(a: Pick<Paper, 'courseId' | 'retake'>, b: Pick<Paper, 'courseId' | 'retake'>): boolean {
  return a.courseId === b.courseId && a.retake === b.retake;
}

/** "Databases", or "Databases (Practical)". */
export function paperTitle({ courseTitle, name }: Pick<Paper, 'courseTitle' | 'name'>): string {
  return name ? `${courseTitle} (${name})` : courseTitle;
}

/** "CS202 Databases". */
export function paperLabel(of: Pick<Paper, 'courseCode' | 'courseTitle' | 'name'>): string {
  return `${of.courseCode} ${paperTitle(of)}`;
}

export function paperEnd({ date, durationMinutes }: { date: string; durationMinutes: number }): string {
  return new Date(Date.parse(date) + durationMinutes * MINUTE_MS).toISOString();
}

/** "45 min", "2 h", "1 h 30 min". */
export function describeDuration(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
}

/** Each pair of papers that are sat at the same time, the earlier first. One may start as another ends. */
export function overlappingPairs<Timed extends Pick<Paper, 'date' | 'durationMinutes'>>(
  papers: readonly Timed[],
): [Timed, Timed][] {
  const timed = papers
    .flatMap((item) => (item.date ? [{ item, start: Date.parse(item.date) }] : []))
    .sort((a, b) => a.start - b.start);
  const pairs: [Timed, Timed][] = [];
  for (const [index, { item, start }] of timed.entries()) {
    for (const later of timed.slice(index + 1)) {
      if (later.start >= start + item.durationMinutes * MINUTE_MS) break;
      pairs.push([item, later.item]);
    }
  }
  return pairs;
}

/** "Asha Rao (00731)". */
export function studentLabel({ name, studentNo }: { name: string; studentNo: string | null }): string {
  return studentNo ? `${name} (${studentNo})` : name;
}

/** A paper among the others of its course: "Finals", or "Finals (Practical)". */
export function sittingTitle({ examName, name }: { examName: string; name: string }): string {
  return name ? `${examName} (${name})` : examName;
}
