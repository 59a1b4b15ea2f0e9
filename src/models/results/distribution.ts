import * as z from 'zod/mini';
import { sumOf } from '../base/sum';
import { dividedHalfUp, percentOf } from './grades';
import { hundredths, MARK_CODES, type MarkFields } from './mark';
import { bandAt, FAIL, type Scale } from './scale';

/** Below this, an average would give away the other students' marks. */
const FEWEST_FOR_CLASS_AVERAGE = 5;

/** How many candidates have one particular mark. */
export interface MarkCount extends MarkFields {
  count: number;
}

export const distribution = z.object({
  candidates: z.number(),
  blank: z.number(),
  /** Those with a number for a mark. The pass rate and the average are of them. */
  sat: z.number(),
  passRate: z.nullable(z.number()),
  /** The best first. */
  grades: z.array(z.string()),
  /** How many have each of `grades`, and each of AB, WH and EX. */
  bands: z.record(z.string(), z.number()),
});
export type Distribution = z.output<typeof distribution>;

export const paperDistribution = z.extend(distribution, { average: z.nullable(z.number()) });
export type PaperDistribution = z.output<typeof paperDistribution>;

export function bandsOf({ grades }: Pick<Distribution, 'grades'>): string[] {
  return [...grades, ...MARK_CODES];
}

function summed(grades: string[], countOf: (band: string) => number, blank: number): Distribution {
  const sat = sumOf(grades, countOf);
  const passRate = sat === 0 ? null : dividedHalfUp((sat - countOf(FAIL)) * 1000, sat) / 10;
  const bands = Object.fromEntries(bandsOf({ grades }).map((band) => [band, countOf(band)]));
  return { candidates: sat + sumOf(MARK_CODES, countOf) + blank, blank, sat, passRate, grades, bands };
}

export function distributionOf(counts: readonly MarkCount[], maxMarks: number, scale: Scale): PaperDistribution {
  const bands = new Map<string, number>();
  let [blank, total] = [0, 0];
  for (const { marks, code, count } of counts) {
    const band = marks === null ? code : bandAt(scale, percentOf(marks, maxMarks)).grade;
    if (band === null) blank += count;
    else bands.set(band, (bands.get(band) ?? 0) + count);
    total += hundredths(marks ?? 0) * count;
  }
  const figures = summed(
    scale.map(({ grade }) => grade),
    (band) => bands.get(band) ?? 0,
    blank,
  );
  return { ...figures, average: figures.sat === 0 ? null : dividedHalfUp(total, figures.sat) / 100 };
}

/** Papers on different scales pool by the names of their grades. */
export function pooledDistribution(papers: readonly Distribution[]): Distribution {
  const passes = new Set(papers.flatMap(({ grades }) => grades.slice(0, -1)));
  return summed(
    [...passes, FAIL],
    (band) => sumOf(papers, ({ bands }) => bands[band] ?? 0),
    sumOf(papers, ({ blank }) => blank),
  );
}

/** The average as students may see it. */
export function classAverageOf({ sat, average }: PaperDistribution): number | null {
  return sat < FEWEST_FOR_CLASS_AVERAGE ? null : average;
}
