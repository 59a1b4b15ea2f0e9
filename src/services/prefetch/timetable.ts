import { timetableApi } from '#models/timetable/timetable.api';
import type { Prefetch } from './step';

export const timetablePrefetch: Prefetch[] = [
  {
    who: ['student', 'teacher'],
    unless: ['records'],
    async run(save) {
      await save(timetableApi.list, {});
    },
  },
];
