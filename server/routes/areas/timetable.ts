import type { Area } from '../area';

export const timetable: Area = { endpoints: [] };
