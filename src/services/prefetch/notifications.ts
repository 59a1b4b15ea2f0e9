import type { Prefetch } from './step';

export const notificationsPrefetch: Prefetch[] = [];
