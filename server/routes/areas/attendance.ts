import type { Area } from '../area';

export const attendance: Area = { endpoints: [] };
