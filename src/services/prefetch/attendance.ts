import type { Prefetch } from './step';

export const attendancePrefetch: Prefetch[] = [];
