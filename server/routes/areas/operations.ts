import type { Area } from '../area';

export const operations: Area = { endpoints: [] };
