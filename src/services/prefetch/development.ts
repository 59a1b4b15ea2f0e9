import { developmentApi } from '#models/hr/development.api';
import { STAFF } from '#models/access/roles';
import type { Prefetch } from './step';

export const developmentPrefetch: Prefetch[] = [
  {
    roles: STAFF,
    run: (save) => Promise.all([save(developmentApi.list, { mine: true }), save(developmentApi.years, {})]),
  },
];
