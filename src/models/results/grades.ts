import { hundredths, type MarkFields } from './mark';
import { bandAt, FAIL, type Scale } from './scale';

/** Both are null where there is no grade, as while a mark is withheld or blank. */
export interface Graded {
  grade: string | null;
  gradePoint: number | null;
}

export const UNGRADED: Graded = { grade: null, gradePoint: null };
export const FAILED: Graded = { grade: FAIL, gradePoint: 0 };

/** Cut to two decimals and never rounded up, so that it earns the same grade as the exact figure. */
export function percentOf(marks: number, maxMarks: number): number {
  return Math.floor((hundredths(marks) * 10_000) / hundredths(maxMarks)) / 100;
}

export function gradedAt(scale: Scale, percent: number): Graded {
  const { grade, point } = bandAt(scale, percent);
  return { grade, gradePoint: point };
}

export function gradedMark({ marks, code }: MarkFields, maxMarks: number, scale: Scale): Graded {
  if (code === 'AB') return FAILED;
  return marks === null ? UNGRADED : gradedAt(scale, percentOf(marks, maxMarks));
}

export function isPass({ grade }: Pick<Graded, 'grade'>): boolean {
  return grade !== null && grade !== FAIL;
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
    points += hundredths(course.gradePoint) * hundredths(course.credits);
    credits += hundredths(course.credits);
  }
  return credits === 0 ? null : dividedHalfUp(points, credits) / 100;
}

/** 9.0, 8.5, 8.67. */
export function describeGpa(gpa: number | null): string {
  return gpa === null ? '–' : gpa.toFixed(2).replace(/0$/, '');
}
