import type { Area } from '../area';

export const security: Area = { endpoints: [] };
