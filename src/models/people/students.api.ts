import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, date, id, ids, nothing, pageOf, paging, paragraph, text } from '../base/fields';
import { applying, importReport } from '../imports/import-report';
import { officeList } from '../sheets/office-list';
import {
  DETAIL_LABELS,
  numbering,
  student,
  studentDetails,
  STUDY_STATUS_LABELS,
  studyStatus,
  type Student,
} from './student';
import { studentField } from './student-fields';
import { MOST_PEOPLE } from './user';

export const someStudents = ids(MOST_PEOPLE).check(z.minLength(1, 'Choose at least one student.'));

const studentRecord = z.extend(student, {
  /** The latest first. One may still be to come. */
  statuses: z.array(z.object({ status: studyStatus, from: date, reason: z.nullable(z.string()) })),
});
export type StudentRecord = z.output<typeof studentRecord>;

/** Graduating has a route of its own, which checks the degree. */
const statusChange = z.object({
  studentIds: someStudents,
  status: z.enum(['studying', 'on-leave', 'left']),
  from: date,
});

const statusEffects = z.object({
  changed: z.number(),
  /** The courses that they are withdrawn from, each with how many of them. */
  courses: z.array(z.object({ id, code: z.string(), title: z.string(), students: z.number() })),
  /** Degrees conferred on or after that day, which it takes back. */
  degrees: z.number(),
});
export type StatusEffects = z.output<typeof statusEffects>;

const office = { who: ['records'], offline: 'online', tags: ['people'] } as const;
const read = { ...office, method: 'GET', offline: 'cache' } as const;
const contact = z.pick(studentDetails, { phone: true, address: true });

export const studentsApi = {
  list: officeList(
    {
      ...read,
      path: '/students',
      summary: 'Students with their records, by name',
      input: z.object({
        ...paging,
        status: z.optional(studyStatus),
        cohortId: z.optional(id),
        departmentId: z.optional(id),
        programmeId: z.optional(id),
        /** Values of the college's own fields, each as `fieldId=value`, on separate lines. */
        having: z.optional(
          paragraph(2000).check(z.regex(/^([1-9]\d{0,14}=.+(\n|$))*$/, 'Give lines such as 3=North.')),
        ),
      }),
      reply: z.extend(pageOf(student), { fields: z.array(studentField) }),
    },
    'Students',
    // The import of people reads these headings, so the file can be edited and brought back.
    {
      studentNo: 'Student number',
      name: 'Name',
      email: 'E-mail',
      status: { heading: 'Status', labels: STUDY_STATUS_LABELS },
      programmeName: 'Programme',
      cohortName: 'Cohort',
      departmentName: 'Department',
      ...DETAIL_LABELS,
      birthDate: { heading: DETAIL_LABELS.birthDate, kind: 'date' },
    },
    ({ fields }) =>
      Object.fromEntries(
        fields.map(({ id, name, kind }) => [
          `field${id}`,
          { heading: name, kind: kind === 'date' ? kind : undefined, value: (row: Student) => row.fields[id] },
        ]),
      ),
  ),
  read: {
    ...read,
    path: '/students/:id/record',
    summary: "A student's record",
    who: ['student', 'records'],
    input: byId,
    reply: studentRecord,
  },
  update: {
    ...office,
    method: 'PATCH',
    path: '/students/:id/record',
    summary: "Edit a student's details and the college's own fields. Only those given change; an empty one is cleared",
    offline: 'queue',
    input: z.extend(z.partial(studentDetails), {
      id,
      fields: z.optional(z.record(id, paragraph(200))),
      ...asOpened(studentDetails.shape),
    }),
    reply: studentRecord,
  },
  updateContact: {
    method: 'PUT',
    path: '/contact',
    summary: "Change one's own phone and address",
    who: ['student'],
    offline: 'queue',
    tags: ['people'],
    input: z.extend(contact, asOpened(contact.shape)),
    reply: contact,
  },
  setPhoto: {
    ...office,
    method: 'PUT',
    path: '/students/:id/photo',
    summary: "Set a student's photo to an uploaded JPEG or PNG, or remove it",
    input: z.object({ id, fileId: z.nullable(id) }),
    reply: nothing,
  },
  importPhotos: {
    ...office,
    method: 'POST',
    path: '/student-photos',
    summary: 'Preview or apply a ZIP of photos, each named by a student number',
    upload: true,
    input: z.object(applying),
    reply: importReport,
  },
  previewStatus: {
    ...office,
    method: 'POST',
    path: '/student-statuses/preview',
    summary: 'What a change of status would do',
    tags: [],
    input: statusChange,
    reply: statusEffects,
  },
  setStatus: {
    ...office,
    method: 'POST',
    path: '/student-statuses',
    summary:
      'Give students a status from a day, in place of any later ones. Leaving withdraws them from current courses',
    tags: ['people', 'programmes', 'registration', 'courses', 'timetable', 'attendance', 'documents'],
    input: z.extend(statusChange, { reason: z.nullish(text(500)) }),
    reply: statusEffects,
  },
} satisfies Api;

const fieldDetails = z.object({ name: studentField.shape.name, choices: z._default(studentField.shape.choices, []) });

export const studentSettingsApi = {
  fields: {
    ...read,
    path: '/student-fields',
    summary: "The college's own fields for students",
    who: ['student', 'records', 'fees'],
    input: nothing,
    reply: pageOf(studentField),
  },
  addField: {
    ...office,
    method: 'POST',
    path: '/student-fields',
    summary: 'Add a field',
    status: 201,
    input: z.extend(fieldDetails, { kind: studentField.shape.kind }),
    reply: studentField,
  },
  editField: {
    ...office,
    method: 'PUT',
    path: '/student-fields/:id',
    summary: 'Rename a field or change its choices. A choice that a student holds must stay',
    input: z.extend(fieldDetails, { id }),
    reply: studentField,
  },
  removeField: {
    ...office,
    method: 'DELETE',
    path: '/student-fields/:id',
    summary: 'Delete a field, with its values',
    input: byId,
    reply: nothing,
  },
  numbering: {
    ...read,
    path: '/student-numbering',
    summary: 'How student numbers are generated, if they are',
    input: nothing,
    reply: z.object({ numbering: z.nullable(numbering), next: z.nullable(z.string()), unnumbered: z.number() }),
  },
  setNumbering: {
    ...office,
    method: 'PUT',
    path: '/student-numbering',
    summary: 'Generate a number for each student who has none, now and from now on; null stops it',
    input: z.object({ numbering: z.nullable(numbering) }),
    reply: z.object({ numbered: z.number() }),
  },
} satisfies Api;
