import type { Area } from '../area';

export const timetabler: Area = { endpoints: [] };
