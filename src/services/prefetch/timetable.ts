import type { Prefetch } from './step';

export const timetablePrefetch: Prefetch[] = [];
