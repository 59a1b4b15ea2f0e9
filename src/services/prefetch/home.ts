import type { Prefetch } from './step';

export const homePrefetch: Prefetch[] = [];
