import { groupBy } from '#models/base/group-by';
import type { Attainment } from '#models/programmes/degree-audit';
import type { Progress } from '#models/programmes/progress.api';
import { standingOf, type Attempt } from '#models/results/academic-record';
import { exceptionsOf, type ExceptionRow } from '../../data/programmes/exceptions';
import { coursesTakenBy, type TakenCourse } from '../../data/programmes/learners';
import { attemptsOfStudents, briefAttemptsOf } from '../../data/results/attempts';
import type { SystemContext } from '../engine/context';

/** What a student has done so far. */
export interface History extends Attainment {
  passed: Progress['passed'];
  exceptions: ExceptionRow[];
  failed: Attempt[];
  creditsEarned: number;
  attempts: Attempt[];
}

type Reader = Pick<SystemContext, 'db' | 'today'>;

/** No more than an audit needs, for auditing a whole campus. */
export async function attainmentsOf({ db }: Reader, studentIds: string[]): Promise<(studentId: string) => Attainment> {
  const attempts = await briefAttemptsOf(db, studentIds);
  const exceptions = groupBy(await exceptionsOf(db, { studentIds }), ({ studentId }) => studentId);
  return (studentId) => {
    const { passed, cumulativeGpa: gpa } = standingOf(attempts.get(studentId) ?? []);
    return {
      passed: passed.map(({ subjectId: id, credits }) => ({ id, credits })),
      gpa,
      exceptions: exceptions.get(studentId) ?? [],
    };
  };
}

/** Reads them all at once, and gives each when it is asked for. */
async function historiesOf({ db }: Reader, studentIds: string[]): Promise<(studentId: string) => History> {
  const attemptsBy = await attemptsOfStudents(db, studentIds);
  const exceptions = groupBy(await exceptionsOf(db, { studentIds }), ({ studentId }) => studentId);
  return (studentId) => {
    const attempts = attemptsBy.get(studentId) ?? [];
    const { passed, failed, cumulativeGpa, creditsEarned } = standingOf(attempts);
    return {
      passed: passed.map(({ subjectId, subjectCode, courseTitle, credits }) => ({
        id: subjectId,
        code: subjectCode,
        title: courseTitle,
        credits,
      })),
      gpa: cumulativeGpa,
      exceptions: exceptions.get(studentId) ?? [],
      failed,
      creditsEarned,
      attempts,
    };
  };
}

export interface Studies extends History {
  /** Their courses that have no result yet, or one that is withheld. */
  underWay: TakenCourse[];
}

export async function studiesOf(reader: Reader, studentIds: string[]): Promise<(studentId: string) => Studies> {
  const historyOf = await historiesOf(reader, studentIds);
  const taken = groupBy(
    await coursesTakenBy(reader.db, { studentIds, today: reader.today }),
    ({ studentId }) => studentId,
  );
  return (studentId) => {
    const history = historyOf(studentId);
    const decided = new Set(
      history.attempts.flatMap(({ courseId, outcome }) => (outcome === 'withheld' ? [] : courseId)),
    );
    return { ...history, underWay: taken.get(studentId)?.filter(({ courseId }) => !decided.has(courseId)) ?? [] };
  };
}

/** For a course whose term starts on that day. A waived subject, or one whose substitute is passed, counts as passed. */
export function readinessOf(
  { passed, exceptions, underWay }: Studies,
  termStart: string,
): { passedIds: string[]; awaitedIds: string[] } {
  const own = passed.map(({ id }) => id);
  const excused = exceptions.flatMap(({ subjectId, substituteId }) =>
    subjectId && (!substituteId || own.includes(substituteId)) ? subjectId : [],
  );
  return {
    passedIds: [...own, ...excused],
    awaitedIds: underWay.filter((course) => course.termStart < termStart).map(({ subjectId }) => subjectId),
  };
}
