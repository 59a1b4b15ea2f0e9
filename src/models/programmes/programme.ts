import * as z from 'zod/mini';
import { date, id, ids, text } from '../base/fields';

export const MOST_BASKETS = 12;
const MOST_SUBJECTS = 300;

const twoDecimals = z.multipleOf(0.01, 'Use at most two decimals.');
export const manyCredits = z.number().check(z.gte(0), z.lte(2000), twoDecimals);
export const gpa = z.number().check(z.gte(0), z.lte(100), twoDecimals);

/** Credits are added and compared as whole hundredths, so that 0.1 and 0.2 make 0.3. */
export const inHundredths = (credits: number): number => Math.round(credits * 100);

export const listedSubject = z.object({ id, code: z.string(), title: z.string(), credits: z.nullable(z.number()) });
export type ListedSubject = z.output<typeof listedSubject>;

/** What the office enters. */
export const programmeRules = z.object({
  credits: manyCredits,
  minimumGpa: z._default(gpa, 0),
  subjectIds: z._default(ids(MOST_SUBJECTS), []),
  baskets: z._default(
    z
      .array(
        z.object({
          name: text(80),
          credits: manyCredits.check(z.gt(0)),
          subjectIds: ids(MOST_SUBJECTS).check(z.minLength(1, 'Choose at least one subject.')),
        }),
      )
      .check(z.maxLength(MOST_BASKETS)),
    [],
  ),
});
export type ProgrammeRules = z.output<typeof programmeRules>;

/** One version of a programme, with its subjects spelt out. */
export const curriculum = z.object({
  versionId: id,
  programmeId: id,
  name: z.string(),
  /** The first version is in force for anyone who joins before the second. */
  inForceFrom: date,
  credits: z.number(),
  minimumGpa: z.number(),
  required: z.array(listedSubject),
  baskets: z.array(z.object({ name: z.string(), credits: z.number(), subjects: z.array(listedSubject) })),
});
export type Curriculum = z.output<typeof curriculum>;

export function rulesOf({ credits, minimumGpa, required, baskets }: Curriculum): ProgrammeRules {
  const sortedIds = (subjects: ListedSubject[]): string[] => subjects.map((subject) => subject.id).sort();
  return {
    credits,
    minimumGpa,
    subjectIds: sortedIds(required),
    baskets: baskets.map(({ name, credits, subjects }) => ({ name, credits, subjectIds: sortedIds(subjects) })),
  };
}
