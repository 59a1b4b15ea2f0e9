import type { Area } from '../area';

export const exams: Area = { endpoints: [] };
