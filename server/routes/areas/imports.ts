import type { Area } from '../area';

export const imports: Area = { endpoints: [] };
