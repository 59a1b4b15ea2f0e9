import { timetableApi } from '#models/timetable/timetable.api';
import type { Prefetch } from './step';

export const timetablePrefetch: Prefetch[] = [
  {
    roles: ['student', 'faculty'],
    async run(save) {
      await save(timetableApi.list, {});
    },
  },
];
