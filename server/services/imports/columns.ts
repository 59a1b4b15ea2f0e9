import { course, term } from '#models/courses/course';
import { email, text } from '#models/base/fields';
import type { SheetKind } from '#models/imports/imports.api';
import type { Columns } from '#models/sheets/columns';
import { STUDENT_NO_HEADINGS } from '#models/sheets/headings';
import { addDays } from '#models/base/days';
import { DETAILS } from '#models/people/student';

const EMAIL_HEADINGS = ['email address', 'mail', 'email id', 'student email', 'college email', 'work email'];
const TERM_HEADINGS = ['term name', 'semester', 'academic term', 'session', 'trimester'];
const CODE_HEADINGS = [
  'course code',
  'module code',
  'subject code',
  'class code',
  'course id',
  'course number',
  'course no',
];

export const PEOPLE_COLUMNS = {
  email: { required: true, label: 'e-mail', synonyms: EMAIL_HEADINGS, rule: email },
  name: { required: true, unless: 'givenName', synonyms: ['full name', 'student name', 'display name'] },
  givenName: { synonyms: ['first name', 'forename', 'given names', 'forenames', 'first'] },
  familyName: { synonyms: ['last name', 'surname', 'last'] },
  role: {
    required: true,
    synonyms: ['user role', 'user type', 'account type', 'type'],
    words: {
      student: ['students', 'learner', 'pupil'],
      faculty: ['teacher', 'lecturer', 'instructor', 'professor', 'tutor', 'faculty member'],
      admin: ['administrator'],
    },
  },
  studentNo: { type: 'code', label: 'student number', synonyms: STUDENT_NO_HEADINGS, rule: text(40) },
  department: { synonyms: ['department name', 'dept'], rule: text(120) },
  cohort: { synonyms: ['cohort name', 'batch', 'intake', 'year group'], rule: text(120) },
} as const satisfies Columns;

const PHONE_HEADINGS = [
  'phone number',
  'phone no',
  'mobile',
  'mobile number',
  'mobile no',
  'telephone',
  'tel',
  'contact number',
  'contact no',
];
const ofGuardian = (...things: string[]): string[] =>
  ['guardian', 'guardians', 'parent', 'parents'].flatMap((whose) => things.map((thing) => `${whose} ${thing}`));

/** Read for students only. Their rules are checked row by row, so that "n/a" can count as blank. */
export const RECORD_COLUMNS = {
  programme: { synonyms: ['program', 'programme name', 'program name', 'degree programme', 'degree program'] },
  phone: { type: 'code', synonyms: PHONE_HEADINGS },
  birthDate: { type: 'date', synonyms: ['date of birth', 'dob', 'birthday', 'born'] },
  address: { synonyms: ['home address', 'postal address', 'permanent address'] },
  guardianName: { label: 'guardian', synonyms: [...ofGuardian('name'), 'guardian', 'parent'] },
  guardianPhone: { type: 'code', label: 'guardian’s phone', synonyms: ofGuardian('phone', ...PHONE_HEADINGS) },
  guardianEmail: { label: 'guardian’s e-mail', synonyms: ofGuardian('email', 'email address') },
} as const satisfies Columns;

export const COURSE_COLUMNS = {
  code: {
    required: true,
    label: 'course code',
    synonyms: [...CODE_HEADINGS, 'course'],
    rule: course.shape.code,
  },
  title: {
    required: true,
    synonyms: ['course title', 'course name', 'module title', 'module name', 'subject name', 'name'],
    rule: course.shape.title,
  },
  term: { required: true, synonyms: TERM_HEADINGS, rule: term.shape.name },
  credits: {
    type: 'decimal',
    required: true,

    synonyms: ['credit', 'credit hours', 'credit points', 'ects', 'units'],
  },
  subject: { synonyms: ['catalogue code', 'catalog code', 'parent course'], rule: course.shape.subjectCode },
  seats: { type: 'decimal', places: 0, synonyms: ['seat limit', 'capacity', 'places', 'max students'] },
  faculty: {
    synonyms: [
      'faculty email',
      'faculty emails',
      'lecturer email',
      'teacher email',
      'instructor email',
      'lecturer',
      'lecturers',
      'teacher',
      'teachers',
      'instructor',
      'instructors',
    ],
  },
  termStart: { type: 'date', synonyms: ['term start date', 'term starts', 'start date', 'start'] },
  termEnd: { type: 'date', synonyms: ['term end date', 'term ends', 'end date', 'end'] },
} as const satisfies Columns;

export const ENROLMENT_COLUMNS = {
  student: { type: 'code', required: true, unless: 'email', synonyms: STUDENT_NO_HEADINGS },
  email: { label: 'e-mail', synonyms: EMAIL_HEADINGS },
  // "Course" comes late, so that "Course code" wins over a "Course" that holds the title.
  courseCode: {
    required: true,
    label: 'course',
    synonyms: [...CODE_HEADINGS, 'code', 'course', 'module'],
  },
  term: { required: true, synonyms: TERM_HEADINGS },
} as const satisfies Columns;

/** Headings, then examples. Imported in order, the three templates fit together. */
export function templateRows(kind: SheetKind, today: string): string[][] {
  const example = ['Example term', today, addDays(today, 120)] as const;
  return {
    people: [
      ['email', 'name', 'role', 'studentNo', 'department', 'cohort', 'programme', ...DETAILS],
      ['asha.rao@example.edu', 'Asha Rao', 'student', 'S00731', 'Physics', 'Physics, first year'],
      ['mateo.garcia@example.edu', 'Mateo García', 'student', 'S00732', 'Physics', 'Physics, first year'],
      ['noor.haddad@example.edu', 'Noor Haddad', 'faculty', '', 'Physics', ''],
    ],
    courses: [
      ['code', 'title', 'term', 'credits', 'subject', 'faculty', 'termStart', 'termEnd'],
      ['PHY101', 'Mechanics', example[0], '4', 'PHY101', 'noor.haddad@example.edu', example[1], example[2]],
      ['PHY102', 'Optics', example[0], '2.5', 'PHY102', 'noor.haddad@example.edu', example[1], example[2]],
    ],
    enrolments: [
      ['student', 'course', 'term'],
      ['S00731', 'PHY101', example[0]],
      ['S00731', 'PHY102', example[0]],
      ['mateo.garcia@example.edu', 'PHY101', example[0]],
    ],
  }[kind];
}
