import type { Area } from '../area';

export const hr: Area = { endpoints: [] };
