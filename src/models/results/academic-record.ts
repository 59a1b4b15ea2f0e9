import * as z from 'zod/mini';
import { date, id, instant } from '../base/fields';
import { groupBy } from '../base/group-by';
import { sumOf } from '../base/sum';
import { gpaOf, isPass } from './grades';
import { hundredths, markFields } from './mark';
import { verdict } from './rule/outcome';
import { FAIL } from './scale';

/** A stored result: a course's own, a resit of it, or transfer credit. */
export const attempt = z.extend(verdict, {
  sheetId: id,
  subjectId: id,
  subjectCode: z.string(),
  /** Null for transfer credit, as are the term and the exam. */
  courseId: z.nullable(id),
  courseCode: z.string(),
  courseTitle: z.string(),
  termId: z.nullable(id),
  termName: z.nullable(z.string()),
  /** Also null for a course that was published with no final. */
  examId: z.nullable(id),
  examName: z.nullable(z.string()),
  /** When its last paper was sat, which orders the attempts. */
  date: instant,
  credits: z.number(),
  paperCount: z.number(),
  resit: z.boolean(),
  /** As 1.0.0 published it, when each exam was an attempt. */
  carriedOver: z.boolean(),
  /** Where transfer credit comes from. */
  source: z.nullable(z.string()),
  /** Why the exam form was rejected. */
  note: z.nullable(z.string()),
  revisedFrom: z.nullable(z.string()),
  revisionReason: z.nullable(z.string()),
});
export type Attempt = z.output<typeof attempt>;

/** The least of an attempt that decides what counts. */
export type Countable = Pick<
  Attempt,
  'subjectId' | 'examId' | 'date' | 'credits' | 'outcome' | 'grade' | 'gradePoint' | 'resit' | 'carriedOver'
> &
  Partial<Pick<Attempt, 'revisedFrom'>>;

/** `counts` says whether it is in the GPAs and the credits. `retake` is a resit, or a repeat after an F. */
const listedAttempt = z.extend(attempt, { counts: z.boolean(), retake: z.boolean(), code: markFields.code });
export type ListedAttempt = z.output<typeof listedAttempt>;

const credits = { creditsAttempted: z.number(), creditsEarned: z.number() };

export const academicRecord = z.object({
  terms: z.array(
    z.object({
      name: z.string(),
      start: z.nullable(date),
      end: z.nullable(date),
      attempts: z.array(listedAttempt),
      gpa: z.nullable(z.number()),
      ...credits,
    }),
  ),
  /** The same attempts in brief, as one list. */
  results: z.array(
    z.pick(listedAttempt, {
      subjectCode: true,
      credits: true,
      percent: true,
      grade: true,
      gradePoint: true,
      outcome: true,
      counts: true,
    }),
  ),
  cumulativeGpa: z.nullable(z.number()),
  ...credits,
});
export type AcademicRecord = z.output<typeof academicRecord>;

export function inOrderSat(a: Pick<Attempt, 'date' | 'examId'>, b: Pick<Attempt, 'date' | 'examId'>): number {
  return a.date === b.date ? Number(a.examId) - Number(b.examId) : a.date < b.date ? -1 : 1;
}

export function earnsCredit(of: Pick<Attempt, 'outcome' | 'grade'>): boolean {
  return of.outcome === 'transfer' || isPass(of);
}

/** A resit is for those who failed, so it cannot take away a better pass that a revision has given since. */
function latestSat<Each extends Countable>(all: Each[]): Each | undefined {
  const latest = all.findLast(({ outcome }) => outcome === 'graded' || outcome === 'withheld');
  if (!latest?.resit || latest.carriedOver || latest.outcome === 'withheld') return latest;
  const before = all.slice(0, all.indexOf(latest));
  const start = before.findLastIndex(({ resit }) => !resit);
  return before
    .slice(Math.max(0, start))
    .filter((each) => isPass(each) && each.revisedFrom)
    .reduceRight((best, each) => ((each.gradePoint ?? 0) > (best.gradePoint ?? 0) ? each : best), latest);
}

