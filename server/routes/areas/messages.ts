import type { Area } from '../area';

export const messages: Area = { endpoints: [] };
