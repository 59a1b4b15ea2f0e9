import * as z from 'zod/mini';
import { codeKey } from '../courses/course';
import { id, instant } from '../base/fields';
import { combinedPercent, gpaOf, gradedAt, isPass } from './grades';
import { groupBy } from '../base/group-by';
import { hundredths, markFields } from './mark';
import { listed } from '../base/plural';
import { gradedFields, type ExamResult, type Result } from './result';
import { sumOf } from '../base/sum';

/** One course in one exam: its papers together. */
const attempt = z.object({
  examId: id,
  examName: z.string(),
  termName: z.string(),
  courseCode: z.string(),
  courseTitle: z.string(),
  date: instant,
  credits: z.number(),
  paperCount: z.number(),
  percent: z.nullable(z.number()),
  code: markFields.code,
  ...gradedFields,
  retake: z.boolean(),
});
export type Attempt = z.output<typeof attempt>;

const standing = { creditsAttempted: z.number(), creditsEarned: z.number() };

export const academicRecord = z.object({
  terms: z.array(
    z.object({
      name: z.string(),
      /** `counts` says whether it is in the cumulative GPA. */
      attempts: z.array(z.extend(attempt, { counts: z.boolean() })),
      gpa: z.nullable(z.number()),
      ...standing,
    }),
  ),
  cumulativeGpa: z.nullable(z.number()),
  ...standing,
});
export type AcademicRecord = z.output<typeof academicRecord>;

function attemptOf(papers: [Result, ...Result[]]): Attempt {
  const { examId, examName, termName, courseCode, courseTitle, credits, date } = papers.at(-1) ?? papers[0];
  const percent = combinedPercent(papers);
  const absent = papers.every(({ code }) => code === 'AB');
  const code = papers.some((paper) => paper.code === 'WH') ? 'WH' : absent ? 'AB' : null;
  const { grade, gradePoint } = gradedAt(percent);
  const [paperCount, retake] = [papers.length, papers.some((paper) => paper.retake)];
  return {
    examId,
    examName,
    termName,
    courseCode,
    courseTitle,
    credits,
    date,
    paperCount,
    percent,
    code,
    grade,
    gradePoint,
    retake,
  };
}

export function inOrderSat(a: Pick<Result, 'date' | 'examId'>, b: Pick<Result, 'date' | 'examId'>): number {
  return a.date === b.date ? Number(a.examId) - Number(b.examId) : a.date < b.date ? -1 : 1;
}

/** One student's attempts, the earliest first. Only papers that are sat together combine, so one exam can hold two. */
export function attemptsOf(results: readonly Result[]): Attempt[] {
  const courses = groupBy(
    results.toSorted(inOrderSat),
    ({ examId, courseId, retake }) => `${examId} ${courseId} ${retake}`,
  );
  return Array.from(courses.values(), attemptOf).sort(inOrderSat);
}

/** For each course code, the latest attempt that was sat. An absence counts only when there is no other. */
export function countingAttempts(attempts: readonly Attempt[]): Attempt[] {
  const courses = groupBy(attempts, ({ courseCode }) => codeKey(courseCode));
  return Array.from(courses.values(), (all) => all.findLast(({ code }) => code !== 'AB') ?? all.at(-1) ?? all[0]);
}

/** The attempt at the same course that counts in place of this one, if another does. */
export function countedInstead(attempts: readonly Attempt[], of: Attempt): Attempt | undefined {
  const [counting] = countingAttempts(
    attempts.filter(({ courseCode }) => codeKey(courseCode) === codeKey(of.courseCode)),
  );
  return counting === of ? undefined : counting;
}

/** Says where a result of this exam displaces another in the cumulative GPA, or is displaced. */
export function replacementSentences(attempts: readonly Attempt[], examId: string): string[] {
  const pairs = attempts.flatMap((dropped) => {
    const kept = countedInstead(attempts, dropped);
    return kept && [kept.examId, dropped.examId].includes(examId) ? [{ kept, dropped }] : [];
  });
  const byExams = groupBy(pairs, ({ kept, dropped }) => `${kept.examId} ${dropped.examId}`);
  return Array.from(byExams.values(), (alike) => {
    const { kept, dropped } = alike[0];
    const codes = listed(alike.map((pair) => pair.kept.courseCode));
    return `For ${codes}, your result in ${examBeside(kept, dropped)} counts in place of ${examBeside(dropped, kept)}.`;
  });
}

/** An attempt's exam, with whatever tells it from the other's. */
export function examBeside({ examId, examName, termName, retake }: Attempt, other: Attempt): string {
  if (examId === other.examId) return `${examName} (${retake ? 'retake' : 'ordinary paper'})`;
  return termName === other.termName ? examName : `${examName} (${termName})`;
}

/** Each exam with its GPA, the earliest first. */
export function examsOf(attempts: readonly Attempt[]): ExamResult[] {
  return Array.from(
    groupBy(attempts, ({ examId }) => examId),
    ([examId, courses]) => ({
      id: examId,
      name: courses[0].examName,
      termName: courses[0].termName,
      gpa: gpaOf(countingAttempts(courses)),
    }),
  );
}

function creditsOf(courses: readonly Attempt[]): Pick<AcademicRecord, keyof typeof standing> {
  const creditsIn = (some: readonly Attempt[]): number => sumOf(some, ({ credits }) => hundredths(credits)) / 100;
  return { creditsAttempted: creditsIn(courses), creditsEarned: creditsIn(courses.filter(isPass)) };
}

/** An attempt is listed under the term of its exam. A term's figures are as they stood when it ended. */
export function recordOf(results: readonly Result[]): AcademicRecord {
  const attempts = attemptsOf(results);
  const counting = countingAttempts(attempts);
  // Within one term, a final exam after a failed mid-term is no retake.
  const followsFailure = (later: Attempt): boolean =>
    attempts
      .slice(0, attempts.indexOf(later))
      .filter(({ grade, termName }) => grade === 'F' && termName !== later.termName)
      .some(({ courseCode }) => codeKey(courseCode) === codeKey(later.courseCode));

  const terms = Array.from(
    groupBy(attempts, ({ termName }) => termName),
    ([name, inTerm]) => {
      const courses = countingAttempts(inTerm);
      const shown = inTerm.map((each) => ({
        ...each,
        retake: each.retake || followsFailure(each),
        counts: counting.includes(each),
      }));
      return { name, attempts: shown, gpa: gpaOf(courses), ...creditsOf(courses) };
    },
  );
  return { terms, cumulativeGpa: gpaOf(counting), ...creditsOf(counting) };
}
