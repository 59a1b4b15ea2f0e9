import { announcementsApi } from '#models/messages/announcements.api';
import { EVERYONE } from '#models/access/who';
import type { Prefetch } from './step';

export const announcementsPrefetch: Prefetch[] = [
  {
    who: EVERYONE,
    async run(save) {
      await save(announcementsApi.list, {});
    },
  },
];
