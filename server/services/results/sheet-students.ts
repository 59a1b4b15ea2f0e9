import { codeKey } from '#models/courses/course';
import { fold } from '#models/base/search';
import { studentNoKey } from '#models/people/user';
import { quoted, withoutLeadingZeros } from '#models/sheets/cells';
import type { Columns } from '#models/sheets/columns';
import { STUDENT_NO_HEADINGS } from '#models/sheets/headings';
import { unusable, type Sheet, type SheetRow as Line } from '#models/sheets/sheet';

/** What says whose row it is, in a paper's sheet and a gradebook's alike. */
export const STUDENT_COLUMNS = {
  studentNo: {
    type: 'code',
    label: 'student number',
    required: true,
    unless: 'email',
    synonyms: [...STUDENT_NO_HEADINGS, 'candidate number', 'candidate no', 'student', 'id'],
  },
  email: { synonyms: ['email address', 'student email', 'mail'] },
  name: { synonyms: ['student name', 'full name'] },
  courseCode: { synonyms: ['module code', 'paper code'] },
} satisfies Columns;

type StudentKey = keyof typeof STUDENT_COLUMNS;

interface Listed {
  studentName: string;
  studentNo: string | null;
  email: string;
}

/** Gives a row's candidate, or says why there is none. The address decides, since spreadsheets damage numbers. */
function candidateFinder<Row extends Listed>(
  candidates: Row[],
  place: string,
): (line: Line<StudentKey>) => Row | string {
  const byEmail = new Map(candidates.map((row) => [row.email, row]));
  const byNumber = new Map(candidates.map((row) => [row.studentNo, row]));
  const byKey = new Map(candidates.map((row) => [row.studentNo && studentNoKey(row.studentNo), row]));
  const byDamagedNumber = new Map(candidates.map((row) => [withoutLeadingZeros(row.studentNo ?? ''), row]));
  return ({ cells: { studentNo, email } }) => {
    if (!studentNo && !email) return 'This row has no student number.';
    const addressed = byEmail.get((email || studentNo).toLowerCase());
    const isOthers =
      email && studentNo && withoutLeadingZeros(studentNo) !== withoutLeadingZeros(addressed?.studentNo ?? '');
    if (addressed && isOthers) return `${email} is ${addressed.studentName}, whose number is not ${studentNo}.`;
    const candidate = addressed ?? byNumber.get(studentNo) ?? byKey.get(studentNoKey(studentNo));
    if (candidate) return candidate;
    const likely = studentNo ? byDamagedNumber.get(withoutLeadingZeros(studentNo)) : undefined;
    if (likely)
      return `No candidate has the number ${studentNo}, but ${likely.studentName} has ${likely.studentNo}. Format the column as text to keep its zeros.`;
    return `${quoted(studentNo || email)} is not a candidate in ${place}: withdrawn, not accepted, or mistyped.`;
  };
}

/** Names are written in many ways, so one shared word is enough. None is what sorting a single column leaves. */
function isSomeoneElse(name: string, { studentName }: Listed): boolean {
  const words = fold(name).match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  return words.length > 0 && !words.some((word) => fold(studentName).includes(word));
}

/** "out of 20", "max. 20", "/20" or "(20)". Not "(2027)", nor a share of the course such as "(30%)". */
const STATED_MAXIMUM = /(?:out of|max\w*\W*|\/|[([](?=\d{1,3}[)\]]))\s*(\d+(?:[.,]\d+)?)/i;

export function checkScale(given: string | undefined, maxMarks: number): void {
  const heading = given?.normalize('NFKC') ?? '';
  const [, stated = /(?<!\d ?)%|percent/i.test(heading) ? '100' : ''] = STATED_MAXIMUM.exec(heading) ?? [];
  if (stated && Number(stated.replace(',', '.')) !== maxMarks)
    throw unusable(`This sheet's marks are out of ${stated}, but the paper is out of ${maxMarks}.`);
}

/** Gives each row's student. A row that names nobody for certain is rejected, with the reason. */
export function studentReader<Row extends Listed>(
  sheet: Pick<Sheet<StudentKey>, 'reject' | 'headings'>,
  students: Row[],
  course: { courseCode: string; label: string },
): (line: Line<StudentKey>) => Row | undefined {
  const candidateOf = candidateFinder(students, course.label);
  return (line) => {
    const reject = (key: StudentKey, message: string): undefined => void sheet.reject(line, key, message);
    const { courseCode, name, studentNo } = line.cells;
    if (courseCode && codeKey(courseCode) !== codeKey(course.courseCode))
      return reject('courseCode', `This row is for ${courseCode}, and the paper is ${course.courseCode}.`);
    const student = candidateOf(line);
    if (typeof student === 'string') return reject(studentNo || !sheet.headings.email ? 'studentNo' : 'email', student);
    if (!isSomeoneElse(name, student)) return student;
    return reject(
      'name',
      `That candidate is ${student.studentName}, not ${quoted(name)}. Check that the rows line up.`,
    );
  };
}
