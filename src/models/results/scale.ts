import * as z from 'zod/mini';
import { text } from '../base/fields';
import { MARK_CODES } from './mark';

/** The one grade that is no pass, in every scale. */
export const FAIL = 'F';

export const percentage = z.number().check(z.gte(0), z.lte(100), z.multipleOf(0.01, 'Use at most two decimals.'));

/** A grade, the least percentage that earns it, and its points. */
const band = z.object({ grade: text(4), from: percentage, point: percentage });
export type Band = z.output<typeof band>;

/** The best grade first, and F last. */
export const scale = z.array(band);
export type Scale = Band[];

const FAILED: Band = { grade: FAIL, from: 0, point: 0 };
const scaleOf = (...passes: [string, number, number][]): Scale => [
  ...passes.map(([grade, from, point]) => ({ grade, from, point })),
  FAILED,
];

export const TEN_POINT_SCALE = scaleOf(
  ['A+', 90, 10],
  ['A', 80, 9],
  ['B+', 70, 8],
  ['B', 60, 7],
  ['C', 50, 6],
  ['D', 40, 5],
);

export const FOUR_POINT_SCALE = scaleOf(
  ['A', 93, 4],
  ['A-', 90, 3.7],
  ['B+', 87, 3.3],
  ['B', 83, 3],
  ['B-', 80, 2.7],
  ['C+', 77, 2.3],
  ['C', 73, 2],
  ['C-', 70, 1.7],
  ['D+', 67, 1.3],
  ['D', 60, 1],
);

export function scaleProblem(bands: Scale): string | undefined {
  const last = bands.at(-1);
  if (bands.length < 2 || last?.grade !== FAIL || last.from !== 0 || last.point !== 0)
    return 'A scale has at least one pass, and ends with F, from 0% and for 0 points.';
  const names = [...MARK_CODES, ...bands.map(({ grade }) => grade.toUpperCase())];
  const repeated = names.find((name, index) => names.indexOf(name) < index);
  if (repeated) return `${repeated} is already in use. Give each grade a name of its own.`;
  for (const [index, { grade, from, point }] of bands.entries()) {
    const better = bands[index - 1];
    if (better && (from >= better.from || point > better.point))
      return `${grade} comes after ${better.grade}, so it must start lower and cannot have more points.`;
  }
  return undefined;
}

export function bandAt(bands: Scale, percent: number): Band {
  return bands.find(({ from }) => percent >= from) ?? FAILED;
}

/** The lowest percentage that passes. */
export function passMarkOf(bands: Scale): number {
  return bands.at(-2)?.from ?? 0;
}

export function highestPointOf(bands: Scale): number {
  return bands[0]?.point ?? 0;
}
