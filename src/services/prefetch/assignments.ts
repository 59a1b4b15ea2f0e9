import type { Prefetch } from './step';

export const assignmentsPrefetch: Prefetch[] = [];
