import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import type { Prefetch } from './step';
import { absencesApi } from '#models/attendance/absences.api';

export const attendancePrefetch: Prefetch[] = [
  {
    who: ['teacher'],
    async run(save, user) {
      const { items } = await save(attendanceBookApi.classes, {});
      const covered = items.filter(({ substituteId }) => substituteId === user.id);
      const courseIds = new Set(items.filter((each) => !covered.includes(each)).map(({ courseId }) => courseId));
      await Promise.all([
        ...[...courseIds].map((id) => save(attendanceBookApi.book, { id })),
        ...covered.map(({ id }) => save(attendanceBookApi.classBook, { id })),
      ]);
    },
  },
  {
    who: ['teacher'],
    unless: ['records'],
    run: (save) => Promise.all([save(attendanceApi.courses, {}), save(attendanceApi.below, {})]),
  },
  { who: ['student'], run: (save) => save(absencesApi.list, {}) },
  {
    who: ['student'],
    async run(save) {
      const current = (await save(attendanceApi.summary, {})).items.filter((course) => course.current);
      await Promise.all(current.map(({ courseId }) => save(attendanceApi.own, { id: courseId })));
    },
  },
];
