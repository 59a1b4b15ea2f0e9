import type { BookStudent } from '#models/attendance/attendance-book';
import { fold, matchesWords, searchWords } from '#models/base/search';

const folded = new WeakMap<BookStudent, string>();

/** A test of name and number. Each student is folded once, however many keys are typed. */
export function studentsMatching(search: string | undefined): (student: BookStudent) => boolean {
  const words = searchWords(search);
  return (student) => {
    if (words.length === 0) return true;
    const text = folded.get(student) ?? fold(student.name, student.studentNo);
    folded.set(student, text);
    return matchesWords(text, words);
  };
}
