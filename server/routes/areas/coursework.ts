import type { Area } from '../area';

export const coursework: Area = { endpoints: [] };
