import type { Prefetch } from './step';

export const earlyWarningPrefetch: Prefetch[] = [];
