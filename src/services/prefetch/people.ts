import type { Prefetch } from './step';

export const peoplePrefetch: Prefetch[] = [];
