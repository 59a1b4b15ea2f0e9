import type { Prefetch } from './step';

export const recruitmentPrefetch: Prefetch[] = [];
