import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { STAFF, STUDENT } from '#models/access/roles';
import type { Prefetch } from './step';

export const attendancePrefetch: Prefetch[] = [
  {
    roles: STAFF,
    async run(save) {
      const { items } = await save(attendanceBookApi.classes, {});
      const courseIds = new Set(items.map(({ courseId }) => courseId));
      await Promise.all([...courseIds].map((id) => save(attendanceBookApi.book, { id })));
    },
  },
  {
    roles: ['faculty'],
    run: (save) => Promise.all([save(attendanceApi.courses, {}), save(attendanceApi.below, {})]),
  },
  {
    roles: STUDENT,
    async run(save) {
      const current = (await save(attendanceApi.summary, {})).items.filter((course) => course.current);
      await Promise.all(current.map(({ courseId }) => save(attendanceApi.own, { id: courseId })));
    },
  },
];
