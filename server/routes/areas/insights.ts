import type { Area } from '../area';

export const insights: Area = { endpoints: [] };
