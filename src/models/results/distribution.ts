import * as z from 'zod/mini';
import { BANDS, dividedHalfUp, gradeAt, GRADES, percentOf, type Band } from './grades';
import { hundredths, type MarkFields } from './mark';
import { sumOf } from '../base/sum';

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
  bands: z.object(Object.fromEntries(BANDS.map((band) => [band, z.number()])) as Record<Band, z.ZodMiniNumber>),
});
export type Distribution = z.output<typeof distribution>;

export const paperDistribution = z.extend(distribution, { average: z.nullable(z.number()) });
export type PaperDistribution = z.output<typeof paperDistribution>;

function bandsOf(count: (band: Band) => number): Record<Band, number> {
  return Object.fromEntries(BANDS.map((band) => [band, count(band)])) as Record<Band, number>;
}

function summed(bands: Record<Band, number>, blank: number): Distribution {
  const sat = sumOf(GRADES, (grade) => bands[grade]);
  const passRate = sat === 0 ? null : dividedHalfUp((sat - bands.F) * 1000, sat) / 10;
  return { candidates: sat + bands.AB + bands.WH + blank, blank, sat, passRate, bands };
}

export function distributionOf(counts: readonly MarkCount[], maxMarks: number): PaperDistribution {
  const bands = bandsOf(() => 0);
  let [blank, total] = [0, 0];
  for (const { marks, code, count } of counts) {
    if (marks === null && code === null) blank += count;
    else bands[code ?? gradeAt(percentOf(marks ?? 0, maxMarks))] += count;
    total += hundredths(marks ?? 0) * count;
  }
  const figures = summed(bands, blank);
  return { ...figures, average: figures.sat === 0 ? null : dividedHalfUp(total, figures.sat) / 100 };
}

export function pooledDistribution(papers: readonly Distribution[]): Distribution {
  return summed(
    bandsOf((band) => sumOf(papers, ({ bands }) => bands[band])),
    sumOf(papers, ({ blank }) => blank),
  );
}

/** The average as students may see it. */
export function classAverageOf({ sat, average }: PaperDistribution): number | null {
  return sat < FEWEST_FOR_CLASS_AVERAGE ? null : average;
}
