import type { Course } from '#models/courses/course';
import { coursesApi } from '#models/courses/courses.api';
import { subjectsApi, type Subject } from '#models/courses/subjects.api';
import { peopleApi, type Person } from '#models/people/people.api';
import type { PickerSource } from './picker-source';

export const PEOPLE: PickerSource<Person> = {
  search: peopleApi.list,
  get: peopleApi.read,
  where: { active: true },
  prompt: 'Search by name or e-mail',
  describe: ({ id, name, studentNo, email }) => ({ id, label: name, detail: studentNo ?? email }),
};

export const STUDENTS: PickerSource<Person> = {
  ...PEOPLE,
  where: { active: true, role: 'student' },
  prompt: 'Search by name or number',
};
export const EMPLOYEES: PickerSource<Person> = { ...PEOPLE, where: { active: true, staff: true } };

export const COURSES: PickerSource<Course> = {
  search: coursesApi.list,
  get: coursesApi.summary,
  prompt: 'Search by code or title',
  describe: ({ id, code, title, termName }) => ({ id, label: `${code} ${title}`, detail: termName }),
};

export const SUBJECTS: PickerSource<Subject> = {
  search: subjectsApi.list,
  get: subjectsApi.read,
  prompt: 'Search by code or title',
  describe: ({ id, code, title, departmentName }) => ({ id, label: `${code} ${title}`, detail: departmentName }),
};
