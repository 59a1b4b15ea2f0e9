import type { Type } from '@angular/core';
import { Notifications } from './notifications';
import { OfflineMaterials } from './offline-materials';
import { UserPreferences } from './preferences';
import { Prefetcher } from './prefetcher';
import { Push } from './push';
import { Sync } from './sync';

/** Started by the shell after the first sign-in. They outlive it, so each follows `Session.user`. */
export const BACKGROUND_SERVICES: Type<unknown>[] = [
  Sync,
  Prefetcher,
  UserPreferences,
  OfflineMaterials,
  Notifications,
  Push,
];
