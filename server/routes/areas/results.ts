import type { Area } from '../area';

export const results: Area = { endpoints: [] };