function countingInSubject<Each extends Countable>(all: Each[]): Each[] {
  const inGpa =
    latestSat(all) ??
    // Absence from a resit leaves the earlier result.
    all.findLast(
      ({ outcome, resit, carriedOver }, index) => outcome === 'absent' && (!resit || carriedOver || index === 0),
    );
  const transfer = inGpa && isPass(inGpa) ? undefined : all.findLast(({ outcome }) => outcome === 'transfer');
  return [inGpa, transfer].filter((each) => each !== undefined);
}

/** For each subject: the latest attempt that was sat, or else an absence; and transfer credit unless it was passed here. */
export function countingAttempts<Each extends Countable>(attempts: readonly Each[]): Each[] {
  return [...groupBy(attempts.toSorted(inOrderSat), ({ subjectId }) => subjectId).values()].flatMap(countingInSubject);
}

/** Of attempts that count. */
export function gpaAmong(counting: readonly Countable[]): number | null {
  return gpaOf(counting.filter(({ outcome }) => outcome !== 'transfer'));
}

function creditsAmong(counting: readonly Countable[]): Pick<AcademicRecord, keyof typeof credits> {
  const creditsIn = (some: Iterable<Countable>): number => sumOf(some, (each) => hundredths(each.credits)) / 100;
  const bySubject = new Map(counting.map((each) => [each.subjectId, each]));
  return { creditsAttempted: creditsIn(bySubject.values()), creditsEarned: creditsIn(counting.filter(earnsCredit)) };
}

export interface Standing<Each> extends Pick<AcademicRecord, 'cumulativeGpa' | keyof typeof credits> {
  /** One for each subject that has earned its credits, by a pass or by transfer. */
  passed: Each[];
  /** One for each subject that stands at F. */
  failed: Each[];
}

/** What one student's attempts come to. */
export function standingOf<Each extends Countable>(attempts: readonly Each[]): Standing<Each> {
  const counting = countingAttempts(attempts);
  const passed = counting.filter(earnsCredit);
  const failed = counting.filter(
    ({ grade, subjectId }) => grade === FAIL && !passed.some((each) => each.subjectId === subjectId),
  );
  return { passed, failed, cumulativeGpa: gpaAmong(counting), ...creditsAmong(counting) };
}

export type DatedAttempt = Attempt & { termStart: string | null; termEnd: string | null };

const CODES: Partial<Record<Attempt['outcome'], ListedAttempt['code']>> = { absent: 'AB', withheld: 'WH' };

/** A term's figures are of its attempts that count, so each GPA follows from the rows shown with it. */
export function recordOf(given: readonly DatedAttempt[]): AcademicRecord {
  const attempts = given.toSorted(inOrderSat);
  const counting = countingAttempts(attempts);
  const listed = attempts.map((each, index) => ({
    ...each,
    counts: counting.includes(each),
    code: CODES[each.outcome] ?? null,
    retake:
      each.resit ||
      (each.termId !== null &&
        attempts
          .slice(0, index)
          .some(
            ({ grade, subjectId, termId }) => grade === FAIL && subjectId === each.subjectId && termId !== each.termId,
          )),
  }));
  const terms = Array.from(groupBy(listed, ({ termId }) => termId).values(), (inTerm) => {
    const { termName, termStart: start, termEnd: end } = inTerm[0];
    const own = inTerm.filter(({ counts }) => counts);
    return {
      name: termName ?? 'Transfer credit',
      start,
      end,
      attempts: inTerm,
      gpa: gpaAmong(own),
      ...creditsAmong(own),
    };
  });
  terms.sort((a, b) => (a.start ?? '').localeCompare(b.start ?? ''));
  return {
    terms,
    results: terms.flatMap((term) => term.attempts),
    cumulativeGpa: gpaAmong(counting),
    ...creditsAmong(counting),
  };
}

/** The attempt at the same subject that counts in place of this one, if another does. */
export function countedInstead(attempts: readonly ListedAttempt[], of: ListedAttempt): ListedAttempt | undefined {
  return of.counts ? undefined : attempts.find(({ counts, subjectId }) => counts && subjectId === of.subjectId);
}
