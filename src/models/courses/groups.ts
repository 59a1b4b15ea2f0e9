import * as z from 'zod/mini';
import { id, text } from '../base/fields';

export const MOST_GROUPS = 200;

export const courseGroup = z.object({
  id,
  /** Such as "Section" or "Lab batch". A student is in at most one group of each kind. */
  kind: text(40),
  name: text(60),
  teacherId: z.nullable(id),
  teacherName: z.nullable(z.string()),
});
export type CourseGroup = z.output<typeof courseGroup>;

export interface Numbered {
  name: string;
  studentNo: string | null;
}

/** Student numbers as people read them: CS9 comes before CS10. */
export const compareNumbers = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;

/** Those without a number come last, by name. */
export function byNumber(a: Numbered, b: Numbered): number {
  return (
    Number(!a.studentNo) - Number(!b.studentNo) ||
    compareNumbers(a.studentNo ?? '', b.studentNo ?? '') ||
    compareNumbers(a.name, b.name)
  );
}

/** Runs of the roll whose sizes differ by at most one, the larger first. */
export function dividedEvenly<Student extends Numbered>(students: readonly Student[], count: number): Student[][] {
  const roll = students.toSorted(byNumber);
  const startOf = (index: number): number =>
    index * Math.floor(roll.length / count) + Math.min(index, roll.length % count);
  return Array.from({ length: count }, (_, index) => roll.slice(startOf(index), startOf(index + 1)));
}

/** Both ends are included, and an empty end is open. A student belongs to the first range that holds their number. */
export function dividedByRange<Student extends Numbered>(
  students: readonly Student[],
  ranges: readonly { from: string; to: string }[],
): Student[][] {
  const groups = ranges.map((): Student[] => []);
  for (const student of students.toSorted(byNumber)) {
    const number = student.studentNo;
    const holds = ({ from, to }: { from: string; to: string }): boolean =>
      !!number &&
      !!(from || to) &&
      (!from || compareNumbers(from, number) <= 0) &&
      (!to || compareNumbers(number, to) <= 0);
    groups[ranges.findIndex(holds)]?.push(student);
  }
  return groups;
}

/** "Section A" to "Section Z", or with numbers where letters would run out. */
export function groupName(kind: string, index: number, count: number): string {
  return `${kind} ${count <= 26 ? String.fromCharCode(65 + index) : index + 1}`;
}
