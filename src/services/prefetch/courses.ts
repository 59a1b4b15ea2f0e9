import { coursesApi, enrolmentsApi, coursesOpenTo } from '#models/courses/courses.api';
import { courseGroupsApi } from '#models/courses/groups.api';
import { LIMITS } from '#models/base/limits';
import { termsApi } from '#models/courses/terms.api';
import { EVERYONE } from '#models/access/who';
import type { Prefetch } from './step';

export const coursesPrefetch: Prefetch[] = [
  { who: EVERYONE, run: (save) => save(termsApi.list, { limit: LIMITS.pageRows }) },
  { who: ['office'], run: (save) => Promise.all([save(coursesApi.list, {}), save(termsApi.list, {})]) },
  {
    who: ['student', 'teacher'],
    unless: ['records'],
    async run(save, user) {
      const { items } = await save(coursesApi.list, coursesOpenTo(user) ?? {});
      await Promise.all(items.map(({ id }) => save(coursesApi.read, { id })));
      if (user.teaches)
        await Promise.all(
          items.flatMap(({ id }) => [save(enrolmentsApi.list, { id }), save(courseGroupsApi.list, { id })]),
        );
    },
  },
];
