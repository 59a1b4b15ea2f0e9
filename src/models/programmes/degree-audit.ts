import * as z from 'zod/mini';
import { id } from '../base/fields';
import { counted } from '../base/plural';
import { sumOf } from '../base/sum';
import { fillBaskets } from './basket-search';
import { inHundredths, type Curriculum } from './programme';

/** A waiver of a subject or a basket, which earns no credits; or another subject that stands in for one. */
export const studyException = z.object({
  subjectId: z.nullable(id),
  basket: z.nullable(z.string()),
  substituteId: z.nullable(id),
});
export type StudyException = z.output<typeof studyException>;

export interface EarnedSubject {
  id: string;
  credits: number;
}

/** What a student has to show. Each subject is there once, by the attempt that counts. */
export interface Attainment {
  passed: readonly EarnedSubject[];
  /** Null before any result, and while one is withheld. */
  gpa: number | null;
  exceptions: readonly StudyException[];
}

export const shortfall = z.object({
  kind: z.enum(['programme', 'subject', 'basket', 'credits', 'gpa', 'unsettled']),
  message: z.string(),
  subjectId: z.optional(id),
  /** How many are still to be earned for it. */
  credits: z.optional(z.number()),
});
export type Shortfall = z.output<typeof shortfall>;

export interface Audit {
  eligible: boolean;
  missing: Shortfall[];
  /** In the curriculum's order. `by` is the subject that meets it: itself, or its substitute. */
  required: { met: boolean; waived: boolean; by: string | undefined }[];
  baskets: { met: boolean; waived: boolean; earned: number; subjectIds: string[] }[];
  creditsEarned: number;
  /** No fewer will do: the larger of what the total lacks, and what the subjects and baskets lack together. */
  creditsRemaining: number;
  /** The search gave up, so the baskets may lack less than is said, or nothing. */
  isUnsettled: boolean;
}

export const NO_PROGRAMME: Shortfall = { kind: 'programme', message: 'No programme has been set.' };

const UNSETTLED: Shortfall = {
  kind: 'unsettled',
  message:
    'The passed subjects can be shared among the baskets in too many ways to try them all, so less may be missing. The records office can check by hand, and waive a basket that is met.',
};

/** Two decimals, less one trailing zero, as on a transcript. */
export const shownGpa = (value: number): string => value.toFixed(2).replace(/0$/, '');

const basketsTaking = new WeakMap<Curriculum, Map<string, number[]>>();

function basketsBySubject(curriculum: Curriculum): Map<string, number[]> {
  let known = basketsTaking.get(curriculum);
  if (!known) {
    known = new Map();
    for (const [position, { subjects }] of curriculum.baskets.entries())
      for (const subject of subjects) known.set(subject.id, [...(known.get(subject.id) ?? []), position]);
    basketsTaking.set(curriculum, known);
  }
  return known;
}

/** A required subject is never better spent in a basket: that could meet one requirement, and would lose one. */
function meetRequired(
  curriculum: Curriculum,
  { exceptions }: Attainment,
  unspent: Map<string, number>,
): Audit['required'] {
  const spend = (subjectId: string | null | undefined): string | undefined =>
    subjectId && unspent.delete(subjectId) ? subjectId : undefined;
  const own = curriculum.required.map((subject) => spend(subject.id));
  return curriculum.required.map((subject, position) => {
    const exception = own[position] ? undefined : exceptions.find(({ subjectId }) => subjectId === subject.id);
    const by = own[position] ?? spend(exception?.substituteId);
    const waived = !!exception && !exception.substituteId;
    return { met: waived || !!by, waived, by };
  });
}

function meetBaskets(
  curriculum: Curriculum,
  { passed, exceptions }: Attainment,
  unspent: Map<string, number>,
): Pick<Audit, 'baskets' | 'isUnsettled'> {
  const taking = basketsBySubject(curriculum);
  const standingIn = exceptions.filter(({ subjectId }) => !passed.some((subject) => subject.id === subjectId));
  const candidates = Array.from(unspent, ([subjectId, credits]) => {
    const replaced = standingIn.find(({ substituteId }) => substituteId === subjectId)?.subjectId;
    const own = taking.get(subjectId) ?? [];
    return { subjectId, credits, baskets: replaced ? [...new Set([...own, ...(taking.get(replaced) ?? [])])] : own };
  });
  const waived = curriculum.baskets.map(({ name }) => exceptions.some(({ basket }) => basket === name));
  const needs = curriculum.baskets.map(({ credits }, position) => (waived[position] ? 0 : inHundredths(credits)));
  const { places, isUnsettled } = fillBaskets(needs, candidates);
  const baskets = needs.map((need, position) => {
    const own = candidates.filter((_, index) => places[index] === position);
    const earned = sumOf(own, ({ credits }) => credits);
    const subjectIds = own.map(({ subjectId }) => subjectId);
    return { met: earned >= need, waived: !!waived[position], earned: earned / 100, subjectIds };
  });
  return { baskets, isUnsettled };
}

