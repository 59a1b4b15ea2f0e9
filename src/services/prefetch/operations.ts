import type { Prefetch } from './step';

export const operationsPrefetch: Prefetch[] = [];
