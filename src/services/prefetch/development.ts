import { developmentApi } from '#models/hr/development.api';
import type { Prefetch } from './step';

export const developmentPrefetch: Prefetch[] = [
  {
    who: ['staff'],
    run: (save) => Promise.all([save(developmentApi.list, { mine: true }), save(developmentApi.years, {})]),
  },
];
