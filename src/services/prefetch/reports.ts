import type { Prefetch } from './step';

export const reportsPrefetch: Prefetch[] = [];
