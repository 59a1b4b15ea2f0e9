import type { Prefetch } from './step';

export const examsPrefetch: Prefetch[] = [];
