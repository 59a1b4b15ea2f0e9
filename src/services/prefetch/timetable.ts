import { timetableApi } from '#models/timetable/timetable.api';
import type { Prefetch } from './step';
import { roomsApi } from '#models/timetable/rooms.api';

export const timetablePrefetch: Prefetch[] = [
  { who: ['teacher', 'records', 'exams'], run: (save) => save(roomsApi.all, {}) },
  {
    who: ['student', 'teacher'],
    unless: ['records'],
    async run(save) {
      await save(timetableApi.list, {});
    },
  },
];
