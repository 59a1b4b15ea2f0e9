import type { Numbered } from '../courses/groups';

function sharedStart(numbers: string[]): number {
  const [first = ''] = numbers;
  let length = 0;
  while (length < first.length && numbers.every((number) => number[length] === first[length])) length++;
  return length;
}

const withoutZeros = (number: string): string => number.replace(/^0+(?=.)/, '');

/**
 * The students whom a lecturer means by a list of numbers. Each may be whole, or what is left after the beginning that
 * the whole class shares (7 for CS2026007), or an ending. One that fits nobody, or several, is never guessed.
 */
export function studentsNumbered<Student extends Numbered>(
  typed: string,
  students: readonly Student[],
): { found: Student[]; unknown: string[]; ambiguous: string[] } {
  const roll = students.flatMap((student) =>
    student.studentNo ? [{ student, number: student.studentNo.replace(/\s/g, '').toLowerCase() }] : [],
  );
  const shared = sharedStart(roll.map(({ number }) => number));
  const [found, unknown, ambiguous] = [new Set<Student>(), [] as string[], [] as string[]];
  for (const word of new Set(
    typed
      .normalize('NFKC')
      .split(/[\s,;]+/)
      .filter(Boolean),
  )) {
    const wanted = word.toLowerCase();
    const tests = [
      (number: string): boolean => number === wanted,
      (number: string): boolean => withoutZeros(number.slice(shared)) === withoutZeros(wanted),
      (number: string): boolean => number.endsWith(wanted),
    ];
    const [one, another] =
      tests.map((fits) => roll.filter(({ number }) => fits(number))).find(({ length }) => length > 0) ?? [];
    if (!one) unknown.push(word);
    else if (another) ambiguous.push(word);
    else found.add(one.student);
  }
  return { found: [...found], unknown, ambiguous };
}
