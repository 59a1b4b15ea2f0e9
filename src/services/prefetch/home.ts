import { dashboardApi } from '#models/insights/dashboard.api';
import type { Prefetch } from './step';

export const homePrefetch: Prefetch[] = [
  {
    // An administrator's depends on the whole campus, and is saved when it is opened.
    who: ['student', 'teacher'],
    unless: ['office'],
    async run(save) {
      await save(dashboardApi.read, {});
    },
  },
];
