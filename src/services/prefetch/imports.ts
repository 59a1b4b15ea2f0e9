import type { Prefetch } from './step';

export const importsPrefetch: Prefetch[] = [];
