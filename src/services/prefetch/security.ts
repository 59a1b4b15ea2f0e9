import type { Prefetch } from './step';

export const securityPrefetch: Prefetch[] = [];
