import type { Prefetch } from './step';

export const leavePrefetch: Prefetch[] = [];
