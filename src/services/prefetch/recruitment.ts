import { openingsApi } from '#models/hr/recruitment.api';
import { STAFF } from '#models/access/roles';
import type { Prefetch } from './step';

export const recruitmentPrefetch: Prefetch[] = [
  {
    roles: STAFF,
    async run(save, { role }) {
      const { items } = await save(openingsApi.list, {});
      const open = role === 'faculty' ? items.filter(({ status }) => status === 'open') : [];
      await Promise.all(open.map(({ id }) => save(openingsApi.read, { id })));
    },
  },
];
