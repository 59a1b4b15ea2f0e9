import { hundredths } from '../mark';
import { FAIL } from '../scale';
import { resultOf } from './course-result';
import { isAwaited, type Entry, type Piece, type Scheme } from './scheme';

export interface Need {
  grade: string;
  /** The least that gives it, for each piece that is still to come. */
  marks: number[];
  /** The same as one percentage of them all. */
  percent: number;
  /** It is the least that passes. */
  isPass: boolean;
}

export interface Forecast {
  remaining: Piece[];
  /** The grade with 0 in all that remains. */
  secured: string;
  /** Each better grade that is within reach, the lowest first. */
  needs: Need[];
}

/** The least step from 0 to `most` that is enough, given that `most` is. */
function leastStep(most: number, isEnough: (step: number) => boolean): number {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isEnough(middle)) high = middle;
    else low = middle + 1;
  }
  return high;
}

/**
 * What is needed in the rest. It asks the result rule itself, so a need that is met gives exactly that grade.
 * Undefined if nothing remains, or no mark could give a grade.
 */
export function forecastOf(scheme: Scheme, entries: readonly Entry[]): Forecast | undefined {
  const { pieces, scale } = scheme;
  const remaining = pieces.filter(({ component }, index) => component !== null && isAwaited(entries[index]));
  const [first] = remaining;
  if (!first) return undefined;

  // One piece is searched by hundredths of a mark, and several by hundredths of a percent of each.
  const steps = remaining.length === 1 ? hundredths(first.maxMarks) : 10_000;
  const markAt = (step: number, { maxMarks }: Piece): number => Math.ceil((step * hundredths(maxMarks)) / steps) / 100;
  const gradeAt = (step: number): string | null | undefined => {
    const filled = pieces.map((piece, index) =>
      isAwaited(entries[index]) ? markAt(step, piece) : (entries[index] ?? null),
    );
    const result = resultOf(scheme, filled);
    return result?.outcome === 'graded' ? result.grade : undefined;
  };
  const rankAt = (step: number): number => {
    const grade = gradeAt(step);
    return scale.findIndex((band) => band.grade === grade);
  };

  const secured = gradeAt(0);
  if (!secured) return undefined;
  const needs: Need[] = [];
  // A minimum can make the first pass a higher grade, so each search starts from the grade last reached.
  for (let [rank, best] = [rankAt(0), rankAt(steps)]; rank > best;) {
    const below = rank;
    const step = leastStep(steps, (each) => rankAt(each) < below);
    rank = rankAt(step);
    needs.push({
      grade: gradeAt(step) ?? FAIL,
      marks: remaining.map((piece) => markAt(step, piece)),
      percent: Math.ceil((step * 10_000) / steps) / 100,
      isPass: secured === FAIL && needs.length === 0,
    });
  }
  return { remaining, secured, needs };
}
