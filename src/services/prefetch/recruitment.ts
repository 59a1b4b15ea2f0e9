import { openingsApi } from '#models/recruitment.api';
import { STAFF } from '#models/roles';
import type { Prefetch } from './step';

export const recruitmentPrefetch: Prefetch[] = [{ roles: STAFF, run: (save) => save(openingsApi.list, {}) }];
