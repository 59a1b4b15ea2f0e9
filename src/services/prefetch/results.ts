import type { Prefetch } from './step';

export const resultsPrefetch: Prefetch[] = [];
