import type { Prefetch } from './step';

export const announcementsPrefetch: Prefetch[] = [];
