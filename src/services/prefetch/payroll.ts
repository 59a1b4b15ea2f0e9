import type { Prefetch } from './step';

export const payrollPrefetch: Prefetch[] = [];
