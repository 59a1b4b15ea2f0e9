import { hundredths, MARK_CODES, type MarkFields } from './mark';

export const GRADES = ['A+', 'A', 'B+', 'B', 'C', 'D', 'F'] as const;
export type Grade = (typeof GRADES)[number];

/** The least percentage that earns each grade, and its points. */
export const GRADE_TABLE: Record<Grade, { from: number; point: number }> = {
  'A+': { from: 90, point: 10 },
  A: { from: 80, point: 9 },
  'B+': { from: 70, point: 8 },
  B: { from: 60, point: 7 },
  C: { from: 50, point: 6 },
  D: { from: 40, point: 5 },
  F: { from: 0, point: 0 },
};

/** What a distribution counts: the grades of those who sat, then the absent and the withheld. */
export const BANDS = [...GRADES, ...MARK_CODES] as const;
export type Band = (typeof BANDS)[number];

/** Both are null while a mark is withheld or blank. */
export interface Graded {
  grade: Grade | null;
  gradePoint: number | null;
}

export interface WeightedMark extends MarkFields {
  maxMarks: number;
  /** Null means `maxMarks`. */
  weight: number | null;
}

const UNGRADED: Graded = { grade: null, gradePoint: null };

export function gradeAt(percent: number): Grade {
  return GRADES.find((grade) => percent >= GRADE_TABLE[grade].from) ?? 'F';
}

/** The percentages of a grade: from the first, and below the second unless it is the top grade. */
export function gradeSpan(grade: Grade): { from: number; below: number | undefined } {
  const better = GRADES[GRADES.indexOf(grade) - 1];
  return { from: GRADE_TABLE[grade].from, below: better && GRADE_TABLE[better].from };
}

/** Cut to two decimals and never rounded up, so that it earns the same grade as the exact figure. */
export function percentOf(marks: number, maxMarks: number): number {
  return Math.floor((hundredths(marks) * 10_000) / hundredths(maxMarks)) / 100;
}

/** A course's papers together, cut in the same way. An absence is 0. Null if any is withheld or blank. */
export function combinedPercent(papers: readonly WeightedMark[]): number | null {
  if (papers.some(({ marks, code }) => marks === null && code !== 'AB')) return null;
  const [first] = papers;
  if (first && papers.length === 1) return percentOf(first.marks ?? 0, first.maxMarks);
  const exact = (value: number): bigint => BigInt(hundredths(value));
  let [earned, denominator, weights] = [0n, 1n, 0n];
  for (const { marks, maxMarks, weight } of papers) {
    const [most, share] = [exact(maxMarks), exact(weight ?? maxMarks)];
    earned = earned * most + exact(marks ?? 0) * share * denominator;
    denominator *= most;
    weights += share;
  }
  return Number((earned * 10_000n) / (denominator * weights)) / 100;
}

export function gradedAt(percent: number | null): Graded {
  if (percent === null) return UNGRADED;
  const grade = gradeAt(percent);
  return { grade, gradePoint: GRADE_TABLE[grade].point };
}

export function gradedMark({ marks, code }: MarkFields, maxMarks: number): Graded {
  if (code === 'AB') return gradedAt(0);
  return gradedAt(marks === null ? null : percentOf(marks, maxMarks));
}

export function isPass({ grade }: Pick<Graded, 'grade'>): boolean {
  return grade !== null && grade !== 'F';
}

/** A quotient of whole numbers, rounded half up without passing through a binary fraction. */
export function dividedHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** To two decimals. Null when a course is withheld, or none carries credit. */
export function gpaOf(courses: readonly { credits: number; gradePoint: number | null }[]): number | null {
  let [points, credits] = [0, 0];
  for (const course of courses) {
    if (course.gradePoint === null) return null;
    points += course.gradePoint * hundredths(course.credits);
    credits += hundredths(course.credits);
  }
  return credits === 0 ? null : dividedHalfUp(points * 100, credits) / 100;
}

/** 9.0, 8.5, 8.67. */
export function describeGpa(gpa: number | null): string {
  return gpa === null ? '–' : gpa.toFixed(2).replace(/0$/, '');
}
