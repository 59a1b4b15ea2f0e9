import { openingsApi } from '#models/hr/recruitment.api';
import { can } from '#models/access/who';
import type { Prefetch } from './step';

export const recruitmentPrefetch: Prefetch[] = [
  {
    who: ['staff'],
    async run(save, user) {
      const { items } = await save(openingsApi.list, {});
      const open = !can(user, ['hr']) ? items.filter(({ status }) => status === 'open') : [];
      await Promise.all(open.map(({ id }) => save(openingsApi.read, { id })));
    },
  },
];
