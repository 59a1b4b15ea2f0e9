import type { Prefetch } from './step';

export const coursesPrefetch: Prefetch[] = [];
