import { can } from '#models/access/who';
import { thresholdOf } from '#models/attendance/attendance';
import { sumOf } from '#models/base/sum';
import type { GuardianPart, Track, TrackedCourse } from '#models/insights/track';
import type { trackApi } from '#models/insights/track.api';
import { auditDegree, auditIfPassed } from '#models/programmes/degree-audit';
import type { Curriculum } from '#models/programmes/programme';
import { found } from '#models/base/refusal';
import { inOrderSat } from '#models/results/academic-record';
import { remainingClasses, studentStanding } from '../../data/attendance/attendance-student';
import { creditOf } from '../../data/fees/accounts';
import { unpaidInvoices } from '../../data/fees/invoices';
import { listLearners } from '../../data/programmes/learners';
import { curriculaOf } from '../../data/programmes/programmes';
import { coursesInTerm, termsOnOffer } from '../../data/programmes/registration';
import type { SystemContext } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { holdsOf } from '../fees/holds/holds';
import { studiesOf, type Studies } from '../programmes/histories';
import { checkReaches } from '../programmes/progress';
import { marksInCourses } from './course-marks';

type Part = GuardianPart | 'degree' | 'holds' | 'registration';

async function feesOf({ db, today }: SystemContext, studentId: string): Promise<Track['fees']> {
  const unpaid = (await unpaidInvoices(db, studentId, today)).filter(({ outstanding }) => outstanding > 0);
  const sumOver = (invoices: typeof unpaid): number => sumOf(invoices, ({ outstanding }) => outstanding);
  const dueDate = unpaid.find(({ status }) => status !== 'overdue')?.dueDate;
  return {
    toPay: sumOver(unpaid),
    overdue: sumOver(unpaid.filter(({ status }) => status === 'overdue')),
    credit: (await creditOf(db, studentId)).credit,
    next: dueDate ? { dueDate, amount: sumOver(unpaid.filter((invoice) => invoice.dueDate === dueDate)) } : null,
  };
}

function resultsOf({ gpa, creditsEarned, failed, underWay, attempts }: Studies): Track['results'] {
  const sat = attempts.filter(({ termId }) => termId).sort(inOrderSat);
  const latest = new Map(
    sat.filter(({ termId }) => termId === sat.at(-1)?.termId).map((attempt) => [attempt.subjectId, attempt]),
  );
  return {
    ...{ gpa, creditsEarned },
    failedCodes: failed
      .filter(({ subjectId }) => !underWay.some((course) => course.subjectId === subjectId))
      .map(({ subjectCode }) => subjectCode),
    latest: Array.from(latest.values(), ({ courseCode: code, courseTitle: title, grade }) => ({ code, title, grade })),
  };
}

function degreeOf(curriculum: Curriculum, studies: Studies): Track['degree'] {
  const audit = auditDegree(curriculum, studies);
  const then = auditIfPassed(
    curriculum,
    studies,
    studies.underWay.map(({ subjectId, credits }) => ({ id: subjectId, credits })),
  );
  const isGpaShort = studies.gpa !== null && audit.missing.some(({ kind }) => kind === 'gpa');
  return {
    ...audit,
    name: curriculum.name,
    creditsUnderWay: Math.round((then.creditsEarned - audit.creditsEarned) * 100) / 100,
    remainingThen: then.creditsRemaining,
    isUnsettled: audit.isUnsettled || then.isUnsettled,
    gpaNeeded: isGpaShort ? curriculum.minimumGpa : null,
  };
}

async function termsToRegister({ db, now, today }: SystemContext, studentId: string): Promise<Track['toRegister']> {
  const terms: Track['toRegister'] = [];
  for (const term of await termsOnOffer(db, { now, today })) {
    const isOpen = term.opens <= now && now <= term.closes;
    if (isOpen && (await coursesInTerm(db, { studentId, termId: term.id, today })).length === 0) terms.push(term);
  }
  return terms;
}

export async function trackOf(context: SystemContext, studentId: string, parts: readonly Part[]): Promise<Track> {
  const { db, now, today, institution } = context;
  const shows = (part: Part): boolean => parts.includes(part);
  const { name, status, versionId } = found((await listLearners(db, today, { ids: [studentId] }))[0], 'student');
  const { courses, overall } = await studentStanding(context, studentId);
  const current = shows('attendance') || shows('results') ? courses.filter((course) => course.current) : [];
  const left = await remainingClasses(db, { studentId, now, courseIds: current.map(({ courseId }) => courseId) });
  const studies = (await studiesOf(context, [studentId]))(studentId);
  const marks = shows('results') ? await marksInCourses(context, studentId, studies) : undefined;
  const [curriculum] = (await curriculaOf(db, shows('degree') && versionId ? [versionId] : [])).values();

  const tracked = current.map(({ courseId: id, code, title, ...standing }): TrackedCourse => {
    const remaining = left.find(({ courseId }) => courseId === id)?.remaining ?? 0;
    return {
      id,
      code,
      title,
      attendance: shows('attendance') ? { ...standing, remaining } : undefined,
      marks: marks?.(id),
    };
  });
  return {
    ...{ name, status, courses: tracked },
    attendance: shows('attendance') ? { ...overall, threshold: thresholdOf(institution) } : undefined,
    results: shows('results') ? resultsOf(studies) : undefined,
    fees: shows('fees') ? await feesOf(context, studentId) : undefined,
    holds: shows('holds') ? await holdsOf(context, studentId) : [],
    degree: curriculum && degreeOf(curriculum, studies),
    toRegister: shows('registration') && status === 'studying' ? await termsToRegister(context, studentId) : [],
  };
}

const READERS = {
  attendance: ['student', 'records'],
  results: ['student', 'exams'],
  fees: ['student', 'desk'],
  degree: ['student', 'records', 'exams'],
  holds: ['student', 'office'],
  registration: ['student'],
} as const satisfies Record<Part, unknown>;

export const trackHandlers: Handlers<typeof trackApi> = {
  read(context, { id }) {
    checkReaches(context, id);
    return trackOf(
      context,
      id,
      (Object.keys(READERS) as Part[]).filter((part) => can(context.user, READERS[part])),
    );
  },
};
