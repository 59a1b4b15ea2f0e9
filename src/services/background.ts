import type { Type } from '@angular/core';
import { Notifications } from './messages/notifications';
import { OfflineMaterials } from './coursework/offline-materials';
import { UserPreferences } from './accounts/preferences';
import { Prefetcher } from './prefetch/prefetcher';
import { Push } from './messages/push';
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
