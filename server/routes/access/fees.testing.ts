import type { AccessTable } from '../access.testing';

export const access: AccessTable = { routes: {} };
