import * as z from 'zod/mini';
import { paperTitle } from '../exams/exam';
import { id, instant } from '../base/fields';
import { percentOf } from './grades';
import { markFields } from './mark';
import { listed } from '../base/plural';

export const RE_EVALUATION_STATUSES = ['pending', 'revised', 'upheld'] as const;
export type ReEvaluationStatus = (typeof RE_EVALUATION_STATUSES)[number];

export const gradedFields = { grade: z.nullable(z.string()), gradePoint: z.nullable(z.number()) };

/** What names a paper in a list. */
export const paperHeading = {
  paperId: id,
  examId: id,
  examName: z.string(),
  termName: z.string(),
  courseCode: z.string(),
  courseTitle: z.string(),
  name: z.string(),
  maxMarks: z.number(),
};
export type PaperHeading = z.output<z.ZodMiniObject<typeof paperHeading>>;

export const studentFields = { studentId: id, studentName: z.string(), studentNo: z.nullable(z.string()) };

/** One student's mark in one paper. */
export const result = z.object({
  ...paperHeading,
  courseId: id,
  studentId: id,
  /** For staff. */
  studentName: z.optional(z.string()),
  studentNo: z.optional(z.nullable(z.string())),
  date: instant,
  publishedAt: z.nullable(instant),
  retake: z.boolean(),
  weight: z.nullable(z.number()),
  credits: z.nullable(z.number()),
  ...markFields,
  ...gradedFields,
  classAverage: z.nullable(z.number()),
  /** The mark before moderation added to it. */
  rawMarks: z.nullable(z.number()),
  /** The mark before the latest revision, and the reason given for it. */
  revisedFrom: z.nullable(z.string()),
  revisionReason: z.nullable(z.string()),
  reEvaluation: z.nullable(z.enum(RE_EVALUATION_STATUSES)),
  /** Why a mark was upheld. */
  reEvaluationAnswer: z.nullable(z.string()),
});
export type Result = z.output<typeof result>;

/** An interim exam has no GPA. */
export const examResult = z.object({ id, name: z.string(), termName: z.string(), gpa: z.nullable(z.number()) });
export type ExamResult = z.output<typeof examResult>;

/** Undefined unless two papers that were sat differ. */
export function strengthsSentence(results: readonly Result[]): string | undefined {
  const ranked = results
    .flatMap((each) =>
      each.marks === null ? [] : [{ title: paperTitle(each), percent: percentOf(each.marks, each.maxMarks) }],
    )
    .sort((a, b) => b.percent - a.percent);
  const [best, worst] = [ranked[0]?.percent, ranked.at(-1)?.percent];
  if (best === worst) return undefined;
  const papersAt = (percent: number | undefined): string => {
    const titles = ranked.filter((paper) => paper.percent === percent).map(({ title }) => title);
    return `${titles.length > 1 ? 'were' : 'was'} ${listed(titles)} (${percent}%)`;
  };
  return `Your strongest ${papersAt(best)}, and your weakest ${papersAt(worst)}.`;
}
