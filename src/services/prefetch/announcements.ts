import { announcementsApi } from '#models/messages/announcements.api';
import { ROLES } from '#models/access/roles';
import type { Prefetch } from './step';

export const announcementsPrefetch: Prefetch[] = [
  {
    roles: ROLES,
    async run(save) {
      await save(announcementsApi.list, {});
    },
  },
];
