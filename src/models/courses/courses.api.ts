import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { course, credits } from './course';
import { asOpened, byId, date, id, ids, instant, nothing, pageOf, paging, text } from '../base/fields';
import { studentWork } from '../coursework/assignment';
import { material, reading, unit } from '../coursework/materials.api';
import { courseGroup } from './groups';
import { MOST_PEOPLE } from '../people/user';
import { classSession } from '../timetable/timetable';
import { reachOf, type Standing } from '../access/who';
import { officeList } from '../sheets/office-list';

const details = z.object({
  code: course.shape.code,
  title: course.shape.title,
  termId: id,
  credits,
  /** By default its own code. A subject is made if none has it. */
  subjectCode: z.optional(course.shape.subjectCode),
  facultyIds: z.optional(ids(50)),
  seats: z.optional(course.shape.seats),
});

/** `studentIds` is never sent to a student. */
const courseWithStudents = z.extend(course, { studentIds: z.optional(z.array(id)) });

const courseDetail = z.extend(courseWithStudents, {
  /** A student gets only their own. */
  groups: z.array(courseGroup),
  units: z.array(unit),
  /** The files. */
  materials: z.array(material),
  /** The links and pages. */
  readings: z.array(reading),
  sessions: z.array(classSession),
  assignments: z.array(
    z.object({
      id,
      courseId: id,
      title: z.string(),
      dueAt: instant,
      maxMarks: z.number(),
      unitId: z.nullable(id),
      groupId: z.nullable(id),
      isQuiz: z.boolean(),
      /** For a student. */
      own: z.optional(z.pick(studentWork, { dueAt: true, excused: true, submission: true })),
    }),
  ),
});
export type CourseDetail = z.output<typeof courseDetail>;

export const enrolment = z.object({
  studentId: id,
  name: z.string(),
  email: z.string(),
  studentNo: z.nullable(z.string()),
  active: z.boolean(),
  from: z.nullable(date),
  to: z.nullable(date),
  photoId: z.nullish(id),
});
export type Enrolment = z.output<typeof enrolment>;

const joiners = {
  studentIds: z.optional(ids(MOST_PEOPLE)),
  cohortId: z.nullish(id),
  from: z.nullish(date),
  /** Needed to fill more than the seats. */
  reason: z.nullish(text(500)),
};

const write = { who: ['records'], offline: 'queue', tags: ['courses', 'timetable', 'attendance'] } as const;

export const coursesApi = {
  list: officeList(
    {
      method: 'GET',
      path: '/courses',
      summary: "The caller's courses, the latest term first; an administrator's are all, or one person's",
      who: ['student', 'teacher', 'office'],
      offline: 'cache',
      tags: ['courses'],
      input: z.object({
        ...paging,
        termId: z.optional(id),
        personId: z.optional(id),
        archived: z._default(z.boolean(), false),
      }),
      reply: pageOf(course),
    },
    'Courses',
    {
      code: 'Code',
      title: 'Course',
      termName: 'Term',
      subjectCode: 'Subject',
      credits: 'Credits',
      faculty: { heading: 'Taught by', value: ({ faculty }) => faculty.map(({ name }) => name).join(', ') },
      studentCount: 'Students',
      seats: 'Seats',
    },
  ),
  read: {
    method: 'GET',
    path: '/courses/:id',
    summary: 'A course with its groups, units, materials, sessions and assignments',
    who: ['student', 'teacher', 'records'],
    offline: 'cache',
    tags: ['courses', 'materials', 'timetable', 'assignments'],
    input: byId,
    reply: courseDetail,
  },
  summary: {
    method: 'GET',
    path: '/courses/:id/summary',
    summary: 'A course as the list gives it, for a picker',
    who: ['student', 'teacher', 'office'],
    offline: 'cache',
    tags: ['courses'],
    input: byId,
    reply: course,
  },
  create: {
    ...write,
    method: 'POST',
    path: '/courses',
    summary: 'Add a course',
    status: 201,
    input: z.extend(details, { studentIds: z.optional(ids(MOST_PEOPLE)) }),
    reply: courseWithStudents,
  },
  update: {
    ...write,
    method: 'PATCH',
    path: '/courses/:id',
    summary: 'Edit or archive a course, or change who teaches it',
    input: z.extend(z.partial(details), {
      id,
      archived: z.optional(z.boolean()),
      ...asOpened({ ...details.shape, credits: course.shape.credits }),
    }),
    reply: course,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/courses/:id',
    summary: 'Delete a course that has no history',
    input: byId,
    reply: nothing,
  },
} satisfies Api;

export const enrolmentsApi = {
  list: officeList(
    {
      method: 'GET',
      path: '/courses/:id/enrolments',
      summary: "A course's roster, or the students who have withdrawn",
      who: ['teacher', 'records', 'exams'],
      offline: 'cache',
      tags: ['courses', 'people'],
      input: z.object({ id, ...paging, withdrawn: z._default(z.boolean(), false) }),
      reply: pageOf(enrolment),
    },
    'Roster',
    {
      name: 'Name',
      studentNo: 'Student number',
      email: 'E-mail',
      from: { heading: 'Joined', kind: 'date' },
      to: { heading: 'Left', kind: 'date' },
    },
  ),
  search: {
    method: 'GET',
    path: '/enrolments',
    summary: 'The students of the courses that the caller teaches, once for each course that is not archived',
    who: ['teacher'],
    offline: 'cache',
    tags: ['courses', 'people'],
    input: z.object(paging),
    reply: pageOf(z.extend(enrolment, { courseId: id, courseCode: z.string() })),
  },
  add: {
    ...write,
    method: 'POST',
    path: '/courses/:id/enrolments',
    summary: 'Enrol students or a whole cohort, from the start of term or a later day',
    status: 201,
    input: z.object({ id, ...joiners }),
    reply: z.object({ enrolled: z.number() }),
  },
  addToCourses: {
    ...write,
    method: 'POST',
    path: '/enrolments',
    summary: 'The same for several courses at once; `enrolled` counts a student once for each course',
    status: 201,
    input: z.object({ courseIds: ids(20).check(z.minLength(1, 'Choose at least one course.')), ...joiners }),
    reply: z.object({ enrolled: z.number() }),
  },
  withdraw: {
    ...write,
    method: 'POST',
    path: '/courses/:id/withdrawals',
    summary: 'Withdraw students, at once or after their last day `to`; their records stay',
    input: z.object({ id, studentIds: ids(MOST_PEOPLE), to: z.nullish(date) }),
    reply: z.object({ withdrawn: z.number() }),
  },
} satisfies Api;

/** What to ask of `list` for the courses that someone can open. Any administrator may list them all, for a picker. */
export function coursesOpenTo(person: Standing | null): { personId?: string } | undefined {
  const reach = person && reachOf(person, coursesApi.read.who);
  if (!person || !reach) return undefined;
  return reach === reachOf(person, coursesApi.list.who) ? {} : { personId: person.id };
}
