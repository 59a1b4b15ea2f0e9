import type { Prefetch } from './step';

export const timetablerPrefetch: Prefetch[] = [];
