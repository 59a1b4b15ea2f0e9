import type { Prefetch } from './step';

export const developmentPrefetch: Prefetch[] = [];
