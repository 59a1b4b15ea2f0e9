import { announcementsApi } from '#models/announcements.api';
import { ROLES } from '#models/roles';
import type { Prefetch } from './step';

export const announcementsPrefetch: Prefetch[] = [
  {
    roles: ROLES,
    async run(save) {
      await save(announcementsApi.list, {});
    },
  },
];
