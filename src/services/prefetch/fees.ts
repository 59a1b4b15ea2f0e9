import type { Prefetch } from './step';

export const feesPrefetch: Prefetch[] = [];