function gpaShortfall({ minimumGpa }: Curriculum, gpa: number | null): Shortfall[] {
  if ((gpa ?? 0) >= minimumGpa) return [];
  const message =
    gpa === null
      ? `A cumulative GPA of ${shownGpa(minimumGpa)} is needed, and there is none to show yet.`
      : `The cumulative GPA is ${shownGpa(gpa)}, and ${shownGpa(minimumGpa)} is needed.`;
  return [{ kind: 'gpa', message }];
}

const less = (whole: number, part: number): number => Math.max(0, inHundredths(whole) - inHundredths(part)) / 100;

/** A passed subject counts towards one requirement only, and towards the total. */
export function auditDegree(curriculum: Curriculum, attainment: Attainment): Audit {
  const unspent = new Map(attainment.passed.map((subject) => [subject.id, inHundredths(subject.credits)]));
  const creditsEarned = sumOf(unspent.values(), (credits) => credits) / 100;
  const required = meetRequired(curriculum, attainment, unspent);
  const { baskets, isUnsettled } = meetBaskets(curriculum, attainment, unspent);

  const missing: Shortfall[] = isUnsettled ? [UNSETTLED] : [];
  for (const [position, { id: subjectId, code, title, credits }] of curriculum.required.entries()) {
    if (!required[position]?.met)
      missing.push({
        kind: 'subject',
        subjectId,
        credits: credits ?? 0,
        message: `${code} ${title} is not passed yet.`,
      });
  }
  for (const [position, { name, credits: need }] of curriculum.baskets.entries()) {
    const credits = baskets[position]?.met ? 0 : less(need, baskets[position]?.earned ?? 0);
    const lack = counted(credits, 'credit');
    const message = isUnsettled ? `${name} may lack ${lack}.` : `${name} lacks ${lack}.`;
    if (credits > 0) missing.push({ kind: 'basket', credits, message });
  }
  const named = sumOf(missing, ({ credits = 0 }) => inHundredths(credits)) / 100;
  const credits = less(curriculum.credits, creditsEarned);
  if (credits > 0)
    missing.push({
      kind: 'credits',
      credits,
      message: `The total of ${curriculum.credits} lacks ${counted(credits, 'credit')}.`,
    });
  missing.push(...gpaShortfall(curriculum, attainment.gpa));
  return {
    eligible: missing.length === 0,
    missing,
    required,
    baskets,
    creditsEarned,
    creditsRemaining: Math.max(named, credits),
    isUnsettled,
  };
}

/** The audit as it would be with these passed too. Their grades are unknown, so the GPA stays as it is. */
export function auditIfPassed(curriculum: Curriculum, attainment: Attainment, more: readonly EarnedSubject[]): Audit {
  return auditDegree(curriculum, { ...attainment, passed: [...more, ...attainment.passed] });
}

/** The requirement that passing this subject would bring nearer: "Required", the name of a basket, or none. */
export function neededFor(curriculum: Curriculum, attainment: Attainment, subject: EarnedSubject): string | undefined {
  const [before, after] = [auditDegree(curriculum, attainment), auditIfPassed(curriculum, attainment, [subject])];
  if (after.required.some(({ by }, position) => by === subject.id && !before.required[position]?.met))
    return 'Required';
  const lacking = ({ missing }: Audit): number =>
    sumOf(missing, ({ kind, credits = 0 }) => (kind === 'basket' ? credits : 0));
  if (lacking(after) === lacking(before)) return undefined;
  return curriculum.baskets[after.baskets.findIndex(({ subjectIds }) => subjectIds.includes(subject.id))]?.name;
}

export function describeRemaining({
  eligible,
  creditsRemaining,
  isUnsettled,
}: Pick<Audit, 'eligible' | 'creditsRemaining'> & { isUnsettled?: boolean }): string {
  if (eligible) return 'Every requirement is met';
  if (isUnsettled) return `At most ${counted(creditsRemaining, 'credit')} to earn`;
  if (creditsRemaining > 0)
    return creditsRemaining === 1 ? '1 credit remains' : `${counted(creditsRemaining, 'credit')} remain`;
  return 'The credits are earned, and something else is missing';
}
