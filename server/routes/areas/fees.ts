import type { Area } from '../area';

export const fees: Area = { endpoints: [] };
