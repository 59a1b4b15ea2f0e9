import type { ImportKind } from '#models/imports/imports.api';
import type { Action } from '../shared/layout/action';
import type { ImportPart } from '../shared/imports/import-guide';

export interface Guide {
  id: ImportKind;
  label: string;
  noun: string;
  prompt: string;
  about: string;
  parts: ImportPart[];
  next: Action[];
}

const INVITE: Action = { label: 'Invite people', link: '/people', queryParams: { invite: 1 }, primary: true };
const nextImport = (tab: ImportKind): Action => ({ label: `Import ${tab}`, link: '/import', queryParams: { tab } });

export const GUIDES: Guide[] = [
  {
    id: 'people',
    label: 'People',
    noun: 'person',
    prompt: 'A CSV file or an Excel workbook of students and faculty',
    about:
      'Someone whose e-mail address is known is updated. Nobody is removed, and no mail is sent until you invite them.',
    parts: [
      { name: 'email', holds: 'What they sign in with' },
      { name: 'name', holds: 'Or two columns, first name and last name' },
      { name: 'role', holds: 'Student or faculty. Without this column, you give one for all rows' },
      { name: 'studentNo', holds: 'Format the column as text to keep leading zeros', optional: true },
      { name: 'department', holds: 'Created if it is new', optional: true },
      { name: 'cohort', holds: 'For students; created if it is new. Fees are billed by cohort', optional: true },
      { name: 'programme', holds: 'For students; the name of one that exists', optional: true },
      { name: 'phone, birthDate, address', holds: 'For students', optional: true },
      { name: 'guardianName, guardianPhone, guardianEmail', holds: 'For students', optional: true },
      { name: 'Your own fields', holds: 'Each under its name, as set under Students', optional: true },
    ],
    next: [nextImport('courses'), INVITE],
  },
  {
    id: 'courses',
    label: 'Courses',
    noun: 'course',
    prompt: 'A CSV file or an Excel workbook of courses',
    about: 'Import the people first. A course whose code is known in its term is updated.',
    parts: [
      { name: 'code', holds: 'Each section has its own' },
      { name: 'title', holds: 'The name that students see' },
      { name: 'term', holds: 'The term’s name' },
      { name: 'credits', holds: 'Such as 4 or 2.5' },
      { name: 'subject', holds: 'The code of its subject, where that differs from its own', optional: true },
      { name: 'seats', holds: 'With seats, students can register for it themselves', optional: true },
      { name: 'faculty', holds: 'E-mail addresses of those who teach it', optional: true },
      { name: 'termStart, termEnd', holds: 'Dates, to create a term that is new', optional: true },
    ],
    next: [{ ...nextImport('enrolments'), primary: true }],
  },
  {
    id: 'enrolments',
    label: 'Enrolments',
    noun: 'enrolment',
    prompt: 'A CSV file or an Excel workbook of who takes what',
    about: 'Import the people and courses first. Give one row for each student in each course. Nobody is withdrawn.',
    parts: [
      { name: 'student', holds: 'A student number or an e-mail address' },
      { name: 'course', holds: 'The course’s code' },
      { name: 'term', holds: 'The term’s name' },
    ],
    next: [
      { label: 'Open the courses', link: '/courses' },
      { label: 'Import the timetable', link: '/timetable/import', primary: true },
    ],
  },
  {
    id: 'oneroster',
    label: 'OneRoster',
    noun: 'record',
    prompt: 'A OneRoster 1.1 or 1.2 ZIP from your student information system',
    about: 'It brings people, courses and enrolments at once. A later set updates the same records.',
    parts: [
      { name: 'users.csv', holds: 'Students and teachers. Passwords are never taken' },
      { name: 'classes.csv', holds: 'Each class becomes a course with 1 credit' },
      { name: 'academicSessions.csv', holds: 'The terms of those classes' },
      { name: 'enrollments.csv', holds: 'Who takes and who teaches each class' },
    ],
    next: [{ label: 'Open the courses', link: '/courses' }, INVITE],
  },
];
