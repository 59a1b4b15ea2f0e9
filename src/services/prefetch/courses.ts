import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { LIMITS } from '#models/base/limits';
import { ROLES } from '#models/access/roles';
import { termsApi } from '#models/courses/terms.api';
import type { Prefetch } from './step';

export const coursesPrefetch: Prefetch[] = [
  { roles: ROLES, run: (save) => save(termsApi.list, { limit: LIMITS.pageRows }) },
  { roles: ['admin'], run: (save) => Promise.all([save(coursesApi.list, {}), save(termsApi.list, {})]) },
  {
    roles: ['student', 'faculty'],
    async run(save, { role }) {
      const { items } = await save(coursesApi.list, {});
      await Promise.all(items.map(({ id }) => save(coursesApi.read, { id })));
      if (role === 'faculty') await Promise.all(items.map(({ id }) => save(enrolmentsApi.list, { id })));
    },
  },
];
